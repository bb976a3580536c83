import { makePhoto } from '../support/fixtures';
import { meanDifference, pixels } from '../support/readers';
import { run, scratch } from '../support/tools';
import { button, choose, expect, exportFile, importFile, test } from './support';
import { openTool, preview, stampOf } from './timestampSupport';
import { centreOf, markOf, slider, slideTo, touch, valueOf } from './watermarkSupport';

test.use({ deviceScaleFactor: 2 });

/** Black and white squares of 4 pixels, which any blur turns grey. */
function squares() {
  const file = scratch('squares.png');
  run('convert', '-size', '300x200', 'pattern:gray50', '-scale', '400%', `PNG24:${file}`);
  return file;
}

async function shotOf(page) {
  const path = scratch('preview.png');
  await preview(page).screenshot({ path });
  return path;
}

const part = (image, area) => pixels(image, '-crop', area, '+repage');
const greyShare = (values) => values.filter((value) => Math.abs(value - 128) < 50).length / values.length;

test('an edit with every tool is exported as previewed', async ({ page }) => {
  const tags = { DateTimeOriginal: '2024:03:05 14:07:00' };
  await importFile(page, makePhoto({ tags }), 'Image Edit');
  await choose(page, 'Sepia');
  await slideTo(page, 'Intensity', 96);
  await openTool(page, 'Adjust');
  await slideTo(page, 'Brightness', 20);
  await openTool(page, 'Crop');
  await choose(page, '1:1');
  await openTool(page, 'Blur');
  await button(page, 'Rectangle').click();
  const middle = await centreOf(markOf(page, 'Rectangle 1'));
  await touch(page, [middle], [{ x: middle.x - 90, y: middle.y - 110 }]);
  expect((await centreOf(markOf(page, 'Rectangle 1'))).x).toBeCloseTo(middle.x - 90, 0);
  await button(page, 'Done').click();
  await button(page, 'Solid box').click();
  await openTool(page, 'Mark up');
  await button(page, 'Arrow').click();
  await choose(page, 'Green');
  await expect(markOf(page, 'Arrow')).toBeVisible();
  await touch(page, [middle], [{ x: middle.x + 100, y: middle.y - 100 }]);
  await choose(page, 'Size');
  const below = { x: middle.x, y: middle.y + 80 };
  await touch(
    page,
    [-20, 20].map((by) => ({ ...below, x: below.x + by })),
    [-30, 30].map((by) => ({ ...below, y: below.y + by })),
  );
  await expect.poll(() => Promise.all([valueOf(page, 'Size'), valueOf(page, 'Rotation')])).toEqual([30, 90]);
  await page.touchscreen.tap(middle.x - 120, middle.y + 120);
  await button(page, 'Add text').click();
  await page.getByRole('textbox').fill('Crack');
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await expect(markOf(page, 'Text: Crack')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Star').click();
  await expect(markOf(page, 'Star')).toBeVisible();
  await button(page, 'Remove').click();
  await expect(markOf(page, 'Star')).toBeHidden();
  await openTool(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await button(page, 'Back').click();
  await expect(stampOf(page)).toBeVisible();

  const shot = await shotOf(page);
  const exported = await exportFile(page);
  expect(run('identify', '-format', '%wx%h', exported).toString()).toBe('800x800');
  expect(Math.max(...part(exported, '20x20+245+305'))).toBeLessThan(8);
  const seen = (image, shift) => pixels(image, '-resize', '400x400!', '-blur', '0x1', '-crop', `390x390+${shift}+0`);
  const [apart, shifted] = [0, 2].map((shift) => meanDifference(seen(shot, 0), seen(exported, shift)));
  expect(apart).toBeLessThan(2);
  expect(shifted).toBeGreaterThan(apart);
});

test('a stroke that is painted while zoomed lands under the finger, and is one step', async ({ page }) => {
  await importFile(page, squares(), 'Image Edit');
  await openTool(page, 'Blur');
  await button(page, 'Brush').click();
  const fit = await preview(page).boundingBox();
  const at = { x: fit.x + fit.width / 4, y: fit.y + fit.height / 2 };
  const apart = (by) => [-by, by].map((side) => ({ x: at.x + side, y: at.y }));
  await touch(page, apart(20), apart(60));
  await expect.poll(async () => (await preview(page).boundingBox()).width).toBeCloseTo(3 * fit.width, 0);
  await expect
    .poll(() =>
      preview(page)
        .locator('img')
        .evaluate((img: HTMLImageElement) => img.naturalWidth),
    )
    .toBe(1200);
  await expect(button(page, 'Undo')).toBeDisabled();

  await touch(page, [at], [{ x: at.x + fit.width / 2, y: at.y }]);
  await button(page, 'Undo').click();
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').click();
  await button(page, 'Show the whole photo').click();
  await expect.poll(() => preview(page).boundingBox()).toEqual(fit);

  const exported = await exportFile(page);
  expect(greyShare(part(exported, '200x40+300+380'))).toBe(1);
  for (const area of ['60x40+200+380', '60x40+540+380', '200x40+300+320'])
    expect(greyShare(part(exported, area))).toBe(0);
});

test('a blur stays on its subject through a crop and a turn', async ({ page }) => {
  await importFile(page, squares(), 'Image Edit');
  await openTool(page, 'Blur');
  await button(page, 'Rectangle').click();
  await openTool(page, 'Crop');
  await choose(page, '1:1');
  await button(page, 'Rotate right').click();
  // The whole photo is shown, in which the blur is 480 pixels long.
  const column = async () => pixels(await shotOf(page), '-sample', '800x1200!', '-crop', '1x1200+402+0');
  const isBlurred = (values, from, to) =>
    greyShare(values.slice((values.length * from) / 1200, (values.length * to) / 1200)) > 0.95;
  await expect.poll(async () => isBlurred(await column(), 370, 830)).toBe(true);
  expect(isBlurred(await column(), 260, 350)).toBe(false);

  const exported = await exportFile(page);
  expect(greyShare(part(exported, '196x476+302+162'))).toBe(1);
  for (const area of ['200x150+300+0', '200x150+300+650', '290x480+0+160', '290x480+510+160'])
    expect(greyShare(part(exported, area))).toBe(0);
});

test('holding shows the original, and undo and a reload keep to the edit', async ({ page }) => {
  await importFile(page, makePhoto(), 'Image Edit');
  const colour = async () =>
    Number(run('convert', await shotOf(page), '-colorspace', 'HSB', '-format', '%[fx:mean.g]', 'info:'));
  await choose(page, 'Mono');
  await expect.poll(colour).toBeLessThan(0.05);
  const { x, y } = await centreOf(preview(page));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByText('Original', { exact: true })).toBeVisible();
  await expect.poll(colour).toBeGreaterThan(0.5);
  await page.mouse.up();
  await expect.poll(colour).toBeLessThan(0.05);

  const track = await centreOf(slider(page, 'Intensity'));
  await touch(page, [{ ...track, x: track.x + 100 }], [track]);
  await expect.poll(() => valueOf(page, 'Intensity')).toBe(50);
  await button(page, 'Undo').click();
  expect(await valueOf(page, 'Intensity')).toBe(100);
  await expect.poll(colour).toBeLessThan(0.05);
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Mono' })).toBeChecked();
  expect(await valueOf(page, 'Intensity')).toBe(100);
});
