import { areaOf, type Rect, type Size } from '@video-stamp/model';
import { bytesInTurn, reusedBytes, unpack } from './codes';
import { DISPOSAL, MAX_COLOURS, type Frame, type FrameHead } from './format';
import { decodeLzw } from './lzw';
import { encodeLzw } from './lzwEncode';
import type { Mover } from './mover';
import { holds, wholeOf } from './raster';
import { bandsOf, maySplice, spliceLzw } from './splice';
import type { StandIns } from './standIns';
import { surveyLzw } from './survey';
import { unpacker } from './unpacker';

/** A frame where it lands in the export. It lasts until the next but one is surveyed. */
export type Surveyed = {
  frame: Frame;
  /** Whether its data still gives its indices. */
  isIntact: boolean;
  /** Roughly, its pixels that use each index. */
  counts: Int32Array;
  /** Stretches of its indices, which hold all the areas. */
  bands: { from: number; to: number; indices: Uint8Array }[];
  /** Its data in pieces, with the bands as they are by then and any stand-ins around them. */
  encode: (colours: number, standIns?: StandIns) => Uint8Array[];
};

type Open = (frame: Frame) => Surveyed | null;

/** A frame with this many more free places than one before it could put back colours that had to make way there. */
const ROOM_TO_MEND = 64;

/** Of the picture. A smaller frame is likely to have such room, so the work would be wasted. */
const LEAST_SHARE = 0.75;

/** Where an area starts among the indices of a frame's `rect`. */
export const startIn = (rect: Rect, area: Rect): number => (area.y - rect.y) * rect.width + area.x - rect.x;

/** For a frame that stays where it is. Decodes only the runs that cross the `areas`. */
function splicing(areas: Rect[]): Open {
  const room = bytesInTurn();
  // No more bands than areas.
  const bandRooms = areas.map(() => bytesInTurn());
  return (frame) => {
    if (!maySplice(frame.data)) return null;
    const { rect } = frame;
    const packed = unpack(frame.data, room);
    const survey = surveyLzw(packed, areaOf(rect));
    if (!survey) return null;
    const { runs, counts, mayUse } = survey;
    const endOf = (area: Rect): number => startIn(rect, area) + (area.height - 1) * rect.width + area.width;
    const crossing = bandsOf(runs, ({ from, to }) =>
      areas.some((area) => from < endOf(area) && to > startIn(rect, area)),
    );
    const bands = crossing.map((band, n) => ({
      ...band,
      indices: decodeLzw(packed, band.to - band.from, runs[band.first]!.span.start, bandRooms[n]).indices,
    }));
    return {
      frame,
      isIntact: true,
      counts,
      bands,
      encode: (...palette) => spliceLzw({ packed, runs, mayUse }, bands, ...palette),
    };
  };
}

function countsOf(indices: Uint8Array): Int32Array {
  const counts = new Int32Array(MAX_COLOURS);
  for (let at = 0; at < indices.length; at++) counts[indices[at]!]!++;
  return counts;
}

/** For a frame that is turned or cropped. All its indices are moved and coded anew. */
function recoding({ originOf }: Mover): Open {
  const [decode, room] = [unpacker(), reusedBytes()];
  return (frame) => {
    const unpacked = decode(frame);
    if (unpacked.count < areaOf(frame.rect)) return null;
    const { rect, indices, isIntact } = originOf(unpacked);
    const bands = [{ from: 0, to: indices.length, indices }];
    return {
      frame: { ...frame, rect },
      isIntact,
      counts: countsOf(indices),
      bands,
      encode: (colours) => [encodeLzw(indices, colours, room)],
    };
  };
}

function colourCount(counts: Int32Array): number {
  let used = 0;
  for (let index = 0; index < counts.length; index++) if (counts[index]! > 0) used++;
  return used;
}

/** Whether a frame's head allows the `areas` alone to be redrawn. It must hold them, and stay on the `screen`. */
export function isPlain(frame: FrameHead, screen: Size, { size, isStill, land }: Mover, areas: Rect[]): boolean {
  const rect = land(frame.rect);
  return (
    holds(wholeOf(screen), frame.rect) &&
    areaOf(rect) >= LEAST_SHARE * areaOf(size) &&
    areas.every((area) => holds(rect, area)) &&
    frame.disposal === DISPOSAL.keep &&
    !(isStill && frame.interlaced)
  );
}

/** Opens each plain frame in turn at the `areas`. Null if, after all, whole frames must be redrawn. */
export function surveyor(mover: Mover, areas: Rect[]): Open {
  const open = mover.isStill ? splicing(areas) : recoding(mover);
  let [isFirst, allSolid, mostUsed] = [true, true, 0];
  return (source) => {
    const surveyed = open(source);
    if (!surveyed) return null;
    const { frame, counts } = surveyed;
    allSolid &&= areaOf(frame.rect) === areaOf(mover.size) && !counts[frame.transparent];
    const used = colourCount(counts);
    mostUsed = Math.max(mostUsed, used);
    // Over transparent ground, which is what shows through a first frame, only clearing takes an old clock away.
    const isAdmitted = allSolid || (!isFirst && mostUsed - used < ROOM_TO_MEND);
    isFirst = false;
    return isAdmitted ? surveyed : null;
  };
}
