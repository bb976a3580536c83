import { test as base, expect, type Page } from '@playwright/test';
import { scratch } from '../support/tools';

export { expect };

/** Tests start with Pro. `test.use(FREE_USER)` starts those of a file or group without it. */
export const FREE_USER = { storageState: { cookies: [], origins: [] } };

/** Opens Home with nothing stored, and fails the test on any error that the page does not handle. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await page.goto('/');
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** In Settings, opens the row that `name` starts and chooses one of its options. */
export async function changeSetting(page: Page, name: string, option: string | RegExp) {
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('radio', { name: option }).click();
}

/** Presses a button that opens the picker, and picks `file`. */
export async function pickFile(page: Page, buttonName: string, file: string | string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonName).click()]);
  await chooser.setFiles(file);
}

/** A real drag from the desktop, which a page's own events cannot imitate for folders. */
export async function drag(page: Page, ...files: string[]) {
  await expect(button(page, 'Timestamp')).toBeVisible();
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files, dragOperationsMask: 1 };
  const send = (type, y = 300) => session.send('Input.dispatchDragEvent', { type, x: 150, y, data });
  await send('dragEnter', 100);
  await send('dragOver');
  await expect(page.getByText('Drop photos and clips here')).toBeVisible();
  return { drop: () => send('drop'), leave: () => send('dragOver', -50) };
}

/** From Home to a tool's editor. */
export async function importFile(page: Page, file: string | string[], tool = 'Timestamp') {
  await pickFile(page, tool, file);
  await expect(button(page, 'Undo')).toBeVisible();
}

/** From an editor to Export. */
export async function openExport(page: Page) {
  await button(page, 'Export').click();
  await expect(page.getByRole('heading', { name: 'Export', exact: true })).toBeVisible();
}

/** On Export, runs the export and returns the path of the saved file. */
export async function runExport(page: Page, buttonName = 'Export') {
  const saved = page.waitForEvent('download', { timeout: 90_000 });
  await button(page, buttonName).click();
  const download = await saved;
  const file = scratch(download.suggestedFilename());
  await download.saveAs(file);
  await expect(page.getByText('Saved to your downloads')).toBeVisible();
  return file;
}

/** From an editor to the saved file, with the default options. */
export async function exportFile(page: Page) {
  await openExport(page);
  return runExport(page);
}

const listFiles = (page: Page) =>
  page.evaluate(async () => {
    const paths: string[] = [];
    const folders = [{ path: '', handle: await navigator.storage.getDirectory() }];
    for (const folder of folders) {
      for await (const [name, handle] of folder.handle.entries()) {
        if (handle.kind === 'file') paths.push(folder.path + name);
        else folders.push({ path: `${folder.path}${name}/`, handle });
      }
    }
    return paths;
  });

/** The path of every file in the app's own folder. It starts again if the app removes a folder while it is being listed. */
export async function storedFiles(page: Page) {
  let paths: string[];
  await expect(async () => (paths = await listFiles(page))).toPass({ timeout: 5000 });
  return paths;
}
