import type { Page } from '@playwright/test';
import { choose } from './support';

export const preview = (page: Page) => page.getByRole('group', { name: 'Preview' });

/** The stamp on the preview. Its name is the text that is drawn. */
export const stampOf = (page: Page) => preview(page).getByRole('img', { name: /\d/ });

export const dateField = (page: Page) => page.getByRole('textbox', { name: 'Date' });

export const timeField = (page: Page) => page.getByRole('textbox', { name: 'Time' });

export const openTool = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function typeTime(page: Page, date: string, time: string) {
  await choose(page, 'Custom');
  await dateField(page).fill(date);
  await timeField(page).fill(time);
}
