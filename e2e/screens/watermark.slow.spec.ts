import { utimesSync, writeFileSync } from 'node:fs';
import { makePhoto } from '../support/fixtures';
import { pixels, readStamp } from '../support/readers';
import { scratch } from '../support/tools';
import { button, choose, expect, exportFile, importFile, openExport, pickFile, test } from './support';
import { openTool, preview, stampOf, typeTime } from './timestampSupport';
import { centreMark, centreOf, markOf, markWithImage, slider, slideTo, touch, typeMark } from './watermarkSupport';

const photo = () => makePhoto({ picture: 'color=c=navy', tags: { DateTimeOriginal: '2024:03:05 23:07:00' } });
const logo = () => makePhoto({ name: 'logo.png', picture: 'color=c=red', size: '200x100' });
const shows = (page, name, value) => expect(slider(page, name)).toHaveAttribute('aria-valuenow', String(value));
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

/** A photo that has not even a date of change to fall back on. */
function timeless() {
  const file = makePhoto();
  utimesSync(file, 0, 0);
  return file;
}

test('a mark is dragged, pinched and twisted, each as one step to undo', async ({ page }) => {
  await markWithImage(page, photo(), logo());
  await centreMark(page);
  await openTool(page, 'Adjust');
  const { x, y } = await centreOf(markOf(page));
  const round = (radius, degrees) => ({
    x: x + radius * Math.cos((degrees * Math.PI) / 180),
    y: y + radius * Math.sin((degrees * Math.PI) / 180),
  });

  await touch(page, [round(20, 180), round(20, 0)], [round(30, 210), round(30, 30)]);
  await shows(page, 'Size', 45);
  await shows(page, 'Rotation', 30);
  await button(page, 'Undo').click();
  await shows(page, 'Size', 30);
  await shows(page, 'Rotation', 0);

  // One finger is on the mark and one beside it, and the turn ends near a right angle.
  await touch(page, [round(10, 180), round(90, 0)], [round(50, 267), round(50, 87)]);
  await shows(page, 'Rotation', 90);
  await shows(page, 'Size', 30);
  await button(page, 'Undo').click();

  const knob = await centreOf(page.getByTestId('corner-handle'));
  await page.mouse.move(knob.x, knob.y);
  await page.mouse.down();
  await page.mouse.move(x + 2 * (knob.x - x), y + 2 * (knob.y - y), { steps: 4 });
  await page.mouse.up();
  await shows(page, 'Size', 60);
  await shows(page, 'Rotation', 0);
  await button(page, 'Undo').click();

  const [frame, box] = [await preview(page).boundingBox(), await markOf(page).boundingBox()];
  await touch(page, [{ x, y }], [{ x: frame.x + box.width / 2 + 10, y: frame.y + box.height / 2 + 10 }]);
  await openTool(page, 'Position');
  await expect(radio(page, 'Top left')).toBeChecked();
  await expect(button(page, 'Reset offset')).toBeDisabled();
});

test('a logo and a timestamp go on in one export, and undo spans both editors', async ({ page }) => {
  await markWithImage(page, photo(), logo());
  await openTool(page, 'Layers');
  await button(page, 'Add timestamp').click();
  await choose(page, 'GMT');
  await expect(stampOf(page)).toHaveAccessibleName(/GMT/);

  await button(page, 'Back').click();
  await expect(button(page, 'Image')).toBeVisible();
  await expect(stampOf(page)).toHaveAccessibleName(/GMT/);
  await button(page, 'Undo').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:00');

  const { x, y } = await centreOf(stampOf(page));
  await page.touchscreen.tap(x, y);
  await expect(radio(page, 'GMT')).toBeVisible();
  const file = await exportFile(page);
  expect(readStamp(file, 8, '50%x12%')).toBe('2024-03-05 23:07:00');
  const [red] = pixels(file, '-gravity', 'SouthWest', '-crop', '8x8+100+100', '-scale', '1x1');
  expect(Math.abs(red - 0.8 * 255)).toBeLessThan(5);
});

test('marks are added from the Timestamp Editor, chosen, removed and kept over a reload', async ({ page }) => {
  await importFile(page, photo());
  for (const [text, anchor] of [
    ['North', 'Top left'],
    ['South', 'Bottom left'],
  ]) {
    await openTool(page, 'Layers');
    await button(page, 'Add watermark').click();
    await typeMark(page, text);
    await openTool(page, 'Position');
    await choose(page, anchor);
  }
  const { x, y } = await centreOf(markOf(page, 'North'));
  await page.touchscreen.tap(x, y);
  await expect(radio(page, 'Top left')).toBeChecked();
  await openTool(page, 'Layers');
  await expect(radio(page, 'Watermark: North')).toBeChecked();
  await button(page, 'Remove Watermark: North').click();
  await expect(markOf(page)).toHaveAccessibleName('Watermark: South');
  await button(page, 'Undo').click();
  await expect(markOf(page)).toHaveCount(2);
  await button(page, 'Redo').click();

  await openExport(page);
  await page.goBack();
  await page.reload();
  await expect(markOf(page)).toHaveAccessibleName('Watermark: South');
  await expect(stampOf(page)).toBeVisible();
});

test('a saved mark comes back in one tap with its placement, which can be updated', async ({ page }) => {
  await markWithImage(page, photo(), logo());
  await openTool(page, 'Adjust');
  await slideTo(page, 'Rotation', 15);
  await openTool(page, 'Mark');
  await button(page, 'Save as template').click();
  await page.getByRole('textbox').fill('Shop');
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByText('Saved as “Shop”')).toBeVisible();

  for (const [from, to] of [
    [15, 30],
    [30, 35],
  ]) {
    await page.goto('/');
    await importFile(page, photo(), 'Watermark');
    await choose(page, 'Shop');
    await openTool(page, 'Adjust');
    await shows(page, 'Rotation', from);
    await slideTo(page, 'Rotation', to);
    await openTool(page, 'Mark');
    await button(page, 'Update template').click();
    await expect(page.getByText('Saved as “Shop”')).toBeVisible();
  }
});

test('a broken image changes nothing, and a file with no time needs none', async ({ page }) => {
  await importFile(page, timeless(), 'Watermark');
  const broken = scratch('broken.png');
  writeFileSync(broken, 'not a picture');
  await pickFile(page, 'Image', broken);
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(button(page, 'Export')).toBeDisabled();
  await typeMark(page, '<b>"Mine"</b>');
  await openExport(page);
  await expect(button(page, 'Export')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a stamp with no time holds up the export, which leads to the Timestamp Editor', async ({ page }) => {
  await markWithImage(page, timeless(), logo());
  await openTool(page, 'Layers');
  await button(page, 'Add timestamp').click();
  await expect(radio(page, 'Custom')).toBeChecked();
  await button(page, 'Back').click();
  await openExport(page);
  await expect(button(page, 'Export')).toBeDisabled();
  await page.getByRole('alert').getByRole('button').click();
  await typeTime(page, '2024-03-05', '14:07:00');
  await openExport(page);
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 14:07:00');
  await expect(markOf(page)).toBeVisible();
});
