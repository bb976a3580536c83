import type { StampStyle } from '../edit/types';
import type { Language } from '../language';
import type { Location } from '../media';
import type { CaptureTime } from '../time/capture';
import { CORRECTIONS } from '../time/clockFix';
import type { Counter } from './job';

/** What a stamp may say about one file. `capture` has the user's corrections. */
export type StampSubject = Readonly<{
  name: string;
  capture: CaptureTime | null;
  location?: Location;
  counter?: Counter;
}>;

const CHANGES: Record<Language, { typed: string; corrected: string }> = {
  en: { typed: 'Time set by hand', corrected: 'Time adjusted' },
  es: { typed: 'Hora puesta a mano', corrected: 'Hora ajustada' },
  de: { typed: 'Zeit manuell gesetzt', corrected: 'Zeit korrigiert' },
  fr: { typed: 'Heure saisie à la main', corrected: 'Heure corrigée' },
  ja: { typed: '時刻は手動設定', corrected: '時刻は補正済み' },
};

/** How a person changed the time that a stamp shows, in this edit or in the export that made its file. */
export function timeChange({ source }: StampStyle, capture: CaptureTime | null): 'typed' | 'corrected' | null {
  if (source !== 'fileTime') return 'typed';
  return capture?.doubts.some((code) => CORRECTIONS.includes(code)) ? 'corrected' : null;
}

/** Five decimals are about a metre. A full stop and English compass letters are what map searches take. */
export function formatCoordinates({ latitude, longitude }: Location): string {
  const side = (degrees: number, ahead: string, behind: string): string => {
    const figure = Math.abs(degrees).toFixed(5);
    return `${figure}° ${degrees < 0 && Number(figure) > 0 ? behind : ahead}`;
  };
  return `${side(latitude, 'N', 'S')}, ${side(longitude, 'E', 'W')}`;
}

/** Control codes draw as boxes, and a direction override could make a name read as another. */
const oneLine = (text: string): string =>
  text
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\p{Cc}\u2028\u2029 ]+/gu, ' ')
    .trim();

/** The lines under a stamp's time, for the preview and the export alike. One with no value is left out. */
export function stampLines(style: StampStyle, subject: StampSubject, language: Language = 'en'): string[] {
  const { name, capture, location, counter } = subject;
  const change = style.markChanged && timeChange(style, capture);
  return [
    change && CHANGES[language][change],
    style.note,
    style.showCoordinates && location && formatCoordinates(location),
    style.showName && name,
    style.showCounter && counter && `${counter.number} / ${counter.total}`,
  ].flatMap((line) => oneLine(line || '') || []);
}
