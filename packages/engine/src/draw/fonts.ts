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
