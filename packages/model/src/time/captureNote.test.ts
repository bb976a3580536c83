import { expect, test } from 'vitest';
import { captureNote, taggedTime } from './captureNote';

// Exported files hold these lines, so they never change.
test.each([
  [
    'capture-time=2024-03-06T00:07:00+09:00; source=corrected; doubts=clock-shifted,clock-zone-changed; shifted-ms=-3600000',
    {
      moment: { wallMs: Date.UTC(2024, 2, 6, 0, 7), zone: 540, precision: 'second' },
      source: 'corrected',
      doubts: ['clock-shifted', 'clock-zone-changed'],
      shiftedMs: -3_600_000,
    },
  ],
  [
    'capture-time=2024-11-03T01:30:00.250; source=embedded; doubts=; repeat=second',
    {
      moment: { wallMs: Date.UTC(2024, 10, 3, 1, 30, 0, 250), zone: 'unknown', precision: 'second', later: true },
      source: 'embedded',
      doubts: [],
    },
  ],
  [
    'capture-time=2024-02-03; source=name; doubts=time-from-name',
    {
      moment: { wallMs: Date.UTC(2024, 1, 3), zone: 'unknown', precision: 'day' },
      source: 'name',
      doubts: ['time-from-name'],
    },
  ],
])('%s is read whole, and written the same', (note, capture) => {
  expect(taggedTime(null, note)).toEqual(capture);
  expect(captureNote(capture)).toBe(note);
});

test.each([
  'time-from-modified',
  'time-from-library',
  'time-estimated',
  'time-header-only',
  'time-camera-clock',
  'not-real-time',
  'clip-has-cuts',
  'shift-rounded',
])('the doubt %s in an earlier export is still known', (code) => {
  expect(taggedTime(null, `capture-time=2024-03-05T14:07:00Z; source=embedded; doubts=${code}`).doubts).toEqual([code]);
});
