import type { WallMs } from '../units';
import { customTimeFault } from './customTime';
import { inZone, type StampZone } from './format';
import { readWall, toIso, type Moment, type ZoneRules } from './moment';

/** A clock face as it stands in a form: `yyyy-MM-dd` and `HH:mm:ss`. Either may be unfinished. */
export type TypedTime = Readonly<{ date: string; time: string }>;

export type TypedTimeFault = 'no-date' | 'no-time' | 'too-early' | 'too-late' | 'skipped';

/** If the clocks showed this face twice, `epochMs` is the first time and `laterEpochMs` the second. */
export type TypedTimeReading = { epochMs: number; laterEpochMs?: number } | { fault: TypedTimeFault };

/** Puts the colons into a time typed on a keypad. It drops nothing: without its "pm", 2:07 would be a wrong time. */
export const punctuateTime = (text: string): string =>
  text
    .trimStart()
    .replace(/\./g, ':')
    .replace(/^[3-9]$/, '0$&')
    .replace(/(\d\d)(?=\d)/g, '$1:');

/** What a stamp in this zone shows for a moment. A bare day leaves the time empty. */
export function toTypedTime(moment: Moment, zone: StampZone, rules: ZoneRules): TypedTime {
  const [date = '', time = ''] = toIso({ ...inZone(moment, zone, rules), zone: 'unknown' }).split(/[T.]/);
  return { date, time };
}

/** The instant at which a stamp in this zone shows the typed face. Seconds may be left out. */
export function readTypedTime(typed: TypedTime, zone: StampZone, rules: ZoneRules, nowMs: number): TypedTimeReading {
  const midnight = Date.parse(`${typed.date}T00:00:00Z`);
  // Date.parse turns 30 February into March.
  if (Number.isNaN(midnight) || new Date(midnight).toISOString().slice(0, 10) !== typed.date)
    return { fault: 'no-date' };
  const [, hours, minutes, seconds = '00'] = /^([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?$/.exec(typed.time) ?? [];
  if (!hours) return { fault: 'no-time' };
  const wallMs = Date.parse(`${typed.date}T${hours.padStart(2, '0')}:${minutes}:${seconds}Z`) as WallMs;
  const { kind, ...reading } = readWall(wallMs, zone === 'gmt' ? () => 0 : rules);
  const fault = wallMs < 0 ? 'too-early' : customTimeFault(reading.epochMs, nowMs);
  if (fault) return { fault };
  return kind === 'gap' ? { fault: 'skipped' } : reading;
}
