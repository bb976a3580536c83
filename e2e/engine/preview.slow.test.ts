import { writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { makeClip } from '../support/fixtures';
import { pixels } from '../support/readers';
import { scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const FPS = 10;
const STEP = 5;

// The top of frame N has the level STEP × N. Noise below makes the file so large that reads span several calls.
const numbered = (name, ...args) =>
  makeClip({
    name,
    size: '320x180',
    seconds: 4,
    fps: FPS,
    audio: null,
    args: [
      '-vf',
      `geq='if(lt(Y,H/2),16.5+(20+${STEP}*N)*219/255,255*random(0))':128:128`,
      '-g',
      15,
      '-crf',
      4,
      ...args,
    ],
  });

describe.each(['worker', 'webview-ios16'] as const)('on the %s host', (host) => {
  const app = useEngine({ host });

  async function frameAt(uri, atMs, slackMs?: number) {
    const picture = await app.engine.frame({ uri, atMs, slackMs, within: { width: 64, height: 64 } });
    const jpeg = scratch('frame.jpg');
    writeFileSync(jpeg, Buffer.from(picture.uri.split(',')[1], 'base64'));
    return Math.round((pixels(jpeg, '-crop', '16x8+0+0', '-scale', '1x1')[1] - 20) / STEP) + 0;
  }

  test.each(['clip.mp4', 'clip.mts'])(
    '%s gives the right frame forwards, backwards and after an export',
    async (name) => {
      const uri = numbered(name);
      const times = [0, 50, 100, 350, 900, 1450, 1500, 3700, 3950, 4000, 200, 250];
      const frames = [];
      for (const atMs of times) frames.push(await frameAt(uri, atMs));
      expect(frames).toEqual(times.map((atMs) => Math.min(39, Math.floor(atMs / 100))));
      const [, during] = await Promise.all([app.stamp(uri, []), frameAt(uri, 450)]);
      expect([during, ...(await Promise.all([frameAt(uri, 550), frameAt(uri, 2050)]))]).toEqual([4, 5, 20]);
    },
  );

  test.each(['clip.mp4', 'clip.mts'])('%s gives a key frame only if one lies within the slack', async (name) => {
    const uri = numbered(name, '-sc_threshold', 0);
    const frames = [];
    for (const atMs of [250, 1450, 1750, 1950, 3250]) frames.push(await frameAt(uri, atMs, 300));
    expect(frames).toEqual([0, 14, 15, 19, 30]);
  });
});
