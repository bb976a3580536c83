import { ROTATIONS } from '@video-stamp/model';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { concat } from '../metadata/bytes';
import { frameHead, headBytes } from './blocks';
import { distance } from './colours';
import { Encoder } from './Encoder';
import { framer } from './framer';
import { parseGif, played } from './gifs.test.support';
import { insetPlayer, insetSize } from './inset';
import { encodeLzw } from './lzwEncode';
import { moverFor } from './mover';
import { apart, eachRow, intersection, ONE_PIXEL, OPAQUE, TOUCHED, wholeOf } from './raster';
import { Screen } from './Screen';
import { isPlain, surveyor } from './surveyor';

const size = { width: 120, height: 130 };
const GREEN = 0x00ff00;
const upTo = (max, min = 0) => fc.integer({ min, max });

/** The picture of the `areas` for each frame in turn, or null for one that must be redrawn whole. */
function insets(gif, areas, framing = { rotation: 0 }) {
  const mover = moverFor(size, framing);
  const [survey, play] = [surveyor(mover, areas), insetPlayer(areas)];
  return (n) => {
    const surveyed = isPlain(gif.frames[n], size, mover, areas) && survey(gif.frames[n]);
    return surveyed ? play(surveyed, []) : null;
  };
}

/** Noise in steps of red, where each frame has several runs. Each of `changes` makes one frame. */
function grainy({ colours = 256, transparent = 255, seed = 1 }, changes = [{}, {}, {}]) {
  const palette = new Uint8Array(768).map((_, at) => (at % 3 === 0 ? at / 3 : 0));
  const random = (below) => ((seed = (Math.imul(seed, 1103515245) + 12345) >>> 0) >>> 12) % below;
  const frames = changes.map(({ inks = colours, hasGaps, data, ...change }, n) => {
    const { width, height } = change.rect ?? size;
    const indices = new Uint8Array(width * height).map(() => {
      if (transparent >= 0 && (hasGaps ?? n > 0) && random(3) === 0) return transparent;
      const index = random(inks);
      return index === transparent ? 1 : index;
    });
    const frame = { rect: wholeOf(size), palette: new Uint8Array(), transparent, disposal: 1, delayMs: 0 };
    return concat(frameHead({ ...frame, ...change }), data ?? encodeLzw(indices, Math.max(inks, transparent + 1)));
  });
  return parseGif(concat(headBytes({ size, palette }), ...frames));
}

/** Encodes the pictures with a green pattern at the `places`, which moves in each frame, and plays the result. */
function marked(gif, pictureSize, places, pictureOf) {
  const encoder = new Encoder(gif, pictureSize);
  const frames = gif.frames.map((_, n) => {
    const picture = pictureOf(n);
    const pixels = picture.raster.pixels.slice();
    for (let at = n; at < places.length; at += 3) pixels[places[at]] = TOUCHED | GREEN;
    return concat(...encoder.add({ ...picture, raster: { ...picture.raster, pixels } }, 0));
  });
  frames.push(...encoder.flush());
  return played(parseGif(concat(encoder.head(), ...frames)));
}

