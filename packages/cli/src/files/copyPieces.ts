import { readSync, writeSync } from 'node:fs';
import type { Batch } from '@video-stamp/engine/client';
import { ProblemError } from '@video-stamp/model';

/** Small enough to stay in the processor's cache. Fresh memory for each batch would cost more than the copying. */
const scratch = Buffer.allocUnsafe(512 * 1024);

/**
 * Writes ranges of `source`, and lengths of `own` in turn, to `target` from `position` on. It is synchronous: there can
 * be thousands of small ranges, and a trip to the thread pool would cost more than each read.
 */
export function copyPieces(
  pieces: Batch['pieces'],
  own: Buffer,
  source: number,
  target: number,
  position: number,
): void {
  let [held, taken] = [0, 0];
  const flush = (): void => {
    for (let done = 0; done < held;) done += writeSync(target, scratch, done, held - done, position + done);
    [position, held] = [position + held, 0];
  };
  for (const piece of pieces) {
    const [start, end] = Array.isArray(piece) ? piece : [taken, (taken += piece)];
    for (let at = start; at < end;) {
      const most = Math.min(end - at, scratch.length - held);
      const count = Array.isArray(piece)
        ? readSync(source, scratch, held, most, at)
        : own.copy(scratch, held, at, at + most);
      if (count === 0) throw new ProblemError('damaged-file');
      [at, held] = [at + count, held + count];
      if (held === scratch.length) flush();
    }
  }
  flush();
}
