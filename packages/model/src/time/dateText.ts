import { DAY_MS, type WallMs } from '../units';
import type { Moment } from './moment';

type Digits = string | undefined;
export type DateFields = Partial<Record<'year' | 'month' | 'day' | 'hour' | 'minute' | 'second', Digits>> & {
  fraction?: Digits;
  meridiem?: string | undefined;
};

const QUICKTIME_EPOCH_MS = Date.UTC(1904, 0, 1);

/** What a clock that was never set writes. */
const isUnset = (wallMs: number): boolean =>
  wallMs === 0 || (wallMs >= QUICKTIME_EPOCH_MS && wallMs < QUICKTIME_EPOCH_MS + DAY_MS);

const hourOf = ({ hour = '0', meridiem }: DateFields): number =>
  meridiem && Number(hour) <= 12 ? (Number(hour) % 12) + (/p/i.test(meridiem) ? 12 : 0) : Number(hour);

/** Null for a date that no calendar has, or that only means "not set". */
export function momentOfFields(fields: DateFields, zone: Moment['zone']): Moment | null {
  const [year, month, day] = [Number(fields.year), Number(fields.month) - 1, Number(fields.day)];
  const [hour, minute, second] = [hourOf(fields), Number(fields.minute ?? 0), Number(fields.second ?? 0)];
  const midnight = new Date(Date.UTC(year, month, day));
  if (year < 1800 || midnight.getUTCMonth() !== month || hour > 23 || minute > 59 || second > 60) return null;

  // A leap second stays in its minute. Digits past the millisecond are cut, since rounding could reach the next second.
  const ms = Number((fields.fraction ?? '').padEnd(3, '0').slice(0, 3));
  const wallMs = Date.UTC(year, month, day, hour, minute, Math.min(second, 59), ms) as WallMs;
  if (isUnset(wallMs)) return null;
  if (fields.hour === undefined) return { wallMs, zone: 'unknown', precision: 'day' };
  return { wallMs, zone, precision: fields.second === undefined ? 'minute' : 'second' };
}

/** Minutes east of UTC, from `+09:00`, `+0900` or `+09`. */
export function parseOffset(text: string | undefined): number | null {
  const [, sign, hours, minutes = '0'] = /^([+-])(\d\d?)(?::?([0-5]\d))?$/.exec(text?.trim() ?? '') ?? [];
  const size = Number(hours) * 60 + Number(minutes);
  if (!(size <= 14 * 60)) return null;
  return sign === '-' ? 0 - size : size;
}

// Names such as CST and IST stand for several zones, so they give none.
const zoneOf = (text: string = ''): Moment['zone'] =>
  /^(Z|UTC?|GMT)$/i.test(text) ? 'utc' : (parseOffset(text.replace(/^(UTC|GMT)/i, '')) ?? 'unknown');

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const CLOCK = String.raw`(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d)(?:[.,](?<fraction>\d+))?)?(?: ?(?<meridiem>[AP]M))?`;
const ZONE = String.raw`(?: ?(?<zone>[A-Z]*[+-][\d:]+|[A-Z]+))?`;
const WEEKDAY = '(?:[A-Z]{3,9},? )?';
const MONTH = '(?<monthName>[A-Z]{3})[A-Z]*';

const LAYOUTS = [
  // EXIF and ISO 8601
  String.raw`(?<year>\d{4})[-:/.](?<month>\d\d?)[-:/.](?<day>\d\d?)(?:[T :]${CLOCK}${ZONE})?`,
  // RFC 1123, which PNG recommends
  String.raw`${WEEKDAY}(?<day>\d\d?) ${MONTH} (?<year>\d{4})(?:,? ${CLOCK}${ZONE})?`,
  // C's asctime
  String.raw`${WEEKDAY}${MONTH} (?<day>\d\d?) ${CLOCK} (?<year>\d{4})`,
].map((layout) => new RegExp(`^${layout}$`, 'i'));

/** A date as files write it, read exactly as far as it goes. `Date.parse` would give it the device's zone. */
export function parseDateText(text: string | undefined): Moment | null {
  const tidy = (text ?? '').replace(/[\s\0]+/g, ' ').trim();
  const fields = LAYOUTS.map((layout) => layout.exec(tidy)?.groups).find(Boolean);
  if (!fields) return null;
  const month = fields.monthName ? String(MONTHS.indexOf(fields.monthName.toLowerCase()) + 1) : fields.month;
  return momentOfFields({ ...fields, month }, zoneOf(fields.zone));
}
