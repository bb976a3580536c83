import fc from 'fast-check';
import { expect, test } from 'vitest';
import { concat } from '../metadata/bytes';
import { frameHead, headBytes } from './blocks';
import { encodeLzw } from './lzwEncode';
import { readGif } from './open';
import { wholeOf } from './raster';

const size = { width: 30, height: 20 };
const frames = [1, 2, 3, 4].map((n) => {
  const frame = { rect: wholeOf(size), palette: new Uint8Array(6 * (n % 2)), transparent: n, disposal: 1 };
  const indices = new Uint8Array(600).map((_, at) => Math.imul(at * n, 2654435761) >>> 24);
  return concat(frameHead({ ...frame, delayMs: 10 * n }), encodeLzw(indices, 256));
});
const FILE = concat(headBytes({ size, palette: new Uint8Array(6), loopCount: 3 }), ...frames, Uint8Array.of(0x3b));

const outcome = (length, pieceBytes) =>
  readGif({ size: length, read: async (start, end) => FILE.slice(start, end) }, undefined, pieceBytes).catch(
    (error) => error.problem,
  );

test('a file reads the same in pieces of any size, whole or cut short', async () => {
  expect((await outcome(FILE.length, 20)).frames.map(({ delayMs }) => delayMs)).toEqual([10, 20, 30, 40]);
  expect(await outcome(FILE.length - 9, 20)).toMatchObject({ code: 'damaged-file' });
  const lengths = fc.oneof(fc.constant(FILE.length), fc.nat(FILE.length));
  await fc.assert(
    fc.asyncProperty(lengths, fc.integer({ min: 19, max: 900 }), async (length, pieceBytes) => {
      expect(await outcome(length, pieceBytes)).toEqual(await outcome(length));
    }),
    { seed: 1, numRuns: 60 },
  );
});
