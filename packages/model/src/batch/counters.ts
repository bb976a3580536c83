import type { Counter } from '../export/job';

/** Each file's counter. Only files that opened and are not left out have one, so the printed numbers have no gaps. */
export function batchCounters(isIncluded: readonly boolean[]): (Counter | undefined)[] {
  const total = isIncluded.filter(Boolean).length;
  let number = 0;
  return isIncluded.map((counts) => (counts ? { number: ++number, total } : undefined));
}
