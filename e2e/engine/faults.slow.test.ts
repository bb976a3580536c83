import { appendFileSync } from 'node:fs';
import { choosePaths, parseJobFile, selfTestVerdict } from '@video-stamp/model';
import { describe, expect, test } from 'vitest';
import { sourceFile } from '../support/engine';
import { engineWith, expectFailure, expectSamePictures, recoding, type Fault } from '../support/faults';
import { BT709, makeClip, makePhoto } from '../support/fixtures';
import { frameOf, meanDifference, pixels, probe } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const clip = (options = {}) => makeClip({ size: '328x180', args: BT709, ...options });

test.for<Fault>([
  { kind: 'refusal' },
  { kind: 'error', fromSecond: 0.5 },
  { kind: 'stall' },
  { kind: 'flushStall' },
  { kind: 'decoderStall' },
  { kind: 'decoderError' },
  { kind: 'blackDecoder' },
  { kind: 'grey' },
  { kind: 'colourless' },
  { kind: 'frozen' },
  { kind: 'shifted' },
  { kind: 'black', fromSecond: 3 },
  { kind: 'frozen', fromSecond: 1 },
])('%j ends in a right file', async (fault) => {
  const { render } = await engineWith(fault);
  const source = clip({ seconds: 5, fps: 10 });
  expectSamePictures((await render(recoding(source))).outputUri, source);
});

test.for(['frozen', 'black'] as const)('%s pictures long after the last key frame are noticed', async (kind) => {
  const { render } = await engineWith({ kind, fromSecond: 18 });
  const source = clip({ seconds: 23, fps: 5 });
  expectSamePictures((await render(recoding(source))).outputUri, source);
});

test('planes that come out grey are read through a canvas', async () => {
  const { render, engine } = await engineWith({ kind: 'greyPlanes' });
  const source = clip();
  const { outputUri } = await render(recoding(source));
  expect(meanDifference(pixels(frameOf(outputUri, 'last')), pixels(frameOf(source, 'last')))).toBeLessThan(8);
  expect(choosePaths(await engine.selfTest({})).pixels).toBe('canvas');
});

test.for([
  ['refusal', 'encoder-failed'],
  ['black', 'output-check-failed'],
  ['stall', 'codec-stalled'],
] as const)('%s in every encoder ends in a clear failure', async ([kind, code]) => {
  const { render } = await engineWith({ kind, where: 'always' });
  const job = recoding(clip());
  await expectFailure(render(job), job.output, { code });
});

test('planes with padded rows are read as they are', async () => {
  const { render } = await engineWith({ kind: 'paddedPlanes' });
  const source = clip();
  expectSamePictures((await render(recoding(source))).outputUri, source);
});

test.for([
  ['deadCanvas', 'a canvas draws nothing'],
  ['emptyBitmap', 'the photo could not be drawn'],
] as const)('%s saves no black photo or slideshow', async ([kind, detail]) => {
  const { render } = await engineWith({ kind });
  const photo = makePhoto();
  const jobs = [
    { sources: [photo], output: scratch('out.png') },
    { sources: [photo, photo], output: scratch('out.mp4'), slideshow: { aspect: 'r16_9' } },
  ];
  for (const job of jobs)
    await expectFailure(render(job), job.output, { code: 'output-check-failed', values: { detail } });
});

test('a JPEG is decoded if the thread that rewrites its blocks does not start', async () => {
  const { render } = await engineWith({ kind: 'deadThread' });
  // So large that the thread fails while the file is still being read.
  const [photo, output] = [makePhoto({ size: '2400x1600', picture: 'mandelbrot' }), scratch('out.jpg')];
  appendFileSync(photo, Buffer.alloc(20e6));
  await render({ sources: [photo], output });
  expect(meanDifference(pixels(output), pixels(photo))).toBeLessThan(3);
});

test('a sound decoder that gives silence saves no silent file', async () => {
  const { render } = await engineWith({ kind: 'silentDecoder' });
  const job = { sources: [clip()], output: scratch('out.mp4'), edit: { speed: 1.5 } };
  await expectFailure(render(job), job.output, { code: 'output-check-failed' });
});

test('a long export fails in its first frames', async () => {
  const { render } = await engineWith({ kind: 'black', where: 'always' });
  const job = recoding(clip({ seconds: 60, audio: null, size: '160x96' }));
  const progress = [0];
  await expectFailure(render(job, { onProgress: (share) => progress.push(share) }), job.output, {
    code: 'output-check-failed',
  });
  expect(Math.max(...progress)).toBeLessThan(0.05);
});

