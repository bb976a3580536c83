import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { epochOf, toIso, wallAt, wholeSecond, type Moment, type ZoneRules } from './moment';

export const ISO_FORMAT = 'ISO 8601';
export const STAMP_FORMATS = [
  'yyyy-MM-dd HH:mm:ss',
  'dd/MM/yyyy HH:mm',
  'MM/dd/yyyy hh:mm a',
  'd MMM yyyy HH:mm',
  ISO_FORMAT,
] as const;

export const STAMP_ZONES = ['recorded', 'local', 'gmt'] as const;
export type StampZone = (typeof STAMP_ZONES)[number];

/** The same moment on the clock that a stamp shows. A clock face with no zone is changed only for GMT. */
export function inZone(moment: Moment, zone: StampZone, rules: ZoneRules): Moment {
  if (moment.precision === 'day') return moment;
  const epochMs = epochOf(moment, rules);
  if (zone === 'gmt') return { ...moment, wallMs: wallAt(epochMs, 0), zone: 'utc' };
  if (moment.zone === 'unknown' || (zone === 'recorded' && moment.zone !== 'utc')) return moment;
  const offset = rules(epochMs);
  return { ...moment, wallMs: wallAt(epochMs, offset), zone: offset };
}

/** The parts of a pattern that would print digits which nobody knows. */
const UNKNOWN_PARTS = { day: / ?[Hh]+:mm(:ss)?( a)?/, minute: /:ss/, second: '' };

export function formatMoment(moment: Moment, pattern: string, zone: StampZone, rules: ZoneRules): string {
  const shown = wholeSecond(inZone(moment, zone, rules));
  if (pattern === ISO_FORMAT) return toIso(shown);
  const text = format(new UTCDateMini(shown.wallMs), pattern.replace(UNKNOWN_PARTS[shown.precision], ''));
  return shown.zone === 'utc' ? `${text} GMT` : text;
}
