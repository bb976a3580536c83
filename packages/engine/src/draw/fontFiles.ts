import type { MarkFont } from '@video-stamp/model';

/** `extended` holds the accented letters of central Europe and Turkey. */
export type FontFile = { font: MarkFont; extended: boolean; asset: string; module: string };

const file = (font: MarkFont, family: string, face: string, extended: boolean): FontFile => ({
  font,
  extended,
  asset: `${font}${extended ? '-extended' : ''}.woff2`,
  module: `@fontsource/${family}/files/${family}-latin${extended ? '-ext' : ''}-${face}.woff2`,
});

const both = (font: MarkFont, family: string, face: string): FontFile[] =>
  [false, true].map((extended) => file(font, family, face, extended));

/** The build copies each `module` to `dist/assets/<asset>`. */
export const FONT_FILES: readonly FontFile[] = [
  ...both('sans', 'ibm-plex-sans', '500-normal'),
  ...both('mono', 'jetbrains-mono', '500-normal'),
  ...both('serif', 'ibm-plex-serif', '500-normal'),
  ...both('condensed', 'roboto-condensed', '700-normal'),
  ...both('camcorder', 'vt323', '400-normal'),
  ...both('elegant', 'playfair-display', '600-normal'),
  ...both('script', 'pacifico', '400-normal'),
  ...both('poster', 'bebas-neue', '400-normal'),
  file('lcd', 'dseg14-classic', '700-italic', false),
];
