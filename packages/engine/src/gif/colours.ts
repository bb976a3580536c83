import { OPAQUE } from './raster';

/** Colours that are alike, counted as one. `colour` is the commonest, if one has a majority. */
export type Shade = { colour: number; count: number; lead: number; index: number };

/** From every colour by itself to 4,096 groups. */
const GROUPINGS = [0xffffff, 0xfcfefc, 0xfcfcfc, 0xf8fcf8, 0xf8f8f8, 0xf0f0f0];
const MOST_SHADES = 8192;

export function distance(a: number, b: number): number {
  const red = (a & 255) - (b & 255);
  const green = ((a >> 8) & 255) - ((b >> 8) & 255);
  const blue = ((a >> 16) & 255) - ((b >> 16) & 255);
  return red * red + green * green + blue * blue;
}

function groupBy(colours: Int32Array, mask: number): Map<number, Shade> | null {
  const shades = new Map<number, Shade>();
  for (let i = 0; i < colours.length; i++) {
    const colour = colours[i]! | OPAQUE;
    const shade = shades.get(colour & mask);
    if (!shade) {
      if (shades.size === MOST_SHADES) return null;
      shades.set(colour & mask, { colour, count: 1, lead: 1, index: 0 });
      continue;
    }
    shade.count++;
    if (shade.lead === 0) shade.colour = colour;
    shade.lead += shade.colour === colour ? 1 : -1;
  }
  return shades;
}

/** Groups colours as finely as can be worked with. A colour's shade is under `colour & mask`. */
export function shadesOf(colours: Int32Array, fineness: number = 0): { mask: number; shades: Map<number, Shade> } {
  const mask = GROUPINGS[fineness]!;
  const shades = groupBy(colours, mask);
  return shades ? { mask, shades } : shadesOf(colours, fineness + 1);
}

const greenOf = (colour: number): number => (colour >> 8) & 255;

/** Finds which of `indices` has the nearest colour. It looks outward by green, and stops where none can be nearer. */
export function nearestAmong(colours: Int32Array, indices: number[]): (colour: number) => number {
  const sorted = Int32Array.from(indices, (index) => (greenOf(colours[index]!) << 8) | index).sort();
  const firstWithGreen = new Int32Array(256);
  for (let green = 0, at = 0; green < 256; green++) {
    while (at < sorted.length && sorted[at]! >> 8 < green) at++;
    firstWithGreen[green] = at;
  }
  return (colour) => {
    const green = greenOf(colour);
    let best = 0;
    let least = 1 << 20;
    for (let way = -1; way <= 1; way += 2) {
      for (let at = firstWithGreen[green]! + Math.min(way, 0); at >= 0 && at < sorted.length; at += way) {
        const gap = (sorted[at]! >> 8) - green;
        if (gap * gap >= least) break;
        const apart = distance(colour, colours[sorted[at]! & 255]!);
        if (apart >= least) continue;
        least = apart;
        best = sorted[at]! & 255;
      }
    }
    return best;
  };
}
