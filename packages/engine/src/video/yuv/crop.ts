import type { Rect } from '@video-stamp/model';
import { planesAt, planesOf, type YuvPicture } from './picture';

/** The part of a picture within even edges. It is moved to the front of the same bytes, which uses the whole up. */
export function cropInPlace(picture: YuvPicture, kept: Rect): YuvPicture {
  const { data, format } = picture;
  const { width, height } = kept;
  const part = { ...picture, width, height, data: data.subarray(0, (width * height * 3) / 2) };
  const [from, to] = [planesAt(picture, kept), planesOf(part)];
  // NV12's two colours share their rows.
  for (const name of format === 'NV12' ? (['y', 'u'] as const) : (['y', 'u', 'v'] as const)) {
    const { offset, stride } = to[name];
    for (let row = 0, rows = name === 'y' ? height : height / 2; row < rows; row++) {
      const start = from[name].offset + row * from[name].stride;
      data.copyWithin(offset + row * stride, start, start + stride);
    }
  }
  return part;
}
