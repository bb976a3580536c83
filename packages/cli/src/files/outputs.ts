import { randomUUID } from 'node:crypto';
import { accessSync, constants, lstatSync, mkdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { describeError } from '@video-stamp/model';
import { cleanUpByExit } from '../cleanUp';
import { CliError } from '../messages';

export type Outputs = {
  /** Has `make` fill a temporary file, which takes the name `path` only once it is whole. */
  write<Result>(path: string, make: (temporary: string) => Promise<Result>): Promise<Result>;
};

/** The same for every name of a file: links, other spellings and other letter cases. */
export function identity(path: string): string | undefined {
  try {
    const { dev, ino } = statSync(resolve(path), { bigint: true });
    return `${dev}:${ino}`;
  } catch {
    return undefined;
  }
}

function writing(path: string, step: () => void): void {
  try {
    step();
  } catch (error) {
    throw new CliError('cannot-write', { path, detail: describeError(error) });
  }
}

/** The outputs of one run, in which `sources` are read. */
export function guardOutputs(sources: string[], force: boolean): Outputs {
  const sourceFiles = new Set(sources.map(identity));
  const written = new Set<string | undefined>();

  function checkFree(path: string): void {
    if (!lstatSync(resolve(path), { throwIfNoEntry: false })) return;
    const file = identity(path);
    if (file !== undefined) {
      if (!statSync(resolve(path)).isFile()) throw new CliError('not-a-file', { path });
      if (sourceFiles.has(file)) throw new CliError('output-is-source', { path });
      if (written.has(file)) throw new CliError('output-repeated', { path });
    }
    if (!force) throw new CliError('output-exists', { path });
  }

  return {
    async write(path, make) {
      const folder = dirname(resolve(path));
      writing(path, () => mkdirSync(folder, { recursive: true }));
      writing(path, () => accessSync(folder, constants.W_OK));
      checkFree(path);
      const temporary = join(folder, `.video-stamp-${randomUUID()}.partial`);
      const removeTemporary = cleanUpByExit(() => rmSync(temporary, { force: true }));
      try {
        const result = await make(temporary);
        // A long render gives another program time to take the name.
        checkFree(path);
        writing(path, () => renameSync(temporary, resolve(path)));
        written.add(identity(path));
        return result;
      } finally {
        removeTemporary();
      }
    },
  };
}
