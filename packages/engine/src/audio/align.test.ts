import fc from 'fast-check';
import { expect, test } from 'vitest';
import { align } from './align';
import { downmix } from './downmix';

const MONO = { sampleRate: 48000, numberOfChannels: 1 };
const seeded = { seed: 7, numRuns: 25 };

async function aligned(pieces, from, frames) {
  const samples: number[] = [];
  for await (const [channel] of align(pieces, { from, frames }, MONO)) samples.push(...channel);
  return samples;
}

/** Packets of 1024 samples of a signal, as a recorder whose clock runs `drift` times as fast would stamp them. */
const record = (signal, sampleRate, seconds, drift = 1) =>
  Array.from({ length: Math.ceil((seconds * sampleRate) / 1024) }, (_, packet) => {
    const timeOf = (i) => ((packet * 1024 + i) / sampleRate) * drift;
    const channel = Float32Array.from({ length: 1024 }, (_, i) => signal(timeOf(i)));
    return { timestamp: Math.round(timeOf(0) * 1000) / 1000, pcm: { channels: [channel], sampleRate } };
  });

const sine = (hertz) => (time) => Math.sin(2 * Math.PI * hertz * time);
const worst = (samples, expected) =>
  samples.reduce((most, value, i) => (i < 500 ? 0 : Math.max(most, Math.abs(value - expected(i / 48000)))), 0);

test('any rate comes out undelayed and clean', () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 8000, max: 192000 }), async (rate) => {
      expect(worst(await aligned(record(sine(2000), rate, 0.3), 0, 9600), sine(2000))).toBeLessThan(0.002);
    }),
    seeded,
  ));

test('what the new rate cannot hold is filtered out', async () => {
  expect(worst(await aligned(record(sine(30000), 96000, 0.3), 0, 9600), () => 0)).toBeLessThan(0.001);
});

test.each([0.998, 1.002])('a clock that runs %f times as fast is followed without a jump', async (drift) => {
  const clock = (time) => time / 30;
  const samples = await aligned(record(clock, 48000, 31, drift), 0, 30 * 48000);
  expect(worst(samples, clock) * 30).toBeLessThan(0.008);
});

test('whatever the timestamps, the length is as asked', () => {
  const pcm = fc.record({
    sampleRate: fc.constantFrom(8000, 44100, 48000),
    channels: fc
      .tuple(fc.integer({ min: 1, max: 9 }), fc.nat(3000))
      .map(([count, frames]) => Array(count).fill(new Float32Array(frames).fill(0.5))),
  });
  const piece = fc.record({ timestamp: fc.double({ min: -1, max: 2, noNaN: true }), pcm: fc.option(pcm) });
  return fc.assert(
    fc.asyncProperty(fc.array(piece), fc.nat(48000), async (pieces, frames) => {
      const samples = await aligned(pieces, 0, frames);
      expect(samples).toHaveLength(frames);
      expect(samples.every(Number.isFinite)).toBe(true);
    }),
    seeded,
  );
});

test('an overlap is dropped', async () => {
  const clock = (time) => time;
  const pieces = record(clock, 48000, 1);
  expect(worst(await aligned([...pieces.slice(0, 20), ...pieces.slice(10)], 0, 40000), clock)).toBeLessThan(0.001);
});

test.each([1, 3, 4, 5, 6, 7, 8, 12])('%i channels at full scale mix to full scale', (count) => {
  const mixed = downmix(Array(count).fill(Float32Array.of(1)), 2);
  expect(mixed.map(([value]) => value)).toEqual([expect.closeTo(1, 5), expect.closeTo(1, 5)]);
});
