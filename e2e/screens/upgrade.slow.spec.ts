import type { Page } from '@playwright/test';
import { addText, drawnLayer, openDesigner, saveAs } from './designerSupport';
import { answerPrompt } from './freeSupport';
import { button, expect, FREE_USER, test } from './support';
import { buyWithTestCard, expectNoPro, field, receipt } from './upgradeSupport';

test.use(FREE_USER);

/** The first purchase reaches the backend, and its answer never reaches the app. */
async function loseFirstAnswer(page: Page) {
  const sent = [];
  await page.route('**/api/purchase', async (route) => {
    const response = await route.fetch();
    sent.push({ key: route.request().headers()['idempotency-key'], ...(await response.json()) });
    if (sent.length > 1) await route.fulfill({ response });
  });
  await page.goto('/upgrade');
  await buyWithTestCard(page);
  await expect.poll(() => sent.length).toBe(1);
  return sent;
}

test('after 15 s Retry sends the same key, and gets the same purchase', async ({ page }) => {
  const sent = await loseFirstAnswer(page);
  await expect(button(page, 'Purchasing…')).toBeDisabled();
  await expect(button(page, 'Retry')).toBeVisible();
  await expectNoPro(page);
  await button(page, 'Retry').click();
  await expect(page.getByText(sent[0].transactionId)).toBeVisible();
  expect(sent).toEqual([expect.objectContaining({ key: expect.any(String), status: 'approved' }), sent[0]]);
});

test('a purchase that went through while the app was closed is found at the next start', async ({ page }) => {
  const [{ transactionId }] = await loseFirstAnswer(page);
  await page.goto('/');
  await expect.poll(() => page.evaluate(() => localStorage.getItem('entitlement'))).toContain(transactionId);
});

test('a damaged entitlement does not stop the app, and Restore mends it', async ({ page }) => {
  await page.goto('/upgrade');
  await buyWithTestCard(page);
  await expect(receipt(page)).toBeVisible();
  await page.evaluate(() => localStorage.setItem('entitlement', '{"isPro":tr'));
  await page.reload();
  await button(page, 'Restore').click();
  await expect(receipt(page)).toBeVisible();
});

test('the caret stays where the user is editing, and faults show beside their fields', async ({ page }) => {
  await page.goto('/upgrade');
  const number = field(page, 'Card number');
  await number.pressSequentially('42424242');
  await expect(page.getByText('Visa', { exact: true })).toBeVisible();
  await number.press('Home');
  for (const key of ['ArrowRight', 'ArrowRight', '7', '8', '9', 'x', '0']) await number.press(key);
  await expect(number).toHaveValue('4278 9042 4242');
  for (const key of ['Backspace', 'Backspace', 'Backspace', '1', 'Delete']) await number.press(key);
  await expect(number).toHaveValue('4271 2424 2');

  await field(page, 'Expiry').pressSequentially('321');
  await button(page, 'Purchase').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter the whole card number',
    'This card has expired',
    'Enter 3 digits',
  ]);
  await expect(number).toBeFocused();
});

test('buying from the prompt comes back to the unsaved design, which can then be saved', async ({ page }) => {
  await openDesigner(page);
  await addText(page, 'Corner Shop');
  await saveAs(page, 'Shop');
  for (const count of [2, 3]) {
    await button(page, 'More for Shop').click();
    await button(page, 'Duplicate').click();
    await expect(page.getByRole('listitem')).toHaveCount(count);
  }
  await button(page, 'New').click();
  await addText(page, 'Market Stall');
  await button(page, 'Save').click();
  await field(page, 'Name').fill('Stall');
  await field(page, 'Name').press('Enter');
  await answerPrompt(page, 'Keep more templates with Pro', 'Upgrade');
  await buyWithTestCard(page);
  await button(page, 'Done').click();

  await expect(field(page, 'Name')).toHaveValue('Stall');
  await expect(drawnLayer(page, 'Market Stall')).toBeVisible();
  await field(page, 'Name').press('Enter');
  await expect(page.getByRole('listitem')).toHaveCount(4);
});
