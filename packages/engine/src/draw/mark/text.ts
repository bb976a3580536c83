import { breakLines, type Size, type TextLayer } from '@video-stamp/model';
import { createCanvas, type Context2d } from '../canvas';
import { cssFont, LAYOUT_SIZE } from '../fonts';
import { castShadows } from '../shadow';

/** A layer that can be drawn. It paints around (0, 0), in the units of its size. */
export type Figure = { size: Size; paint(context: Context2d): void };

/** In multiples of the letters' size. */
const EM = { line: 1.3, longestLine: 16, outline: 0.07, shadow: 0.25, rim: 0.03 };

const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;
const WRITTEN_WITHOUT_SPACES =
  /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;

const ruler = createCanvas({ width: 1, height: 1 });

const segments = (text: string, granularity: 'word' | 'grapheme'): string[] =>
  Array.from(new Intl.Segmenter(undefined, { granularity }).segment(text), ({ segment }) => segment);

/** A line may end after a space or a hyphen, or between the words of a script that has no spaces. */
function words(text: string): string[] {
  const found: string[] = [];
  for (const segment of segments(text, 'word')) {
    const before = found.at(-1);
    const startsWord =
      !before || (/[ \u3000-]$/.test(before) && segment !== ' ') || WRITTEN_WITHOUT_SPACES.test(segment);
    found.push(startsWord ? segment : found.pop() + segment);
  }
  return found;
}

/** A paragraph runs the way of its first letter, and so does each line that it is broken into. */
const directionOf = (paragraph: string): CanvasDirection =>
  RIGHT_TO_LEFT.test(/\p{L}/u.exec(paragraph)?.[0] ?? '') ? 'rtl' : 'ltr';

/** Centred lines of text, cut to their ink. The layer's font must be loaded. */
export function textFigure({ text, style, size }: TextLayer): Figure {
  const setUp = (context: Context2d): void => {
    context.font = cssFont(style.font);
    context.textAlign = 'center';
  };
  setUp(ruler);
  const width = (line: string): number => ruler.measureText(line).width;
  const letters = (word: string): string[] => segments(word, 'grapheme');
  const lines = breakLines(text, EM.longestLine * LAYOUT_SIZE, { words, letters, width }).map(
    ({ line, paragraph }, i) => {
      const direction = directionOf(paragraph);
      ruler.direction = direction;
      return { line, direction, y: i * EM.line * LAYOUT_SIZE, ink: ruler.measureText(line) };
    },
  );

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
      setUp(context);
      context.fillStyle = style.color;
      const write = (how: 'fillText' | 'strokeText'): void => {
        for (const { line, direction, y } of lines) {
          context.direction = direction;
          context[how](line, 0, y);
        }
      };
      const fill = (): void => write('fillText');
      if (style.shadow) castShadows(context, fill);
      if (style.outlineColor) {
        Object.assign(context, {
          strokeStyle: style.outlineColor,
          lineWidth: 2 * EM.outline * LAYOUT_SIZE,
          lineJoin: 'round',
        });
        write('strokeText');
      }
      fill();
    },
  };
}
