import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { batchEntries, describeError } from '@video-stamp/model';
import { identity } from '../files/outputs';
import { CliError } from '../messages';

/** A file to stamp, or a folder that gave none and why. */
export type Input = { path: string; error?: CliError };

function isFolder(path: string): boolean {
  try {
    return statSync(path).isDirectory();
  } catch {
    // Opening it as a file tells why.
    return false;
  }
}

/** `seen` keeps a link from leading in a circle, or into the output folder. */
function walk(folder: string, seen: Set<string | undefined>): Input[] {
  if (seen.has(identity(folder))) return [];
  seen.add(identity(folder));
  let names: string[];
  try {
    names = readdirSync(folder);
  } catch (error) {
    return [{ path: folder, error: new CliError('cannot-read', { path: folder, detail: describeError(error) }) }];
  }
  const entries = names.map((name) => ({ name, path: join(folder, name), isDirectory: isFolder(join(folder, name)) }));
  return batchEntries(entries).flatMap(({ path, isDirectory }) => (isDirectory ? walk(path, seen) : [{ path }]));
}

/** The arguments in their order, each folder replaced by its files. */
export function findInputs(paths: string[], outFolder: string): Input[] {
  const out = identity(outFolder);
  return paths.flatMap((path) => {
    if (!isFolder(path)) return [{ path }];
    if (identity(path) === out) return [{ path, error: new CliError('folder-is-output', { path }) }];
    const found = walk(path, new Set(out === undefined ? [] : [out]));
    return found.length > 0 ? found : [{ path, error: new CliError('empty-folder', { path }) }];
  });
}
