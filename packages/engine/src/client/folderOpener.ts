type Options = { create: boolean };
type Opens<Folder> = { getDirectoryHandle(name: string, options?: Options): Promise<Folder> };

const MOST_KEPT = 32;

/**
 * Opens folders of the origin's private file system by path. Each handle costs a message, and memory in the browser
 * until it is collected, so those on the way are kept. A handle stands for a path, and outlives its folder.
 */
export function folderOpener<Folder extends Opens<Folder>>(
  openRoot: () => Promise<Folder>,
): (path: string, options?: Options) => Promise<Folder> {
  const kept = new Map<string, Folder>();

  async function open(names: string[], options?: Options): Promise<Folder> {
    const [name, above] = [names.at(-1), names.slice(0, -1)];
    if (name === undefined) return openRoot();
    const parent = kept.get(above.join('/')) ?? (await open(above, options));
    if (kept.size >= MOST_KEPT) kept.clear();
    kept.set(above.join('/'), parent);
    return parent.getDirectoryHandle(name, options);
  }

  return async (path, options) => {
    const names = path.split('/').filter(Boolean);
    try {
      return await open(names, options);
    } catch (error) {
      if (!options?.create) throw error;
      // A folder on the way may have been removed.
      kept.clear();
      return open(names, options);
    }
  };
}
