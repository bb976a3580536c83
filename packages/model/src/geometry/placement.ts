import { clamp, lengthScale, type Point, type Size } from './shapes';

/** 0 is the top left and 8 the bottom right, row by row. */
export const ANCHORS = [0, 1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Anchor = (typeof ANCHORS)[number];

/** The offsets are fractions of the frame, to the right and down from the anchor. */
export type Placement = Readonly<{ anchor: Anchor; offsetX: number; offsetY: number }>;

const MARGIN = 32;

/** The gap between an anchored overlay and the frame's edge, in pixels of `frame`. */
export const marginOf = (frame: Size): number => MARGIN * lengthScale(frame);

/** Where a box starts at the first, middle or last anchor (`step` 0 to 2) of a side that leaves `free` beside it. */
export function anchorStop(step: number, free: number, margin: number): number {
  'worklet';
  const gap = Math.min(margin, free / 2);
  return gap + (step / 2) * (free - 2 * gap);
}

const anchored = (anchor: Anchor, box: Size, frame: Size): Point => ({
  x: anchorStop(anchor % 3, frame.width - box.width, marginOf(frame)),
  y: anchorStop(Math.floor(anchor / 3), frame.height - box.height, marginOf(frame)),
});

export function keepInside(start: number, free: number): number {
  'worklet';
  return free < 0 ? free / 2 : clamp(start, 0, free);
}

/** Pixels on a frame whose short side is 1080. Overlays keep `gap` away from the mark. */
const APP_MARK = { width: 210, height: 48, gap: 8 };

export const appMarkWidth = (frame: Size): number => APP_MARK.width * lengthScale(frame);

/** Where the corner that an edit keeps for the app mark starts, if it has the mark. All right of it and below is kept. */
export function keptCorner({ appMark }: { appMark?: boolean }, frame: Size): Point | undefined {
  const from = (side: keyof Size): number =>
    frame[side] - (MARGIN + APP_MARK[side] + APP_MARK.gap) * lengthScale(frame);
  return appMark ? { x: from('width'), y: from('height') } : undefined;
}

/** A box that reaches into the kept corner rises until it is clear. One that is too tall for that stays. */
export function clearOf(kept: Point | undefined, { x, y }: Point, box: Size): Point {
  'worklet';
  if (!kept || x + box.width <= kept.x || box.height > kept.y) return { x, y };
  return { x, y: Math.min(y, kept.y - box.height) };
}

/** The top left corner of an overlay's box, which never leaves the frame, and stays out of a `kept` corner. */
export function place({ anchor, offsetX, offsetY }: Placement, box: Size, frame: Size, kept?: Point): Point {
  const { x, y } = anchored(anchor, box, frame);
  const corner = {
    x: keepInside(x + offsetX * frame.width, frame.width - box.width),
    y: keepInside(y + offsetY * frame.height, frame.height - box.height),
  };
  return clearOf(kept, corner, box);
}

/** The placement with its rise over a kept corner made part of its offset, so that a small step from there is seen. */
export function asShown(placement: Placement, box: Size, frame: Size, kept?: Point): Placement {
  const { anchor, offsetX, offsetY } = placement;
  const { y } = place(placement, box, frame, kept);
  const rose = y < place(placement, box, frame).y;
  return { anchor, offsetX, offsetY: rose ? (y - anchored(anchor, box, frame).y) / frame.height : offsetY };
}

/**
 * The placement that puts a box's corner at `corner`: the nearest anchor, and what is left over.
 * Within `snap` pixels of an anchor's row or column, nothing is left over.
 */
export function placementAt(corner: Point, box: Size, frame: Size, snap: number = 0): Placement {
  const x = keepInside(corner.x, frame.width - box.width);
  const y = keepInside(corner.y, frame.height - box.height);
  const gaps = ANCHORS.map((anchor) => {
    const at = anchored(anchor, box, frame);
    return { anchor, dx: x - at.x, dy: y - at.y };
  });
  const { anchor, dx, dy } = gaps.reduce((a, b) => (Math.hypot(b.dx, b.dy) < Math.hypot(a.dx, a.dy) ? b : a));
  return {
    anchor,
    offsetX: Math.abs(dx) <= snap ? 0 : dx / frame.width,
    offsetY: Math.abs(dy) <= snap ? 0 : dy / frame.height,
  };
}
