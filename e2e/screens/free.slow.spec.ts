import type { Page } from '@playwright/test';
import { BT709, makeClip, makePhoto } from '../support/fixtures';
import { gifFrame, makeGif } from '../support/gifs';
import { frameOf, inkBox, probe, readStamp, tagsOf } from '../support/readers';
import { run, scratch } from '../support/tools';
import { answerPrompt, appMarkOf } from './freeSupport';
import { importPhotos } from './slideshowSupport';
import { button, choose, expect, exportFile, FREE_USER, importFile, openExport, runExport, test } from './support';
import { openTool, preview, stampOf, typeTime } from './timestampSupport';
import { importClip } from './videoSupport';
import { centreOf, touch } from './watermarkSupport';

test.use(FREE_USER);

const BLACK = 'color=c=black';
const shot = { DateTimeOriginal: '2024:03:05 14:07:00' };
const blackPhoto = (name = 'photo.jpg') => makePhoto({ name, picture: BLACK, size: '1600x1200', tags: shot });

const sizeOf = (file: string) => [probe(file).width, probe(file).height];

function converted(image: string, ...steps: string[]) {
  const file = scratch('part.png');
  run('convert', image, ...steps, '+repage', file);
  return file;
}

/** On a 720p picture, the mark and its margin lie in the last 54 rows. */
const markText = (image: string) => readStamp(image, 8, '240x54');

function expectStampAboveMark(image: string) {
  expect(markText(image)).toBe('Video Stamp');
  const above = converted(image, '-gravity', 'South', '-chop', '0x56');
  expect(readStamp(above, 8, '100%x80')).toBe('2024-03-05 14:07:00');
  const { x, width } = inkBox(above);
  expect(x + width).toBeGreaterThan(probe(image).width - 40);
}

/** An element's box on the preview, in pixels of an export of this width. */
async function boxOnExport(page: Page, locator, exportWidth: number) {
  await expect(locator).toBeVisible();
  const [frame, box] = [await preview(page).boundingBox(), await locator.boundingBox()];
  const scale = exportWidth / frame.width;
  const [x, y, width, height] = [box.x - frame.x, box.y - frame.y, box.width, box.height].map((at) => at * scale);
  return { x, y, width, height };
}

test('a photo is offered at 720p alone, with its stamp above the mark', async ({ page }) => {
  await importFile(page, blackPhoto());
  await expect(appMarkOf(page)).toBeVisible();
  await openExport(page);
  await expect(appMarkOf(page)).toBeVisible();
  for (const locked of ['Original, Pro', '1080p, Pro']) {
    await choose(page, locked);
    await answerPrompt(page, 'Export larger with Pro', 'Not now');
    await expect(page.getByRole('radio', { name: '720p' })).toBeChecked();
  }
  await button(page, 'Remove').click();
  await answerPrompt(page, 'Remove the mark with Pro', 'Not now');

  const file = await runExport(page);
  expect(sizeOf(file)).toEqual([960, 720]);
  expectStampAboveMark(file);
});

test('an upright clip', async ({ page }) => {
  const created = '2024-03-05T14:07:00+01:00';
  await importFile(page, makeClip({ picture: BLACK, size: '1920x1080', fps: 5, rotation: 90, created, args: BT709 }));
  const file = await exportFile(page);
  expect(sizeOf(file)).toEqual([720, 1280]);
  expectStampAboveMark(frameOf(file));
  expect(markText(frameOf(file, 'last'))).toBe('Video Stamp');
});

test('a clip whose packets could have been copied', async ({ page }) => {
  await importClip(page, makeClip({ picture: BLACK, size: '1280x720', fps: 5, args: BT709 }));
  await expect(appMarkOf(page)).toBeVisible();
  const file = await exportFile(page);
  expect(sizeOf(file)).toEqual([1280, 720]);
  expect(markText(frameOf(file, 'last'))).toBe('Video Stamp');
});

for (const size of ['1200x900', '960x720'])
  test(`a GIF of ${size}`, async ({ page }) => {
    await importFile(page, makeGif({ picture: BLACK, size, frames: 3 }));
    await typeTime(page, '2024-03-05', '14:07');
    const file = await exportFile(page);
    expect(sizeOf(file)).toEqual([960, 720]);
    expectStampAboveMark(gifFrame(file, 2));
  });

test('a slideshow', async ({ page }) => {
  await importPhotos(page, [blackPhoto('a.jpg'), blackPhoto('b.jpg')]);
  await expect(appMarkOf(page)).toBeVisible();
  await openTool(page, 'Stamp');
  await button(page, 'Add timestamp').click();
  await expect(page.getByRole('tab', { name: 'Format' })).toBeVisible();
  const file = await exportFile(page);
  expect(Math.min(...sizeOf(file))).toBe(720);
  for (const frame of [frameOf(file), frameOf(file, 'last')]) expectStampAboveMark(frame);
});

test('on a white photo the mark is legible, and lies where the preview shows it', async ({ page }) => {
  await importFile(page, makePhoto({ name: 'white.png', picture: 'color=c=white', size: '1600x1200' }), 'Image Edit');
  const shown = await boxOnExport(page, appMarkOf(page), 960);
  const file = await exportFile(page);
  const drawn = inkBox(converted(file, '-negate'));
  for (const side of ['x', 'y', 'width', 'height']) expect(Math.abs(drawn[side] - shown[side])).toBeLessThan(3);
  expect(drawn.y).toBeGreaterThanOrEqual(720 - 54);
  const { x, y, width, height } = drawn;
  expect(readStamp(converted(file, '-crop', `${width - 6}x${height - 2}+${x + 3}+${y + 1}`), 4, '100%x100%')).toBe(
    'Video Stamp',
  );
});

test('a stamp follows the finger and each nudge, but not under the mark', async ({ page }) => {
  await importFile(page, blackPhoto());
  const [mark, rest] = [await centreOf(appMarkOf(page)), await centreOf(stampOf(page))];
  const expectAt = ({ x, y }) =>
    expect.poll(() => centreOf(stampOf(page)).then((at) => Math.hypot(at.x - x, at.y - y))).toBeLessThan(1.1);

  const away = { x: rest.x - 30, y: rest.y - 40 };
  await touch(page, [rest], [away]);
  await expectAt(away);
  await touch(page, [away], [{ x: rest.x, y: mark.y }]);
  await expectAt(rest);

  await openTool(page, 'Position');
  await choose(page, 'Bottom right');
  for (let i = 0; i < 3; i++) await button(page, 'Nudge up').click();
  await expectAt({ x: rest.x, y: rest.y - (24 * (await preview(page).boundingBox()).height) / 1080 });
});

test('an extracted thumbnail has no cap and no mark', async ({ page }) => {
  await importClip(page, makeClip({ picture: BLACK, size: '1920x1080', fps: 5, args: BT709 }));
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Extract thumbnail').click()]);
  const file = scratch(download.suggestedFilename());
  await download.saveAs(file);
  expect(tagsOf(file).ImageSize).toBe('1920 1080');
  expect(Number(run('convert', file, '-format', '%[fx:maxima]', 'info:'))).toBeLessThan(0.05);
});
