import { appendFileSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sourceFile } from '../support/engine';
import { makePhoto, plainStamp } from '../support/fixtures';
import { drawn, iccProfile, tagged } from '../support/photoFixtures';
import { maxDifference, meanDifference, pixels, readStamp, tagsOf } from '../support/readers';
import { ffmpeg, run, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const host = useEngine();

const scene = (size: string, ...steps) =>
  drawn('in.jpg', ['-seed', 1, '-size', size, 'plasma:fractal', '-attenuate', 0.5, '+noise', 'Gaussian', ...steps]);
const patch = (colour: string) => drawn('mark.png', ['-size', '40x30', `xc:${colour}`], 'PNG32:');
const mark = (imageUri: string, layer = {}) => ({
  kind: 'watermark',
  imageUri,
  anchor: 0,
  scale: 0.3,
  opacity: 1,
  ...layer,
});
const asJpeg = (source: string, overlays: object[], job = {}) =>
  host.stamp(source, overlays, { name: 'out.jpg', ...job });
const asPng = (source: string, overlays: object[]) => host.stamp(source, overlays, { name: 'out.png' });
const lowerHalf = (file: string) => pixels(file, '+repage', '-gravity', 'South', '-crop', '100%x45%+0+0');
const qualityOf = (file: string) => Number(run('identify', '-regard-warnings', '-format', '%Q', file));

function fileOf(bytes: Uint8Array) {
  const file = scratch('in.jpg');
  writeFileSync(file, bytes);
  return file;
}

const red = patch('#d02818');
const withRestarts = fileOf(ffmpeg('-i', scene('203x157'), '-q:v', 2, '-threads', 4, '-slices', 4, '-f', 'mjpeg', '-'));

test('away from its overlays, a JPEG keeps every pixel', async () => {
  const cases = fc.record({
    width: fc.integer({ min: 120, max: 200 }),
    height: fc.integer({ min: 140, max: 300 }),
    sampling: fc.constantFrom('1x1', '2x1', '1x2', '2x2'),
    quality: fc.constantFrom(82, 95, 100),
    optimised: fc.boolean(),
    opacity: fc.constantFrom(0.4, 1),
    anchor: fc.constantFrom(0, 1, 2),
  });
  for (const each of fc.sample(cases, { seed: 1, numRuns: 12 })) {
    const { width, height, sampling, quality, optimised, ...layer } = each;
    const coding = ['-sampling-factor', sampling, '-quality', quality, '-define', `jpeg:optimize-coding=${optimised}`];
    const [source, overlays] = [scene(`${width}x${height}`, ...coding), [mark(red, layer)]];
    const output = await asJpeg(source, overlays);
    expect(qualityOf(output)).toBe(quality);
    expect(maxDifference(lowerHalf(output), lowerHalf(source)), JSON.stringify(each)).toBe(0);
    const expected = pixels(await asPng(source, overlays));
    expect(meanDifference(pixels(output), expected)).toBeLessThan(meanDifference(pixels(source), expected) / 4);
  }
});

test('so does one with restart markers', async () => {
  expect(readFileSync(withRestarts).includes(Buffer.from([0xff, 0xd1]))).toBe(true);
  expect(maxDifference(lowerHalf(await asJpeg(withRestarts, [mark(red)])), lowerHalf(withRestarts))).toBe(0);
});

test('a flat picture, whose tables lack the codes for lettering, takes a stamp', async () => {
  const source = drawn('in.jpg', ['-size', '800x600', 'xc:#3060a0', '-quality', 85]);
  const output = await asJpeg(source, [plainStamp()]);
  expect([qualityOf(output), readStamp(output)]).toEqual([85, expect.stringContaining('2024-03-05 14:07:00')]);
});

test.each([2, 3, 4, 5, 6, 7, 8])('a JPEG in orientation %i is set upright without loss', async (orientation) => {
  // Only a side that is not mirrored may end inside a unit.
  const size = { 2: '176x133', 4: '171x144', 5: '171x133', 6: '171x144', 8: '176x133' }[orientation] ?? '176x144';
  const coding = ['-quality', 96, '-sampling-factor', orientation % 2 ? '2x1' : '2x2'];
  const source = tagged(scene(size, ...coding), { 'Orientation#': orientation });
  const output = await asJpeg(source, [mark(red)]);
  expect([qualityOf(output), tagsOf(output).Orientation]).toEqual([96, 1]);
  // A decoder rounds rows and columns differently.
  expect(maxDifference(lowerHalf(output), lowerHalf(source))).toBeLessThan(5);
  expect(meanDifference(pixels(output), pixels(await asPng(source, [mark(red)])))).toBeLessThan(1);
});

test.each([
  [2, '168x133', '2x2'],
  [3, '176x136', '2x2'],
  [4, '171x136', '1x2'],
  [6, '176x136', '2x2'],
  [7, '168x144', '2x1'],
  [8, '168x133', '2x2'],
])('in orientation %i, %s moves by half a unit and keeps its luma', async (orientation, size, sampling) => {
  const source = tagged(scene(size, '-quality', 96, '-sampling-factor', sampling), { 'Orientation#': orientation });
  const output = await asJpeg(source, [mark(red)]);
  expect([qualityOf(output), tagsOf(output).Orientation]).toEqual([96, 1]);
  const luma = (file) =>
    run(
      'convert',
      '-colorspace',
      'YCbCr',
      file,
      '-auto-orient',
      '+repage',
      '-crop',
      '+0+80',
      '-channel',
      'R',
      '-separate',
      'gray:-',
    );
  expect(maxDifference(luma(output), luma(source))).toBeLessThan(3);
  // Its chroma is rounded once more, as in any copy that is encoded afresh.
  const afresh = drawn('afresh.jpg', [source, '-auto-orient', '-quality', 96]);
  const errorOf = (file, measure) => measure(lowerHalf(file), lowerHalf(source));
  expect(errorOf(output, meanDifference)).toBeLessThan(errorOf(afresh, meanDifference));
  expect(errorOf(output, maxDifference)).toBeLessThan(1.5 * errorOf(afresh, maxDifference));
  expect(meanDifference(pixels(output), pixels(await asPng(source, [mark(red)])))).toBeLessThan(2.5);
});

test.each([
  ['medium', 85, 1, '403x307', 96],
  ['low', 70, 1, '403x307', 100],
  ['medium', 85, 1, '403x307', 87],
  ['low', 70, 3, '400x304', 92],
  ['medium', 85, 6, '400x296', 96],
])(
  'at %s quality, rounded blocks are as good and as small as quality %i afresh (%i, %s, %i)',
  async (quality, number, orientation, size, from) => {
    const source = tagged(scene(size, '-quality', from, '-sampling-factor', '2x2'), { 'Orientation#': orientation });
    const output = await asJpeg(source, [mark(red)], { export: { quality } });
    const exact = await asPng(source, [mark(red)]);
    const afresh = drawn('afresh.jpg', [exact, '-quality', number, '-sampling-factor', '2x2']);
    const errorOf = (file) => meanDifference(pixels(file), pixels(exact));
    expect(qualityOf(output)).toBe(number);
    expect(errorOf(output)).toBeLessThan(1.03 * errorOf(afresh));
    // Ours has EXIF, and tables that name every symbol.
    expect(readFileSync(output).length).toBeLessThan(1.02 * readFileSync(afresh).length + 600);
  },
);

test.each([80, 85])('a JPEG of quality %i is the same at medium as at high', async (from) => {
  const source = scene('403x307', '-quality', from, '-sampling-factor', '2x2');
  const at = async (quality) => readFileSync(await asJpeg(source, [mark(red)], { export: { quality } }));
  expect((await at('medium')).equals(await at('high'))).toBe(true);
});

test('a JPEG that is saved in many pieces keeps every pixel', async () => {
  const source = scene('90x2100', '-quality', 95, '-sampling-factor', '2x2');
  expect(maxDifference(lowerHalf(await asJpeg(source, [mark(red)])), lowerHalf(source))).toBe(0);
});

test.each([
  ['is coarse', ['-quality', 60], 1],
  ['is progressive', ['-quality', 97, '-interlace', 'JPEG'], 1],
  ['would start inside a block once it is turned', ['-quality', 97, '-sampling-factor', '2x2'], 6],
  ['is grey, under a coloured mark', ['-quality', 97, '-colorspace', 'Gray'], 1],
])('a JPEG that %s is encoded afresh', async (_, steps, orientation) => {
  const source = tagged(scene('200x150', '-blur', '0x2', ...steps), { 'Orientation#': orientation });
  const output = await asJpeg(source, [mark(red)]);
  expect(qualityOf(output)).toBe(92);
  expect(meanDifference(pixels(output), pixels(await asPng(source, [mark(red)])))).toBeLessThan(3);
});

test('a grey JPEG keeps its pixels under a white mark', async () => {
  const source = scene('203x157', '-colorspace', 'Gray', '-sampling-factor', '2x2');
  const output = await asJpeg(source, [mark(patch('white'))]);
  expect(maxDifference(lowerHalf(output), lowerHalf(source))).toBe(0);
  expect(Math.min(...pixels(output, '-crop', '8x8+24+16'))).toBeGreaterThan(250);
});

test.each([
  ['a filter', { edit: { filters: [{ name: 'mono', intensity: 1 }] } }, 92],
  ['a blur', { edit: { blurs: [{ shape: 'rect', rect: { x: 0, y: 0, w: 0.5, h: 1 }, radius: 50 }] } }, 92],
  ['a half turn', { edit: { rotation: 180 } }, 92],
  ['a crop', { edit: { crop: { x: 0, y: 0, w: 1, h: 0.5 } } }, 92],
  ['medium quality', { export: { quality: 'medium' } }, 85],
])('%s is not lost', async (_, job, quality) => {
  expect(qualityOf(await asJpeg(withRestarts, [], job))).toBe(quality);
});

test.each(['sRGB', 'Display P3', 'Adobe RGB'] as const)(
  'in %s, the photo and the mark keep their look',
  async (space) => {
    const source = scene('200x160', '-profile', iccProfile(space), '-quality', 97);
    const output = await asJpeg(source, [mark(red, { anchor: 0, scale: 0.4 })]);
    expect(maxDifference(lowerHalf(output), lowerHalf(source))).toBe(0);
    expect(tagsOf(output).ColorSpace).toBe(space === 'sRGB' ? 1 : 0xffff);
    const colour = pixels(output, '-profile', iccProfile('sRGB'), '-crop', '1x1+40+30');
    expect(maxDifference(colour, [0xd0, 0x28, 0x18])).toBeLessThan(5);
  },
);

test('nothing of the source but its picture gets through', async () => {
  const source = tagged(scene('160x160', '-quality', 97), {
    Comment: 'secret',
    'XMP:City': 'secret',
    'IPTC:City': 'secret',
  });
  const other = Buffer.from('\xff\xe2\0\x0cMPF\0secret', 'latin1');
  const bytes = readFileSync(source);
  const file = fileOf(
    Buffer.concat([bytes.subarray(0, 2), other, bytes.subarray(2, -2), Buffer.from('secret'), bytes.subarray(-2)]),
  );
  appendFileSync(file, 'a secret motion clip');
  const output = await asJpeg(file, [mark(red)]);
  expect([qualityOf(output), readFileSync(output).includes('secret')]).toEqual([97, false]);
});

test('a changed or cut JPEG is refused as it is for a PNG, or gives a sound file', async () => {
  const sources = [withRestarts, scene('96x80', '-quality', 90)].map((file) => readFileSync(file));
  const place = fc.oneof(fc.nat(600), fc.nat(4000));
  const cases = fc.tuple(fc.constantFrom(...sources), place, fc.nat(255), fc.constantFrom(0, 0, 0, 700));
  const seen = new Set();
  for (const [original, at, value, cut] of fc.sample(cases, { seed: 1, numRuns: 40 })) {
    const source = fileOf(Buffer.concat([original.subarray(0, at), Buffer.of(value), original.subarray(at + 1 + cut)]));
    const outputs = [scratch('out.jpg'), scratch('out.png')];
    const [jpeg, png] = await Promise.all(
      outputs.map((output) =>
        host.render({ sources: [source], output }).then(
          () => 'done',
          (error) => error.problem.code,
        ),
      ),
    );
    expect([jpeg, existsSync(outputs[0])], `${value} at ${at}`).toEqual([png, png === 'done']);
    if (jpeg === 'done') qualityOf(outputs[0]);
    seen.add(jpeg);
  }
  expect([...seen]).toEqual(expect.arrayContaining(['done', 'damaged-file']));
});

test('a large JPEG is described from its headers, and refused if it is cut', async () => {
  const tags = { 'Orientation#': 6, DateTimeOriginal: '2024:03:05 23:07:00' };
  const source = tagged(scene('800x640', '-quality', 100), tags);
  const bytes = readFileSync(source);
  const inspect = async (file) => host.engine.inspect(await sourceFile(file));
  const info = await inspect(source);
  expect(bytes.length).toBeGreaterThan(600_000);
  expect(await inspect(fileOf(Buffer.concat([bytes, Buffer.from('a trailer')])))).toEqual({
    ...info,
    bytes: bytes.length + 9,
  });
  expect(info.reusableBytes / readFileSync(await asJpeg(source, [])).length).toBeCloseTo(1, 1);
  await expect(inspect(fileOf(bytes.subarray(0, -30_000)))).rejects.toThrow('damaged-file');
});

test('two exports at once give what each gives alone', async () => {
  const sources = [makePhoto({ size: '4400x600' }), withRestarts];
  const stamped = async (source) => readFileSync(await asJpeg(source, [mark(red, { anchor: 8, scale: 0.1 })]));
  const together = await Promise.all(sources.map(stamped));
  for (const [i, source] of sources.entries()) expect(together[i].equals(await stamped(source))).toBe(true);
});
