import type { MarkFont } from '@video-stamp/model';
import type { Io } from '../context';
import { FONT_FILES } from './fontFiles';

/** Text is laid out at one size and then scaled, so that a small preview and a large export have the same proportions. */
export const LAYOUT_SIZE = 200;

const familyOf = (font: MarkFont, extended: boolean): string => `stamp-${font}${extended ? '-extended' : ''}`;

const loaded = new Set<MarkFont>();

export async function loadFont(font: MarkFont, io: Io): Promise<void> {
  if (loaded.has(font)) return;
  const files = FONT_FILES.filter((file) => file.font === font);
  await Promise.all(
    files.map(async ({ asset, extended }) =>
      self.fonts.add(await new FontFace(familyOf(font, extended), await io.asset(asset)).load()),
    ),
  );
  loaded.add(font);
}

// These faces draw their digits far smaller or larger than the rest at the same size.
const OPTICAL_SCALE: Partial<Record<MarkFont, number>> = { camcorder: 1.25, lcd: 0.72 };

/** A font at the layout size. The system's fonts draw the scripts that ours lack. */
export const cssFont = (font: MarkFont): string =>
  `${LAYOUT_SIZE * (OPTICAL_SCALE[font] ?? 1)}px ${familyOf(font, false)}, ${familyOf(font, true)}, sans-serif`;

export type TextRun = { text: string; font: string };

const JAPANESE = /([\u3000-\u30ff\u4e00-\u9fff]+)/;
/** Makes its characters about as tall as the digits beside them. */
const JAPANESE_SCALE = 0.85;

/** A stamp's text in runs, each with the font that draws it. */
export function stampRuns(text: string, font: MarkFont): TextRun[] {
  // Segments cannot show accents, and one letter in another face would stand out of "MÄRZ" or "AOÛT".
  const shown =
    font === 'lcd'
      ? text
          .normalize('NFD')
          .replace(/([a-z])[\u0300-\u036f]+/gi, '$1')
          .normalize()
      : text;
  // Japanese comes from the system's font, which our faces' optical scale would shrink or push out of the stamp.
  const japanese = `${LAYOUT_SIZE * JAPANESE_SCALE}px 'Hiragino Sans', 'Noto Sans CJK JP', 'Yu Gothic', sans-serif`;
  return shown.split(JAPANESE).map((run, i) => ({ text: run, font: i % 2 ? japanese : cssFont(font) }));
}
