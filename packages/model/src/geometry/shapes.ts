export type Size = Readonly<{ width: number; height: number }>;
export type Point = Readonly<{ x: number; y: number }>;
export type Rect = Point & Size;

export const shortSide = ({ width, height }: Size): number => Math.min(width, height);

export const areaOf = ({ width, height }: Size): number => width * height;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Lengths in an edit are pixels on a frame whose short side is 1080. This turns them into pixels of `frame`. */
export const lengthScale = (frame: Size): number => shortSide(frame) / 1080;

/** The largest size of this shape that fits in `bounds`, not rounded. */
export function fitInside(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** The same in whole pixels, and never larger than `size`. */
export function shrinkToFit(size: Size, bounds: Size): Size {
  const fitted = fitInside(size, bounds);
  const whole = (side: keyof Size): number => clamp(Math.round(fitted[side]), 1, size[side]);
  return { width: whole('width'), height: whole('height') };
}

/** The upright box around a box that is turned by any angle. */
export function turnedBounds({ width, height }: Size, degrees: number): Size {
  'worklet';
  if (degrees % 90 === 0) return degrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const [cos, sin] = [Math.abs(Math.cos((degrees * Math.PI) / 180)), Math.abs(Math.sin((degrees * Math.PI) / 180))];
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** The box around one or more rectangles. */
export function boundsOf(rects: readonly Rect[]): Rect {
  const [x, y] = [Math.min(...rects.map((rect) => rect.x)), Math.min(...rects.map((rect) => rect.y))];
  const right = Math.max(...rects.map((rect) => rect.x + rect.width));
  const bottom = Math.max(...rects.map((rect) => rect.y + rect.height));
  return { x, y, width: right - x, height: bottom - y };
}

export const outset = ({ x, y, width, height }: Rect, by: number): Rect => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

/** The part of a picture under a rectangle, grown to whole blocks of `block` pixels. It may be empty. */
export function overlap({ x, y, width, height }: Rect, picture: Size, block: number = 1): Rect {
  const left = clamp(Math.floor(x / block) * block, 0, picture.width);
  const top = clamp(Math.floor(y / block) * block, 0, picture.height);
  const right = clamp(Math.ceil((x + width) / block) * block, left, picture.width);
  const bottom = clamp(Math.ceil((y + height) / block) * block, top, picture.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
