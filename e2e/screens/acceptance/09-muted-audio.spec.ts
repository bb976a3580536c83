import { makeClip } from '../../support/fixtures';
import { probe } from '../../support/readers';
import { choose, expect, exportFile, FREE_USER, test } from '../support';
import { openTool } from '../timestampSupport';
import { importClip } from '../videoSupport';

test.use(FREE_USER);

test('9. Muted audio', async ({ page }) => {
  await importClip(page, makeClip({ size: '320x180' }));
  await expect(page.locator('video')).toHaveJSProperty('muted', false);
  await openTool(page, 'Sound');
  await choose(page, 'Mute');
  await expect(page.locator('video')).toHaveJSProperty('muted', true);

  const { video, audio } = probe(await exportFile(page));
  expect(video.nb_frames).toBe('30');
  expect(audio).toBeUndefined();
});
