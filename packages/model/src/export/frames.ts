import type { SourceMs } from '../units';
import { isTooFast, MAX_FRAME_RATE } from './plan';
import type { Span, Stretch } from './stretch';

/** One frame of the export, and the point of the source whose time its stamp shows. */
export type TimedFrame = Span & { clockAt: SourceMs };

// A little over 0.1 s, since some files round their timestamps to the millisecond.
const LONG_FRAME_MS = 101;

/** How much of the source the export's shortest frame covers. */
const shortestFrame = ({ speed }: Stretch): number => (speed * 1000) / MAX_FRAME_RATE;

/**
 * The frames that one source picture becomes. A long one is repeated at each tick, so that the clock never stands
 * still. A short last one shows the time at which it ends, so that a clip of 10 s ends 10 s after it starts.
 */
export function* timeFrames(
  { start, end }: Span,
  stretch: Stretch,
  nextTickAfter: (at: SourceMs) => SourceMs,
): Generator<TimedFrame> {
  if (end - start <= LONG_FRAME_MS * Math.max(1, stretch.speed)) {
    yield { start, end, clockAt: end === stretch.end && start > stretch.start ? end : start };
    return;
  }
  const shortest = shortestFrame(stretch);
  for (let from = start; from < end;) {
    const tick = Math.max(nextTickAfter(from), from + shortest);
    const to = (tick > end - shortest ? end : tick) as SourceMs;
    yield { start: from, end: to, clockAt: from };
    from = to;
  }
}

/**
 * Keeps an export within its frame rate. Asked with each picture's span in turn, it answers with the span for which
 * the export shows that picture, or null if it is left out.
 */
export function frameThinner(sourceRate: number, stretch: Stretch): (span: Span) => Span | null {
  if (!isTooFast(sourceRate * stretch.speed)) return (span) => span;
  const step = shortestFrame(stretch);
  const slotAtOrAfter = (at: SourceMs): SourceMs => {
    const slot = Math.max(0, Math.ceil((at - stretch.start - 1) / step));
    const slotStart = stretch.start + Math.round(slot * step * 1e3) / 1e3;
    // What is left after the last whole slot goes to the frame before, unless it is most of one.
    return (
      at >= stretch.end || (slot > 0 && slotStart > stretch.end - step / 2) ? stretch.end : slotStart
    ) as SourceMs;
  };
  return (span) => {
    const [start, end] = [slotAtOrAfter(span.start), slotAtOrAfter(span.end)];
    return end > start ? { start, end } : null;
  };
}
