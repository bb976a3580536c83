import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEdit } from '../../edit/schema';
import { formatMoment, formatProblem, STAMP_ZONES } from '../format';
import { at, epochs, moments, SEEDED, zoneRules } from '../times.test.support';

const berlin = zoneRules('Europe/Berlin');
const print = (pattern, time, zone = 'recorded') => formatMoment(at(time), pattern, zone, berlin);

// 30 December 2024 is in week-year 2025, and is day 365.
test.each([
  ['YYYY-MM-DD', '2024-12-30'],
  ['DD.MM.YYYY', '30.12.2024'],
  ['dd/mm/yy', '30/12/24'],
  ['mm/dd/yyyy hh:mm', '12/30/2024 14:07'],
  ['YYYY-MM-DD HH:MM:SS', '2024-12-30 14:07:09'],
  ['HH:mm MM/DD', '14:07 12/30'],
  ['hh:mm A', '02:07 PM'],
  ['h:mma', '2:07PM'],
  ['HH:mm am/pm', '02:07 PM'],
  ['yyyymmdd_hhmmss', '20241230_140709'],
  ['dddd, MMMM Do YYYY', 'Monday, December 30th 2024'],
  ["EEE d mmm ''yy", "Mon 30 Dec '24"],
  [`"Site 12" D MMM [at] H'h'mm ‘o’’clock’`, "Site 12 30 Dec at 14h07 o'clock"],
  ['yyyy年M月d日', '2024年12月30日'],
  ['YYYY-MM-DDTHH:mm:ssZ', '2024-12-30T14:07:09+05:45'],
  ['HH:mm z', '14:07 GMT+05:45'],
])('%s prints %s', (pattern, text) => expect(print(pattern, '2024-12-30T14:07:09+05:45')).toBe(text));

test.each([
  ['', 'empty'],
  ['"words"', 'empty'],
  ['DD at HH', 'unknown'],
  ['Day DD', 'unknown'],
  ['YYYY-DDD', 'unknown'],
  ['YYYY ww', 'unknown'],
  ['%Y-%m-%d', 'unknown'],
  ['HH:mm:00', 'unknown'],
  ['HH:mm:ss.SSS', 'unknown'],
  ['HH:mm:ss.SS', 'repeats'],
  ['YYYY-MM-DD mm', 'repeats'],
  ['mm', 'month-or-minute'],
  ['HH mm/dd', 'month-or-minute'],
  ['DD A', 'half-without-hour'],
  ["MMM 'yy", 'open-quote'],
  ['HH:mm UTC', 'fixed-zone'],
  ["HH:mm'Z'", 'fixed-zone'],
  ['HH:mm "EST"', 'fixed-zone'],
  ['HH:mm [+02:00]', 'fixed-zone'],
  ['DD\nMM', 'too-long'],
  [`DD${' '.repeat(79)}`, 'too-long'],
])('%j is refused as %s', (pattern, cause) => expect(formatProblem(pattern)?.code).toBe(`pattern-${cause}`));

test.each([
  ['DD.MM.YYYY "at" hh:mm A z', '2024-02-03', '03.02.2024'],
  ['"Gate" HH:mm, DD.MM.YYYY', '2024-02-03', 'Gate 03.02.2024'],
  ['DD.MM. (HH:mm) "Gate"', '2024-02-03', '03.02. Gate'],
  ['M月d日 H時mm分', '2024-02-03', '2月3日'],
  ['HH:mm', '2024-02-03', '2024-02-03'],
  ['hh.mm.ss A', '2024-02-03T14:07', '02.07 PM'],
  ['YYYY-MM-DDTHH:mm:ssZ', '2024-02-03T14:07', '2024-02-03T14:07'],
])('%s shows no more of %s than is known', (pattern, time, text) => expect(print(pattern, time)).toBe(text));

test('a zone is that of the stamp, and GMT is named once', () => {
  const time = '2024-07-05T14:07:00+09:00';
  expect([print('HH z', time, 'gmt'), print('HH Z', time, 'gmt'), print('HH z', time, 'local')]).toEqual([
    '05 GMT',
    '05 +00:00 GMT',
    '07 GMT+02:00',
  ]);
});

test('a date and a time in any order, case and marks show the true digits, and only those that are known', () => {
  const spelling = fc.record({
    order: fc.constantFrom([0, 1, 2], [2, 1, 0], [1, 2, 0]),
    capitals: fc.array(fc.boolean(), { minLength: 6, maxLength: 6 }),
    dateMark: fc.constantFrom('-', '/', '.', ' ', ''),
    timeMark: fc.constantFrom(':', '.', '-', ''),
    timeFirst: fc.boolean(),
  });
  const property = fc.property(moments, spelling, (moment, { order, capitals, dateMark, timeMark, timeFirst }) => {
    const layOut = (parts) => {
      const halves = [order.map((i) => parts[i]).join(dateMark), parts.slice(3).join(timeMark)];
      return (timeFirst ? halves.reverse() : halves).join(' ').trim();
    };
    const letters = ['yyyy', 'mm', 'dd', 'hh', 'mm', 'ss'].map((each, i) => (capitals[i] ? each.toUpperCase() : each));
    const known = { day: 3, minute: 5, second: 6 }[moment.precision];
    const digits = new Date(moment.wallMs).toISOString().split(/\D/).slice(0, known);
    expect(formatMoment({ ...moment, zone: 'unknown' }, layOut(letters), 'recorded', berlin)).toBe(layOut(digits));
  });
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});

test('any pattern is refused, or prints the same whatever the unknown hour or second was', () => {
  const bits = [...'yYMmdDHhsSaAEZzXTwkKtQ:.,/-()\'"[] ', 'yyyy', 'MM', 'dd', 'HH', 'mm', 'ss', ' ', ' ', ':'];
  const patterns = fc.array(fc.constantFrom(...bits), { maxLength: 9 }).map((parts) => parts.join(''));
  const steps = fc.constantFrom(['day', 86_400_000], ['minute', 60_000]);
  const property = fc.property(
    patterns,
    epochs,
    steps,
    fc.constantFrom(...STAMP_ZONES),
    (pattern, ms, [precision, step], zone) => {
      fc.pre(formatProblem(pattern) === null);
      const show = (wallMs) => formatMoment({ wallMs, zone: 'unknown', precision }, pattern, zone, berlin);
      expect(show(ms)).toBe(show(ms - (ms % step)));
      expect(show(ms)).not.toBe('');
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 1000 });
});

test('an edit with a bad pattern is refused with the cause', () => {
  const edit = { overlays: [{ kind: 'timestamp', style: { format: 'DD at HH' } }] };
  expect(() => parseEdit(edit)).toThrow(/style\.format.*at\\" is no part of a date/);
});
