import type { NoticeCode } from '../problem';
import { DAY_MS, MINUTE_MS, type WallMs } from '../units';
import type { CaptureTime } from './capture';
import { customTimeFault } from './customTime';
import type { Moment } from './moment';

export const CLOCK_ZONES = ['local', 'utc'] as const;
export const REPEATS = ['first', 'second'] as const;
export const MAX_SHIFT_MS = 36_525 * DAY_MS;

/** What the user knows about the camera's clock. A field that is left out leaves the time as it was read. */
export type ClockFix = Readonly<{
  /** Added to the file's time. */
  shiftMs: number;
  /** What the camera's clock was set to, whatever the file says. */
  zone?: (typeof CLOCK_ZONES)[number];
  /** Which is meant, if the file has no zone and the clocks showed its time twice. */
  repeat?: (typeof REPEATS)[number];
}>;

export const NO_CLOCK_FIX: ClockFix = { shiftMs: 0 };

/** The doubts that say a person changed the time. */
export const CORRECTIONS: readonly NoticeCode[] = ['clock-shifted', 'clock-zone-changed'];

const STEP_MS = { day: DAY_MS, minute: MINUTE_MS, second: 1 };

/** A bare day has no zone, and the dates of a file system or a library are instants already. */
export const hasCameraClock = ({ moment, source }: CaptureTime): boolean =>
  moment.precision !== 'day' && source !== 'modified' && source !== 'library';

/** The capture time that the preview, the stamp and the export's metadata all use. */
export function fixClock(capture: CaptureTime, fix: ClockFix): CaptureTime;
export function fixClock(capture: CaptureTime | null, fix: ClockFix): CaptureTime | null;
export function fixClock(capture: CaptureTime | null, fix: ClockFix): CaptureTime | null {
  if (!capture) return null;
  const { later: wasLater, ...read } = capture.moment;
  const step = STEP_MS[read.precision];
  const shiftMs = Math.sign(fix.shiftMs) * Math.round(Math.abs(fix.shiftMs) / step) * step;
  const told = hasCameraClock(capture) ? fix.zone : undefined;
  const zone = told === 'local' ? 'unknown' : (told ?? read.zone);
  const later = zone === 'unknown' && (fix.repeat ? fix.repeat === 'second' : wasLater);
  const moment: Moment = { ...read, wallMs: (read.wallMs + shiftMs) as WallMs, zone, ...(later && { later }) };

  const doubts = new Set(capture.doubts);
  if (told) doubts.delete('time-camera-clock');
  if (shiftMs !== 0) doubts.add('clock-shifted');
  if (shiftMs !== fix.shiftMs) doubts.add('shift-rounded');
  if (zone !== read.zone) doubts.add('clock-zone-changed');
  const isCorrected = capture.source === 'embedded' && CORRECTIONS.some((code) => doubts.has(code));
  return {
    ...capture,
    moment,
    source: isCorrected ? 'corrected' : capture.source,
    doubts: [...doubts],
    ...(shiftMs !== 0 && { shiftedMs: (capture.shiftedMs ?? 0) + shiftMs }),
  };
}

/** A shift may not carry a time past the limits of a typed one. It may bring one back towards them. */
export function shiftFault({ wallMs }: Moment, shiftMs: number, nowMs: number): 'too-early' | 'too-late' | null {
  const outwards = shiftMs < 0 ? 'too-early' : 'too-late';
  if (Math.abs(shiftMs) > MAX_SHIFT_MS) return outwards;
  return shiftMs !== 0 && customTimeFault(wallMs + shiftMs, nowMs) === outwards ? outwards : null;
}
