import { readFileSync } from 'node:fs';
import { toIso } from '@video-stamp/model';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sourceFile, startEngine } from '../support/engine';
import { makeClip } from '../support/fixtures';
import { probe, tagsOf } from '../support/readers';
import { run, scratch } from '../support/tools';

let host;
beforeAll(async () => void (host = await startEngine()));
afterAll(() => host.close());

const SMALL = { size: '64x64', seconds: 2, fps: 5, audio: null };
const HEADER = ['-metadata', 'creation_time=2024-03-05T14:07:02Z'];
const keys = (...pairs) => ['-movflags', 'use_metadata_tags', ...pairs.flatMap((pair) => ['-metadata', pair])];
const ANDROID = keys('com.android.version=14');
const APPLE = keys('com.apple.quicktime.creationdate=2019-07-24T11:25:40+0300');

const inspect = async (file) => host.engine.inspect(await sourceFile(file));

async function exported(source, options = {}) {
  const output = scratch('out.mp4');
  await host.render({ sources: [source], output, export: options });
  return output;
}

test.each([
  ['iphone.mov', APPLE, '2019-07-24T11:25:40+03:00 embedded', '2019-07-24T08:25:40'],
  [
    'day.mp4',
    ['-metadata', 'date=2020-11-20T15:04:02+0100'],
    '2020-11-20T15:04:02+01:00 embedded',
    '2020-11-20T14:04:02',
  ],
  ['edited.mp4', [], '2024-03-05T14:07:02Z embedded time-header-only', '2024-03-05T14:07:02'],
  [
    'GH01.mp4',
    ['-metadata:s:v', 'handler_name=GoPro AVC'],
    '2024-03-05T14:07:02 embedded time-camera-clock',
    '2024-03-05T14:07:02',
  ],
  ['android.mp4', ANDROID, '2024-03-05T14:07:00Z estimated time-estimated', '2024-03-05T14:07:00'],
  ['VID_20240305_230700.mp4', ANDROID, '2024-03-05T23:07:00+09:00 embedded', '2024-03-05T14:07:00'],
])('%s and its export give the same time', async (name, args, expected, header) => {
  const source = makeClip({ ...SMALL, name, args: [...HEADER, ...args] });
  const { capture } = await inspect(source);
  expect([toIso(capture.moment), capture.source, ...capture.doubts].join(' ')).toBe(expected);

  const output = await exported(source);
  expect((await inspect(output)).capture).toEqual(capture);
  expect(probe(output).tags.creation_time).toBe(`${header}.000000Z`);
  expect(readFileSync(output).includes('com.android')).toBe(false);
});

test('a clip with no time gains none from its export', async () => {
  const source = makeClip(SMALL);
  const output = await exported(source);
  expect(tagsOf(output).CreateDate).toBe('0000:00:00 00:00:00');
  expect((await inspect(output)).capture).toEqual({ ...(await inspect(source)).capture, source: 'modified' });
});

test('an export keeps the date and the camera, and the location only when asked to', async () => {
  const camera = keys('com.apple.quicktime.make=Apple', 'com.apple.quicktime.model=iPhone 6');
  const place = keys('com.apple.quicktime.location.ISO6709=-03.0929+034.8620+028.516/');
  const source = makeClip({ ...SMALL, args: [...APPLE, ...camera, ...place] });

  const plain = await exported(source);
  expect(tagsOf(plain)).toMatchObject({ Make: 'Apple', Model: 'iPhone 6', CreationDate: '2019:07:24 11:25:40+03:00' });
  expect(Object.keys(tagsOf(plain)).filter((name) => /GPS|Location|Warning/.test(name))).toEqual([]);

  const located = await exported(source, { keepLocation: true });
  expect(tagsOf(located)).toMatchObject({ GPSLatitude: -3.0929, GPSLongitude: 34.862 });
  expect(probe(located).tags['com.apple.quicktime.location.ISO6709']).toBe('-03.09290+034.86200+028.516/');
});

test("a date and a place in an MP4's user data are found", async () => {
  const source = makeClip({ ...SMALL, args: ['-metadata', 'location=+52.3693-006.6761/'] });
  run('exiftool', '-overwrite_original', '-UserData:DateTimeOriginal=2020:11:20 15:04:02+01:00', source);
  expect(tagsOf(await exported(source, { keepLocation: true }))).toMatchObject({
    CreationDate: '2020:11:20 15:04:02+01:00',
    GPSLatitude: expect.closeTo(52.3693, 4),
    GPSLongitude: expect.closeTo(-6.6761, 4),
  });
});
