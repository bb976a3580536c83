import { expect, FREE_USER, test } from '../support';
import { buyWithTestCard, expectNoPro, receipt } from '../upgradeSupport';

test.use(FREE_USER);

test('10. Offline payment', async ({ page, context }) => {
  await page.route('**/api/product', (route) => route.abort('internetdisconnected'));
  await page.goto('/upgrade');
  await expect(page.getByText('The price could not be loaded')).toBeVisible();
  await context.setOffline(true);
  await buyWithTestCard(page);
  await expect(page.getByText('No connection, try again', { exact: true })).toBeVisible();
  await expectNoPro(page);

  await context.setOffline(false);
  await buyWithTestCard(page);
  await expect(receipt(page)).toBeVisible();
});
