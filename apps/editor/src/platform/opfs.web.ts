import { ProblemError } from '@video-stamp/model';
import { openFile } from './opfsHandles.web';
import { standIns } from './standIns.web';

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

export const findFile = async (path: string): Promise<File | null> =>
  standIns.all.get(path) ?? unlessMissing(openFile(path).then((handle) => handle.getFile()));

export async function readFile(path: string): Promise<File> {
  const file = await findFile(path);
  if (!file) throw new ProblemError('source-missing');
  return file;
}
