import type { Size } from './geometry/shapes';
import { ProblemError } from './problem';
import { HOUR_MS } from './units';

/** Above 8K from a phone or an action camera, and a working day on one recording. Encoders take nothing under 16. */
export const VIDEO_LIMITS = { least: 16, side: 8192, megapixels: 40, hours: 12 } as const;

export function checkVideoLimits({ width, height }: Size, durationMs: number): void {
  const { least, side, megapixels, hours } = VIDEO_LIMITS;
  const fits =
    Math.min(width, height) >= least && Math.max(width, height) <= side && width * height <= megapixels * 1e6;
  if (!fits || !(durationMs <= hours * HOUR_MS)) throw new ProblemError('video-past-limits', VIDEO_LIMITS);
}
