import { checkPhotoLimits, ProblemError, type Size } from '@video-stamp/model';
import type { Bytes, Io } from '../../context';
import { loadFillIn } from '../../loadFillIn';
import { textOf, utf8 } from '../../metadata/bytes';
import { viewOf } from '../../probe/boxes';
import type { ImageReader, StoredImage } from '../format';
import { platformDecode, scaledTo } from '../platformDecode';
import { toBitmap } from './colour';
import { readItems, type Item, type Items } from './items';
import { throughLastDecoded } from './lastDecoded';
import { layoutOf, type Layout } from './layout';

const CODECS = new Map([
  ['hvc1', 'heic'],
  ['av01', 'avif'],
]);
const ALPHA_URN = /auxiliary:alpha|hevc:2015:auxid:1/;

const isAlpha = ({ properties }: Item): boolean =>
  properties.some(({ type, body }) => type === 'auxC' && ALPHA_URN.test(textOf(body)));

/** A copy in which decoders find no EXIF and no animation. Chromium gets the colours of an animated AVIF wrong. */
function bareStill(bytes: Bytes, { all, sequence }: Items): Bytes {
  const copy = bytes.slice();
  for (const { type, typeAt } of all) if (type === 'Exif') copy.set(utf8('skip'), typeAt);
  if (!sequence) return copy;
  copy.set(utf8('free'), sequence.start - 4);
  for (let at = 8; at < Math.min(viewOf(copy).getUint32(0), sequence.start); at += 4)
    if (textOf(copy.subarray(at, at + 4)) === 'avis') copy.set(utf8('avif'), at);
  return copy;
}

/** Every browser turns and mirrors as the file says, but not every one crops. */
async function onPlatform(bytes: Bytes, codec: string, { whole, shown }: Layout, size: Size): Promise<ImageBitmap> {
  const bitmap = await platformDecode([bytes], `image/${codec}`);
  const measures = ({ width, height }: Size): boolean => bitmap.width === width && bitmap.height === height;
  if (measures(shown) && measures(size)) return bitmap;
  try {
    if (measures(shown)) return await createImageBitmap(bitmap, scaledTo(size));
    if (!measures(whole)) throw new ProblemError('damaged-file');
    return await createImageBitmap(bitmap, shown.x, shown.y, shown.width, shown.height, scaledTo(size));
  } finally {
    bitmap.close();
  }
}

function storedImage(bytes: Bytes, items: Items): StoredImage {
  const { primary, parts, auxiliaries, sequence, codedBytes } = items;
  const coded = parts[0] ?? primary;
  const codec = CODECS.get(coded.type);
  if (!codec) throw new ProblemError('unsupported-format', { format: 'HEIF without HEVC or AV1' });
  const layout = layoutOf(primary);
  // All of the coded picture is decoded, however little of it is shown.
  checkPhotoLimits({ pixels: layout.whole.width * layout.whole.height });
  const full = { width: layout.shown.width, height: layout.shown.height };

  async function decode(size: Size, io: Io): Promise<ImageBitmap> {
    try {
      return await onPlatform(bareStill(bytes, items), codec!, layout, size);
    } catch (error) {
      if (codec !== 'heic') throw error;
      const pixels = (await loadFillIn('heic', io)).decodeHeic(bytes);
      if (!pixels) throw new ProblemError('damaged-file');
      return toBitmap(pixels, [primary, coded], size);
    }
  }

  return {
    codec,
    size: full,
    mayBeTransparent: auxiliaries.some(isAlpha),
    codedBytes,
    isAnimated: sequence !== undefined,
    isUpright: true,
    decode: (size, io) => throughLastDecoded(bytes, full, size, (to) => decode(to, io)),
  };
}

/** HEIC and AVIF, which share their container. */
export const readHeif: ImageReader = async (bytes) => {
  try {
    return storedImage(bytes, await readItems(bytes));
  } catch (cause) {
    throw cause instanceof RangeError ? new ProblemError('damaged-file', undefined, { cause }) : cause;
  }
};
