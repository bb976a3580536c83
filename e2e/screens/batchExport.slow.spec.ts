import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { CAN_MEASURE_MEMORY, memoryOfTree } from '../../bench/measure/memory';
import { makeClip } from '../support/fixtures';
import { frameOf, probe, readStamp } from '../support/readers';
import { run } from '../support/tools';
import { downloadAfter, exifTimeOf, fileWith, makePhotos, openBatchExport, timeOf, unpack } from './batchExportSupport';
import { filesLike, test as onDevice } from './projectsSupport';
import { button, expect, test } from './support';

const MB = 2 ** 20;
const BOTTOM_RIGHT = 8;
const OUTPUT = /\/outputs\//;

const hashesOf = (files: string[]) =>
  run('sha256sum', ...files)
    .toString()
    .match(/^\w{64}/gm);

const untilPercent = (page, percent: number) =>
  page.waitForFunction(
    (least) => Number(document.querySelector('[role=progressbar]')?.ariaValueNow) >= least,
    percent,
    {
      timeout: 300_000,
    },
  );

test('200 photos and 10 clips, with two broken and a reload midway, give 208 right outputs', async ({ page }) => {
  test.setTimeout(900_000);
  const clip = (number: number) =>
    makeClip({
      name: `site-${number}.mp4`,
      picture: 'color=c=navy',
      size: '640x480',
      fps: 10,
      created: `${timeOf(number).replace(' ', 'T')}+0900`,
    });
  const files = makePhotos(210).map((photo, number) => (number % 21 === 20 ? clip(number) : photo));
  const broken = [30, 146];
  files[30] = fileWith('site-30.jpg', 'not a photo');
  files[146] = fileWith('site-146.mp4', readFileSync(files[146]).subarray(0, 2000));
  const good = [...files.keys()].filter((number) => !broken.includes(number));
  const nameOf = (number: number) => basename(files[number]).replace('.', '-stamped.');

  let [taps, downloads] = [0, 0];
  page.on('download', () => downloads++);
  await page.exposeFunction('tapped', () => taps++);
  await page.addInitScript(() => addEventListener('pointerdown', () => window.tapped(), true));
  await page.reload();

  await openBatchExport(page, files);
  await button(page, 'Export').click();
  await untilPercent(page, 45);
  const zip = await downloadAfter(page, async () => {
    await page.reload();
    await expect(page.getByRole('progressbar')).toContainText(/1?\d\d of 208/);
  });
  await expect(page.getByText('208 files exported · 2 failed')).toBeVisible();
  console.log(`${taps} taps`);
  expect(taps).toBeGreaterThan(0);
  expect(taps).toBeLessThanOrEqual(5);
  expect([downloads, (await filesLike(page, OUTPUT)).length]).toEqual([1, 208]);

  const { folder, outputs, report } = unpack(zip);
  expect(outputs.sort()).toEqual(good.map(nameOf).sort());
  const paths = good.map((number) => join(folder, nameOf(number)));
  const tags = JSON.parse(run('exiftool', '-json', ...paths).toString());
  for (const [index, number] of good.entries()) {
    const { ImageSize, DateTimeOriginal, OffsetTimeOriginal, CreationDate } = tags[index];
    const isClip = paths[index].endsWith('.mp4');
    const time = isClip ? CreationDate : DateTimeOriginal + OffsetTimeOriginal;
    expect([ImageSize, time]).toEqual(['640x480', `${exifTimeOf(number)}+09:00`]);
    if (isClip)
      expect(probe(paths[index])).toMatchObject({ seconds: expect.closeTo(1, 0), audio: { codec_name: 'aac' } });
    if (isClip || number % 15 === 1)
      expect(readStamp(isClip ? frameOf(paths[index]) : paths[index], BOTTOM_RIGHT, '60%x15%')).toBe(timeOf(number));
  }

  const [sources, results] = [hashesOf(files), hashesOf(paths)];
  expect(report).toMatchObject(
    files.map((file, number) => ({
      name: basename(file),
      about: expect.stringContaining('does not prove'),
      ...(broken.includes(number)
        ? { status: 'failed', output: '', remarks: expect.stringContaining("can't be opened") }
        : {
            status: 'done',
            output: nameOf(number),
            capture_time: `${timeOf(number).replace(' ', 'T')}+09:00`,
            time_source: 'embedded',
            source_sha256: sources[number],
            output_sha256: results[good.indexOf(number)],
          }),
    })),
  );
});

