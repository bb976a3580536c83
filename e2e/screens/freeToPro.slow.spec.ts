import type { Page } from '@playwright/test';
import { makePhoto } from '../support/fixtures';
import { probe, readStamp } from '../support/readers';
import { addText, drawnLayer } from './designerSupport';
import { answerPrompt, appMarkOf } from './freeSupport';
import { button, choose, expect, FREE_USER, importFile, openExport, runExport, test } from './support';
import { buyWithTestCard, field, receipt } from './upgradeSupport';
import { typeMark } from './watermarkSupport';

test.use(FREE_USER);

const photo = () =>
  makePhoto({ picture: 'color=c=black', size: '1600x1200', tags: { DateTimeOriginal: '2024:03:05 14:07:00' } });

async function buy(page: Page) {
  await buyWithTestCard(page);
  await expect(receipt(page)).toBeVisible();
  await button(page, 'Done').click();
}

async function saveNamed(page: Page, name: string) {
  await field(page, 'Name').fill(name);
  await field(page, 'Name').press('Enter');
}

test('the resolution that asked for Pro is used once it is bought, with no mark', async ({ page }) => {
  await importFile(page, photo());
  await openExport(page);
  await choose(page, '1080p, Pro');
  await answerPrompt(page, 'Export larger with Pro', 'Upgrade');
  await buy(page);
  await expect(page.getByRole('radio', { name: '1080p', exact: true })).toBeChecked();
  await expect(appMarkOf(page)).toBeHidden();

  const file = await runExport(page);
  expect(probe(file)).toMatchObject({ width: 1440, height: 1080 });
  expect(readStamp(file, 8)).toBe('2024-03-05 14:07:00');
});

test('a fourth design and its name wait behind the Upgrade screen, and are saved after buying', async ({ page }) => {
  const prompt = 'Keep more templates with Pro';
  await importFile(page, photo(), 'Watermark');
  await typeMark(page, 'Corner Shop');
  for (const [index, name] of ['One', 'Two', 'Three', 'Four'].entries()) {
    await page.getByRole('tab', { name: 'Position' }).click();
    await button(page, 'Nudge up').click();
    await page.getByRole('tab').first().click();
    await button(page, 'Save as template').click();
    await saveNamed(page, name);
    if (index < 3) await expect(page.getByText(`Saved as “${name}”`)).toBeVisible();
  }
  await answerPrompt(page, prompt, 'Not now');
  await button(page, 'Cancel').click();

  await button(page, 'Design').click();
  await addText(page, 'Market Stall');
  await button(page, 'Save').click();
  await saveNamed(page, 'Stall');
  await answerPrompt(page, prompt, 'Upgrade');
  await expect(button(page, 'Purchase')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await expect(field(page, 'Name')).toHaveValue('Stall');

  await field(page, 'Name').press('Enter');
  await answerPrompt(page, prompt, 'Upgrade');
  await buy(page);
  await expect(field(page, 'Name')).toHaveValue('Stall');
  await expect(drawnLayer(page, 'Market Stall')).toBeVisible();
  await field(page, 'Name').press('Enter');
  await expect(page.getByRole('radio', { name: 'Stall' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Four' })).toBeHidden();
});
