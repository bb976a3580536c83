import type { EditSpec } from '../edit/types';
import type { VideoInfo } from '../media';
import { ProblemError, type Notice } from '../problem';
import type { OutputMs, SourceMs } from '../units';

export const SPEEDS = [0.25, 0.5, 1, 1.5, 2, 4] as const;
export const SHORTEST_TRIM_MS = 500;

/** Above this, speech is no longer words. */
export const FASTEST_KEPT_SOUND = 2;

/** The part of the source for which something is shown. */
export type Span = { start: SourceMs; end: SourceMs };

/** The part of a clip that an export shows, and how fast. */
export type Stretch = Span & { speed: number };

export const trimPastEnd = (durationMs: number): ProblemError =>
  new ProblemError('trim-past-end', { seconds: (durationMs / 1000).toFixed(3) });

/** An end past the clip's means the clip's. A clip may be shorter than any trim, so long as it is left whole. */
export function stretchOf(
  { durationMs }: Pick<VideoInfo, 'durationMs'>,
  { trimStartMs, trimEndMs, speed }: EditSpec,
): Stretch {
  const [start, end] = [trimStartMs as SourceMs, Math.min(trimEndMs ?? Infinity, durationMs) as SourceMs];
  if (start >= durationMs) throw trimPastEnd(durationMs);
  const isWhole = start === 0 && end === durationMs;
  // Frames do not fall on whole milliseconds.
  if (!isWhole && end - start < SHORTEST_TRIM_MS - 1) throw new ProblemError('trim-too-short');
  return { start, end, speed };
}

export const toOutputMs = (at: SourceMs, { start, speed }: Stretch): OutputMs => ((at - start) / speed) as OutputMs;

export type SoundPlan = { kind: 'none'; notices: Notice[] } | { kind: 'own' } | { kind: 'replaced'; uri: string };

export function planSound({ audio }: Pick<VideoInfo, 'audio'>, { audioMode, audioUri, speed }: EditSpec): SoundPlan {
  if (audioMode === 'replace' && audioUri !== undefined) return { kind: 'replaced', uri: audioUri };
  if (audioMode !== 'keep' || !audio) return { kind: 'none', notices: [] };
  return speed > FASTEST_KEPT_SOUND ? { kind: 'none', notices: [{ code: 'too-fast-for-sound' }] } : { kind: 'own' };
}

/** The frames of a GIF that an export keeps, counted from 0, and up to but not including `end`. */
export function keptFrames(count: number, { frames }: EditSpec): { start: number; end: number } {
  if (frames && frames.last > count) throw new ProblemError('frames-past-end', { count });
  return frames ? { start: frames.first - 1, end: frames.last } : { start: 0, end: count };
}

/** When a GIF's frame, counted from 0, starts. */
export const frameStart = (delaysMs: readonly number[], index: number): SourceMs =>
  delaysMs.slice(0, index).reduce((sum, delay) => sum + delay, 0) as SourceMs;
