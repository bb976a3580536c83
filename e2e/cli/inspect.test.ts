import { utimesSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { makeClip, makePhoto } from '../support/fixtures';
import { workspace } from './command';

test('prints a line for each file in order, and a failure stops no other', async () => {
  const { path, run } = workspace({
    'clip.mp4': makeClip({ size: '320x180', rotation: 90, audio: null, created: '2024-03-05T23:07:00+0900' }),
    'été #1 & 50%?.jpg': makePhoto({ size: '120x80', tags: { DateTimeOriginal: '2024:03:05 23:07:00' } }),
    'bare.png': makePhoto({ name: 'bare.png', size: '120x80' }),
  });
  writeFileSync(path('empty.mp4'), '');
  writeFileSync(path('notes.mp4'), 'These are words, not a video. '.repeat(10));
  utimesSync(path('bare.png'), 0, new Date('2021-06-07T08:09:10Z'));

  const files = ['clip.mp4', 'gone.mp4', 'empty.mp4', 'notes.mp4', '.', 'été #1 & 50%?.jpg', 'bare.png'];
  const { status, lines } = await run(['inspect', ...files]);

  const photo = { kind: 'image', width: 120, height: 80, durationMs: null };
  expect(lines).toEqual([
    {
      file: 'clip.mp4',
      kind: 'video',
      width: 180,
      height: 320,
      durationMs: 1000,
      capture: { time: '2024-03-05T23:07:00+09:00', source: 'embedded' },
    },
    { file: 'gone.mp4', error: 'Original file missing.' },
    { file: 'empty.mp4', error: "This file can't be opened. It is empty." },
    { file: 'notes.mp4', error: "This file can't be opened. It is not a photo or a video." },
    { file: '.', error: '. is not a file.' },
    { file: 'été #1 & 50%?.jpg', ...photo, capture: { time: '2024-03-05T23:07:00', source: 'embedded' } },
    { file: 'bare.png', ...photo, capture: { time: '2021-06-07T08:09:10Z', source: 'modified' } },
  ]);
  expect(status).toBe(1);
});

test('says how to get a browser when there is none that works', async () => {
  const { path, run, leftInTemp } = workspace({ 'a.jpg': makePhoto({ size: '120x80' }) });
  const mistyped = await run(['inspect', 'a.jpg'], { CHROME_PATH: path('chrom') });
  expect(mistyped.lines[0].error).toMatch(/chrom did not start.*Set CHROME_PATH/);
  expect(mistyped.status).toBe(1);
  expect(leftInTemp()).toEqual([]);
});
