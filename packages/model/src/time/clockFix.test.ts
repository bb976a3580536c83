import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_STYLE } from '../edit/defaults';
import { parseEdit } from '../edit/schema';
import { jobCapture } from '../export/stamps';
import { DAY_MS, HOUR_MS } from '../units';
import { embedded } from './capture';
import { CLOCK_ZONES, fixClock, NO_CLOCK_FIX, REPEATS } from './clockFix';
import { photoTimeFields, videoTimeFields } from './exportTime';
import { STAMP_ZONES } from './format';
import { photoTime } from './photoTime';
import { stampClock, stampNotices } from './stampText';
import { at, captures, epochs, moments, SEEDED, told, zoneRules } from './times.test.support';
import { readTypedShift, shiftToShow, toTypedShift } from './typedShift';
import { toTypedTime } from './typedTime';
import { videoTime } from './videoTime';

const berlin = zoneRules('Europe/Berlin');
const NOW = Date.UTC(2040, 0, 1);
const shifts = fc.integer({ min: -4e8, max: 4e8 }).map((seconds) => seconds * 1000);

test('an edit that says nothing of the clock changes nothing', () => {
  expect(parseEdit({ version: 1, overlays: [] }).clock).toEqual(NO_CLOCK_FIX);
  fc.assert(
    fc.property(captures, (capture) => void expect(fixClock(capture, NO_CLOCK_FIX)).toEqual(capture)),
    SEEDED,
  );
});

test.each([
  ['2024-02-28T23:30:00+09:00', { shiftMs: HOUR_MS }, '2024-02-29T00:30:00+09:00 corrected clock-shifted'],
  ['2024-03-05T14:07:00', { zone: 'utc' }, '2024-03-05T14:07:00Z corrected clock-zone-changed'],
  ['2024-03-05T14:07:00Z', { zone: 'local' }, '2024-03-05T14:07:00 corrected clock-zone-changed'],
  ['2024-03-05T14:07:00', { zone: 'local' }, '2024-03-05T14:07:00 embedded'],
  ['2024-03-05', { shiftMs: -DAY_MS - HOUR_MS, zone: 'utc' }, '2024-03-04 corrected clock-shifted shift-rounded'],
])('%s with %j is %s', (time, fix, expected) => {
  expect(told(fixClock(embedded(at(time)), { ...NO_CLOCK_FIX, ...fix }))).toBe(expected);
});

test('a corrected time is read back from a photo and a clip as it was written', () => {
  const fixes = fc.record(
    { shiftMs: shifts, zone: fc.constantFrom(...CLOCK_ZONES), repeat: fc.constantFrom(...REPEATS) },
    { requiredKeys: ['shiftMs'] },
  );
  const property = fc.property(captures, fixes, (capture, fix) => {
    const fixed = fixClock(capture, fix);
    if (fixed.moment.wallMs !== capture.moment.wallMs) expect(fixed.source).not.toBe('embedded');
    expect(photoTime(photoTimeFields(fixed), { name: '' })).toEqual(fixed);
    const { date, ...fields } = videoTimeFields(fixed);
    expect(videoTime({ ...fields, dates: [date], durationMs: 1000 }, { name: '' })).toEqual(fixed);
  });
  fc.assert(property, SEEDED);
});

test('a typed amount is the shift, and a typed true time is what the stamp then shows', () => {
  const timed = moments.filter(({ precision }) => precision === 'second');
  const property = fc.property(timed, epochs, fc.constantFrom(...STAMP_ZONES), (moment, trueMs, zone) => {
    const [date, time] = new Date(trueMs).toISOString().split(/[T.]/);
    const reading = shiftToShow({ date, time }, moment, zone, berlin, NOW);
    fc.pre(reading.fault !== 'skipped');
    expect(toTypedTime(fixClock(embedded(moment), reading).moment, zone, berlin)).toEqual({ date, time });
    expect(readTypedShift(toTypedShift(reading.shiftMs), moment, NOW)).toEqual(reading);
  });
  fc.assert(property, SEEDED);
});

test('a job may not shift a time out of the limits, but may shift one towards them', () => {
  const shift = (time, days) => () =>
    jobCapture({ sources: [{}], edit: parseEdit({ clock: { shiftMs: days * DAY_MS } }) }, embedded(at(time)), NOW);
  expect(shift('1980-01-01T12:00:00', -4000)).toThrow('shift-out-of-range');
  expect(shift('2040-01-01T12:00:00', 400)).toThrow('shift-out-of-range');
  expect(told(shift('1955-01-01T12:00:00', 1)())).toContain('1955-01-02');
});

test.each([
  ['2024-03-31T02:30:00', undefined, '2024-03-31 01:30:00 GMT', 'time-in-gap'],
  ['2024-10-27T02:30:00', undefined, '2024-10-27 00:30:00 GMT', 'time-in-first-repeat'],
  ['2024-10-27T02:30:00', 'second', '2024-10-27 01:30:00 GMT', 'time-in-second-repeat'],
])('%s with no zone (repeat: %s) is %s, with a warning', (time, repeat, text, code) => {
  const style = { ...DEFAULT_STYLE, zone: 'gmt' };
  const capture = fixClock(embedded(at(time)), { shiftMs: 0, repeat });
  expect([stampClock(style, capture, berlin).textAt(0), stampNotices(style, capture, berlin)]).toEqual([
    text,
    [{ code }],
  ]);
});
