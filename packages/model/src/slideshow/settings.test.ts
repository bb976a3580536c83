import { expect, test } from 'vitest';
import { slideshowFor } from './settings';

test('a new slideshow is upright only if most of its photos are', () => {
  const [upright, wide] = [
    { width: 3, height: 4 },
    { width: 4, height: 3 },
  ];
  expect(slideshowFor([upright, wide, upright]).aspect).toBe('portrait');
  expect(slideshowFor([upright, wide]).aspect).toBe('landscape');
});