test('redrawing some areas shows what redrawing whole frames does, but for which colours make way', () => {
  const kinds = fc.record({
    colours: fc.constantFrom(5, 128, 200, 256),
    transparent: fc.constantFrom(-1, 0, 255),
    seed: fc.nat(),
  });
  const frameRects = fc.constantFrom(wholeOf(size), { x: 3, y: 5, width: 115, height: 120 });
  const corners = fc.record({ x: upTo(129), y: upTo(129), width: upTo(120, 1), height: upTo(40, 1) });
  const someCorners = fc.array(corners, { minLength: 1, maxLength: 3 });
  const moves = fc.record({
    rotation: fc.constantFrom(...ROTATIONS),
    crop: fc.constantFrom(undefined, { x: 0, y: 0.2, w: 0.8, h: 0.7 }),
  });
  const framings = fc.oneof(fc.constant({ rotation: 0 }), moves);
  const property = fc.property(kinds, frameRects, someCorners, framings, (kind, rect, rects, framing) => {
    const mover = moverFor(size, framing);
    const landed = mover.land(rect);
    const within = ({ x, y, ...area }) => ({
      ...area,
      x: landed.x + (x % landed.width),
      y: landed.y + (y % landed.height),
    });
    const areas = apart(rects.map((area) => intersection(within(area), landed)));
    const places = [];
    for (const area of areas)
      eachRow(mover.size, area, (start, end) =>
        places.push(...Array.from({ length: end - start }, (_, x) => start + x)),
      );
    const gif = grainy(kind, [{}, { rect }, {}]);
    const [made, insetAt] = [{ ...gif, size: mover.size }, insets(gif, areas, framing)];
    const screen = new Screen(size);
    const frame = framer(screen, mover);
    const counts = [];
    const inset = marked(made, insetSize(areas), [...places.keys()], (n) => {
      const picture = insetAt(n);
      counts.push(picture.origin.surround.counts);
      return picture;
    });
    const whole = marked(made, mover.size, places, (n) => {
      const picture = frame(screen.step(gif.frames[n]));
      const used = [...counts[n].keys()].filter((index) => counts[n][index] > 0);
      expect(new Set(used)).toEqual(new Set(picture.origin.indices));
      return picture;
    });
    // A stand-in is one step of red away, and the two ways may go opposite ways.
    const allowed = kind.colours === 256 ? 2 ** 2 : 0;
    inset.forEach((pixels, n) => {
      expect(pixels.findIndex((pixel, at) => !pixel || distance(pixel, whole[n][at]) > allowed)).toBe(-1);
      expect(pixels.filter((pixel, at) => pixel !== whole[n][at]).length).toBeLessThan(pixels.length / 30);
    });
    expect(inset[0][places[0]]).toBe(OPAQUE | GREEN);
  });
  fc.assert(property, { seed: 1, numRuns: 80 });
});

test.each(ROTATIONS)('frames that nothing is drawn on are still turned by %i and cropped', (rotation) => {
  const [gif, framing] = [grainy({}), { rotation, crop: { x: 0.5, y: 0, w: 0.5, h: 0.9 } }];
  const [screen, mover] = [new Screen(size), moverFor(size, framing)];
  const frame = framer(screen, mover);
  const made = marked({ ...gif, size: mover.size }, ONE_PIXEL, [], insets(gif, [ONE_PIXEL], framing));
  expect(made).toEqual(gif.frames.map((source) => frame(screen.step(source)).raster.pixels.slice()));
});

test.each([
  ['with room', 200, 0],
  ['that is full', 256, 1],
])('what a mark uncovers comes back through another palette %s', (_, colours, mostDistance) => {
  const palette = new Uint8Array(768).map((_, at) => [at / 3, 0, 1][at % 3]);
  const [gif, areas] = [grainy({ colours }, [{}, { palette }, { palette }]), [{ x: 9, y: 9, width: 40, height: 4 }]];
  const made = marked(gif, insetSize(areas), [...Array(160).keys()], insets(gif, areas));
  played(gif).forEach((source, n) => {
    const isMarked = (at) => made[n][at] === (OPAQUE | GREEN);
    expect(source.filter((_, at) => isMarked(at))).toHaveLength(Math.ceil((160 - n) / 3));
    // One step of blue to the other palette, and one of red to a stand-in.
    const wrong = source.findIndex((pixel, at) => !isMarked(at) && distance(pixel, made[n][at]) > 2 * mostDistance);
    expect(wrong).toBe(-1);
  });
});

test.each([
  ['transparent ground', [{ hasGaps: true }, {}]],
  ['interlacing', [{}, { interlaced: true }]],
  ['a frame that is cleared', [{ disposal: 2 }, {}]],
  ['a frame that is off the screen', [{}, { rect: { ...size, x: 1, y: 0 } }]],
  ['a frame that leaves out an area', [{}, { rect: { ...size, x: 1, y: 0, width: 119 } }]],
  ['a first frame that leaves ground bare', [{ rect: { ...size, x: 0, y: 0, width: 119 } }, {}]],
  ['a frame with too few pixels', [{}, { data: encodeLzw(new Uint8Array(99), 256) }]],
  ['a frame with room to put colours back', [{}, { inks: 9 }]],
])('whole frames are redrawn for %s', (_, changes) => {
  const insetAt = insets(grainy({}, changes), [{ x: 0, y: 0, width: 9, height: 9 }]);
  expect([0, 1].map(insetAt)).toContain(null);
});
