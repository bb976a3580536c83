import { writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { BT709, makeClip, makePhoto, plainStamp } from '../support/fixtures';
import { frameOf, inkBox, meanDifference, pixels, readStamp } from '../support/readers';
import { run, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const black = { picture: 'color=c=black' };
const png = { name: 'out.png' };
const logo = (size = '200x100') => makePhoto({ name: 'logo.png', picture: 'color=c=white', size });
const mark = (fields) => ({ kind: 'watermark', opacity: 1, ...fields });
const range = (bytes) => [bytes.reduce((a, b) => Math.min(a, b)), bytes.reduce((a, b) => Math.max(a, b))];
const grey = (image, ...steps) => pixels(image, '-colorspace', 'gray', ...steps);

describe.each(['worker', 'webview-ios16'] as const)('on the %s host', (host) => {
  const app = useEngine({ host });
  const wall = () =>
    mark({
      imageUri: logo('70x45'),
      scale: 0.11,
      opacity: 0.4,
      rotationDeg: 33,
      repeat: 'grid',
      gridSpacing: 0,
      stagger: true,
    });

  test('a turned, staggered grid with no spacing covers a photo at exactly its opacity, with no seams', async () => {
    const output = await app.stamp(makePhoto({ ...black, size: '900x600' }), [wall()], png);
    expect(range(pixels(output))).toEqual([102, 102]);
  });

  test('so it does on a photo that is drawn in tiles', async () => {
    const output = await app.stamp(makePhoto({ ...black, size: '4400x600' }), [wall()], png);
    expect(range(pixels(output))).toEqual([102, 102]);
  });

  test('and on a turned clip', async () => {
    const output = await app.stamp(makeClip({ ...black, size: '1280x720', seconds: 0.2, rotation: 90, args: BT709 }), [
      wall(),
    ]);
    const [least, most] = range(pixels(frameOf(output, 'last')));
    expect(least).toBeGreaterThanOrEqual(100);
    expect(most).toBeLessThanOrEqual(104);
  });

  test.each(['photo', 'clip'])('a blur background blurs the %s behind the mark, and nothing else', async (kind) => {
    const stripes = { picture: 'color=c=black', size: '640x360' };
    const args = ['-vf', "geq=lum='if(mod(floor(X/4),2),235,16)':cb=128:cr=128"];
    const clip = makeClip({ ...stripes, seconds: 0.2, args });
    const design = { background: 'blur', layers: [{ kind: 'text', text: 'I     I', size: 0.2 }] };
    const overlays = [mark({ design, scale: 0.5 })];
    const exported =
      kind === 'clip'
        ? frameOf(await app.stamp(clip, overlays), 'last')
        : await app.stamp(frameOf(clip), overlays, png);
    const [least, most] = range(grey(exported, '-crop', '60x40+290+160'));
    expect(least).toBeGreaterThan(125);
    expect(most).toBeLessThan(165);
    const outside = (image) => grey(image, '-crop', '150x360+0+0');
    expect(meanDifference(outside(exported), outside(frameOf(clip)))).toBeLessThanOrEqual(kind === 'clip' ? 2 : 0);
  });
});

describe('placing', () => {
  const app = useEngine();

  test.each([
    ['1280x720', 'original', 1280],
    ['3840x2160', 'original', 3840],
    ['3840x2160', '720p', 1280],
  ])('on %s at %s a mark takes the same share of the frame', async (size, resolution, width) => {
    const source = makeClip({ ...black, size, seconds: 0.03, audio: null, args: ['-preset', 'ultrafast'] });
    const output = await app.stamp(source, [mark({ imageUri: logo(), scale: 0.25, anchor: 0 })], {
      export: { resolution },
    });
    const box = inkBox(frameOf(output));
    expect([box.x, box.y, box.width, box.height].map((length) => length / width)).toEqual(
      [1 / 60, 1 / 60, 0.25, 0.125].map((share) => expect.closeTo(share, 2.7)),
    );
  });

  test('a mark turns clockwise, and its turned box keeps the margin', async () => {
    const arrow = scratch('arrow.png');
    run('convert', '-size', '100x100', 'xc:white', 'xc:red', '+append', arrow);
    const output = await app.stamp(
      makePhoto({ ...black, size: '1080x1080' }),
      [mark({ imageUri: arrow, scale: 0.5, rotationDeg: 90, anchor: 8 })],
      png,
    );
    expect(inkBox(output)).toEqual({ x: 778, y: 508, width: 270, height: 540 });
    expect([...pixels(output, '-crop', '1x1+900+1000')]).toEqual([255, 0, 0]);
  });

  test('a grid leaves its spacing between tiles, and staggers every other row by half a step', async () => {
    const grid = mark({
      imageUri: logo('100x100'),
      scale: 0.1,
      anchor: 0,
      repeat: 'grid',
      gridSpacing: 92,
      stagger: true,
    });
    const output = await app.stamp(makePhoto({ ...black, size: '1080x1080' }), [grid], png);
    const startsIn = (y) =>
      [...grey(output, '-crop', `1080x1+0+${y}`)].flatMap((level, i, row) =>
        level > 128 && row[i - 1] <= 128 ? [i / 3] : [],
      );
    expect(startsIn(80)).toEqual([32, 232, 432, 632, 832, 1032]);
    expect(startsIn(180)).toEqual([]);
    expect(startsIn(280)).toEqual([132, 332, 532, 732, 932]);
  });

  test('layers that overlap are made see-through together, not one by one', async () => {
    const layer = { kind: 'image', imageUri: logo(), size: 0.5 };
    const overlays = [mark({ design: { layers: [layer, { ...layer, x: 0.6 }] }, opacity: 0.5, scale: 0.5 })];
    expect(range(pixels(await app.stamp(makePhoto(black), overlays, png)))).toEqual([0, 128]);
  });

  test('a gradient runs from the first colour at the top left to the second', async () => {
    const design = {
      background: 'gradient',
      bgColors: ['#ff0000', '#0000ff'],
      layers: [{ kind: 'text', text: 'Shop', size: 0.1 }],
    };
    const output = await app.stamp(makePhoto({ ...black, size: '1000x1000' }), [mark({ design, scale: 1 })], png);
    const [left, right] = [10, 990].map((x) => [...pixels(output, '-crop', `1x1+${x}+500`)]);
    expect([left[0] > 200, left[2] < 55, right[0] < 55, right[2] > 200]).toEqual([true, true, true, true]);
  });

  test('a logo and a timestamp go on in one export', async () => {
    const source = makeClip({ ...black, size: '854x480', seconds: 0.2 });
    const exported = frameOf(await app.stamp(source, [mark({ imageUri: logo(), anchor: 8 }), plainStamp()]), 'last');
    expect(readStamp(exported)).toBe('2024-03-05 14:07:00 GMT');
    expect(range(pixels(exported, '-crop', '100x50+700+380'))[0]).toBeGreaterThan(250);
  });

  test("a mark's missing or broken image is not blamed on the source", async () => {
    const broken = scratch('logo.png');
    writeFileSync(broken, 'not a picture');
    const problemWith = (imageUri) =>
      app.stamp(makePhoto(), [mark({ imageUri })], png).catch(({ problem }) => problem.code);
    expect(await problemWith(scratch('gone.png'))).toBe('mark-image-missing');
    expect(await problemWith(broken)).toBe('mark-image-unreadable');
    expect(await problemWith(makeClip({ seconds: 0.1 }))).toBe('mark-image-unreadable');
  });
});
