import type { Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { concat } from '../../metadata/bytes';
import { scaledTo } from '../platformDecode';

/** Past this many eighths, little would be saved. */
const MOST_EIGHTHS = 6;

/**
 * JPEG can be decoded straight to so many eighths of its size, which for a slide takes under half the time and a
 * seventh of the memory. Null where that would not help, or where there is no decoder that does it, as on iPhones.
 */
export async function decodeSmall(parts: Bytes[], whole: Size, wanted: Size): Promise<ImageBitmap | null> {
  const eighths = Math.ceil(8 * Math.max(wanted.width / whole.width, wanted.height / whole.height));
  if (eighths > MOST_EIGHTHS || typeof ImageDecoder === 'undefined') return null;
  const [desiredWidth, desiredHeight] = [
    Math.ceil((whole.width * eighths) / 8),
    Math.ceil((whole.height * eighths) / 8),
  ];
  const decoder = new ImageDecoder({ data: concat(...parts), type: 'image/jpeg', desiredWidth, desiredHeight });
  let image: VideoFrame | undefined;
  try {
    ({ image } = await decoder.decode());
    // The size is only a wish. Planes of YUV would be drawn as video is, with other colours.
    const isUsable =
      image.displayWidth >= wanted.width &&
      image.displayHeight >= wanted.height &&
      /^(RGB|BGR)/.test(image.format ?? '');
    return isUsable ? await createImageBitmap(image, scaledTo(wanted)) : null;
  } catch {
    // The usual decoder then says whether the file is at fault.
    return null;
  } finally {
    image?.close();
    decoder.close();
  }
}
