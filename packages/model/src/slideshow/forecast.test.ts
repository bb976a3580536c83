import { expect, test } from 'vitest';
import { parseJobFile } from '../export/jobFile';
import { estimateSlideshowBytes } from './forecast';

const photo = { kind: 'image', codec: 'jpeg', width: 4048, height: 3036, codedBytes: 4_028_911, lumaStep: 5.8 };

// The sizes of real exports of that photo, shown twice.
test.each([
  ['low', 457903],
  ['medium', 657464],
  ['high', 1079452],
])('the estimate at %s quality is within a fifth', (quality, exported) => {
  const job = parseJobFile({ sources: ['a.jpg', 'a.jpg'], output: 'a.mp4', slideshow: {}, export: { quality } }, 0);
  expect(Math.abs(estimateSlideshowBytes([photo, photo], job.slideshow, job.export) / exported - 1)).toBeLessThan(0.2);
});
