import { ProblemError } from '@video-stamp/model';
import { folderOf, nameOf } from './pathParts';

export async function openFolder(path: string, options?: { create: boolean }): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) folder = await folder.getDirectoryHandle(name, options);
  return folder;
}

export async function openFile(path: string, options?: { create: boolean }): Promise<FileSystemFileHandle> {
  return (await openFolder(folderOf(path), options)).getFileHandle(nameOf(path), options);
}

export const isDomError = (error: unknown, name: string): boolean =>
  error instanceof DOMException && error.name === name;

/** Null if the file or a folder on its way is not there. */
export async function unlessMissing<T>(work: Promise<T>): Promise<T | null> {
  try {
    return await work;
  } catch (error) {
    if (isDomError(error, 'NotFoundError')) return null;
    throw error;
  }
}

export async function readFile(path: string): Promise<File> {
  const handle = await unlessMissing(openFile(path));
  if (!handle) throw new ProblemError('source-missing');
  return handle.getFile();
}
