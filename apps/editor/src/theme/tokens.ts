const dark = {
  ground: '#12100e',
  /** Behind the picture. */
  stage: '#080706',
  raised: '#1e1b18',
  pressed: '#2e2924',
  hairline: '#38322c',
  /** The edge of a control. */
  outline: '#7d7368',
  text: '#f4ede4',
  muted: '#aca194',
  accent: '#ffa82e',
  accentPressed: '#e08c12',
  onAccent: '#1a1105',
  /** The accent as text or a thin line. */
  accentText: '#ffb44d',
  accentWash: '#33240e',
  good: '#8fd19a',
  danger: '#ff8a78',
  dangerWash: '#381a15',
  scrim: '#000000b3',
};

export type Palette = typeof dark;

const light: Palette = {
  ground: '#faf7f2',
  stage: '#1a1714',
  raised: '#efe9e0',
  pressed: '#e2dacd',
  hairline: '#dad1c4',
  outline: '#857a6d',
  text: '#1c1814',
  muted: '#62584d',
  accent: '#ffa82e',
  accentPressed: '#e08c12',
  onAccent: '#1a1105',
  accentText: '#8a4b00',
  accentWash: '#ffebc9',
  good: '#22693a',
  danger: '#b02e1a',
  dangerWash: '#fde3de',
  scrim: '#00000080',
};

export const palettes = { light, dark };

export const space = { xs: 4, sm: 8, md: 12, lg: 20, xl: 32, xxl: 48 } as const;

export const radius = { picture: 4, panel: 14, pill: 999 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 44;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '300', letterSpacing: -0.4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '500' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  eyebrow: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 1.2, textTransform: 'uppercase' },
} as const;

/** Headings are large already, so they grow less with the user's text size, as the systems' own do. */
export const maxTextScale: Partial<Record<keyof typeof typography, number>> = { display: 1.35, title: 1.7 };

/** How far words in a bar of controls grow with the user's text size, since the bar cannot wrap. */
export const BAR_TEXT_SCALE = 1.3;

export const iconSize = { xs: 12, sm: 18, md: 22, lg: 28, xl: 40 } as const;

/** How wide content may grow on a tablet. */
export const CONTENT_WIDTH = 640;

/** The squares behind a mark that is shown by itself: mid greys, on which both white and black show. */
export const markGround = ['#7b756e', '#847e77'] as const;

export const DISABLED_OPACITY = 0.4;

/** Whatever lies on the stage takes these colours, since the stage is dark in both schemes. */
export const onStage: Palette = dark;
