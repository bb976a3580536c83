import { readFileSync } from 'node:fs';
import { EMPTY_EDIT, FILTERS, STICKERS } from '@video-stamp/model';
import { describe, expect, test } from 'vitest';
import { makeClip, makePhoto } from '../support/fixtures';
import { fileOfPicture, frameOf, inkBox, maxDifference, meanDifference, pixels, readStamp } from '../support/readers';
import { run, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

function drawn(...recipe) {
  const file = scratch('a.png');
  run('convert', ...recipe, `PNG24:${file}`);
  return file;
}
const noise = (size = '540x540') => drawn('-seed', 1, '-size', size, 'xc:gray', '+noise', 'Random');
const part = (image, geometry) => pixels(image, '-crop', geometry);
const spread = (bytes) => bytes.reduce((a, b) => Math.max(a, b)) - bytes.reduce((a, b) => Math.min(a, b));
const rect = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };

describe.each(['worker', 'webview-ios16'] as const)('on the %s host', (host) => {
  const app = useEngine({ host });
  const edited = (source, edit, name = 'out.png') => app.stamp(source, [], { edit, name });
  const colourAfter = async (edit) => [
    ...part(await edited(drawn('-size', '16x16', 'xc:rgb(180,120,60)'), edit), '1x1+8+8'),
  ];

  test('each filter does what its name says', async () => {
    const colours = {};
    for (const name of FILTERS) colours[name] = await colourAfter({ filters: [{ name }] });
    const warmth = (name) => colours[name][0] - colours[name][2];
    expect(colours).toMatchObject({ none: [180, 120, 60], mono: [128, 128, 128], sepia: [149, 126, 98] });
    expect(['fade', 'cool', 'none', 'warm', 'vivid'].map(warmth)).toEqual(
      [64, 83, 120, 150, 191].map((value) => expect.closeTo(value, -0.5)),
    );
  });

  test.each([
    [{ filters: [{ name: 'mono', intensity: 0.5 }] }, [154, 124, 94]],
    [{ adjust: { brightness: -1 } }, [90, 60, 30]],
    [{ adjust: { brightness: 1 } }, [255, 240, 120]],
    [{ adjust: { contrast: 1 } }, [232, 112, 0]],
    [{ adjust: { saturation: -1 } }, [128, 128, 128]],
  ])('%j gives %j', async (edit, colour) => {
    expect(await colourAfter(edit)).toEqual(colour);
  });

  test.each([2, 12, 50])('a blur of radius %i is a Gaussian one', async (radius) => {
    const source = makePhoto({ name: 'a.png', size: '720x540' });
    const output = await edited(source, { blurs: [{ shape: 'whole', radius }] });
    expect(meanDifference(pixels(output), pixels(source, '-blur', `0x${radius / 2}`))).toBeLessThan(1.5);
  });

  test('a blurred rectangle changes nothing outside it', async () => {
    const source = noise();
    const output = await edited(source, { blurs: [{ shape: 'rect', rect, radius: 30 }] });
    const masked = (image) => pixels(image, '-draw', 'rectangle 135,135 404,404');
    expect(maxDifference(masked(output), masked(source))).toBe(0);
    expect(spread(part(output, '270x270+135+135'))).toBeLessThan(20);
  });

  test('a brush blurs along its line, and a single touch a dot', async () => {
    const source = noise();
    const brush = (points) => ({ shape: 'brush', points, width: 120, radius: 30 });
    const output = await edited(source, {
      blurs: [
        brush([
          [0.1, 0.2],
          [0.9, 0.2],
        ]),
        brush([[0.5, 0.8]]),
      ],
    });
    expect([part(output, '430x56+55+80'), part(output, '36x36+252+414')].map((bytes) => spread(bytes) < 20)).toEqual([
      true,
      true,
    ]);
    expect(maxDifference(part(output, '540x260+0+140'), part(source, '540x260+0+140'))).toBe(0);
  });

  test('nothing in the file depends on what a box covers, even beside a blur', async () => {
    const source = noise();
    const other = drawn(source, '-fill', 'red', '-draw', 'rectangle 135,135 404,404');
    const edit = {
      blurs: [
        { shape: 'whole', radius: 4 },
        { shape: 'box', rect },
      ],
    };
    const [first, second] = [await edited(source, edit), await edited(other, edit)];
    expect(maxDifference(pixels(first), pixels(second))).toBe(0);
    expect(spread(part(first, '270x270+135+135'))).toBe(0);
  });

  test('a photo that is drawn in tiles has no seam in its filter or its blur', async () => {
    const source = drawn('-size', '4400x1080', 'xc:rgb(180,120,60)');
    const output = await edited(source, {
      filters: [{ name: 'mono' }],
      blurs: [{ shape: 'rect', rect: { ...rect, x: 0.5 }, radius: 9 }],
    });
    expect(spread(pixels(output))).toBe(0);
  });
});

