import { appendFileSync, readFileSync, utimesSync } from 'node:fs';
import { toIso } from '@video-stamp/model';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sourceFile, startEngine } from '../support/engine';
import { makePhoto } from '../support/fixtures';
import { tagsOf } from '../support/readers';
import { run, scratch } from '../support/tools';

let host;
beforeAll(async () => void (host = await startEngine()));
afterAll(() => host.close());

const size = '64x48';
const DateTimeOriginal = '2024:03:05 23:07:00';
const captureOf = async (file) => (await host.engine.inspect(await sourceFile(file))).capture;

async function exported(source, name, options = {}) {
  const output = scratch(name);
  await host.render({ sources: [source], output, export: options });
  return output;
}

test.each([
  [
    'jpg',
    { DateTimeOriginal, SubSecTimeOriginal: '085', OffsetTimeOriginal: '+09:00' },
    '2024-03-05T23:07:00.085+09:00',
  ],
  ['jpg', { DateTimeOriginal, OffsetTime: '-05:00' }, '2024-03-05T23:07:00'],
  ['jpg', { DateTimeOriginal, GPSDateStamp: '2024:03:05', GPSTimeStamp: '17:21:30' }, '2024-03-05T23:07:00+05:45'],
  ['jpg', { 'XMP-photoshop:DateCreated': '2024:03:05 23:07:00Z' }, '2024-03-05T23:07:00Z'],
  ['jpg', { 'ExifIFD:CreateDate': DateTimeOriginal, OffsetTimeDigitized: '-03:30' }, '2024-03-05T23:07:00-03:30'],
  ['jpg', { 'IPTC:DateCreated': '2024:03:05', 'IPTC:TimeCreated': '19:00:00+09:00' }, '2024-03-05T19:00:00+09:00'],
  ['jpg', { 'IPTC:DateCreated': '2024:03:05' }, '2024-03-05'],
  ['png', { 'ExifIFD:DateTimeOriginal': DateTimeOriginal }, '2024-03-05T23:07:00'],
  ['png', { 'XMP-exif:DateTimeOriginal': `${DateTimeOriginal}+09:00` }, '2024-03-05T23:07:00+09:00'],
  ['png', { 'PNG:CreationTime#': 'Tue, 05 Mar 2024 23:07:00 +0900' }, '2024-03-05T23:07:00+09:00'],
])('a %s with %j was taken at %s, and so was its export', async (format, tags, time) => {
  const source = makePhoto({ name: `in.${format}`, size, tags });
  const capture = await captureOf(source);
  expect([toIso(capture.moment), capture.source]).toEqual([time, 'embedded']);
  expect(await captureOf(await exported(source, `out.${format}`))).toEqual(capture);
});

describe.each(['jpg', 'png'])('a %s export', (format) => {
  const camera = { Make: 'Škoda Optik', Model: 'Pixel 8' };
  const time = { DateTimeOriginal, OffsetTimeOriginal: '+09:00' };
  const place = { 'GPSLatitude*': -33.856784, 'GPSLongitude*': -70.651234, 'GPSAltitude*': -12.5 };
  const secrets = { SerialNumber: 'secret', 'XMP:City': 'secret', Comment: 'secret' };
  const source = makePhoto({ size, tags: { ...camera, ...time, ...place, ...secrets, 'Orientation#': 6 } });
  run('exiftool', '-overwrite_original', `-ThumbnailImage<=${makePhoto({ size })}`, source);
  appendFileSync(source, 'a secret motion clip');

  test('keeps the date and the camera, and nothing else', async () => {
    const output = await exported(source, `out.${format}`);
    const tags = tagsOf(output);
    expect(tags).toMatchObject({ ...camera, ...time, Orientation: 1 });
    expect(Object.keys(tags).filter((name) => /GPS|Thumbnail|Warning/.test(name))).toEqual([]);
    expect(readFileSync(output).includes('secret')).toBe(false);
    expect(run('exiftool', '-validate', '-warning', '-a', '-s3', output).toString().trim()).toBe('OK');
  });

  test('keeps the location when asked to', async () => {
    expect(tagsOf(await exported(source, `out.${format}`, { keepLocation: true }))).toMatchObject({
      GPSLatitude: expect.closeTo(-33.856784, 6),
      GPSLongitude: expect.closeTo(-70.651234, 6),
      GPSAltitude: -12.5,
    });
  });

  test('carries a modified time as a guess, never as the date taken', async () => {
    const undated = makePhoto({ size });
    utimesSync(undated, 1709647620, 1709647620);
    const output = await exported(undated, `out.${format}`);
    expect(tagsOf(output).DateTimeOriginal).toBeUndefined();
    expect(await captureOf(output)).toMatchObject({
      moment: { wallMs: 1709647620_000 },
      source: 'modified',
      doubts: ['time-from-modified'],
    });
  });
});
