import type { Language } from '../../language';
import { formatOffset, toIso, type Moment } from '../moment';
import type { Field, Pattern, Unit } from './parse';
import { fieldText } from './words';

const UNKNOWN_UNITS: Record<Moment['precision'], Unit[]> = {
  day: ['hour', 'minute', 'second', 'half', 'zone'],
  minute: ['second'],
  second: [],
};

/** A unit written straight after its number, as in `14h` or `3日`. */
const SUFFIX = /^(?!T$)\p{L}+/u;
/** What only joins two fields: marks, and a short word such as "at". */
const JOINT = /^[^\p{L}\d]*\p{L}{0,2}[^\p{L}\d]*$/u;

/** The text that remains of `left`, a field that nobody knows, and `right`. */
function closeGap(left: string, right: string, isFirst: boolean): string {
  const rest = right.replace(SUFFIX, '');
  if (left.endsWith('(') && rest.startsWith(')')) return left.slice(0, -1).trimEnd() + rest.slice(1);
  if (isFirst) return JOINT.test(rest) ? left : left + rest.trimStart();
  const suffix = SUFFIX.exec(left)?.[0] ?? '';
  // An opening bracket stays until its partner is met.
  if (left.endsWith('(') && JOINT.test(rest)) return left;
  return (JOINT.test(left.slice(suffix.length)) ? suffix : left.trimEnd()) + rest;
}

function zoneText({ token }: Field, { zone }: Moment): string | null {
  if (zone === 'unknown') return null;
  if (token === 'offset') return formatOffset(zone === 'utc' ? 0 : zone);
  return zone === 'utc' ? 'GMT' : `GMT${formatOffset(zone)}`;
}

/** A moment's clock face in a pattern. A field that is not known is left out, with the marks that joined it on. */
export function printPattern(pattern: Pattern, moment: Moment, language: Language): string {
  const { fields, after } = pattern;
  const valueOf = (field: Field): string | null =>
    field.unit === 'zone' ? zoneText(field, moment) : fieldText(pattern, field, moment.wallMs, language);
  let printed = '';
  let pending = fields[0]?.before ?? '';
  for (const [i, field] of fields.entries()) {
    const value = UNKNOWN_UNITS[moment.precision].includes(field.unit) ? null : valueOf(field);
    const following = fields[i + 1]?.before ?? after;
    if (value !== null) printed += pending + value;
    pending = value === null ? closeGap(pending, following, printed === '') : following;
  }
  if (printed === '') return toIso(moment);
  const text = (printed + pending).trim();
  return moment.zone === 'utc' && !fields.some(({ token }) => token === 'name') ? `${text} GMT` : text;
}
