import { lengthScale, marginOf, type Size, type StampStyle } from '@video-stamp/model';
import { createCanvas } from './canvas';
import { LAYOUT_SIZE, stampRuns } from './fonts';
import { castShadows } from './shadow';

/** A stamp's measures. Its pixels reach `bleed` past `box` on every side, and are drawn only when asked for. */
export type StampSprite = { box: Size; bleed: number; size: Size; draw(): OffscreenCanvas };

/** In multiples of the text's size. */
const EM = { padding: 0.35, height: 1.4, digitHeight: 0.7, corner: 0.14, bleed: 0.3 };

const ruler = createCanvas({ width: 1, height: 1 });

/** Lays out a stamp for a frame of this size, smaller than asked only where it would not fit. Its font must be loaded. */
export function stampSprite(text: string, style: StampStyle, frame: Size): StampSprite {
  let width = 0;
  const runs = stampRuns(text, style.font).map((run) => {
    const x = width;
    ruler.font = run.font;
    width += ruler.measureText(run.text).width;
    return { ...run, x };
  });
  const widthEm = width / LAYOUT_SIZE + 2 * EM.padding;
  const em = Math.min(style.sizePt * lengthScale(frame), (frame.width - 2 * marginOf(frame)) / widthEm);
  const box = { width: Math.max(1, Math.round(widthEm * em)), height: Math.max(1, Math.round(EM.height * em)) };
  const bleed = style.shadow ? Math.ceil(EM.bleed * em) : 0;
  const size = { width: box.width + 2 * bleed, height: box.height + 2 * bleed };

  function draw(): OffscreenCanvas {
    const context = createCanvas(size);
    context.translate(bleed, bleed);
    if (style.boxColor) {
      context.fillStyle = style.boxColor;
      context.roundRect(0, 0, box.width, box.height, EM.corner * em);
      context.fill();
    }
    context.translate(EM.padding * em, (box.height + EM.digitHeight * em) / 2);
    context.scale(em / LAYOUT_SIZE, em / LAYOUT_SIZE);
    context.fillStyle = style.color;
    const fill = (): void => {
      for (const run of runs) {
        context.font = run.font;
        context.fillText(run.text, run.x, 0);
      }
    };
    if (style.shadow) castShadows(context, fill);
    fill();
    return context.canvas;
  }
  return { box, bleed, size, draw };
}
