import fc from 'fast-check';
import { expect, test } from 'vitest';
import { unpack } from './codes';
import { decodeLzw } from './lzw';
import { encodeLzw } from './lzwEncode';

test('decodes the sample that the format is taught by', () => {
  const data = Buffer.from('02168c2d99872a1cdc33a00275ec95faa8de608c04914c0100', 'hex');
  const { indices } = decodeLzw(unpack(data), 100);
  expect(indices.join('').slice(0, 40)).toBe('1111122222'.repeat(3) + '1110000222');
  expect(Buffer.from(encodeLzw(indices, 4))).toEqual(data);
});

test('any indices come back, across full tables and long runs, and after a change among copied codes', () => {
  const sizes = [
    fc.integer({ min: 1, max: 256 }),
    fc.integer({ min: 1, max: 30_000 }),
    fc.integer({ min: 1, max: 40 }),
  ];
  const property = fc.property(fc.tuple(...sizes), fc.nat(), ([colours, length, run], seed) => {
    const indices = new Uint8Array(length).map((_, at) => {
      if (at % run === 0) seed = (Math.imul(seed, 1103515245) + 12345) >>> 0;
      return (seed >>> 12) % colours;
    });
    const decoded = decodeLzw(unpack(encodeLzw(indices, colours)), length + 9);
    expect(Buffer.compare(decoded.indices, indices)).toBe(0);
    const changed = indices.slice().fill(0, seed % length, (seed % length) + run);
    expect(Buffer.compare(decodeLzw(unpack(encodeLzw(changed, colours, decoded)), length + 9).indices, changed)).toBe(
      0,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
