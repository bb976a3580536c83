import { audit, showAs } from '../audit';
import { button, expect, FREE_USER, test } from '../support';
import { buyWithTestCard, field, receipt } from '../upgradeSupport';

test.use(FREE_USER);

test('the offer, its faults, a decline, Restore and the receipt', async ({ page }) => {
  await page.goto('/upgrade');
  await expect(page.getByText('$9.99')).toBeVisible();
  await audit(page, 'upgrade');

  await button(page, 'Purchase').click();
  await audit(page, 'upgrade-faults');

  await button(page, 'Fill in a test card').click();
  await field(page, 'Card number').fill('4000000000000002');
  await button(page, 'Purchase').click();
  await expect(page.getByText('Your card was declined')).toBeVisible();
  await showAs(page, { language: 'de' });
  await expect(page.getByText('Deine Karte wurde abgelehnt.')).toBeVisible();
  await audit(page, 'upgrade-declined');

  await button(page, 'Restore').click();
  await expect(page.getByText('No purchase was found')).toBeVisible();
  await audit(page, 'upgrade-restore');
  await button(page, 'Cancel').click();

  await buyWithTestCard(page);
  await expect(receipt(page)).toBeVisible();
  await audit(page, 'upgrade-receipt');
});
