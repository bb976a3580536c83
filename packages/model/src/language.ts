export const LANGUAGES = ['en', 'es', 'de', 'fr', 'ja'] as const;
export type Language = (typeof LANGUAGES)[number];
