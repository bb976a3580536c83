import { join } from 'node:path';
import { probe, tagsOf } from '../support/readers';
import { downloadAfter, exifTimeOf, makePhotos, openBatchExport, readCsv, unpack } from './batchExportSupport';
import { loseFiles } from './projectsSupport';
import { button, choose, expect, test } from './support';

test('a batch goes on past a bad file, and leaves as one ZIP with its report', async ({ page }) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await openBatchExport(page, makePhotos(3, { size: '1200x900' }));
  await choose(page, '720p');
  await loseFiles(page, await secondCopy(page));
  const { folder, outputs, report } = unpack(await downloadAfter(page, () => button(page, 'Export').click()));

  expect(outputs).toEqual(['site-0-stamped.jpg', 'site-2-stamped.jpg']);
  const last = join(folder, outputs[1]);
  expect([probe(last).height, tagsOf(last).DateTimeOriginal]).toEqual([720, exifTimeOf(2)]);
  expect(report.map(({ status }) => status)).toEqual(['done', 'failed', 'done']);
  await expect(page.getByRole('listitem').first()).toContainText('site-1.jpgOriginal file missing.');

  await page.reload();
  await button(page, 'Retry').click();
  await expect(page.getByText('2 files exported · 1 failed')).toBeVisible();
  expect(readCsv(await downloadAfter(page, () => button(page, 'Report').click()))).toEqual(report);
  expect(downloads).toEqual([expect.stringMatching(/^batch-.*\.zip$/), expect.stringMatching(/-report\.csv$/)]);
});

/** The path of the app's copy of the second photo, which only its contents tell. */
async function secondCopy(page) {
  const name = await page.evaluate(async (time) => {
    let folder = await navigator.storage.getDirectory();
    for (const part of ['projects', location.pathname.split('/').at(-1), 'items'])
      folder = await folder.getDirectoryHandle(part);
    for await (const [name, file] of folder.entries())
      if ((await (await file.getFile()).text()).includes(time)) return name;
  }, exifTimeOf(1));
  return new RegExp(`items/${name}$`);
}
