import { existsSync } from 'node:fs';
import { makePhoto } from '../support/fixtures';
import { readStamp } from '../support/readers';
import { button, changeSetting, expect, exportFile, importFile, openTab, storedFiles, test } from './support';

const photo = (name?: string) =>
  makePhoto({
    name,
    picture: 'color=c=navy',
    tags: { DateTimeOriginal: '2024:03:05 23:07:00', OffsetTimeOriginal: '+09:00' },
  });

test('a project starts with the defaults of Settings, and is the same after a reload', async ({ page }) => {
  await openTab(page, 'Settings');
  await changeSetting(page, 'Default format', /Day first/);
  await changeSetting(page, 'Default time zone', /^GMT/);
  await expect(button(page, 'Default time zone, GMT')).toBeVisible();
  await page.reload();
  await openTab(page, 'Home');
  await importFile(page, photo());

  await page.reload();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Projects');
  await page.reload();
  await button(page, 'Open photo.jpg').click();
  expect(readStamp(await exportFile(page), 8, '50%x15%')).toBe('05/03/2024 14:07 GMT');
});

test('deleting a project asks first, and removes only the copy', async ({ page }) => {
  const name = '<b>{{name}} & $t(back).jpg';
  const original = photo(name);
  await importFile(page, original);
  await button(page, 'Back').click();
  await openTab(page, 'Projects');

  await button(page, `Delete ${name}`).click();
  await button(page, 'Cancel').click();
  await expect(page.getByRole('listitem')).toContainText(name);

  await button(page, `Delete ${name}`).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Your edits will appear here')).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  expect(existsSync(original)).toBe(true);
});

test('the address of a deleted project says so, and leads back to Home', async ({ page }) => {
  await page.goto('/view/deleted');
  await expect(page.getByText('This export is no longer here')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Timestamp')).toBeVisible();
});
