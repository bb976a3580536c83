import { button, expect, FREE_USER, test } from './support';
import { everythingStored, expectNoPro, field, receipt } from './upgradeSupport';

test.use({ ...FREE_USER, permissions: ['clipboard-read', 'clipboard-write'] });

test('a decline, a purchase that keeps no card, then a wipe and a restore', async ({ page }) => {
  const logged: string[] = [];
  page.on('console', (message) => logged.push(message.text()));
  await page.goto('/upgrade');
  await expect(page.getByText('$9.99')).toBeVisible();
  await field(page, 'Card number').pressSequentially('4000000000000002');
  await field(page, 'Expiry').pressSequentially('1240');
  await field(page, 'CVC').pressSequentially('987');
  await button(page, 'Purchase').click();
  await expect(page.getByText('Your card was declined.')).toBeVisible();
  await expectNoPro(page);

  await field(page, 'Card number').fill('4242424242424242');
  await button(page, 'Purchase').click();
  await button(page, 'Copy code').click();
  await expect(button(page, 'Copied')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());
  const kept = [await everythingStored(page), ...logged].join('\n');
  expect(kept).toContain(code);
  expect(kept).not.toMatch(/(4242\W?){4}|4000\W?0000\W?0000\W?0002|"987\\*"/);

  await page.evaluate(() => localStorage.removeItem('entitlement'));
  await page.reload();
  await button(page, 'Restore').click();
  await expect(receipt(page)).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await button(page, 'Restore').click();
  await expect(page.getByText('No purchase was found for this device')).toBeVisible();
  await field(page, 'Restore code').fill(code.toLowerCase());
  await button(page, 'Use code').click();
  await expect(page.getByTestId('restore-code')).toHaveText(code);
  await button(page, 'Done').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});
