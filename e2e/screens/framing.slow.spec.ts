import { BT709, makeClip } from '../support/fixtures';
import { frameOf, meanDifference, pixels } from '../support/readers';
import { run, scratch } from '../support/tools';
import { button, choose, expect, importFile, openExport, runExport, test } from './support';
import { openTool, preview, stampOf } from './timestampSupport';
import { centreOf, touch } from './watermarkSupport';

test.use({ deviceScaleFactor: 2 });

const cropBox = (page) => page.getByRole('img', { name: 'Crop box' });
const sizeOf = async (page) =>
  Promise.all(
    ['Width', 'Height'].map(async (name) => Number(/\d+/.exec(await page.getByRole('group', { name }).innerText()))),
  );

test('a clip that is cropped by ratio and handle, turned and stamped is exported as previewed', async ({ page }) => {
  const clip = makeClip({ size: '1280x720', fps: 5, created: '2024-03-05T23:07:00+0900', args: BT709 });
  await importFile(page, clip, 'Video Edit');
  await openTool(page, 'Crop & rotate');
  await choose(page, '9:16');
  await expect.poll(() => sizeOf(page)).toEqual([406, 720]);

  const { x, y, width, height } = await cropBox(page).boundingBox();
  const corner = { x: x + width + 10, y: y + height + 5 };
  await touch(page, [corner], [{ x: corner.x - width / 4, y: corner.y - height / 4 }]);
  await expect.poll(() => sizeOf(page)).toEqual([304, 540]);
  await button(page, 'Undo').click();
  await expect.poll(() => sizeOf(page)).toEqual([406, 720]);
  await button(page, 'Redo').click();
  await expect.poll(async () => (await cropBox(page).boundingBox()).height).toBeCloseTo(height * 0.75, 0);
  const middle = await centreOf(cropBox(page));
  await touch(page, [middle], [{ x: 1, y: middle.y }]);
  await button(page, 'Rotate right').click();
  await expect(page.getByRole('radio', { name: '16:9' })).toBeChecked();

  await openTool(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await openExport(page);
  await expect(stampOf(page)).toBeVisible();
  const exported = frameOf(await runExport(page));
  expect(run('identify', '-format', '%wx%h', exported).toString()).toBe('540x304');
  const subject = pixels(frameOf(clip), '-crop', '304x540+0+0', '+repage', '-rotate', 90);
  expect(meanDifference(pixels(exported), subject)).toBeLessThan(6);

  const shot = scratch('preview.png');
  await preview(page).screenshot({ path: shot });
  const seen = (image, shift) => pixels(image, '-resize', '540x304!', '-blur', '0x1', '-crop', `530x300+${shift}+0`);
  const [apart, shifted] = [0, 3].map((shift) => meanDifference(seen(shot, 0), seen(exported, shift)));
  expect(apart).toBeLessThan(4);
  expect(shifted).toBeGreaterThan(apart);
});
