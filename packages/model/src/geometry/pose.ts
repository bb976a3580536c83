// What is marked 'worklet', here and in what this imports, runs on a phone's UI thread while fingers move.
import { anchorStop, clearOf, keepInside, placementAt, type Placement } from './placement';
import { clamp, turnedBounds, type Point, type Size } from './shapes';

/** A box on a frame. `size` is measured before it is turned clockwise about its centre. */
export type Pose = Readonly<{ centre: Point; size: Size; rotationDeg: number }>;

export type PoseRules = Readonly<{
  frame: Size;
  /** With it, the box stays in the frame and snaps to the nine anchors. Without, it snaps only to the middle. */
  anchorMargin?: number;
  /** The corner that the box stays out of. */
  kept?: Point;
  /** Without it, the box keeps its size and angle. */
  widths?: Readonly<{ min: number; max: number }>;
}>;

/** `column` and `row` are the lines on which the box has snapped. */
export type SnappedPose = Pose & Readonly<{ column: number | null; row: number | null }>;

/** How near a box comes to a line, in points, or to a right angle, in degrees, before it is drawn to it. */
const SNAP = { points: 6, degrees: 4 };

/** One finger moves a box. Two also scale and turn it, about its own centre. */
export function followFingers(pose: Pose, from: readonly Point[], to: readonly Point[]): Pose {
  'worklet';
  const [a, b = a] = from;
  const [c, d = c] = to;
  if (!a || !b || !c || !d) return pose;
  const centre = { x: pose.centre.x + (c.x + d.x - a.x - b.x) / 2, y: pose.centre.y + (c.y + d.y - a.y - b.y) / 2 };
  const span = Math.hypot(b.x - a.x, b.y - a.y);
  if (span === 0) return { ...pose, centre };
  const scale = Math.max(Math.hypot(d.x - c.x, d.y - c.y), 1) / span;
  const turn = Math.atan2(d.y - c.y, d.x - c.x) - Math.atan2(b.y - a.y, b.x - a.x);
  return {
    centre,
    size: { width: pose.size.width * scale, height: pose.size.height * scale },
    rotationDeg: pose.rotationDeg + (turn * 180) / Math.PI,
  };
}

/** A whole number of degrees, above -180 and up to 180. */
function snapAngle(degrees: number): number {
  'worklet';
  const square = Math.round(degrees / 90) * 90;
  const whole = Math.abs(degrees - square) <= SNAP.degrees ? square : Math.round(degrees);
  return whole - 360 * Math.ceil((whole - 180) / 360) + 0;
}

function snapAlong(centre: number, size: number, side: number, margin?: number): { at: number; line: number | null } {
  'worklet';
  const free = side - size;
  for (const step of margin === undefined ? [1] : [1, 0, 2]) {
    const stop = anchorStop(step, free, margin ?? 0);
    if (Math.abs(stop + size / 2 - centre) <= SNAP.points)
      return { at: stop + size / 2, line: stop + (step / 2) * size };
  }
  const at = margin === undefined ? clamp(centre, 0, side) : keepInside(centre - size / 2, free) + size / 2;
  return { at, line: null };
}

/** Where a box goes that fingers took from `start` to `wanted`. What they left alone is not snapped. */
export function snapPose(start: Pose, wanted: Pose, { frame, anchorMargin, kept, widths }: PoseRules): SnappedPose {
  'worklet';
  const resized = widths !== undefined && wanted.size.width !== start.size.width;
  const turned = widths !== undefined && wanted.rotationDeg !== start.rotationDeg;
  const scale = resized ? clamp(wanted.size.width, widths.min, widths.max) / start.size.width : 1;
  const size = { width: start.size.width * scale, height: start.size.height * scale };
  const rotationDeg = turned ? snapAngle(wanted.rotationDeg) : start.rotationDeg;
  const bounds = turnedBounds(size, rotationDeg);
  const x = snapAlong(wanted.centre.x, bounds.width, frame.width, anchorMargin);
  const y = snapAlong(wanted.centre.y, bounds.height, frame.height, anchorMargin);
  const top = y.at - bounds.height / 2;
  const rise = top - clearOf(kept, { x: x.at - bounds.width / 2, y: top }, bounds).y;
  return { centre: { x: x.at, y: y.at - rise }, size, rotationDeg, column: x.line, row: rise > 0 ? null : y.line };
}

/** Covers the rounding of a snapped corner. */
const SLACK = 0.01;

export function placementOfPose({ centre, size, rotationDeg }: Pose, frame: Size): Placement {
  const bounds = turnedBounds(size, rotationDeg);
  return placementAt({ x: centre.x - bounds.width / 2, y: centre.y - bounds.height / 2 }, bounds, frame, SLACK);
}
