import { findBrowser } from '../../packages/cli/src/browser/findBrowser';
import { downloadAfter, makePhotos, openBatchExport, unpack } from './batchExportSupport';
import { button, expect, test } from './support';

test.use({ launchOptions: { executablePath: findBrowser(), args: ['--js-flags=--expose-gc'] } });

test('a batch ends though garbage is collected while each output is being opened', async ({ page }) => {
  await openBatchExport(page, makePhotos(20));
  await page.workers()[0].evaluate(() => {
    const { createSyncAccessHandle } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createSyncAccessHandle = function () {
      setTimeout(gc);
      return createSyncAccessHandle.call(this);
    };
  });
  const zip = await downloadAfter(page, () => button(page, 'Export').click());
  expect(unpack(zip).outputs).toHaveLength(20);
});
