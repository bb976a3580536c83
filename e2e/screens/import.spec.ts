import { readFileSync, writeFileSync } from 'node:fs';
import { makeClip, makePhoto } from '../support/fixtures';
import { scratch } from '../support/tools';
import { button, expect, openTab, pickFile, storedFiles, test } from './support';

function fileOf(name: string, content: string | Buffer) {
  const file = scratch(name);
  writeFileSync(file, content);
  return file;
}

test('an unreadable file is refused with its cause, and leaves nothing behind', async ({ page }) => {
  await pickFile(page, 'Timestamp', fileOf('empty.mp4', ''));
  await expect(page.getByRole('heading', { name: "This file can't be opened" })).toBeVisible();
  await expect(page.getByText('It is empty.')).toBeVisible();

  await pickFile(page, 'Choose from Files', fileOf('notes.jpg', 'These are notes, and no picture. '.repeat(40)));
  await expect(page.getByText('It is not a photo or a video.')).toBeVisible();

  await pickFile(page, 'Choose from Files', fileOf('cut.mp4', readFileSync(makeClip()).subarray(0, 9000)));
  await expect(page.getByText('It is damaged or cut short.')).toBeVisible();
  await expect(page.getByText('cut.mp4')).toBeVisible();

  expect(await storedFiles(page)).toEqual([]);
  await button(page, 'Back').click();
  await openTab(page, 'Projects');
  await expect(page.getByText('Your edits will appear here')).toBeVisible();
});

test('a good file opens after a bad one, and Back then leads to Home', async ({ page }) => {
  await pickFile(page, 'Timestamp', fileOf('empty.jpg', ''));
  await expect(page.getByText("This file can't be opened")).toBeVisible();
  await pickFile(page, 'Choose from Photos', makePhoto());
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goBack();
  await expect(button(page, 'Open photo.jpg')).toBeVisible();
});
