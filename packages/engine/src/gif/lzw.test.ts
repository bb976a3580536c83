import fc from 'fast-check';
import { expect, test } from 'vitest';
import { concat } from '../metadata/bytes';
import { unpack } from './codes';
import { decodeLzw } from './lzw';
import { encodeLzw } from './lzwEncode';
import { bandsOf, spliceLzw } from './splice';

test('decodes the sample that the format is taught by', () => {
  const data = Buffer.from('02168c2d99872a1cdc33a00275ec95faa8de608c04914c0100', 'hex');
  const { indices } = decodeLzw(unpack(data), 100);
  expect(indices.join('').slice(0, 40)).toBe('1111122222'.repeat(3) + '1110000222');
  expect(Buffer.from(encodeLzw(indices, 4))).toEqual(data);
});

const upTo = (max, min = 1) => fc.integer({ min, max });
const pictures = fc.tuple(upTo(256), upTo(60_000), upTo(40), fc.nat()).map(([colours, length, run, seed]) => ({
  colours,
  indices: new Uint8Array(length).map((_, at) => {
    if (at % run === 0) seed = (Math.imul(seed, 1103515245) + 12345) >>> 0;
    return (seed >>> 12) % colours;
  }),
}));
const decodeAll = (data, length) => decodeLzw(unpack(data), length + 9).indices;

test('any indices come back, across full tables and long runs', () => {
  const property = fc.property(pictures, ({ indices, colours }) => {
    expect(Buffer.compare(decodeAll(encodeLzw(indices, colours), indices.length), indices)).toBe(0);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

test('a splice gives its bands and its stand-ins, with roots as they were or wider', () => {
  const swaps = fc.array(fc.tuple(fc.nat(), fc.nat()), { maxLength: 3 });
  const property = fc.property(pictures, upTo(256), swaps, fc.nat(), ({ indices, colours }, more, swapped, chosen) => {
    const count = Math.max(colours, more);
    const standIns = new Map(swapped.map(([from, to]) => [from % colours, to % count]));
    const { coded } = decodeLzw(unpack(encodeLzw(indices, colours)), indices.length);
    const wanted = indices.map((index) => standIns.get(index) ?? index);
    const bands = bandsOf(coded.runs, (run) => (chosen >> (2 * coded.runs.indexOf(run))) % 4 === 1).map((band) => ({
      ...band,
      indices: wanted
        .subarray(band.from, band.to)
        .reverse()
        .fill(count - 1, 0, 5),
    }));
    const data = concat(...spliceLzw(coded, bands, count, standIns));
    expect(Buffer.compare(decodeAll(data, indices.length), wanted)).toBe(0);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('the codes after a band keep their very bytes', () => {
  const [indices] = fc.sample(fc.uint8Array({ minLength: 40_000, maxLength: 40_000 }), { seed: 1, numRuns: 1 });
  const data = encodeLzw(indices, 256);
  const { coded } = decodeLzw(unpack(data), indices.length);
  const [band] = bandsOf(coded.runs, ({ from }) => from === 0);
  const pieces = spliceLzw(coded, [{ ...band, indices: new Uint8Array(band.to) }], 256);
  expect(concat(...pieces.filter(({ buffer }) => buffer !== data.buffer)).length).toBeLessThan(800);
});
