import type { CallOptions } from '@video-stamp/engine/client';
import {
  allowedJob,
  outputStem,
  parseEdit,
  ProblemError,
  toProblem,
  type ExportOptions,
  type RenderJob,
  type RenderResult,
} from '@video-stamp/model';
import { toJobSource } from '../../data/jobSource';
import { outputPath } from '../../data/paths';
import { projects } from '../../data/projects';
import type { Project } from '../../data/projects.types';
import { toSlideshow } from '../../data/shows';
import { currentLanguage } from '../../i18n/language';
import { engine } from '../../platform/engine';
import { files } from '../../platform/files';
import { entitlementStore } from '../../stores/entitlement';
import { selfTestStore } from '../../stores/selfTest';
import { failedState } from './failedState';
import { formatOf } from './forecast';

function jobFor(project: Project, options: ExportOptions): RenderJob {
  const { id, sources, edit, show } = project;
  const [first, ...rest] = sources;
  const format = formatOf(project);
  return allowedJob(entitlementStore.value, {
    sources: [toJobSource(first), ...rest.map(toJobSource)],
    output: { uri: outputPath(id, show ? 'slideshow' : outputStem(first.name, edit), format), format },
    edit: parseEdit(edit),
    ...(show && { slideshow: toSlideshow(show) }),
    export: options,
    language: currentLanguage(),
    allowModified: true,
  });
}

/**
 * Renders a project, whose stored status follows. An export that it had stays until this one succeeds. An abort is
 * stored at once and nothing is written after that, so a cancelled job cannot overwrite the status of the next.
 */
export async function exportProject(
  project: Project,
  options: ExportOptions,
  { signal, onProgress }: Required<CallOptions>,
  allowLowerResolution = false,
): Promise<RenderResult> {
  // If one of these writes fails, the next start-up returns the project to draft.
  const leave = (state: Project['state']): void => void projects.setState(project.id, state).catch(console.warn);
  const before = (await projects.find(project.id))?.state;
  if (signal.aborted) throw new ProblemError('cancelled');
  const earlier = before?.status === 'done' ? before : undefined;
  const goBack = (): void => leave(earlier ?? { status: 'draft' });
  signal.addEventListener('abort', goBack);
  try {
    await projects.setState(project.id, { status: 'exporting', ...(earlier && { again: true }) });
    const job = selfTestStore.withPaths({ ...jobFor(project, options), allowLowerResolution });
    const result = await engine.render(job, { signal, onProgress });
    const { outputUri } = result;
    // Storing this export removes the one before it, so from here there is nothing to go back to.
    signal.removeEventListener('abort', goBack);
    await (signal.aborted ? files.remove(outputUri) : projects.setState(project.id, { status: 'done', outputUri }));
    return result;
  } catch (error) {
    if (!signal.aborted) leave(earlier ?? failedState(toProblem(error)));
    throw error;
  }
}
