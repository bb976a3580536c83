import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinBlocks } from './block';
import { changeSpeed } from './changeSpeed';
import { fit } from './fit';
import { loop } from './loop';

const format = { sampleRate: 8000, numberOfChannels: 1 };

const inBlocks = (samples, size) => ({
  async *[Symbol.asyncIterator]() {
    for (let at = 0; at < samples.length; at += size) yield [samples.subarray(at, at + size)];
  },
});

async function take(blocks, frames) {
  const all = [];
  for await (const block of fit(blocks, frames, format)) all.push(block);
  return joinBlocks(all, format)[0];
}

const waves = (frames) => Float32Array.from({ length: frames }, (_, i) => Math.sin((2 * Math.PI * (i % 20)) / 20));

test('a sound that was made to loop repeats sample for sample, whether it is kept or decoded again', async () => {
  const lengths = fc.oneof(fc.integer({ min: 4, max: 500 }), fc.constant(12_400));
  await fc.assert(
    fc.asyncProperty(lengths, fc.integer({ min: 50, max: 5000 }), async (count, size) => {
      const frames = count * 20;
      const played = await take(
        loop({ blocks: inBlocks(waves(frames), size), frames, padding: 0 }, format),
        frames * 2.5,
      );
      expect(Buffer.from(played.buffer).equals(Buffer.from(waves(frames * 2.5).buffer))).toBe(true);
    }),
    { seed: 5, numRuns: 12 },
  );
});

test.each([1, 2, 3, 17])('a sound of %i frames still fills the time', async (frames) => {
  const blocks = inBlocks(new Float32Array(frames).fill(0.5), 4);
  expect(new Set(await take(loop({ blocks, frames, padding: 500 }, format), 1000))).toEqual(new Set([0.5]));
});

test.each([0.25, 0.5, 1.5, 2])('at %s× a beep is still on time after three minutes', async (speed) => {
  const samples = new Float32Array(181 * 8000);
  samples.set(waves(4000), 180 * 8000);
  const played = await take(changeSpeed(inBlocks(samples, 1024), speed, format), Math.round(samples.length / speed));
  const heardAt = played.findIndex((value) => Math.abs(value) > 0.2) / 8000;
  expect(Math.abs(heardAt * speed - 180)).toBeLessThan(1 / 60);
});
