import { setEditList } from '../support/boxes';
import { makeClip } from '../support/fixtures';
import { pixels } from '../support/readers';
import { scratch } from '../support/tools';
import { button, expect, importFile, test } from './support';

const created = '2024-03-05T10:00:00-0500';
/** Red, and blue from the second second on. */
const redThenBlue = { picture: 'color=c=red', size: '320x180', created };
const turnBlue = ['-vf', 'drawbox=c=blue:t=fill:enable=gte(t\\,1)'];

const stage = (page) => page.getByRole('group', { name: 'Preview' });
const stampAt = (page, time) => stage(page).getByLabel(time);

async function colourShown(page) {
  const path = scratch('stage.png');
  await stage(page).screenshot({ path });
  const [red, , blue] = pixels(path, '-gravity', 'Center', '-crop', '8x8+0+0', '-scale', '1x1');
  return red > 200 ? 'red' : blue > 200 ? 'blue' : 'none';
}

test('an HEVC clip plays to its end with a running clock, and again', async ({ page }) => {
  const hevc = ['-c:v', 'libx265', '-tag:v', 'hvc1', '-x265-params', 'log-level=none'];
  await importFile(page, makeClip({ ...redThenBlue, name: 'hevc.mov', seconds: 2.5, args: [...hevc, ...turnBlue] }));
  await expect.poll(() => colourShown(page)).toBe('red');
  await expect(stampAt(page, '10:00:00')).toBeVisible();

  await button(page, 'Play').click();
  await expect(stampAt(page, '10:00:02')).toBeVisible();
  expect(await colourShown(page)).toBe('blue');

  await button(page, 'Play').click();
  await expect(stampAt(page, '10:00:00')).toBeVisible();
});

test('the clock of a clip with a cut jumps with its picture', async ({ page }) => {
  const clip = makeClip({ ...redThenBlue, name: 'cut.mov', seconds: 6, args: turnBlue });
  const shown = [
    [0, 0.3],
    [5, 5.5],
  ];
  await importFile(page, setEditList(clip, shown));
  await expect(page.getByText('This preview has no sound. The export keeps it.')).toBeVisible();
  await button(page, 'Play').click();
  await expect(stampAt(page, '10:00:05')).toBeVisible();
  expect(await colourShown(page)).toBe('blue');
});

test('a second tab says where the app is open', async ({ page, context }) => {
  await expect(button(page, 'Timestamp')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab', { exact: true })).toBeVisible();
  await page.close();
  await expect(button(second, 'Timestamp')).toBeVisible();
});
