import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_SLIDESHOW } from './settings';
import { latestMusicOffset, musicVolume, slideAt, totalMs } from './timing';

test('each moment belongs to one slide, which starts exactly on time', () => {
  const durations = fc.array(fc.integer({ min: 500, max: 10_000 }), { minLength: 2, maxLength: 100 });
  fc.assert(
    fc.property(durations, fc.nat(), (all, pick) => {
      const index = pick % all.length;
      const start = totalMs(all.slice(0, index));
      expect(slideAt(all, start)).toEqual({ index, intoMs: 0 });
      expect(slideAt(all, start + all[index] - 1).index).toBe(index);
      expect(slideAt(all, Infinity)).toEqual({ index: all.length - 1, intoMs: all.at(-1) });
    }),
    { seed: 1 },
  );
});

test('a fade ends with the slides, or with music that ends first', () => {
  const fading = { ...DEFAULT_SLIDESHOW, fadeOut: true, musicOffsetMs: 1000 };
  expect([0, 3000, 4000].map((at) => musicVolume(fading, 10_000, 5000, at))).toEqual([1, 0.5, 0]);
  expect([4000, 9000].map((at) => musicVolume({ ...fading, musicLoop: true }, 10_000, 5000, at))).toEqual([1, 0.5]);
  expect(musicVolume(DEFAULT_SLIDESHOW, 10_000, 20_000, 9900)).toBe(1);
});

test('the latest start leaves at least a second', () => {
  expect([300, 1900, 8400].map(latestMusicOffset)).toEqual([0, 0, 7000]);
});
