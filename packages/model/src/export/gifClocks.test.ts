import { expect, test } from 'vitest';
import { gifClocks } from './gifClocks';

test.each([
  ['a short last frame shows its end', [500, 0, 400, 100], 0, [0, 500, 500, 1000]],
  ['a long one shows its start, and is not split', [100, 3000], 0, [0, 100]],
  ['a trim moves the clock on', [500, 500, 2000], 1, [500, 1000]],
  ['a frame by itself shows its start', [1000, 50], 1, [1000]],
])('%s', (_, delays, start, clocks) => {
  expect(gifClocks(delays, { start, end: delays.length })).toEqual(clocks);
});
