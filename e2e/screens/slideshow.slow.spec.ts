import { writeFileSync } from 'node:fs';
import { pixels, probe, readStamp } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { colourAt, expectSlides, frameAt, importPhotos, pickFiles, plainPhoto, slide, step } from './slideshowSupport';
import { button, expect, exportFile, openExport, openTab, pickFile, runExport, storedFiles, test } from './support';
import { stampOf } from './timestampSupport';
import { centreMark, typeMark } from './watermarkSupport';

test('slides are added, dragged, moved, removed and undone, and survive a reload', async ({ page }) => {
  await importPhotos(page, [plainPhoto('red'), plainPhoto('green')]);
  await expect(button(page, 'Remove this photo')).toBeDisabled();
  await button(page, 'Add photos').click();
  await pickFiles(page, 'Choose from Files', [plainPhoto('blue'), plainPhoto('gray')]);
  await expectSlides(page, ['red.jpg, 2 s', 'green.jpg, 2 s', 'blue.jpg, 2 s', 'gray.jpg, 2 s']);
  await step(page, 'Duration', -2);
  await button(page, 'Use for all').click();

  const { x, y, width } = await slide(page, 'red.jpg').boundingBox();
  const browser = await page.context().newCDPSession(page);
  const touch = (type, ...along: number[]) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints: along.map((by) => ({ x: x + 30 + by, y: y + 30 })) });
  await touch('touchStart', 0);
  await page.waitForTimeout(700);
  for (let by = 0; by <= 2 * width + 10; by += 10) await touch('touchMove', by);
  await page.waitForTimeout(200);
  await touch('touchEnd');
  await expectSlides(page, ['green.jpg, 1 s', 'blue.jpg, 1 s', 'red.jpg, 1 s', 'gray.jpg, 1 s']);
  await slide(page, 'blue.jpg').click();
  await button(page, 'Move earlier').click();
  await button(page, 'Remove this photo').click();
  await button(page, 'Undo').click();
  await slide(page, 'gray.jpg').click();
  await button(page, 'Remove this photo').click();
  // Export opens once the edit is on disk.
  await openExport(page);
  await page.goBack();
  await page.reload();
  await expectSlides(page, ['blue.jpg, 1 s', 'green.jpg, 1 s', 'red.jpg, 1 s']);
  expect((await storedFiles(page)).filter((path) => path.includes('/slides/'))).toHaveLength(3);

  const file = await exportFile(page);
  expect(probe(file)).toMatchObject({ seconds: 3, width: 1920, height: 1080, audio: undefined });
  expect([0, 1, 2].map((at) => colourAt(file, at))).toEqual(['blue', 'green', 'red']);
  await button(page, 'Open').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.duration)).toBe(3);
});

test('an unreadable photo is named, and a lone one is kept until it has company', async ({ page }) => {
  const broken = scratch('broken.jpg');
  writeFileSync(broken, 'These are only words.');
  await pickFiles(page, 'Slideshow', [plainPhoto('red'), broken]);
  await expect(page.getByText('Choose at least one more photo')).toBeVisible();
  await pickFiles(page, 'Choose from Photos', [broken, plainPhoto('blue')]);
  await expect(page.getByText('2 photos are ready')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText("broken.jpg: This file can't be opened");
  await button(page, 'Continue').click();
  await expectSlides(page, ['red.jpg, 2 s', 'blue.jpg, 2 s']);
});

test('each slide shows the watermark and its own time, and a doubtful one is named before the export', async ({
  page,
}) => {
  const taken = (time: string) => ({ DateTimeOriginal: `2024:03:05 ${time}`, OffsetTimeOriginal: '+01:00' });
  await importPhotos(page, [
    plainPhoto('black', taken('14:07:00')),
    plainPhoto('navy', taken('16:45:30')),
    plainPhoto('maroon'),
  ]);
  await openTab(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 14:07:00');
  await button(page, 'Play').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 16:45:30');
  await openTab(page, 'Layers');
  await button(page, 'Add watermark').click();
  await typeMark(page, 'ACME');
  await centreMark(page);

  await openExport(page);
  await expect(page.getByRole('alert')).toContainText('maroon.jpg: The file holds no capture time');
  const file = await runExport(page);
  expect(readStamp(frameAt(file, 1.9), 8, '40%x12%')).toContain('2024-03-05 14:07:00');
  expect(readStamp(frameAt(file, 2), 8, '40%x12%')).toContain('2024-03-05 16:45:30');
  // The photos are dark and hold no green, so any is the white mark.
  const middle = (at: number) =>
    pixels(frameAt(file, at), '-gravity', 'Center', '-crop', '30%x30%+0+0', '-scale', '1x1!');
  for (const at of [0, 2, 4]) expect(middle(at)[1]).toBeGreaterThan(8);
});

test('the preview plays the music from its offset, lap after lap, and fades it', async ({ page }) => {
  const music = scratch('tune.wav');
  ffmpeg('-f', 'lavfi', '-i', 'sine=440:r=48000:d=4.5', music);
  await importPhotos(page, [plainPhoto('red'), plainPhoto('blue')]);
  await page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    window.heard = [];
    HTMLAudioElement.prototype.play = function () {
      window.heard.push(this);
      return play.call(this);
    };
  });
  await openTab(page, 'Music');
  await pickFile(page, 'Choose music', music);
  await step(page, 'Start at', 3);
  for (const name of ['Loop', 'Fade out']) await page.getByRole('switch', { name }).click();
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  const { currentTime, volume, paused } = await page.evaluate(() => {
    const [{ currentTime, volume, paused }] = window.heard;
    return { currentTime, volume, paused };
  });
  expect(currentTime).toBeGreaterThanOrEqual(3);
  expect({ volume, paused }).toEqual({ volume: 0, paused: true });
});
