import { makePhoto } from '../support/fixtures';
import { inkBox, tagsOf } from '../support/readers';
import { saveAs } from './designerSupport';
import { button, expect, exportFile, importFile, openTab, test } from './support';

test("a design begun in the Watermark Editor goes on at once, in its starter's place", async ({ page }) => {
  await importFile(page, makePhoto({ picture: 'color=c=black' }), 'Watermark');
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
