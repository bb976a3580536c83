import { ProblemError } from '@video-stamp/model';
import { folderOpener } from '../../client/folderOpener';
import type { Io } from '../../context';
import { fetchAsset } from './fetchAsset';

async function withProblems<Result>(run: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    const name = error instanceof DOMException ? error.name : undefined;
    if (name === 'QuotaExceededError') throw new ProblemError('no-space');
    if (name === 'NotFoundError') throw new ProblemError('source-missing');
    throw error;
  }
}

const openFolder = folderOpener(() => navigator.storage.getDirectory());

async function locate(uri: string, create: boolean): Promise<{ folder: FileSystemDirectoryHandle; name: string }> {
  const cut = uri.lastIndexOf('/') + 1;
  return { folder: await openFolder(uri.slice(0, cut), { create }), name: uri.slice(cut) };
}

async function storedAt(uri: string): Promise<File> {
  const { folder, name } = await locate(uri, false);
  return (await folder.getFileHandle(name)).getFile();
}

/** Chromium never answers `createSyncAccessHandle` if the handle is collected meanwhile, so each is held here. */
const opening = new Set<FileSystemFileHandle>();

function openForWriting(file: FileSystemFileHandle): Promise<FileSystemSyncAccessHandle> {
  opening.add(file);
  return file.createSyncAccessHandle().finally(() => opening.delete(file));
}

/** The files of the web app, in the origin's private file system. */
export function opfsIo(assetsUrl: string, standInFor: (uri: string) => File | undefined): Io {
  const fileAt = async (uri: string): Promise<File> => standInFor(uri) ?? storedAt(uri);
  const writing = new Map<string, FileSystemSyncAccessHandle>();

  function unlock(uri: string): void {
    writing.get(uri)?.close();
    writing.delete(uri);
  }

  return {
    open: (uri) =>
      withProblems(async () => {
        const file = await fileAt(uri);
        return {
          size: file.size,
          read: (start, end) => withProblems(async () => new Uint8Array(await file.slice(start, end).arrayBuffer())),
        };
      }),
    create: (uri) =>
      withProblems(async () => {
        const { folder, name } = await locate(uri, true);
        const handle = await openForWriting(await folder.getFileHandle(name, { create: true }));
        writing.set(uri, handle);
        handle.truncate(0);
        const write = (at: number, bytes: Uint8Array): void => {
          if (handle.write(bytes, { at }) !== bytes.length) throw new ProblemError('no-space');
        };
        return {
          write: (at, bytes) => withProblems(() => write(at, bytes)),
          appendFrom: (source, pieces) =>
            withProblems(async () => {
              const file = await fileAt(source);
              const parts = await new Blob(
                pieces.map((piece) => (Array.isArray(piece) ? file.slice(...piece) : piece)),
              ).arrayBuffer();
              write(handle.getSize(), new Uint8Array(parts));
            }),
          close: () =>
            withProblems(() => {
              handle.flush();
              unlock(uri);
            }),
        };
      }),
    async remove(uri) {
      unlock(uri);
      const { folder, name } = await locate(uri, false);
      await folder.removeEntry(name);
    },
    asset: (name) => fetchAsset(assetsUrl, name),
  };
}
