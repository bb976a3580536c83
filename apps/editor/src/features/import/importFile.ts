import { checkKind, type EditSpec, type MediaKind, type Size } from '@video-stamp/model';
import { newProjectId, projectFolder, sourcePath } from '../../data/paths';
import { projects } from '../../data/projects';
import type { Project, ProjectType } from '../../data/projects.types';
import { engine } from '../../platform/engine';
import { files } from '../../platform/files';
import type { PickedFile } from '../../platform/picker.types';

export type EditFor = (picture: Size, projectId: string) => EditSpec | Promise<EditSpec>;

type Options = {
  type: ProjectType;
  kinds: readonly MediaKind[];
  editFor: EditFor;
  signal: AbortSignal;
  onCopied(): void;
};

/** Makes a draft project of a picked file. If that fails or is aborted, no copy is left. */
export async function importFile(
  picked: PickedFile,
  { type, kinds, editFor, signal, onCopied }: Options,
): Promise<Project> {
  const id = newProjectId();
  const source = { ...picked, uri: sourcePath(id, picked.name) };
  try {
    await files.adopt(picked, source.uri, { early: true });
    onCopied();
    const info = await engine.inspect(source, { signal });
    // A picker's filter goes by a file's name, and can be switched off.
    checkKind(info, kinds);
    return await projects.create({ id, type, sources: [{ ...source, info }], edit: await editFor(info, id) });
  } catch (error) {
    await files.remove(projectFolder(id));
    throw error;
  }
}
