import type { MediaInfo } from '../media';
import type { ExportOptions, Quality } from './job';
import { aacBitrate, outputFormatOf, planImage, planVideo } from './plan';

const JPEG_BYTES_PER_PIXEL: Record<Quality, number> = { low: 0.09, medium: 0.15, high: 0.22 };
const PNG_BYTES_PER_PIXEL = 1.5;

/** About how large the export will be. */
export function estimateBytes(source: MediaInfo, options: ExportOptions): number {
  if (source.kind === 'video') {
    const { bitrate, durationMs } = planVideo(source, options);
    const sound = source.audio ? aacBitrate(source.audio.channels) : 0;
    return Math.round(((bitrate + sound) / 8) * (durationMs / 1000));
  }
  const { width, height } = planImage(source, options).size;
  const pngDensity = source.codec === 'png' ? source.bytes / (source.width * source.height) : PNG_BYTES_PER_PIXEL;
  const density = outputFormatOf(source) === 'png' ? pngDensity : JPEG_BYTES_PER_PIXEL[options.quality];
  return Math.round(width * height * density);
}
