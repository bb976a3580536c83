import type { EditSpec } from '../edit/types';
import { turnBack } from '../geometry/orientation';
import { addRotations, framedSize, turnRegion, WHOLE, type Framing, type Region } from '../geometry/framing';
import { clamp, lengthScale, type Size } from '../geometry/shapes';

export const BLUR_RADIUS_RANGE = { min: 1, max: 50 } as const;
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

/** The same blurs, on the same subjects of an upright picture, after its framing has changed. */
export function reframeBlurs(blurs: readonly BlurLayer[], upright: Size, from: Framing, to: Framing): BlurLayer[] {
  const [before, after] = [from.crop ?? WHOLE, to.crop ?? WHOLE];
  const turn = addRotations(turnBack(from.rotation), to.rotation);
  const move = ({ x, y, w, h }: Region): Region => {
    const whole = { x: before.x + x * before.w, y: before.y + y * before.h, w: w * before.w, h: h * before.h };
    const turned = turnRegion(whole, turn);
    return {
      x: (turned.x - after.x) / after.w,
      y: (turned.y - after.y) / after.h,
      w: turned.w / after.w,
      h: turned.h / after.h,
    };
  };
  const zoom = lengthScale(framedSize(upright, from)) / lengthScale(framedSize(upright, to));
  return blurs.map((blur) => {
    if (blur.shape === 'whole') return blur;
    // A closer crop must not make a blur weaker on its subject, as far as the radius can go.
    const radius =
      blur.shape === 'box' ? {} : { radius: clamp(blur.radius * zoom, BLUR_RADIUS_RANGE.min, BLUR_RADIUS_RANGE.max) };
    if (blur.shape !== 'brush') return { ...blur, ...radius, rect: move(blur.rect) };
    const points = blur.points.map(([x, y]) => move({ x, y, w: 0, h: 0 })).map(({ x, y }): BrushPoint => [x, y]);
    return { ...blur, ...radius, points, width: blur.width * zoom };
  });
}

/** The edit under another framing, with its blurs still on their subjects. */
export const withFraming = (edit: EditSpec, upright: Size, { rotation, crop }: Framing): EditSpec => ({
  ...edit,
  rotation,
  crop,
  blurs: reframeBlurs(edit.blurs, upright, edit, { rotation, crop }),
});