onDevice('a killed batch goes on when the app is next opened, and Cancel keeps what is done', async ({ device }) => {
  let page = await device.start();
  await openBatchExport(page, makePhotos(120));
  await button(page, 'Export').click();
  await untilPercent(page, 15);
  await device.kill();

  page = await device.start();
  await untilPercent(page, 30);
  await button(page, 'Cancel').click();
  await expect(page.getByText(/^Already exported, and not made again: \d\d+ of 120/)).toBeVisible();
  const { outputs } = unpack(await downloadAfter(page, () => button(page, 'Export').click()));
  expect([outputs.length, (await filesLike(page, OUTPUT)).length]).toEqual([120, 120]);
});

// These need a profile on disk: a private window keeps the app's files in memory.
onDevice('memory is flat from 50 to 500 files', async ({ device }) => {
  onDevice.skip(!CAN_MEASURE_MEMORY);
  onDevice.setTimeout(1_200_000);
  const photos = makePhotos(500, { size: '1280x720', picture: 'mandelbrot=start_scale=0.02' });
  const measure = async (count: number) => {
    const page = await device.start();
    let peak = 0;
    const sampler = setInterval(() => (peak = Math.max(peak, memoryOfTree(device.pid()) / MB)), 250);
    await openBatchExport(page, photos.slice(0, count));
    const zip = await downloadAfter(page, () => button(page, 'Export').click());
    clearInterval(sampler);
    expect(unpack(zip).outputs).toHaveLength(count);
    console.log(`${count} files: peak ${peak.toFixed(0)} MB, ZIP ${(readFileSync(zip).length / MB).toFixed(0)} MB`);
    await page.context().close();
    return peak;
  };
  const [few, many] = [await measure(50), await measure(500)];
  // Fifty files are done in seconds, before the browser's heaps have grown to their working size.
  expect(many).toBeLessThan(few * 1.35);
});

onDevice('a ZIP is whole past 4 GiB, and is not held in memory', async ({ device }) => {
  onDevice.setTimeout(1_200_000);
  const LENGTH = 2 ** 32 + 5;
  const page = await device.start();
  await openBatchExport(page, makePhotos(2));
  await downloadAfter(page, () => button(page, 'Export').click());
  const [first] = await filesLike(page, /site-0-stamped/);
  await page.evaluate(
    async ([parts, length]) => {
      let folder = await navigator.storage.getDirectory();
      for (const part of parts.slice(0, -1)) folder = await folder.getDirectoryHandle(part);
      const file = await (await folder.getFileHandle(parts.at(-1))).createWritable({ keepExistingData: true });
      await file.truncate(length);
      await file.close();
    },
    [first.split('/'), LENGTH],
  );
  const before = memoryOfTree(device.pid());
  let growth = 0;
  const sampler = setInterval(() => (growth = Math.max(growth, (memoryOfTree(device.pid()) - before) / MB)), 250);
  const zip = await downloadAfter(page, () => button(page, 'Save ZIP').click());
  clearInterval(sampler);
  console.log(`Memory grew by ${growth.toFixed(0)} MB`);
  expect(growth).toBeLessThan(250);
  expect(run('unzip', '-l', zip).toString()).toMatch(new RegExp(`${LENGTH} .* site-0-stamped.jpg`));
  expect(run('unzip', '-t', zip).toString().match(/ OK$/gm)).toHaveLength(3);
});
