import { audit } from '../audit';
import { fileWith, makePhotos } from '../batchExportSupport';
import { loseFiles, photoAt } from '../projectsSupport';
import { button, drag, expect, exportFile, importFile, openTab, pickFile, test } from '../support';

test('Import asks, refuses and waits', async ({ page }) => {
  await page.goto('/import/timestamp');
  await expect(button(page, 'Choose from Files')).toBeVisible();
  await audit(page, 'import');

  await pickFile(page, 'Choose from Files', fileWith('notes from the north gate.jpg', 'No picture. '.repeat(40)));
  await expect(page.getByText("This file can't be opened")).toBeVisible();
  await audit(page, 'import-refused');

  await page.goto('/import/slideshow');
  await pickFile(page, 'Choose from Files', [...makePhotos(2), fileWith('empty.jpg', '')]);
  await expect(page.getByRole('alert')).toBeVisible();
  await audit(page, 'import-left-out');

  // The engine never starts, so the wait lasts.
  await page.route('**/worker.js', () => {});
  await page.goto('/import/timestamp');
  await pickFile(page, 'Choose from Files', makePhotos(3));
  await expect(button(page, 'Cancel')).toBeVisible();
  await audit(page, 'import-waiting');
});

test('files that are dropped', async ({ page }) => {
  const { drop } = await drag(page, ...makePhotos(4));
  await drop();
  await expect(page.getByRole('dialog')).toBeVisible();
  await audit(page, 'drop-choice');
});

test('projects of each status, on Home and in Projects', async ({ page }) => {
  await importFile(page, photoAt('09:00:00', 'lost.jpg'));
  await button(page, 'Back').click();
  await loseFiles(page, /source/);
  await importFile(page, photoAt('10:00:00', 'north gate, second floor, before the inspection.jpg', 'testsrc2'));
  await exportFile(page);
  await button(page, 'Done').click();
  await importFile(page, makePhotos(3), 'Watermark');
  await button(page, 'Back').click();
  await audit(page, 'home');

  await openTab(page, 'Projects');
  await expect(page.getByText('Original file missing')).toBeVisible();
  await audit(page, 'projects');
  await page.getByRole('button', { name: 'Delete north gate' }).click();
  await audit(page, 'projects-delete');
});
