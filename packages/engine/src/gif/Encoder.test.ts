import { framedRect, ROTATIONS } from '@video-stamp/model';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { concat } from '../metadata/bytes';
import { frameHead, headBytes } from './blocks';
import { Encoder } from './Encoder';
import { framer } from './framer';
import { parseGif, played } from './gifs.test.support';
import { encodeLzw } from './lzwEncode';
import { moverFor } from './mover';
import { OPAQUE, TOUCHED, wholeOf } from './raster';
import { Screen } from './Screen';

const size = { width: 7, height: 10 };
const SEED = { seed: 1, numRuns: 250 };
const upTo = (max, min = 0) => fc.integer({ min, max });
// Dark, since an overlay may take a colour that is close to its own.
const palettes = fc.uint8Array({ max: 200, minLength: 12, maxLength: 12 });

const gifs = fc.record({
  palette: palettes,
  frames: fc.array(
    fc.record({
      rect: fc.record({ x: upTo(7), y: upTo(4), width: upTo(9, 1), height: upTo(11, 1) }),
      palette: fc.oneof(palettes, fc.constant(new Uint8Array())),
      transparent: upTo(3, -1),
      disposal: upTo(3, 1),
      interlaced: fc.boolean(),
      indices: fc.uint8Array({ min: 0, max: 3, minLength: 99, maxLength: 99 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
});

function toFile({ palette, frames }) {
  const pass = (y) => (y % 8 === 0 ? 0 : y % 4 === 0 ? 1 : y % 2 === 0 ? 2 : 3);
  const written = frames.map(({ indices, ...frame }) => {
    const { width, height } = frame.rect;
    const order = [...Array(height).keys()].sort((a, b) => (frame.interlaced ? pass(a) - pass(b) : 0));
    const data = encodeLzw(concat(...order.map((y) => indices.subarray(y * width, (y + 1) * width))), 4);
    return concat(frameHead({ ...frame, delayMs: 0 }), data);
  });
  return concat(headBytes({ size, palette }), ...written);
}

/** The format's rules, one pixel at a time. Each picture is a list of rows. */
function shown({ palette: shared, frames }) {
  let ground = Array.from({ length: size.height }, () => Array(size.width).fill(0));
  return frames.map(({ rect, palette, transparent, disposal, indices }) => {
    const colours = palette.length ? palette : shared;
    const covers = (x, y) => x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
    const picture = ground.map((row, y) =>
      row.map((pixel, x) => {
        const index = indices[(y - rect.y) * rect.width + x - rect.x];
        if (!covers(x, y) || index === transparent) return pixel;
        return OPAQUE | colours[3 * index] | (colours[3 * index + 1] << 8) | (colours[3 * index + 2] << 16);
      }),
    );
    if (disposal !== 3) ground = picture.map((row, y) => row.map((p, x) => (disposal === 2 && covers(x, y) ? 0 : p)));
    return picture;
  });
}

const playedFile = (file) => played(parseGif(file)).map((pixels) => [...pixels]);

const turned = (rows, rotation) =>
  rotation === 0
    ? rows
    : turned(
        rows[0].map((_, x) => rows.map((row) => row[x]).reverse()),
        rotation - 90,
      );

test('frames are composed by the rules of the format', () => {
  const property = fc.property(gifs, (gif) => {
    expect(playedFile(toFile(gif))).toEqual(shown(gif).map((rows) => rows.flat()));
  });
  fc.assert(property, SEED);
});

test('any cut, turn and crop shows exactly what it should, with a mark that moves about', () => {
  const crops = fc.constantFrom(undefined, { x: 0.3, y: 0.2, w: 0.6, h: 0.5 });
  const marks = fc.array(upTo(40, -40), { minLength: 6, maxLength: 6 });
  const rotations = fc.constantFrom(...ROTATIONS);
  const property = fc.property(gifs, upTo(5), rotations, crops, marks, (made, cut, rotation, crop, marked) => {
    const gif = parseGif(toFile(made));
    const start = cut % gif.frames.length;
    const kept = framedRect(size, { rotation, crop });
    const screen = new Screen(size);
    const frame = framer(screen, moverFor(size, { rotation, crop }));
    const encoder = new Encoder({ size: kept, palette: gif.palette });
    const withMark = (pixels, n, mark) => pixels.map((pixel, at) => (at === marked[n] ? mark : pixel));
    const frames = gif.frames.map((source, n) => {
      const step = screen.step(source);
      if (n < start) return [];
      const picture = frame(n === start ? { ...step, changed: wholeOf(size) } : step);
      const raster = { ...picture.raster, pixels: withMark(picture.raster.pixels, n, TOUCHED | 0xff00ff) };
      const hasMoved = marked[n] >= 0 || marked[n - 1] >= 0;
      return concat(...encoder.add({ ...picture, raster, changed: hasMoved ? wholeOf(kept) : picture.changed }, 0));
    });
    frames.push(...encoder.flush());
    const expected = shown(made).map((rows, n) => {
      const inside = turned(rows, rotation).slice(kept.y, kept.y + kept.height);
      return withMark(
        inside.flatMap((row) => row.slice(kept.x, kept.x + kept.width)),
        n,
        OPAQUE | 0xff00ff,
      );
    });
    expect(playedFile(concat(encoder.head(), ...frames.flat()))).toEqual(expected.slice(start));
  });
  fc.assert(property, SEED);
});
