type Reading = { progress: number; atMs: number };

/** A pace that was measured over less than this swings too widely to show. */
const SETTLE_MS = 1000;

/**
 * Answers each report of one export with the milliseconds left. The time that an export takes to start says nothing
 * about its pace, so that is measured from the first report, and afresh if the export starts again another way.
 */
export function timeLeftMeter(): (progress: number, atMs?: number) => number | null {
  let first: Reading;
  let reached = Infinity;
  return (progress, atMs = performance.now()) => {
    if (progress < reached) first = { progress, atMs };
    reached = progress;
    const [gained, spentMs] = [progress - first.progress, atMs - first.atMs];
    return gained > 0 && spentMs >= SETTLE_MS ? ((1 - progress) * spentMs) / gained : null;
  };
}
