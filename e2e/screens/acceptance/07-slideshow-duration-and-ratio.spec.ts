import { probe } from '../../support/readers';
import { ffmpeg, scratch } from '../../support/tools';
import { colourAt, importPhotos, plainPhoto, slide, step } from '../slideshowSupport';
import { choose, expect, FREE_USER, openExport, openTab, pickFile, runExport, test } from '../support';

test.use(FREE_USER);

test('7. Slideshow duration and ratio', async ({ page }) => {
  const music = scratch('tune.mp3');
  ffmpeg('-f', 'lavfi', '-i', 'sine=440:r=48000:d=9', music);
  await importPhotos(
    page,
    ['red', 'green', 'blue'].map((colour) => plainPhoto(colour)),
  );
  await step(page, 'Duration', -2);
  await slide(page, 'blue.jpg').click();
  await step(page, 'Duration', 2);
  await expect(page.getByText('3 photos, 6 s in all')).toBeVisible();
  await openTab(page, 'Frame');
  await choose(page, '4:3');
  await openTab(page, 'Music');
  await pickFile(page, 'Choose music', music);
  await expect(page.getByText('ends with the slides')).toBeVisible();

  await openExport(page);
  await expect(page.getByText('6 s, with music')).toBeVisible();
  const file = await runExport(page);
  const { video, audio, width, height } = probe(file);
  expect([width, height]).toEqual([960, 720]);
  expect(Number(video.duration)).toBeCloseTo(6, 2);
  expect(Number(audio.duration)).toBeCloseTo(6, 1);
  expect([0.9, 1, 2.9, 3].map((at) => colourAt(file, at))).toEqual(['red', 'green', 'green', 'blue']);
});
