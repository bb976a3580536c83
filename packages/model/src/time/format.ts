import type { Language } from '../language';
import { ProblemError, type Problem } from '../problem';
import { epochOf, toIso, wallAt, wholeSecond, type Moment, type ZoneRules } from './moment';
import { parsePattern } from './pattern/parse';
import { printPattern } from './pattern/print';

export const ISO_FORMAT = 'ISO 8601';
export const STAMP_FORMATS = [
  'yyyy-MM-dd HH:mm:ss',
  'dd/MM/yyyy HH:mm',
  'MM/dd/yyyy hh:mm a',
  'd MMM yyyy HH:mm',
  ISO_FORMAT,
] as const;
export const DATE_FORMATS = ['yyyy-MM-dd', 'dd/MM/yyyy', 'MM/dd/yyyy', 'd MMM yyyy'] as const;
export const PRESET_FORMATS = [...STAMP_FORMATS, ...DATE_FORMATS] as const;

export const isPreset = (format: string): boolean => PRESET_FORMATS.some((preset) => preset === format);

export const STAMP_ZONES = ['recorded', 'local', 'gmt'] as const;
export type StampZone = (typeof STAMP_ZONES)[number];

/** Whether a stamp shows a moment's own clock face. One with no zone is changed only for GMT. */
export const keepsFace = (moment: Moment, zone: StampZone): boolean =>
  zone !== 'gmt' && (moment.zone === 'unknown' || (zone === 'recorded' && moment.zone !== 'utc'));

/** The same moment on the clock that a stamp shows. */
export function inZone(moment: Moment, zone: StampZone, rules: ZoneRules): Moment {
  if (moment.precision === 'day' || keepsFace(moment, zone)) return moment;
  const epochMs = epochOf(moment, rules);
  if (zone === 'gmt') return { ...moment, wallMs: wallAt(epochMs, 0), zone: 'utc' };
  const offset = rules(epochMs);
  return { ...moment, wallMs: wallAt(epochMs, offset), zone: offset };
}

/** Why a stamp cannot have this format, or null if it can. */
export function formatProblem(format: string): Problem | null {
  if (format === ISO_FORMAT) return null;
  const pattern = parsePattern(format);
  return 'code' in pattern ? pattern : null;
}

/** Presets with words, where a language lays them out its own way. An all-digit date keeps its order in every language. */
const LOCAL_PRESETS: Partial<Record<Language, ReadonlyMap<string, string>>> = {
  de: new Map([
    ['d MMM yyyy HH:mm', 'd. MMM yyyy HH:mm'],
    ['d MMM yyyy', 'd. MMM yyyy'],
  ]),
  ja: new Map([
    ['d MMM yyyy HH:mm', 'yyyy年M月d日 HH:mm'],
    ['d MMM yyyy', 'yyyy年M月d日'],
    ['MM/dd/yyyy hh:mm a', 'MM/dd/yyyy a hh:mm'],
  ]),
};

export function formatMoment(
  moment: Moment,
  format: string,
  zone: StampZone,
  rules: ZoneRules,
  language: Language = 'en',
): string {
  const shown = wholeSecond(inZone(moment, zone, rules));
  if (format === ISO_FORMAT) return toIso(shown);
  const pattern = parsePattern(LOCAL_PRESETS[language]?.get(format) ?? format);
  if ('code' in pattern) throw new ProblemError(pattern.code, pattern.values);
  return printPattern(pattern, shown, language);
}
