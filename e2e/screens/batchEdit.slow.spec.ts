import type { Page } from '@playwright/test';
import { copyFileSync, utimesSync } from 'node:fs';
import { makeClip, makePhoto } from '../support/fixtures';
import { scratch } from '../support/tools';
import { applyTo, brokenFile, expectPlace, openFileSheet, photoOfDay } from './batchEditSupport';
import { button, expect, importFile, openTab, pickFile, storedFiles, test } from './support';
import { dateField, openTool, preview, stampOf, timeField, typeTime } from './timestampSupport';

test.use({ viewport: { width: 360, height: 640 } });

async function swipe(page: Page, by: number) {
  const { x, y, width, height } = await preview(page).boundingBox();
  await page.mouse.move(x + width / 2 + by * 50, y + height / 5);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - by * 50, y + height / 5, { steps: 8 });
  await page.mouse.up();
}

const expectStamp = (page: Page, text: string | RegExp) => expect(stampOf(page)).toHaveAccessibleName(text);

const copiesOf = (file: string, count: number) =>
  Array.from({ length: count }, (_, index) => {
    const copy = scratch(`copy${index}.jpg`);
    copyFileSync(file, copy);
    return copy;
  });

test('one edit applies to all, and what is set for one file stays with it', async ({ page }) => {
  const clip = makeClip({ created: '2024-03-03T10:00:00+0900' });
  await importFile(page, [photoOfDay(1), brokenFile(), photoOfDay(2, '900x1200'), clip]);
  await expectPlace(page, '1 / 3');
  await typeTime(page, '2021-08-09', '07:00:00');
  await swipe(page, 1);
  await expectPlace(page, 'day2.jpg');
  await expectStamp(page, '2024-03-02 10:00:00');

  await button(page, 'Adjust').click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('2');
  await button(page, 'Done').click();
  await applyTo(page, 'Only this file');
  await openTool(page, 'Format');
  await page.getByRole('radio', { name: /^Month name/ }).click();
  await applyTo(page, 'All files');
  await button(page, 'Next file').click();
  await expectStamp(page, '2024-03-03 12:00:00');
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await expectStamp(page, '03/03/2024 12:00');

  await page.reload();
  await expectStamp(page, '09/08/2021 07:00');
  await button(page, 'Next file').click();
  await expectStamp(page, '2 Mar 2024 12:00');
  await openFileSheet(page);
  await expect(page.getByText(/broken\.jpg/)).toBeVisible();
  await button(page, 'Back to the shared look').click();
  await button(page, 'Done').click();
  await expectStamp(page, '02/03/2024 12:00');
  await button(page, 'Previous file').click();
  await button(page, 'Undo').click();
  await expectStamp(page, '2 Mar 2024 12:00');

  await openTool(page, 'Lines');
  await page.getByRole('switch', { name: 'Counter' }).click();
  await button(page, 'Previous file').click();
  await openFileSheet(page);
  await page.getByRole('switch', { name: 'Leave this file out' }).click();
  await button(page, 'Done').click();
  await button(page, 'Next file').click();
  await expectStamp(page, /, 1\D+2$/);
  await button(page, 'Export').click();
  await expect(page).toHaveURL(/\/export\//);
});

test('a finger on the stamp moves it, and a finger beside it turns to the next file', async ({ page }) => {
  await importFile(page, [photoOfDay(1), photoOfDay(2)]);
  const touch = await page.context().newCDPSession(page);
  const slideLeft = async (x: number, y: number) => {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let by = 10; by <= 120; by += 10)
      await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: x - by, y }] });
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };
  const { x, y, width, height } = await stampOf(page).boundingBox();
  await slideLeft(x + width / 2, y + height / 2);
  await expect(button(page, 'Undo')).toBeEnabled();
  await expectPlace(page, '1 / 2');
  await slideLeft(x, y - 120);
  await expectStamp(page, '2024-03-02 10:00:00');
  expect((await stampOf(page).boundingBox()).x).toBeLessThan(x - 90);
});

