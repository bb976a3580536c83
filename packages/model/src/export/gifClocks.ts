import type { SourceMs } from '../units';
import { timeFrames } from './frames';
import { frameStart } from './stretch';

const never = (): SourceMs => Infinity as SourceMs;

/** The point of a GIF whose time each kept frame shows. The rule is a clip's, but no frame is split at a tick. */
export function gifClocks(delaysMs: readonly number[], { start, end }: { start: number; end: number }): SourceMs[] {
  const starts = Array.from({ length: end - start }, (_, n) => frameStart(delaysMs, start + n));
  const stretch = { start: starts[0]!, end: frameStart(delaysMs, end), speed: 1 };
  const [last] = timeFrames({ start: starts.at(-1)!, end: stretch.end }, stretch, never);
  return [...starts.slice(0, -1), last!.clockAt];
}
