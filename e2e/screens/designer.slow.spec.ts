import { writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { makePhoto } from '../support/fixtures';
import { pixels } from '../support/readers';
import { scratch } from '../support/tools';
import { addText, drawnLayer, openDesigner, saveAs } from './designerSupport';
import { button, choose, expect, openTab, pickFile, test } from './support';

test.beforeEach(({ page }) => openDesigner(page));

const listed = (page: Page) => page.getByRole('radiogroup', { name: 'Layers' }).getByRole('radio');
const canvas = (page: Page) => page.getByRole('group', { name: 'Canvas' });
const slider = (page: Page, name: string) => page.getByRole('slider', { name, exact: true });
const square = (colour: string) => makePhoto({ name: 'logo.png', picture: `color=c=${colour}`, size: '64x64' });

async function shot(page: Page) {
  const path = scratch('screen.png');
  await page.screenshot({ path });
  return path;
}

/** Each channel at a point of the screen, as 0 (dark), 1 or 2 (bright). */
const toneAt = async (page: Page, x: number, y: number) =>
  [...pixels(await shot(page), '-crop', `1x1+${Math.round(x)}+${Math.round(y)}`)].map((v) => Math.round(v / 127.5));

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page: Page, from, dx: number, dy: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  // A row lifts a moment after it is pressed.
  await page.waitForTimeout(300);
  await page.mouse.move(from.x + dx, from.y + dy, { steps: 20 });
  await page.waitForTimeout(100);
  await page.mouse.up();
}

test('layers are added, reordered by button and by drag, deleted and brought back', async ({ page }) => {
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Add text').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Undo')).toBeDisabled();

  for (const text of ['One', 'Two', 'Three\nlines\nhere']) await addText(page, text);
  await expect(listed(page)).toHaveText(['Three lines here', 'Two', 'One']);
  await button(page, 'Send backward').click();
  await expect(listed(page)).toHaveText(['Two', 'Three lines here', 'One']);

  const row = await listed(page).first().boundingBox();
  await drag(page, { x: row.x - 22, y: row.y + row.height / 2 }, 0, 2.3 * row.height);
  await expect(listed(page)).toHaveText(['Three lines here', 'One', 'Two']);

  await button(page, 'Delete layer').click();
  await expect(drawnLayer(page, 'Two')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'Undo').click();
  await expect(listed(page)).toHaveText(['Two', 'Three lines here', 'One']);
  await button(page, 'Redo').click();
  await expect(listed(page)).toHaveText(['Three lines here', 'One', 'Two']);
});

test('a long text shrinks to fit the canvas', async ({ page }) => {
  const text = 'The Old Harbour Bakery';
  await addText(page, text);
  const { width } = await canvas(page).boundingBox();
  await expect.poll(async () => (await drawnLayer(page, text).boundingBox()).width / width).toBeCloseTo(0.86, 1);
});

test('an image snaps to the middle, and covers the layers under it', async ({ page }) => {
  const broken = scratch('broken.png');
  writeFileSync(broken, 'not a picture');
  await pickFile(page, 'Add image', broken);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();

  await pickFile(page, 'Add image', square('red'));
  await expect(drawnLayer(page, 'Image 1')).toBeVisible();
  await pickFile(page, 'Add image', square('blue'));
  const middle = await centreOf(canvas(page));
  const blue = await centreOf(drawnLayer(page, 'Image 2'));
  await drag(page, blue, 4, middle.y - blue.y + 4);
  await expect.poll(() => toneAt(page, middle.x, middle.y - 30)).toEqual([0, 0, 2]);
  await button(page, 'Send backward').click();
  await expect.poll(() => toneAt(page, middle.x, middle.y - 30)).toEqual([2, 0, 0]);

  await openTab(page, 'Place');
  await expect(slider(page, 'Across')).toHaveAttribute('aria-valuenow', '50');
  await expect(slider(page, 'Down')).toHaveAttribute('aria-valuenow', '50');
  await slider(page, 'Across').press('End');
  const { x, width } = await canvas(page).boundingBox();
  await expect.poll(() => toneAt(page, x + width - 20, middle.y)).toEqual([0, 0, 2]);
});

