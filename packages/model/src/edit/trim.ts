import { SHORTEST_TRIM_MS, stretchOf, type Span } from '../export/stretch';
import { clamp } from '../geometry/shapes';
import type { VideoInfo } from '../media';
import type { SourceMs } from '../units';
import type { EditSpec } from './types';

type Clip = Pick<VideoInfo, 'durationMs'>;

/**
 * Files round their frames' times, so a time up to 2 ms before a frame counts as that frame's. This far before it is
 * surely the frame before.
 */
const BEFORE_FRAME_MS = 3;

/** A time within the frame that ends at `at`. */
export const justBefore = (at: number): SourceMs => Math.max(0, at - BEFORE_FRAME_MS) as SourceMs;

/** How far an end of the trim may go. `slackMs` allows for frames that do not fall on whole milliseconds. */
function roomFor(clip: Clip, edit: EditSpec, edge: keyof Span, slackMs = 0): [least: number, most: number] {
  const { start, end } = stretchOf(clip, edit);
  const shortest = SHORTEST_TRIM_MS - slackMs;
  return edge === 'start' ? [0, Math.max(start, end - shortest)] : [Math.min(end, start + shortest), clip.durationMs];
}

function withEdge({ durationMs }: Clip, edit: EditSpec, edge: keyof Span, at: number): EditSpec {
  if (edge === 'start') return { ...edit, trimStartMs: at };
  const { trimEndMs: _, ...toTheEnd } = edit;
  return at < durationMs ? { ...edit, trimEndMs: at } : toTheEnd;
}

/** Moves an end of the trim as near to `to` as the shortest trim allows. */
export const moveTrim = (clip: Clip, edit: EditSpec, edge: keyof Span, to: number): EditSpec =>
  withEdge(clip, edit, edge, clamp(to, ...roomFor(clip, edit, edge)));

/** Moves an end of the trim to the nearest of these frame boundaries that is allowed, if any is. */
export function snapTrim(clip: Clip, edit: EditSpec, edge: keyof Span, boundaries: readonly number[]): EditSpec {
  const from = stretchOf(clip, edit)[edge];
  const [least, most] = roomFor(clip, edit, edge, 0.9);
  const [nearest] = boundaries
    .filter((at) => at >= least && at <= most)
    .sort((a, b) => Math.abs(a - from) - Math.abs(b - from));
  return nearest === undefined ? edit : withEdge(clip, edit, edge, nearest);
}
