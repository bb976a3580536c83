import { clamp } from '../geometry/shapes';
import { keptFrames } from '../export/stretch';
import type { EditSpec } from './types';

/** Moves one end of a GIF's kept frames, as `keptFrames` counts them. At least one stays, and all is no range. */
export function withFrameEdge(edit: EditSpec, count: number, edge: 'start' | 'end', to: number): EditSpec {
  let { start, end } = keptFrames(count, edit);
  if (edge === 'start') start = clamp(Math.round(to), 0, end - 1);
  else end = clamp(Math.round(to), start + 1, count);
  if (end - start < count) return { ...edit, frames: { first: start + 1, last: end } };
  return edit.frames ? { ...edit, frames: undefined } : edit;
}

/** How long browsers and galleries show a frame. A stamp's clock follows the file's own delays instead. */
export const playedDelay = (delayMs: number): number => (delayMs <= 10 ? 100 : delayMs);
