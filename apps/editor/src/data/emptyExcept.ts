import { files } from '../platform/files';

export async function emptyExcept(folder: string, kept: string[]): Promise<void> {
  const paths = (await files.list(folder)).map((name) => `${folder}/${name}`);
  await Promise.all(paths.filter((path) => !kept.includes(path)).map((path) => files.remove(path)));
}
