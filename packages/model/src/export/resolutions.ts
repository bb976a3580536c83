import type { EditSpec } from '../edit/types';
import { shortSide } from '../geometry/shapes';
import type { MediaInfo } from '../media';
import { DEFAULT_EXPORT, RESOLUTIONS, type Resolution } from './job';
import { planExport } from './plan';

/** A slideshow's original is 1080p. */
export const SLIDESHOW_RESOLUTIONS: readonly Resolution[] = ['original', '720p'];

/** The resolutions that are worth offering: the original, and each cap that makes this source smaller. */
export function resolutionsFor(source: MediaInfo, edit: EditSpec): Resolution[] {
  const sideAt = (resolution: Resolution): number =>
    shortSide(planExport(source, { ...DEFAULT_EXPORT, resolution }, edit).size);
  return RESOLUTIONS.filter((resolution) => resolution === 'original' || sideAt(resolution) < sideAt('original'));
}
