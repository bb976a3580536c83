import { makePhoto } from '../../support/fixtures';
import { inkBox, readStamp, tagsOf } from '../../support/readers';
import { addText, openDesigner, saveAs } from '../designerSupport';
import { button, choose, expect, exportFile, FREE_USER, importFile, openTab, test } from '../support';

const photo = () => makePhoto({ picture: 'color=c=black' });

test.describe('as a free user', () => {
  test.use(FREE_USER);

  test('5. Template reuse', async ({ page }) => {
    await openDesigner(page);
    await addText(page, 'Corner Shop');
    await saveAs(page, 'Shop');

    await page.goto('/');
    await importFile(page, photo(), 'Watermark');
    await choose(page, 'Shop');
    await expect(page.getByRole('radio', { name: 'Shop' })).toBeChecked();

    const file = await exportFile(page);
    expect(readStamp(file, 4, '100%x60%')).toBe('Corner Shop');
  });
});

test("a design begun in the Watermark Editor goes on at once, in its starter's place", async ({ page }) => {
  await importFile(page, photo(), 'Watermark');
  await button(page, 'Design').click();
  await openTab(page, 'Starters');
  await button(page, 'Boutique').click();
  await saveAs(page, 'Label');
  await expect(page.getByRole('radio', { name: 'Label' })).toBeChecked();

  const file = await exportFile(page);
  const mark = inkBox(file);
  const { ImageWidth: width, ImageHeight: height } = tagsOf(file);
  expect(mark.width / width).toBeCloseTo(0.3, 2);
  expect((mark.x + mark.width / 2) / width).toBeCloseTo(0.5, 2);
  expect(mark.y / height).toBeGreaterThan(0.7);
});
