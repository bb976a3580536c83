import type { MediaKind } from '@video-stamp/model';
import type { Project } from '../../data/projects.types';
import { i18n } from '../../i18n';

export const projectName = ({ sources: [{ name }, ...rest] }: Project): string =>
  rest.length === 0 ? name : i18n.t('slideshow:name', { name, count: rest.length });

/** What a project's export is. */
export const resultKind = ({ type, sources }: Project): MediaKind =>
  type === 'slideshow' ? 'video' : sources[0].info.kind;
