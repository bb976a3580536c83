import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { toIso } from '@video-stamp/model';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sourceFile } from '../support/engine';
import { makeClip } from '../support/fixtures';
import { drawn, encoded, iccProfile, tagged } from '../support/photoFixtures';
import { fileOfPicture, maxDifference, meanDifference, pixels } from '../support/readers';
import { ffmpeg, run, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const CODECS = ['heic', 'avif', 'webp'] as const;
const corners = ['-size', '2x2', 'xc:#c04030', '-fill', '#30b050', '-draw', 'point 1,0', '-fill', '#3050c0'];
const picture = drawn('in.png', [...corners, '-draw', 'point 0,1', '-resize', '192x128!'], 'PNG24:');
const seeThrough = drawn('in.png', ['-size', '64x64', 'xc:none', 'xc:rgba(200,40,40,0.6)', '+append'], 'PNG32:');
const samples = Object.fromEntries(CODECS.map((codec) => [codec, readFileSync(encoded(codec, picture))]));

const sizeOf = (file) => run('identify', '-format', '%wx%h', file).toString();
const rgba = (file, x) => [...run('convert', file, '-crop', `1x1+${x}+32`, '-depth', 8, 'rgba:-')];

function fileOf(bytes) {
  const file = scratch('photo');
  writeFileSync(file, bytes);
  return file;
}

/** A copy with these bytes from the first `mark` on. heif-enc writes no `irot` or `nclx`, so they replace other boxes. */
function patched(file, mark, replacement) {
  const bytes = readFileSync(file);
  bytes.write(replacement, bytes.indexOf(mark), 'latin1');
  return fileOf(bytes);
}

describe.each(['worker', 'webview-ios16'] as const)('on the %s host', (name) => {
  const host = useEngine({ host: name });
  const exported = (source) => host.stamp(source, [], { name: 'out.png' });

  async function expectPicture(source, ...steps) {
    const [output, expected] = [await exported(source), drawn('expected.png', [picture, ...steps])];
    const { width, height } = await host.engine.inspect(await sourceFile(source));
    expect([sizeOf(output), `${width}x${height}`]).toEqual([sizeOf(expected), sizeOf(expected)]);
    expect(meanDifference(pixels(output), pixels(expected))).toBeLessThan(3);
  }

  test.each(CODECS)('%s gives its picture and its capture time', async (codec) => {
    const source = tagged(fileOf(samples[codec]), {
      DateTimeOriginal: '2024:03:05 23:07:00',
      OffsetTimeOriginal: '+09:00',
    });
    const { capture, ...info } = await host.engine.inspect(await sourceFile(source));
    expect(info).toMatchObject({ kind: 'image', codec, mayBeTransparent: false });
    expect(toIso(capture.moment)).toBe('2024-03-05T23:07:00+09:00');
    await expectPicture(source);
  });

  test.each([...CODECS.map((codec) => [codec, []]), ['webp', ['-lossless']]])(
    '%s %j keeps its transparency',
    async (codec, args) => {
      const output = await exported(encoded(codec, seeThrough, ...args));
      expect(rgba(output, 16)[3]).toBe(0);
      // Chromium's AVIF decoder stretches alpha as if it had video's limited range: 153 becomes 160.
      expect(maxDifference(rgba(output, 112), [200, 40, 40, 153])).toBeLessThan(codec === 'avif' ? 8 : 5);
    },
  );

  test('a HEIC that states its turn twice is turned once', async () => {
    const source = tagged(fileOf(samples.heic), { 'Orientation#': 6 });
    await expectPicture(patched(source, 'pixi', 'irot\x03'), '-rotate', 90);
  });

  test.each([
    [
      ['--irot', 1],
      ['-rotate', 270],
    ],
    [['--imir', 1], ['-flop']],
    [
      ['--irot', 3, '--imir', 0],
      ['-rotate', 90, '-flip'],
    ],
    [
      ['--crop', '20,10,100,60', '--irot', 1, '--imir', 1],
      ['-crop', '100x60+20+10', '+repage', '-rotate', 270, '-flop'],
    ],
    [['--grid', '2x2', '--depth', 10], []],
  ])('an AVIF made with %j is shown as it says, whatever its EXIF', async (args, steps) => {
    await expectPicture(tagged(encoded('avif', picture, ...args), { 'Orientation#': 6 }), ...steps);
  });

  test('a WebP follows its EXIF orientation', async () => {
    await expectPicture(tagged(encoded('webp', picture), { 'Orientation#': 6 }), '-rotate', 90);
  });

  test('a HEIC of an odd size opens', async () => {
    await expectPicture(
      encoded('heic', drawn('in.png', [picture, '-resize', '101x75!'], 'PNG24:')),
      '-resize',
      '101x75!',
    );
  });

  test('a 10-bit HEIC opens', async () => {
    await expectPicture(encoded('heic', drawn('in.png', [picture], 'PNG48:'), '-b', 10));
  });

  test('a HEIC motion photo gives its still', async () => {
    const [source, clip] = [fileOf(samples.heic), readFileSync(makeClip({ size: '64x64', seconds: 0.2 }))];
    const header = Buffer.from('\0\0\0\0mpvd');
    header.writeUInt32BE(8 + clip.length);
    appendFileSync(source, Buffer.concat([header, clip]));
    await expectPicture(source);
  });

  test.each([
    ['16-bit', 'PNG48:'],
    ['palette', 'PNG8:'],
  ])('a %s PNG opens', async (_, prefix) => {
    const source = drawn('in.png', [picture], prefix);
    expect(maxDifference(pixels(await exported(source)), pixels(source))).toBeLessThanOrEqual(1);
  });

  test('a CMYK JPEG opens', async () => {
    await expectPicture(drawn('in.jpg', [picture, '-colorspace', 'CMYK', '-quality', 98]));
  });

  describe.each(['Display P3', 'Adobe RGB'] as const)('%s', (space) => {
    const png = drawn('in.png', ['-size', '64x64', 'xc:#c8503c', '-profile', iccProfile(space)], 'PNG24:');
    const jpg = drawn('in.jpg', [png]);
    const expected = pixels(jpg, '-profile', iccProfile('sRGB'));

    test.each(['jpg', 'png', ...CODECS] as const)('keeps its look in %s', async (format) => {
      const source = { jpg, png }[format] ?? encoded(format, jpg);
      expect(maxDifference(expected, pixels(jpg))).toBeGreaterThan(12);
      expect(maxDifference(pixels(await exported(source)), expected)).toBeLessThan(5);
    });

    test('keeps its look in a JPEG that is decoded at a smaller size', async () => {
      const small = await host.engine.frame({ uri: jpg, atMs: 0, within: { width: 16, height: 16 } });
      expect(maxDifference(pixels(fileOfPicture(small)), expected)).toBeLessThan(5);
    });
  });

  test('Display P3 that is named by number keeps its look', async () => {
    const plain = drawn('in.png', ['-size', '64x64', 'xc:#c8503c', '-strip'], 'PNG24:');
    const withProfile = drawn('in.jpg', [plain, '-profile', iccProfile('Display P3')]);
    const expected = pixels(withProfile, '-profile', iccProfile('sRGB'));
    const heic = patched(encoded('heic', withProfile), 'colrprof', 'colrnclx\0\x0c\0\x0d\0\x06\x80');
    for (const source of [heic, encoded('avif', plain, '--cicp', '12/13/6')])
      expect(maxDifference(pixels(await exported(source)), expected)).toBeLessThan(5);
  });

  test.each(['apng', 'webp', 'avif'])('an animated %s gives its first frame, and says so', async (format) => {
    const [source, output] = [scratch(`in.${format}`), scratch('out.png')];
    const second = drawn('second.png', [picture, '-negate'], 'PNG24:');
    if (format === 'apng') ffmpeg('-i', picture, '-i', second, '-lavfi', 'concat,setpts=N/TB', source);
    if (format === 'webp') run('img2webp', picture, second, '-o', source);
    const date = { DateTimeOriginal: '2024:03:05 23:07:00' };
    if (format === 'avif') {
      const exif = scratch('block.exif');
      run('exiftool', `-DateTimeOriginal=${date.DateTimeOriginal}`, exif);
      run('avifenc', '--speed', 10, '--min', 0, '--max', 4, '--exif', exif, picture, second, source);
    } else tagged(source, date);
    const { notices } = await host.render({ sources: [source], output });
    expect(notices).toEqual([{ code: 'first-frame-only' }]);
    expect(meanDifference(pixels(output), pixels(picture))).toBeLessThan(3);
    expect(toIso((await host.engine.inspect(await sourceFile(source))).capture.moment)).toBe('2024-03-05T23:07:00');
  });

  test('previews follow the file, also when another takes its place', async () => {
    const uri = scratch('in.heic');
    for (const [steps, width] of [
      [[], 96],
      [[], 48],
      [['-negate'], 48],
    ] as const) {
      const source = drawn('in.png', [picture, ...steps], 'PNG24:');
      writeFileSync(uri, readFileSync(encoded('heic', source)));
      const preview = await host.engine.frame({ uri, atMs: 0, within: { width, height: width } });
      const shown = pixels(fileOf(Buffer.from(preview.uri.split(',')[1], 'base64')));
      expect(meanDifference(shown, pixels(source, '-resize', width))).toBeLessThan(4);
    }
  });
});

describe('damage', () => {
  const host = useEngine();
  const outcome = (bytes) =>
    host.stamp(fileOf(bytes), [], { name: 'out.jpg' }).then(
      () => 'done',
      (error) => error.problem?.code ?? error,
    );

  test.each(CODECS)('a cut %s is refused when it is inspected', async (codec) => {
    const source = await sourceFile(fileOf(samples[codec].subarray(0, -40)));
    await expect(host.engine.inspect(source)).rejects.toThrow('damaged-file');
  });

  test.each(['heic', 'avif'])('a %s past the limit is refused by its header', async (codec) => {
    const huge = Buffer.from(samples[codec]);
    for (const offset of [8, 12]) huge.writeUInt32BE(30_000, huge.indexOf('ispe') + offset);
    await expect(host.engine.inspect(await sourceFile(fileOf(huge)))).rejects.toThrow('photo-too-large');
  });

  test.each(CODECS)('changed header bytes of a %s end in an export or a clear refusal', async (codec) => {
    const place = fc.integer({ min: 12, max: codec === 'webp' ? 40 : 400 });
    const changes = fc.array(fc.tuple(place, fc.nat(255)), { minLength: 1, maxLength: 3 });
    for (const edits of fc.sample(changes, { seed: 1, numRuns: 40 })) {
      const bytes = Buffer.from(samples[codec]);
      for (const [at, value] of edits) bytes[at] = value;
      expect(await outcome(bytes)).toMatch(/^(done|damaged-file|unsupported-format|photo-too-large)$/);
    }
  });
});
