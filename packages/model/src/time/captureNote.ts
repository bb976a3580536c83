import { notices } from '../messages/notices';
import type { NoticeCode } from '../problem';
import { CAPTURE_SOURCES, embedded, type CaptureTime } from './capture';
import { parseDateText } from './dateText';
import { toIso, wholeSecond, type Moment } from './moment';

/**
 * The standard date fields cannot say that a time is a guess, so an export says it in a line of its own.
 * Exported files hold these lines, so the layout and the notice codes in it must stay readable.
 */
export const captureNote = ({ moment, source, doubts, shiftedMs }: CaptureTime): string =>
  `capture-time=${toIso(moment)}; source=${source}; doubts=${doubts.join(',')}` +
  (shiftedMs === undefined ? '' : `; shifted-ms=${shiftedMs}`) +
  (moment.later ? '; repeat=second' : '');

const isNoticeCode = (code: string): code is NoticeCode => Object.keys(notices).includes(code);

function parseCaptureNote(note: string): CaptureTime | null {
  const [, time, sourceName, doubts = ''] = /^capture-time=(\S+); source=(\w+); doubts=([\w,-]*)/.exec(note) ?? [];
  const moment = parseDateText(time);
  const source = CAPTURE_SOURCES.find((known) => known === sourceName);
  if (!moment || !source) return null;
  const [, shifted] = /; shifted-ms=(-?\d{1,15})/.exec(note) ?? [];
  return {
    moment: note.includes('; repeat=second') ? { ...moment, later: true } : moment,
    source,
    doubts: doubts.split(',').filter(isNoticeCode),
    ...(shifted && { shiftedMs: Number(shifted) }),
  };
}

/** A date field and an export's note, read together. If they differ, someone has since corrected the field. */
export function taggedTime(field: Moment | null, note: string = ''): CaptureTime | null {
  const noted = parseCaptureNote(note);
  if (!field) return noted;
  const agrees =
    noted &&
    wholeSecond(noted.moment).wallMs === wholeSecond(field).wallMs &&
    (noted.moment.zone === field.zone || (noted.moment.zone === 'utc' && field.zone === 0));
  return agrees ? noted : embedded(field);
}
