import type { Size } from './geometry/shapes';
import { ProblemError } from './problem';
import { HOUR_MS } from './units';

/** Above 8K from a phone or an action camera, and a working day on one recording. */
export const VIDEO_LIMITS = { side: 8192, megapixels: 40, hours: 12 } as const;

export function checkVideoLimits({ width, height }: Size, durationMs: number): void {
  const { side, megapixels, hours } = VIDEO_LIMITS;
  const fits = Math.max(width, height) <= side && width * height <= megapixels * 1e6;
  if (!fits || !(durationMs <= hours * HOUR_MS)) throw new ProblemError('video-too-large', VIDEO_LIMITS);
}
