import type { Language } from '@video-stamp/model';

/** Only a web page names its language. */
export const setPageLanguage: (language: Language) => void = () => {};
