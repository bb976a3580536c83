import { ProblemError, type Size } from '@video-stamp/model';
import type { Bytes } from '../context';
import { textOf, utf8 } from '../metadata/bytes';
import { viewOf } from '../probe/boxes';
import type { ImageReader, StoredImage } from './format';
import { platformDecode } from './platformDecode';

const FIRST_CHUNK = 12;
const BODY = FIRST_CHUNK + 8;
const FLAG = { animation: 0x02, exif: 0x08, alpha: 0x10 };

type Header = Pick<StoredImage, 'size' | 'mayBeTransparent' | 'isAnimated'>;

const chunkType = (bytes: Bytes, at: number): string => textOf(bytes.subarray(at, at + 4));

/** The first chunk is a lossy picture, a lossless one, or the header of a file with more in it. */
function headerOf(bytes: Bytes): Header {
  const view = viewOf(bytes);
  const type = chunkType(bytes, FIRST_CHUNK);
  if (type === 'VP8L' && bytes.length >= BODY + 5) {
    const bits = view.getUint32(BODY + 1, true);
    const size = { width: (bits & 0x3fff) + 1, height: ((bits >> 14) & 0x3fff) + 1 };
    return { size, mayBeTransparent: ((bits >> 28) & 1) === 1 };
  }
  if (!['VP8 ', 'VP8X'].includes(type) || bytes.length < BODY + 10) throw new ProblemError('damaged-file');
  if (type === 'VP8 ') {
    const side = (at: number): number => view.getUint16(BODY + at, true) & 0x3fff;
    return { size: { width: side(6), height: side(8) }, mayBeTransparent: false };
  }
  const side = (at: number): number => (view.getUint32(BODY + at - 1, true) >>> 8) + 1;
  return {
    size: { width: side(4), height: side(7) },
    mayBeTransparent: (bytes[BODY]! & FLAG.alpha) !== 0,
    isAnimated: (bytes[BODY]! & FLAG.animation) !== 0,
  };
}

/** A copy whose EXIF chunk has a name that decoders skip. */
function withoutExif(bytes: Bytes): Bytes {
  if (chunkType(bytes, FIRST_CHUNK) !== 'VP8X') return bytes;
  const copy = bytes.slice();
  const view = viewOf(copy);
  copy[BODY]! &= ~FLAG.exif;
  for (let at = FIRST_CHUNK; at + 8 <= copy.length;) {
    if (chunkType(copy, at) === 'EXIF') copy.set(utf8('JUNK'), at);
    const length = view.getUint32(at + 4, true);
    at += 8 + length + (length % 2);
  }
  return copy;
}

export const readWebp: ImageReader = (bytes) => {
  const header = headerOf(bytes);
  const end = 8 + viewOf(bytes).getUint32(4, true);
  if (end > bytes.length || header.size.width * header.size.height === 0) throw new ProblemError('damaged-file');
  const decode = (size: Size): Promise<ImageBitmap> =>
    platformDecode([withoutExif(bytes.subarray(0, end))], 'image/webp', size);
  return { codec: 'webp', ...header, decode };
};
