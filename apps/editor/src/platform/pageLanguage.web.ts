import type { Language } from '@video-stamp/model';

/** Screen readers choose their voice by it, and browsers their Japanese letter forms. */
export function setPageLanguage(language: Language): void {
  document.documentElement.lang = language;
}
