import { MINUTE_MS } from '../units';

const ODD_HOURS = [-9.5, -4.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.5, 8.75, 9.5, 10.5, 11.5, 12.75, 13.75];

const isInUse = (hours: number): boolean =>
  Number.isInteger(hours) ? hours >= -12 && hours <= 14 : ODD_HOURS.includes(hours);

/**
 * The zone, in minutes east, in which a clock face and an instant are the same moment to within `toleranceMs`.
 * Only offsets that some place has count, so a GPS fix that is a quarter of an hour old invents no zone.
 */
export function offsetBetween(wallMs: number, epochMs: number, toleranceMs: number): number | null {
  const gapMs = wallMs - epochMs;
  const minutes = Math.round(gapMs / (15 * MINUTE_MS)) * 15 || 0;
  return Math.abs(gapMs - minutes * MINUTE_MS) <= toleranceMs && isInUse(minutes / 60) ? minutes : null;
}
