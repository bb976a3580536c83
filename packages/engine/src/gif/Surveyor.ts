import type { Rect, Size } from '@video-stamp/model';
import { reusedBytes, unpack } from './codes';
import { DISPOSAL, type Frame, type Gif } from './format';
import { pacer } from './pacer';
import { areaOf, holds, wholeOf } from './raster';
import { maySplice } from './splice';
import { surveyLzw, type Survey } from './survey';

export type Surveyed = Survey & { frame: Frame };

/** A frame with this many more free places than one before it could put back colours that had to make way there. */
const ROOM_TO_MEND = 64;

/** Of the screen. A smaller frame is unlikely to hold the overlays, so the survey would be wasted. */
const LEAST_SHARE = 0.75;

const isPlain = ({ rect, disposal, interlaced, data }: Frame, size: Size): boolean =>
  holds(wholeOf(size), rect) &&
  areaOf(rect) >= LEAST_SHARE * areaOf(size) &&
  disposal === DISPOSAL.keep &&
  !interlaced &&
  maySplice(data);

function colourCount(counts: Int32Array): number {
  let used = 0;
  for (let index = 0; index < counts.length; index++) if (counts[index]! > 0) used++;
  return used;
}

/**
 * Finds whether some areas of a GIF's frames can be redrawn while the codes around them stay. Each frame must hold the
 * areas and stay on the screen.
 */
export class Surveyor {
  private surveyed: Surveyed[] | null = [];
  private readonly room = reusedBytes();
  /** Of the frames so far. */
  private allSolid = true;
  private mostUsed = 0;

  /** Surveys the frames that have come since the last call. */
  advance(gif: Gif): void {
    while (this.step(gif));
  }

  /** Null if whole frames must be redrawn. */
  async finish(gif: Gif, areas: Rect[], signal: AbortSignal): Promise<Surveyed[] | null> {
    const fits = (frame: Frame): boolean => isPlain(frame, gif.size) && areas.every((area) => holds(frame.rect, area));
    if (!gif.frames.every(fits)) return null;
    for (const pause = pacer(signal); this.step(gif);) await pause();
    return this.surveyed;
  }

  /** False if there is no more to do. */
  private step({ size, frames }: Gif): boolean {
    const frame = this.surveyed && frames[this.surveyed.length];
    if (!frame) return false;
    const survey = isPlain(frame, size) && surveyLzw(unpack(frame.data, this.room), areaOf(frame.rect));
    if (survey && this.admits({ ...survey, frame }, size, frames[0]!)) this.surveyed!.push({ ...survey, frame });
    else this.surveyed = null;
    return true;
  }

  private admits({ frame, counts }: Surveyed, size: Size, first: Frame): boolean {
    this.allSolid &&= areaOf(frame.rect) === areaOf(size) && !counts[frame.transparent];
    const used = colourCount(counts);
    this.mostUsed = Math.max(this.mostUsed, used);
    // Over transparent ground, which is what shows through a first frame, only clearing takes an old clock away.
    return this.allSolid || (frame !== first && this.mostUsed - used < ROOM_TO_MEND);
  }
}
