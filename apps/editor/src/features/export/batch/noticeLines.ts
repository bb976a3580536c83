import type { Notice } from '@video-stamp/model';
import { noticeText } from '../../../i18n';
import { byFiles } from '../../../i18n/byFiles';

const MOST_NAMED = 2;

/** A file counts once for a notice, however many of its stamps gave it. */
export const noticeLines = (files: readonly { name: string; notices: readonly Notice[] }[]): string[] =>
  byFiles(
    files.flatMap(({ name, notices }) => [...new Set(notices.map(noticeText))].map((text) => ({ text, file: name }))),
    MOST_NAMED,
  );
