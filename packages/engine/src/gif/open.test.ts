import fc from 'fast-check';
import { expect, test } from 'vitest';
import { concat } from '../metadata/bytes';
import { frameHead, headBytes } from './blocks';
import { encodeLzw } from './lzwEncode';
import { inspectGif, listGif, loadGif, openGif } from './open';
import { wholeOf } from './raster';
import { readFrames } from './read';

const size = { width: 30, height: 20 };
const frames = Array.from({ length: 12 }, (_, n) => n + 1).map((n) => {
  const frame = { rect: wholeOf(size), palette: new Uint8Array(6 * (n % 2)), transparent: n, disposal: 1 };
  const indices = new Uint8Array(600).map((_, at) => Math.imul(at * n, 2654435761) >>> 24);
  return concat(frameHead({ ...frame, delayMs: 10 * n }), encodeLzw(indices, 256));
});
const FILE = concat(headBytes({ size, palette: new Uint8Array(6), loopCount: 3 }), ...frames, Uint8Array.of(0x3b));

const fileOf = (size) => ({ size, read: async (start, end) => FILE.slice(start, end) });
const outcome = (length, pieceBytes) => listGif(fileOf(length), pieceBytes).catch((error) => error.problem);

test('a file reads the same in pieces of any size, whole or cut short', async () => {
  expect((await outcome(FILE.length, 20)).frames.map(({ delayMs }) => delayMs)).toEqual(
    frames.map((_, n) => 10 * (n + 1)),
  );
  expect(await outcome(FILE.length - 9, 20)).toMatchObject({ code: 'damaged-file' });
  const lengths = fc.oneof(fc.constant(FILE.length), fc.nat(FILE.length));
  await fc.assert(
    fc.asyncProperty(lengths, fc.integer({ min: 19, max: 900 }), async (length, pieceBytes) => {
      expect(await outcome(length, pieceBytes)).toEqual(await outcome(length));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a frame keeps its data while the next is in use, and later ones are read into the same memory', async () => {
  const { frames: listed } = await listGif(fileOf(FILE.length));
  for (const pieceBytes of [1, 1500, 9000]) {
    const read = [];
    for await (const frame of readFrames(fileOf(FILE.length), listed.slice(1), pieceBytes)) {
      await new Promise(setImmediate);
      for (const { data, start, end } of [...read.slice(-1), frame]) expect(data).toEqual(FILE.slice(start, end));
      read.push(frame);
    }
    expect(read).toHaveLength(11);
    expect(new Set(read.map(({ data }) => data.buffer)).size).toBeLessThanOrEqual(4);
  }
});

test('an export reads the list of frames again unless the file is as it was when it was inspected or shown', async () => {
  const source = { uri: 'a.gif', name: 'a.gif', modifiedMs: 1 };
  await inspectGif(source, fileOf(FILE.length));
  const unread = (size) => ({ size, read: () => Promise.reject(new Error('read')) });
  expect((await openGif(source, unread(FILE.length))).frames).toHaveLength(12);
  await expect(openGif({ ...source, modifiedMs: 2 }, unread(FILE.length))).rejects.toThrow('read');
  await expect(openGif({ ...source, uri: 'b.gif' }, unread(FILE.length))).rejects.toThrow('read');
  await expect(openGif(source, unread(FILE.length - 1))).rejects.toThrow('read');
  await loadGif('b.gif', fileOf(FILE.length));
  expect((await openGif({ ...source, uri: 'b.gif' }, unread(FILE.length))).frames).toHaveLength(12);
});
