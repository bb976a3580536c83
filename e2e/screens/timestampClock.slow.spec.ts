import { makeClip, makePhoto } from '../support/fixtures';
import { button, changeSetting, choose, expect, exportFile, importFile, openTab, test } from './support';
import { dateField, openTool, stampOf, timeField, typeTime } from './timestampSupport';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const photoAt = (DateTimeOriginal) => makePhoto({ tags: { DateTimeOriginal } });

test('a wrong clock is set by the true time or by an amount, and its export says so', async ({ page }) => {
  await importFile(page, photoAt('2024:03:05 23:07:00'));
  await button(page, 'Adjust').click();
  await dateField(page).fill('2024-03-07');
  await timeField(page).fill('01:07:30');
  await expect(field(page, 'Hours')).toHaveValue('2');
  await field(page, 'Days').fill('9999');
  await expect(page.getByRole('alert')).toContainText('more than a year from now');
  await field(page, 'Days').fill('1');
  await choose(page, 'Earlier');
  await expect(timeField(page)).toHaveValue('21:06:30');
  await button(page, 'Done').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-04 21:06:30');
  await button(page, 'Undo').click();
  await expect(page.getByText('From the camera')).toBeVisible();
  await button(page, 'Redo').click();

  const exported = await exportFile(page);
  await page.goto('/');
  await importFile(page, exported);
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-04 21:06:30');
  await expect(page.getByText('Shifted by hand, −1d 2h 30s')).toBeVisible();
});

test("a nameless header is not called the camera's, and can be read as local time", async ({ page }) => {
  await importFile(page, makeClip({ seconds: 1, fps: 5, args: ['-metadata', 'creation_time=2024-03-05T14:07:02Z'] }));
  await expect(page.getByText("From the file's header")).toBeVisible();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 09:07:02');
  await button(page, 'Adjust').click();
  await choose(page, 'Local time');
  await button(page, 'Done').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 14:07:02');
  await expect(page.getByText('Corrected by hand')).toBeVisible();
});

test("either of a repeated hour's times can be chosen, from the file or typed", async ({ page }) => {
  await importFile(page, photoAt('2024:11:03 01:30:00'));
  await choose(page, 'GMT');
  await expect(stampOf(page)).toHaveAccessibleName('2024-11-03 05:30:00 GMT');
  await button(page, 'Use second').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-11-03 06:30:00 GMT');

  await choose(page, 'Local');
  await typeTime(page, '2023-11-05', '01:15:00');
  await button(page, 'Use second').click();
  await choose(page, 'As recorded');
  await openTool(page, 'Format');
  await choose(page, 'ISO 8601, 2023-11-05T01:15:00-05:00');
});

test('a date alone, and a pattern of their own, which can be the default', async ({ page }) => {
  await openTab(page, 'Settings');
  await changeSetting(page, 'Default format', 'Own pattern');
  await field(page, 'Pattern').fill('DD.MM.YYYY');
  await button(page, 'Done').click();
  await expect(page.getByRole('button', { name: /^Default format, \d\d\.\d\d\.\d{4}$/ })).toBeVisible();
  await openTab(page, 'Home');
  await importFile(page, photoAt('2024:12:30 14:07:00'));
  await expect(stampOf(page)).toHaveAccessibleName('30.12.2024');

  await openTool(page, 'Format');
  await choose(page, 'Date only, month name, 30 Dec 2024');
  await choose(page, 'Own pattern, Write one…');
  await field(page, 'Pattern').fill('DD/mm at hh:mm A');
  await expect(page.getByRole('alert')).toContainText('"at" is no part of a date');
  await field(page, 'Pattern').fill('DD/mm "at" hh:mm A');
  await expect(page.getByRole('status')).toHaveText('30/12 at 02:07 PM');
  await button(page, 'Done').click();
  await expect(stampOf(page)).toHaveAccessibleName('30/12 at 02:07 PM');
});
