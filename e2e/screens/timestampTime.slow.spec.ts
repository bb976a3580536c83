import { makeClip, makePhoto } from '../support/fixtures';
import { button, choose, expect, importFile, test } from './support';
import { dateField, openTool, stampOf, timeField, typeTime } from './timestampSupport';

const tags = { DateTimeOriginal: '2024:03:05 23:07:00' };

test('the file time says where it came from, in each zone and format', async ({ page }) => {
  await importFile(page, makePhoto({ tags: { ...tags, OffsetTimeOriginal: '+09:00' } }));
  await expect(page.getByText('From the camera')).toBeVisible();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:00');
  await choose(page, 'GMT');
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 14:07:00 GMT');
  await choose(page, 'Local');
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 09:07:00');

  await openTool(page, 'Format');
  const samples = {
    'Day first': '05/03/2024 09:07',
    'Month first': '03/05/2024 09:07 AM',
    'Month name': '5 Mar 2024 09:07',
    'ISO 8601': '2024-03-05T09:07:00-05:00',
  };
  for (const [name, sample] of Object.entries(samples)) {
    await choose(page, `${name}, ${sample}`);
    await expect(stampOf(page)).toHaveAccessibleName(sample);
  }
});

test('a doubtful time is flagged, also from the other tools', async ({ page }) => {
  await importFile(page, makePhoto());
  await expect(page.getByText("File's modified time", { exact: true })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('The file holds no capture time');
  await openTool(page, 'Font');
  await expect(page.getByRole('tab', { name: 'Time, needs a look' })).toBeVisible();
});

test('Export waits while the typed time is refused, and the reason is beside it', async ({ page }) => {
  await importFile(page, makePhoto({ tags }));
  const refusals = [
    ['1969-12-31', '12:00:00', 'before 1970'],
    ['2999-01-01', '12:00:00', 'more than a year from now'],
    ['2024-03-05', '25:00:00', '24-hour time'],
    ['2024-03-10', '02:30:00', 'clocks skipped'],
  ];
  for (const [date, time, reason] of refusals) {
    await typeTime(page, date, time);
    await expect(page.getByRole('alert')).toContainText(reason);
    await expect(button(page, 'Export')).toBeDisabled();
  }

  await choose(page, 'GMT');
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-10 02:30:00 GMT');
  await timeField(page).clear();
  await timeField(page).pressSequentially('140759');
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-10 14:07:59 GMT');
  await expect(dateField(page)).toHaveValue('2024-03-10');
  await expect(button(page, 'Export')).toBeEnabled();
});

test('the running clock follows playback and the scrubber, and stands when switched off', async ({ page }) => {
  await importFile(page, makeClip({ seconds: 3.5, fps: 10, created: '2024-03-05T23:07:58+0900' }));
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:58');
  await stampOf(page).evaluate((stamp) => {
    const seen = (globalThis.seen = []);
    new MutationObserver(() => seen.push(stamp.ariaLabel.slice(11))).observe(stamp, {
      attributeFilter: ['aria-label'],
    });
  });
  await button(page, 'Play').click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:08:01');
  expect(await page.evaluate('seen')).toEqual(['23:07:59', '23:08:00', '23:08:01']);
  await expect(button(page, 'Play')).toBeVisible();

  const scrubber = page.getByRole('slider', { name: 'Playback position' });
  await scrubber.press('Home');
  await scrubber.press('ArrowRight');
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:59');
  expect(await page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime)).toBeCloseTo(1, 2);
  await page.getByRole('switch', { name: 'Running clock' }).click();
  await expect(stampOf(page)).toHaveAccessibleName('2024-03-05 23:07:58');
});
