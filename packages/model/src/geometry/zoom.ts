import type { Region } from './framing';
import { followFingers } from './pose';
import { clamp, type Point, type Size } from './shapes';

/** How a picture is looked at: `scale` times its fitted size, with its middle moved by `x` and `y` points. */
export type Zoom = Point & Readonly<{ scale: number }>;

/** The room for a picture, and the picture's size when all of it is shown there. */
export type Viewport = Readonly<{ room: Size; fitted: Size }>;

export const FIT: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_ZOOM = 6;
const CLOSER = 2.5;

/** The nearest zoom that leaves no needless gap beside the picture. */
export function keepInView({ scale, x, y }: Zoom, { room, fitted }: Viewport): Zoom {
  const along = (at: number, side: keyof Size): number => {
    const spare = Math.max(0, fitted[side] * scale - room[side]) / 2;
    return clamp(at, -spare, spare) + 0;
  };
  return { scale, x: along(x, 'width'), y: along(y, 'height') };
}

/** The fractions of the picture at a point of the room. */
export const pictureAt = (at: Point, { scale, x, y }: Zoom, { room, fitted }: Viewport): Point => ({
  x: 0.5 + (at.x - room.width / 2 - x) / (fitted.width * scale),
  y: 0.5 + (at.y - room.height / 2 - y) / (fitted.height * scale),
});

const middleOf = (points: readonly Point[]): Point => ({
  x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
  y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
});

/** One finger pans and two also zoom. What lay between them stays there. */
export function zoomByFingers(zoom: Zoom, from: readonly Point[], to: readonly Point[], viewport: Viewport): Zoom {
  const { room, fitted } = viewport;
  const spread = followFingers({ centre: zoom, size: { width: 1, height: 1 }, rotationDeg: 0 }, from, to).size.width;
  const scale = clamp(zoom.scale * spread, 1, MAX_ZOOM);
  const [held, middle] = [pictureAt(middleOf(from), zoom, viewport), middleOf(to)];
  const x = middle.x - room.width / 2 - (held.x - 0.5) * fitted.width * scale;
  const y = middle.y - room.height / 2 - (held.y - 0.5) * fitted.height * scale;
  return keepInView({ scale, x, y }, viewport);
}

/** Shows the whole picture again, or else looks closer at what lies at a point of the room. */
export function toggleZoom(zoom: Zoom, at: Point, viewport: Viewport): Zoom {
  if (zoom.scale > 1) return FIT;
  const { x, y } = pictureAt(at, zoom, viewport);
  const { width, height } = viewport.fitted;
  return keepInView({ scale: CLOSER, x: (0.5 - x) * width * CLOSER, y: (0.5 - y) * height * CLOSER }, viewport);
}

/** The part of the picture that is in the room. */
export function visibleRegion(zoom: Zoom, viewport: Viewport): Region {
  const first = pictureAt({ x: 0, y: 0 }, zoom, viewport);
  const last = pictureAt({ x: viewport.room.width, y: viewport.room.height }, zoom, viewport);
  const [x, y] = [Math.max(0, first.x), Math.max(0, first.y)];
  return { x, y, w: Math.min(1, last.x) - x, h: Math.min(1, last.y) - y };
}
