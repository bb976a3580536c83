import type { SourceMs } from '../units';
import { MAX_FRAME_RATE } from './plan';

/** The stretch of the source for which a picture is shown. */
export type Span = { start: SourceMs; end: SourceMs };

/** One frame of the export, and the point of the source whose time its stamp shows. */
export type TimedFrame = Span & { clockAt: SourceMs };

// A little over 0.1 s, since some files round their timestamps to the millisecond.
const LONG_FRAME_MS = 101;
const SHORTEST_FRAME_MS = 1000 / MAX_FRAME_RATE;

/**
 * The frames that one source picture becomes. A long one is repeated at each tick, so that the clock never stands
 * still. A short last one shows the time at which it ends, so that a clip of 10 s ends 10 s after it starts.
 */
export function* timeFrames(
  { start, end }: Span,
  isLast: boolean,
  nextTickAfter: (at: SourceMs) => SourceMs,
): Generator<TimedFrame> {
  if (end - start <= LONG_FRAME_MS) {
    yield { start, end, clockAt: isLast && start > 0 ? end : start };
    return;
  }
  for (let from = start; from < end;) {
    const tick = Math.max(nextTickAfter(from), from + SHORTEST_FRAME_MS);
    const to = (tick > end - SHORTEST_FRAME_MS ? end : tick) as SourceMs;
    yield { start: from, end: to, clockAt: from };
    from = to;
  }
}

/**
 * Keeps an export within its frame rate. Asked with each picture's span in turn, it answers with the span for which
 * the export shows that picture, or null if it is left out.
 */
export function frameThinner(sourceRate: number, durationMs: SourceMs): (span: Span) => Span | null {
  // A phone's "60" wanders a little above it, and loses no frame for that.
  if (sourceRate <= MAX_FRAME_RATE * 1.03) return (span) => span;
  const slotAtOrAfter = (at: SourceMs): SourceMs => {
    const slot = Math.max(0, Math.ceil((at - 1) / SHORTEST_FRAME_MS));
    return (
      at >= durationMs ? durationMs : Math.min(Math.round(slot * SHORTEST_FRAME_MS * 1e3) / 1e3, durationMs)
    ) as SourceMs;
  };
  return (span) => {
    const [start, end] = [slotAtOrAfter(span.start), slotAtOrAfter(span.end)];
    return end > start ? { start, end } : null;
  };
}
