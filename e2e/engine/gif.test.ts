import { readFileSync, existsSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { sourceFile } from '../support/engine';
import { plainStamp } from '../support/fixtures';
import { gifFacts, gifFrame, gifPixels, makeGif } from '../support/gifs';
import { maxDifference, meanDifference, pixels, readStamp, tagsOf } from '../support/readers';
import { ffmpeg, run, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const running = useEngine();

async function edited(source, edit, { name = 'out.gif', ...job } = {}) {
  const output = scratch(name);
  await running.render({ sources: [source], output, edit, ...job });
  return output;
}

function written(bytes, name = 'made.gif') {
  const file = scratch(name);
  writeFileSync(file, bytes);
  return file;
}

function converted(...args) {
  const file = scratch('made.gif');
  run('convert', ...args, file);
  return file;
}

const inspect = async (file) => running.engine.inspect(await sourceFile(file));
const LOWER_HALF = ['-gravity', 'South', '-crop', '100%x50%+0+0'];
const clock = (style = {}) => plainStamp({ running: true, ...style });

test('a cut keeps its frames exactly, with their delays and the loop count', async () => {
  const source = makeGif({ frames: 32, delays: [4, 0, 25], args: ['-O3', '--loopcount=3', '--interlace'] });
  const output = await edited(source, { frames: { first: 10, last: 30 } });
  expect(gifFacts(output)).toEqual({ ...gifFacts(source), delays: gifFacts(source).delays.slice(9, 30) });
  expect(gifFacts(output).loop).toBe('count 3');
  expect(gifPixels(output).equals(gifPixels(source, '-delete', '0-8,30,31'))).toBe(true);
});

test.each([90, 180, 270])('a turn by %i and a crop move pixels and change none', async (rotation) => {
  const source = makeGif({ size: '80x40', frames: 4, args: ['-O2'] });
  const output = await edited(source, { rotation, crop: { x: 0.5, y: 0, w: 0.5, h: 0.5 } });
  const steps = ['-rotate', rotation, '+repage', '-gravity', 'NorthEast', '-crop', '50%x50%+0+0'];
  expect(gifPixels(output).equals(gifPixels(source, ...steps))).toBe(true);
});

test('a running clock follows the delays through a trim, and leaves the rest and the size alone', async () => {
  const source = makeGif({ size: '480x360', frames: 4, delays: [200, 300, 90, 10] });
  const output = await edited(source, { overlays: [clock()], frames: { first: 2, last: 4 } });
  const read = [0, 1, 2].map((index) => /14:07:\d\d/.exec(readStamp(gifFrame(output, index)))?.[0]);
  expect(read).toEqual(['14:07:02', '14:07:05', '14:07:06']);
  expect(gifPixels(output, ...LOWER_HALF).equals(gifPixels(source, '-delete', 0, ...LOWER_HALF))).toBe(true);
  expect(statSync(output).size).toBeLessThan(1.2 * statSync(source).size);
});

test('over transparent ground, no old clock shows through a new one', async () => {
  const dot = ['-size', '320x240', 'xc:none', '+antialias', '-fill', 'red', '-draw', 'circle 99,180 99,200'];
  const source = converted('-delay', 100, '-dispose', 'None', ...dot, '-duplicate', 2);
  const overlays = [clock({ boxColor: undefined })];
  const all = await edited(source, { overlays });
  const last = await edited(source, { overlays, frames: { first: 3, last: 3 } });
  const mask = (file, index) => pixels(gifFrame(file, index), '-alpha', 'extract');
  expect(maxDifference(mask(all, 2), mask(last, 0))).toBe(0);
  expect(maxDifference(mask(all, 2), mask(all, 1))).toBe(255);
});

test('a stamp keeps its colour on a full palette that has nothing like it', async () => {
  const source = scratch('ramp.gif');
  const ramp = 'color=s=320x256:r=2:d=1,format=gbrp,geq=r=Y:g=0:b=64,split[a][b]';
  const full = '[a]palettegen=reserve_transparent=0[p];[b][p]paletteuse=dither=none';
  ffmpeg('-filter_complex', `${ramp};${full}`, '-gifflags', 0, source);
  expect(Number(run('identify', '-format', '%k', `${source}[0]`))).toBe(256);
  const overlays = [plainStamp({ color: '#00ff00' })];
  const [output, still] = [await edited(source, { overlays }), await edited(source, { overlays }, { name: 'a.png' })];
  for (const frame of [gifFrame(output, 0), gifFrame(output, 1)]) {
    expect(maxDifference(pixels(frame), pixels(still))).toBeLessThan(36);
    expect(maxDifference(pixels(frame, ...LOWER_HALF), pixels(still, ...LOWER_HALF))).toBeLessThanOrEqual(2);
  }
});

test('a watermark grid and a lower resolution look as they do on a still', async () => {
  const source = makeGif({ size: '800x760', frames: 2 });
  const edit = { overlays: [{ kind: 'watermark', text: 'Site', opacity: 0.4, repeat: 'grid' }] };
  const job = { export: { resolution: '720p' } };
  const [output, still] = [await edited(source, edit, job), await edited(source, edit, { ...job, name: 'a.png' })];
  expect(gifFacts(output)).toMatchObject({ width: 758, height: 720 });
  expect(meanDifference(pixels(gifFrame(output)), pixels(still))).toBeLessThan(1.5);
});

test('a blur background blurs what is behind the mark, and nothing else', async () => {
  const source = makeGif({
    picture: 'color=c=black,geq=lum=255*mod(floor(X/2)\\,2):cb=128:cr=128',
    size: '320x360',
    frames: 2,
  });
  const design = { background: 'blur', layers: [{ kind: 'text', text: 'I     I', size: 0.2 }] };
  const output = await edited(source, { overlays: [{ kind: 'watermark', anchor: 4, opacity: 1, scale: 0.5, design }] });
  const behind = pixels(gifFrame(output, 1), '-crop', '20x10+150+175');
  expect(Math.max(...behind) - Math.min(...behind)).toBeLessThan(30);
  const edge = ['-crop', '40x360+0+0'];
  expect(gifPixels(output, ...edge).equals(gifPixels(source, ...edge))).toBe(true);
});

test('a grainy GIF, most of whose codes are copied, keeps its picture away from the stamp', async () => {
  const source = makeGif({ picture: 'testsrc2,noise=alls=30:allf=t', size: '240x200', frames: 3 });
  const output = await edited(source, { overlays: [clock({ color: '#ffff00' })] });
  const last = (file) => pixels(gifFrame(file, 2), ...LOWER_HALF);
  expect(meanDifference(last(output), last(source))).toBeLessThan(0.1);
});

test('a grainy GIF whose last frame is plain starts again with whole frames, and loses none', async () => {
  const grainy = makeGif({ picture: 'testsrc2,noise=alls=30:allf=t', size: '240x200', frames: 3 });
  const dot = converted('-size', '240x200', 'xc:none', '+antialias', '-fill', 'red', '-draw', 'circle 99,150 99,160');
  const source = written(run('gifsicle', '--disposal=asis', grainy, dot));
  for (const rotation of [0, 180]) {
    const output = await edited(source, { rotation, overlays: [clock()] });
    const last = (file, ...steps) => pixels(gifFrame(file, 3), ...steps, ...LOWER_HALF);
    expect(meanDifference(last(output), last(source, '-rotate', rotation))).toBeLessThan(0.1);
  }
});

test('a lossy GIF of 128 colours keeps its size, and its picture between overlays at both ends', async () => {
  const args = ['-O3', '--lossy=80', '--colors=128'];
  const source = makeGif({ picture: 'testsrc2,noise=alls=60:allf=t', size: '320x1200', frames: 2, args });
  const output = await edited(source, { overlays: [clock(), { kind: 'watermark', text: 'Site', anchor: 8 }] });
  const [between, bottom] = ['320x900+0+150', '320x150+0+1050'].map((part) => ['-crop', part]);
  expect(gifPixels(output, ...between).equals(gifPixels(source, ...between))).toBe(true);
  expect(gifPixels(output, ...bottom).equals(gifPixels(source, ...bottom))).toBe(false);
  expect(statSync(output).size).toBeLessThan(1.15 * statSync(source).size);
});

test('the capture time comes from XMP and goes on with the trim, and other notes are dropped', async () => {
  const source = makeGif({ frames: 4, delays: [150] });
  run('exiftool', '-overwrite_original', '-Comment=private words', source);
  run('exiftool', '-overwrite_original', '-XMP:DateTimeOriginal=2024:03:05 23:07:00+09:00', '-XMP:Creator=Ann', source);
  const edit = { frames: { first: 3, last: 4 } };
  const output = await edited(source, edit);
  expect(tagsOf(output).Comment).toContain('capture-time=2024-03-05T23:07:03+09:00');
  expect(readFileSync(output, 'latin1')).not.toMatch(/private words|xmpmeta/);
  const moment = { wallMs: Date.UTC(2024, 2, 5, 23, 7, 3) };
  expect((await inspect(output)).capture).toMatchObject({ source: 'embedded', moment });
  expect(tagsOf(await edited(source, edit, { name: 'a.jpg' })).DateTimeOriginal).toBe('2024:03:05 23:07:03');
});

test('a preview is the frame that was asked for, in any order, with no trailer in the file', async () => {
  const source = makeGif({ frames: 6, delays: [0], args: ['-O2'] });
  const uri = written(readFileSync(source).subarray(0, -1));
  for (const frameIndex of [3, 4, 1]) {
    const picture = await running.engine.frame({ uri, atMs: 0, frameIndex, within: { width: 999, height: 999 } });
    const png = written(Buffer.from(picture.uri.split(',')[1], 'base64'), 'frame.png');
    expect(maxDifference(pixels(png), pixels(gifFrame(source, frameIndex)))).toBe(0);
  }
});

/** A GIF with a screen of `side` pixels each way, and one pixel in each frame. */
function dots(side, frames) {
  const head = Buffer.from('47494638396100000000800000000000ffffff', 'hex');
  for (const at of [6, 8]) head.writeUInt16LE(side, at);
  return written(Buffer.concat([head, Buffer.from('2c0000000001000100000202440100'.repeat(frames) + '3b', 'hex')]));
}

test('what is past a limit or cut short is refused', async () => {
  const [heavy, short] = [dots(1, 1), dots(1, 2)];
  truncateSync(heavy, 50e6 + 1);
  truncateSync(short, statSync(short).size - 4);
  const files = [heavy, dots(1, 1001), dots(4097, 1), dots(4096, 126), short];
  const codes = await Promise.all(files.map((file) => inspect(file).catch((error) => error.problem.code)));
  expect(codes).toEqual([
    'gif-too-large',
    'gif-too-large',
    'gif-too-many-pixels',
    'gif-too-many-pixels',
    'damaged-file',
  ]);
  expect((await inspect(dots(1, 1000))).delaysMs).toHaveLength(1000);
});

test('Cancel is heard while frames are being made, and leaves no file', async () => {
  const [controller, output] = [new AbortController(), scratch('out.gif')];
  const job = { sources: [dots(1400, 1000)], output, export: { resolution: '720p' } };
  const options = { signal: controller.signal, onProgress: (done) => done > 0 && controller.abort() };
  await expect(running.render(job, options)).rejects.toMatchObject({ problem: { code: 'cancelled' } });
  expect(existsSync(output)).toBe(false);
});
