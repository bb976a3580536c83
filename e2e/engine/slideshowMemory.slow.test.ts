import { expect, test } from 'vitest';
import { CAN_MEASURE_MEMORY, memoryOfTree } from '../../bench/measure/memory';
import { startEngine } from '../support/engine';
import { makePhoto } from '../support/fixtures';
import { probe } from '../support/readers';
import { scratch } from '../support/tools';

const BUDGET = 250e6;

test.runIf(CAN_MEASURE_MEMORY).each(['worker', 'webview-ios16'] as const)(
  '100 photos of 12 MP take under 250 MB more than an idle engine, on the %s host',
  async (host) => {
    const photos = ['mandelbrot', 'testsrc2'].map((picture) => makePhoto({ picture, size: '4032x3024' }));
    const app = await startEngine({ host });
    try {
      await app.engine.inspect({ uri: photos[0], name: 'a.jpg' });
      const idle = memoryOfTree(app.pid);
      let peak = idle;
      const sampler = setInterval(() => (peak = Math.max(peak, memoryOfTree(app.pid))), 100);
      const sources = Array.from({ length: 100 }, (_, i) => photos[i % 2]);
      const { outputUri } = await app
        .render({ sources, output: scratch('out.mp4'), slideshow: {} })
        .finally(() => clearInterval(sampler));
      console.log(`${host}: ${Math.round(idle / 1e6)} MB idle, ${Math.round(peak / 1e6)} MB at the peak`);
      expect(probe(outputUri).seconds).toBe(200);
      expect(peak - idle).toBeLessThan(BUDGET);
    } finally {
      await app.close();
    }
  },
);
