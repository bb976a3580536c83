import { DAY_MS, MINUTE_MS, SECOND_MS, type WallMs } from '../units';

/** A time exactly as far as it is known. */
export type Moment = {
  wallMs: WallMs;
  /**
   * Minutes east of UTC where the clock stood; `utc` when only the instant is known (`wallMs` is then the epoch time);
   * `unknown` when only the clock face is.
   */
  zone: number | 'utc' | 'unknown';
  precision: 'day' | 'minute' | 'second';
  /** For a face with no zone: if the clocks showed it twice, the second is meant. */
  later?: true;
};

/** The offset from UTC, in minutes east, that a place has at an instant. */
export type ZoneRules = (epochMs: number) => number;

// Date, not Intl: Hermes has only part of Intl, and the app and the engine must agree.
export const deviceZone: ZoneRules = (epochMs) => 0 - new Date(epochMs).getTimezoneOffset();

export const instant = (epochMs: number): Moment => ({ wallMs: epochMs as WallMs, zone: 'utc', precision: 'second' });

/** A bare day stays that day: nobody knows how near to midnight it was. */
export const advance = (moment: Moment, ms: number): Moment =>
  moment.precision === 'day' ? moment : { ...moment, wallMs: (moment.wallMs + ms) as WallMs };

export const wallAt = (epochMs: number, offsetMinutes: number): WallMs =>
  (epochMs + offsetMinutes * MINUTE_MS) as WallMs;

/** An instant as the clocks at this offset showed it. A moment that has a clock face already keeps it. */
export const atOffset = (moment: Moment, offset: number | null): Moment =>
  moment.zone === 'utc' && offset !== null
    ? { ...moment, wallMs: wallAt(moment.wallMs, offset), zone: offset }
    : moment;

export const wholeSecond = (moment: Moment): Moment => ({
  ...moment,
  wallMs: (Math.floor(moment.wallMs / SECOND_MS) * SECOND_MS) as WallMs,
});

export type WallReading =
  | { kind: 'plain'; epochMs: number }
  /** The clocks jumped over this time. `epochMs` is when a clock that was not put forward showed it. */
  | { kind: 'gap'; epochMs: number }
  /** The clocks showed this time twice. `epochMs` is the first. */
  | { kind: 'repeat'; epochMs: number; laterEpochMs: number };

/** When the clocks of a place showed this face. */
export function readWall(wallMs: WallMs, rules: ZoneRules): WallReading {
  const epochWith = (offset: number): number => wallMs - offset * MINUTE_MS;
  const [before, after] = [rules(wallMs - DAY_MS), rules(wallMs + DAY_MS)];
  const [first, second] = [...new Set([before, after])]
    .filter((offset) => rules(epochWith(offset)) === offset)
    .map(epochWith);
  if (first === undefined) return { kind: 'gap', epochMs: epochWith(before) };
  return second === undefined
    ? { kind: 'plain', epochMs: first }
    : { kind: 'repeat', epochMs: first, laterEpochMs: second };
}

/** The instant of a moment. One with no zone is read in `rules`. */
export function epochOf({ wallMs, zone, later }: Moment, rules: ZoneRules): number {
  if (zone !== 'unknown') return zone === 'utc' ? wallMs : wallMs - zone * MINUTE_MS;
  const reading = readWall(wallMs, rules);
  return later && reading.kind === 'repeat' ? reading.laterEpochMs : reading.epochMs;
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export function formatOffset(minutes: number): string {
  const size = Math.round(Math.abs(minutes));
  return `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** ISO 8601 that says no more than is known: an offset only if there is one, a bare date if only the day is. */
export function toIso({ wallMs, zone, precision }: Moment): string {
  const full = new Date(Math.floor(wallMs)).toISOString();
  if (precision === 'day') return full.slice(0, 10);
  const face = precision === 'minute' ? full.slice(0, 16) : full.replace(/(\.000)?Z$/, '');
  if (zone === 'unknown') return face;
  return face + (zone === 'utc' ? 'Z' : formatOffset(zone));
}
