export const LANGUAGES = ['en', 'es', 'de', 'fr', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The first of a device's language tags that the app has, or English. */
export const bestLanguage = (tags: readonly string[]): Language =>
  tags.flatMap((tag) => LANGUAGES.filter((language) => language === tag.split('-')[0]?.toLowerCase()))[0] ?? 'en';
