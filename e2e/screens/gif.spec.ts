import { makePhoto } from '../support/fixtures';
import { gifFacts, gifFrame, gifPixels, makeGif } from '../support/gifs';
import { readStamp } from '../support/readers';
import { button, expect, exportFile, importFile, pickFile, test } from './support';
import { openTool, stampOf, typeTime } from './timestampSupport';
import { centreOf, slider, touch } from './watermarkSupport';

// As a Pro user, since it also compares every pixel with the source's.
test('8. GIF trim: frames 10 to 30 give 21 frames with the original delays', async ({ page }) => {
  const source = makeGif({ frames: 40, delays: [4, 0, 12, 7, 30] });
  await importFile(page, source, 'GIF Edit');
  const [first, last] = [slider(page, 'First frame'), slider(page, 'Last frame')];
  const [from, end] = [await centreOf(first), await centreOf(last)];
  await touch(page, [from], [{ ...from, x: from.x + ((end.x - from.x - 16) * 9) / 40 }]);
  await expect(first).toHaveAttribute('aria-valuetext', '10');
  for (let step = 0; step < 10; step++)
    await page.getByRole('group', { name: 'Last frame' }).getByRole('button').first().click();
  await expect(page.getByText('21 frames of 40')).toBeVisible();
  await expect(page.getByText('Frame 30 of 40')).toBeVisible();

  const file = await exportFile(page);
  const before = gifFacts(source);
  expect(gifFacts(file)).toEqual({ ...before, delays: before.delays.slice(9, 30) });
  const frameBytes = 160 * 120 * 4;
  expect(gifPixels(file).equals(gifPixels(source).subarray(9 * frameBytes, 30 * frameBytes))).toBe(true);
});

test('a GIF takes a running stamp, which the preview and the export show at the same frames', async ({ page }) => {
  await importFile(page, makeGif({ picture: 'color=c=black', size: '1200x700', frames: 3, delays: [200] }), 'GIF Edit');
  await slider(page, 'First frame').press('ArrowRight');
  await openTool(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await typeTime(page, '2024-03-05', '14:07:00');
  for (const second of ['02', '04', '02'])
    await expect(stampOf(page)).toHaveAccessibleName(new RegExp(`14:07:${second}`));

  const file = await exportFile(page);
  expect(gifFacts(file).delays).toEqual([200, 200]);
  expect(readStamp(gifFrame(file, 0), 8)).toContain('14:07:02');
  expect(readStamp(gifFrame(file, 1), 8)).toContain('14:07:04');
});

test('GIF Edit refuses a photo, and a GIF of too many frames', async ({ page }) => {
  await pickFile(page, 'GIF Edit', makePhoto());
  await expect(page.getByText('This file is not a GIF')).toBeVisible();
  await pickFile(page, 'Choose from Files', makeGif({ size: '16x16', frames: 1001 }));
  await expect(page.getByText(/GIFs can be up to 50 MB and 1,?000 frames/)).toBeVisible();
});
