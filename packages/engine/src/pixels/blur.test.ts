import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blurPlane } from './blur';

const seeded = { seed: 1, numRuns: 100 };

test('a flat picture stays as it is, and samples between those of the plane are not touched', () => {
  const side = fc.integer({ min: 1, max: 20 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.nat(255),
      fc.double({ min: 0.1, max: 200, noNaN: true }),
      (width, height, level, radius) => {
        const data = Uint8Array.from({ length: 2 * width * height }, (_, i) => (i % 2 ? level : (i * 37) % 256));
        const before = data.slice();
        blurPlane(data, { offset: 1, stride: 2 * width, step: 2 }, { width, height }, radius);
        expect(data).toEqual(before);
      },
    ),
    seeded,
  );
});

test('an edge stays in its place and spreads as far as the radius says', () => {
  fc.assert(
    fc.property(fc.double({ min: 1, max: 40, noNaN: true }), (radius) => {
      const data = Uint8Array.from({ length: 400 }, (_, x) => (x < 200 ? 0 : 255));
      blurPlane(data, { offset: 0, stride: 400, step: 1 }, { width: 400, height: 1 }, radius);
      const slope = Array.from({ length: 399 }, (_, x) => (data[x + 1] - data[x]) / 255);
      const moment = (power) => slope.reduce((sum, weight, x) => sum + weight * (x - 199) ** power, 0);
      expect(Math.abs(moment(1))).toBeLessThan(0.1);
      expect(Math.sqrt(moment(2)) / radius).toBeCloseTo(1, 1);
    }),
    seeded,
  );
});
