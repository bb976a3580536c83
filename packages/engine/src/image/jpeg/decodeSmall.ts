import type { Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { concat } from '../../metadata/bytes';

/** Past this many eighths, little would be saved. */
const MOST_EIGHTHS = 6;

/** The least size of whole eighths that covers `wanted`. Null if that is no help or, as on iPhones, cannot be decoded. */
export function smallExtent(whole: Size, wanted: Size): Size | null {
  const eighths = Math.ceil(8 * Math.max(wanted.width / whole.width, wanted.height / whole.height));
  if (eighths > MOST_EIGHTHS || typeof ImageDecoder === 'undefined') return null;
  return { width: (whole.width * eighths) / 8, height: (whole.height * eighths) / 8 };
}

/** JPEG can be decoded straight to a `smallExtent`, which for a slide takes half the time and a quarter of the memory. */
export async function decodeSmall(parts: Bytes[], extent: Size): Promise<ImageBitmap | null> {
  const [desiredWidth, desiredHeight] = [Math.ceil(extent.width), Math.ceil(extent.height)];
  const decoder = new ImageDecoder({ data: concat(...parts), type: 'image/jpeg', desiredWidth, desiredHeight });
  try {
    const { image } = await decoder.decode();
    // The size is only a wish. Planes of YUV would be drawn as video is, with other colours.
    const isWished = image.displayWidth === desiredWidth && image.displayHeight === desiredHeight;
    const isUsable = isWished && /^(RGB|BGR)/.test(image.format ?? '');
    // Chromium keeps a copy of each `VideoFrame` that is drawn on a canvas, up to half a gigabyte of them.
    return await Promise.resolve(isUsable ? createImageBitmap(image) : null).finally(() => image.close());
  } catch {
    // The usual decoder then says whether the file is at fault.
    return null;
  } finally {
    decoder.close();
  }
}
