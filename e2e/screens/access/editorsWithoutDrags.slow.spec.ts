import { makeClip, makePhoto } from '../../support/fixtures';
import { pixels } from '../../support/readers';
import { expectPlace, photoOfDay } from '../batchEditSupport';
import { addText, drawnLayer, openDesigner } from '../designerSupport';
import { expectSlides, importPhotos, plainPhoto } from '../slideshowSupport';
import { button, choose, expect, exportFile, importFile, pickFile, test } from '../support';
import { openTool, preview, stampOf } from '../timestampSupport';
import { handle, importClip } from '../videoSupport';
import { centreMark, centreOf, markOf, markWithImage, slider, valueOf } from '../watermarkSupport';

const boxOf = (locator) => () => locator.boundingBox();

/** Taps a slider's track, a share of the way along. */
async function tapSlider(page, name, share) {
  const { x, y, width, height } = await slider(page, name).boundingBox();
  await page.touchscreen.tap(x + 10 + share * (width - 20), y + height / 2);
}

test('a mark is moved, resized, turned and brought forward by taps', async ({ page }) => {
  const logo = (colour) => makePhoto({ name: 'logo.png', picture: `color=c=${colour}`, size: '200x100' });
  await markWithImage(page, makePhoto({ picture: 'color=c=black' }), logo('red'));
  await centreMark(page);
  const { x } = await markOf(page).boundingBox();
  await button(page, 'Nudge right').tap();
  await expect.poll(async () => (await markOf(page).boundingBox()).x).toBeGreaterThan(x);
  await openTool(page, 'Adjust');
  for (const [name, share, value] of [
    ['Size', 1, 100],
    ['Opacity', 1, 100],
    ['Rotation', 0.75, 90],
  ] as const) {
    await tapSlider(page, name, share);
    await expect.poll(() => valueOf(page, name)).toBe(value);
  }

  await openTool(page, 'Layers');
  await button(page, 'Add watermark').tap();
  await pickFile(page, 'Image', logo('lime'));
  await expect(markOf(page)).toHaveCount(2);
  await centreMark(page);
  await openTool(page, 'Layers');
  await button(page, 'Send Image watermark backward').first().tap();
  await expect(page.getByRole('radio', { name: 'Image watermark' }).last()).toBeChecked();
  const [red, green] = pixels(await exportFile(page), '-gravity', 'Center', '-crop', '8x8+0+0', '-scale', '1x1');
  expect([red > 240, green < 15]).toEqual([true, true]);
});

test('a clip is trimmed and cropped by taps, and its filmstrip shows the crop', async ({ page }) => {
  await importClip(page, makeClip({ seconds: 2, fps: 10 }));
  await button(page, 'Start, one frame on').tap();
  await expect(handle(page, 'Start')).toHaveAttribute('aria-valuenow', '100');
  await button(page, 'End, one frame back').tap();
  await expect(handle(page, 'End')).toHaveAttribute('aria-valuenow', '1900');

  await openTool(page, 'Crop');
  await choose(page, '1:1');
  const box = boxOf(page.getByRole('img', { name: 'Crop box' }));
  await expect.poll(async () => Math.round((await box()).width - (await box()).height)).toBe(0);
  const square = await box();
  await button(page, 'Narrower').tap();
  await expect.poll(async () => (await box()).width).toBeLessThan(square.width);
  const narrow = await box();
  await button(page, 'Nudge right').tap();
  await expect.poll(async () => (await box()).x).toBeGreaterThan(narrow.x);

  await openTool(page, 'Trim');
  const frame = page.getByRole('tabpanel').locator('img').first();
  await expect
    .poll(() => frame.evaluate((img: HTMLImageElement) => img.naturalWidth / img.naturalHeight))
    .toBeCloseTo(1, 1);
});

test('a photo is zoomed, and a blur placed and painted, by taps', async ({ page }) => {
  await importFile(page, makePhoto(), 'Image Edit');
  await preview(page).locator('img').waitFor();
  const fit = await preview(page).boundingBox();
  const at = await centreOf(preview(page));
  await page.mouse.dblclick(at.x, at.y);
  await expect.poll(async () => (await preview(page).boundingBox()).width / fit.width).toBeCloseTo(2.5, 1);
  await button(page, 'Show the whole photo').tap();

  await openTool(page, 'Blur');
  await button(page, 'Rectangle').tap();
  await choose(page, 'Move');
  const box = boxOf(markOf(page, 'Rectangle 1'));
  const before = await box();
  await button(page, 'Wider').tap();
  await button(page, 'Nudge down').tap();
  await expect.poll(async () => (await box()).y).toBeGreaterThan(before.y);
  expect((await box()).width).toBeGreaterThan(before.width);
  await button(page, 'Done').tap();

  await button(page, 'Brush').tap();
  await page.touchscreen.tap(fit.x + 30, fit.y + 30);
  await button(page, 'Done').tap();
  await expect(button(page, 'Stroke 1')).toBeVisible();
});

test("a design's layers are placed and reordered by taps", async ({ page }) => {
  await openDesigner(page);
  await addText(page, 'One');
  await addText(page, 'Two');
  await button(page, 'Send backward').tap();
  await expect(page.getByRole('radio')).toHaveText(['One', 'Two']);
  await openTool(page, 'Place');
  await tapSlider(page, 'Down', 0.2);
  await expect
    .poll(async () => (await centreOf(drawnLayer(page, 'Two'))).y < (await centreOf(drawnLayer(page, 'One'))).y)
    .toBe(true);
});

test('slides are reordered by taps', async ({ page }) => {
  await importPhotos(page, [plainPhoto('red'), plainPhoto('blue')]);
  await button(page, 'Move later').tap();
  await expectSlides(page, ['blue.jpg, 2 s', 'red.jpg, 2 s']);
});

test('a batch is leafed through by taps', async ({ page }) => {
  await importFile(page, [photoOfDay(1), photoOfDay(2)]);
  await button(page, 'Next file').tap();
  await expectPlace(page, '2 / 2');
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-02 10:00:00');
});
