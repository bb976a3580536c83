import type { Rect, Size } from './shapes';

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

/** The six numbers of a canvas transform: (x, y) goes to (ax + cy + e, bx + dy + f). */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export const turnSize = ({ width, height }: Size, rotation: Rotation): Size =>
  rotation % 180 === 0 ? { width, height } : { width: height, height: width };

export const turnBack = (rotation: Rotation): Rotation => ((360 - rotation) % 360) as Rotation;

/** Turns a picture of size `from`, and stretches it to cover `to` exactly. */
export function turnMatrix(from: Size, rotation: Rotation, to: Size): Matrix {
  const turned = turnSize(from, rotation);
  const [x, y] = [to.width / turned.width, to.height / turned.height];
  const matrices: Record<Rotation, Matrix> = {
    0: [x, 0, 0, y, 0, 0],
    90: [0, y, -x, 0, to.width, 0],
    180: [-x, 0, 0, -y, to.width, to.height],
    270: [0, -y, x, 0, 0, to.height],
  };
  return matrices[rotation];
}

/** Where a `turnMatrix` puts a rectangle. */
export function mapRect([a, b, c, d, e, f]: Matrix, { x, y, width, height }: Rect): Rect {
  const [across, down] = [a * width + c * height, b * width + d * height];
  return {
    x: a * x + c * y + e + Math.min(0, across),
    y: b * x + d * y + f + Math.min(0, down),
    width: Math.abs(across),
    height: Math.abs(down),
  };
}
