import { place, type Anchor, type Size } from '@video-stamp/model';

/** How near, in points, an overlay comes to an anchor's row or column before it is drawn to it. */
export const SNAP = 6;

/** One direction of a drag: where the corner stands at each of the three anchors, and how far it can go. */
export type Axis = { stops: number[]; free: number; size: number };

export function axesOf(box: Size, frame: Size): { x: Axis; y: Axis } {
  const diagonal = ([0, 4, 8] as Anchor[]).map((anchor) => place({ anchor, offsetX: 0, offsetY: 0 }, box, frame));
  return {
    x: { stops: diagonal.map(({ x }) => x), free: frame.width - box.width, size: box.width },
    y: { stops: diagonal.map(({ y }) => y), free: frame.height - box.height, size: box.height },
  };
}

/** Where a dragged corner goes, and the line (its near edge, middle or far edge) on which it has snapped, if any. */
export function snapAlong(wanted: number, { stops, free, size }: Axis): { at: number; guide: number | null } {
  'worklet';
  const gaps = stops.map((stop) => Math.abs(stop - wanted));
  const nearest = gaps.indexOf(Math.min(...gaps));
  const stop = stops[nearest];
  if (stop !== undefined && Math.abs(stop - wanted) <= SNAP) return { at: stop, guide: stop + (nearest / 2) * size };
  return { at: Math.max(0, Math.min(wanted, free)), guide: null };
}
