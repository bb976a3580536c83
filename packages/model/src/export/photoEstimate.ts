import type { EditSpec } from '../edit/types';
import { framedSize } from '../geometry/framing';
import type { Size } from '../geometry/shapes';
import type { ImageInfo } from '../media';
import type { ExportOptions, Quality } from './job';
import { keepsPhotoPixels, outputFormatOf, planImage } from './plan';

// The factors and powers here are fitted to exports of real photos.

/** The mean luma step of our JPEGs. */
const STEP: Record<Quality, number> = { low: 34.6, medium: 17.3, high: 9.2 };
/** How many bytes one of high quality takes for each byte of these codecs. */
const JPEG_OVER: Record<string, number> = { heic: 1.75, avif: 1.75, webp: 1.5, png: 0.22 };
/** Where the quantiser is unknown, more bytes than these more likely mean a fine one than a busy picture. */
const MOST_GUESSED_DETAIL = 0.4;

/** How busy a photo is, in bytes per pixel at high quality. */
function detailOf({ codec, bytes, codedBytes = bytes, lumaStep, width, height }: ImageInfo): number {
  const density = codedBytes / (width * height);
  if (lumaStep !== undefined) return density * (lumaStep / STEP.high) ** 0.62;
  return Math.min(MOST_GUESSED_DETAIL, density * (JPEG_OVER[codec] ?? 1));
}

/** About how large a high-quality JPEG of the photo is, if `kept` of its pixels are scaled to `size`. */
export function freshJpegBytes(source: ImageInfo, kept: Size, size: Size): number {
  const scale = size.width / kept.width;
  // Shrinking packs more detail into each pixel, and enlarging adds almost none.
  const crowding = scale ** (scale < 1 ? -0.25 : -0.82);
  return size.width * size.height * 0.68 * detailOf(source) ** 0.77 * crowding;
}

/** Whether a JPEG's blocks stay as they are. Rounding them to finer steps would only make the file larger. */
export const keepsJpegSteps = ({ lumaStep = 0 }: ImageInfo, quality: Quality): boolean =>
  quality === 'high' || lumaStep >= STEP[quality];

const SHARE_OF_HIGH: Record<Quality, number> = { low: 0.5, medium: 0.72, high: 1 };

/** A JPEG whose blocks stay where they are. Finer steps add little to it, since they bring back no detail. */
function recodedBytes(codedBytes: number, lumaStep: number, quality: Quality): number {
  const fineness = lumaStep / STEP[quality];
  return Math.round(0.96 * codedBytes * fineness ** (fineness < 1 ? 0.54 : 0.27));
}

const PNG_BYTES_PER_PIXEL = 1.5;
const RGBA_BYTES_PER_PIXEL = 4;

/** An export is lightly packed 8-bit colour, so a palette or a grey PNG grows, and a 16-bit one shrinks. */
function pngBytesPerPixel({ bitsPerPixel, bytes, width, height }: ImageInfo): number {
  if (bitsPerPixel === undefined) return PNG_BYTES_PER_PIXEL;
  const growth = bitsPerPixel <= 8 ? 3.8 : bitsPerPixel <= 32 ? 1.4 : 0.45;
  return Math.min(RGBA_BYTES_PER_PIXEL, (growth * bytes) / (width * height));
}

export function photoBytes(source: ImageInfo, options: ExportOptions, edit: EditSpec): number {
  const { reusableBytes, codedBytes, lumaStep } = source;
  if (keepsPhotoPixels(source, options, edit)) {
    if (reusableBytes && keepsJpegSteps(source, options.quality)) return reusableBytes;
    if (codedBytes && lumaStep) return recodedBytes(codedBytes, lumaStep, options.quality);
  }
  const { size } = planImage(source, options, edit);
  if (outputFormatOf(source) === 'png') return Math.round(size.width * size.height * pngBytesPerPixel(source));
  return Math.round(freshJpegBytes(source, framedSize(source, edit), size) * SHARE_OF_HIGH[options.quality]);
}
