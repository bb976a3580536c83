import { makePhoto } from '../support/fixtures';
import { gifFacts, gifFrame, makeGif } from '../support/gifs';
import { readStamp } from '../support/readers';
import { button, expect, exportFile, importFile, pickFile, test } from './support';
import { openTool, stampOf, typeTime } from './timestampSupport';
import { slider } from './watermarkSupport';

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
