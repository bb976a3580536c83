import { NO_INDEX } from './format';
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

const lightOf = (colour: number): number => (colour & 255) + ((colour >> 8) & 255) + ((colour >> 16) & 255);

/** The first place in `sorted` whose value is at least `value`. */
function placeIn(sorted: Int32Array, value: number): number {
  let low = 0;
  for (let high = sorted.length; low < high;) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Finds which of `indices` has the nearest colour. It looks outward by lightness, and stops where none can be nearer. */
export function nearestAmong(colours: Int32Array, indices: number[]): (colour: number, except?: number) => number {
  const sorted = new Int32Array(indices.map((index) => (lightOf(colours[index]!) << 8) | index)).sort();
  return (colour, except = NO_INDEX) => {
    const light = lightOf(colour);
    const middle = placeIn(sorted, light << 8);
    // A distance and then 8 bits of index, so that the least is kept with no branch to guess wrong.
    let best = 1 << 28;
    for (let way = -1; way <= 1; way += 2) {
      for (let at = way < 0 ? middle - 1 : middle; at >= 0 && at < sorted.length; at += way) {
        const index = sorted[at]! & 255;
        const gap = (sorted[at]! >> 8) - light;
        // Colours are nearest for a gap in lightness when their three channels share it equally.
        if (gap * gap > 3 * (best >> 8)) break;
        if (index === except) continue;
        const gain = ((distance(colour, colours[index]!) << 8) | index) - best;
        best += gain & (gain >> 31);
      }
    }
    return best & 255;
  };
}
