import type { Notice } from '@video-stamp/model';
import { noticeText } from '.';

/** Each text once, after the names of all the files that it is about. */
export const byFiles = (lines: readonly { text: string; file?: string }[]): string[] =>
  [...new Set(lines.map(({ text }) => text))].map((text) => {
    const names = new Set(lines.flatMap((line) => (line.text === text && line.file !== undefined ? [line.file] : [])));
    return names.size > 0 ? `${[...names].join(', ')}: ${text}` : text;
  });

export const noticeTexts = (notices: readonly Notice[]): string[] =>
  byFiles(notices.map(({ file, ...notice }) => ({ file, text: noticeText(notice) })));
