import { mkdirSync, writeFileSync } from 'node:fs';
import { open, readFile, rm, stat, type FileHandle } from 'node:fs/promises';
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

const withFile = <Result>(path: string, flags: string, use: (file: FileHandle) => Promise<Result>): Promise<Result> =>
  withProblems(async () => {
    const file = await open(path, flags);
    return use(file).finally(() => file.close());
  });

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
    withFile(path, 'r', async (file) => {
      const { bytes, giveBack } = borrow(length);
      const { bytesRead } = await file.read(bytes, 0, length, position);
      return { bytes: bytes.subarray(0, bytesRead), giveBack };
    }),

  // Synchronous, so that the file cannot appear just after Ctrl-C has removed it.
  create: (path: string): Promise<void> =>
    withProblems(() => {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, '');
    }),

  write: (path: string, position: number | 'end', bytes: Buffer): Promise<void> =>
    withFile(path, 'r+', async (file) => {
      const start = position === 'end' ? (await file.stat()).size : position;
      for (let done = 0; done < bytes.length;) {
        done += (await file.write(bytes, done, bytes.length - done, start + done)).bytesWritten;
      }
    }),

  appendFrom: (path: string, source: string, pieces: Batch['pieces'], own: Buffer): Promise<void> =>
    withFile(source, 'r', (from) =>
      withFile(path, 'r+', async (to) => copyPieces(pieces, own, from.fd, to.fd, (await to.stat()).size)),
    ),

  remove: (path: string): Promise<void> => rm(path, { force: true }),

  asset: (name: string): Promise<Buffer> => readFile(join(ENGINE_DIST, 'assets', basename(name))),
};
