import type { MarkFont, Size, StampFont, StampStyle } from '@video-stamp/model';
import type { Context2d } from './canvas';
import { cssFont, LAYOUT_SIZE } from './fonts';
import { castShadows, type Write } from './shadow';
import { wrapText } from './wrap';

/** The lines under a time. `side` is 0 for flush left, 0.5 for centred and 1 for flush right, within `width`. */
export type LineBlock = { size: Size; paint(context: Context2d, width: number, side: number): void };

/** In multiples of the lines' size. Ink that passes `ascent` or `descent` makes its line taller. */
const EM = { ascent: 1, descent: 0.32 };
const SHRINK_STEP = 0.92;

/** Seven segments cannot tell a 5 from an S, or show a K, so words are set in a face that can. */
export const linesFont = (font: StampFont): MarkFont => (font === 'lcd' ? 'mono' : font);

/** Lays lines out at `em` pixels, wrapped to the width of `room`, and smaller where they would pass its height. */
export function lineBlock(texts: readonly string[], style: StampStyle, em: number, room: Size): LineBlock {
  const font = cssFont(linesFont(style.font));
  const scale = em / LAYOUT_SIZE;
  let bottom = 0;
  const lines = texts
    .flatMap((text) => wrapText(text, font, room.width / scale))
    .map((line) => {
      const y = bottom + Math.max(EM.ascent * LAYOUT_SIZE, line.ink.actualBoundingBoxAscent);
      bottom = y + Math.max(EM.descent * LAYOUT_SIZE, line.ink.actualBoundingBoxDescent);
      return { ...line, y };
    });
  const size = { width: Math.max(...lines.map(({ ink }) => ink.width)) * scale, height: bottom * scale };
  if (size.height > room.height) return lineBlock(texts, style, em * SHRINK_STEP, room);

  return {
    size,
    paint(context, width, side) {
      context.save();
      context.scale(scale, scale);
      Object.assign(context, { font, textAlign: 'left', fillStyle: style.color });
      const write: Write = (how) => {
        for (const { line, direction, ink, y } of lines) {
          context.direction = direction;
          context[how](line, side * (width / scale - ink.width), y);
        }
      };
      if (style.shadow) castShadows(context, write, style.color);
      write('fillText');
      context.restore();
    },
  };
}
