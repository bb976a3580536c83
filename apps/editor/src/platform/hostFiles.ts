import type { HostFiles } from '@video-stamp/engine/client';
import { assets } from '@video-stamp/engine/dist/assets.js';
import { ProblemError } from '@video-stamp/model';
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { readAsStringAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { reportingFullDisk, toUri } from './appFolder';
import { files } from './files';

// The legacy calls are the only ones that take a range, work off the JavaScript thread and keep base64 native.
const BASE64 = { encoding: 'base64' } as const;
// Android's ranged read takes its position as a 32-bit integer.
const MAX_READ_POSITION = 2 ** 31 - 1;

function at<T>(uri: string, mode: FileMode, position: number, work: (handle: FileHandle) => T): T {
  const handle = new File(uri).open(mode);
  try {
    handle.offset = position;
    return work(handle);
  } finally {
    handle.close();
  }
}

/** A handle gives only bytes, and Hermes is too slow to encode them, so a scratch file does it. */
async function readFar(uri: string, position: number, length: number): Promise<string> {
  const bytes = at(uri, FileMode.ReadOnly, position, (handle) => handle.readBytes(length));
  const scratch = new File(Paths.cache, `range-${randomUUID()}`);
  scratch.create();
  try {
    scratch.write(bytes);
    return await scratch.base64();
  } finally {
    scratch.delete();
  }
}

function appendRange(uri: string, source: string, [start, end]: readonly [number, number]): void {
  const bytes = at(source, FileMode.ReadOnly, start, (handle) => handle.readBytes(end - start));
  if (bytes.length < end - start) throw new ProblemError('damaged-file');
  at(uri, FileMode.ReadWrite, new File(uri).size, (handle) => handle.writeBytes(bytes));
}

export const hostFiles: HostFiles = {
  size: files.size,

  read: async (path, position, length) =>
    position > MAX_READ_POSITION
      ? readFar(toUri(path), position, length)
      : readAsStringAsync(toUri(path), { ...BASE64, position, length }),

  create: (path) => files.write(path, '', 'utf8'),

  append: (path, base64) =>
    reportingFullDisk(() => writeAsStringAsync(toUri(path), base64, { ...BASE64, append: true })),

  appendFrom: (path, source, pieces) =>
    reportingFullDisk(async () => {
      for (const piece of pieces) {
        if (Array.isArray(piece)) appendRange(toUri(path), toUri(source), piece);
        else await hostFiles.append(path, piece);
      }
    }),

  async patch(path, position, base64) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    at(toUri(path), FileMode.ReadWrite, position, (handle) => handle.writeBytes(bytes));
  },

  remove: files.remove,

  async asset(name) {
    const module = assets[name];
    if (module === undefined) throw new Error(`The engine has no asset ${name}`);
    const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
    return readAsStringAsync(localUri ?? uri, BASE64);
  },
};
