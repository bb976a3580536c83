import { expect, test } from 'vitest';
import { CAN_MEASURE_MEMORY, memoryOfTree } from '../../bench/measure/memory';
import { startEngine } from '../support/engine';
import { makePhoto } from '../support/fixtures';
import { probe } from '../support/readers';
import { scratch } from '../support/tools';

const photos = ['mandelbrot', 'testsrc2'].map((picture) => makePhoto({ picture, size: '4032x3024' }));

/** The most memory that the browser takes beyond an idle engine's. */
async function peakWith(count, host) {
  const app = await startEngine({ host });
  await app.engine.inspect({ uri: photos[0], name: 'a.jpg' });
  const idle = memoryOfTree(app.pid);
  let peak = 0;
  const sampler = setInterval(() => (peak = Math.max(peak, memoryOfTree(app.pid) - idle)), 100);
  try {
    const sources = Array.from({ length: count }, (_, i) => photos[i % 2]);
    const { outputUri } = await app.render({ sources, output: scratch('out.mp4'), slideshow: {} });
    expect(probe(outputUri).seconds).toBe(2 * count);
  } finally {
    clearInterval(sampler);
    await app.close();
  }
  console.log(`${host}: ${Math.round(peak / 1e6)} MB over idle for ${count} photos`);
  return peak;
}

test.runIf(CAN_MEASURE_MEMORY)('a slideshow of 100 photos of 12 MP takes under 250 MB', async () => {
  expect(await peakWith(100, 'worker')).toBeLessThan(250e6);
});

test.runIf(CAN_MEASURE_MEMORY)('where each is decoded whole, 100 take under half as much again as 20', async () => {
  expect(await peakWith(100, 'webview-ios16')).toBeLessThan(1.5 * (await peakWith(20, 'webview-ios16')));
});
