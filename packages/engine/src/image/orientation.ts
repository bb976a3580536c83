import { turnMatrix, turnSize, type Rotation, type Size } from '@video-stamp/model';
import type { Context2d } from '../draw/canvas';

/** What sets the stored picture upright in EXIF's orientations 1 to 8: a mirror from left to right, and then a turn. */
const ROTATIONS: Rotation[] = [0, 0, 180, 180, 270, 90, 90, 270];
const MIRRORED = [2, 4, 5, 7];

const rotationOf = (orientation: number): Rotation => ROTATIONS[orientation - 1] ?? 0;

/** The upright size of a stored picture, and equally the stored size of an upright one. */
export const turnedSize = (size: Size, orientation: number): Size => turnSize(size, rotationOf(orientation));

/** The same as mirrors of the stored picture's own axes, after which rows may become columns. */
export type Axes = { mirrorsX: boolean; mirrorsY: boolean; swaps: boolean };

export const axesOf = (orientation: number): Axes => ({
  mirrorsX: [2, 3, 7, 8].includes(orientation),
  mirrorsY: [3, 4, 6, 7].includes(orientation),
  swaps: rotationOf(orientation) % 180 !== 0,
});

/** Draws at the origin, under whatever transform the canvas has. */
export function drawUpright(context: Context2d, stored: ImageBitmap, orientation: number): void {
  context.save();
  context.transform(...turnMatrix(stored, rotationOf(orientation), turnedSize(stored, orientation)));
  if (MIRRORED.includes(orientation)) context.transform(-1, 0, 0, 1, stored.width, 0);
  // Where every pixel lands on a pixel, smoothing would only cost time.
  const { a, b } = context.getTransform();
  context.imageSmoothingEnabled = Math.abs(Math.hypot(a, b) - 1) > 1e-6;
  context.drawImage(stored, 0, 0);
  context.restore();
}
