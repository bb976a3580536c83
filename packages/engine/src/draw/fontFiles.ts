import type { StampFont } from '@video-stamp/model';

export type FontFile = { font: StampFont; asset: string; module: string };

const file = (font: StampFont, family: string, face: string): FontFile => ({
  font,
  asset: `${font}.woff2`,
  module: `@fontsource/${family}/files/${family}-latin-${face}.woff2`,
});

/** The build copies each `module` to `dist/assets/<asset>`. */
export const FONT_FILES: readonly FontFile[] = [
  file('sans', 'ibm-plex-sans', '500-normal'),
  file('mono', 'jetbrains-mono', '500-normal'),
  file('serif', 'ibm-plex-serif', '500-normal'),
  file('condensed', 'roboto-condensed', '700-normal'),
  file('camcorder', 'vt323', '400-normal'),
  file('lcd', 'dseg14-classic', '700-italic'),
];
