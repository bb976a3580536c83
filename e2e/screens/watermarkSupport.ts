import type { Page } from '@playwright/test';
import { button, choose, expect, importFile, pickFile } from './support';
import { openTool, preview } from './timestampSupport';

export const markOf = (page: Page, name: string | RegExp = /watermark/i) => preview(page).getByRole('img', { name });

export const slider = (page: Page, name: string) => page.getByRole('slider', { name });

export const valueOf = async (page: Page, name: string) =>
  Number(await slider(page, name).getAttribute('aria-valuenow'));

/** Moves a slider with the arrow keys. */
export async function slideTo(page: Page, name: string, value: number) {
  for (let now = await valueOf(page, name); now !== value; now = await valueOf(page, name))
    await slider(page, name).press(now < value ? 'ArrowRight' : 'ArrowLeft');
}

/** From Home to the Watermark Editor, with an image on the picture. */
export async function markWithImage(page: Page, source: string, image: string) {
  await importFile(page, source, 'Watermark');
  await pickFile(page, 'Image', image);
  await expect(markOf(page)).toBeVisible();
}

export async function typeMark(page: Page, text: string) {
  await button(page, 'Text').click();
  await page.getByRole('textbox', { name: 'Your text' }).fill(text);
  await button(page, 'Done').click();
  await expect(markOf(page, `Watermark: ${text}`)).toBeVisible();
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts fingers down at `from`, one after another, moves them to `to` and lifts them. */
export async function touch(page: Page, from: { x: number; y: number }[], to: { x: number; y: number }[]) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
  for (let count = 1; count <= from.length; count++) await send('touchStart', from.slice(0, count));
  for (const part of [0.25, 0.5, 0.75, 1])
    await send(
      'touchMove',
      from.map(({ x, y }, i) => ({ x: x + (to[i].x - x) * part, y: y + (to[i].y - y) * part })),
    );
  await send('touchEnd', []);
  await session.detach();
}

/** A new mark starts in a corner. */
export async function centreMark(page: Page) {
  await openTool(page, 'Position');
  await choose(page, 'Centre');
}
