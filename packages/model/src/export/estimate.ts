import type { EditSpec } from '../edit/types';
import type { ImageInfo, MediaInfo } from '../media';
import { clipBytes } from './clipEstimate';
import type { ExportOptions, Quality } from './job';
import { keepsPhotoPixels, outputFormatOf, planExport } from './plan';
import { keptFrames } from './stretch';

const JPEG_BYTES_PER_PIXEL: Record<Quality, number> = { low: 0.09, medium: 0.15, high: 0.22 };
const PNG_BYTES_PER_PIXEL = 1.5;
const RGBA_BYTES_PER_PIXEL = 4;

/** An export is lightly packed 8-bit colour, so a palette or a grey PNG grows, and a 16-bit one shrinks. */
function pngBytesPerPixel({ bitsPerPixel, bytes, width, height }: ImageInfo): number {
  if (bitsPerPixel === undefined) return PNG_BYTES_PER_PIXEL;
  const growth = bitsPerPixel <= 8 ? 3.8 : bitsPerPixel <= 32 ? 1.4 : 0.45;
  return Math.min(RGBA_BYTES_PER_PIXEL, (growth * bytes) / (width * height));
}

/** About how large the export will be. */
export function estimateBytes(source: MediaInfo, options: ExportOptions, edit: EditSpec): number {
  if (source.kind === 'video') return clipBytes(source, options, edit);
  const { width, height } = planExport(source, options, edit).size;
  if (source.kind === 'gif') {
    const { start, end } = keptFrames(source.delaysMs.length, edit);
    const share = ((end - start) / source.delaysMs.length) * ((width * height) / (source.width * source.height));
    return Math.round(source.bytes * share);
  }
  const hasGrid = edit.overlays.some((layer) => layer.kind !== 'timestamp' && layer.repeat === 'grid');
  if (source.reusableBytes && !hasGrid && keepsPhotoPixels(source, options, edit)) return source.reusableBytes;
  const density = outputFormatOf(source) === 'png' ? pngBytesPerPixel(source) : JPEG_BYTES_PER_PIXEL[options.quality];
  return Math.round(width * height * density);
}

/** The free space that an export wants: a file is written once in the app, and once more in the gallery. */
export const spaceNeeded = (estimatedBytes: number): number => 2 * estimatedBytes;
