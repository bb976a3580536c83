import { shrinkToFit, type Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { scaledTo } from '../platformDecode';

/** Enough for a preview on any phone and for a 1080p export, in at most 26 MB. */
const KEPT_WITHIN = { width: 2560, height: 2560 };

let last: { bytes: Bytes; bitmap: ImageBitmap } | undefined;

const isSame = (a: Bytes, b: Bytes): boolean => a.length === b.length && a.every((byte, i) => byte === b[i]);

/** Makes small sizes from one kept copy of the latest file: decoding takes seconds, however small the result. */
export async function throughLastDecoded(
  bytes: Bytes,
  full: Size,
  size: Size,
  decode: (size: Size) => Promise<ImageBitmap>,
): Promise<ImageBitmap> {
  const kept = shrinkToFit(full, KEPT_WITHIN);
  if (size.width > kept.width || size.height > kept.height) return decode(size);
  if (!last || !isSame(last.bytes, bytes)) {
    const bitmap = await decode(kept);
    last?.bitmap.close();
    last = { bytes, bitmap };
  }
  return createImageBitmap(last.bitmap, scaledTo(size));
}
