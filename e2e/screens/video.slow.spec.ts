import { writeFileSync } from 'node:fs';
import { makeClip } from '../support/fixtures';
import { frameOf, frameTimes, probe, soundOf } from '../support/readers';
import { between, pitch } from '../support/sound';
import { ffmpeg, scratch } from '../support/tools';
import { button, choose, expect, exportFile, openExport, runExport, storedFiles, test } from './support';
import { openTool, stampOf } from './timestampSupport';
import { dragHandle, handle, importClip, likestFrame, stepper, stripBox } from './videoSupport';

const smallClip = () => makeClip({ size: '320x180', seconds: 4, fps: 10, created: '2024-03-05T14:07:00+01:00' });

test('a trim by drag and by step is exact to the frame, in the preview and in the export', async ({ page }) => {
  const clip = smallClip();
  await importClip(page, clip);
  const { width } = await stripBox(page);
  await dragHandle(page, 'Start', width * (1.12 / 4));
  await expect(stepper(page, 'Start')).toContainText('0:01.10');
  await button(page, 'Start, one frame on').click();
  await expect(stepper(page, 'Start')).toContainText('0:01.20');
  await dragHandle(page, 'End', -width * 0.9);
  await expect(stepper(page, 'End')).toContainText('0:01.70');
  await expect(button(page, 'End, one frame back')).toBeDisabled();
  for (let i = 0; i < 3; i++) await button(page, 'End, one frame on').click();
  await expect(page.getByText('0.8 s kept of 4 s')).toBeVisible();

  const shownFrame = () => page.locator('video').evaluate((video) => Math.floor(video.currentTime * 10));
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  expect(await shownFrame()).toBe(19);

  const file = await exportFile(page);
  expect(frameTimes(file)).toHaveLength(8);
  expect(likestFrame(frameOf(file, 0), clip, 12)).toBe(12);
  expect(likestFrame(frameOf(file, 'last'), clip, 19)).toBe(19);
});

test('a replacement sound is checked, previewed and looped', async ({ page }) => {
  const [tune, notSound] = [scratch('My tune.wav'), scratch('notes.mp3')];
  ffmpeg('-f', 'lavfi', '-i', 'sine=880:r=48000:d=1', tune);
  writeFileSync(notSound, 'These are only words.');
  const replaceWith = async (file: string) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose(page, 'Replace')]);
    await chooser.setFiles(file);
  };
  await importClip(page, smallClip());
  await page.evaluate(() => {
    const { play } = HTMLAudioElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      window.previewed = this;
      return play.call(this);
    };
  });
  await openTool(page, 'Sound');
  await replaceWith(notSound);
  await expect(page.getByRole('alert')).toContainText('sound');
  await expect(page.getByRole('radio', { name: 'Keep' })).toBeChecked();
  expect((await storedFiles(page)).filter((path) => path.includes('notes'))).toEqual([]);

  await replaceWith(tune);
  await expect(page.getByText('My tune.wav')).toBeVisible();
  await expect(page.getByText('1 s, so it loops')).toBeVisible();
  await expect(page.locator('video')).toHaveJSProperty('muted', true);
  const sounding = () => page.evaluate(() => window.previewed?.loop && !window.previewed.paused);
  await button(page, 'Play').click();
  await expect.poll(sounding).toBe(true);
  await openExport(page);
  await expect.poll(sounding).toBe(false);

  await expect(page.getByText('4 s, new sound')).toBeVisible();
  const file = await runExport(page);
  expect(Math.abs(pitch(between(soundOf(file), 3.2, 3.8)) - 880)).toBeLessThan(5);
  expect(Number(probe(file).audio.duration)).toBeCloseTo(4, 1);
});

test('a drag is one step to undo, and the edit outlasts a reload and reaches the other screens', async ({ page }) => {
  await importClip(page, smallClip());
  await dragHandle(page, 'Start', (await stripBox(page)).width * (2.03 / 4));
  await expect(handle(page, 'Start')).toHaveAttribute('aria-valuenow', '2000');
  await button(page, 'Undo').click();
  await expect(handle(page, 'Start')).toHaveAttribute('aria-valuenow', '0');
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').click();
  await openTool(page, 'Speed');
  await choose(page, '4×');
  await expect(page.getByText('Above 2× the sound is left out.')).toBeVisible();
  await openTool(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await expect(stampOf(page)).toHaveAccessibleName(/14:07:02/);
  await button(page, 'Play').click();
  await expect(stampOf(page)).toHaveAccessibleName(/14:07:04/);
  await expect(page.locator('video:visible')).toHaveJSProperty('playbackRate', 4);
  await page.getByRole('switch', { name: 'Running clock' }).click();
  await expect(stampOf(page)).toHaveAccessibleName(/14:07:02/);

  await openExport(page);
  await page.reload();
  await expect(page.getByText('0.5 s, no sound')).toBeVisible();
  await expect(page.getByText('Above 2× the sound is left out.')).toBeVisible();
  await page.goto(page.url().replace('/export/', '/video/'));
  await expect(page.getByText('2 s kept of 4 s')).toBeVisible();
});
