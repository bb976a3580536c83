import type { Problem } from '../../problem';
import { piecesOf } from './pieces';

export type Unit = 'year' | 'month' | 'day' | 'weekday' | 'hour' | 'minute' | 'second' | 'half' | 'zone';

/** `token` is date-fns's, except for a zone. `before` is the text since the previous field. */
export type Field = { unit: Unit; token: string; before: string };
export type Pattern = { fields: Field[]; after: string };

type Typed = Field & { letters: string };

/** People mix the letters of Unicode, Moment and spreadsheets. Week-years and days of the year are never meant. */
const MEANINGS: [letters: RegExp, unit: Unit, token: (length: number) => string][] = [
  [/^(y|yy|yyyy)$/i, 'year', (length) => (length === 2 ? 'yy' : 'yyyy')],
  [/^m{1,4}$/i, 'month', (length) => 'M'.repeat(length)],
  [/^dd?$/i, 'day', (length) => 'd'.repeat(length)],
  [/^do$/i, 'day', () => 'do'],
  [/^(E{1,4}|d{3,4})$/, 'weekday', (length) => 'E'.repeat(length)],
  [/^hh?$/i, 'hour', (length) => 'H'.repeat(length)],
  [/^ss?$/i, 'second', (length) => 's'.repeat(length)],
  [/^(aa?|tt)$/i, 'half', () => 'a'],
  [/^(Z{1,3}|X{1,3}|x{1,3})$/, 'zone', () => 'offset'],
  [/^z{1,3}$/, 'zone', () => 'name'],
];

const isDate = (field: Field | undefined): boolean => field?.unit === 'day' || field?.unit === 'year';
const isJoined = ({ before }: Field): boolean => !/[\s,]/.test(before);

/** `dd/mm/yyyy` and `HH:MM` are both common, so the neighbours decide what an M is. Null if they do not. */
function monthOrMinute(field: Typed, previous?: Field, next?: Field): 'month' | 'minute' | null {
  const isSmall = field.letters.startsWith('m');
  if (previous?.unit === 'hour') {
    if (isJoined(field)) return 'minute';
    if (isDate(next)) return isSmall ? null : 'month';
    return isSmall ? 'minute' : null;
  }
  if (next?.unit === 'second' && isJoined(next) && !isDate(previous)) return 'minute';
  return !isSmall || isDate(previous) || isDate(next) ? 'month' : null;
}

function withMeanings(typed: Typed[]): Field[] | Problem {
  const hasHalf = typed.some(({ unit }) => unit === 'half');
  const fields: Field[] = [];
  for (const [i, field] of typed.entries()) {
    const values = { text: field.letters };
    const unit = /^MM?$/.test(field.token) ? monthOrMinute(field, typed[i - 1], typed[i + 1]) : field.unit;
    if (!unit) return { code: 'pattern-month-or-minute', values };
    if (fields.some((other) => other.unit === unit)) return { code: 'pattern-repeats', values };
    // Without AM or PM a 12-hour clock would be a wrong time for half of the day.
    const isSmall = unit === 'minute' || (unit === 'hour' && hasHalf);
    fields.push({ unit, token: isSmall ? field.token.toLowerCase() : field.token, before: field.before });
  }
  if (hasHalf && !fields.some(({ unit }) => unit === 'hour')) return { code: 'pattern-half-without-hour' };
  return fields.some(({ unit }) => unit !== 'zone') ? fields : { code: 'pattern-empty' };
}

/** What a pattern means, or why it cannot be trusted to show the right time. */
export function parsePattern(pattern: string): Pattern | Problem {
  const pieces = piecesOf(pattern);
  if ('code' in pieces) return pieces;
  const typed: Typed[] = [];
  let text = '';
  for (const piece of pieces) {
    if ('text' in piece) {
      text += piece.text;
      continue;
    }
    const { letters } = piece;
    const [, unit, token] = MEANINGS.find(([known]) => known.test(letters)) ?? [];
    if (!unit || !token) return { code: 'pattern-unknown', values: { text: letters } };
    typed.push({ unit, token: token(letters.length), before: text, letters });
    text = '';
  }
  const fields = withMeanings(typed);
  return 'code' in fields ? fields : { fields, after: text };
}
