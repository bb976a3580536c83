import type { Page } from '@playwright/test';
import { makeClip } from '../support/fixtures';
import { makeGif } from '../support/gifs';
import { probe, readStamp } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { filesLike, loseFiles, openFirst, photoAt, toProjects } from './projectsSupport';
import { expectSlides, importPhotos, pickFiles, step } from './slideshowSupport';
import { button, choose, expect, exportFile, importFile, openExport, openTab, pickFile, test } from './support';
import { stampOf, typeTime } from './timestampSupport';

const FIND = 'Choose from Files';
const heading = (page: Page, name: string) => page.getByRole('heading', { name });

function tune() {
  const file = scratch('tune.wav');
  ffmpeg('-f', 'lavfi', '-i', 'sine=440:d=3', file);
  return file;
}

test('the same file brings the whole edit back, and a different one only its own time', async ({ page }) => {
  const photo = photoAt('23:07:00');
  await importFile(page, photo);
  await typeTime(page, '2020-01-02', '03:04:05');
  await toProjects(page);
  await loseFiles(page, /source/);
  await page.reload();
  await expect(page.getByRole('listitem')).toContainText('Original file missing');
  await openFirst(page);
  await pickFile(page, FIND, makeClip());
  await expect(page.getByRole('alert')).toContainText('not a photo');
  await pickFile(page, FIND, photo);
  await expect(stampOf(page)).toHaveAccessibleName('2020-01-02 03:04:05');

  await loseFiles(page, /originals/);
  await page.reload();
  // It has the name and the size of the first.
  const other = photoAt('11:30:00');
  await pickFile(page, FIND, other);
  await button(page, 'Cancel').click();
  await expect.poll(() => filesLike(page, /originals/)).toEqual([]);
  await pickFile(page, FIND, other);
  await button(page, 'Use').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 11:30:00');
  expect(readStamp(await exportFile(page), 8, '50%x15%')).toBe('2024-03-05 11:30:00');
});

test("a slideshow's photos go back to their places, and then its music is asked for", async ({ page }) => {
  const photos = ['a', 'b', 'c'].map((name, index) => photoAt(`10:0${index}:00`, `${name}.jpg`));
  const music = tune();
  await importPhotos(page, photos);
  await step(page, 'Duration', 1);
  await openTab(page, 'Music');
  await pickFile(page, 'Choose music', music);
  await expect(page.getByText('tune.wav')).toBeVisible();
  await openExport(page);
  await loseFiles(page, /slides|sounds/);
  await page.goto('/projects');
  await openFirst(page);

  await pickFiles(page, FIND, [photos[2], photoAt('09:00:00', 'stranger.jpg'), photos[0]]);
  await expect(page.getByText('b.jpg', { exact: true })).toBeVisible();
  await expect(button(page, 'Open anyway')).toBeVisible();
  await pickFiles(page, FIND, [photos[1]]);
  await expect(heading(page, 'Sound file missing')).toBeVisible();
  await pickFile(page, FIND, music);
  await expectSlides(page, ['a.jpg, 2.5 s', 'b.jpg, 2 s', 'c.jpg, 2 s']);
  expect(await filesLike(page, /originals/)).toHaveLength(3);
  expect(Number(probe(await exportFile(page)).audio.duration)).toBeCloseTo(6.5, 1);
});

test('a different photo in a slideshow does not get the time that was typed for the others', async ({ page }) => {
  await importPhotos(page, [photoAt('10:00:00', 'a.jpg'), photoAt('10:01:00', 'b.jpg')]);
  await openTab(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await typeTime(page, '2020-01-02', '03:04:05');
  await openExport(page);
  await loseFiles(page, /slides/);
  await page.goto('/projects');
  await openFirst(page);
  await pickFiles(page, FIND, [photoAt('11:30:00', 'a.jpg'), photoAt('10:01:00', 'b.jpg')]);
  await expect(page.getByRole('dialog')).toContainText('a typed time is reset');
  await button(page, 'Use').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 11:30:00');
});

test("a clip's replacement sound is asked for", async ({ page }) => {
  const sound = tune();
  await importFile(page, makeClip({ audio: null }), 'Video Edit');
  await openTab(page, 'Sound');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose(page, 'Replace')]);
  await chooser.setFiles(sound);
  await expect(page.getByText('tune.wav')).toBeVisible();
  await toProjects(page);
  await loseFiles(page, /sounds/);
  await openFirst(page);
  await expect(heading(page, 'Sound file missing')).toBeVisible();
  await pickFile(page, FIND, sound);
  expect(Number(probe(await exportFile(page)).audio.duration)).toBeCloseTo(1, 1);
});

for (const [tool, make] of [
  ['Image Edit', () => photoAt('23:07:00')],
  ['Video Edit', () => makeClip()],
  ['GIF Edit', () => makeGif()],
] as const) {
  test(`${tool}: a turn shows in the thumbnail, and outlives a reload`, async ({ page }) => {
    const file = make();
    await importFile(page, file, tool);
    await page
      .getByRole('tab', { name: /Rotate|Crop/ })
      .last()
      .click();
    await button(page, 'Rotate right').click();
    await toProjects(page);
    await expect.poll(() => filesLike(page, /thumbnail.json$/)).toHaveLength(1);
    await page.reload();
    const thumbnail = page.getByRole('listitem').locator('img').first();
    await expect
      .poll(() => thumbnail.evaluate((img: HTMLImageElement) => img.naturalHeight > img.naturalWidth))
      .toBe(true);
    await openFirst(page);
    await openExport(page);
    const { width, height } = probe(file);
    await expect(page.getByText(`${height} × ${width}`)).toBeVisible();
  });
}

test('with the cache setting on, an exported project keeps its export and says where its original went', async ({
  page,
}) => {
  const photo = photoAt('23:07:00');
  await importFile(page, photoAt('10:00:00', 'draft.jpg'));
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /Remove exported originals/ }).click();
  await openTab(page, 'Home');
  await importFile(page, photo);
  await exportFile(page);
  await expect(page.getByText('the app removes its own copy')).toBeVisible();
  expect(await filesLike(page, /source/)).toHaveLength(2);
  await button(page, 'Done').click();
  await expect.poll(() => filesLike(page, /source/)).toHaveLength(1);

  await page.goto('/projects');
  await expect(page.getByRole('listitem')).toHaveText([/Exported, original not kept/, /Draft/]);
  await expect(page.getByRole('listitem').first().locator('img').first()).toBeVisible();
  await openFirst(page);
  await expect(page.getByText('As you chose in Settings')).toBeVisible();
  await button(page, 'View the export').click();
  await expect(heading(page, 'photo-stamped.jpg')).toBeVisible();
  await button(page, 'Back').click();
  await pickFile(page, FIND, photo);
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:00');
});
