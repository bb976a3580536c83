import { ProblemError, type Size } from '@video-stamp/model';
import type { ImageReader } from '../format';
import { platformDecode } from '../platformDecode';
import { bodyWithoutExif, chunksOf, COLOUR_TYPE, HEADER_END, isIntact, sizeIn } from './chunks';

const DEPTH_AT = 24;

export const readPng: ImageReader = (bytes) => {
  const size = sizeIn(bytes);
  if (!size) throw new ProblemError('damaged-file');
  const has = (bit: number): boolean => (bytes[DEPTH_AT + 1]! & bit) !== 0;
  const channels = (has(COLOUR_TYPE.rgb) && !has(COLOUR_TYPE.palette) ? 3 : 1) + Number(has(COLOUR_TYPE.alpha));
  let [mayBeTransparent, isAnimated] = [has(COLOUR_TYPE.alpha), false];
  for (const chunk of chunksOf(bytes)) {
    if (chunk.type === 'IDAT' && !isIntact(chunk)) throw new ProblemError('damaged-file');
    if (chunk.type === 'tRNS') mayBeTransparent = true;
    if (chunk.type === 'fdAT') isAnimated = true;
  }
  const decode = (to: Size): Promise<ImageBitmap> =>
    platformDecode([bytes.subarray(0, HEADER_END), ...bodyWithoutExif(bytes)], 'image/png', to);
  return { codec: 'png', size, mayBeTransparent, isAnimated, bitsPerPixel: channels * bytes[DEPTH_AT]!, decode };
};
