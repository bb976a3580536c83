import { breakLines } from '@video-stamp/model';
import { createCanvas } from './canvas';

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

export type WrappedLine = { line: string; direction: CanvasDirection; ink: TextMetrics };

/** A text in lines of at most `maxWidth`, each measured as `font` draws it around its middle. */
export function wrapText(text: string, font: string, maxWidth: number): WrappedLine[] {
  ruler.font = font;
  ruler.textAlign = 'center';
  const width = (line: string): number => ruler.measureText(line).width;
  const letters = (word: string): string[] => segments(word, 'grapheme');
  return breakLines(text, maxWidth, { words, letters, width }).map(({ line, paragraph }) => {
    const direction = directionOf(paragraph);
    ruler.direction = direction;
    return { line, direction, ink: ruler.measureText(line) };
  });
}
