import { ProblemError, type Size } from '@video-stamp/model';
import type { Bytes } from '../context';

/**
 * Decodes with the browser's own codecs. `parts` must hold no EXIF: browsers differ in which formats' orientation they
 * obey, and in whether they turn before or after scaling.
 */
export async function platformDecode(parts: Bytes[], type: string, { width, height }: Size): Promise<ImageBitmap> {
  const options = { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' } as const;
  try {
    return await createImageBitmap(new Blob(parts, { type }), options);
  } catch (cause) {
    throw new ProblemError('damaged-file', undefined, { cause });
  }
}
