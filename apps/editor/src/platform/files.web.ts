import { ProblemError } from '@video-stamp/model';
import { newPathIn, SCRATCH_FOLDER } from '../data/paths';
import type { Files } from './files.types';
import { findFile, isDomError, readFile, unlessMissing } from './opfs.web';
import { openFile, openFolder } from './opfsHandles.web';
import { folderOf, nameOf } from './pathParts';
import { takePicked } from './pickedFiles.web';
import { standIns } from './standIns.web';

/** A file of up to this size is copied in about the time that a screen takes to open. */
const SLICE_BYTES = 16 * 1024 * 1024;

/** A larger one's copy leaves the processor to the editor's first pictures. */
const COPY_AFTER_MS = 3000;

/** Browsers have `move` for their private files, but it is in no standard yet. */
type Movable = FileSystemFileHandle & { move(folder: FileSystemDirectoryHandle, name: string): Promise<void> };

async function orRemove<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    await files.remove(path);
    throw isDomError(error, 'QuotaExceededError') ? new ProblemError('no-space') : error;
  }
}

async function reserve(path: string, bytes: number): Promise<FileSystemWritableFileStream> {
  // Not awaited: Firefox leaves this pending until the user answers its question.
  void navigator.storage.persist();
  const target = await (await openFile(path, { create: true })).createWritable();
  // Chromium would report a disk that fills during the copy as a blob that cannot be read.
  await target.truncate(bytes);
  return target;
}

/** The browser copies a blob by itself, and none of its bytes pass through the page. */
const put = (path: string, blob: Blob): Promise<void> =>
  orRemove(path, async () => {
    const target = await reserve(path, blob.size);
    await target.write(blob);
    await target.close();
  });

/** Resolves once there is room. The copy is made elsewhere, so that one which is cut off leaves nothing at `path`. */
async function putBehind(path: string, file: File): Promise<void> {
  const partial = newPathIn(SCRATCH_FOLDER);
  const target = await orRemove(partial, () => reserve(partial, file.size));
  standIns.add(path, file);
  const isWanted = (): boolean => standIns.all.get(path) === file;
  // If this fails, the picked file serves for as long as the page lives. Then the project asks for its original.
  orRemove(partial, async () => {
    await new Promise((resolve) => setTimeout(resolve, COPY_AFTER_MS));
    for (let at = 0; at < file.size && isWanted(); at += SLICE_BYTES)
      await target.write(file.slice(at, at + SLICE_BYTES));
    await target.close();
    if (!isWanted()) return files.remove(partial);
    const copy = (await openFile(partial)) as Movable;
    await copy.move(await openFolder(folderOf(path), { create: true }), nameOf(path));
    standIns.drop(path);
  }).catch(console.warn);
}

export const files: Files = {
  async adopt({ uri }, path, { early = false } = {}) {
    const file = takePicked(uri);
    await (early && file.size > SLICE_BYTES ? putBehind(path, file) : put(path, file));
  },

  copy: async (from, to) => put(to, await readFile(from)),

  write: async (path, text, encoding) =>
    put(path, new Blob([encoding === 'utf8' ? text : Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0))])),

  readText: async (path) => (await readFile(path)).text(),

  size: async (path) => (await findFile(path))?.size ?? null,

  exists: async (path) => standIns.all.has(path) || (await unlessMissing(openFile(path))) !== null,

  async list(path) {
    const names: string[] = [];
    const folder = await unlessMissing(openFolder(path));
    for await (const name of folder?.keys() ?? []) names.push(name);
    return names;
  },

  async remove(path) {
    standIns.drop(path);
    await unlessMissing(
      openFolder(folderOf(path)).then((folder) => folder.removeEntry(nameOf(path), { recursive: true })),
    );
  },

  async lend(path) {
    const uri = URL.createObjectURL(await readFile(path));
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  // Against fingerprinting, Chromium's `storage.estimate` always reports 10 GiB free. So this asks for the room itself,
  // as a file that is given a length and never written.
  async hasRoom(bytes) {
    const path = newPathIn(SCRATCH_FOLDER);
    try {
      const trial = await (await openFile(path, { create: true })).createWritable();
      await trial.truncate(Math.ceil(bytes)).finally(() => trial.abort());
      return true;
    } catch (error) {
      if (isDomError(error, 'QuotaExceededError')) return false;
      throw error;
    } finally {
      await files.remove(path);
    }
  },
};
