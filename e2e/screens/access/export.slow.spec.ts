import { makeClip, makePhoto } from '../../support/fixtures';
import { audit } from '../audit';
import { makePhotos, openBatchExport } from '../batchExportSupport';
import { longClip, loseFiles, photoAt } from '../projectsSupport';
import { button, expect, FREE_USER, importFile, openExport, runExport, test } from '../support';

test.use(FREE_USER);

const PLACE = { GPSLatitude: 51.5, GPSLatitudeRef: 'N', GPSLongitude: 7.25, GPSLongitudeRef: 'E' };

test('a photo with a warning is exported and viewed', async ({ page }) => {
  await importFile(page, makePhoto({ name: 'north gate, second floor.jpg', size: '2400x1600', tags: PLACE }));
  await openExport(page);
  await audit(page, 'export-photo');
  await runExport(page);
  await audit(page, 'export-done');
  await button(page, 'Open').click();
  await expect(page.getByAltText('The exported file')).toBeVisible();
  await audit(page, 'export-viewer');
});

test('a clip is offered Pro, and fails', async ({ page }) => {
  await importFile(page, makeClip({ size: '1080x1920', fps: 5, created: '2024-03-05T14:07:00+0100' }));
  await openExport(page);
  await audit(page, 'export-clip');
  await page.getByRole('radio', { name: 'Original' }).click();
  await audit(page, 'export-needs-pro');
  await button(page, 'Not now').click();
  await loseFiles(page, /source/);
  await button(page, 'Export').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await audit(page, 'export-failed');
});

test('a long export, and leaving it', async ({ page }) => {
  await importFile(page, longClip(40_000));
  await openExport(page);
  await button(page, 'Export').click();
  await expect(page.getByText(/About .* left/)).toBeVisible();
  await audit(page, 'export-running');
  await button(page, 'Back').click();
  await audit(page, 'export-leave');
});

test('a batch at work', async ({ page }) => {
  await openBatchExport(page, [...makePhotos(3), longClip(40_000)]);
  await audit(page, 'batch-options');
  await button(page, 'Export').click();
  await expect(page.getByText('Exported').first()).toBeVisible();
  await audit(page, 'batch-running');
});

test('a batch in which a file failed', async ({ page }) => {
  await openBatchExport(page, [...makePhotos(3), photoAt('09:00:00', 'plan.png')]);
  await loseFiles(page, /\.png$/);
  await button(page, 'Export').click();
  await expect(button(page, 'Report')).toBeVisible();
  await audit(page, 'batch-result');
});

test('a project or an export that is gone', async ({ page }) => {
  for (const screen of ['export', 'view']) {
    await page.goto(`/${screen}/gone`);
    await expect(page.getByRole('heading', { name: /^This/ })).toBeVisible();
    await audit(page, `gone-${screen}`);
  }
});
