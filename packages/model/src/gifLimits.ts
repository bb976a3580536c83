import { ProblemError } from './problem';

/** A side is as long as an iPhone's canvas allows. The megapixels, of all frames together, hold 1,000 frames of 1080p. */
const GIF_LIMITS = { megabytes: 50, frames: 1000, side: 4096, megapixels: 2100 };

type GifMeasures = { bytes?: number; frames?: number; side?: number; pixels?: number };

export function checkGifLimits({ bytes = 0, frames = 0, side = 0, pixels = 0 }: GifMeasures): void {
  if (bytes > GIF_LIMITS.megabytes * 1e6 || frames > GIF_LIMITS.frames)
    throw new ProblemError('gif-too-large', GIF_LIMITS);
  if (side > GIF_LIMITS.side || pixels > GIF_LIMITS.megapixels * 1e6)
    throw new ProblemError('gif-too-many-pixels', GIF_LIMITS);
}
