import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeLzw, encodeLzw } from './lzw';

test('decodes the sample that the format is taught by', () => {
  const data = Buffer.from('02168c2d99872a1cdc33a00275ec95faa8de608c04914c0100', 'hex');
  const indices = new Uint8Array(100);
  expect(decodeLzw(data, indices)).toBe(100);
  expect(indices.join('').slice(0, 40)).toBe('1111122222'.repeat(3) + '1110000222');
  expect(Buffer.from(encodeLzw(indices, 4))).toEqual(data);
});

test('any indices come back, across full tables and long runs', () => {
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
    const back = new Uint8Array(length + 9);
    expect(decodeLzw(encodeLzw(indices, colours), back)).toBe(length);
    expect(Buffer.compare(back.subarray(0, length), indices)).toBe(0);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
