import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import { makeClip, makePhoto } from '../support/fixtures';
import { frameOf, frameTimes, probe, readStamp, tagsOf } from '../support/readers';
import { button, choose, expect, importFile, openExport, openTab, runExport, storedFiles, test } from './support';

const created = '2024-03-05T23:07:00+0900';
const tags = { DateTimeOriginal: '2024:03:05 23:07:00' };

const exportsOf = async (page: Page) => (await storedFiles(page)).filter((path) => path.includes('/exports/'));

const renameStored = (page: Page, path: string, name: string) =>
  page.evaluate(
    async ([parts, name]) => {
      let folder = await navigator.storage.getDirectory();
      for (const part of parts.slice(0, -1)) folder = await folder.getDirectoryHandle(part);
      await (await folder.getFileHandle(parts.at(-1))).move(name);
    },
    [path.split('/'), name] as const,
  );

test('a clip is exported at the chosen size with its capture time, then opened', async ({ page }) => {
  await importFile(page, makeClip({ name: 'site.mov', picture: 'color=c=navy', size: '1920x1080', fps: 10, created }));
  await openExport(page);
  await expect(page.getByRole('radiogroup', { name: 'Resolution' }).getByRole('radio')).toHaveText([
    'Original',
    '720p',
  ]);
  await expect(page.getByRole('switch', { name: 'Keep location' })).toBeHidden();
  await choose(page, '720p');
  await expect(page.getByText('1280 × 720')).toBeVisible();

  const file = await runExport(page);
  expect(basename(file)).toBe('site-stamped.mp4');
  expect(probe(file)).toMatchObject({ width: 1280, height: 720, audio: { codec_name: 'aac' } });
  expect(frameTimes(file)).toHaveLength(10);
  expect(readStamp(frameOf(file), 8, '50%x15%')).toBe('2024-03-05 23:07:00');

  await button(page, 'Open').click();
  const shownWidth = () => page.locator('video:visible').evaluate((video: HTMLVideoElement) => video.videoWidth);
  await expect.poll(shownWidth).toBe(1280);
  await button(page, 'Back').click();
  await button(page, 'Done').click();
  await openTab(page, 'Projects');
  await expect(page.getByRole('listitem')).toContainText('Exported');
});

test('a location is left out unless it is kept', async ({ page }) => {
  const place = { GPSLatitude: 51.5, GPSLatitudeRef: 'N', GPSLongitude: 7.25, GPSLongitudeRef: 'E' };
  await importFile(page, makePhoto({ tags: { ...tags, ...place } }));
  await openExport(page);
  expect(tagsOf(await runExport(page)).GPSLatitude).toBeUndefined();

  await button(page, 'Back').click();
  await openExport(page);
  await page.getByRole('switch', { name: 'Keep location' }).click();
  expect(tagsOf(await runExport(page)).GPSLatitude).toBe(51.5);
  expect(await exportsOf(page)).toHaveLength(1);
});

test('Cancel and leaving both stop an export, and leave a draft and no file', async ({ page }) => {
  // Quick to make but long to export, since a running clock needs a frame for every second.
  await importFile(page, makeClip({ picture: 'color=c=navy', seconds: 7200, fps: '1/30', audio: null, created }));
  await openExport(page);
  const progress = page.getByRole('progressbar', { name: 'Exporting' });

  await button(page, 'Export').click();
  await expect(progress).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await button(page, 'Cancel').click();
  await expect(button(page, 'Export')).toBeVisible();
  await expect.poll(() => exportsOf(page)).toEqual([]);

  await button(page, 'Export').click();
  await page.goBack();
  await button(page, 'Keep exporting').click();
  await expect(progress).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Stop and leave').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await expect.poll(() => exportsOf(page)).toEqual([]);
  await button(page, 'Back').click();
  await openTab(page, 'Projects');
  await expect(page.getByRole('listitem')).toContainText('Draft');
});

test('a failed export gives its reason, which the project keeps, and Retry finishes it', async ({ page }) => {
  await importFile(page, makePhoto({ tags }));
  await openExport(page);
  const source = (await storedFiles(page)).find((path) => path.includes('/source.'));
  await renameStored(page, source, 'away');
  await button(page, 'Export').click();
  await expect(page.getByText('The export failed. Original file missing.')).toBeVisible();

  await renameStored(page, source.replace(/[^/]+$/, 'away'), basename(source));
  await button(page, 'See your projects').click();
  await expect(page.getByRole('listitem')).toContainText('Export failed');
  await page.getByRole('listitem').getByRole('button', { name: 'Open' }).click();
  await openExport(page);
  expect(probe(await runExport(page, 'Retry'))).toMatchObject({ width: 1200, height: 800 });
});

test('Export warns when the time is only that of the last change', async ({ page }) => {
  await importFile(page, makePhoto());
  await openExport(page);
  await expect(page.getByRole('alert')).toContainText("the file's modified time");
});
