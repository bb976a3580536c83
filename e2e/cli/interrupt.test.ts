import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { startEngine, sourceFile } from '../support/engine';
import { makeClip, makePhoto, plainStamp } from '../support/fixtures';
import { ffmpeg, scratch } from '../support/tools';
import { parseJobFile } from '@video-stamp/model';
import { workspace } from './command';

// Long enough to be still rendering when it is interrupted, and quick to make.
const longClip = scratch('long.mp4');
ffmpeg('-stream_loop', 119, '-i', makeClip({ audio: null }), '-c', 'copy', longClip);
const photo = makePhoto({ size: '120x80' });

const edit = { overlays: [plainStamp()] };
const JOBS = [
  { sources: ['long.mp4'], output: 'out.mp4', edit },
  { sources: ['in.jpg'], output: 'out.jpg', edit },
];
const PATIENTLY = { timeout: 60_000 };

async function midRender(host = 'worker') {
  const space = workspace({ 'long.mp4': longClip, 'in.jpg': photo });
  const command = space.startRender(JOBS, '--host', host);
  await expect.poll(space.list, PATIENTLY).toContainEqual(expect.stringMatching(/\.partial$/));
  return { ...space, ...command };
}

test('Ctrl-C leaves no partial file, browser or profile', async () => {
  const { child, done, list, browsers, leftInTemp } = await midRender();
  expect(browsers()).not.toEqual([]);
  child.kill('SIGINT');
  expect((await done).status).toBe(130);
  expect(list()).toEqual(['in.jpg', 'long.mp4']);
  expect(leftInTemp()).toEqual([]);
  await expect.poll(browsers, PATIENTLY).toEqual([]);
});

test('the browser ends even when the command is killed outright', async () => {
  const { child, browsers } = await midRender();
  child.kill('SIGKILL');
  await expect.poll(browsers, PATIENTLY).toEqual([]);
});

describe.each([
  ['worker', 'browser'],
  ['webview', 'renderer'],
] as const)('on the %s host', (host, victim) => {
  test(`a crash of the ${victim} fails one job, and the next still renders`, async () => {
    const { done, list, browsers } = await midRender(host);
    browsers()
      .filter(({ type }) => type === victim)
      .forEach(({ pid }) => process.kill(pid, 'SIGKILL'));
    const { status, lines } = await done;
    expect(lines).toEqual([{ error: 'The export engine stopped. Try again.' }, { output: 'out.jpg', warnings: [] }]);
    expect(status).toBe(1);
    expect(list()).toEqual(['in.jpg', 'long.mp4', 'out.jpg']);
  });

  test('cancel removes the output, and the engine takes the next call', async ({ onTestFinished }) => {
    const { engine, close } = await startEngine({ host });
    onTestFinished(close);
    const output = { uri: scratch('out.mp4'), format: 'mp4' } as const;
    const job = { ...parseJobFile(JOBS[0], Date.now()), sources: [await sourceFile(longClip)], output };
    const controller = new AbortController();
    const render = engine.render({ ...job, allowModified: false }, { signal: controller.signal });
    await expect.poll(() => existsSync(output.uri), PATIENTLY).toBe(true);

    controller.abort();

    await expect(render).rejects.toMatchObject({ problem: { code: 'cancelled' } });
    expect(await engine.inspect(await sourceFile(photo))).toMatchObject({ width: 120 });
    expect(existsSync(output.uri)).toBe(false);
  });
});
