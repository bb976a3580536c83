import { DEFAULT_STYLE, STAMP_FONTS } from '@video-stamp/model';
import { expect, test } from 'vitest';
import { useEngine } from '../support/useEngine';

const app = useEngine();
const frame = { width: 1920, height: 1080 };
const widthOf = async (text, style) =>
  (await app.engine.sprite({ text, frame, style: { ...DEFAULT_STYLE, shadow: false, ...style } })).width;

test.each(STAMP_FONTS)('a clock in the %s font keeps one width as it runs', async (font) => {
  const texts = [...'0123456789'].map((digit) => '00/00-00 00:00:00'.replaceAll('0', digit));
  const widths = await Promise.all(texts.map((text) => widthOf(text, { font })));
  expect(new Set(widths).size).toBe(1);
});

test('each font is a face of its own', async () => {
  const widths = await Promise.all(STAMP_FONTS.map((font) => widthOf('5 Mar 2024 14:07', { font, sizePt: 120 })));
  expect(new Set(widths).size).toBe(STAMP_FONTS.length);
});

test('a stamp that is too wide shrinks to fit between the margins', async () => {
  expect(await widthOf('2024-03-05 14:07:00 GMT', { sizePt: 200 })).toBe(1920 - 2 * 32);
});
