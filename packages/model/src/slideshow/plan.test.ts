import fc from 'fast-check';
import { expect, test } from 'vitest';
import { slideFrames } from './plan';
import { SLIDE_MS } from './settings';

test("a slide's frames fill its time without a gap, and all but a tenth of a second is the true picture", () => {
  const fills = (startMs, lengthMs, refines) => {
    const frames = slideFrames(startMs, lengthMs, refines);
    expect([...frames.map(({ start }) => start), startMs + lengthMs]).toEqual([
      startMs,
      ...frames.map(({ end }) => end),
    ]);
    expect(frames.every(({ start, end }) => end - start > 33)).toBe(true);
    expect(frames[0].isLifted).toBe(false);
    expect(frames.every(({ isLifted, end }) => !isLifted || end < startMs + 101)).toBe(true);
  };
  fc.assert(fc.property(fc.nat(1e6), fc.integer({ min: SLIDE_MS.min, max: SLIDE_MS.max }), fc.boolean(), fills), {
    seed: 1,
  });
});
