import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumsOf } from './sums';

const range = (count) => Array.from({ length: count }, (_, i) => i);
const sum = (values) => values.reduce((total, value) => total + value, 0);

test('the sums are those of adding byte by byte, for any width, start and height', () => {
  const shapes = fc.record({
    width: fc.integer({ min: 1, max: 13 }),
    height: fc.constantFrom(1, 7, 256, 257, 600),
    offset: fc.nat(5),
    step: fc.constantFrom(1, 2),
    darkest: fc.constantFrom(0, 255),
  });
  fc.assert(
    fc.property(shapes, ({ width, height, offset, step, darkest }) => {
      const stride = width * step;
      const length = offset + stride * height - (step - 1);
      const data = Uint8Array.from(range(length), (i) => Math.max(darkest, (i * i * 31) % 256));
      const at = (x, y) => data[offset + y * stride + x * step];
      const { columns, rows } = sumsOf(data, { offset, stride, step }, { width, height });
      expect([...columns]).toEqual(range(width).map((x) => sum(range(height).map((y) => at(x, y)))));
      if (step === 1) expect([...rows]).toEqual(range(height).map((y) => sum(range(width).map((x) => at(x, y)))));
    }),
    { seed: 1 },
  );
});
