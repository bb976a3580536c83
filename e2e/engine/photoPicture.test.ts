import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sourceFile, startEngine } from '../support/engine';
import { makePhoto, plainStamp } from '../support/fixtures';
import { maxDifference, meanDifference, pixels, readStamp } from '../support/readers';
import { run, scratch } from '../support/tools';

let host;
beforeAll(async () => void (host = await startEngine()));
afterAll(() => host.close());

async function exported(source, name, job = {}) {
  const output = scratch(name);
  await host.render({ sources: [source], output, ...job });
  return output;
}
const describePicture = (file) => run('identify', '-format', '%m %wx%h', file).toString();

function drawn(name, ...steps) {
  const file = scratch(name);
  run('convert', ...steps, file);
  return file;
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])('a JPEG in orientation %i comes out upright', async (orientation) => {
  const source = makePhoto({ size: '240x160', tags: { 'Orientation#': orientation } });
  const output = await exported(source, 'out.png');
  expect(describePicture(output)).toBe(orientation < 5 ? 'PNG 240x160' : 'PNG 160x240');
  expect(meanDifference(pixels(output), pixels(source))).toBeLessThan(1);
});

test('a turned PNG is turned once, and loses nothing', async () => {
  const source = makePhoto({ name: 'in.png', size: '240x160', tags: { 'Orientation#': 6 } });
  const upright = run('convert', source, '-rotate', 90, '-depth', 8, 'rgb:-');
  expect(maxDifference(pixels(await exported(source, 'out.png')), upright)).toBe(0);
});

test('a turned photo is scaled by its short side and stamped upright', async () => {
  const source = makePhoto({ picture: 'smptebars', size: '1600x1000', tags: { 'Orientation#': 6 } });
  const job = { edit: { overlays: [plainStamp({ sizePt: 60 })] }, export: { resolution: '720p' } };
  const output = await exported(source, 'out.jpg', job);
  expect(describePicture(output)).toBe('JPEG 720x1152');
  expect(readStamp(output, 0, '100%x8%')).toContain('2024-03-05 14:07:00');
});

test('lines too fine for the smaller size become an even grey', async () => {
  const source = drawn('lines.png', '-size', '3100x3100', 'pattern:vertical2');
  const output = await exported(source, 'out.png', { export: { resolution: '720p' } });
  const row = pixels(output, '-crop', '700x1+10+360');
  expect(Math.max(...row) - Math.min(...row)).toBeLessThan(16);
});

test('a scaled JPEG is sharp and in place, though its size is no multiple of eight', async () => {
  const source = drawn(
    'in.jpg',
    '-seed',
    1,
    '-size',
    '2052x1541',
    'xc:gray',
    '+noise',
    'Random',
    '-blur',
    '0x2',
    '-colorspace',
    'Gray',
    '-normalize',
  );
  const output = await exported(source, 'out.png', { export: { resolution: '720p' } });
  expect(meanDifference(pixels(output), pixels(source, '-filter', 'Lanczos', '-resize', '959x720!'))).toBeLessThan(1);
});

test('transparency stays in a PNG and lies on white in a JPEG', async () => {
  const source = drawn('in.png', '-size', '32x32', 'xc:none', 'xc:rgba(255,0,0,0.6)', '+append');
  const rgba = (file, x) => [...run('convert', file, '-crop', `1x1+${x}+16`, '-depth', 8, 'rgba:-')];
  const [png, jpeg] = [await exported(source, 'out.png'), await exported(source, 'out.jpg')];
  expect([rgba(png, 8)[3], rgba(png, 56)]).toEqual([0, [255, 0, 0, 153]]);
  expect(maxDifference([...rgba(jpeg, 8), ...rgba(jpeg, 56)], [255, 255, 255, 255, 255, 102, 102, 255])).toBeLessThan(
    3,
  );
});

test.each([
  ['progressive', ['-interlace', 'JPEG']],
  ['grey', ['-colorspace', 'Gray', '-sampling-factor', '2x2']],
  ['4:2:2', ['-sampling-factor', '2x1']],
  ['4:4:4 at quality 100', ['-sampling-factor', '1x1', '-quality', 100]],
])('a %s JPEG of an odd size opens', async (_, steps) => {
  const source = drawn('in.jpg', 'rose:', '-resize', '201x133!', ...steps);
  expect(meanDifference(pixels(await exported(source, 'out.png')), pixels(source))).toBeLessThan(1);
});

test('a preview is upright, fits its bounds and is never enlarged', async () => {
  const uri = makePhoto({ size: '600x400', tags: { 'Orientation#': 8 } });
  const preview = (side) => host.engine.frame({ uri, atMs: 0, within: { width: side, height: side } });
  expect(await host.engine.inspect(await sourceFile(uri))).toMatchObject({ kind: 'image', width: 400, height: 600 });
  expect(await preview(300)).toMatchObject({
    width: 200,
    height: 300,
    uri: expect.stringMatching(/^data:image\/jpeg/),
  });
  expect(await preview(3000)).toMatchObject({ width: 400, height: 600 });
});

test('an export is the same after a preview of its photo, or of another', async () => {
  const [source, other] = [makePhoto({ size: '600x400' }), makePhoto({ size: '400x600' })];
  const job = { edit: { overlays: [plainStamp()] } };
  const alone = readFileSync(await exported(source, 'out.jpg', job));
  for (const uri of [source, source, other]) {
    await host.engine.frame({ uri, atMs: 0, within: { width: 300, height: 300 } });
    expect(readFileSync(await exported(source, 'out.jpg', job)).equals(alone)).toBe(true);
  }
});
