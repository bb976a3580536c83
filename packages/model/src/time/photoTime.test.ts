import fc from 'fast-check';
import { expect, test } from 'vitest';
import { photoTimeFields } from './exportTime';
import { photoTime } from './photoTime';
import { at, captures, epochs, offsets, SEEDED, told } from './times.test.support';

const FILE = { name: 'photo.jpg' };
const dateTime = '2024:03:05 23:07:00';
const gps = (date, ...clock) => ({ original: { dateTime }, gps: { date, clock } });

test.each([
  ['all three fields', { original: { dateTime, subSec: '085', offset: '+09:00' } }, '2024-03-05T23:07:00.085+09:00'],
  ['blank companions', { original: { dateTime, subSec: '  ', offset: '   :  ' } }, '2024-03-05T23:07:00'],
  ['EXIF before XMP', { original: { dateTime }, xmp: ['2020-01-01T10:00:00'] }, '2024-03-05T23:07:00'],
  ['XMP before CreateDate', { xmp: [undefined, '2020-01-01T10:00'], digitized: { dateTime } }, '2020-01-01T10:00'],
  [
    'past a zero date',
    { original: { dateTime: '0000:00:00 00:00:00' }, digitized: { dateTime } },
    '2024-03-05T23:07:00',
  ],
  ['the hour of a bare day', { xmp: ['2024-03-05'], digitized: { dateTime } }, '2024-03-05T23:07:00'],
  ['a bare day before a later scan', { xmp: ['1984-03-05'], digitized: { dateTime } }, '1984-03-05'],
  ['XMP before IPTC', { xmp: ['2020-01-01T10:00:00'], iptc: { date: '20240305' } }, '2020-01-01T10:00:00'],
  [
    'IPTC before CreateDate',
    { iptc: { date: '20200101', time: '100000-0330' }, digitized: { dateTime } },
    '2020-01-01T10:00:00-03:30',
  ],
  ['IPTC with a bad time', { iptc: { date: '20200101', time: '990000' } }, '2020-01-01'],
  ['PNG', { pngCreationTime: 'Tue, 05 Mar 2024 14:07:00 GMT' }, '2024-03-05T14:07:00Z'],
  ['GPS on the next day', gps('2024:03:06', 2, 36, 0), '2024-03-05T23:07:00-03:30'],
  ['GPS three minutes old', gps('2024:03:05', 14, 4, 0), '2024-03-05T23:07:00'],
  ['GPS a quarter of an hour old', gps('2024:03:05', 13, 52, 0), '2024-03-05T23:07:00'],
  ['GPS a day old', gps('2024:03:04', 14, 7, 0), '2024-03-05T23:07:00'],
  ['GPS with no clock', gps('2024:03:05'), '2024-03-05T23:07:00'],
])('%s', (_, clues, time) => {
  expect(told(photoTime(clues, FILE))).toBe(`${time} embedded`);
});

test('a GPS time within two minutes gives the zone and leaves the clock face alone', () => {
  fc.assert(
    fc.property(epochs, offsets, fc.integer({ min: -119_000, max: 119_000 }), (epochMs, offset, drift) => {
      const face = new Date(epochMs + offset * 60_000).toISOString().slice(0, 19);
      const [date, ...clock] = new Date(epochMs + drift).toISOString().slice(0, -1).split(/[T:]/);
      const capture = photoTime({ original: { dateTime: face }, gps: { date, clock: clock.map(Number) } }, FILE);
      expect(capture?.moment).toEqual({ ...at(face), zone: offset });
    }),
    SEEDED,
  );
});

test('the fallbacks come in order, each with its doubt', () => {
  const [libraryMs, modifiedMs] = [Date.UTC(2024, 0, 1), Date.UTC(2025, 0, 1)];
  const files = [
    { name: 'IMG-20240203-WA0001.jpg', libraryMs, modifiedMs },
    { ...FILE, libraryMs, modifiedMs },
    { ...FILE, libraryMs: 0, modifiedMs },
    FILE,
  ];
  expect(files.map((file) => told(photoTime({}, file)))).toEqual([
    '2024-02-03 name time-from-name',
    '2024-01-01T00:00:00Z library time-from-library',
    '2025-01-01T00:00:00Z modified time-from-modified',
    null,
  ]);
});

test('an export reads back the same, and no guess gets into DateTimeOriginal', () => {
  fc.assert(
    fc.property(captures, (capture) => {
      const fields = photoTimeFields(capture);
      expect(photoTime(fields, { name: 'IMG_20300101_000000.jpg', modifiedMs: 1 })).toEqual(capture);
      if (capture.source !== 'embedded') expect(fields.original).toBeUndefined();
      if (capture.moment.zone === 'unknown') expect(fields.original?.offset).toBeUndefined();
    }),
    SEEDED,
  );
});

test('a date that was set after the export wins over the guess that the export carries', () => {
  const { note } = photoTimeFields({ moment: at('2020-01-01T10:00:00Z'), source: 'modified', doubts: [] });
  expect(told(photoTime({ original: { dateTime }, note }, FILE))).toBe('2024-03-05T23:07:00 embedded');
});
