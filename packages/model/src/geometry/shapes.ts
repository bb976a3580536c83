export type Size = Readonly<{ width: number; height: number }>;
export type Point = Readonly<{ x: number; y: number }>;
export type Rect = Point & Size;

export const shortSide = ({ width, height }: Size): number => Math.min(width, height);

export const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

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
