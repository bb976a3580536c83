import { lengthScale, marginOf, type Size, type StampStyle } from '@video-stamp/model';
import type { SpriteRequest } from '../api';
import type { Io } from '../context';
import { createCanvas } from './canvas';
import { LAYOUT_SIZE, loadFont, stampRuns } from './fonts';
import { castShadows, type Write } from './shadow';
import { lineBlock, linesFont } from './stampLines';

/** A stamp's measures. Its pixels reach `bleed` past `box` on every side, and are drawn only when asked for. */
export type StampSprite = { box: Size; bleed: number; size: Size; draw(): OffscreenCanvas };

/** In multiples of the text's size. */
const EM = { padding: 0.35, height: 1.4, digitHeight: 0.7, corner: 0.14, bleed: 0.3 };
/** The same, for the lines under the time. They tuck into the time's own lower padding. */
const LINES_EM = { size: 0.75, longest: 16, top: 1.32, below: 0.22 };
/** Of the frame's height. The lines shrink to keep the stamp within it, and the time never shrinks for them. */
const TALLEST = 0.5;

const ruler = createCanvas({ width: 1, height: 1 });

export async function loadStampFonts({ font }: StampStyle, lines: readonly string[] = [], io: Io): Promise<void> {
  await loadFont(font, io);
  if (lines.length > 0) await loadFont(linesFont(font), io);
}

/** Lays out a stamp for a frame of this size, smaller than asked only where it would not fit. Its fonts must be loaded. */
export function stampSprite({ text, lines = [], anchor = 0, style, frame }: SpriteRequest): StampSprite {
  let width = 0;
  const runs = stampRuns(text, style.font).map((run) => {
    const x = width;
    ruler.font = run.font;
    width += ruler.measureText(run.text).width;
    return { ...run, x };
  });
  const widthEm = width / LAYOUT_SIZE + 2 * EM.padding;
  const widest = frame.width - 2 * marginOf(frame);
  const em = Math.min(style.sizePt * lengthScale(frame), widest / widthEm);
  const padding = EM.padding * em;
  const aroundLines = (LINES_EM.top + LINES_EM.below) * em;
  const room = {
    width: Math.min(LINES_EM.longest * em, widest - 2 * padding),
    height: TALLEST * frame.height - aroundLines,
  };
  const block = lines.length > 0 ? lineBlock(lines, style, LINES_EM.size * em, room) : null;
  const timeHeight = Math.max(1, Math.round(EM.height * em));
  const spare = block ? Math.max(0, block.size.width + 2 * padding - widthEm * em) : 0;
  const side = (anchor % 3) / 2;
  const box = {
    width: Math.max(1, Math.round(widthEm * em + spare)),
    height: block ? Math.max(1, Math.round(block.size.height + aroundLines)) : timeHeight,
  };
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
    if (block) {
      context.save();
      context.translate(padding, LINES_EM.top * em);
      block.paint(context, box.width - 2 * padding, side);
      context.restore();
    }
    context.translate(padding + side * spare, (timeHeight + EM.digitHeight * em) / 2);
    context.scale(em / LAYOUT_SIZE, em / LAYOUT_SIZE);
    context.fillStyle = style.color;
    const write: Write = (how) => {
      for (const run of runs) {
        context.font = run.font;
        context[how](run.text, run.x, 0);
      }
    };
    if (style.shadow) castShadows(context, write, style.color);
    write('fillText');
    return context.canvas;
  }
  return { box, bleed, size, draw };
}
