import type { Size, TextLayer } from '@video-stamp/model';
import type { Context2d } from '../canvas';
import { cssFont, LAYOUT_SIZE } from '../fonts';
import { castShadows, type Write } from '../shadow';
import { wrapText } from '../wrap';

/** A layer that can be drawn. It paints around (0, 0), in the units of its size. */
export type Figure = { size: Size; paint(context: Context2d): void };

/** In multiples of the letters' size. */
const EM = { line: 1.3, longestLine: 16, outline: 0.07, shadow: 0.25, rim: 0.03 };

/** Centred lines of text, cut to their ink. The layer's font must be loaded. */
export function textFigure({ text, style, size }: TextLayer): Figure {
  const font = cssFont(style.font);
  const lines = wrapText(text, font, EM.longestLine * LAYOUT_SIZE).map((line, i) => ({
    ...line,
    y: i * EM.line * LAYOUT_SIZE,
  }));

  const rim = LAYOUT_SIZE * (EM.rim + (style.outlineColor ? EM.outline : 0) + (style.shadow ? EM.shadow : 0));
  const left = -Math.max(...lines.map(({ ink }) => ink.actualBoundingBoxLeft)) - rim;
  const right = Math.max(...lines.map(({ ink }) => ink.actualBoundingBoxRight)) + rim;
  const top = Math.min(...lines.map(({ y, ink }) => y - ink.actualBoundingBoxAscent)) - rim;
  const bottom = Math.max(...lines.map(({ y, ink }) => y + ink.actualBoundingBoxDescent)) + rim;
  const scale = size / LAYOUT_SIZE;

  return {
    size: { width: (right - left) * scale, height: (bottom - top) * scale },
    paint(context) {
      context.scale(scale, scale);
      context.translate(-(left + right) / 2, -(top + bottom) / 2);
      context.font = font;
      context.textAlign = 'center';
      context.fillStyle = style.color;
      const write: Write = (how) => {
        for (const { line, direction, y } of lines) {
          context.direction = direction;
          context[how](line, 0, y);
        }
      };
      if (style.shadow) castShadows(context, write);
      if (style.outlineColor) {
        Object.assign(context, {
          strokeStyle: style.outlineColor,
          lineWidth: 2 * EM.outline * LAYOUT_SIZE,
          lineJoin: 'round',
        });
        write('strokeText');
      }
      write('fillText');
    },
  };
}
