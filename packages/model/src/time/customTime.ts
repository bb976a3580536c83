/** Why a typed time is refused: it may not be before 1970 or more than one year in the future. */
export function customTimeFault(epochMs: number, nowMs: number): 'too-early' | 'too-late' | null {
  const latest = new Date(nowMs);
  latest.setUTCFullYear(latest.getUTCFullYear() + 1);
  if (epochMs < 0) return 'too-early';
  return epochMs > latest.getTime() ? 'too-late' : null;
}
