import { button, expect, FREE_USER, openTab, test } from '../support';

test.use(FREE_USER);

test('1. Empty start', async ({ page }) => {
  await openTab(page, 'Templates');
  await expect(page.getByRole('heading', { name: 'No templates yet – design one' })).toBeVisible();
  await expect(button(page, 'Design a template')).toBeVisible();
  await openTab(page, 'Projects');
  await expect(page.getByRole('heading', { name: 'Your edits will appear here' })).toBeVisible();
});
