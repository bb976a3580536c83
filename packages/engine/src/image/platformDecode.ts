import { ProblemError, type Size } from '@video-stamp/model';
import type { Bytes } from '../context';

export const scaledTo = ({ width, height }: Size): ImageBitmapOptions => ({
  resizeWidth: width,
  resizeHeight: height,
  resizeQuality: 'high',
});

/**
 * Decodes with the browser's own codecs. `parts` must hold no EXIF: browsers differ in which formats' orientation they
 * obey, and in whether they turn before or after scaling.
 */
export async function platformDecode(parts: Bytes[], type: string, size?: Size): Promise<ImageBitmap> {
  try {
    return await createImageBitmap(new Blob(parts, { type }), size && scaledTo(size));
  } catch (cause) {
    throw new ProblemError('damaged-file', undefined, { cause });
  }
}
