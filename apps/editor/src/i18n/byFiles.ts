import type { Notice } from '@video-stamp/model';
import { i18n, noticeText } from '.';

/** Each text once, after the names of the files that it is about, or after their number if that is over `mostNamed`. */
export function byFiles(lines: readonly { text: string; file?: string }[], mostNamed = Infinity): string[] {
  const filesByText = new Map<string, string[]>(lines.map(({ text }) => [text, []]));
  for (const { text, file } of lines) if (file !== undefined) filesByText.get(text)?.push(file);
  return [...filesByText].map(([text, files]) => {
    if (files.length > mostNamed) return i18n.t('batchExport:about', { count: files.length, text });
    return files.length > 0 ? `${[...new Set(files)].join(', ')}: ${text}` : text;
  });
}

export const noticeTexts = (notices: readonly Notice[]): string[] =>
  byFiles(notices.map(({ file, ...notice }) => ({ file, text: noticeText(notice) })));
