import type { Page } from '@playwright/test';
import { BT709, makeClip, makePhoto } from '../support/fixtures';
import { frameOf, meanDifference, pixels, readStamp } from '../support/readers';
import { run, scratch } from '../support/tools';
import { button, choose, expect, exportFile, importFile, openTab, storedFiles, test } from './support';
import { openTool, preview, stampOf } from './timestampSupport';

test.use({ deviceScaleFactor: 2 });

const tags = { DateTimeOriginal: '2024:03:05 23:07:00' };
const navyPhoto = () => makePhoto({ picture: 'color=c=navy', tags });

/** The stamp's edges, as fractions of the picture. */
async function edgesOf(page: Page) {
  const [stamp, picture] = await Promise.all([stampOf(page).boundingBox(), preview(page).boundingBox()]);
  const [left, top] = [(stamp.x - picture.x) / picture.width, (stamp.y - picture.y) / picture.height];
  return { left, top, right: left + stamp.width / picture.width, bottom: top + stamp.height / picture.height };
}

/** Drags the stamp's middle to a point of the picture, given in fractions. */
async function dragTo(page: Page, x: number, y: number) {
  const [stamp, picture] = await Promise.all([stampOf(page).boundingBox(), preview(page).boundingBox()]);
  await page.mouse.move(stamp.x + stamp.width / 2, stamp.y + stamp.height / 2);
  await page.mouse.down();
  await page.mouse.move(picture.x + x * picture.width, picture.y + y * picture.height, { steps: 8 });
  await page.mouse.up();
}

const middleOf = async (page: Page) => {
  const { left, top, right, bottom } = await edgesOf(page);
  return [(left + right) / 2, (top + bottom) / 2];
};

const near = (x: number, y: number) => [expect.closeTo(x, 2), expect.closeTo(y, 2)];

const SOURCES = {
  photo: () => makePhoto({ picture: 'smptehdbars', tags: { ...tags, 'Orientation#': 6 } }),
  'rotated clip': () =>
    makeClip({
      picture: 'smptehdbars',
      size: '1280x720',
      fps: 5,
      rotation: 90,
      created: '2024-03-05T23:07:00+0900',
      args: BT709,
    }),
};

for (const [name, make] of Object.entries(SOURCES)) {
  test(`the preview of a ${name} matches its export`, async ({ page }) => {
    await importFile(page, make());
    await openTool(page, 'Font');
    await choose(page, 'Serif');
    const plain = await edgesOf(page);
    for (const key of ['PageUp', 'PageUp']) await page.getByRole('slider', { name: 'Size' }).press(key);
    await expect.poll(async () => (await edgesOf(page)).left).toBeLessThan(plain.left - 0.3);
    await openTool(page, 'Colour');
    await page.getByRole('switch', { name: 'Background box' }).click();
    await dragTo(page, 0.45, 0.3);
    await expect.poll(async () => (await middleOf(page))[1]).toBeCloseTo(0.3, 2);

    const [shot, edges] = [scratch('preview.png'), await edgesOf(page)];
    await preview(page).screenshot({ path: shot });
    const file = await exportFile(page);
    const exported = name === 'photo' ? file : frameOf(file);

    const [width, height] = run('identify', '-format', '%w %h', shot).toString().split(' ').map(Number);
    const sameSize = ['-resize', `${width}x${height}!`, '-blur', '0x1.5', '-alpha', 'off'];
    const stamp = (shift = 0) => [
      '-crop',
      `${Math.round((edges.right - edges.left) * width)}x${Math.round((edges.bottom - edges.top) * height)}` +
        `+${Math.round(edges.left * width) + shift}+${Math.round(edges.top * height)}`,
    ];
    const difference = (inShot = [], inExport = inShot) =>
      meanDifference(pixels(shot, ...sameSize, ...inShot), pixels(exported, ...sameSize, ...inExport));
    expect(difference()).toBeLessThan(3);
    expect(difference(stamp())).toBeLessThan(17);
    // The limit is tight enough to notice a stamp that is three pixels out.
    expect(difference(stamp(), stamp(3))).toBeGreaterThan(17);
  });
}

test('a drag is one step to undo, snaps to an anchor, and is where the export puts the stamp', async ({ page }) => {
  await importFile(page, navyPhoto());
  await expect(button(page, 'Undo')).toBeDisabled();
  await openTool(page, 'Position');
  const [x, y] = await middleOf(page);

  await dragTo(page, 0.35, 0.3);
  await expect.poll(() => middleOf(page)).toEqual(near(0.35, 0.3));
  await button(page, 'Undo').click();
  await expect.poll(() => middleOf(page)).toEqual(near(x, y));
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').click();
  await expect.poll(() => middleOf(page)).toEqual(near(0.35, 0.3));

  await dragTo(page, 0.51, 0.51);
  await expect(page.getByRole('radio', { name: 'Centre', exact: true })).toBeChecked();
  await expect(button(page, 'Reset offset')).toBeDisabled();
  await button(page, 'Nudge right').click();
  await expect(page.getByRole('status')).toHaveText('x +0.5% · y +0.0%');
  expect(readStamp(await exportFile(page), 4, '50%x12%')).toBe('2024-03-05 23:07:00');
});

test('a slider move is one step to undo', async ({ page }) => {
  await importFile(page, navyPhoto());
  await openTool(page, 'Font');
  const size = page.getByRole('slider', { name: 'Size' });
  const { x, y, width, height } = await size.boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await expect(size).toHaveAttribute('aria-valuenow', '200');
  await button(page, 'Undo').click();
  await expect(size).toHaveAttribute('aria-valuenow', '44');
  await expect(button(page, 'Undo')).toBeDisabled();
});

async function reopen(page: Page) {
  await page.goto('/');
  await openTab(page, 'Projects');
  await page.getByRole('listitem').getByRole('button').first().click();
}

test('a reload keeps the edit', async ({ page }) => {
  await importFile(page, navyPhoto());
  await choose(page, 'GMT');
  await openTool(page, 'Colour');
  await page.getByRole('radiogroup', { name: 'Text colour' }).getByRole('radio', { name: 'Other colour' }).click();
  await page.getByRole('textbox', { name: 'Colour code' }).fill('12ab34');
  await button(page, 'Done').click();
  await dragTo(page, 0.35, 0.3);
  await expect.poll(() => middleOf(page)).toEqual(near(0.35, 0.3));
  const before = await preview(page).screenshot();

  await reopen(page);
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-06 04:07:00 GMT');
  await expect.poll(async () => before.equals(await preview(page).screenshot())).toBe(true);
});

test('a project whose original is gone says so', async ({ page }) => {
  await importFile(page, navyPhoto());
  const source = (await storedFiles(page)).find((path) => path.includes('/source.'));
  await page.evaluate(async (parts) => {
    let folder = await navigator.storage.getDirectory();
    for (const part of parts.slice(0, -1)) folder = await folder.getDirectoryHandle(part);
    await folder.removeEntry(parts.at(-1));
  }, source.split('/'));
  await reopen(page);
  await expect(page.getByRole('heading', { name: 'Original file missing' })).toBeVisible();
});
