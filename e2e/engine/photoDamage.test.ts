import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sourceFile, startEngine } from '../support/engine';
import { makeClip, makePhoto } from '../support/fixtures';
import { meanDifference, pixels } from '../support/readers';
import { ffmpeg, run, scratch } from '../support/tools';

const photo = makePhoto({ size: '320x240', tags: { DateTimeOriginal: '2024:03:05 23:07:00', Make: 'Canon' } });
const jpeg = readFileSync(photo);
const png = readFileSync(makePhoto({ name: 'in.png', size: '320x240' }));
const progressive = run('convert', photo, '-interlace', 'JPEG', 'jpg:-');
const withRestarts = ffmpeg('-i', photo, '-threads', 4, '-slices', 4, '-f', 'mjpeg', '-');
const END = Buffer.from([0xff, 0xd9]);

const half = (bytes) => bytes.subarray(0, bytes.length >> 1);
const withHole = (bytes) => Buffer.concat([half(bytes), bytes.subarray(Math.round(bytes.length * 0.8))]);

let host;
beforeAll(async () => void (host = await startEngine()));
afterAll(() => host.close());

function fileOf(...parts) {
  const file = scratch('in.jpg');
  writeFileSync(file, Buffer.concat(parts));
  return file;
}

async function outcome(source, output = scratch('out.png')) {
  const code = await host.render({ sources: [source], output }).then(
    () => 'done',
    (error) => error.problem?.code ?? error,
  );
  expect(existsSync(output)).toBe(code === 'done');
  return code;
}

test.each([
  ['an empty file', [], 'empty-file'],
  ['text', [Buffer.from('Dear inspector, the photo follows.')], 'not-media'],
  ['half a JPEG', [half(jpeg)], 'damaged-file'],
  ['half a JPEG that was closed again', [half(jpeg), END], 'damaged-file'],
  ['a JPEG with a part missing', [withHole(jpeg)], 'damaged-file'],
  ['a JPEG with restarts and a part missing', [withHole(withRestarts)], 'damaged-file'],
  ['half a progressive JPEG', [half(progressive)], 'damaged-file'],
  ["a JPEG's first bytes", [jpeg.subarray(0, 40)], 'damaged-file'],
  ['half a PNG', [half(png)], 'damaged-file'],
  ['a PNG with zeros in it', [Buffer.from(png).fill(0, 2000, 2100)], 'damaged-file'],
])('%s is refused', async (_, parts, code) => {
  expect(await outcome(fileOf(...parts))).toBe(code);
});

test('a cut photo is refused as soon as it is inspected', async () => {
  await expect(host.engine.inspect(await sourceFile(fileOf(half(jpeg))))).rejects.toThrow('damaged-file');
});

test('a format that cannot be read is named', async () => {
  const source = await sourceFile(fileOf(run('convert', photo, 'tiff:-')));
  await expect(host.engine.inspect(source)).rejects.toMatchObject({
    problem: { code: 'unsupported-format', values: { format: 'TIF' } },
  });
});

test('a photo past the limit is refused by its header', async () => {
  const huge = Buffer.from(png);
  huge.writeUInt32BE(30_000, 16);
  huge.writeUInt32BE(30_000, 20);
  expect(await outcome(fileOf(huge))).toBe('photo-too-large');
});

test('a photo cannot be saved as a video', async () => {
  expect(await outcome(photo, scratch('out.mp4'))).toBe('wrong-output-format');
});

const clip = readFileSync(makeClip({ size: '64x64', seconds: 0.2 }));

test.each([
  ['a motion clip after it', [jpeg, clip]],
  ['a gain map after it', [jpeg, progressive]],
  ['no end marker', [jpeg.subarray(0, -2)]],
  ['a trailer in place of its end marker', [jpeg.subarray(0, -2), clip]],
  ['a second picture in place of its end marker', [jpeg.subarray(0, -2), progressive]],
  ['padding before its end marker', [jpeg.subarray(0, -2), Buffer.alloc(500), END]],
  ['restart markers', [withRestarts]],
  [
    'long metadata before its pixels',
    [readFileSync(makePhoto({ name: 'in.png', size: '320x240', tags: { 'XMP:Title': 'x'.repeat(9000) } }))],
  ],
  ["a PNG's bytes under a JPEG's name", [png]],
])('a photo with %s is ordinary', async (_, parts) => {
  const output = scratch('out.png');
  expect(await outcome(fileOf(...parts), output)).toBe('done');
  expect(meanDifference(pixels(output), pixels(photo))).toBeLessThan(6);
});

test('changed header bytes end in an export or a clear refusal', async () => {
  const changes = fc.array(fc.tuple(fc.nat(700), fc.nat(255)), { minLength: 1, maxLength: 4 });
  for (const [original, edits] of fc.sample(fc.tuple(fc.constantFrom(jpeg, png), changes), { seed: 1, numRuns: 60 })) {
    const bytes = Buffer.from(original);
    for (const [at, value] of edits) bytes[at] = value;
    expect(await outcome(fileOf(bytes))).toMatch(/^(done|damaged-file|not-media|unsupported-format|photo-too-large)$/);
  }
});
