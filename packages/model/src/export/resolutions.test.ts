import { expect, test } from 'vitest';
import { EMPTY_EDIT } from '../edit/defaults';
import { resolutionsFor } from './resolutions';

const facts = { bytes: 1, capture: null, hasLocation: false };

test.each([
  [4032, 3024, ['original', '1080p', '720p']],
  [1080, 1920, ['original', '720p']],
  [1280, 720, ['original']],
  [4000, 300, ['original']],
])('a photo of %i x %i is offered only sizes that differ', (width, height, offered) => {
  const photo = { ...facts, kind: 'image', codec: 'jpeg', mayBeTransparent: false, width, height } as const;
  expect(resolutionsFor(photo, EMPTY_EDIT)).toEqual(offered);
});
