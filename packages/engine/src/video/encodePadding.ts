import type { Size } from '@video-stamp/model';
import { blankPicture, planesOf, type YuvPicture } from './yuv/picture';

const BLOCK = 16;

export const alignedSize = ({ width, height }: Size): Size => ({
  width: BLOCK * Math.ceil(width / BLOCK),
  height: BLOCK * Math.ceil(height / BLOCK),
});

/** Repeats the last column and row, which costs an encoder the fewest bits and bleeds no colour into the picture. */
function padInto(target: YuvPicture, picture: YuvPicture): void {
  const [from, to, { data }] = [planesOf(picture), planesOf(target), target];
  for (const name of picture.format === 'NV12' ? (['y', 'u'] as const) : (['y', 'u', 'v'] as const)) {
    const { offset, stride, step } = from[name];
    const share = name === 'y' ? 1 : 0.5;
    for (let row = 0; row < target.height * share; row++) {
      const at = offset + Math.min(row, picture.height * share - 1) * stride;
      const out = to[name].offset + row * to[name].stride;
      data.set(picture.data.subarray(at, at + stride), out);
      for (let x = out + stride; x < out + to[name].stride; x++) data[x] = data[x - step]!;
    }
  }
}

/** Pads pictures of one shape so that, once an encoder has scaled them to `coded`, they fill its top left `shown`. */
export function padder(shown: Size, coded: Size): (picture: YuvPicture) => YuvPicture {
  let padded: YuvPicture | undefined;
  return (picture) => {
    if (shown.width === coded.width && shown.height === coded.height) return picture;
    const grown = (side: keyof Size): number => 2 * Math.round((picture[side] * coded[side]) / shown[side] / 2);
    padded ??= blankPicture({ ...picture, width: grown('width'), height: grown('height') });
    padInto(padded, picture);
    return padded;
  };
}
