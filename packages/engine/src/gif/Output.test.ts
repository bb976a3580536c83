import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Output } from './Output';

const SOURCE = new Uint8Array(100).map((_, at) => at);
const bytesOf = (piece) => [...(Array.isArray(piece) ? SOURCE.subarray(...piece) : piece)];

test('a slow host gets every piece in order, in batches no larger than they may be', async () => {
  const ranges = fc.tuple(fc.nat(50), fc.nat(50)).map(([start, length]) => [start, start + length]);
  const frames = fc.array(fc.array(fc.oneof(ranges, fc.uint8Array({ maxLength: 40, size: 'max' }))));
  const property = fc.asyncProperty(frames, async (added) => {
    const written = [];
    async function appendFrom(_, pieces) {
      await new Promise(setImmediate);
      expect(pieces.flatMap(bytesOf).length).toBeLessThanOrEqual(30);
      written.push(...pieces.flatMap(bytesOf));
    }
    const write = (position, bytes) => (expect(position).toBe(written.length), appendFrom('', [bytes]));
    const output = new Output({ write, appendFrom }, 'source', { bytes: 30, own: 12 });
    const expected = added.flat().flatMap(bytesOf);
    for (const pieces of added) {
      const lent = pieces.map((piece) => piece.slice());
      await output.add(lent);
      for (const piece of lent) piece.fill(0);
    }
    await output.flush();
    expect(written).toEqual(expected);
    expect(output.length).toBe(expected.length);
  });
  await fc.assert(property, { seed: 1, numRuns: 60 });
});
