import { expect, test } from 'vitest';
import { DEFAULT_TIMESTAMP } from '../edit/defaults';
import { freshMarkPlacement } from './fresh';

test('new marks take the free corners, and then the centre', () => {
  const overlays = [DEFAULT_TIMESTAMP];
  for (let count = 0; count < 4; count++) overlays.push(freshMarkPlacement({ imageUri: 'logo.png' }, overlays));
  expect(overlays.map(({ anchor }) => anchor)).toEqual([8, 6, 0, 2, 4]);
});

test.each([
  ['Shop', 0.3],
  ['Shop\n© Harbour Potters', 0.43],
  ['x'.repeat(200), 0.45],
])('a longer line starts wider, and leaves room for a stamp beside it: %j', (text, scale) => {
  expect(freshMarkPlacement({ text }, []).scale).toBe(scale);
});