test('doubtful times are listed before the export, to be set, accepted or left out', async ({ page }) => {
  const timeless = ['none1.jpg', 'none2.jpg'].map((name) => makePhoto({ name }));
  for (const file of timeless) utimesSync(file, 0, 0);
  await importFile(page, [...timeless, makePhoto({ name: 'IMG_20230526_211114.jpg' }), photoOfDay(1)]);
  await button(page, 'Export').click();
  await expect(page.getByRole('listitem')).toHaveText([/No time/, /No time/, /21:11:14From the file name/]);
  await button(page, 'Set the time of none1.jpg').click();
  await dateField(page).last().fill('2021-08-09');
  await button(page, 'Done').click();
  await expect(page.getByText('Enter a 24-hour time')).toBeVisible();
  await timeField(page).last().fill('07:00:00');
  await button(page, 'Done').click();
  await expect(page.getByRole('listitem')).toHaveText([/07:00:00Set by hand/, /No time/, /From the file name/]);
  await button(page, 'Use the estimate').click();
  await expect(page).toHaveURL(/\/export\//);
  await button(page, 'Back').click();
  await expectStamp(page, '2021-08-09 07:00:00');
  await button(page, 'Next file').click();
  await expectPlace(page, '2 / 4 · Left out');
});

test('a watermark is on every file, and a swipe beside it turns to the next', async ({ page }) => {
  await importFile(page, [makePhoto({ name: 'a.jpg' }), makePhoto({ name: 'b.jpg' })], 'Watermark');
  await button(page, 'Text').click();
  await page.getByRole('textbox').fill('Shop');
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
  await swipe(page, 1);
  await expectPlace(page, '2 / 2');
  await expect(preview(page).getByRole('img', { name: /Shop/ })).toBeVisible();
  await button(page, 'Export').click();
  await expect(page).toHaveURL(/\/export\//);
});

test('a lost file is found again and outlives a restart, and deleting the batch leaves nothing', async ({ page }) => {
  const second = photoOfDay(2);
  await importFile(page, [photoOfDay(1), second]);
  await page.evaluate(async () => {
    const projects = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects');
    for await (const id of projects.keys())
      await (await projects.getDirectoryHandle(id)).removeEntry('items', { recursive: true });
  });
  await page.goto('/projects');
  await expect(page.getByText('Original file missing')).toBeVisible();
  await button(page, 'Open day1.jpg and 1 more').click();
  await pickFile(page, 'Choose from Files', second);
  await expect(page.getByText('day1.jpg', { exact: true })).toBeVisible();
  await page.reload();
  await button(page, 'Open anyway').click();
  await button(page, 'Next file').click();
  await expectStamp(page, '2024-03-02 10:00:00');
  expect((await storedFiles(page)).filter((path) => path.includes('/originals/'))).toHaveLength(1);

  await page.goto('/');
  await openTab(page, 'Projects');
  await button(page, 'Delete day1.jpg and 1 more').click();
  await button(page, 'Delete').click();
  await expect.poll(() => storedFiles(page)).toEqual([]);
});

test('501 files are refused, Cancel leaves no copy, and 500 open', async ({ page }) => {
  const many = copiesOf(photoOfDay(1, '320x240'), 501);
  await pickFile(page, 'Timestamp', many);
  await expect(page.getByText('A batch holds up to 500, and you chose 501.')).toBeVisible();
  await pickFile(page, 'Choose from Files', many.slice(1));
  await expect(page.getByText(/Reading file \d+ of 500/)).toBeVisible();
  await button(page, 'Cancel').click();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await pickFile(page, 'Timestamp', many.slice(1));
  await expect(button(page, 'Undo')).toBeVisible({ timeout: 90_000 });
  await expectPlace(page, '1 / 500');
});
