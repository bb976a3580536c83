import { createHash } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import { filesLike, leaveFree, longClip, openFirst, photoAt, test, toProjects } from './projectsSupport';
import { button, expect, importFile, openExport, openTab, pickFile, runExport, storedFiles } from './support';
import { openTool, stampOf, timeField, typeTime } from './timestampSupport';

const SAVED_WITHIN_MS = 600;
const padded = (file: string, bytes: number) => (appendFileSync(file, Buffer.alloc(bytes)), file);

test('killed while editing, the app comes back with the last edit', async ({ device }) => {
  let page = await device.start();
  await importFile(page, photoAt('23:07:00'));
  await typeTime(page, '2020-01-02', '03:04:05');
  await openTool(page, 'Position');
  const from = await stampOf(page).boundingBox();
  await page.mouse.move(from.x + 20, from.y + 5);
  await page.mouse.down();
  await page.mouse.move(from.x - 60, from.y - 80, { steps: 8 });
  await page.mouse.up();
  await page.waitForTimeout(SAVED_WITHIN_MS);
  const moved = await stampOf(page).boundingBox();
  await page.mouse.down();
  await device.kill();

  page = await device.start('/projects');
  await expect(page.getByRole('listitem')).toContainText('Draft');
  await openFirst(page);
  await expect(stampOf(page)).toHaveAccessibleName('2020-01-02 03:04:05');
  expect(moved.y).toBeLessThan(from.y - 40);
  await expect.poll(async () => (await stampOf(page).boundingBox()).y).toBeCloseTo(moved.y, -0.5);
});

test('killed inside a save, the app comes back with the whole edit before it', async ({ device }) => {
  let page = await device.start();
  await importFile(page, photoAt('23:07:00'));
  await typeTime(page, '2020-01-02', '03:04:05');
  await page.waitForTimeout(SAVED_WITHIN_MS);
  // Stops the page between the first record of a transaction and its commit.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...values) {
      put.apply(this, values);
      console.log('saving');
      for (;;);
    };
  });
  const saving = page.waitForEvent('console', (message) => message.text() === 'saving');
  timeField(page)
    .fill('06:07:08')
    .catch(() => undefined);
  await saving;
  await device.kill();

  page = await device.start('/projects');
  await openFirst(page);
  await expect(stampOf(page)).toHaveAccessibleName('2020-01-02 03:04:05');
});

test('killed in an export, the app comes back with a draft and no partial file', async ({ device }) => {
  let page = await device.start();
  await importFile(page, longClip());
  await openExport(page);
  await button(page, 'Export').click();
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toHaveAttribute('aria-valuenow', /^[1-9]/);
  expect(await filesLike(page, /exports/)).toHaveLength(1);
  await device.kill();

  page = await device.start('/projects');
  await expect(page.getByRole('listitem')).toContainText('Draft');
  expect(await filesLike(page, /exports/)).toEqual([]);
  await openFirst(page);
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 14:07:00');
});

test('a second tab waits for the first, and then has what that saved', async ({ device }) => {
  const first = await device.start();
  await expect(button(first, 'Timestamp')).toBeVisible();
  const second = await first.context().newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await first.bringToFront();
  await importFile(first, photoAt('23:07:00', 'first.jpg'));
  await first.close();
  await importFile(second, photoAt('23:08:00', 'second.jpg'));
  await device.kill();

  const page = await device.start('/projects');
  await expect(page.getByRole('listitem')).toHaveText([/second.jpg/, /first.jpg/]);
  expect(await filesLike(page, /source/)).toHaveLength(2);
});

test('a disk that fills during an export is warned of, and the failure outlives a kill', async ({ device }) => {
  let page = await device.start();
  await importFile(page, longClip(600));
  await leaveFree(page, 150_000);
  await openExport(page);
  await expect(page.getByText('Free space is low')).toBeVisible();
  await button(page, 'Export').click();
  await expect(page.getByText('The export failed. There is not enough free space.')).toBeVisible();
  expect(await filesLike(page, /exports/)).toEqual([]);
  await page.waitForTimeout(SAVED_WITHIN_MS);
  await device.kill();

  page = await device.start('/projects');
  await expect(page.getByRole('listitem')).toContainText('Export failed');
  await openFirst(page);
  await openExport(page);
  await expect(page.getByText('The export failed. There is not enough free space.')).toBeVisible();
  await runExport(page, 'Retry');
});

test('a full disk refuses an import whole, and the app still starts and deletes', async ({ device }) => {
  let page = await device.start();
  await importFile(page, padded(photoAt('23:07:00', 'kept.jpg'), 2_000_000));
  await button(page, 'Back').click();
  await leaveFree(page, 100_000);
  await pickFile(page, 'Timestamp', padded(photoAt('23:08:00'), 1_000_000));
  await expect(page.getByText('There is not enough free space')).toBeVisible();
  await toProjects(page);
  await expect(page.getByRole('listitem')).toHaveText([/kept.jpg/]);
  expect(await filesLike(page, /source/)).toHaveLength(1);
  await device.kill();

  page = await device.start('/favicon.svg');
  await leaveFree(page, -100_000);
  await page.goto('/');
  await openTab(page, 'Projects');
  await button(page, 'Delete kept.jpg').click();
  await button(page, 'Delete').click();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await page.waitForTimeout(SAVED_WITHIN_MS);
  await page.reload();
  await expect(page.getByText('Your edits will appear here')).toBeVisible();
});

/** Keeps the page from finishing a file until `release()` is called in it. */
const holdCopies = (page) =>
  page.evaluate(() => {
    const { close } = WritableStream.prototype;
    const released = new Promise((resolve) => (window.release = resolve));
    FileSystemWritableFileStream.prototype.close = function () {
      return released.then(() => close.call(this));
    };
  });

test('a large file is edited and exported while it is still being copied, and its copy ends whole', async ({
  device,
}) => {
  const photo = padded(photoAt('23:07:00'), 40 * 2 ** 20);
  const page = await device.start();
  await holdCopies(page);
  await importFile(page, photo);
  await openExport(page);
  await runExport(page);
  expect(await filesLike(page, /source/)).toEqual([]);

  await page.evaluate(() => window.release());
  await expect.poll(() => filesLike(page, /source|^scratch/)).toEqual([expect.stringMatching(/\/source\.jpg$/)]);
  const [path] = await filesLike(page, /source/);
  const hash = await page.evaluate(async ([top, id, name]) => {
    const folder = await (
      await (await navigator.storage.getDirectory()).getDirectoryHandle(top)
    ).getDirectoryHandle(id);
    const file = await (await folder.getFileHandle(name)).getFile();
    return [...new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer()))];
  }, path.split('/'));
  expect(Buffer.from(hash)).toEqual(createHash('sha256').update(readFileSync(photo)).digest());
});

test('killed while a large file is being copied, the project asks for its original', async ({ device }) => {
  let page = await device.start();
  await holdCopies(page);
  await importFile(page, padded(photoAt('23:07:00'), 40 * 2 ** 20));
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:00');
  await device.kill();

  page = await device.start('/projects');
  await openFirst(page);
  await expect(page.getByRole('heading', { name: 'Original file missing' })).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
});
