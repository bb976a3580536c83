import { boxOf, dragCrop, gripAt, type Grip } from '../geometry/cropping';
import { WHOLE } from '../geometry/framing';
import { boundsOf, lengthScale, outset, type Point, type Rect, type Size } from '../geometry/shapes';
import type { BlurLayer } from './blurs';

/** The shortest side to which a region shrinks, on a frame whose short side is 1080. */
const LEAST_SIDE = 12;

export const MOVE: Grip = { x: 0, y: 0 };

/** The box around what a blur covers. Here, all lengths are in the unit of `frame`. */
export function blurBounds(blur: BlurLayer, frame: Size): Rect {
  if (blur.shape !== 'brush') return boxOf(blur.shape === 'whole' ? WHOLE : blur.rect, frame);
  const dots = blur.points.map(([x, y]) => boxOf({ x, y, w: 0, h: 0 }, frame));
  return outset(boundsOf(dots), (blur.width * lengthScale(frame)) / 2);
}

/** What a finger holds of a blur. A stroke has no sides to pull, and a blur of everything cannot be held. */
export function blurGrip(blur: BlurLayer, finger: Point, frame: Size, reach: number): Grip | null {
  const grip = blur.shape === 'whole' ? null : gripAt(blurBounds(blur, frame), finger, reach);
  return grip && blur.shape === 'brush' ? MOVE : grip;
}

/** The blur after a finger that holds `grip` has moved `by`. It goes no further out of the frame than it was. */
export function dragBlur(blur: BlurLayer, grip: Grip, by: Point, frame: Size): BlurLayer {
  if (blur.shape === 'whole') return blur;
  const box = blurBounds(blur, frame);
  const bounds = boundsOf([box, boxOf(WHOLE, frame)]);
  const least = Math.min(LEAST_SIDE * lengthScale(frame), box.width, box.height);
  const to = dragCrop({ ...box, x: box.x - bounds.x, y: box.y - bounds.y }, grip, by, { bounds, least, ratio: null });
  const [x, y] = [(to.x + bounds.x) / frame.width, (to.y + bounds.y) / frame.height];
  if (blur.shape !== 'brush')
    return { ...blur, rect: { x, y, w: to.width / frame.width, h: to.height / frame.height } };
  const [right, down] = [x - box.x / frame.width, y - box.y / frame.height];
  return { ...blur, points: blur.points.map((point) => [point[0] + right, point[1] + down]) };
}
