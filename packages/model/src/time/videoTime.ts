import type { WallMs } from '../units';
import { embedded, type CaptureTime } from './capture';
import { taggedTime } from './captureNote';
import { parseDateText, parseOffset } from './dateText';
import { fallbackTime, type FileClues } from './fallbackTime';
import { headerTime, type HeaderClues } from './headerTime';
import { atOffset, type Moment } from './moment';

/** What a clip says of its time, as it stands in the file. */
export type VideoClues = Omit<HeaderClues, 'offset' | 'recordedMs'> & {
  /** Apple's creationdate, then the dates in the user data. */
  dates?: (string | undefined)[];
  /** The date that a camcorder wrote into a key frame, and where in the clip that frame is. */
  keyFrame?: { date?: string; atMs: number };
  /** XMP's CreateDate, which editors set when they export. */
  editorDate?: string;
  /** How much of the file's start cannot be shown. A time in its name is that much before the first frame. */
  skippedMs?: number;
  /** Samsung's `utc_offset`. */
  utcOffset?: string;
  durationMs: number;
  /** Frames a second as Android says they were shot, and as the file plays them. */
  rates?: { shot: number; played: number };
  note?: string;
};

/** Seconds of real life in each second of the clip. */
function paceOf(rates: VideoClues['rates']): number {
  if (!rates || !(rates.shot > 0 && rates.played > 0)) return 1;
  const pace = rates.played / rates.shot;
  // A camera set to 24 to 60 frames a second delivers fewer in the dark, which is not slow motion.
  const isSlowMotion = rates.shot > 65 && pace < 2 / 3;
  const isTimeLapse = rates.shot < 20 && pace > 3 / 2;
  return isSlowMotion || isTimeLapse ? pace : 1;
}

/** A date with an hour, `byMs` later. */
function timed(moment: Moment | null, byMs: number = 0): Moment | null {
  return moment && moment.precision !== 'day' ? { ...moment, wallMs: (moment.wallMs + byMs) as WallMs } : null;
}

function lastResort({ editorDate, skippedMs }: VideoClues, file: FileClues): CaptureTime | null {
  const edited = timed(parseDateText(editorDate));
  if (edited) return embedded(edited, 'time-header-only');
  const capture = fallbackTime(file);
  return capture?.source === 'name'
    ? { ...capture, moment: timed(capture.moment, skippedMs) ?? capture.moment }
    : capture;
}

/** When a clip's first frame was shot. */
export function videoTime(clues: VideoClues, file: FileClues): CaptureTime | null {
  const offset = parseOffset(clues.utcOffset);
  const pace = paceOf(clues.rates);
  // A bare day or year in these fields is a release date.
  const dated =
    clues.dates?.map(parseDateText).find((moment) => moment && moment.precision !== 'day') ??
    timed(parseDateText(clues.keyFrame?.date), -(clues.keyFrame?.atMs ?? 0));
  const capture =
    taggedTime(dated ? atOffset(dated, offset) : null, clues.note) ??
    headerTime({ ...clues, offset, recordedMs: clues.durationMs * pace }, file.name) ??
    lastResort(clues, file);
  return capture && pace !== 1 ? { ...capture, doubts: [...capture.doubts, 'not-real-time'] } : capture;
}
