import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STAMP_ZONES } from './format';
import { instant } from './moment';
import { punctuateTime, readTypedTime, toTypedTime } from './typedTime';

const NOW = Date.UTC(2025, 0, 1);
const newYork2024 = (at) => (at >= Date.UTC(2024, 2, 10, 7) && at < Date.UTC(2024, 10, 3, 6) ? -240 : -300);
const read = (date, time, zone = 'local') => readTypedTime({ date, time }, zone, newYork2024, NOW);

test('a face that is accepted is shown as it was typed', () => {
  const seconds = fc.integer({ min: 0, max: NOW / 1000 });
  const property = fc.property(seconds, fc.constantFrom(...STAMP_ZONES), (second, zone) => {
    const [date, time] = new Date(second * 1000).toISOString().split(/[T.]/);
    const reading = read(date, time, zone);
    fc.pre('epochMs' in reading);
    expect(toTypedTime(instant(reading.epochMs), zone, newYork2024)).toEqual({ date, time });
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['2024-03-05', '14:07', 'gmt', { epochMs: 1709647620000 }],
  ['2024-03-05', '9:07', 'local', { epochMs: 1709647620000 }],
  [
    '2024-11-03',
    '01:30',
    'local',
    { epochMs: Date.UTC(2024, 10, 3, 5, 30), laterEpochMs: Date.UTC(2024, 10, 3, 6, 30) },
  ],
  ['2024-03-10', '02:30', 'local', { fault: 'skipped' }],
  ['2023-02-29', '12:00', 'gmt', { fault: 'no-date' }],
  ['', '12:00', 'gmt', { fault: 'no-date' }],
  ['2024-03-05', '24:00', 'gmt', { fault: 'no-time' }],
  ['2024-03-05', '14:07:5', 'gmt', { fault: 'no-time' }],
  ['1969-12-31', '23:00', 'local', { fault: 'too-early' }],
  ['0024-03-05', '12:00', 'gmt', { fault: 'too-early' }],
  ['2026-01-01', '00:00:01', 'gmt', { fault: 'too-late' }],
])('%s %s in %s', (date, time, zone, reading) => expect(read(date, time, zone)).toEqual(reading));

test.each([
  ['140759', '14:07:59'],
  ['14:075', '14:07:5'],
  ['14:', '14:'],
  ['9', '09'],
  ['4:07:00', '4:07:00'],
  ['14.07', '14:07'],
  ['2:07 pm', '2:07 pm'],
])('%s is punctuated as %s', (text, shown) => expect(punctuateTime(text)).toBe(shown));
