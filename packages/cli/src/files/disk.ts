import { closeSync, fstatSync, mkdirSync, openSync, readSync, writeFileSync, writeSync } from 'node:fs';
import { readFile, rm, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { Batch } from '@video-stamp/engine/client';
import { ProblemError } from '@video-stamp/model';
import { ENGINE_DIST } from '../paths';
import { copyPieces } from './copyPieces';

export const errorCode = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code;

async function withProblems<Result>(run: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    const code = errorCode(error);
    throw code === 'ENOSPC' || code === 'EDQUOT' ? new ProblemError('no-space') : error;
  }
}

/** Synchronous: for a part of a file, the trips to the thread pool would cost more than the work. */
function withFile<Result>(path: string, flags: string, use: (file: number) => Result): Result {
  const file = openSync(path, flags);
  try {
    return use(file);
  } finally {
    closeSync(file);
  }
}

/** Fresh memory costs more than filling it does, and many megabytes of it set off a full garbage collection. */
const spareBuffers: Buffer[] = [];

/** Bytes that must not be used once they are given back. */
export type Lent = { bytes: Buffer; giveBack(): void };

function borrow(length: number): Lent {
  const spare = spareBuffers.pop();
  const whole = spare && spare.length >= length ? spare : Buffer.allocUnsafe(length);
  return { bytes: whole.subarray(0, length), giveBack: () => void spareBuffers.push(whole) };
}

/** The files that both hosts give the engine. Their URIs are absolute paths. */
export const disk = {
  /** Null if there is no such file. */
  size: (path: string): Promise<number | null> =>
    stat(path).then(
      ({ size }) => size,
      (error: Error) => (errorCode(error) === 'ENOENT' ? null : Promise.reject(error)),
    ),

  read: (path: string, position: number, length: number): Promise<Lent> =>
    withProblems(() =>
      withFile(path, 'r', (file) => {
        const { bytes, giveBack } = borrow(length);
        return { bytes: bytes.subarray(0, readSync(file, bytes, 0, length, position)), giveBack };
      }),
    ),

  // Synchronous, so that the file cannot appear just after Ctrl-C has removed it.
  create: (path: string): Promise<void> =>
    withProblems(() => {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, '');
    }),

  write: (path: string, position: number | 'end', bytes: Buffer): Promise<void> =>
    withProblems(() =>
      withFile(path, 'r+', (file) => {
        const start = position === 'end' ? fstatSync(file).size : position;
        for (let done = 0; done < bytes.length;)
          done += writeSync(file, bytes, done, bytes.length - done, start + done);
      }),
    ),

  appendFrom: (path: string, source: string, pieces: Batch['pieces'], own: Buffer): Promise<void> =>
    withProblems(() =>
      withFile(source, 'r', (from) =>
        withFile(path, 'r+', (to) => copyPieces(pieces, own, from, to, fstatSync(to).size)),
      ),
    ),

  remove: (path: string): Promise<void> => rm(path, { force: true }),

  asset: (name: string): Promise<Buffer> => readFile(join(ENGINE_DIST, 'assets', basename(name))),
};
