import type { Rect, Size } from '@video-stamp/model';
import { flipRoots, flipsFor, reusedBytes, unpack, type Packed } from './codes';
import { DISPOSAL, MAX_COLOURS, NO_INDEX, type Frame, type Gif } from './format';
import { decodeLzw } from './lzw';
import { pacer } from './pacer';
import type { GifPicture, Origin } from './picture';
import { areaOf, blankRaster, eachRow, inksOf, wholeOf } from './raster';
import { drawRow } from './Screen';
import { spliceLzw } from './splice';
import { surveyLzw, type Survey } from './survey';

export type Surveyed = Survey & { frame: Frame };

/** A frame with this many more free places than one before it could put back colours that had to make way there. */
const ROOM_TO_MEND = 64;

/** Any sub-block may become a piece of its own, and a frame's pieces are passed as arguments. */
const MOST_SUB_BLOCKS = 16_384;

const hasSameInks = (a: Frame, b: Frame): boolean =>
  a.transparent === b.transparent &&
  a.palette.length === b.palette.length &&
  (a.palette === b.palette || a.palette.every((byte, at) => byte === b.palette[at]));

const isPlain = ({ rect, disposal, interlaced, data }: Frame, size: Size): boolean =>
  rect.x + rect.y === 0 &&
  rect.width === size.width &&
  rect.height === size.height &&
  disposal === DISPOSAL.keep &&
  !interlaced &&
  1 << data[0]! === MAX_COLOURS;

function mayInset({ size, frames }: Gif): boolean {
  const isSolid = frames.every(({ transparent }) => transparent === NO_INDEX);
  return frames.every((frame) => isPlain(frame, size) && (isSolid || hasSameInks(frame, frames[0]!)));
}

const surveys = new WeakMap<Frame, Survey | null>();
const surveyRoom = reusedBytes();

function surveyOf(frame: Frame): Survey | null {
  if (!surveys.has(frame)) {
    const packed = unpack(frame.data, surveyRoom);
    const hasTooMany = frame.data.length - packed.view.byteLength > MOST_SUB_BLOCKS;
    surveys.set(frame, hasTooMany ? null : surveyLzw(packed, areaOf(frame.rect)));
  }
  return surveys.get(frame)!;
}

/** Does the work of `surveyForInset` for the frames of a file that is still being read. */
export function surveyAhead({ size, frames }: Gif): void {
  frames.every((frame) => isPlain(frame, size) && surveyOf(frame));
}

/**
 * Surveys the frames, if one area of them can be redrawn while the codes around it stay. Each must fill the screen,
 * stay there, and have codes for any index. Whatever shows through a frame must have a colour in its palette.
 */
export async function surveyForInset(gif: Gif, signal: AbortSignal): Promise<Surveyed[] | null> {
  if (!mayInset(gif)) return null;
  const isSolid = gif.frames[0]!.transparent === NO_INDEX;
  const surveyed: Surveyed[] = [];
  const pause = pacer(signal);
  let mostUsed = 0;
  for (const frame of gif.frames) {
    const survey = surveyOf(frame);
    if (!survey) return null;
    // Over transparent ground, an old clock can be taken away only by clearing.
    if (surveyed.length === 0 && survey.counts[frame.transparent]! > 0) return null;
    const used = survey.counts.filter((count) => count > 0).length;
    mostUsed = Math.max(mostUsed, used);
    if (!isSolid && mostUsed - used >= ROOM_TO_MEND) return null;
    surveyed.push({ ...survey, frame });
    await pause();
  }
  return surveyed;
}

function evictFrom(runs: Survey['runs'], packed: Packed, standIns: Uint8Array): number[] {
  const evicted = [...standIns.keys()].filter((index) => standIns[index] !== index);
  const flips = flipsFor(standIns);
  return runs
    .filter(({ uses }) => evicted.some((index) => uses[index]! > 0))
    .flatMap(({ span }) => flipRoots(packed, span, flips));
}

/** Decodes only the runs that cross `area`. */
function originOf({ frame, runs, counts }: Surveyed, area: Rect, packed: Packed): Origin {
  const { width } = frame.rect;
  const before = runs.filter(({ to }) => to <= area.y * width + area.x);
  const after = runs.filter(({ from }) => from >= (area.y + area.height - 1) * width + area.x + area.width);
  const first = runs[before.length]!;
  const { from, span } = first;
  const intact = decodeLzw(packed, (after[0]?.from ?? areaOf(frame.rect)) - from, span.start);
  const band = intact.indices;

  const indices = new Uint8Array(areaOf(area));
  const placeOf = (y: number): number => (y - area.y) * area.width;
  eachRow(frame.rect, area, (start, end, y) => indices.set(band.subarray(start - from, end - from), placeOf(y)));

  function encode(drawn: Uint8Array, standIns?: Uint8Array): Uint8Array[] {
    const flipped = standIns ? evictFrom([...before, ...after], packed, standIns) : [];
    if (standIns) for (let at = 0; at < band.length; at++) band[at] = standIns[band[at]!]!;
    eachRow(frame.rect, area, (start, _, y) => band.set(drawn.subarray(placeOf(y), placeOf(y + 1)), start - from));
    return spliceLzw(frame.data, packed, flipped, { indices: band, first, next: after[0] });
  }
  return { frame, rect: wholeOf(area), indices, intact, surround: { counts, encode } };
}

/** Plays one area of the surveyed frames, in turn. */
export function insetPlayer(area: Rect): (surveyed: Surveyed) => GifPicture {
  const [raster, rooms] = [blankRaster(area), [reusedBytes(), reusedBytes()]];
  let turn = 0;
  return (surveyed) => {
    // A frame is encoded only after the next has been played.
    const origin = originOf(surveyed, area, unpack(surveyed.frame.data, rooms[turn++ % 2]));
    drawRow(raster.pixels, 0, origin.indices, inksOf(origin.frame));
    return { raster, changed: origin.rect, origin };
  };
}
