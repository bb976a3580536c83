import type { EditSpec } from '../edit/types';
import type { MediaInfo } from '../media';
import { clipBytes } from './clipEstimate';
import type { ExportOptions } from './job';
import { photoBytes } from './photoEstimate';
import { planGif } from './plan';
import { keptFrames } from './stretch';

/** About how large the export will be. */
export function estimateBytes(source: MediaInfo, options: ExportOptions, edit: EditSpec): number {
  if (source.kind === 'video') return clipBytes(source, options, edit);
  if (source.kind === 'image') return photoBytes(source, options, edit);
  const { width, height } = planGif(source, options, edit).size;
  const { start, end } = keptFrames(source.delaysMs.length, edit);
  const share = ((end - start) / source.delaysMs.length) * ((width * height) / (source.width * source.height));
  return Math.round(source.bytes * share);
}

/** The free space that an export wants: a file is written once in the app, and once more in the gallery. */
export const spaceNeeded = (estimatedBytes: number): number => 2 * estimatedBytes;
