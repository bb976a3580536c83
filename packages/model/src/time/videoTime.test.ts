import fc from 'fast-check';
import { expect, test } from 'vitest';
import { captureAt, embedded } from './capture';
import { videoTimeFields } from './exportTime';
import { advance } from './moment';
import { at, captures, epochs, offsets, SEEDED, told } from './times.test.support';
import { videoTime } from './videoTime';

const headerMs = Date.UTC(2024, 2, 5, 14, 8);
const read = (clues, name = 'clip.mp4') => told(videoTime({ headerMs, durationMs: 60_000, ...clues }, { name }));
const android = { isAndroid: true };
const samsung = { ...android, utcOffset: '+0900' };

test.each([
  [{ dates: ['2019-07-24T11:25:40+0300', '2020-01-01T00:00:00Z'] }, '2019-07-24T11:25:40+03:00 embedded'],
  [{ dates: [undefined, '2019', '2019-07-24'], make: 'Apple' }, '2024-03-05T14:08:00Z embedded'],
  [{ make: 'GoPro' }, '2024-03-05T14:08:00 embedded time-camera-clock'],
  [{}, '2024-03-05T14:08:00Z embedded time-header-only'],
  [{ headerMs: headerMs - 2_082_844_800_000 }, '2024-03-05T14:08:00Z embedded time-header-only'],
  [{ headerMs: 0 }, null],
  [{ headerMs: Date.UTC(1904, 0, 1, 0, 0, 5) }, null],
  [{ headerMs: NaN }, null],
  [android, '2024-03-05T14:07:00Z estimated time-estimated'],
  [samsung, '2024-03-05T23:07:00+09:00 estimated time-estimated'],
  [{ ...android, rates: { shot: 30, played: 15 } }, '2024-03-05T14:07:00Z estimated time-estimated'],
  [{ ...android, rates: { shot: 120, played: 30 } }, '2024-03-05T14:07:45Z estimated time-estimated not-real-time'],
  [{ ...android, rates: { shot: 3, played: 30 } }, '2024-03-05T13:58:00Z estimated time-estimated not-real-time'],
])('%j is %s', (clues, expected) => {
  expect(read(clues)).toBe(expected);
});

test.each([
  ['the header is the end', android, 'VID_20240305_230659.mp4', '2024-03-05T23:06:59+09:00 embedded'],
  ['the header is the start', android, 'VID_20240305_110759.mp4', '2024-03-05T11:08:00-03:00 embedded'],
  ['a Pixel', android, 'PXL_20240305_140700250.mp4', '2024-03-05T14:07:00.250Z embedded'],
  ['a pause', samsung, '20240305_230200.mp4', '2024-03-05T23:02:00+09:00 name time-from-name'],
  ['a pause, with no zone', android, 'VID_20240305_230200.mp4', '2024-03-05T23:02:00 name time-from-name'],
  ['a dashcam', {}, '20240305_140800.mp4', '2024-03-05T14:08:00 embedded'],
  ['two zones fit', { ...android, durationMs: 1_800_000 }, 'VID_20240305_230800.mp4', '2024-03-05T23:08:00 embedded'],
  ['an unrelated name', {}, 'copy 20250101_101010.mp4', '2024-03-05T14:08:00Z embedded time-header-only'],
  ['saved by Signal', android, 'signal-2024-03-09-181122.mp4', '2024-03-05T14:07:00Z estimated time-estimated'],
  ['saved by Telegram', android, 'video_2024-03-05_17-08-05.mp4', '2024-03-05T14:07:00Z estimated time-estimated'],
  [
    'saved by Telegram on Android',
    android,
    'VID_20240305_170805_123.mp4',
    '2024-03-05T14:07:00Z estimated time-estimated',
  ],
  ['later in every zone', android, 'VID_20240306_042000.mp4', '2024-03-05T14:07:00Z estimated time-estimated'],
  ['later in UTC', android, 'PXL_20240305_150000000.mp4', '2024-03-05T14:07:00Z estimated time-estimated'],
  ['later in its own zone', samsung, '20240305_233000.mp4', '2024-03-05T23:07:00+09:00 estimated time-estimated'],
  [
    'saved by WhatsApp',
    {},
    'WhatsApp Video 2024-03-05 at 19.08.04.mp4',
    '2024-03-05T14:08:00Z embedded time-header-only',
  ],
  ['Zoom', {}, 'GMT20240305-140800_Recording.mp4', '2024-03-05T14:08:00Z embedded time-header-only'],
  ['no header', { headerMs: undefined }, 'VID-20240203-WA0001.mp4', '2024-02-03 name time-from-name'],
])('with a time in the name: %s', (_, clues, name, expected) => {
  expect(read(clues, name)).toBe(expected);
});

test("an Android clip's start and zone are found, whichever end its header holds", () => {
  const lengths = fc.integer({ min: 500, max: 600_000 });
  fc.assert(
    fc.property(epochs, offsets, lengths, fc.boolean(), (epochMs, offset, durationMs, holdsEnd) => {
      const face = new Date(epochMs + offset * 60_000).toISOString().slice(0, 19);
      const header = Math.floor((epochMs + (holdsEnd ? durationMs : 0)) / 1000) * 1000;
      const name = `VID_${face.replace(/[-:]/g, '').replace('T', '_')}.mp4`;
      const capture = videoTime({ ...android, headerMs: header, durationMs }, { name });
      expect(capture).toEqual(embedded({ ...at(face), zone: offset }));
    }),
    SEEDED,
  );
});

test('an export reads back as its source, advanced by the trim, and no guess gets into the date field', () => {
  fc.assert(
    fc.property(captures, fc.nat(3_600_000), (capture, trimMs) => {
      const startMs = capture.moment.precision === 'minute' ? 0 : trimMs;
      const { date, ...fields } = videoTimeFields(captureAt(capture, startMs));
      const again = videoTime({ ...fields, dates: [date], durationMs: 1000 }, { name: 'VID_20300101_000000.mp4' });
      expect(again).toEqual({ ...capture, moment: advance(capture.moment, startMs) });
      if (capture.source !== 'embedded') expect(date).toBeUndefined();
    }),
    SEEDED,
  );
});

test("the header of an export is UTC, or the camera's clock where there is no zone", () => {
  const fields = (time) => videoTimeFields(captureAt(embedded(at(time)), 60_500));
  expect(fields('2024-03-05T23:07:00+09:00')).toMatchObject({ headerMs, date: '2024-03-05T23:08:00+0900' });
  expect(fields('2024-03-05T14:07:00')).toMatchObject({ headerMs, date: '2024-03-05T14:08:00' });
  expect(videoTimeFields(null)).toEqual({});
});
