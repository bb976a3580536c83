import type { MediaKind } from '@video-stamp/model';
import type { Project } from '../../data/projects.types';
import { i18n } from '../../i18n';

export function projectName({ sources: [{ name }, ...rest], batchSize }: Project): string {
  const count = batchSize ? batchSize - 1 : rest.length;
  return count === 0 ? name : i18n.t('slideshow:name', { name, count });
}

/** A batch in which a file failed still has its other exports, and its report. */
export const hasResult = ({ state: { status }, batchSize }: Project): boolean =>
  status === 'done' || (status === 'failed' && batchSize !== undefined);

/** The screen that shows a finished export. A batch has many, which Export lists. */
export const resultRoute = ({ batchSize }: Project): 'Export' | 'Viewer' => (batchSize ? 'Export' : 'Viewer');

/** What a project's export is. */
export const resultKind = ({ type, sources }: Project): MediaKind =>
  type === 'slideshow' ? 'video' : sources[0].info.kind;
