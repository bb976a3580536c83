import { makeClip } from '../support/fixtures';
import { probe } from '../support/readers';
import { button, expect, importFile, openExport, runExport, test } from './support';

const FAILS_ABOVE_720P = `self.VideoEncoder = class extends VideoEncoder {
  configure(config) {
    if (Math.min(config.width, config.height) > 720) throw new DOMException('Too large', 'NotSupportedError');
    super.configure(config);
  }
};`;

test('a video that can only be encoded smaller is exported once the user agrees', async ({ page }) => {
  await page.route('**/worker.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: FAILS_ABOVE_720P + (await response.text()) });
  });
  await page.reload();
  await importFile(page, makeClip({ size: '1920x1080', seconds: 0.2, created: '2024-03-05T14:07:00Z' }));
  await openExport(page);
  await button(page, 'Export').click();
  await expect(page.getByText('Export at a lower resolution?')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByText('It can export it at 1280 × 720.')).toHaveCount(1);
  await button(page, 'Retry').click();
  expect(probe(await runExport(page, 'Export smaller'))).toMatchObject({ width: 1280, height: 720 });
});
