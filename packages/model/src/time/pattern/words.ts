import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ja } from 'date-fns/locale/ja';
import type { Language } from '../../language';
import type { Field, Pattern, Unit } from './parse';

// Bundled data rather than Intl, whose words differ between Hermes, a WebView and a browser.
const LOCALES = { en: enUS, es, de, fr, ja };

const JAPANESE_UNITS: Partial<Record<Unit, string>> = { year: '年', month: '月', day: '日' };

function japaneseToken({ unit, token, before }: Field, following: string, namesMonth: boolean): string {
  // 午前12時 is midnight to some readers and noon to others, so hours count from 0.
  if (unit === 'hour') return token.replaceAll('h', 'K');
  // Monday is 月 and Sunday 日, which after a number would read as a month and a day.
  if (unit === 'weekday') return /[(（]$/.test(before) || following.startsWith('曜') ? token : 'EEEE';
  const sign = JAPANESE_UNITS[unit];
  if (!sign || !(namesMonth || token === 'do')) return token;
  // A month's name is a number too, so each number beside it says what it counts.
  const digits = token.replace('do', 'd').replace(/^M{3,}$/, 'M');
  return following.startsWith(sign) ? digits : digits + sign;
}

/** One field of a pattern, other than its zone, as a language writes it. */
export function fieldText({ fields, after }: Pattern, field: Field, wallMs: number, language: Language): string {
  const date = new UTCDateMini(wallMs);
  const print = (token: string): string => format(date, token, { locale: LOCALES[language] });
  if (language === 'ja') {
    const following = fields[fields.indexOf(field) + 1]?.before ?? after;
    const namesMonth = fields.some(({ token }) => token.startsWith('MMM'));
    return print(japaneseToken(field, following, namesMonth));
  }
  // The data's "vorm." means forenoon, so half past midnight would read as half past noon.
  if (language === 'de' && field.unit === 'half') return format(date, 'a');
  if (language === 'es' && field.unit === 'half') return print('aaaa');
  // In these languages only the first of the month is an ordinal.
  if ((language === 'es' || language === 'fr') && field.token === 'do' && date.getDate() > 1) return print('d');
  return print(field.token);
}