describe('marking up', () => {
  const app = useEngine();
  const black = () => makePhoto({ picture: 'color=c=black', size: '1000x600' });

  test('each sticker is a shape of its own, in its colour, at its size', async () => {
    const [source, shapes] = [black(), new Set()];
    for (const sticker of STICKERS) {
      const output = await app.stamp(source, [{ kind: 'sticker', sticker, color: '#00ff00' }], { name: 'out.png' });
      const { width, height } = inkBox(output);
      expect(Math.max(width, height)).toBeGreaterThan(150);
      expect(Math.max(width, height)).toBeLessThanOrEqual(200);
      shapes.add(pixels(output, '-crop', '200x200+400+200', '-scale', '8x8').toString('hex'));
      expect(spread(pixels(output, '-channel', 'G', '-evaluate', 'set', 0))).toBe(0);
    }
    expect(shapes.size).toBe(STICKERS.length);
  });

  test('a text overlay is solid and readable', async () => {
    const output = await app.stamp(black(), [{ kind: 'text', text: 'Crack in north wall', anchor: 0, scale: 0.6 }], {
      name: 'out.png',
    });
    expect(readStamp(output)).toBe('Crack in north wall');
    expect(spread(pixels(output))).toBe(255);
  });

  test("a box is not given away by the photo's old thumbnail", async () => {
    const source = makePhoto({ tags: { 'ThumbnailImage<': makePhoto({ size: '160x120' }) } });
    const output = await app.stamp(source, [], { name: 'out.jpg', edit: { blurs: [{ shape: 'box', rect }] } });
    const pictures = (file) => readFileSync(file).toString('latin1').split('\xff\xd8\xff').length - 1;
    expect([source, output].map(pictures)).toEqual([2, 1]);
  });

  test('a blur that is placed in pixels by mistake is refused', async () => {
    const edit = { blurs: [{ shape: 'rect', rect: { x: 100, y: 80, w: 50, h: 50 } }] };
    await expect(app.stamp(black(), [], { name: 'out.png', edit })).rejects.toThrow('fractions');
  });

  test('blurs and boxes hide their part of a clip too', async () => {
    const source = makeClip({ size: '540x540', seconds: 0.1, args: ['-vf', 'noise=alls=100'] });
    const blurs = [
      { shape: 'rect', rect: { x: 0, y: 0, w: 0.5, h: 1 }, radius: 50 },
      { shape: 'box', rect: { x: 0.5, y: 0, w: 0.5, h: 0.5 } },
    ];
    const exported = frameOf(await app.stamp(source, [], { edit: { blurs } }), 'last');
    const grain = (geometry) =>
      meanDifference(part(exported, `100x100+${geometry}+300`), part(exported, `100x100+${geometry + 1}+300`));
    expect([grain(60) < 3, grain(360) > 10]).toEqual([true, true]);
    expect(spread(part(exported, '240x240+290+10'))).toBeLessThan(6);
  });

  test('the preview shows what the export holds', async () => {
    const source = makePhoto({ size: '1600x1200' });
    const changes = {
      rotation: 90,
      crop: { x: 0.1, y: 0, w: 0.8, h: 0.6 },
      filters: [{ name: 'sepia', intensity: 0.7 }],
      blurs: [{ shape: 'rect', rect, radius: 25 }],
    };
    const output = await app.stamp(source, [], { name: 'out.png', edit: changes });
    const preview = async (edit) => {
      const picture = await app.engine.frame({
        uri: source,
        atMs: 0,
        within: { width: 480, height: 480 },
        edit: { ...EMPTY_EDIT, ...changes, ...edit },
      });
      return pixels(fileOfPicture(picture), '-scale', '120x120');
    };
    expect(meanDifference(await preview({ filters: [] }), pixels(output, '-scale', '120x120'))).toBeGreaterThan(20);
    expect(meanDifference(await preview({}), pixels(output, '-scale', '120x120'))).toBeLessThan(1.5);
  });
});
