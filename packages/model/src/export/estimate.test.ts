import { expect, test } from 'vitest';
import { EMPTY_EDIT } from '../edit/defaults';
import { estimateBytes } from './estimate';

const png = { kind: 'image', codec: 'png', mayBeTransparent: false, capture: null, hasLocation: false } as const;
const options = { resolution: 'original', quality: 'high', keepLocation: false } as const;

// The last number is the size of a real export.
test.each([
  ['a palette logo', 1024, 1024, 8, 26_322, 144_381],
  ['a palette photo', 1800, 1200, 8, 595_297, 1_737_590],
  ['a grey photo', 1800, 1200, 8, 1_261_274, 2_529_822],
  ['a black and white scan', 1800, 1200, 1, 128_191, 696_568],
  ['a photo', 1800, 1200, 24, 3_255_611, 4_593_043],
  ['a 16-bit photo', 1620, 1080, 48, 9_160_359, 3_988_499],
])('the estimate for a PNG of %s is within a factor of two', (_, width, height, bitsPerPixel, bytes, exported) => {
  const estimate = estimateBytes({ ...png, width, height, bitsPerPixel, bytes }, options, EMPTY_EDIT);
  expect(estimate).toBeGreaterThan(exported / 2);
  expect(estimate).toBeLessThan(exported * 2);
});

test('a JPEG that is only overlaid stays about as large as its picture is', () => {
  const jpeg = { ...png, codec: 'jpeg', width: 4032, height: 3024, bytes: 9e6, reusableBytes: 5e6 };
  expect(estimateBytes(jpeg, options, EMPTY_EDIT)).toBe(5e6);
  expect(estimateBytes(jpeg, { ...options, quality: 'medium' }, EMPTY_EDIT)).toBeLessThan(2e6);
  expect(estimateBytes(jpeg, { ...options, resolution: '720p' }, EMPTY_EDIT)).toBeLessThan(2e5);
  expect(estimateBytes(jpeg, options, { ...EMPTY_EDIT, rotation: 180 })).toBeLessThan(3e6);
});
