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
  const jpeg = {
    ...png,
    codec: 'jpeg',
    width: 4032,
    height: 3024,
    bytes: 9e6,
    reusableBytes: 5e6,
    codedBytes: 5e6,
    lumaStep: 4,
  };
  expect(estimateBytes(jpeg, options, EMPTY_EDIT)).toBe(5e6);
  expect(estimateBytes(jpeg, { ...options, quality: 'medium' }, EMPTY_EDIT)).toBeLessThan(2.5e6);
  expect(estimateBytes(jpeg, { ...options, resolution: '720p' }, EMPTY_EDIT)).toBeLessThan(3e5);
  expect(estimateBytes(jpeg, options, { ...EMPTY_EDIT, rotation: 180 })).toBeLessThan(3.5e6);
});

// The last numbers are the sizes of real exports: whole at medium quality, and at 720p.
test.each([
  ['a phone JPEG', { codec: 'jpeg', width: 3072, height: 4080, codedBytes: 2078595, lumaStep: 6.8 }, 1294748, 169141],
  ['a 3 MP JPEG', { codec: 'jpeg', width: 2048, height: 1536, codedBytes: 723548, lumaStep: 12.7 }, 607850, 215229],
  ['a very fine JPEG', { codec: 'jpeg', width: 1280, height: 960, codedBytes: 832692, lumaStep: 1.5 }, 192138, 166515],
  ['a HEIC', { codec: 'heic', width: 3024, height: 4032, codedBytes: 1627189 }, 1994373, 263287],
])('the estimate for %s is within a fifth', (_, facts, medium, small) => {
  const estimate = (choice) => estimateBytes({ ...png, ...facts, bytes: 9e6 }, { ...options, ...choice }, EMPTY_EDIT);
  expect(Math.abs(estimate({ quality: 'medium' }) / medium - 1)).toBeLessThan(0.2);
  expect(Math.abs(estimate({ resolution: '720p' }) / small - 1)).toBeLessThan(0.2);
});

test.each([
  ['high', 473043],
  ['medium', 418552],
  ['low', 349213],
])('the estimate for a coarse JPEG at %s quality is within a fifth', (quality, exported) => {
  const jpeg = { ...png, codec: 'jpeg', width: 1800, height: 1200, codedBytes: 346829, lumaStep: 31.2 };
  expect(Math.abs(estimateBytes(jpeg, { ...options, quality }, EMPTY_EDIT) / exported - 1)).toBeLessThan(0.2);
});
