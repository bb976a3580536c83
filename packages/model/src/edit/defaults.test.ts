import { expect, test } from 'vitest';
import { readableSizePt } from './defaults';

test.each([
  [1920, 1080, 44],
  [568, 320, 44],
  [480, 270, 52],
  [160, 120, 117],
  [32, 32, 200],
])('a new stamp on %i x %i has the size %i', (width, height, sizePt) => {
  expect(readableSizePt({ width, height })).toBe(sizePt);
});
