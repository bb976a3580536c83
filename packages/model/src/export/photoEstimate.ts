import type { EditSpec } from '../edit/types';
import { framedSize } from '../geometry/framing';
import type { Size } from '../geometry/shapes';
import type { ImageInfo } from '../media';
import type { ExportOptions, Quality } from './job';
import { keepsPhotoPixels, outputFormatOf, planImage } from './plan';

// The factors and powers here are fitted to exports of real photos.

/** The mean luma step of a JPEG at high quality. */
const USUAL_STEP = 9;
/** How many bytes such a JPEG takes for each byte of these codecs. */
const JPEG_OVER: Record<string, number> = { heic: 1.9, avif: 1.9, webp: 1.5, png: 0.22 };
/** Where the quantiser is unknown, more bytes than these more likely mean a fine one than a busy picture. */
const MOST_GUESSED_DETAIL = 0.4;

/** How busy a photo is, in bytes per pixel at the usual step. */
function detailOf({ codec, bytes, codedBytes = bytes, lumaStep, width, height }: ImageInfo): number {
  const density = codedBytes / (width * height);
  if (lumaStep !== undefined) return density * (lumaStep / USUAL_STEP) ** 0.6;
  return Math.min(MOST_GUESSED_DETAIL, density * (JPEG_OVER[codec] ?? 1));
}

/** About how large a high-quality JPEG of the photo is, if `kept` of its pixels are scaled to `size`. */
export function freshJpegBytes(source: ImageInfo, kept: Size, size: Size): number {
  const scale = size.width / kept.width;
  // Shrinking packs more detail into each pixel, and enlarging adds almost none.
  const crowding = scale ** (scale < 1 ? -0.34 : -0.82);
  return size.width * size.height * 0.82 * detailOf(source) ** 0.93 * crowding;
}

const SHARE_OF_HIGH: Record<Quality, number> = { low: 0.5, medium: 0.73, high: 1 };

const PNG_BYTES_PER_PIXEL = 1.5;
const RGBA_BYTES_PER_PIXEL = 4;

/** An export is lightly packed 8-bit colour, so a palette or a grey PNG grows, and a 16-bit one shrinks. */
function pngBytesPerPixel({ bitsPerPixel, bytes, width, height }: ImageInfo): number {
  if (bitsPerPixel === undefined) return PNG_BYTES_PER_PIXEL;
  const growth = bitsPerPixel <= 8 ? 3.8 : bitsPerPixel <= 32 ? 1.4 : 0.45;
  return Math.min(RGBA_BYTES_PER_PIXEL, (growth * bytes) / (width * height));
}

export function photoBytes(source: ImageInfo, options: ExportOptions, edit: EditSpec): number {
  if (source.reusableBytes && keepsPhotoPixels(source, options, edit)) return source.reusableBytes;
  const { size } = planImage(source, options, edit);
  if (outputFormatOf(source) === 'png') return Math.round(size.width * size.height * pngBytesPerPixel(source));
  return Math.round(freshJpegBytes(source, framedSize(source, edit), size) * SHARE_OF_HIGH[options.quality]);
}
