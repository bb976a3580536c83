import { makePhoto } from '../../support/fixtures';
import { readStamp } from '../../support/readers';
import { addText, openDesigner, saveAs } from '../designerSupport';
import { choose, expect, exportFile, FREE_USER, importFile, test } from '../support';

test.use(FREE_USER);

test('5. Template reuse', async ({ page }) => {
  await openDesigner(page);
  await addText(page, 'Corner Shop');
  await saveAs(page, 'Shop');

  await page.goto('/');
  await importFile(page, makePhoto({ picture: 'color=c=black' }), 'Watermark');
  await choose(page, 'Shop');
  await expect(page.getByRole('radio', { name: 'Shop' })).toBeChecked();

  const file = await exportFile(page);
  expect(readStamp(file, 4, '100%x60%')).toBe('Corner Shop');
});
