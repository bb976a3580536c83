import { files } from '../platform/files';
import { folderOf } from '../platform/pathParts';
import { batches } from './batches';
import type { Project, ProjectSource } from './projects.types';

/** The files that a project needs and the app does not have. */
export type Missing = { sources: ProjectSource[]; sound?: string };

/** One look into each folder, rather than one for each of hundreds of files. A file that is left out is not needed. */
async function missingItems(id: string): Promise<ProjectSource[]> {
  const needed = (await batches.items(id)).flatMap(({ source, leftOut }) => (source && !leftOut ? [source] : []));
  const present = new Set<string>();
  for (const folder of new Set(needed.map(({ uri }) => folderOf(uri))))
    for (const name of await files.list(folder)) present.add(`${folder}/${name}`);
  return needed.filter(({ uri }) => !present.has(uri));
}

export async function missingSources({ id, sources, batchSize }: Project): Promise<ProjectSource[]> {
  if (batchSize) return missingItems(id);
  const present = await Promise.all(sources.map(({ uri }) => files.exists(uri)));
  return sources.filter((_, index) => !present[index]);
}

export async function missingOf(project: Project): Promise<Missing> {
  const { show, edit } = project;
  const sound = show ? show.settings.musicUri : edit.audioMode === 'replace' ? edit.audioUri : undefined;
  return { sources: await missingSources(project), ...(sound && !(await files.exists(sound)) && { sound }) };
}
