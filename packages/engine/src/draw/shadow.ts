import { isDarkInk } from '@video-stamp/model';
import type { Context2d } from './canvas';
import { LAYOUT_SIZE } from './fonts';

/** Draws text at the layout size. */
export type Write = (how: 'fillText' | 'strokeText') => void;

// In multiples of the letters' size. The tight shadow keeps light text readable on a light picture, and the wide one
// calms a busy picture.
const WIDE = { blur: 0.2, drop: 0.04 };
const TIGHT = { blur: 0.06, drop: 0.02 };
const RIM = 0.05;

/**
 * Paints only the shadows of text, so that its edges are not painted twice. A small letter's own shadow is too faint
 * on white, so text that must be read gives its colour as `rimmed`, and its outline casts the tight one.
 */
export function castShadows(context: Context2d, write: Write, rimmed?: string): void {
  const { a, b, c, d, e, f } = context.getTransform();
  // A canvas measures shadows in its own pixels, whatever its transform.
  const size = Math.hypot(a, b) * LAYOUT_SIZE;
  const away = 2 * context.canvas.height;
  const cast = ({ blur, drop }: typeof WIDE, how: Parameters<Write>[0]): void => {
    context.shadowBlur = blur * size;
    context.shadowOffsetY = away + drop * size;
    write(how);
  };
  context.save();
  context.setTransform(a, b, c, d, e, f - away);
  context.shadowColor = '#000000';
  cast(WIDE, 'fillText');
  // A dark rim would only clog dark letters.
  if (rimmed === undefined || isDarkInk(rimmed)) cast(TIGHT, 'fillText');
  else {
    Object.assign(context, { strokeStyle: rimmed, lineWidth: 2 * RIM * LAYOUT_SIZE, lineJoin: 'round' });
    cast(TIGHT, 'strokeText');
  }
  context.restore();
}
