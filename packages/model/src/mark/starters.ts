import type { MarkFont } from '../edit/fonts';
import { CENTRED, DEFAULT_BG_COLORS, type Design, type TextLayer, type TextStyle } from './design';
import { DEFAULT_MARK_PLACEMENT, type MarkPlacement } from './watermark';

export const STARTERS = ['signature', 'boutique', 'handle', 'sale', 'copyright', 'proof'] as const;
export type StarterId = (typeof STARTERS)[number];

/** The wording is the caller's, since it differs by language. */
export type StarterWord =
  'name' | 'craft' | 'shop' | 'motto' | 'handle' | 'sale' | 'offer' | 'copyright' | 'rights' | 'proof' | 'warning';

export type Starter = Readonly<{ design: Design; placement: MarkPlacement }>;

type Line = { word: StarterWord; font: MarkFont; size: number; y: number } & Partial<TextStyle>;
type Recipe = { lines: Line[]; placement: Partial<MarkPlacement> } & Partial<Omit<Design, 'layers'>>;

const RECIPES: Record<StarterId, Recipe> = {
  signature: {
    lines: [
      { word: 'name', font: 'script', size: 0.15, y: 0.45, shadow: true },
      { word: 'craft', font: 'sans', size: 0.05, y: 0.6, shadow: true },
    ],
    placement: { anchor: 8, scale: 0.3, opacity: 0.9 },
  },
  boutique: {
    lines: [
      { word: 'shop', font: 'elegant', size: 0.13, y: 0.47, color: '#2b2118' },
      { word: 'motto', font: 'sans', size: 0.042, y: 0.585, color: '#7a5226' },
    ],
    background: 'solid',
    bgColors: ['#f7efe2', '#d9bf96'],
    placement: { anchor: 7, scale: 0.3, opacity: 1 },
  },
  handle: {
    lines: [{ word: 'handle', font: 'sans', size: 0.11, y: 0.5, shadow: true }],
    background: 'blur',
    placement: { anchor: 6, scale: 0.28, opacity: 1 },
  },
  sale: {
    lines: [
      { word: 'sale', font: 'poster', size: 0.24, y: 0.46 },
      { word: 'offer', font: 'condensed', size: 0.06, y: 0.62 },
    ],
    background: 'gradient',
    bgColors: ['#e5322d', '#ff9a1f'],
    placement: { anchor: 0, scale: 0.22, opacity: 1, rotationDeg: -8 },
  },
  copyright: {
    lines: [
      { word: 'copyright', font: 'serif', size: 0.11, y: 0.46, shadow: true },
      { word: 'rights', font: 'serif', size: 0.05, y: 0.57, shadow: true },
    ],
    placement: { anchor: 8, scale: 0.26, opacity: 0.85 },
  },
  proof: {
    lines: [
      { word: 'proof', font: 'condensed', size: 0.2, y: 0.46, outlineColor: '#000000' },
      { word: 'warning', font: 'mono', size: 0.06, y: 0.61, outlineColor: '#000000' },
    ],
    placement: { scale: 0.22, opacity: 0.35, rotationDeg: -30, repeat: 'grid', gridSpacing: 120 },
  },
};

/** A design to begin from, with a placement that suits it. */
export function starterOf(id: StarterId, wording: (word: StarterWord) => string): Starter {
  const { lines, placement, background = 'none', bgColors = DEFAULT_BG_COLORS } = RECIPES[id];
  const layers = lines.map(({ word, size, y, ...style }): TextLayer => ({
    kind: 'text',
    ...CENTRED,
    y,
    size,
    text: wording(word),
    style: { color: '#ffffff', shadow: false, ...style },
  }));
  return { design: { layers, background, bgColors }, placement: { ...DEFAULT_MARK_PLACEMENT, ...placement } };
}
