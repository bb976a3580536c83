import type { CaptureTime } from './capture';
import { taggedTime } from './captureNote';
import { parseDateText, parseOffset } from './dateText';
import { fallbackTime, type FileClues } from './fallbackTime';
import { headerTime, type HeaderClues } from './headerTime';
import { atOffset } from './moment';

/** What a clip says of its time, as it stands in the file. */
export type VideoClues = Omit<HeaderClues, 'offset' | 'recordedMs'> & {
  /** Apple's creationdate, then the dates in the user data. */
  dates?: (string | undefined)[];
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

/** When a clip's first frame was shot. */
export function videoTime(clues: VideoClues, file: FileClues): CaptureTime | null {
  const offset = parseOffset(clues.utcOffset);
  const pace = paceOf(clues.rates);
  // A bare day or year in these fields is a release date.
  const dated = clues.dates?.map(parseDateText).find((moment) => moment && moment.precision !== 'day');
  const capture =
    taggedTime(dated ? atOffset(dated, offset) : null, clues.note) ??
    headerTime({ ...clues, offset, recordedMs: clues.durationMs * pace }, file.name) ??
    fallbackTime(file);
  return capture && pace !== 1 ? { ...capture, doubts: [...capture.doubts, 'not-real-time'] } : capture;
}
