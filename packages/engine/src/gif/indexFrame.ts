import type { Rect } from '@video-stamp/model';
import { nearestAmong, shadesOf } from './colours';
import { MAX_COLOURS, NO_INDEX } from './format';
import { Palette } from './Palette';
import type { Origin } from './picture';
import { areaOf, coloursOf, NOWHERE, OPAQUE, TOUCHED, type Raster } from './raster';

/** To draw `rect` of `wanted` over `standing`. */
export type FrameTask = { wanted: Raster; standing: Raster; rect: Rect; origin?: Origin; needsTransparent: boolean };

/** `isAsSource` if every index is the source's. `dulled` are the pixels, by place in the rectangle, that lost their colour. */
export type IndexedFrame = { indices: Uint8Array; palette: Palette; isAsSource: boolean; dulled: number[] };

/** Whether a pixel may have the source's index, and whether one that is standing already may be left transparent. */
type Way = { bySource: boolean; bySkipping: boolean };

/** Tried in turn until every untouched colour has a place. A palette of 256 has none to spare for transparency. */
const WAYS: Way[] = [
  { bySource: true, bySkipping: true },
  { bySource: true, bySkipping: false },
  { bySource: false, bySkipping: true },
];

// What a pixel is, if not one of the source's indices.
const SKIPPED = MAX_COLOURS;
const OTHER = MAX_COLOURS + 1;

/** `others` are the colours of the pixels that are `OTHER`, in order. */
type Sorted = { kinds: Uint16Array; counts: Int32Array; others: Int32Array; unlikeSource: number };

/** Space to work in. One serves all the frames of an export. */
export type Room = { kinds: Uint16Array; others: Int32Array };

export const roomFor = (pixels: number): Room => ({ kinds: new Uint16Array(pixels), others: new Int32Array(pixels) });

function sortPixels({ wanted, standing, rect, origin }: FrameTask, { bySource, bySkipping }: Way, room: Room): Sorted {
  const { kinds, others } = room;
  const counts = new Int32Array(OTHER + 1);
  const source = bySource && origin ? origin.rect : NOWHERE;
  const indices = origin?.indices ?? new Uint8Array();
  const colours = coloursOf(origin?.frame.palette ?? new Uint8Array());
  const transparent = origin?.frame.transparent ?? NO_INDEX;
  const [want, stand] = [wanted.pixels, standing.pixels];
  let otherCount = 0;
  let unlikeSource = 0;
  for (let y = rect.y, to = 0; y < rect.y + rect.height; y++) {
    const [row, sourceRow] = [y * wanted.width, (y - source.y) * source.width - source.x];
    const [left, right] = [source.x, y >= source.y && y < source.y + source.height ? source.x + source.width : 0];
    for (let x = rect.x, end = x + rect.width; x < end; x++) {
      const pixel = want[row + x]!;
      let kind = x >= left && x < right ? indices[sourceRow + x]! : OTHER;
      if (kind === transparent || kind === OTHER || colours[kind] !== pixel) {
        const isSkipped = pixel === 0 || (bySkipping && pixel === stand[row + x]);
        if (!isSkipped || kind !== transparent) unlikeSource++;
        if (!isSkipped) others[otherCount++] = pixel;
        kind = isSkipped ? SKIPPED : OTHER;
      }
      kinds[to++] = kind;
      counts[kind]!++;
    }
  }
  return { kinds: kinds.subarray(0, areaOf(rect)), counts, others: others.subarray(0, otherCount), unlikeSource };
}

const isTouched = (pixel: number): boolean => (pixel & OPAQUE) === TOUCHED;

type Fit = { palette: Palette; indexOf(pixel: number): number };

function fitExactly({ origin, needsTransparent }: FrameTask, { counts, others }: Sorted): Fit | null {
  const palette = new Palette(origin?.frame.palette ?? new Uint8Array(), counts);
  const transparent = origin?.frame.transparent ?? NO_INDEX;
  if ((needsTransparent || counts[SKIPPED]! > 0) && !palette.reserveTransparent(transparent)) return null;
  const plain = shadesOf(others.filter((pixel) => !isTouched(pixel)));
  if (!palette.addExactly([...plain.shades.values()])) return null;
  const touched = shadesOf(others.filter(isTouched));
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
  const { shades, mask } = shadesOf(others);
  palette.addNearly([...shades.values()], false);
  return { palette, indexOf: (pixel) => shades.get(pixel & mask)!.index };
}

function toIndices({ origin }: FrameTask, { kinds, others, unlikeSource }: Sorted, fit: Fit): IndexedFrame {
  const { palette, indexOf } = fit;
  const indexByKind = Uint8Array.from({ length: OTHER }, (_, kind) => (kind === SKIPPED ? palette.transparent : kind));
  const dulled: number[] = [];
  if (palette.evicted.length > 0) {
    const [lost, nearest] = [coloursOf(origin!.frame.palette), nearestAmong(palette.colours, palette.used)];
    for (const index of palette.evicted) indexByKind[index] = nearest(lost[index]!);
    kinds.forEach((kind, at) => palette.evicted.includes(kind) && dulled.push(at));
  }
  const indices = new Uint8Array(kinds.length);
  for (let at = 0, other = 0; at < kinds.length; at++) {
    const kind = kinds[at]!;
    indices[at] = kind === OTHER ? indexOf(others[other++]!) : indexByKind[kind]!;
  }
  return { indices, palette, isAsSource: unlikeSource === 0, dulled };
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
