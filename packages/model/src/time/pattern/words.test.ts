import { expect, test } from 'vitest';
import { bestLanguage, LANGUAGES } from '../../language';
import { formatMoment, ISO_FORMAT } from '../format';
import { at } from '../times.test.support';

const print = (language, pattern, time = '2024-03-04T00:30:00') =>
  formatMoment(at(time), pattern, 'recorded', () => 0, language);

test.each([
  ['en', '4 Mar 2024 00:30', '4 Mar 2024', '03/04/2024 12:30 AM', 'Monday 4th March'],
  ['es', '4 mar 2024 00:30', '4 mar 2024', '03/04/2024 12:30 a.m.', 'lunes 4 marzo'],
  ['de', '4. März 2024 00:30', '4. März 2024', '03/04/2024 12:30 AM', 'Montag 4. März'],
  ['fr', '4 mars 2024 00:30', '4 mars 2024', '03/04/2024 12:30 AM', 'lundi 4 mars'],
  ['ja', '2024年3月4日 00:30', '2024年3月4日', '03/04/2024 午前 00:30', '月曜日 4日 3月'],
])('the words of a stamp in %s', (language, ...texts) => {
  const patterns = ['d MMM yyyy HH:mm', 'd MMM yyyy', 'MM/dd/yyyy hh:mm a', 'dddd Do MMMM'];
  expect(patterns.map((pattern) => print(language, pattern))).toEqual(texts);
  expect(print(language, patterns[0], '2024-03-04')).toBe(texts[1]);
  expect(print(language, patterns[2], '2024-03-04')).toBe('03/04/2024');
});

test.each([
  ['DD MMM YY', '04日 3月 24年'],
  ['YYYY年MMM月Do日', '2024年3月4日'],
  ['MM/DD ddd', '03/04 月曜日'],
  ['M/D(ddd)', '3/4(月)'],
  ['M/D ddd曜', '3/4 月曜'],
])('in Japanese, %s leaves no number in doubt', (pattern, text) => expect(print('ja', pattern)).toBe(text));

test.each(LANGUAGES)('%s keeps numeric formats as they are, and tells every month and hour apart', (language) => {
  for (const pattern of ['yyyy-MM-dd HH:mm:ss', 'dd/MM/yyyy HH:mm', 'MM/dd/yyyy', ISO_FORMAT])
    expect(print(language, pattern, '2024-03-04T13:30:00Z')).toBe(print('en', pattern, '2024-03-04T13:30:00Z'));
  const distinct = (length, text) => new Set(Array.from({ length }, (_, i) => text(i))).size;
  const two = (number) => String(number).padStart(2, '0');
  expect(distinct(12, (i) => print(language, 'MMM', `2024-${two(i + 1)}-01`))).toBe(12);
  expect(distinct(24, (i) => print(language, 'h:mm a', `2024-01-01T${two(i)}:00:00`))).toBe(24);
});

test("a device's first language on offer wins, and English is the last resort", () => {
  expect([['pt-BR', 'fr-CA', 'en'], ['en-GB', 'de'], ['ja'], ['fil', 'est'], []].map(bestLanguage)).toEqual([
    'fr',
    'en',
    'ja',
    'en',
    'en',
  ]);
});
