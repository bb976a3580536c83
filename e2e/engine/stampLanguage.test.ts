import { DEFAULT_STYLE, STAMP_FONTS } from '@video-stamp/model';
import { expect, test } from 'vitest';
import { makePhoto, plainStamp } from '../support/fixtures';
import { fileOfPicture, inkBox, maxDifference, pixels, readStamp } from '../support/readers';
import { useEngine } from '../support/useEngine';

const app = useEngine();
const frame = { width: 1080, height: 1080 };
const black = () => makePhoto({ picture: 'color=black', size: '1080x1080' });
const stamped = (language, style) => app.stamp(black(), [plainStamp(style)], { name: 'out.png', language });
const preview = async (text, font) =>
  fileOfPicture(
    await app.engine.sprite({
      text,
      frame,
      style: { ...DEFAULT_STYLE, sizePt: 80, shadow: false, boxColor: '#000000', font },
    }),
  );
const ink = (image) => {
  const { x, y, width, height } = inkBox(image);
  return pixels(image, '-crop', `${width}x${height}+${x}+${y}`);
};

test.each([
  [undefined, 'Monday 8 January'],
  ['es', 'lunes 8 enero'],
  ['de', 'Montag 8 Januar'],
  ['fr', 'lundi 8 janvier'],
])('a job in %s stamps %s', async (language, words) => {
  const output = await stamped(language, { format: 'dddd D MMMM', customEpochMs: Date.UTC(2024, 0, 8) });
  expect(readStamp(output)).toBe(`${words} GMT`);
});

test('a language that is not on offer is refused', () => expect(stamped('tlh', {})).rejects.toThrow());

test.each([
  ['de', 'lcd', '5. März 2024 GMT'],
  ['ja', 'camcorder', '2024年3月5日 GMT'],
])('an export in %s and the %s font has the pixels of its preview', async (language, font, text) => {
  const [exported, previewed] = [
    ink(await stamped(language, { font, format: 'd MMM yyyy' })),
    ink(await preview(text, font)),
  ];
  expect(exported.length).toBe(previewed.length);
  expect(maxDifference(exported, previewed)).toBeLessThan(3);
});

test.each(STAMP_FONTS)('the %s font draws accents and Japanese inside the stamp', async (font) => {
  const [accented, plain] = await Promise.all(['äéûá', 'aeua'].map((text) => preview(text, font)));
  // Segments have no accents, so that font prints the plain letter. The rest add the accent to their own letter.
  expect(inkBox(accented).height > inkBox(plain).height).toBe(font !== 'lcd');
  expect(Math.abs(inkBox(accented).width - inkBox(plain).width)).toBeLessThan(6);

  const [month, day] = await Promise.all(['月', '日'].map((text) => preview(text, font)));
  // Without a Japanese font on the system, both would be the same empty box.
  expect(inkBox(month).width).not.toBe(inkBox(day).width);
  expect(inkBox(month).y).toBeGreaterThan(8);
  expect(inkBox(month).height).toBeGreaterThan(50);
});
