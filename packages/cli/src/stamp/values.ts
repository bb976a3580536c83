import {
  DAY_MS,
  HOUR_MS,
  MAX_SHIFT_MS,
  MINUTE_MS,
  parseEdit,
  SECOND_MS,
  toProblem,
  type StampStyle,
} from '@video-stamp/model';
import { InvalidArgumentError } from 'commander';
import { say } from '../messages';

/** In the order of the model's numbers. */
export const ANCHORS = [
  'top-left',
  'top',
  'top-right',
  'left',
  'center',
  'right',
  'bottom-left',
  'bottom',
  'bottom-right',
];

export function parseAnchor(text: string): number {
  const name = text.replace(/centre|middle/g, 'center').replace(/^center-|-center$/, '');
  const anchor = /^[0-8]$/.test(text) ? Number(text) : ANCHORS.indexOf(name);
  if (anchor < 0) throw new InvalidArgumentError(say('bad-anchor', { anchors: ANCHORS.join(', ') }));
  return anchor;
}

/** Holds an option to the edit's own rules, and words a fault without the name of the edit's field. */
function checked<Value>(overlay: object, value: Value): Value {
  try {
    parseEdit({ overlays: [overlay] });
    return value;
  } catch (error) {
    const detail = String(toProblem(error).values?.detail);
    throw new InvalidArgumentError(`${detail.replace(/^"\S+": /, '').replace(/^"\S+"/, 'It')}.`.replace(/\.\.$/, '.'));
  }
}

export const styleValue =
  (field: keyof StampStyle) =>
  (text: string): string =>
    checked({ kind: 'timestamp', style: { [field]: text } }, text);

export const parseSize = (text: string): number => Number(styleValue('sizePt')(text));

export const parseMarkText = (text: string): string => checked({ kind: 'watermark', text }, text);

const COLOURS = new Map([
  ['black', '#000000'],
  ['white', '#ffffff'],
]);

/** The `#` may be left out, since a shell takes it for the start of a comment. */
export const parseColour = (text: string): string =>
  styleValue('color')(COLOURS.get(text.toLowerCase()) ?? text.replace(/^#?/, '#'));

const SHIFT = /^([+-]?)(?=\d)(?:(\d+)d)?(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s)?$/;

export function parseShift(text: string): number {
  const [whole, sign, ...counts] = SHIFT.exec(text) ?? [];
  const size = [DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS].reduce((sum, unit, i) => sum + unit * Number(counts[i] ?? 0), 0);
  if (whole === undefined || size > MAX_SHIFT_MS) throw new InvalidArgumentError(say('bad-shift'));
  return sign === '-' ? 0 - size : size;
}
