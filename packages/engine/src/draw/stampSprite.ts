import { lengthScale, marginOf, type Size, type StampStyle } from '@video-stamp/model';
import { createCanvas, type Context2d } from './canvas';
import { cssFont } from './fonts';

/** An overlay's pixels. The canvas reaches `bleed` pixels past `box` on every side. */
export type CanvasSprite = { canvas: OffscreenCanvas; box: Size; bleed: number };

/** In multiples of the text's size. */
const EM = { padding: 0.35, height: 1.4, digitHeight: 0.7, corner: 0.14, bleed: 0.3 };

// The tight one keeps light text readable on a light picture, and the wide one calms a busy picture.
const SHADOWS = [
  { blur: 0.2, drop: 0.04 },
  { blur: 0.06, drop: 0.02 },
];

// Text is laid out at one size and then scaled, so that a small preview and a large export have the same proportions.
const LAYOUT_SIZE = 200;

const ruler = createCanvas({ width: 1, height: 1 });

/** Only the shadows land on the canvas. The text is drawn above it, so that its own edges are not painted twice. */
function castShadows(context: Context2d, text: string, size: number): void {
  const away = 2 * context.canvas.height;
  context.save();
  context.shadowColor = '#000000';
  for (const { blur, drop } of SHADOWS) {
    context.shadowBlur = blur * size;
    context.shadowOffsetY = away + drop * size;
    context.fillText(text, 0, (-away * LAYOUT_SIZE) / size);
  }
  context.restore();
}

/** Draws a stamp for a frame of this size, smaller than asked only where it would not fit. Its font must be loaded. */
export function drawStampSprite(text: string, style: StampStyle, frame: Size): CanvasSprite {
  const font = cssFont(style.font, LAYOUT_SIZE);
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
  if (style.shadow) castShadows(context, text, size);
  context.fillText(text, 0, 0);
  return { canvas: context.canvas, box, bleed };
}
