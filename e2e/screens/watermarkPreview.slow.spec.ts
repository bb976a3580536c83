import { BT709, makeClip, makePhoto } from '../support/fixtures';
import { frameOf, meanDifference, pixels } from '../support/readers';
import { run, scratch } from '../support/tools';
import { addText, saveAs } from './designerSupport';
import { button, choose, expect, importFile, openExport, runExport, test } from './support';
import { openTool, preview } from './timestampSupport';
import { centreMark, markOf, markWithImage, slideTo, typeMark } from './watermarkSupport';

test.use({ deviceScaleFactor: 2 });

/** How far the preview is from the export in its middle, and how far it would be if it were three pixels out. */
async function compare(page, still = (file) => file) {
  await openExport(page);
  await expect(markOf(page)).toBeVisible();
  const exported = still(await runExport(page));
  const shot = scratch('preview.png');
  await preview(page).screenshot({ path: shot });
  const size = run('identify', '-format', '%wx%h!', shot).toString();
  const middle = (image, shift) =>
    pixels(
      image,
      '-resize',
      size,
      '-blur',
      '0x1.5',
      '-alpha',
      'off',
      '-gravity',
      'Center',
      '-crop',
      `60%x60%+${shift}+0`,
    );
  const [apart, shifted] = [0, 3].map((shift) => meanDifference(middle(shot, 0), middle(exported, shift)));
  return { apart, shifted };
}

test('the preview of a turned image matches its export', async ({ page }) => {
  await markWithImage(page, makePhoto({ picture: 'color=c=navy' }), makePhoto({ name: 'logo.png', size: '300x200' }));
  await centreMark(page);
  await openTool(page, 'Adjust');
  await slideTo(page, 'Rotation', -35);
  const { apart, shifted } = await compare(page);
  expect(apart).toBeLessThan(2);
  expect(shifted).toBeGreaterThan(2);
});

test('the preview of a turned grid of text matches its export', async ({ page }) => {
  await importFile(page, makePhoto({ picture: 'color=c=navy' }), 'Watermark');
  await typeMark(page, 'Corner Shop');
  await openTool(page, 'Adjust');
  await slideTo(page, 'Rotation', -30);
  await openTool(page, 'Repeat');
  await choose(page, 'Grid');
  const { apart, shifted } = await compare(page);
  expect(apart).toBeLessThan(3);
  expect(shifted).toBeGreaterThan(3);
});

async function designFrost(page) {
  await button(page, 'Design').click();
  await addText(page, 'Shop');
  await openTool(page, 'Background');
  await choose(page, 'Blur');
  await saveAs(page, 'Frost');
}

test('the preview of a blur background on a clip matches its export', async ({ page }) => {
  const lines = ['-vf', 'drawgrid=w=32:h=32:t=12:c=white'];
  const clip = makeClip({ picture: 'color=c=black', size: '1280x720', fps: 5, args: [...lines, ...BT709] });
  await importFile(page, clip, 'Watermark');
  await designFrost(page);
  await openTool(page, 'Adjust');
  await slideTo(page, 'Size', 70);
  await expect(page.locator('video')).toHaveCount(0);
  const { apart, shifted } = await compare(page, frameOf);
  expect(apart).toBeLessThan(5);
  expect(shifted).toBeGreaterThan(5);
});

test('a clip keeps its place when a blur background comes and goes', async ({ page }) => {
  await importFile(page, makeClip({ seconds: 3, fps: 5 }), 'Watermark');
  await button(page, 'Play').click();
  await expect(page.getByText('0:03 / 0:03')).toBeVisible();
  await designFrost(page);
  await expect(page.locator('video')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(2.5);
});
