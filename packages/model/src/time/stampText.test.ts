import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_STYLE } from '../edit/defaults';
import { embedded } from './capture';
import { instant } from './moment';
import { stampClock, stampNotices } from './stampText';
import { at, epochs, SEEDED, zoneRules } from './times.test.support';

const berlin = zoneRules('Europe/Berlin');
const clockFrom = (time, style = {}, firstShown?) =>
  stampClock({ ...DEFAULT_STYLE, ...style }, embedded(at(time)), berlin, firstShown);

test('the text turns on the tick and at no time before it', () => {
  fc.assert(
    fc.property(epochs, fc.nat(3_600_000), (epochMs, atMs) => {
      const clock = stampClock({ ...DEFAULT_STYLE, zone: 'gmt' }, embedded(instant(epochMs)), berlin);
      const utcAt = (ms) => `${new Date(epochMs + ms).toISOString().slice(0, 19).replace('T', ' ')} GMT`;
      const tick = clock.nextTickAfter(atMs);
      expect(clock.textAt(atMs)).toBe(utcAt(atMs));
      expect(clock.textAt(tick - 0.01)).toBe(utcAt(atMs));
      expect(clock.textAt(tick)).toBe(utcAt(atMs + 1000));
    }),
    SEEDED,
  );
});

test.each([
  ['2024-03-31T00:59:59Z', 'local', '2024-03-31 01:59:59', '2024-03-31 03:00:00'],
  ['2024-10-27T00:59:59Z', 'local', '2024-10-27 02:59:59', '2024-10-27 02:00:00'],
  ['2023-12-31T23:59:59+05:45', 'recorded', '2023-12-31 23:59:59', '2024-01-01 00:00:00'],
  // A camera's clock runs on through a change of the device's clocks, and so does GMT.
  ['2024-10-27T02:59:59', 'gmt', '2024-10-27 00:59:59 GMT', '2024-10-27 01:00:00 GMT'],
])('a clock from %s shown as %s', (time, zone, ...texts) => {
  expect([0, 1000].map(clockFrom(time, { zone }).textAt)).toEqual(texts);
});

test('a still stamp keeps the time of the first frame shown', () => {
  const clock = clockFrom('2024-03-05T14:07:00', { running: false }, 2500);
  expect([clock.textAt(9000), clock.nextTickAfter(9000)]).toEqual(['2024-03-05 14:07:02', Infinity]);
});

test('a file with no time is not stamped', () => {
  expect(() => stampClock(DEFAULT_STYLE, null, berlin)).toThrow('no-capture-time');
});

test('an assumed zone is pointed out only where it changes the text', () => {
  const capture = embedded(at('2024-03-05T14:07:00'), 'time-camera-clock');
  const codes = (style) => stampNotices({ ...DEFAULT_STYLE, ...style }, capture, berlin).map(({ code }) => code);
  expect(codes({})).toEqual(['time-camera-clock']);
  expect(codes({ zone: 'gmt' })).toEqual(['time-camera-clock', 'zone-assumed']);
  expect(codes({ zone: 'gmt', source: 'custom' })).toEqual([]);
});
