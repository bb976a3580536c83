import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shrink } from './shrink';

const grey = (level) => 0xff000000 | (Math.round(level) * 0x010101);
const picture = (width, height, pixelAt) => ({
  width,
  height,
  data: Int32Array.from({ length: width * height }, (_, i) => pixelAt(i % width, Math.floor(i / width))),
});

test('a plain colour stays that colour at any size', () => {
  const side = fc.integer({ min: 1, max: 40 });
  const staysPlain = (width, height, moreWide, moreHigh, colour) => {
    const source = picture(width + moreWide - 1, height + moreHigh - 1, () => 0xff000000 | colour);
    expect(shrink(source, source, { width, height })).toEqual(picture(width, height, () => 0xff000000 | colour));
  };
  fc.assert(fc.property(side, side, side, side, fc.nat(0xffffff), staysPlain), { seed: 1 });
});

test('waves keep their depth and their place, also where the picture ends inside a pixel', () => {
  const extent = { width: 89.25, height: 60.5 };
  const waves = (x, y) => 128 + 50 * Math.sin(2 * Math.PI * 11 * x) + 50 * Math.sin(2 * Math.PI * 7 * y);
  const source = picture(90, 61, (x, y) => grey(waves((x + 0.5) / extent.width, (y + 0.5) / extent.height)));
  const { data } = shrink(source, extent, { width: 60, height: 40 });
  for (let y = 3; y < 37; y++)
    for (let x = 3; x < 57; x++)
      expect(Math.abs((data[60 * y + x] & 255) - waves((x + 0.5) / 60, (y + 0.5) / 40))).toBeLessThan(3);
});

test('stripes too fine to show become grey', () => {
  const source = picture(90, 2, (x) => grey(x % 2 ? 255 : 0));
  const { data } = shrink(source, source, { width: 52, height: 1 });
  for (const pixel of data.subarray(3, -3)) expect(Math.abs((pixel & 255) - 127.5)).toBeLessThan(4);
});

test('the ringing at a hard edge stays within black and white', () => {
  for (let width = 21; width < 40; width++) {
    const source = picture(40, 1, (x) => grey(x % 20 < 10 ? 0 : 255));
    const levels = [...shrink(source, source, { width, height: 1 }).data];
    expect(levels.map((pixel) => grey(pixel & 255))).toEqual(levels);
    expect([levels[0] & 255, levels.at(-1) & 255]).toEqual([0, 255]);
  }
});
