import type { StampFont } from '@video-stamp/model';
import type { Io } from '../context';
import { FONT_FILES } from './fontFiles';

const familyOf = (font: StampFont): string => `stamp-${font}`;

const loaded = new Set<StampFont>();

export async function loadFont(font: StampFont, io: Io): Promise<void> {
  if (loaded.has(font)) return;
  for (const { asset } of FONT_FILES.filter((file) => file.font === font)) {
    self.fonts.add(await new FontFace(familyOf(font), await io.asset(asset)).load());
  }
  loaded.add(font);
}

// These faces draw their digits far smaller or larger than the rest at the same size.
const OPTICAL_SCALE: Partial<Record<StampFont, number>> = { camcorder: 1.25, lcd: 0.72 };

/** The system's font draws the scripts that ours lack. */
export const cssFont = (font: StampFont, pixels: number): string =>
  `${pixels * (OPTICAL_SCALE[font] ?? 1)}px ${familyOf(font)}, sans-serif`;
