import { folderOf } from '../platform/pathParts';
import { batches } from './batches';
import { emptyExcept } from './emptyExcept';
import { exportsFolder, originalsFolder, slidesFolder, soundsFolder } from './paths';
import type { Project } from './projects.types';

const foldersOf = (...paths: (string | null | undefined)[]): string[] =>
  paths.flatMap((path) => (path ? [folderOf(path)] : []));

export const keepOneExport = (id: string, outputUri: string | null): Promise<void> =>
  emptyExcept(exportsFolder(id), foldersOf(outputUri));

/** Clears the photos and sounds that were kept only for undo, or whose import was cut off. */
export async function keepUsedMedia({ id, sources, edit, show, batchSize }: Project): Promise<void> {
  const used = (batchSize ? await batches.sources(id) : sources).map(({ uri }) => uri);
  await emptyExcept(slidesFolder(id), used);
  await emptyExcept(originalsFolder(id), used);
  await emptyExcept(soundsFolder(id), foldersOf(edit.audioUri, show?.settings.musicUri));
}
