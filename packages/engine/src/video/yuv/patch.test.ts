import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BT709 } from './colour';
import { describePlanes, fillFromPlanes } from './fromPlanes';
import { fillFromRgb } from './fromRgb';
import { makePatch } from './makePatch';
import { applyPatch, PatchBuilder } from './patch';
import { wordBuffer } from './picture';

const [width, height] = [8, 6];
const byte = fc.nat(255);
const rgb = fc.tuple(byte, byte, byte);
const shapes = fc.record({
  format: fc.constantFrom('I420', 'NV12'),
  colour: fc
    .record({ matrix: fc.constantFrom('bt709', 'smpte170m'), fullRange: fc.boolean() })
    .map((tags) => ({ ...BT709, ...tags })),
});

function pictureOf(shape, colourAt) {
  const picture = { ...shape, width, height, data: new Uint8Array(width * height * 1.5) };
  const rgba = Array.from({ length: width * height }, (_, i) => [...colourAt(i % width, Math.floor(i / width)), 255]);
  fillFromRgb(picture, Uint8ClampedArray.from(rgba.flat()));
  return picture;
}

test('BT.709 red has the values of the standard', () => {
  const { data } = pictureOf({ format: 'NV12', colour: BT709 }, () => [255, 0, 0]);
  expect([data[0], ...data.slice(-2)]).toEqual([63, 102, 240]);
});

test('blending in YUV gives what blending in RGB would, within rounding', () => {
  const area = { x: 2, y: 2, width: 4, height: 2 };
  const inside = (x, y) => x >= 2 && x < 6 && y >= 2 && y < 4;
  const overlay = fc.array(fc.tuple(byte, byte, byte, byte), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(shapes, rgb, overlay, (shape, ground, pixels) => {
      const picture = pictureOf(shape, () => ground);
      applyPatch(picture.data, makePatch(Uint8ClampedArray.from(pixels.flat()), area, picture));
      const wanted = pictureOf(shape, (x, y) => {
        const top = inside(x, y) ? pixels[(y - 2) * 4 + x - 2] : [0, 0, 0, 0];
        return ground.map((value, i) => value + ((top[i] - value) * top[3]) / 255);
      });
      expect(Math.max(...picture.data.map((value, i) => Math.abs(value - wanted.data[i])))).toBeLessThanOrEqual(2);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('four bytes at a time give what one at a time would within a level, up to the last byte', () => {
  const covers = fc.array(fc.tuple(byte, fc.integer({ min: 1, max: 60 })), { minLength: 1 });
  fc.assert(
    fc.property(covers, fc.infiniteStream(byte), (stretches, noise) => {
      const cover = stretches.flatMap(([value, length]) => Array(length).fill(value));
      const colour = cover.map((value) => Math.round((value * noise.next().value) / 255));
      const data = new Uint8Array(wordBuffer(cover.length), 0, cover.length);
      data.set(cover.map(() => noise.next().value));
      const wanted = data.map((value, i) => Math.round((value * (255 - cover[i])) / 255) + colour[i]);
      const patch = new PatchBuilder(cover.length);
      cover.forEach((value, i) => value > 0 && patch.put(i, value, colour[i]));
      applyPatch(data, patch.finish());
      expect(Math.max(...wanted.map((value, i) => Math.abs(value - data[i])))).toBeLessThanOrEqual(1);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('padded NV12 planes are read like packed ones', () => {
  const colourAt = (x, y) => [x * 30, y * 40, 200 - x * y];
  const { data } = pictureOf({ format: 'NV12', colour: BT709 }, colourAt);
  const padded = new Uint8Array(4 + 16 * 9).fill(99);
  for (let row = 0; row < 9; row++) padded.set(data.subarray(row * width, (row + 1) * width), 4 + row * 16);
  const layout = [4, 4 + 16 * height].map((offset) => ({ offset, stride: 16 }));
  for (const format of ['I420', 'NV12']) {
    const target = pictureOf({ format, colour: BT709 }, () => [0, 0, 0]);
    fillFromPlanes(target, describePlanes('NV12', padded.buffer, layout));
    expect(target.data).toEqual(pictureOf({ format, colour: BT709 }, colourAt).data);
  }
});
