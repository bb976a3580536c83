import { linkSync, readFileSync, symlinkSync, utimesSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { makeClip, makePhoto, plainStamp } from '../support/fixtures';
import { frameOf, frameTimes, probe, readStamp } from '../support/readers';
import { workspace } from './command';

const photo = makePhoto({ picture: 'color=c=gray' });
const job = (source: string, output: string, style = {}) => ({
  sources: [source],
  output,
  edit: { overlays: [plainStamp(style)] },
});

test.each(['worker', 'webview'])('stamps a clip and a photo on the %s host, past jobs that fail', async (host) => {
  const clip = makeClip({ picture: 'color=c=gray', size: '960x540', seconds: 0.5 });
  const { path, render, list, browsers, leftInTemp } = workspace({ 'in.mp4': clip, 'in.jpg': photo });
  const jobs = [
    job('in.mp4', 'new/folder/out.mp4'),
    job('gone.mp4', 'a.mp4'),
    { sources: ['in.jpg'] },
    job('in.jpg', 'a.txt'),
    job('in.jpg', '<b> & {{path}}.JPEG'),
  ];

  const { status, lines, stderr } = await render(jobs, '--host', host);

  expect(lines).toEqual([
    { output: 'new/folder/out.mp4', warnings: [] },
    { error: 'Original file missing.' },
    { error: expect.stringContaining('"output" is required') },
    { error: expect.stringContaining('a.txt must end in one of: .mp4') },
    { output: '<b> & {{path}}.JPEG', warnings: [] },
  ]);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^\[1\/5\] \d+%$/m);
  const output = path('new/folder/out.mp4');
  expect(frameTimes(output)).toHaveLength(15);
  expect(probe(output).audio.codec_name).toBe('aac');
  expect(readStamp(frameOf(output))).toBe('2024-03-05 14:07:00 GMT');
  expect(list()).toEqual(['<b> & {{path}}.JPEG', 'in.jpg', 'in.mp4', 'new']);
  expect(leftInTemp()).toEqual([]);
  await expect.poll(browsers).toEqual([]);
});

test('replaces a file only with --force, and only with a finished render', async () => {
  const { path, render } = workspace({ 'in.jpg': photo });
  ['out.jpg', 'kept.jpg', 'broken.jpg'].forEach((name) => writeFileSync(path(name), 'earlier work'));

  const refused = await render(job('in.jpg', 'out.jpg'));
  expect(refused.lines).toEqual([{ error: 'out.jpg already exists. Pass --force to replace it.' }]);
  expect(readFileSync(path('out.jpg'), 'utf8')).toBe('earlier work');

  const jobs = [job('in.jpg', 'out.jpg'), job('broken.jpg', 'kept.jpg'), job('in.jpg', './out.jpg')];
  expect((await render(jobs, '--force')).lines).toEqual([
    { output: 'out.jpg', warnings: [] },
    { error: expect.stringContaining("can't be opened") },
    { error: expect.stringContaining('output of an earlier job') },
  ]);
  expect(readStamp(path('out.jpg'))).toBe('2024-03-05 14:07:00 GMT');
  expect(readFileSync(path('kept.jpg'), 'utf8')).toBe('earlier work');
});

test('never replaces a source, by any name or from any job', async () => {
  const { path, render } = workspace({ 'a.jpg': photo, 'b.jpg': photo, 'c.jpg': photo });
  symlinkSync('a.jpg', path('soft.jpg'));
  linkSync(path('a.jpg'), path('hard.jpg'));
  symlinkSync('.', path('here'));
  const outputs = ['a.jpg', path('a.jpg'), 'soft.jpg', 'hard.jpg', 'here/a.jpg', 'b.jpg', 'c.jpg'];
  const jobs = [...outputs.map((output) => job('a.jpg', output)), job('b.jpg', 'b.jpg'), { sources: 'c.jpg' }];

  const { lines } = await render(jobs, '--force');

  expect(lines.slice(0, -1)).toEqual(Array(8).fill({ error: expect.stringContaining('a source is never replaced') }));
  for (const name of ['a.jpg', 'b.jpg', 'c.jpg']) expect(readFileSync(path(name))).toEqual(readFileSync(photo));
});

test('stamps a modified time only with --allow-modified, and warns', async () => {
  const { path, render, list } = workspace({ 'in.jpg': photo });
  utimesSync(path('in.jpg'), 0, new Date('2021-06-07T08:09:10Z'));
  const fileTime = job('in.jpg', 'out.jpg', { source: 'fileTime', customEpochMs: undefined });

  expect((await render(fileTime)).lines).toEqual([{ error: expect.stringContaining('--allow-modified') }]);
  expect(list()).toEqual(['in.jpg']);

  const { status, lines } = await render(fileTime, '--allow-modified');
  expect(lines).toEqual([{ output: 'out.jpg', warnings: [expect.stringContaining('modified time')] }]);
  expect(status).toBe(0);
  expect(readStamp(path('out.jpg'))).toBe('2021-06-07 08:09:10 GMT');
});

test('a broken job file is an error that names the line', async () => {
  const { status, lines } = await workspace().render('{\n  "sources": ["a.mp4"]\n  "output": "b.mp4"\n}');
  expect(lines).toEqual([{ error: expect.stringContaining('line 3, column 3: comma expected') }]);
  expect(status).toBe(1);
});
