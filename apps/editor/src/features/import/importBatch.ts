import { MAX_BATCH_FILES, ProblemError, ORDINARY_PICTURE } from '@video-stamp/model';
import { itemsFolder, newProjectId, projectFolder } from '../../data/paths';
import { projects } from '../../data/projects';
import type { Project, ProjectType } from '../../data/projects.types';
import { adoptFiles, type AdoptionOptions } from '../../editing/adoptFiles';
import { files } from '../../platform/files';
import type { PickedFile } from '../../platform/picker.types';
import type { EditFor } from './importFile';

type Options = Pick<AdoptionOptions, 'signal' | 'onProgress'> & { type: ProjectType; editFor: EditFor };

/** Makes one draft project of many files. If none opens, or it is aborted, no copy is left. */
export async function importBatch(picked: PickedFile[], { type, editFor, ...watch }: Options): Promise<Project> {
  if (picked.length > MAX_BATCH_FILES)
    throw new ProblemError('too-many-files', { most: MAX_BATCH_FILES, chosen: picked.length });
  const id = newProjectId();
  try {
    const items = await adoptFiles(picked, { ...watch, folder: itemsFolder(id), room: MAX_BATCH_FILES });
    const cover = items.find(({ source }) => source)?.source;
    if (watch.signal.aborted) throw new Error('The import was cancelled');
    if (!cover) throw new ProblemError(items[0]!.problem!.code, items[0]!.problem!.values);
    return await projects.create({ id, type, sources: [cover], edit: await editFor(ORDINARY_PICTURE, id), items });
  } catch (error) {
    await files.remove(projectFolder(id));
    throw error;
  }
}
