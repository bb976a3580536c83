import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../units';
import { shiftFault } from './clockFix';
import { keepsFace, type StampZone } from './format';
import { wallAt, wholeSecond, type Moment, type ZoneRules } from './moment';
import { readTypedTime, type TypedTime, type TypedTimeFault } from './typedTime';

export const SHIFT_UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;
export type ShiftUnit = (typeof SHIFT_UNITS)[number];

/** A shift as it stands in a form. An empty field counts as nought. */
export type TypedShift = Readonly<Record<ShiftUnit, string> & { direction: 'later' | 'earlier' }>;

export type ShiftReading = { shiftMs: number } | { fault: TypedTimeFault | 'no-amount' };

const UNIT_MS = { days: DAY_MS, hours: HOUR_MS, minutes: MINUTE_MS, seconds: SECOND_MS };

export function toTypedShift(shiftMs: number): TypedShift {
  const count = (unitMs: number, withinMs: number): string =>
    String(Math.floor((Math.abs(shiftMs) % withinMs) / unitMs) || '');
  return {
    direction: shiftMs < 0 ? 'earlier' : 'later',
    days: count(DAY_MS, Infinity),
    hours: count(HOUR_MS, DAY_MS),
    minutes: count(MINUTE_MS, HOUR_MS),
    seconds: count(SECOND_MS, MINUTE_MS),
  };
}

function checked(moment: Moment, shiftMs: number, nowMs: number): ShiftReading {
  const fault = shiftFault(moment, shiftMs, nowMs);
  return fault ? { fault } : { shiftMs };
}

export function readTypedShift(typed: TypedShift, moment: Moment, nowMs: number): ShiftReading {
  if (SHIFT_UNITS.some((unit) => !/^\d*$/.test(typed[unit].trim()))) return { fault: 'no-amount' };
  const size = SHIFT_UNITS.reduce((sum, unit) => sum + Number(typed[unit]) * UNIT_MS[unit], 0);
  return checked(moment, typed.direction === 'earlier' ? 0 - size : size, nowMs);
}

/** The shift after which a stamp in this zone shows the typed face for `moment`. */
export function shiftToShow(
  typed: TypedTime,
  moment: Moment,
  zone: StampZone,
  rules: ZoneRules,
  nowMs: number,
): ShiftReading {
  const isOwnFace = keepsFace(moment, zone);
  const reading = readTypedTime(typed, isOwnFace ? 'gmt' : zone, rules, nowMs);
  if ('fault' in reading) return reading;
  const offset = moment.zone === 'unknown' ? rules(reading.epochMs) : moment.zone;
  const wallMs = wallAt(reading.epochMs, isOwnFace || offset === 'utc' ? 0 : offset);
  return checked(moment, wallMs - wholeSecond(moment).wallMs, nowMs);
}
