import { makeClip } from '../../support/fixtures';
import { tagsOf } from '../../support/readers';
import { scratch } from '../../support/tools';
import { button, expect, FREE_USER, test } from '../support';
import { importClip, likestFrame, stepper, stripBox } from '../videoSupport';

test.use(FREE_USER);

test('12. Thumbnail extraction', async ({ page }) => {
  const clip = makeClip({ seconds: 4, fps: 10, created: '2024-03-05T14:07:00+01:00' });
  await importClip(page, clip);
  const strip = await stripBox(page);
  await page.mouse.click(strip.x + strip.width * (3.15 / 4), strip.y);
  await button(page, 'Frame, one frame on').click();
  await expect(stepper(page, 'Frame')).toContainText('0:03.20');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Extract thumbnail').click()]);
  const file = scratch(download.suggestedFilename());
  await download.saveAs(file);
  await expect(page.getByText('Frame 0:03.20 saved to your downloads')).toBeVisible();
  expect(likestFrame(file, clip, 32)).toBe(32);
  expect(tagsOf(file)).toMatchObject({
    FileType: 'JPEG',
    ImageSize: '640 360',
    DateTimeOriginal: '2024:03:05 14:07:03',
    OffsetTimeOriginal: '+01:00',
  });
});
