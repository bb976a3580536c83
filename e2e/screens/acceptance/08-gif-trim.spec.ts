import { gifFacts, gifPixels, makeGif } from '../../support/gifs';
import { expect, exportFile, FREE_USER, importFile, test } from '../support';
import { centreOf, slider, touch } from '../watermarkSupport';

test.use(FREE_USER);

test('8. GIF trim', async ({ page }) => {
  const source = makeGif({ frames: 40, delays: [4, 0, 12, 7, 30] });
  await importFile(page, source, 'GIF Edit');
  const [first, last] = [slider(page, 'First frame'), slider(page, 'Last frame')];
  const [from, end] = [await centreOf(first), await centreOf(last)];
  await touch(page, [from], [{ ...from, x: from.x + ((end.x - from.x - 16) * 9) / 40 }]);
  await expect(first).toHaveAttribute('aria-valuetext', '10');
  for (let step = 0; step < 10; step++)
    await page.getByRole('group', { name: 'Last frame' }).getByRole('button').first().click();
  await expect(page.getByText('21 frames of 40')).toBeVisible();
  await expect(page.getByText('Frame 30 of 40')).toBeVisible();

  const file = await exportFile(page);
  const before = gifFacts(source);
  expect(gifFacts(file)).toEqual({ ...before, delays: before.delays.slice(9, 30) });
  const aboveMark = (gif: string) => gifPixels(gif, '-crop', '160x108+0+0');
  const frameBytes = 160 * 108 * 4;
  expect(aboveMark(file).equals(aboveMark(source).subarray(9 * frameBytes, 30 * frameBytes))).toBe(true);
});
