import { areaOf, type Rect } from '@video-stamp/model';
import { exactShadesOf, shadesOf, type Kind } from './colours';
import { standIn, type StandIns } from './standIns';
import { MAX_COLOURS, NO_INDEX } from './format';
import { Palette } from './Palette';
import type { Origin } from './picture';
import { coloursOf, inked, inksOf, NOWHERE, OPAQUE, TOUCHED, type Raster } from './raster';

/** To draw `rect` of `wanted` over `standing`. */
export type FrameTask = { wanted: Raster; standing: Raster; rect: Rect; origin?: Origin; needsTransparent: boolean };

/**
 * `places` are the pixels of the rectangle that do not keep the source's index, and last until the next frame.
 * `dulled` are those that lost their colour, and `standIns` has what became of each index.
 */
export type IndexedFrame = {
  indices: Uint8Array;
  palette: Palette;
  places: Int32Array;
  dulled: number[];
  standIns?: StandIns;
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
export type Room = { places: Int32Array; others: Int32Array; members: Int32Array };

export const roomFor = (pixels: number): Room => ({
  places: new Int32Array(pixels),
  others: new Int32Array(pixels),
  members: new Int32Array(pixels),
});

const NO_FRAME = { palette: new Uint8Array(), transparent: NO_INDEX };

/** Counts indices from `start` for as long as each gives the wanted pixel, and answers with where it stopped. */
function countServed(
  want: Int32Array,
  stand: Int32Array,
  indices: Uint8Array,
  inks: Int32Array,
  counts: Int32Array,
  start: number,
  end: number,
  toPlace: number,
): number {
  for (let at = start; at < end; at++) {
    const index = indices[at + toPlace]!;
    if (inked(stand[at]!, inks[index]!) !== want[at]) return at;
    counts[index]!++;
  }
  return end;
}

function sortPixels({ wanted, standing, rect, origin }: FrameTask, { bySource, bySkipping }: Way, room: Room): Sorted {
  const { places, others } = room;
  const indices = new Uint8Array(areaOf(rect));
  const counts = origin?.surround?.counts.slice() ?? new Int32Array(MAX_COLOURS);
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

const UNTOUCHED: Kind = { bits: OPAQUE, alpha: OPAQUE };
const OVERLAID: Kind = { bits: OPAQUE, alpha: TOUCHED };
const DRAWN: Kind = { bits: TOUCHED, alpha: TOUCHED };

/** The palette, and the places in it of the shades of the untouched pixels and of the touched. */
type Fit = { palette: Palette; plain: Uint8Array; touched: Uint8Array };

function fitExactly({ origin, needsTransparent }: FrameTask, sorted: Sorted, { members }: Room): Fit | null {
  const frame = origin?.frame ?? NO_FRAME;
  const palette = new Palette(frame.palette, sorted.counts);
  if ((needsTransparent || sorted.skips) && !palette.reserveTransparent(frame.transparent)) return null;
  const plain = exactShadesOf(sorted.others, UNTOUCHED, members);
  if (!plain || !palette.addExactly(plain)) return null;
  const touched = shadesOf(sorted.others, OVERLAID, members);
  palette.addNearly(touched, true);
  return { palette, plain: plain.indices, touched: touched.indices };
}

function fitNearly({ counts, others }: Sorted, { members }: Room): Fit {
  const palette = new Palette(new Uint8Array(), counts);
  palette.reserveTransparent(NO_INDEX);
  const shades = shadesOf(others, DRAWN, members);
  palette.addNearly(shades, false);
  return { palette, plain: shades.indices, touched: shades.indices };
}

function putOthers({ indices, places, others }: Sorted, { palette, plain, touched }: Fit, members: Int32Array): void {
  const { transparent } = palette;
  for (let n = 0; n < places.length; n++) {
    const pixel = others[n]!;
    indices[places[n]!] = pixel === 0 ? transparent : ((pixel & OPAQUE) === OPAQUE ? plain : touched)[members[n]!]!;
  }
}

function toIndices({ origin }: FrameTask, sorted: Sorted, fit: Fit, { members }: Room): IndexedFrame {
  const [{ indices, places }, { palette }] = [sorted, fit];
  const standIns = palette.evicted.length > 0 ? palette.standIns(coloursOf(origin!.frame.palette)) : undefined;
  const dulled = standIns ? standIn(indices, standIns, places) : [];
  putOthers(sorted, fit, members);
  return { indices, palette, places, dulled, standIns };
}

/** Around an inset the source's indices stay, so its palette cannot be made anew. What finds no place is dulled. */
function indexBeside(task: FrameTask, { frame }: Origin, sorted: Sorted, room: Room): IndexedFrame {
  const palette = new Palette(frame.palette, sorted.counts);
  palette.reserveTransparent(frame.transparent);
  const shades = shadesOf(sorted.others, DRAWN, room.members);
  palette.addNearly(shades, true);
  const indexed = toIndices(task, sorted, { palette, plain: shades.indices, touched: shades.indices }, room);
  sorted.others.forEach((pixel, n) => {
    const at = sorted.places[n]!;
    if ((pixel & OPAQUE) === OPAQUE && palette.colours[indexed.indices[at]!] !== pixel) indexed.dulled.push(at);
  });
  return indexed;
}

/** Chooses a frame's palette and indices. The source's own are kept where they can be, since they pack as well as it did. */
export function indexFrame(task: FrameTask, room: Room): IndexedFrame {
  let sorted: Sorted | undefined;
  for (const way of task.origin ? WAYS : WAYS.slice(-1)) {
    sorted = sortPixels(task, way, room);
    const fit = fitExactly(task, sorted, room);
    if (fit) return toIndices(task, sorted, fit, room);
    if (task.origin?.surround && task.origin.frame.transparent !== NO_INDEX)
      return indexBeside(task, task.origin, sorted, room);
  }
  return toIndices(task, sorted!, fitNearly(sorted!, room), room);
}
