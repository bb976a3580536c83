import { ProblemError } from '@video-stamp/model';
import { newPathIn, SCRATCH_FOLDER } from '../data/paths';
import type { Files } from './files.types';
import { isDomError, openFile, openFolder, readFile, unlessMissing } from './opfs.web';
import { folderOf, nameOf } from './pathParts';
import { takePicked } from './pickedFiles.web';

/** The browser copies a blob by itself, and none of its bytes pass through the page. */
async function writeBlob(target: FileSystemWritableFileStream, blob: Blob): Promise<void> {
  // Chromium would report a disk that fills during the copy as a blob that cannot be read.
  await target.truncate(blob.size);
  await target.write(blob);
  await target.close();
}

export async function put(path: string, contents: Blob | ReadableStream<Uint8Array>): Promise<void> {
  // Not awaited: Firefox leaves this pending until the user answers its question.
  void navigator.storage.persist();
  try {
    const target = await (await openFile(path, { create: true })).createWritable();
    await (contents instanceof Blob ? writeBlob(target, contents) : contents.pipeTo(target));
  } catch (error) {
    await files.remove(path);
    throw isDomError(error, 'QuotaExceededError') ? new ProblemError('no-space') : error;
  }
}

export const files: Files = {
  adopt: async ({ uri }, path) => put(path, takePicked(uri)),

  copy: async (from, to) => put(to, await readFile(from)),

  write: async (path, text, encoding) =>
    put(path, new Blob([encoding === 'utf8' ? text : Uint8Array.from(atob(text), (byte) => byte.charCodeAt(0))])),

  readText: async (path) => (await readFile(path)).text(),

  size: async (path) => (await unlessMissing(openFile(path).then((file) => file.getFile())))?.size ?? null,

  exists: async (path) => (await unlessMissing(openFile(path))) !== null,

  async list(path) {
    const names: string[] = [];
    const folder = await unlessMissing(openFolder(path));
    for await (const name of folder?.keys() ?? []) names.push(name);
    return names;
  },

  async remove(path) {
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
