// Apart from the rest, so that the ZIP's worker can have these without the model.
import { folderOpener } from '@video-stamp/engine/client/folderOpener';
import { folderOf, nameOf } from './pathParts';

export const openFolder = folderOpener(() => navigator.storage.getDirectory());

export async function openFile(path: string, options?: { create: boolean }): Promise<FileSystemFileHandle> {
  return (await openFolder(folderOf(path), options)).getFileHandle(nameOf(path), options);
}
