import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { toIso } from '@video-stamp/model';
import { expect, test } from 'vitest';
import {
  box,
  fujifilmBox,
  nikonBox,
  sonyBox,
  thumbnail,
} from '../../packages/engine/src/metadata/cameras.test.support';
import { sourceFile } from '../support/engine';
import { makeClip } from '../support/fixtures';
import { run } from '../support/tools';
import { useEngine } from '../support/useEngine';

const app = useEngine();
const HEADER = ['-metadata', 'creation_time=2020-01-01T00:00:05Z'];
const clip = (name, args = HEADER) => makeClip({ name, size: '64x64', seconds: 0.2, audio: null, args });

async function timeOf(file) {
  const { capture } = await app.engine.inspect(await sourceFile(file));
  return [toIso(capture.moment), capture.source, ...capture.doubts].join(' ');
}

const exiftool = (file, ...tags) =>
  run('exiftool', '-s3', '-ee', ...tags, file)
    .toString()
    .trim()
    .split('\n');

/** ffmpeg ends a file with the movie box, and that with the user data. */
function withBox(parents, added) {
  const file = clip('clip.mp4');
  const bytes = readFileSync(file);
  for (const at of parents.map((type) => bytes.lastIndexOf(type) - 4)) {
    bytes.writeUInt32BE(bytes.readUInt32BE(at) + added.length, at);
  }
  writeFileSync(file, bytes);
  appendFileSync(file, added);
  return file;
}

const USER_DATA = ['moov', 'udta'];
const SHOT = '2019:07:24 11:25:40';
const canon = box('CNTH', box('CNDA', thumbnail('Canon', { canonMinutes: -210 })));
const CANON_UUID = Buffer.from('85c0b687820f11e08111f4ce462b6a48', 'hex');
const panasonic = (at) => box('PANA', Buffer.alloc(at), thumbnail('Panasonic', { offset: '+09:00' }));

test.each([
  ['Canon MOV', USER_DATA, canon, { DateTimeOriginal: SHOT, TimeZone: '-03:30' }, '-03:30'],
  ['Canon MP4', ['moov'], box('uuid', CANON_UUID, canon), { DateTimeOriginal: SHOT, TimeZone: '-03:30' }, '-03:30'],
  ['Nikon', USER_DATA, nikonBox(), { DateTimeOriginal: SHOT, TimeZone: '+01:00' }, '+01:00'],
  ['Nikon in summer', USER_DATA, nikonBox({ isSummer: true }), { DaylightSavings: 'Yes' }, '+02:00'],
  ['Panasonic', USER_DATA, panasonic(0x4080), { DateTimeOriginal: SHOT, OffsetTimeOriginal: '+09:00' }, '+09:00'],
  ['newer Panasonic', USER_DATA, panasonic(0x200080), { DateTimeOriginal: SHOT }, '+09:00'],
  ['Fujifilm', USER_DATA, fujifilmBox(), { DateTimeOriginal: SHOT }, ''],
  ['Sony XAVC', [], sonyBox(), { CreationDateValue: `${SHOT}-07:00` }, '-07:00'],
])("the date in a %s clip's own box wins over the header", async (_, parents, added, tags, zone) => {
  const source = withBox(parents, added);
  expect(exiftool(source, ...Object.keys(tags).map((tag) => `-${tag}`))).toEqual(Object.values(tags));
  expect(await timeOf(source)).toBe(`2019-07-24T11:25:40${zone} embedded`);
  expect(await timeOf(await app.stamp(source, []))).toBe(`2019-07-24T11:25:40${zone} embedded`);
});

test.each([
  ['clip.mp4', HEADER, 'XMP-exif:DateTimeOriginal', '2019-07-24T11:25:40+03:00 embedded'],
  ['clip.mov', HEADER, 'XMP-photoshop:DateCreated', '2019-07-24T11:25:40+03:00 embedded'],
  ['clip.mp4', [], 'XMP-xmp:CreateDate', '2019-07-24T11:25:40+03:00 embedded time-header-only'],
  ['clip.mp4', HEADER, 'XMP-xmp:CreateDate', '2020-01-01T00:00:05Z embedded time-header-only'],
])('%s with %j and %s', async (name, args, tag, expected) => {
  const source = clip(name, args);
  run('exiftool', '-overwrite_original', `-${tag}=${SHOT}+03:00`, source);
  expect(await timeOf(source)).toBe(expected);
});

test.each([[[]], [['-metadata', 'make=Apple']]])("Matroska's muxing date is doubted: %j", async (tags) => {
  const source = clip('clip.mkv', [...HEADER, ...tags]);
  expect(exiftool(source, '-DateTimeOriginal')).toEqual(['2020:01:01 00:00:05Z']);
  expect(await timeOf(source)).toBe('2020-01-01T00:00:05Z embedded time-header-only');
});
