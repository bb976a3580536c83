import type { Rect } from '@video-stamp/model';
import { shadesOf } from './colours';
import { MAX_COLOURS, NO_INDEX } from './format';
import { Palette } from './Palette';
import type { Origin } from './picture';
import { areaOf, coloursOf, inksOf, NOWHERE, OPAQUE, TOUCHED, type Inks, type Raster } from './raster';

/** To draw `rect` of `wanted` over `standing`. */
export type FrameTask = { wanted: Raster; standing: Raster; rect: Rect; origin?: Origin; needsTransparent: boolean };

/** `isAsSource` if every index is the source's. `dulled` are the pixels, by place in the rectangle, that lost their colour, and `standIns` has what became of each index. */
export type IndexedFrame = {
  indices: Uint8Array;
  palette: Palette;
  isAsSource: boolean;
  dulled: number[];
  standIns?: Uint8Array;
};

/** Whether a pixel may have the source's index, and whether one that is standing already may be left transparent. */
type Way = { bySource: boolean; bySkipping: boolean };

/** Tried in turn until every untouched colour has a place. A palette of 256 has none to spare for transparency. */
const WAYS: Way[] = [
  { bySource: true, bySkipping: true },
  { bySource: true, bySkipping: false },
  { bySource: false, bySkipping: true },
];

/**
 * `indices` are the source's, but the pixels at `places` must show `others` instead, where 0 is to skip the pixel.
 * `counts` are of the indices that stay, less the transparent one.
 */
type Sorted = { indices: Uint8Array; counts: Int32Array; places: Int32Array; others: Int32Array; skips: boolean };

/** Space to work in. One serves all the frames of an export. */
export type Room = { places: Int32Array; others: Int32Array };

export const roomFor = (pixels: number): Room => ({ places: new Int32Array(pixels), others: new Int32Array(pixels) });

const NO_FRAME = { palette: new Uint8Array(), transparent: NO_INDEX };

/** Counts indices from `start` for as long as each gives the wanted pixel, and answers with where it stopped. */
function countServed(
  want: Int32Array,
  stand: Int32Array,
  indices: Uint8Array,
  { colours, masks }: Inks,
  counts: Int32Array,
  start: number,
  end: number,
  toPlace: number,
): number {
  for (let at = start; at < end; at++) {
    const index = indices[at + toPlace]!;
    if ((colours[index]! | (stand[at]! & masks[index]!)) !== want[at]) return at;
    counts[index]!++;
  }
  return end;
}

function sortPixels({ wanted, standing, rect, origin }: FrameTask, { bySource, bySkipping }: Way, room: Room): Sorted {
  const { places, others } = room;
  const [indices, counts] = [
    new Uint8Array(areaOf(rect)),
    origin?.surround?.counts.slice() ?? new Int32Array(MAX_COLOURS),
  ];
  const source = bySource && origin ? origin.rect : NOWHERE;
  const frame = origin?.frame ?? NO_FRAME;
  const inks = inksOf(frame);
  const [want, stand] = [wanted.pixels, standing.pixels];
  let found = 0;
  for (let y = rect.y; y < rect.y + rect.height; y++) {
    const first = y * wanted.width + rect.x;
    const toPlace = (y - rect.y) * rect.width - first;
    const left = first + source.x - rect.x;
    const right = y >= source.y && y < source.y + source.height ? left + source.width : left;
    const row = (y - source.y) * source.width;
    if (right > left) indices.set(origin!.indices.subarray(row, row + source.width), left + toPlace);
    for (let at = first, end = first + rect.width; at < end; at++) {
      if (at >= left && at < right) at = countServed(want, stand, indices, inks, counts, at, right, toPlace);
      if (at === end) break;
      const pixel = want[at]!;
      places[found] = at + toPlace;
      others[found++] = bySkipping && pixel === stand[at] ? 0 : pixel;
    }
  }
  const skips = counts[frame.transparent]! > 0 || others.subarray(0, found).includes(0);
  if (frame.transparent !== NO_INDEX) counts[frame.transparent] = 0;
  return { indices, counts, places: places.subarray(0, found), others: others.subarray(0, found), skips };
}

const isTouched = (pixel: number): boolean => (pixel & OPAQUE) === TOUCHED;

function withAlpha(pixels: Int32Array, alpha: number): Int32Array {
  const found = new Int32Array(pixels.length);
  let length = 0;
  for (let at = 0; at < pixels.length; at++) if ((pixels[at]! & OPAQUE) === alpha) found[length++] = pixels[at]!;
  return found.subarray(0, length);
}

type Fit = { palette: Palette; indexOf(pixel: number): number };

function fitExactly({ origin, needsTransparent }: FrameTask, { counts, others, skips }: Sorted): Fit | null {
  const frame = origin?.frame ?? NO_FRAME;
  const palette = new Palette(frame.palette, counts);
  if ((needsTransparent || skips) && !palette.reserveTransparent(frame.transparent)) return null;
  const plain = shadesOf(withAlpha(others, OPAQUE));
  if (!palette.addExactly([...plain.shades.values()])) return null;
  const touched = shadesOf(withAlpha(others, TOUCHED));
  palette.addNearly([...touched.shades.values()], true);
  return {
    palette,
    indexOf(pixel) {
      const { shades, mask } = isTouched(pixel) ? touched : plain;
      return shades.get(pixel & mask)!.index;
    },
  };
}

function fitNearly({ counts, others }: Sorted): Fit {
  const palette = new Palette(new Uint8Array(), counts);
  palette.reserveTransparent(NO_INDEX);
  const { shades, mask } = shadesOf(others.filter((pixel) => pixel !== 0));
  palette.addNearly([...shades.values()], false);
  return { palette, indexOf: (pixel) => shades.get(pixel & mask)!.index };
}

function toIndices({ origin }: FrameTask, { indices, places, others }: Sorted, fit: Fit): IndexedFrame {
  const { palette, indexOf } = fit;
  const dulled: number[] = [];
  const standIns = palette.evicted.length > 0 ? palette.standIns(coloursOf(origin!.frame.palette)) : undefined;
  if (standIns) {
    for (let at = 0, other = 0; at < indices.length; at++) {
      if (other < places.length && places[other] === at) other++;
      else if (standIns[indices[at]!] !== indices[at]) {
        indices[at] = standIns[indices[at]!]!;
        dulled.push(at);
      }
    }
  }
  for (let n = 0; n < places.length; n++)
    indices[places[n]!] = others[n] === 0 ? palette.transparent : indexOf(others[n]!);
  return { indices, palette, isAsSource: places.length === 0, dulled, standIns };
}

/** Chooses a frame's palette and indices. The source's own are kept where they can be, since they pack as well as it did. */
export function indexFrame(task: FrameTask, room: Room): IndexedFrame {
  let sorted: Sorted | undefined;
  for (const way of task.origin ? WAYS : WAYS.slice(-1)) {
    sorted = sortPixels(task, way, room);
    const fit = fitExactly(task, sorted);
    if (fit) return toIndices(task, sorted, fit);
  }
  return toIndices(task, sorted!, fitNearly(sorted!));
}
