import { framedSize, reframeRegion, type Framing, type Region } from '../geometry/framing';
import { clamp, lengthScale, type Size } from '../geometry/shapes';

export const BLUR_RADIUS_RANGE = { min: 1, max: 50 } as const;
/** A closer crop takes a radius past its range, up to the frame's short side, where no detail is left. */
export const MAX_REFRAMED_RADIUS = 1080;
export const BRUSH_WIDTH_RANGE = { min: 10, max: 300 } as const;
export const MAX_BLURS = 64;
export const MAX_BRUSH_POINTS = 2000;

/** Across and down, in fractions of the frame. */
export type BrushPoint = readonly [x: number, y: number];

/**
 * Places are fractions of the cropped frame, and may lie outside it, since a blur stays on its subject when the crop
 * changes. `radius` and `width` are pixels on a frame whose short side is 1080.
 */
export type BlurLayer = Readonly<
  | { shape: 'whole'; radius: number }
  | { shape: 'rect'; rect: Region; radius: number }
  | { shape: 'brush'; points: readonly BrushPoint[]; width: number; radius: number }
  /** Nothing of what a box covers is left in the export. A blur can sometimes be undone. */
  | { shape: 'box'; rect: Region; color: string }
>;

/** The same blurs, on the same subjects of an upright picture and as strong there, after its framing has changed. */
export function reframeBlurs(blurs: readonly BlurLayer[], upright: Size, from: Framing, to: Framing): BlurLayer[] {
  const move = (region: Region): Region => reframeRegion(region, from, to);
  const zoom = lengthScale(framedSize(upright, from)) / lengthScale(framedSize(upright, to));
  return blurs.map((blur) => {
    if (blur.shape === 'box') return { ...blur, rect: move(blur.rect) };
    const radius = clamp(blur.radius * zoom, BLUR_RADIUS_RANGE.min, MAX_REFRAMED_RADIUS);
    if (blur.shape === 'whole') return { ...blur, radius };
    if (blur.shape === 'rect') return { ...blur, radius, rect: move(blur.rect) };
    const points = blur.points.map(([x, y]) => move({ x, y, w: 0, h: 0 })).map(({ x, y }): BrushPoint => [x, y]);
    return { ...blur, radius, points, width: blur.width * zoom };
  });
}
