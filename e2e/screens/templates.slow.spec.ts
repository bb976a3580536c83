import type { Page } from '@playwright/test';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { makePhoto } from '../support/fixtures';
import { ffmpeg, run, scratch } from '../support/tools';
import { button, expect, openTab, pickFile, storedFiles, test } from './support';

const SAMPLE = JSON.parse(
  readFileSync(new URL('../../apps/editor/test/fixtures/template-v1.json', import.meta.url), 'utf8'),
);
const sampleWith = (fields = {}) => JSON.stringify({ ...SAMPLE, ...fields });

function saved(contents: string | Buffer, name = 'a.template.json') {
  const file = scratch(name);
  writeFileSync(file, contents);
  return file;
}

async function importTemplate(page: Page, file: string) {
  await openTab(page, 'Templates');
  await pickFile(page, 'Import a template', file);
}

async function act(page: Page, name: string, action: string) {
  await button(page, `More for ${name}`).click();
  await button(page, action).click();
}

async function exportTemplate(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), act(page, name, 'Export to a file')]);
  const file = scratch(download.suggestedFilename());
  await download.saveAs(file);
  return file;
}

const imageIn = (file: string) =>
  saved(Buffer.from(JSON.parse(readFileSync(file, 'utf8')).images['image-1'], 'base64'), 'image');

test('a template is renamed, duplicated, deleted and opened', async ({ page }) => {
  await importTemplate(page, saved(sampleWith()));
  await act(page, 'Café', 'Rename');
  const field = page.getByRole('textbox', { name: 'Name' });
  await field.fill('a'.repeat(41));
  await expect(page.getByText('up to 40 characters')).toBeVisible();
  await field.fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByText('Give the template a name.')).toBeVisible();
  await field.fill(' <b>Shop</b> ');
  await field.press('Enter');

  await act(page, '<b>Shop</b>', 'Duplicate');
  await expect(page.getByRole('listitem')).toHaveText(['<b>Shop</b> copy', '<b>Shop</b>']);
  await act(page, '<b>Shop</b>', 'Delete');
  await button(page, 'Cancel').click();
  await act(page, '<b>Shop</b>', 'Delete');
  await button(page, 'Delete').click();
  await expect.poll(() => storedFiles(page)).toHaveLength(2);

  await page.reload();
  await expect(page.getByRole('listitem')).toHaveText(['<b>Shop</b> copy']);
  await expect(page.getByRole('listitem').locator('img')).toHaveJSProperty('naturalWidth', 480);
  await button(page, 'Edit <b>Shop</b> copy').click();
  await expect(page.getByText('Café Zoë').first()).toBeVisible();
});

test('a template is put on a photo from its menu', async ({ page }) => {
  await importTemplate(page, saved(sampleWith()));
  await button(page, 'More for Café').click();
  await pickFile(page, 'Use on a photo or video', makePhoto());
  await expect(page.getByRole('radio', { name: 'Café' })).toBeChecked();
  await expect(button(page, 'Export')).toBeEnabled();
});

test('an exported template is the same on another device', async ({ page, browser }) => {
  await importTemplate(page, saved(sampleWith()));
  const file = await exportTemplate(page, 'Café');
  expect(file).toMatch(/Café\.template\.json$/);
  expect(JSON.parse(readFileSync(file, 'utf8'))).toEqual({ ...SAMPLE, images: { 'image-1': expect.any(String) } });
  expect(run('exiftool', '-s3', '-FileType', '-ImageSize', imageIn(file)).toString().trim()).toBe('PNG\n16x8');

  const other = await (await browser.newContext()).newPage();
  await other.goto('/');
  await importTemplate(other, file);
  const preview = (on: Page) =>
    on
      .getByRole('listitem')
      .locator('img')
      .evaluate(async (image: HTMLImageElement) => {
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 480 });
        canvas.getContext('2d')!.drawImage(image, 0, 0);
        return canvas.toDataURL();
      });
  expect(await preview(other)).toBe(await preview(page));
  await other.context().close();
});

test('a 12 MP logo travels small, and without its location', async ({ page }) => {
  const logo = scratch('logo.jpg');
  ffmpeg('-f', 'lavfi', '-i', 'testsrc2=size=4000x3000,noise=alls=20', '-frames:v', 1, '-q:v', 3, logo);
  run('exiftool', '-overwrite_original', '-GPSLatitude=51.5', '-GPSLatitudeRef=N', logo);
  await importTemplate(page, saved(sampleWith({ images: { 'image-1': readFileSync(logo, 'base64') } })));
  const file = await exportTemplate(page, 'Café');
  expect(statSync(file).size).toBeLessThan(2.1e6);
  expect(run('exiftool', '-s3', '-ImageSize', '-GPS:all', imageIn(file)).toString().trim()).toBe('2048x1536');
});

test('a bad file gets its cause named, and changes nothing', async ({ page }) => {
  for (const [contents, cause] of [
    ['Dear Sam', 'not a Video Stamp template'],
    [sampleWith().slice(0, 300), 'cut short'],
    [sampleWith({ version: 2 }), 'has version 2'],
    [sampleWith({ placement: { opacity: 7 } }), 'placement.opacity'],
    [sampleWith({ images: { 'image-1': SAMPLE.images['image-1'].slice(0, 60) } }), '“image-1” is damaged'],
    [Buffer.from(sampleWith(), 'latin1'), 'UTF-8'],
    [Buffer.alloc(20e6 + 1), 'up to 20 MB'],
  ] as const) {
    await importTemplate(page, saved(contents));
    await expect(page.getByRole('alert')).toContainText(cause);
  }
  await expect(button(page, 'Design a template')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
});

test('a file that an editor saved again is still imported', async ({ page }) => {
  const resaved = `\ufeff${JSON.stringify(SAMPLE, null, 2).replaceAll('\n', '\r\n')}`;
  await importTemplate(page, saved(resaved));
  await expect(page.getByRole('listitem')).toHaveText(['Café']);
  await importTemplate(page, saved(Buffer.from(resaved, 'utf16le')));
  await expect(page.getByRole('listitem')).toHaveText(['Café', 'Café']);
});
