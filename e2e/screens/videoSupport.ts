import type { Page } from '@playwright/test';
import { frameOf, meanDifference, pixels } from '../support/readers';
import { importFile } from './support';

export const importClip = (page: Page, file: string) => importFile(page, file, 'Video Edit');

export const handle = (page: Page, name: 'Start' | 'End') => page.getByRole('slider', { name, exact: true });

export const stepper = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

/** The filmstrip's place on the screen, while nothing is trimmed. */
export async function stripBox(page: Page) {
  await page.getByRole('tabpanel').locator('img').first().waitFor();
  const [start, end] = [await handle(page, 'Start').boundingBox(), await handle(page, 'End').boundingBox()];
  // A handle's target is wider than its 16 points.
  const x = start.x + start.width / 2 + 8;
  return { x, y: start.y + start.height / 2, width: end.x - start.x - 16 };
}

export async function dragHandle(page: Page, name: 'Start' | 'End', by: number) {
  const { x, y, width, height } = await handle(page, name).boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + by, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

/** Which of a clip's frames, `index` or a neighbour, a picture is most like. `steps` are first done to the frames. */
export function likestFrame(picture: string, clip: string, index: number, ...steps: string[]) {
  const wanted = pixels(picture);
  const away = (n: number) => meanDifference(wanted, pixels(frameOf(clip, n), ...steps));
  return [index - 1, index, index + 1].map((n) => ({ n, away: away(n) })).sort((a, b) => a.away - b.away)[0].n;
}
