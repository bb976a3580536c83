import { statSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { CAN_MEASURE_MEMORY, memoryOfTree } from '../../bench/measure/memory';
import { workspace } from '../cli/command';
import { plainStamp } from '../support/fixtures';
import { gifFacts, makeGif } from '../support/gifs';
import { run, scratch } from '../support/tools';

const ALLOWED_GROWTH = 1.2;

let gifs: { short: string; long: string };

beforeAll(() => {
  // Noise brings the long one near the limit of 50 MB.
  const short = makeGif({ picture: 'testsrc2,noise=alls=60:allf=t', size: '480x290', frames: 30 });
  gifs = { short, long: scratch('long.gif') };
  run('gifsicle', ...Array(10).fill(short), '-o', gifs.long);
});

/** Measures the whole command: the browser's processes, and Node, which plays the app's side of the bridge. */
async function peakOf(source: string, host: string) {
  const output = scratch('out.gif');
  const job = { sources: [source], output, edit: { overlays: [plainStamp({ running: true })] } };
  const { child, done } = workspace().startRender(job, '--host', host);
  let peak = 0;
  const sampler = setInterval(() => (peak = Math.max(peak, memoryOfTree(child.pid))), 30);
  const { status, stdout } = await done;
  clearInterval(sampler);

  expect(status, stdout).toBe(0);
  expect(gifFacts(output).delays).toEqual(gifFacts(source).delays);
  return peak;
}

test.runIf(CAN_MEASURE_MEMORY).each(['worker', 'webview'])(
  'a GIF of 300 frames takes no more memory than one of 30, within a fifth, on the %s host',
  async (host) => {
    const [short, long] = [await peakOf(gifs.short, host), await peakOf(gifs.long, host)];
    console.log(`${host}: ${Math.round(short / 1e6)} MB for 30 frames, ${Math.round(long / 1e6)} MB for 300`);

    expect(statSync(gifs.long).size, 'holding the file must show').toBeGreaterThan(40e6);
    expect(long).toBeLessThanOrEqual(short * ALLOWED_GROWTH);
  },
);
