// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import 'intl-pluralrules';
import type { Language, Notice, Problem } from '@video-stamp/model';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import de from './translations/de.json';
import es from './translations/es.json';
import fr from './translations/fr.json';
import ja from './translations/ja.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en, es, de, fr, ja } satisfies Record<Language, object>,
  defaultNS: 'common',
  initAsync: false,
  // React Native draws text as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

/** Gives a number, or text that holds one, the language's decimal mark: `2.5` or `2,5`. */
export const decimalText = (value: number | string): string => String(value).replace('.', i18n.t('decimalMark'));

/** A code's values arrive as data, so they cannot be checked against its text as other keys' are. */
const codeText = i18n.t as (key: string, options: { ns: string; replace: Problem['values'] }) => string;

export const problemText = ({ code, values }: Problem): string =>
  codeText(code, {
    ns: 'problems',
    replace: values?.seconds === undefined ? values : { ...values, seconds: decimalText(values.seconds) },
  });

/** A problem's first sentence, which says what happened, and the rest, for a headline and the text under it. */
export function problemParts(problem: Problem): [what: string, why?: string] {
  const text = problemText(problem);
  const [, what = text, why] = /^(.+?)(?:\. |\s?: |[。：])(.+)$/s.exec(text) ?? [];
  return [what, why];
}

export const noticeText = ({ code, values, file }: Notice): string =>
  (file === undefined ? '' : `${file}: `) + codeText(code, { ns: 'notices', replace: values });
