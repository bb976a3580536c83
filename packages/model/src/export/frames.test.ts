import fc from 'fast-check';
import { expect, test } from 'vitest';
import { frameThinner, timeFrames } from './frames';

const seeded = { seed: 1, numRuns: 300 };
const ticksAt = (phase) => (at) => (Math.floor((at + phase) / 1000) + 1) * 1000 - phase;

test('the frames of a picture cover its span with no gap, and none outlasts its second', () => {
  const span = fc.tuple(fc.nat(1e6), fc.integer({ min: 1, max: 9000 }), fc.nat(999));
  fc.assert(
    fc.property(span, ([start, length, phase]) => {
      const frames = [
        ...timeFrames({ start, end: start + length }, { start: 0, end: Infinity, speed: 1 }, ticksAt(phase)),
      ];
      expect([...frames.map((frame) => frame.start), start + length]).toEqual([start, ...frames.map(({ end }) => end)]);
      for (const frame of frames) {
        expect(frame.clockAt).toBe(frame.start);
        expect(frame.end - ticksAt(phase)(frame.start)).toBeLessThanOrEqual(101);
      }
    }),
    seeded,
  );
});

test('only a short last frame shows the time at which it ends', () => {
  const clockOf = (span, isLast) =>
    [...timeFrames(span, { start: 0, end: isLast ? span.end : Infinity, speed: 1 }, ticksAt(0))].map(
      ({ clockAt }) => clockAt,
    );
  expect(clockOf({ start: 9960, end: 10000 }, true)).toEqual([10000]);
  expect(clockOf({ start: 9960, end: 10000 }, false)).toEqual([9960]);
  expect(clockOf({ start: 9000, end: 10000 }, true)).toEqual([9000]);
});

test('fast video is thinned to 60 frames a second and keeps its length; slower video loses nothing', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 960 }), fc.integer({ min: 1, max: 400 }), (rate, count) => {
      const at = (i) => (i * 1000) / rate;
      const thin = frameThinner(rate, { start: 0, end: at(count), speed: 1 });
      const kept = Array.from({ length: count }, (_, i) => thin({ start: at(i), end: at(i + 1) })).filter(Boolean);
      expect([...kept.map(({ start }) => start), at(count)]).toEqual([0, ...kept.map(({ end }) => end)]);
      if (rate <= 61) expect(kept).toHaveLength(count);
      else expect(kept.length).toBeLessThanOrEqual(Math.ceil((count * 60) / rate) + 1);
    }),
    seeded,
  );
});
