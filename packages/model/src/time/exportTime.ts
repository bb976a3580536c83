import type { CaptureTime } from './capture';
import { captureNote } from './captureNote';
import { epochOf, formatOffset, toIso, wholeSecond } from './moment';
import type { ExifDate } from './photoTime';

/**
 * Other programs take whatever is in a standard date field for a fact, so only a full time from the file goes there.
 * A corrected one does too, since galleries would sort it wrongly otherwise. Its doubts put a note beside it.
 */
const isFact = ({ source, moment }: CaptureTime): boolean =>
  (source === 'embedded' || source === 'corrected') && moment.precision === 'second';

/** The date fields of an exported photo. `photoTime` reads them back as the same capture time. */
export function photoTimeFields(capture: CaptureTime | null): { original?: ExifDate; note?: string } {
  if (!capture) return {};
  if (!isFact(capture)) return { note: captureNote(capture) };
  const { zone, later } = capture.moment;
  const [face = '', subSec] = toIso({ ...capture.moment, zone: 'unknown' }).split('.');
  const offset = zone === 'unknown' ? undefined : formatOffset(zone === 'utc' ? 0 : zone);
  const original = { dateTime: face.replace(/-/g, ':').replace('T', ' '), subSec, offset };
  return zone === 'utc' || later || capture.doubts.length > 0 ? { original, note: captureNote(capture) } : { original };
}

export type VideoTimeFields = {
  /** For the movie header, by which galleries sort. */
  headerMs?: number;
  /** For Apple's creationdate. */
  date?: string;
  note?: string;
};

/** The date fields of an exported clip. `videoTime` reads them back as the same capture time. */
export function videoTimeFields(capture: CaptureTime | null): VideoTimeFields {
  if (!capture) return {};
  const moment = wholeSecond(capture.moment);
  // A clock face with no zone goes into the header unchanged, as the camera had it. A guessed one would gain a zone.
  const epochMs = epochOf(moment, () => 0);
  const isFromFile = isFact(capture) || (moment.zone !== 'unknown' && ['name', 'estimated'].includes(capture.source));
  const sortsByHeader = isFromFile && moment.precision === 'second';
  const hasDate = isFact(capture) && moment.zone !== 'utc';
  return {
    headerMs: sortsByHeader && epochMs > 0 ? epochMs : undefined,
    // iPhones write the offset without its colon.
    date: hasDate ? toIso(moment).replace(/([+-]\d\d):(\d\d)$/, '$1$2') : undefined,
    note: captureNote(capture),
  };
}
