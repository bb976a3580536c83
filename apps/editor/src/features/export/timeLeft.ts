export type Reading = { progress: number; atMs: number };

/** A pace that was measured over less than this swings too widely to show. */
const SETTLE_MS = 1000;

/** Measured from the first reading, since the time that an export takes to start says nothing about its pace. */
export function timeLeftMs(first: Reading, last: Reading): number | null {
  const [gained, spentMs] = [last.progress - first.progress, last.atMs - first.atMs];
  return gained > 0 && spentMs >= SETTLE_MS ? ((1 - last.progress) * spentMs) / gained : null;
}
