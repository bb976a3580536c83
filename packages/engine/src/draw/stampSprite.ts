import { lengthScale, marginOf, type Size, type StampStyle } from '@video-stamp/model';
import { createCanvas } from './canvas';
import { cssFont, LAYOUT_SIZE } from './fonts';
import { castShadows } from './shadow';

/** An overlay's pixels. The canvas reaches `bleed` pixels past `box` on every side. */
export type CanvasSprite = { canvas: OffscreenCanvas; box: Size; bleed: number };

/** In multiples of the text's size. */
const EM = { padding: 0.35, height: 1.4, digitHeight: 0.7, corner: 0.14, bleed: 0.3 };

const ruler = createCanvas({ width: 1, height: 1 });

/** Draws a stamp for a frame of this size, smaller than asked only where it would not fit. Its font must be loaded. */
export function drawStampSprite(text: string, style: StampStyle, frame: Size): CanvasSprite {
  const font = cssFont(style.font);
  ruler.font = font;
  const widthEm = ruler.measureText(text).width / LAYOUT_SIZE + 2 * EM.padding;
  const size = Math.min(style.sizePt * lengthScale(frame), (frame.width - 2 * marginOf(frame)) / widthEm);
  const box = { width: Math.max(1, Math.round(widthEm * size)), height: Math.max(1, Math.round(EM.height * size)) };
  const bleed = style.shadow ? Math.ceil(EM.bleed * size) : 0;

  const context = createCanvas({ width: box.width + 2 * bleed, height: box.height + 2 * bleed });
  context.translate(bleed, bleed);
  if (style.boxColor) {
    context.fillStyle = style.boxColor;
    context.roundRect(0, 0, box.width, box.height, EM.corner * size);
    context.fill();
  }
  context.translate(EM.padding * size, (box.height + EM.digitHeight * size) / 2);
  context.scale(size / LAYOUT_SIZE, size / LAYOUT_SIZE);
  context.font = font;
  context.fillStyle = style.color;
  const fill = (): void => context.fillText(text, 0, 0);
  if (style.shadow) castShadows(context, fill);
  fill();
  return { canvas: context.canvas, box, bleed };
}
