import type { Batch, HostFiles } from '@video-stamp/engine/client';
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

/** A handle takes and gives only bytes, and Hermes is too slow to turn them into base64 or back, so a file does it. */
async function withScratch<T>(work: (scratch: File) => Promise<T>): Promise<T> {
  const scratch = new File(Paths.cache, `range-${randomUUID()}`);
  scratch.create();
  try {
    return await work(scratch);
  } finally {
    scratch.delete();
  }
}

const readFar = (uri: string, position: number, length: number): Promise<string> =>
  withScratch((scratch) => {
    scratch.write(at(uri, FileMode.ReadOnly, position, (handle) => handle.readBytes(length)));
    return scratch.base64();
  });

const toBytes = (base64: string): Promise<Uint8Array> =>
  withScratch(async (scratch) => {
    await writeAsStringAsync(scratch.uri, base64, BASE64);
    return at(scratch.uri, FileMode.ReadOnly, 0, (handle) => handle.readBytes(scratch.size));
  });

async function appendBatch(uri: string, source: string, { pieces, base64 }: Batch): Promise<void> {
  const own = await toBytes(base64);
  let taken = 0;
  const parts = at(source, FileMode.ReadOnly, 0, (handle) =>
    pieces.map((piece) => {
      if (!Array.isArray(piece)) return own.subarray(taken, (taken += piece));
      handle.offset = piece[0];
      const part = handle.readBytes(piece[1] - piece[0]);
      if (part.length < piece[1] - piece[0]) throw new ProblemError('damaged-file');
      return part;
    }),
  );
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  parts.reduce((position, part) => (bytes.set(part, position), position + part.length), 0);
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

  appendFrom: (path, source, batch) => reportingFullDisk(() => appendBatch(toUri(path), toUri(source), batch)),

  patch: (path, position, base64) =>
    reportingFullDisk(async () => {
      const bytes = await toBytes(base64);
      at(toUri(path), FileMode.ReadWrite, position, (handle) => handle.writeBytes(bytes));
    }),

  remove: files.remove,

  async asset(name) {
    const module = assets[name];
    if (module === undefined) throw new Error(`The engine has no asset ${name}`);
    const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
    return readAsStringAsync(localUri ?? uri, BASE64);
  },
};
