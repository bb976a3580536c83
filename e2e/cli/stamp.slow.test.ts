import { createHash, randomBytes } from 'node:crypto';
import { copyFileSync, mkdirSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { expect, test } from 'vitest';
import { makeClip, makePhoto } from '../support/fixtures';
import { differenceBelowStamp, frameOf, pixels, readStamp, tagsOf } from '../support/readers';
import { run as tool, scratch } from '../support/tools';
import { PLAIN_STAMP, readCsv, workspace } from './command';

const TIME = { DateTimeOriginal: '2024:03:05 14:07:00' };
const photo = makePhoto({ picture: 'color=c=gray', tags: TIME });

function tree(files: Record<string, string>) {
  const space = workspace();
  for (const [name, file] of Object.entries(files)) {
    mkdirSync(dirname(space.path(name)), { recursive: true });
    copyFileSync(file, space.path(name));
  }
  return space;
}

test('walks folders, keeps namesakes apart, and gives a second run the same names', async () => {
  const { path, run } = tree({
    'day/IMG_10.JPG': photo,
    'day/IMG_2.JPG': photo,
    'day/IMG_2.png': makePhoto({ name: 'a.png', tags: TIME }),
    'day/IMG_2.AAE': photo,
    'day/._IMG_2.JPG': photo,
    'day/.trash/old.jpg': photo,
    'day/north/img_10.jpg': photo,
    'day/VID_20230526_211114.mp4': makeClip({ picture: 'color=c=gray', size: '960x540', seconds: 0.5 }),
  });
  symlinkSync('..', path('day/north/up'));
  const stamp = (...flags: string[]) => run(['stamp', 'day', '--out', 'day/out', ...PLAIN_STAMP, ...flags]);

  const first = await stamp();
  expect(first.lines.map(({ file, output }) => [file, output])).toEqual([
    ['day/IMG_2.JPG', 'day/out/IMG_2-stamped-jpg.jpg'],
    ['day/IMG_2.png', 'day/out/IMG_2-stamped-png.png'],
    ['day/IMG_10.JPG', 'day/out/IMG_10-stamped.jpg'],
    ['day/north/img_10.jpg', 'day/out/img_10-stamped-2.jpg'],
    ['day/VID_20230526_211114.mp4', 'day/out/VID_20230526_211114-stamped.mp4'],
  ]);
  expect(first.status).toBe(0);
  expect(readStamp(frameOf(path(first.lines[4].output)))).toBe('2023-05-26 21:11:14');

  const again = await stamp();
  expect(again.lines.map(({ error }) => /already exists/.test(error))).toEqual(Array(5).fill(true));
  expect((await stamp('--force')).lines).toEqual(first.lines);
  expect(readdirSync(path('day/out'))).toHaveLength(5);
});

test.each(['worker', 'webview'])('photos that are rendered together stay themselves on the %s host', async (host) => {
  const colours = ['red', 'blue', 'green', 'yellow', 'purple', 'orange'];
  const sources = colours.map((colour, i) => {
    const jpeg = makePhoto({ picture: `color=c=${colour}`, tags: { DateTimeOriginal: `2024:03:0${i + 1} 14:07:00` } });
    if (i < 3) return jpeg;
    const heic = scratch('photo.heic');
    tool('heif-enc', jpeg, '-o', heic);
    return heic;
  });
  const { path, run } = workspace(Object.fromEntries(sources.map((file, i) => [`p${i}`, file])));
  const large = randomBytes(3 * 2 ** 20 + 17);
  writeFileSync(path('q'), large);
  writeFileSync(path('r'), '');

  const { lines } = await run(['stamp', '.', '--out', 'out', '--host', host, '--report', 'r.csv', ...PLAIN_STAMP]);

  colours.forEach((colour, i) => {
    expect(readStamp(path(lines[i].output))).toBe(`2024-03-0${i + 1} 14:07:00`);
    expect(differenceBelowStamp(path(lines[i].output), makePhoto({ picture: `color=c=${colour}` }))).toBeLessThan(6);
  });
  const hashes = [large, ''].map((bytes) => createHash('sha256').update(bytes).digest('hex'));
  expect(
    readCsv(path('r.csv'))
      .slice(6)
      .map((row) => row.source_sha256),
  ).toEqual(hashes);
});

test('shifts the clock, adds lines, and leaves the location out unless it is kept', async () => {
  const place = { GPSLatitude: 48.1, GPSLatitudeRef: 'N', GPSLongitude: 11.5, GPSLongitudeRef: 'E' };
  const { path, run } = workspace({ 'gate.jpg': makePhoto({ picture: 'color=c=black', tags: { ...TIME, ...place } }) });
  const lineFlags = ['--note', 'North site', '--name', '--counter', '--coordinates', '--mark-changed'];
  const flags = ['--shift', '-1d2h', '--format', 'dd/MM/yyyy HH:mm', '--resolution', '720p', '--report', 'r.csv'];

  // The counter passes over a file that cannot be opened, as the app's does.
  writeFileSync(path('torn.jpg'), readFileSync(path('gate.jpg')).subarray(0, 2000));
  const { lines } = await run([
    'stamp',
    'gate.jpg',
    'torn.jpg',
    '--out',
    'out',
    ...PLAIN_STAMP,
    ...flags,
    ...lineFlags,
  ]);

  const output = path(lines[0].output);
  const text = tool('tesseract', output, '-', '--psm', 6).toString();
  expect(text).toMatch(/04\/03\/2024 12:07\s+Time adjusted\s+North site\s+48.10000.*\s+gate.jpg\s+1 ?\/ ?1/);
  expect(tagsOf(output)).toMatchObject({ ImageHeight: 720, DateTimeOriginal: '2024:03:04 12:07:00' });
  expect(tagsOf(output).GPSLatitude).toBeUndefined();
  expect(readCsv(path('r.csv'))).toMatchObject([
    { capture_time: '2024-03-04T12:07:00', time_source: 'embedded + shifted', shifted_seconds: '-93600', latitude: '' },
    { name: 'torn.jpg', status: 'failed' },
  ]);
});

test('draws a logo or a template alone, also on a file with no time', async () => {
  const logo = makePhoto({ name: 'logo.png', picture: 'color=c=red', size: '64x64' });
  const { path, run } = workspace({ 'a.jpg': makePhoto({ picture: 'color=c=black' }), 'logo.png': logo });
  const design = { layers: [{ kind: 'image', size: 0.5, imageUri: 'logo' }] };
  const images = { logo: readFileSync(logo, 'base64') };
  const template = { format: 'video-stamp-template', version: 1, name: 'Shop', design, placement: {}, images };
  writeFileSync(path('shop.json'), JSON.stringify(template));

  for (const mark of [
    ['--logo', 'logo.png'],
    ['--template', 'shop.json'],
  ]) {
    const { lines } = await run(['stamp', 'a.jpg', '--out', 'out', '--force', '--no-time', ...mark]);
    const [red, green] = pixels(path(lines[0].output), '-crop', '1x1+600+400');
    expect(red - green).toBeGreaterThan(150);
  }
  expect((await run(['stamp', 'a.jpg', '--out', 'other'])).lines[0].error).toContain('--allow-modified');
});

test('never replaces a source, even with --force', async () => {
  const { path, run } = workspace({ 'a.jpg': photo, 'a-stamped.jpg': photo });
  const { lines } = await run(['stamp', 'a.jpg', 'a-stamped.jpg', '.', '--out', '.', '--force']);
  expect(lines).toMatchObject([
    { error: expect.stringContaining('is a source') },
    { output: 'a-stamped-stamped.jpg' },
    { error: expect.stringContaining('is the output folder') },
  ]);
  expect(readFileSync(path('a-stamped.jpg'))).toEqual(readFileSync(photo));
});

test.each([
  [['--anchor', 'up'], 'Choose one of: top-left, top,'],
  [['--size', '9000'], 'It must be less than or equal to 200.'],
  [['--box', 'teal'], 'It must be a colour such as #ffffff.'],
  [['--shift', '90'], 'as in +1h30m'],
  [['--format', 'nonsense'], '--format'],
  [['--no-time'], 'need one of --watermark'],
  [['--logo', 'gone.png'], 'gone.png cannot be the watermark'],
  [['--report', 'a.jpg', '--force'], 'a.jpg is a source'],
])('refuses %j before any work', async (flags, message) => {
  const { run, list } = workspace({ 'a.jpg': photo });
  const { status, stdout, stderr } = await run(['stamp', 'a.jpg', '--out', 'out', ...flags]);
  expect(stderr).toContain(message);
  expect([status, stdout, list()]).toEqual([1, '', ['a.jpg']]);
});
