import fc from 'fast-check';
import { expect, test } from 'vitest';
import { concat } from '../metadata/bytes';
import { frameHead, headBytes } from './blocks';
import { distance } from './colours';
import { Encoder } from './Encoder';
import { framer } from './framer';
import { insetPlayer, surveyForInset } from './inset';
import { encodeLzw } from './lzwEncode';
import { GifParser } from './parse';
import { eachRow, OPAQUE, TOUCHED, wholeOf } from './raster';
import { Screen } from './Screen';

const size = { width: 120, height: 130 };
const GREEN = 0x00ff00;
const upTo = (max, min = 0) => fc.integer({ min, max });
const parseGif = (bytes) => new GifParser(bytes).finish(bytes);
const survey = (gif) => surveyForInset(gif, new AbortController().signal);

/** Noise in steps of red, where each frame has several runs. Each of `changes` makes one frame. */
function grainy({ colours = 256, transparent = 255, seed = 1 }, changes = [{}, {}, {}]) {
  const palette = new Uint8Array(768).map((_, at) => (at % 3 === 0 ? at / 3 : 0));
  const random = (below) => ((seed = (Math.imul(seed, 1103515245) + 12345) >>> 0) >>> 12) % below;
  const frames = changes.map(({ inks = colours, hasGaps, data, ...change }, n) => {
    const indices = new Uint8Array(size.width * size.height).map(() => {
      if (transparent >= 0 && (n > 0 || hasGaps) && random(3) === 0) return transparent;
      const index = random(inks);
      return index === transparent ? 1 : index;
    });
    const frame = { rect: wholeOf(size), palette: new Uint8Array(), transparent, disposal: 1, delayMs: 0 };
    return concat(frameHead({ ...frame, ...change }), data ?? encodeLzw(indices, 256));
  });
  return parseGif(concat(headBytes({ size, palette }), ...frames));
}

function played(gif) {
  const screen = new Screen(gif);
  return gif.frames.map(() => (screen.step(), screen.raster.pixels.slice()));
}

/** Encodes the pictures with a green pattern in `area`, which moves in each frame, and plays the result. */
function marked(gif, pictureSize, area, pictureOf) {
  const encoder = new Encoder(gif, pictureSize);
  const frames = gif.frames.map((_, n) => {
    const picture = pictureOf(n);
    const pixels = picture.raster.pixels.slice();
    eachRow(pictureSize, area, (start, end) => {
      for (let at = start + n; at < end; at += 3) pixels[at] = TOUCHED | GREEN;
    });
    return encoder.add({ ...picture, raster: { ...picture.raster, pixels } }, 0);
  });
  frames.push(encoder.flush());
  return played(parseGif(concat(encoder.head(), ...frames.flat())));
}

test('redrawing one area shows what redrawing whole frames does, but for which colours make way', async () => {
  const kinds = fc.record({
    colours: fc.constantFrom(5, 200, 256),
    transparent: fc.constantFrom(-1, 0, 255),
    seed: fc.nat(),
  });
  const corners = fc.record({ x: upTo(119), y: upTo(129), width: upTo(120, 1), height: upTo(60, 1) });
  const property = fc.asyncProperty(kinds, corners, async (kind, { x, y, width, height }) => {
    const area = { x, y, width: Math.min(width, size.width - x), height: Math.min(height, size.height - y) };
    const gif = grainy(kind);
    const [surveyed, play] = [await survey(gif), insetPlayer(area)];
    const screen = new Screen(gif);
    const frame = framer(screen, { rotation: 0 });
    const inset = marked(gif, area, wholeOf(area), (n) => play(surveyed[n]));
    const whole = marked(gif, size, area, (n) => {
      const step = screen.step();
      const used = [...surveyed[n].counts.keys()].filter((index) => surveyed[n].counts[index] > 0);
      expect(new Set(used)).toEqual(new Set(step.indices));
      return frame(step);
    });
    // A stand-in is one step of red away, and the two ways may go opposite ways.
    const allowed = kind.colours === 256 ? 2 ** 2 : 0;
    inset.forEach((pixels, n) => {
      expect(pixels.findIndex((pixel, at) => !pixel || distance(pixel, whole[n][at]) > allowed)).toBe(-1);
      expect(pixels.filter((pixel, at) => pixel !== whole[n][at]).length).toBeLessThan(pixels.length / 30);
    });
    expect(inset[0][y * size.width + x]).toBe(OPAQUE | GREEN);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

test.each([
  ['transparent ground', [{ hasGaps: true }, {}]],
  ['interlacing', [{}, { interlaced: true }]],
  ['a frame that is cleared', [{ disposal: 2 }, {}]],
  ['a frame that is off the corner', [{}, { rect: { ...size, x: 1, y: 0 } }]],
  ['a palette that changes', [{}, { palette: new Uint8Array(768) }]],
  ['a frame with too few pixels', [{}, { data: encodeLzw(new Uint8Array(99), 256) }]],
  ['a frame with room to put colours back', [{}, { inks: 9 }]],
])('whole frames are redrawn for %s', async (_, changes) => {
  expect(await survey(grainy({}, changes))).toBeNull();
});
