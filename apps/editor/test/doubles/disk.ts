import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The space makes every URI need its escapes.
const home = mkdtempSync(join(tmpdir(), 'phone disk-'));
const toUri = (path) => `file://${encodeURI(path)}`;

export function toPath(uri) {
  if (!uri.startsWith('file://') || /[\s#?]/.test(uri)) throw new Error(`Not a file URI: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length));
}

/** The app's sandbox, on the real disk. */
export const disk = {
  documents: `${toUri(home)}/Documents/`,
  cache: `${toUri(home)}/Caches/`,
  freeBytes: 0,

  read: (uri) => readFileSync(toPath(uri), 'utf8'),

  /** Gives the URI of a new file in the cache. */
  cacheCopy(contents, extension = '') {
    const uri = `${disk.cache}${randomUUID()}${extension}`;
    writeFileSync(toPath(uri), contents);
    return uri;
  },

  claim(bytes) {
    if (bytes > disk.freeBytes) throw new Error('write failed: ENOSPC (No space left on device)');
  },

  reset() {
    disk.destroy();
    disk.freeBytes = 2 ** 36;
    for (const uri of [disk.documents, disk.cache]) mkdirSync(toPath(uri), { recursive: true });
  },

  destroy: () => rmSync(home, { recursive: true, force: true }),
};
