import { expect, test } from 'vitest';
import { formatMoment, ISO_FORMAT, STAMP_FORMATS } from './format';
import { at, zoneRules } from './times.test.support';

const berlin = zoneRules('Europe/Berlin');
const inEveryFormat = (time, zone) => STAMP_FORMATS.map((pattern) => formatMoment(at(time), pattern, zone, berlin));

test('each format, in GMT, with the second rounded down', () => {
  expect(inEveryFormat('2024-03-05T23:07:00.999+09:00', 'gmt')).toEqual([
    '2024-03-05 14:07:00 GMT',
    '05/03/2024 14:07 GMT',
    '03/05/2024 02:07 PM GMT',
    '5 Mar 2024 14:07 GMT',
    '2024-03-05T14:07:00Z',
  ]);
});

test('a bare day gets no hour, in any format or zone', () => {
  expect(inEveryFormat('2024-02-03', 'gmt')).toEqual([
    '2024-02-03',
    '03/02/2024',
    '02/03/2024',
    '3 Feb 2024',
    '2024-02-03',
  ]);
});

test('a time known to the minute gets no seconds', () => {
  expect(inEveryFormat('2024-03-05T14:07', 'recorded')[0]).toBe('2024-03-05 14:07');
});

test.each([
  ['2024-03-05T23:07:00+05:45', 'recorded', '2024-03-05T23:07:00+05:45'],
  ['2024-03-05T23:07:00+05:45', 'local', '2024-03-05T18:22:00+01:00'],
  ['2024-07-05T23:07:00Z', 'recorded', '2024-07-06T01:07:00+02:00'],
  ['2024-03-31T02:30:00', 'recorded', '2024-03-31T02:30:00'],
  ['2024-03-31T02:30:00', 'local', '2024-03-31T02:30:00'],
  ['2024-07-05T12:00:00', 'gmt', '2024-07-05T10:00:00Z'],
] as const)('%s shown as %s in Berlin is %s', (time, zone, text) => {
  expect(formatMoment(at(time), ISO_FORMAT, zone, berlin)).toBe(text);
});
