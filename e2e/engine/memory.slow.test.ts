import { rmSync, statSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { CAN_MEASURE_MEMORY, memoryOfTree } from '../../bench/measure/memory';
import { workspace } from '../cli/command';
import { makeClip, plainStamp } from '../support/fixtures';
import { probe } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';

const PIECE_SECONDS = 4;
const ALLOWED_GROWTH = 1.2;

const clips = new Map<number, string>();

beforeAll(() => {
  // Noise makes the encoder spend its whole bitrate, so the export is large too.
  const args = ['-vf', 'noise=alls=30:allf=t', '-maxrate', '6M', '-bufsize', '6M'];
  const piece = makeClip({ size: '640x360', seconds: PIECE_SECONDS, args });
  for (const minutes of [1, 10]) {
    const clip = scratch('long.mp4');
    ffmpeg('-stream_loop', -1, '-i', piece, '-t', minutes * 60, '-c', 'copy', clip);
    clips.set(minutes, clip);
  }
});

/** Measures the whole command: the browser's processes, and Node, which plays the app's side of the bridge. */
async function exportWithPeak(minutes: number, host: string) {
  const [source, output] = [clips.get(minutes), scratch('out.mp4')];
  const job = { sources: [source], output, edit: { overlays: [plainStamp()] } };
  const { child, done } = workspace().startRender(job, '--host', host);
  let peak = 0;
  const sampler = setInterval(() => (peak = Math.max(peak, memoryOfTree(child.pid))), 100);
  const { status, stdout } = await done;
  clearInterval(sampler);

  expect(status, stdout).toBe(0);
  const { seconds, audio } = probe(output);
  expect(seconds).toBeCloseTo(minutes * 60, 0);
  expect(Number(audio.duration)).toBeCloseTo(minutes * 60, 0);
  const smallerFile = Math.min(statSync(source).size, statSync(output).size);
  rmSync(output);
  return { peak, smallerFile };
}

test.runIf(CAN_MEASURE_MEMORY).each(['worker', 'webview'])(
  'a 10-minute clip takes no more memory than a 1-minute one, within a fifth, on the %s host',
  async (host) => {
    const short = await exportWithPeak(1, host);
    const long = await exportWithPeak(10, host);
    const megabytes = (bytes: number) => `${Math.round(bytes / 1e6)} MB`;
    console.log(`${host}: ${megabytes(short.peak)} for 1 minute, ${megabytes(long.peak)} for 10`);

    const allowance = short.peak * (ALLOWED_GROWTH - 1);
    expect(long.smallerFile - short.smallerFile, 'holding either file must break the limit').toBeGreaterThan(allowance);
    expect(long.peak).toBeLessThanOrEqual(short.peak * ALLOWED_GROWTH);
  },
);
