import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { makePhoto } from '../support/fixtures';
import { scratch } from '../support/tools';
import { button, choose, expect } from './support';

/** A photo shot at 10:00 on a day of March 2024. */
export const photoOfDay = (day: number, size = '1200x900') =>
  makePhoto({ name: `day${day}.jpg`, size, tags: { DateTimeOriginal: `2024:03:0${day} 10:00:00` } });

export function brokenFile(name = 'broken.jpg') {
  const file = scratch(name);
  writeFileSync(file, 'This is no picture.');
  return file;
}

export const expectPlace = (page: Page, text: string) =>
  expect(page.getByRole('status').filter({ hasText: ' / ' })).toContainText(text);

export const openFileSheet = (page: Page) => page.getByRole('button', { name: /^Apply changes to/ }).click();

export async function applyTo(page: Page, scope: 'All files' | 'Only this file') {
  await openFileSheet(page);
  await choose(page, scope);
  await expect(button(page, 'Done')).toBeHidden();
}
