import type { Anchor, Placement } from '../geometry/placement';
import { clamp } from '../geometry/shapes';
import { DEFAULT_MARK_PLACEMENT, type MarkContent, type MarkPlacement } from './watermark';

/** The bottom right comes last, since a stamp and the app's mark start there. */
const CORNERS: readonly Anchor[] = [6, 0, 2, 8];

/** What a letter takes of the frame's width, and the most that a whole text starts with. */
const TEXT_SHARE = { watermark: { letter: 0.025, most: 0.45 }, text: { letter: 0.045, most: 0.9 } };

/** The scale at which a new text's letters have about one size, however many are typed. */
export function scaleOfText(kind: keyof typeof TEXT_SHARE, text: string): number {
  const { letter, most } = TEXT_SHARE[kind];
  const letters = Math.max(...text.split('\n').map((line) => [...line.trim()].length));
  return clamp(Math.round(100 * letter * letters) / 100, 0, most);
}

/** Where a new watermark starts: in a corner that no other overlay has, which keeps it off the picture's subject. */
export function freshMarkPlacement(content: MarkContent, others: readonly Placement[]): MarkPlacement {
  const { anchor, scale } = DEFAULT_MARK_PLACEMENT;
  return {
    ...DEFAULT_MARK_PLACEMENT,
    anchor: CORNERS.find((corner) => others.every((other) => other.anchor !== corner)) ?? anchor,
    scale: 'text' in content ? Math.max(scale, scaleOfText('watermark', content.text)) : scale,
  };
}
