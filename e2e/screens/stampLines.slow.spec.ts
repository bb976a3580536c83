import { makePhoto } from '../support/fixtures';
import { maxDifference, pixels, readStamp } from '../support/readers';
import { button, expect, exportFile, importFile, pickFile, test } from './support';
import { openTool, stampOf, typeTime } from './timestampSupport';

test.use({ viewport: { width: 360, height: 640 }, deviceScaleFactor: 2 });

const GPS = { GPSLatitude: 48.85837, GPSLatitudeRef: 'N', GPSLongitude: 2.29448, GPSLongitudeRef: 'E' };
const photo = (tags = {}) =>
  makePhoto({ picture: 'color=c=navy', tags: { DateTimeOriginal: '2024:03:05 23:07:00', ...tags } });

test('lines are previewed, undone and exported, and the next file starts with them and its own time', async ({
  page,
}) => {
  const flip = (name: string) => page.getByRole('switch', { name }).click();
  await importFile(page, photo(GPS));
  await typeTime(page, '2023-01-02', '10:00:00');
  await openTool(page, 'Lines');
  await page.getByRole('textbox', { name: 'Note' }).fill('Job 4471');
  await flip('Coordinates');
  await flip('Mark a changed time');
  await flip('File name');
  await expect(stampOf(page)).toHaveAccessibleName(/photo\.jpg$/);
  await button(page, 'Undo').click();
  const lines = ['2023-01-02 10:00:00', 'Time set by hand', 'Job 4471', '48.85837° N, 2.29448° E'];
  await expect(stampOf(page)).toHaveAccessibleName(lines.join(', '));
  await expect(page.getByText('Printed coordinates show even if')).toBeVisible();
  expect(readStamp(await exportFile(page), 8, '60%x40%')).toBe(lines.join(' '));

  await page.goto('/');
  await importFile(page, photo());
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:00');
  await openTool(page, 'Lines');
  await button(page, 'Use the last note: Job 4471').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:00, Job 4471');
  await expect(page.getByText('This file has no coordinates.')).toBeVisible();
  await button(page, 'Reset to the plain style').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:00');
});

test('the Watermark tool starts with the image that was last exported', async ({ page }) => {
  await importFile(page, photo(), 'Watermark');
  await pickFile(page, 'Image', makePhoto({ name: 'logo.png', picture: 'color=c=red', size: '64x64' }));
  const first = pixels(await exportFile(page));
  await page.goto('/');
  await importFile(page, photo(), 'Watermark');
  expect(maxDifference(pixels(await exportFile(page)), first)).toBe(0);
});
