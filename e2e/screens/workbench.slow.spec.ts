import { photoOfDay } from './batchEditSupport';
import { button, expect, importFile, test } from './support';
import { openTool, preview } from './timestampSupport';

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => importFile(page, photoOfDay(1, '900x1600')));

const heightOf = (page) => async () => (await preview(page).boundingBox()).height;

test("the picture takes the panel's room until a tool is chosen", async ({ page }) => {
  const usual = await heightOf(page)();
  await button(page, 'Enlarge the picture').click();
  await expect.poll(heightOf(page)).toBeGreaterThan(1.7 * usual);
  await openTool(page, 'Time');
  await expect.poll(heightOf(page)).toBe(usual);
});

test('a sheet that is taller than the tray hides none of the picture', async ({ page }) => {
  const usual = await heightOf(page)();
  await button(page, 'Adjust').click();
  await expect(async () => {
    const [picture, done] = [await preview(page).boundingBox(), await button(page, 'Done').boundingBox()];
    expect(picture.y + picture.height).toBeLessThan(done.y);
  }).toPass({ timeout: 20_000 });
  await button(page, 'Done').click();
  await expect.poll(heightOf(page)).toBe(usual);
});

test('in a wide window the tray stands beside the picture', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect.poll(heightOf(page)).toBeGreaterThan(700);
  const [picture, panel] = [await preview(page).boundingBox(), await page.getByRole('tabpanel').boundingBox()];
  expect(picture.x + picture.width).toBeLessThan(panel.x);
});
