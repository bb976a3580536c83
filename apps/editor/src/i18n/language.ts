import type { Language } from '@video-stamp/model';
import { useTranslation } from 'react-i18next';
import { i18n } from '.';

/** The language of the screens and of the words in stamps. */
export const currentLanguage = (): Language => i18n.language as Language;

/** The current language, for a component that must follow its changes. */
export const useLanguage = (): Language => useTranslation().i18n.language as Language;
