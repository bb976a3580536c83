import { makeClip } from '../../support/fixtures';
import { frameOf, probe, readStamp } from '../../support/readers';
import { button, choose, expect, exportFile, FREE_USER, test } from '../support';
import { openTool } from '../timestampSupport';
import { importClip } from '../videoSupport';

test.use(FREE_USER);

test('3. Running clock with speed', async ({ page }) => {
  await importClip(
    page,
    makeClip({ picture: 'color=c=navy', seconds: 10, fps: 15, created: '2024-03-05T14:07:00+01:00' }),
  );
  await openTool(page, 'Speed');
  await choose(page, '2×');
  await openTool(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await expect(page.getByRole('tab', { name: 'Format' })).toBeVisible();

  const file = await exportFile(page);
  expect(probe(file).seconds).toBeCloseTo(5, 1);
  expect(readStamp(frameOf(file, 0), 8)).toContain('14:07:00');
  expect(readStamp(frameOf(file, 'last'), 8)).toContain('14:07:10');
});
