// The features whose own tests run only on the worker. Those of the others run on this host too.
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { makeClip, makePhoto, plainStamp } from '../support/fixtures';
import { frameOf, frameTimes, meanDifference, pixels, probe, readStamp, soundOf } from '../support/readers';
import { between, peak } from '../support/sound';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const [ios, worker] = [useEngine({ host: 'webview-ios16' }), useEngine()];
const CREATED = '2024-03-05T23:07:00+0900';

function made(name, ...args) {
  const file = scratch(name);
  ffmpeg('-f', 'lavfi', '-i', ...args, file);
  return file;
}

const SOURCES = {
  gif: () => made('a.gif', 'testsrc2=s=320x240:r=5:d=2'),
  mp4: () => makeClip({ size: '320x240', seconds: 2, fps: 5, created: CREATED }),
  jpg: () => makePhoto({ size: '320x240' }),
};
const LINES = { note: 'Job 4471', showName: true, showCounter: true };
const HALF = { x: 0, y: 0.5, w: 0.5, h: 0.5 };
const EDITS = {
  'stamp lines': () => ({ overlays: [plainStamp(LINES)] }),
  'a watermark grid': () => ({
    overlays: [{ kind: 'watermark', imageUri: made('a.png', 'color=white:s=32x32', '-frames:v', 1), repeat: 'grid' }],
  }),
  'a blur': () => ({ blurs: [{ shape: 'rect', rect: HALF, radius: 50 }] }),
  'a turn and a crop': () => ({ rotation: 90, crop: HALF }),
};
const CASES = Object.keys(SOURCES).flatMap((format) => Object.keys(EDITS).map((edit) => [format, edit]));

test.each(CASES)('a %s with %s comes out as it does on the worker', async (format, name) => {
  const source = SOURCES[format]();
  const job = { name: `out.${format}`, edit: EDITS[name](), counter: { number: 2, total: 9 } };
  const [got, wanted] = [await ios.stamp(source, [], job), await worker.stamp(source, [], job)];
  const last = (file) => pixels(frameOf(file, 'last'), '-resize', '160x120!');
  expect(frameTimes(got)).toEqual(frameTimes(wanted));
  expect(meanDifference(last(got), last(wanted))).toBeLessThan(1);
  expect(meanDifference(last(got), last(source))).toBeGreaterThan(1);
});

test.each([0.25, 2, 4])('at %d× a trimmed clip has its length, and its clock the time of each frame', async (speed) => {
  const source = makeClip({ picture: 'color=c=gray', seconds: 3, fps: 10 });
  const output = await ios.stamp(source, [], { edit: { trimStartMs: 1000, speed, overlays: [plainStamp()] } });
  expect(Number(probe(output).video.duration)).toBeCloseTo(2 / speed, 2);
  expect(readStamp(frameOf(output))).toBe('2024-03-05 14:07:01 GMT');
  expect(readStamp(frameOf(output, frameTimes(output).length - 2))).toBe('2024-03-05 14:07:02 GMT');
});

test.each(['mp3', 'm4a', 'wav', 'flac', 'ogg'])("a slideshow's %s music loops and fades", async (extension) => {
  const musicUri = made(`a.${extension}`, 'sine=440:d=1.5');
  const { outputUri } = await ios.render({
    sources: [SOURCES.jpg(), SOURCES.jpg()],
    output: scratch('out.mp4'),
    slideshow: { durationsMs: [3000, 3000], musicUri, musicLoop: true, fadeOut: true },
    export: { resolution: '720p' },
  });
  const sound = soundOf(outputUri);
  expect(peak(between(sound, 2, 2.5))).toBeGreaterThan(0.08);
  expect(peak(between(sound, 5.9, 6))).toBeLessThan(0.03);
});

test('a frame of a clip is saved as a photo', async () => {
  const source = SOURCES.mp4();
  const output = await ios.stamp(source, [], { name: 'out.jpg', edit: { trimStartMs: 1000 } });
  const wanted = await worker.stamp(source, [], { name: 'out.jpg', edit: { trimStartMs: 1000 } });
  expect(meanDifference(pixels(output), pixels(wanted))).toBeLessThan(1);
});

test.each([0, 1, 2_500_001])('the hash of %i bytes is right', async (length) => {
  const uri = scratch('bytes');
  writeFileSync(
    uri,
    new Uint8Array(length).map((_, at) => Math.imul(at, 2654435761) >>> 24),
  );
  expect(await ios.engine.sha256({ uri })).toBe(createHash('sha256').update(readFileSync(uri)).digest('hex'));
});
