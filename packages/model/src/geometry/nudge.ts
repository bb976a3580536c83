import { marginOf, type Placement } from './placement';
import { clamp, lengthScale, type Point, type Size } from './shapes';

/** Pixels on a frame whose short side is 1080. */
const STEP = 8;

/** Moves an overlay by whole small steps. It stops at the frame's edge, so that a step back is seen at once. */
export function nudge({ anchor, offsetX, offsetY }: Placement, steps: Point, frame: Size): Placement {
  const along = (offset: number, count: number, line: number, length: number): number => {
    if (count === 0) return offset;
    const margin = marginOf(frame) / length;
    const [before, after] = [
      [margin, 1],
      [0.5, 0.5],
      [1, margin],
    ][line] as [number, number];
    const moved = clamp(offset + (count * STEP * lengthScale(frame)) / length, -before, after);
    // Steps there and back leave a rounding error, which would count as an offset.
    return Math.abs(moved) < 1e-9 ? 0 : moved;
  };
  return {
    anchor,
    offsetX: along(offsetX, steps.x, anchor % 3, frame.width),
    offsetY: along(offsetY, steps.y, Math.floor(anchor / 3), frame.height),
  };
}
