import { ProblemError } from '@video-stamp/model';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { makeFolderFor, reportingFullDisk, toUri } from './appFolder';
import type { Files } from './files.types';

export const files: Files = {
  // The picker hands over its own copy, in a cache that the system may purge.
  adopt: (picked, path) =>
    reportingFullDisk(async () => {
      await makeFolderFor(path);
      await new File(picked.uri).move(new File(toUri(path)), { overwrite: true });
    }),

  copy: (from, to) =>
    reportingFullDisk(async () => {
      await makeFolderFor(to);
      await new File(toUri(from)).copy(new File(toUri(to)), { overwrite: true });
    }),

  write: (path, text, encoding) =>
    reportingFullDisk(async () => {
      await makeFolderFor(path);
      await writeAsStringAsync(toUri(path), text, { encoding });
    }),

  readText: async (path) => new File(toUri(path)).text(),

  async size(path) {
    const file = new File(toUri(path));
    return file.exists ? file.size : null;
  },

  exists: async (path) => new File(toUri(path)).exists,

  async list(path) {
    const folder = new Directory(toUri(path));
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  remove: async (path) => deleteAsync(toUri(path), { idempotent: true }),

  async lend(path) {
    if (!(await files.exists(path))) throw new ProblemError('source-missing');
    return { uri: toUri(path), release: () => {} };
  },

  hasRoom: async (bytes) => Paths.availableDiskSpace >= bytes,
};
