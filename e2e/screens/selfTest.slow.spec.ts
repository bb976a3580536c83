import { button, expect, openTab, test } from './support';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the self-test runs when asked, is kept, and its report can be copied', async ({ page }) => {
  await openTab(page, 'Settings');
  await button(page, 'Self-test, Not run yet').click();
  await expect(page.getByTestId('self-test-report')).toContainText('User agent: Mozilla', { timeout: 60_000 });
  await button(page, 'Copy report').click();
  await expect(button(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^Video Stamp .* on web\nSelf-test: /);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Self-test, (Passed|Found)/ })).toBeVisible();
});
