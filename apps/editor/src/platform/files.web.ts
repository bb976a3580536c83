import { ProblemError } from '@video-stamp/model';
import type { Files } from './files.types';
import { isDomError, openFile, openFolder, readFile, unlessMissing } from './opfs.web';
import { folderOf, nameOf } from './pathParts';

export const files: Files = {
  async adopt(picked, path) {
    // Not awaited: Firefox leaves this pending until the user answers its question.
    void navigator.storage.persist();
    try {
      const { body } = await fetch(picked.uri);
      const file = await openFile(path, { create: true });
      await body?.pipeTo(await file.createWritable());
    } catch (error) {
      await files.remove(path);
      throw isDomError(error, 'QuotaExceededError') ? new ProblemError('no-space') : error;
    } finally {
      URL.revokeObjectURL(picked.uri);
    }
  },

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

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
