import type { Page } from '@playwright/test';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { makePhoto } from '../support/fixtures';
import { run, scratch } from '../support/tools';
import { button, expect } from './support';

const TEMPLATE_TIME = '2024:03:05 00:00:00';

/** A different time for each number, as a stamp shows it. */
export const timeOf = (number: number) =>
  new Date(Date.UTC(2024, 2, 5, 7) + number * 67_000).toISOString().slice(0, 19).replace('T', ' ');

export const exifTimeOf = (number: number) => timeOf(number).replaceAll('-', ':');

/** `site-0.jpg` and so on, each shot at `timeOf` its number. One photo is made, and its time is overwritten. */
export function makePhotos(count: number, { size = '640x480', picture = 'color=c=navy' } = {}) {
  const tags = { DateTimeOriginal: TEMPLATE_TIME, OffsetTimeOriginal: '+09:00' };
  const bytes = readFileSync(makePhoto({ size, picture, tags }));
  const at = bytes.indexOf(TEMPLATE_TIME);
  return Array.from({ length: count }, (_, number) => {
    const file = scratch(`site-${number}.jpg`);
    bytes.write(exifTimeOf(number), at);
    writeFileSync(file, bytes);
    return file;
  });
}

export function fileWith(name: string, contents: string | Buffer) {
  const file = scratch(name);
  writeFileSync(file, contents);
  return file;
}

/** From Home to the batch's export options. */
export async function openBatchExport(page: Page, files: string[]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Timestamp').click()]);
  await chooser.setFiles(files);
  await expect(button(page, 'Undo')).toBeVisible({ timeout: 300_000 });
  await button(page, 'Export').click();
  await expect(page.getByText(/^Up to \d+/)).toBeVisible();
}

/** The file that `action` leads to. */
export async function downloadAfter(page: Page, action: () => Promise<unknown>) {
  const [download] = await Promise.all([page.waitForEvent('download', { timeout: 600_000 }), action()]);
  return download.path();
}

export const readCsv = (file: string) =>
  Papa.parse(readFileSync(file, 'utf8'), { header: true, skipEmptyLines: true }).data;

export function unpack(zip: string) {
  const folder = scratch('unpacked');
  // With -n, a name that is there twice shows in the count, and does not wait for an answer.
  run('unzip', '-qn', zip, '-d', folder);
  const names = readdirSync(folder);
  expect(run('unzip', '-Z1', zip).toString().trim().split('\n')).toHaveLength(names.length);
  const reportName = names.find((name) => name.endsWith('-report.csv'));
  return { folder, outputs: names.filter((name) => name !== reportName), report: readCsv(join(folder, reportName)) };
}
