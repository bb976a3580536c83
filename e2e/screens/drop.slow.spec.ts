import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { makePhoto } from '../support/fixtures';
import { tagsOf } from '../support/readers';
import { scratch } from '../support/tools';
import { button, drag, expect, exportFile, test } from './support';

const photo = makePhoto({ name: 'gate.jpg', tags: { DateTimeOriginal: '2024:03:05 14:07:00' } });

const pick = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

test('a dropped photo is stamped with its own time', async ({ page }) => {
  await (await drag(page, photo)).drop();
  await pick(page, 'Timestamp');
  await expect(button(page, 'Undo')).toBeVisible();

  const output = await exportFile(page);
  expect(output).toMatch(/gate-stamped\.jpg$/);
  expect(tagsOf(output).DateTimeOriginal).toBe('2024:03:05 14:07:00');
});

test('a folder gives its photos, without sidecars and hidden files', async ({ page }) => {
  const folder = scratch('day');
  mkdirSync(join(folder, 'north'), { recursive: true });
  for (const name of ['IMG_10.jpg', 'IMG_2.jpg', 'north/a.jpg']) copyFileSync(photo, join(folder, name));
  for (const name of ['.DS_Store', 'IMG_2.AAE']) writeFileSync(join(folder, name), 'x');

  await (await drag(page, folder)).drop();

  await expect(page.getByText('What goes on these 3 files?')).toBeVisible();
  await expect(page.getByText('IMG_2.jpg, IMG_10.jpg, a.jpg')).toBeVisible();
  await pick(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the overlay goes when the drag leaves the page', async ({ page }) => {
  await (await drag(page, photo)).leave();
  await expect(page.getByText('Drop photos and clips here')).toBeHidden();
});
