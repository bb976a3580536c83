import { DEFAULT_TEXT_STYLE, designOf, MARK_FONTS } from '@video-stamp/model';
import { expect, test } from 'vitest';
import { makePhoto } from '../support/fixtures';
import { fileOfPicture, inkBox, meanDifference, pixels, readStamp } from '../support/readers';
import { run } from '../support/tools';
import { useEngine } from '../support/useEngine';

const app = useEngine();

async function draw(text, style = {}) {
  const design = designOf({ text, style: { ...DEFAULT_TEXT_STYLE, ...style } });
  const picture = await app.engine.design({ design, within: { width: 600, height: 600 } });
  const file = fileOfPicture(picture);
  run('convert', file, '-background', 'black', '-alpha', 'remove', file);
  return { file, extent: picture.extent };
}

const shapeOf = (file, ...steps) => pixels(file, ...steps, '-trim', '-resize', '24x24!');
const blobsIn = (file) =>
  run(
    'convert',
    file,
    '-threshold',
    '50%',
    '-define',
    'connected-components:verbose=true',
    '-connected-components',
    8,
    'null:',
  )
    .toString()
    .match(/\(255/g).length;

async function marked(text, fields) {
  const source = makePhoto({ picture: 'color=c=black', size: '1280x720' });
  return app.stamp(source, [{ kind: 'watermark', text, opacity: 1, ...fields }], { name: 'out.png' });
}

test('Arabic letters join', async () => {
  expect(blobsIn((await draw('محمد')).file)).toBe(1);
  expect(blobsIn((await draw('م ح م د')).file)).toBe(4);
});

test('Hebrew runs from the right, and its closing mark stands at the left', async () => {
  const { file } = await draw('ם ל ?');
  const third = (gravity) => shapeOf(file, '-gravity', gravity, '-crop', '32%x100%+0+0', '+repage');
  expect(meanDifference(third('East'), shapeOf((await draw('ם')).file))).toBeLessThan(25);
  expect(meanDifference(third('West'), shapeOf((await draw('?')).file))).toBeLessThan(25);
});

test.each([
  ['مرحبا', 'Hello, world!'],
  ['Hi', 'שלום עולם!'],
])('a paragraph under %s keeps its own direction', async (first, second) => {
  const lastLine = async (text) =>
    pixels(
      (await draw(text)).file,
      '-gravity',
      'South',
      '-crop',
      '100%x33%+0+0',
      '+repage',
      '-trim',
      '-resize',
      '60x8!',
    );
  expect(
    meanDifference(await lastLine(`${first}\n\n${second}`), await lastLine(`${second}\n\n${second}`)),
  ).toBeLessThan(12);
});

test('CJK characters are drawn, each as itself', async () => {
  const shapes = await Promise.all(['日', '本', '한'].map(async (text) => shapeOf((await draw(text)).file)));
  expect(Math.min(meanDifference(shapes[0], shapes[1]), meanDifference(shapes[1], shapes[2]))).toBeGreaterThan(40);
});

test('an emoji has its colours, and a joined one is one picture', async () => {
  const [red, green] = pixels((await draw('🔴')).file, '-gravity', 'Center', '-crop', '1x1+0+0');
  expect(red - green).toBeGreaterThan(100);
  const { extent } = await draw('👩‍🚀');
  expect(extent.width / extent.height).toBeLessThan(1.3);
});

test('quotes and markup are only text', async () => {
  const text = '</script> "Sale" & <b>50%</b>';
  expect(readStamp(await marked(text, { scale: 0.9 }), 4, '100%x40%').replace(/[“”]/g, '"')).toBe(text);
});

test('line ends of any system break the line', async () => {
  const [one, unix, windows] = await Promise.all(['HH', 'HH\nHH', 'HH\r\nHH\r\n'].map((text) => draw(text)));
  expect(unix.extent.width).toBeCloseTo(one.extent.width, 6);
  expect(unix.extent.height).toBeGreaterThan(2 * one.extent.height);
  expect(windows.extent).toEqual(unix.extent);
});

test.each([
  ['words', 'Property of the north site office. '.repeat(14)],
  ['one word', 'W'.repeat(500)],
  ['Japanese', '現場の写真です。'.repeat(60)],
])('a long text of %s wraps and stays inside the frame', async (_, text) => {
  const { x, y, width, height } = inkBox(await marked(text, { scale: 1, rotationDeg: 20, anchor: 8 }));
  expect(Math.min(x, y, 1280 - x - width, 720 - y - height)).toBeGreaterThan(0);
  expect(height).toBeGreaterThan(600);
});

test('an outline has its own colour, and is not cut off', async () => {
  const { file } = await draw('O', { color: '#000000', outlineColor: '#00ff00' });
  expect(inkBox(file).x).toBeGreaterThan(0);
  expect([...pixels(file, '-scale', '1x1!')].map((level) => level > 50)).toEqual([false, true, false]);
});

test('each font is a face of its own, for accented letters too', async () => {
  const fonts = MARK_FONTS.filter((font) => font !== 'lcd');
  const extents = await Promise.all(fonts.map(async (font) => (await draw('łśęż', { font })).extent.width));
  expect(new Set(extents).size).toBe(fonts.length);
});
