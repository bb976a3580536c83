// Apart from the rest, so that the ZIP's worker can have these without the model.
import { folderOf, nameOf } from './pathParts';

export async function openFolder(path: string, options?: { create: boolean }): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

export async function openFile(path: string, options?: { create: boolean }): Promise<FileSystemFileHandle> {
  return (await openFolder(folderOf(path), options)).getFileHandle(nameOf(path), options);
}
