import { ProblemError } from '@video-stamp/model';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, writeAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { makeFolderFor, reportingFullDisk, toUri } from './appFolder';
import { copyOriginal } from './documents';
import type { Files } from './files.types';

/** On Android a picker may give the user's own file, and to move that would delete it. */
const isOwnCopy = (uri: string): boolean =>
  Platform.OS === 'ios' || [Paths.cache, Paths.document].some((folder) => uri.startsWith(folder.uri));

export const files: Files = {
  adopt: (picked, path) =>
    reportingFullDisk(async () => {
      await makeFolderFor(path);
      const copy = isOwnCopy(picked.uri) ? picked.uri : await copyOriginal(picked.uri);
      await new File(copy).move(new File(toUri(path)), { overwrite: true });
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
