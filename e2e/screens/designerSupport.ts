import type { Page } from '@playwright/test';
import { button, expect, openTab } from './support';

export async function openDesigner(page: Page) {
  await openTab(page, 'Templates');
  await button(page, 'Design a template').click();
}

export const drawnLayer = (page: Page, name: string) =>
  page.getByRole('group', { name: 'Canvas' }).getByRole('img', { name, exact: true });

export async function addText(page: Page, text: string) {
  await button(page, 'Add text').click();
  await page.getByRole('textbox', { name: 'Your text' }).fill(text);
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(drawnLayer(page, text.replace(/\s+/g, ' '))).toBeVisible();
}

export async function saveAs(page: Page, name: string) {
  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('group', { name: 'Canvas' })).toBeHidden();
}
