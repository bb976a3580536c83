import { access, constants, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { describeError, ProblemError, type SourceFile } from '@video-stamp/model';
import { CliError } from '../messages';
import { errorCode } from './disk';

export async function sourceFile(path: string): Promise<SourceFile> {
  const uri = resolve(path);
  const stats = await access(uri, constants.R_OK)
    .then(() => stat(uri))
    .catch((error: unknown) => {
      if (errorCode(error) === 'ENOENT') throw new ProblemError('source-missing');
      throw new CliError('cannot-read', { path, detail: describeError(error) });
    });
  if (!stats.isFile()) throw new CliError('not-a-file', { path });
  return { uri, name: basename(uri), modifiedMs: Math.floor(stats.mtimeMs) };
}
