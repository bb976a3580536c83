import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { makePhoto } from '../support/fixtures';
import { readStamp } from '../support/readers';
import { PLAIN_STAMP, readCsv, workspace } from './command';

const sha256 = (file: string) => createHash('sha256').update(readFileSync(file)).digest('hex');
const shotAt = (DateTimeOriginal: string, tags = {}) =>
  makePhoto({ picture: 'color=c=gray', tags: { DateTimeOriginal, ...tags } });

test('stamps each photo with its own time, past a broken one, and reports them all', async () => {
  const place = { GPSLatitude: 33.5, GPSLatitudeRef: 'S', GPSLongitude: 70.25, GPSLongitudeRef: 'W' };
  const { path, run, leftInTemp } = workspace({
    '=gate.jpg': shotAt('2024:03:05 14:07:00', { OffsetTimeOriginal: '-03:00', ...place }),
    '00123': shotAt('2023:05:26 21:11:14'),
  });
  writeFileSync(path('broken.jpg'), 'not a photo');

  const flags = ['--out', 'new/out', '--report', 'day.csv', '--keep-location', ...PLAIN_STAMP];
  const { status, lines, stderr } = await run(['stamp', '=gate.jpg', 'broken.jpg', '00123', ...flags]);

  expect(lines).toEqual([
    { file: '=gate.jpg', output: 'new/out/=gate-stamped.jpg', warnings: [] },
    { file: 'broken.jpg', error: expect.stringContaining("can't be opened") },
    { file: '00123', output: 'new/out/00123-stamped.jpg', warnings: [] },
  ]);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^\[\d\/3\] 100%$/m);
  expect(readdirSync(path('new/out'))).toHaveLength(2);
  expect(readStamp(path(lines[0].output))).toBe('2024-03-05 14:07:00');
  expect(readStamp(path(lines[2].output))).toBe('2023-05-26 21:11:14');
  expect(readCsv(path('day.csv'))).toMatchObject([
    {
      name: "'=gate.jpg",
      status: 'done',
      capture_time: '2024-03-05T14:07:00-03:00',
      time_source: 'embedded',
      latitude: '-33.5',
      longitude: '-70.25',
      source_sha256: sha256(path('=gate.jpg')),
      output_sha256: sha256(path(lines[0].output)),
    },
    { name: 'broken.jpg', status: 'failed', source_sha256: sha256(path('broken.jpg')), remarks: lines[1].error },
    { name: "'00123", output: '00123-stamped.jpg', capture_time: '2023-05-26T21:11:14', latitude: '' },
  ]);
  expect(leftInTemp()).toEqual([]);
});
