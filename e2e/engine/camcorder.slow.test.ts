import { appendFileSync, readFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { toIso } from '@video-stamp/model';
import { expect, test } from 'vitest';
import { barAt, HEIGHT, makeFieldPairs, WIDTH } from '../support/camcorder';
import { sourceFile } from '../support/engine';
import { makeClip } from '../support/fixtures';
import { frameTimes, meanDifference, probe, soundOf, tagsOf } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const app = useEngine();
const inspect = async (file) => app.engine.inspect(await sourceFile(file));
const luma = (file, filter = 'null') =>
  ffmpeg(
    '-i',
    file,
    '-an',
    '-vf',
    `${filter},format=yuv420p,extractplanes=y`,
    '-fps_mode',
    'passthrough',
    '-f',
    'rawvideo',
    '-',
  );

/** Where the bar starts on a line of the top field and on one of the bottom field, in each frame. */
function bars(file) {
  const all = luma(file, `scale=${WIDTH}:${HEIGHT}`);
  const edge = (frame, y) => all.subarray((frame * HEIGHT + y) * WIDTH).findIndex((value) => value > 125);
  return Array.from({ length: all.length / WIDTH / HEIGHT }, (_, frame) => [edge(frame, 30), edge(frame, 31)]);
}

const range = (from, to) => Array.from({ length: to - from }, (_, i) => from + i);

async function expectFrames(source, frames, topField = 0) {
  const output = await app.stamp(source, []);
  expect(frameTimes(output)).toEqual(frames.map((frame) => expect.closeTo((frame - frames[0]) / 25, 3)));
  expect(bars(output)).toEqual(frames.map((frame) => Array(2).fill(barAt(2 * frame + topField))));
  return output;
}

test('ffmpeg sees the field pairs as combed frames', () => {
  expect(bars(makeFieldPairs())).toEqual(range(0, 37).map((frame) => [barAt(2 * frame), barAt(2 * frame + 1)]));
});

const WRAP = 2 ** 33;

test.each([
  ['each field under its own timestamp', {}],
  ['both fields under one', { together: true }],
  ['the bottom field first, in 188-byte packets', { bottomFirst: true, packetBytes: 188 }],
  ['a start far from 0', { startTicks: 20 * 3600 * 90_000 }],
  ['timestamps that wrap', { startTicks: WRAP - 60_000 }],
])('field pairs play as frames, with %s', async (_, options) => {
  const source = makeFieldPairs(options);
  expect(await inspect(source)).toMatchObject({ width: 128, height: 64, frameRate: 25, durationMs: 1480 });
  const output = await expectFrames(source, range(0, 37), options.bottomFirst ? 1 : 0);
  expect(probe(output).seconds).toBeCloseTo(1.48, 2);
});

test.each(['mp4', 'mkv'])('field pairs that were copied into an %s play as frames', async (extension) => {
  const source = scratch(`copy.${extension}`);
  ffmpeg('-i', makeFieldPairs(), '-c', 'copy', source);
  expect((await inspect(source)).frameRate).toBe(25);
  await expectFrames(source, range(0, 37));
});

test.each([[{}], [{ together: true }], [{ marksKeys: false }]])(
  'a stream that begins inside a group starts at its key frame, with the time of that frame: %j',
  async (options) => {
    const source = makeFieldPairs({ ...options, frames: 55, dropFrames: 26 });
    expect(toIso((await inspect(source)).capture.moment)).toBe('2014-07-20T12:42:11+02:00');
    await expectFrames(source, range(36, 55));
  },
);

test.each([[{}], [{ together: true }], [{ marksKeys: false }]])('a preview finds its frame: %j', async (options) => {
  // Only the first group starts with an IDR picture here, and none does after the cut.
  for (const [dropFrames, firstFrame] of [
    [0, 0],
    [5, 12],
  ]) {
    const uri = makeFieldPairs({ ...options, dropFrames });
    const within = { width: 128, height: 64 };
    const picture = await app.engine.frame({ uri, atMs: (27 - firstFrame) * 40 + 10, within });
    const jpeg = scratch('frame.jpg');
    writeFileSync(jpeg, Buffer.from(picture.uri.split(',')[1], 'base64'));
    expect(bars(jpeg)).toEqual([[barAt(54), barAt(54)]]);
  }
});

test.each([100, 192 * 5, 192 * 30])('a stream with %i bytes cut off its end loses one frame', async (bytes) => {
  const source = makeFieldPairs();
  truncateSync(source, statSync(source).size - bytes);
  // The frame that is stored last is the last but one to be shown.
  await expectFrames(source, [...range(0, 35), 36]);
});

test('a cut in the middle of a compressed picture leaves a clip that ends just before it', async () => {
  const whole = readFileSync(makeClip({ name: 'clip.m2ts', size: '320x240', seconds: 1, audio: null }));
  for (const share of [0.5, 0.63, 0.77, 0.9]) {
    const source = scratch('cut.m2ts');
    writeFileSync(source, whole.subarray(0, Math.floor(whole.length * share)));
    const [found, exported] = [source, await app.stamp(source, [])].map((file) => frameTimes(file).length);
    expect([0, 1]).toContain(found - exported);
  }
});

const STREAM = { name: 'clip.ts', size: '160x90', seconds: 3, fps: 25 };

test.each([
  ['clip.ts', 1],
  ['clip.ts', 100],
  ['clip.m2ts', 5],
  ['clip.m2ts', 192 * 20 + 77],
])('%s with %i bytes cut off its start plays, with its sound', async (name, bytes) => {
  const [source, output] = [scratch(name), scratch('out.mp4')];
  const whole = readFileSync(makeClip({ ...STREAM, name, args: ['-g', 25, '-sc_threshold', 0] }));
  writeFileSync(source, whole.subarray(bytes));
  expect((await app.render({ sources: [source], output })).notices).toEqual([]);
  const seconds = bytes < 188 ? 3 : 2;
  expect(frameTimes(output)).toHaveLength(25 * seconds);
  expect(soundOf(output).length / 48_000).toBeCloseTo(seconds, 0);
});

test('a stream of one reordered frame a second keeps its length', async () => {
  const args = ['-x264-params', 'bframes=7:b-adapt=0:scenecut=0'];
  const source = makeClip({ ...STREAM, seconds: 41, fps: 1, audio: null, args });
  expect(probe(await app.stamp(source, [])).seconds).toBeCloseTo(41, 1);
});

test('a stream with sound keeps its length across a wrap', async () => {
  const source = makeClip({ ...STREAM, args: ['-output_ts_offset', WRAP / 90_000 - 3] });
  const output = await app.stamp(source, []);
  expect(frameTimes(output)).toHaveLength(75);
  expect(soundOf(output).length / 48_000).toBeCloseTo(3, 0.8);
});

test('a piece from the middle of a stream has its sound, and the time in its name moves on to its key frame', async () => {
  const bytes = readFileSync(makeClip({ ...STREAM, seconds: 6, args: ['-g', 75, '-sc_threshold', 0] }));
  const source = scratch('20240305_230700.ts');
  writeFileSync(source, bytes.subarray(188 * Math.floor(bytes.length / 188 / 4), Math.floor(bytes.length * 0.9)));
  const { capture, durationMs } = await inspect(source);
  expect(toIso(capture.moment)).toMatch(/^2024-03-05T23:07:01/);
  expect(durationMs).toBeGreaterThan(2000);
  expect(durationMs).toBeLessThan(2700);
  const output = await app.stamp(source, []);
  expect(Math.abs(soundOf(output).length / 48 - durationMs)).toBeLessThan(500);
});

test.each([
  [3, 1],
  [3, 3],
  [1, 3],
])('recordings joined end to end are refused, not cut short: %i s and %i s', async (first, seconds) => {
  const source = makeClip({ ...STREAM, seconds: first, audio: null });
  appendFileSync(source, readFileSync(makeClip({ ...STREAM, seconds, audio: null })));
  await expect(app.stamp(source, [])).rejects.toMatchObject({ problem: { code: 'unsupported-format' } });
});

test('parts that overlap by two frames play as one', async () => {
  const part = (start) => makeClip({ ...STREAM, seconds: 1, audio: null, args: ['-output_ts_offset', start] });
  const source = part(10);
  appendFileSync(source, readFileSync(part(10.92)));
  expect(probe(await app.stamp(source, [])).seconds).toBeCloseTo(1.92, 2);
});

const wrapped = (order) => ['-crf', 8, '-flags', '+ildct+ilme', '-x264-params', `${order}=1:open-gop=1:keyint=6`];
const PICTURE = { name: 'clip.m2ts', size: '320x240', seconds: 0.6, audio: null };

test.each(['tff', 'bff'])('a moving interlaced picture loses its combing: %s', async (order) => {
  const moving = { ...PICTURE, picture: 'testsrc2', fps: 50 };
  const scroll = 'scroll=h=0.02';
  const source = makeClip({ ...moving, args: ['-vf', `${scroll},interlace=${order}:lowpass=0`, ...wrapped(order)] });
  const topFields = `${scroll},select=${order === 'tff' ? 'not(mod(n\\,2))' : 'mod(n\\,2)'}`;
  const truth = luma(makeClip({ ...moving, args: ['-crf', 0] }), topFields);
  expect(meanDifference(luma(await app.stamp(source, [])), truth)).toBeLessThan(
    meanDifference(luma(source), truth) / 3,
  );
});

test.each([
  ['still lines', "geq=lum='60+120*mod(Y,2)':cb=128:cr=128"],
  ['a moving progressive picture', 'scroll=h=0.02,drawgrid=w=20:h=7:c=white'],
])('an interlaced stream keeps the detail of %s', async (_, filter) => {
  const clip = (args) => makeClip({ ...PICTURE, fps: 25, args: ['-vf', filter, ...args] });
  const [source, control] = [clip(wrapped('tff')), clip(['-crf', 8])];
  const loss = async (file) => {
    const later = 'select=gt(n\\,0)';
    return meanDifference(luma(await app.stamp(file, []), later), luma(file, later));
  };
  expect(await loss(source)).toBeLessThan((await loss(control)) + 0.5);
});

test.each([
  [0x04, '+02:00', '+02:00'],
  [0x27, '-03:30', '-03:30'],
  [0x44, '+02:00 DST', ''],
  [0xff, '-15:30 DST', ''],
])("AVCHD's date with the zone byte %i is read and exported", async (zoneByte, written, zone) => {
  const source = makeFieldPairs({ frames: 4, zoneByte });
  expect(tagsOf(source)).toMatchObject({ DateTimeOriginal: `2014:07:20 12:42:10${written}` });
  const { capture } = await inspect(source);
  expect([toIso(capture.moment), capture.source]).toEqual([`2014-07-20T12:42:10${zone}`, 'embedded']);
  const output = await app.stamp(source, []);
  expect((await inspect(output)).capture).toEqual(capture);
  expect(tagsOf(output).Make).toBe('Sony');
});
