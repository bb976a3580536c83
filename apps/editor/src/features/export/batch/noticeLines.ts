import type { Notice } from '@video-stamp/model';
import { i18n, noticeText } from '../../../i18n';

const MOST_NAMED = 2;

/** Each notice once, after the names of its files, or after their number if they are many. */
export function noticeLines(files: readonly { name: string; notices: readonly Notice[] }[]): string[] {
  const namesByText = new Map<string, string[]>();
  for (const { name, notices } of files)
    for (const text of new Set(notices.map(noticeText))) {
      const names = namesByText.get(text) ?? [];
      names.push(name);
      namesByText.set(text, names);
    }
  return [...namesByText].map(([text, names]) =>
    names.length > MOST_NAMED
      ? i18n.t('batchExport:about', { count: names.length, text })
      : `${names.join(', ')}: ${text}`,
  );
}
