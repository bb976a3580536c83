import { bestLanguage, type Language } from '@video-stamp/model';
import { useLocales } from 'expo-localization';

export const useDeviceLanguage = (): Language => bestLanguage(useLocales().map(({ languageTag }) => languageTag));