test.for(['refusal', 'black'] as const)('%s above 720p lowers the resolution only with consent', async (kind) => {
  const { render } = await engineWith({ kind, where: 'above720p' });
  const source = clip({ size: '1920x1080', seconds: 0.2, rotation: 90 });
  const job = recoding(source);
  const values = { width: 720, height: 1280 };
  await expectFailure(render(job), job.output, { code: 'needs-lower-resolution', values });
  const { notices } = await render({ ...job, allowLowerResolution: true });
  expect(notices).toEqual([{ code: 'scaled-to-encoder', values }]);
  expectSamePictures(job.output, source, values);
});

test.for(['black', 'flushStall'] as const)('a slideshow gets past %s', async (kind) => {
  const { render } = await engineWith({ kind });
  const [photo, output] = [makePhoto({ size: '1920x1080' }), scratch('out.mp4')];
  await render({ sources: [photo, photo], output, slideshow: { aspect: 'r16_9' } });
  expect(probe(output)).toMatchObject({ width: 1920, height: 1080 });
  expect(meanDifference(pixels(frameOf(output, 'last')), pixels(photo))).toBeLessThan(4);
});

test.for([
  [{ kind: 'black' }, 'workarounds', { encoder: 'software' }],
  [{ kind: 'silence' }, 'workarounds', { softwareSound: true }],
  [{ kind: 'refusal', where: 'always' }, 'faulty', {}],
] as const)('the self-test finds %j', async ([fault, verdict, paths]) => {
  const report = await (await engineWith(fault)).engine.selfTest({});
  expect(selfTestVerdict(report)).toBe(verdict);
  expect(choosePaths(report)).toMatchObject(paths);
});

describe('with an encoder that crops', () => {
  const android = useEngine({ host: 'webview-android' });
  // Frames pass through a canvas here, which changes strong colours.
  const args = ['-vf', 'hue=s=0', ...BT709];

  test("the self-test's paths give the full size", async () => {
    const paths = choosePaths(await android.engine.selfTest({}));
    expect(paths).toEqual({ pixels: 'planes', encoder: 'aligned' });
    const source = clip({ size: '426x238', args });
    const { output, ...job } = parseJobFile(recoding(source), 0);
    const files = { sources: [await sourceFile(source)], output: { uri: output, format: 'mp4' } };
    await android.engine.render({ ...job, ...files, paths, allowModified: false });
    expectSamePictures(output, source);
  });

  test('a picture that is scaled too keeps its edges', async () => {
    const source = clip({ size: '1440x1000', seconds: 0.2, args });
    const { outputUri } = await android.render(recoding(source, { export: { resolution: '720p' } }));
    const { width, height } = probe(outputUri);
    expect([Math.abs(width - 1037), height]).toEqual([1, 720]);
    expectSamePictures(outputUri, source, { width, height });
  });
});

describe('with no fault', () => {
  const app = useEngine();

  test('the self-test finds nothing', async () => {
    expect(selfTestVerdict(await app.engine.selfTest({}))).toBe('good');
  });

  test('a black photo is saved, with no mark from the check', async () => {
    const sources = [makePhoto({ picture: 'color=c=black', size: '64x48' })];
    const { outputUri } = await app.render({ sources, output: scratch('out.png') });
    expect(ffmpeg('-i', outputUri, '-pix_fmt', 'rgb24', '-f', 'rawvideo', '-')).toEqual(Buffer.alloc(64 * 48 * 3));
  });

  test.for([
    ['black', 'null', 'volume=0'],
    ['noise', 'geq=random(1)*255:random(2)*255:random(3)*255', 'aeval=random(0)-0.5'],
    ['stripes', 'geq=255*mod(X\\,2):128:128', 'aeval=sin(2*PI*22000*t)'],
    ['flashes', 'geq=255*mod(N\\,2):128:128', 'aeval=0.5'],
  ])('%s passes at low quality', async ([, picture, sound]) => {
    const args = ['-vf', picture, '-af', sound, ...BT709];
    const options = { name: 'clip.mov', picture: 'color=c=black', size: '1400x800', fps: 4, audio: 'pcm_s16le' };
    const source = makeClip({ ...options, seconds: 3, args });
    const { outputUri, notices } = await app.render(
      recoding(source, { export: { quality: 'low', resolution: '720p' } }),
    );
    expect(notices).toEqual([]);
    // A false alarm would have ended in the padded or the software encoder, or in a failure.
    expect(probe(outputUri)).toMatchObject({ height: 720, video: { profile: 'High' } });
  });
});
