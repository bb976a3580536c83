import { files } from '../platform/files';

export async function emptyExcept(folder: string, kept: string[]): Promise<void> {
  const keep = new Set(kept);
  const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
  await Promise.all(paths.filter((path) => !keep.has(path)).map((path) => files.remove(path)));
}
