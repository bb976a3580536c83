import { files } from '../platform/files';
import type { Project, ProjectSource } from './projects.types';

/** The files that a project needs and the app does not have. */
export type Missing = { sources: ProjectSource[]; sound?: string };

export async function missingSources({ sources }: Project): Promise<ProjectSource[]> {
  const present = await Promise.all(sources.map(({ uri }) => files.exists(uri)));
  return sources.filter((_, index) => !present[index]);
}

export async function missingOf(project: Project): Promise<Missing> {
  const { show, edit } = project;
  const sound = show ? show.settings.musicUri : edit.audioMode === 'replace' ? edit.audioUri : undefined;
  return { sources: await missingSources(project), ...(sound && !(await files.exists(sound)) && { sound }) };
}
