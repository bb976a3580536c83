import { ProblemError, type Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { viewOf } from '../../probe/boxes';
import type { ImageReader } from '../format';
import { platformDecode } from '../platformDecode';
import { bodyWithout, chunksOf, COLOUR_TYPE, HEADER_END, isIntact, sizeIn } from './chunks';

const DEPTH_AT = 24;

/** The values that PNG's standard gives as sRGB's nearest. Taken at their word, they would darken the shadows. */
const NEAR_SRGB = new Map([
  ['gAMA', [45455]],
  ['cHRM', [31270, 32900, 64000, 33000, 30000, 60000, 15000, 6000]],
]);

const differs = (chunk: Bytes, values: number[]): boolean =>
  chunk.length === 12 + 4 * values.length &&
  values.some((value, i) => Math.abs(viewOf(chunk).getUint32(8 + 4 * i) - value) > 10);

export const readPng: ImageReader = (bytes) => {
  const size = sizeIn(bytes);
  if (!size) throw new ProblemError('damaged-file');
  const has = (bit: number): boolean => (bytes[DEPTH_AT + 1]! & bit) !== 0;
  const channels = (has(COLOUR_TYPE.rgb) && !has(COLOUR_TYPE.palette) ? 3 : 1) + Number(has(COLOUR_TYPE.alpha));
  let [mayBeTransparent, isAnimated, isSrgb] = [has(COLOUR_TYPE.alpha), false, true];
  for (const chunk of chunksOf(bytes)) {
    if (chunk.type === 'IDAT' && !isIntact(chunk)) throw new ProblemError('damaged-file');
    if (chunk.type === 'tRNS') mayBeTransparent = true;
    if (chunk.type === 'fdAT') isAnimated = true;
    if (differs(chunk.whole, NEAR_SRGB.get(chunk.type) ?? [])) isSrgb = false;
  }
  const skipped = ['eXIf', ...(isSrgb ? NEAR_SRGB.keys() : [])];
  const decode = (to: Size): Promise<ImageBitmap> =>
    platformDecode([bytes.subarray(0, HEADER_END), ...bodyWithout(bytes, skipped)], 'image/png', to);
  return { codec: 'png', size, mayBeTransparent, isAnimated, bitsPerPixel: channels * bytes[DEPTH_AT]!, decode };
};
