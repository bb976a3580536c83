import { ProblemError } from './problem';

/** Above the 200 megapixels of the largest phone cameras, and below the 268 at which a canvas stops. */
const PHOTO_LIMITS = { megapixels: 250, megabytes: 500 };

export function checkPhotoLimits({ pixels = 0, bytes = 0 }: { pixels?: number; bytes?: number }): void {
  if (pixels > PHOTO_LIMITS.megapixels * 1e6 || bytes > PHOTO_LIMITS.megabytes * 1e6)
    throw new ProblemError('photo-too-large', PHOTO_LIMITS);
}