test('each background shows around the layers', async ({ page }) => {
  await pickFile(page, 'Add image', square('lime'));
  const { x, y, width, height } = await drawnLayer(page, 'Image 1').boundingBox();
  const topLeft = () => toneAt(page, x - 10, y - 10);
  const ink = (group: string, name: string) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  const scene = await topLeft();

  await openTab(page, 'Background');
  await choose(page, 'Solid');
  await ink('Colour', 'White');
  await expect.poll(topLeft).toEqual([2, 2, 2]);
  await choose(page, 'Gradient');
  await ink('To', 'Black');
  await expect.poll(() => toneAt(page, x + width + 10, y + height + 10)).toEqual([0, 0, 0]);
  expect(await topLeft()).toEqual([2, 2, 2]);

  // A mountain's edge crosses the strip beside the image.
  const sharpestStep = async () => {
    const greys = pixels(
      await shot(page),
      '-crop',
      `1x${Math.round(height)}+${Math.round(x + width + 15)}+${Math.round(y - 10)}`,
      '-colorspace',
      'Gray',
    );
    return Math.max(...[...greys].slice(6).map((grey, i) => Math.abs(grey - greys[i])));
  };
  await choose(page, 'Blur');
  await expect.poll(sharpestStep).toBeLessThan(10);
  await choose(page, 'None');
  await expect.poll(sharpestStep).toBeGreaterThan(20);
  expect(await topLeft()).toEqual(scene);
});

test('a starter is no template until it is saved, and leaving asks first', async ({ page }) => {
  await openTab(page, 'Starters');
  await button(page, 'Signature').click();
  await button(page, 'Back').click();
  await button(page, 'Keep designing').click();
  await expect(drawnLayer(page, 'Your Name')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(page.getByRole('heading', { name: 'No templates yet' })).toBeVisible();
});

test('an unsaved design is offered after a reload, until it is discarded or saved', async ({ page }) => {
  const reload = async () => {
    // A change is kept a quarter of a second after it is made.
    await page.waitForTimeout(800);
    await page.reload();
  };
  await pickFile(page, 'Add image', square('red'));
  await expect(drawnLayer(page, 'Image 1')).toBeVisible();
  await addText(page, 'Shop');
  await reload();
  await button(page, 'Continue').click();
  await expect(listed(page)).toHaveText(['Shop', 'Image 1']);
  await expect(drawnLayer(page, 'Image 1')).toBeVisible();

  await reload();
  await button(page, 'Discard').click();
  await reload();
  await addText(page, 'Bakery');
  await expect(listed(page)).toHaveText(['Bakery']);
  await saveAs(page, 'Bakery');
  await openTab(page, 'Templates');
  await button(page, 'New').click();
  await expect(button(page, 'Save')).toBeDisabled();
});

test('a failed save is shown and loses nothing', async ({ page }) => {
  await addText(page, 'Shop');
  await pickFile(page, 'Add image', square('red'));
  await expect(drawnLayer(page, 'Image 1')).toBeVisible();
  const storage = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await storage.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: 1 });
  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Shop');
  const save = page.getByRole('dialog').getByRole('button', { name: 'Save' });
  await save.click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

  await storage.send('Storage.overrideQuotaForOrigin', { origin });
  await save.click();
  await button(page, 'Edit Shop').click();
  await expect(listed(page)).toHaveText(['Image 1', 'Shop']);
});

test('a saved template opens as it was left, and is changed in place', async ({ page }) => {
  await addText(page, 'Shop');
  await openTab(page, 'Style');
  await choose(page, 'Script');
  await page.getByRole('switch', { name: 'Outline' }).click();
  await saveAs(page, 'Shop');

  await button(page, 'Edit Shop').click();
  await openTab(page, 'Style');
  await expect(page.getByRole('radio', { name: 'Script' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Outline' })).toBeChecked();
  await button(page, 'Back').click();

  await button(page, 'Edit Shop').click();
  const word = await centreOf(drawnLayer(page, 'Shop'));
  await page.touchscreen.tap(word.x, word.y);
  await page.getByRole('textbox', { name: 'Your text' }).fill('Bakery');
  await page.touchscreen.tap(word.x, word.y);
  await expect(page.getByRole('dialog')).toBeHidden();
  await saveAs(page, 'Bakery');
  await page.reload();
  await expect(page.getByRole('button', { name: /^Edit / })).toHaveCount(1);
  await button(page, 'Edit Bakery').click();
  await expect(listed(page)).toHaveText(['Bakery']);
});
