import { SLIDE_COUNT } from '@video-stamp/model';
import { i18n, problemText } from '../../i18n';
import { byFiles } from '../../i18n/byFiles';
import type { Adoption } from './adoptPhotos';

/** Names the picked files that did not become slides, and says why. */
export const leftOutTexts = ({ leftOut, surplus }: Omit<Adoption, 'slides'>): string[] => [
  ...byFiles(leftOut.map(({ name, problem }) => ({ file: name, text: problemText(problem) }))),
  ...(surplus > 0 ? [i18n.t('slideshow:surplus', { count: surplus, most: SLIDE_COUNT.max })] : []),
];
