import type { Context2d } from './canvas';
import { LAYOUT_SIZE } from './fonts';

// In multiples of the letters' size. The tight one keeps light text readable on a light picture, and the wide one
// calms a busy picture.
const SHADOWS = [
  { blur: 0.2, drop: 0.04 },
  { blur: 0.06, drop: 0.02 },
];

/** Paints only the shadows of text that `fill` draws at the layout size, so that its edges are not painted twice. */
export function castShadows(context: Context2d, fill: () => void): void {
  const { a, b, c, d, e, f } = context.getTransform();
  // A canvas measures shadows in its own pixels, whatever its transform.
  const size = Math.hypot(a, b) * LAYOUT_SIZE;
  const away = 2 * context.canvas.height;
  context.save();
  context.setTransform(a, b, c, d, e, f - away);
  context.shadowColor = '#000000';
  for (const { blur, drop } of SHADOWS) {
    context.shadowBlur = blur * size;
    context.shadowOffsetY = away + drop * size;
    fill();
  }
  context.restore();
}
