import type { Point, Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import type { Plane } from '../../pixels/plane';
import type { Colour } from './colour';

/** What the bytes of a picture mean. Width and height are even, and rows are packed with no padding. */
export type YuvShape = Size & { format: 'I420' | 'NV12'; colour: Colour };

/** An 8-bit 4:2:0 picture in the orientation in which it is stored. */
export type YuvPicture = YuvShape & { data: Bytes };

/** A buffer of whole words, since overlays are blended four bytes at a time. */
export const wordBuffer = (bytes: number): ArrayBuffer => new ArrayBuffer(4 * Math.ceil(bytes / 4));

export function blankPicture({ width, height, format, colour }: YuvShape): YuvPicture {
  const length = (width * height * 3) / 2;
  return { width, height, format, colour, data: new Uint8Array(wordBuffer(length), 0, length) };
}

export function planesOf({ width, height, format }: YuvShape): Record<'y' | 'u' | 'v', Plane> {
  const area = width * height;
  const y = { offset: 0, stride: width, step: 1 };
  return format === 'NV12'
    ? { y, u: { offset: area, stride: width, step: 2 }, v: { offset: area + 1, stride: width, step: 2 } }
    : { y, u: { offset: area, stride: width / 2, step: 1 }, v: { offset: area * 1.25, stride: width / 2, step: 1 } };
}

/** The planes of the part of a picture that starts at an even `corner`. */
export function planesAt(shape: YuvShape, corner: Point): Record<'y' | 'u' | 'v', Plane> {
  const { y, u, v } = planesOf(shape);
  const moved = (plane: Plane, share: number): Plane => ({
    ...plane,
    offset: plane.offset + share * (corner.y * plane.stride + corner.x * plane.step),
  });
  return { y: moved(y, 1), u: moved(u, 0.5), v: moved(v, 0.5) };
}

/** A frame with its own copy of the picture. */
export const toVideoFrame = ({ data, format, width, height, colour }: YuvPicture): VideoFrame =>
  new VideoFrame(data, { format, codedWidth: width, codedHeight: height, colorSpace: colour, timestamp: 0 });
