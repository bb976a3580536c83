import type { Page } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { button, choose, expect, importFile, openExport, runExport, test } from '../screens/support';
import { openTool, stampOf } from '../screens/timestampSupport';
import { slideTo, typeMark } from '../screens/watermarkSupport';
import { run, scratch } from '../support/tools';
import { buildingSite } from './scene';

const TAGS = ['-DateTimeOriginal=2026:10:14 18:21:07', '-OffsetTimeOriginal=+01:00'];

const VIEWS = {
  'north-gate': [200, 130, 1100, 1340],
  'block-c': [0, 240, 1600, 1250],
  skyline: [900, 760, 700, 600],
  crane: [560, 230, 760, 760],
};

const saveForDocs = (file: string, name: string, width: number) =>
  run(
    'cwebp',
    '-q',
    86,
    '-sharp_yuv',
    '-resize',
    width,
    0,
    file,
    '-o',
    fileURLToPath(new URL(`../../docs/images/${name}.webp`, import.meta.url)),
  );

async function photograph(easel: Page, name: keyof typeof VIEWS) {
  const [, , width, height] = VIEWS[name];
  const path = scratch(`${name}.jpg`);
  await easel.setViewportSize({ width, height });
  await easel.setContent(buildingSite(VIEWS[name]));
  await easel.screenshot({ path, quality: 95 });
  run('exiftool', '-overwrite_original', ...TAGS, path);
  return path;
}

async function saveStrip(easel: Page, screens: Buffer[]) {
  const path = scratch('screens.png');
  const frame = 'width: 390px; border: 2px solid #4a433b; border-radius: 28px';
  const pictures = screens.map((png) => `<img style="${frame}" src="data:image/png;base64,${png.toString('base64')}">`);
  await easel.setContent(`<main style="display: inline-flex; gap: 20px">${pictures.join('')}</main>`);
  await easel.locator('main').screenshot({ path, omitBackground: true });
  saveForDocs(path, 'screens', 1760);
}

async function capture(page: Page) {
  // The engine draws a change a moment after it is made, and nothing on the page says when.
  await page.waitForTimeout(3000);
  await page.evaluate(() => (document.activeElement as HTMLElement).blur());
  return page.screenshot();
}

test("the README's pictures", async ({ page, context }) => {
  const easel = await context.newPage();
  const upright = await photograph(easel, 'north-gate');
  const wide = await photograph(easel, 'block-c');
  const close = await photograph(easel, 'crane');
  const far = await photograph(easel, 'skyline');
  await page.bringToFront();

  await importFile(page, far);
  await button(page, 'Back').click();

  await importFile(page, close, 'Watermark');
  await typeMark(page, 'Harbour Works');
  await openTool(page, 'Adjust');
  await slideTo(page, 'Size', 28);
  await slideTo(page, 'Opacity', 45);
  await slideTo(page, 'Rotation', -25);
  await openTool(page, 'Repeat');
  await choose(page, 'Grid');
  const watermark = await capture(page);
  await button(page, 'Back').click();

  await importFile(page, wide);
  await openTool(page, 'Lines');
  await page.getByRole('textbox', { name: 'Note' }).fill('Block C, level 8 poured');
  await expect(stampOf(page)).toHaveAccessibleName(/poured/);
  await openExport(page);
  saveForDocs(await runExport(page), 'stamped', 1200);
  await button(page, 'Done').click();

  await importFile(page, upright);
  const timestamp = await capture(page);
  await openExport(page);
  const exporting = await capture(page);
  await runExport(page);
  await button(page, 'Done').click();

  await page.clock.setFixedTime('2026-10-14T18:24:36+01:00');
  await saveStrip(easel, [await capture(page), timestamp, watermark, exporting]);
});
