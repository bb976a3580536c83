import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_EDIT } from '../edit/defaults';
import { DEFAULT_EXPORT, RESOLUTIONS } from './job';
import { parseJobFile } from './jobFile';
import { planVideo } from './plan';

const clip = (width, height) => ({ kind: 'video', width, height, durationMs: 1000, frameRate: 30 });

test('a video is never scaled up, has even sides, keeps its shape and meets its cap', () => {
  const side = fc.integer({ min: 16, max: 8000 });
  fc.assert(
    fc.property(side, side, fc.constantFrom(...RESOLUTIONS), (width, height, resolution) => {
      const { size } = planVideo(clip(width, height), { ...DEFAULT_EXPORT, resolution }, EMPTY_EDIT);
      const scale = Math.min(1, (parseInt(resolution) || Infinity) / Math.min(width, height));
      for (const [planned, whole] of [
        [size.width, width],
        [size.height, height],
      ]) {
        expect(planned % 2).toBe(0);
        expect(planned).toBeLessThanOrEqual(whole);
        expect(Math.abs(planned - whole * scale)).toBeLessThan(2);
      }
    }),
    { seed: 1 },
  );
});

test('key frames are 2 to 8 seconds apart, and a clip of 5 seconds or more has three to be checked at', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 100_000 }), (durationMs) => {
      const { keyIntervalMs } = planVideo({ ...clip(640, 360), durationMs }, DEFAULT_EXPORT, EMPTY_EDIT);
      expect(keyIntervalMs).toBeGreaterThanOrEqual(2000);
      expect(keyIntervalMs).toBeLessThanOrEqual(8000);
      if (durationMs >= 5000) expect(2 * keyIntervalMs).toBeLessThan(durationMs - 500);
    }),
    { seed: 1 },
  );
});

const NOW = Date.UTC(2026, 0, 1);
const jobWith = (style) => ({
  sources: ['a.mov'],
  output: 'b.mp4',
  edit: { overlays: [{ kind: 'timestamp', style }] },
});

test("a stamp defaults to the file's time as recorded, white with a shadow, running", () => {
  expect(parseJobFile(jobWith(undefined), NOW).edit.overlays[0].style).toMatchObject({
    source: 'fileTime',
    zone: 'recorded',
    format: 'yyyy-MM-dd HH:mm:ss',
    color: '#ffffff',
    shadow: true,
    running: true,
  });
});

test('"now" is frozen when the job is read', () => {
  expect(parseJobFile(jobWith({ source: 'now' }), NOW).edit.overlays[0].style.customEpochMs).toBe(NOW);
});

test.each([
  [{ source: 'custom' }, 'customEpochMs'],
  [{ source: 'custom', customEpochMs: -1 }, '1970'],
  [{ source: 'custom', customEpochMs: Date.UTC(2027, 0, 2) }, 'one year'],
  [{ color: 'red; background: url(x)' }, 'colour'],
  [{ sizePt: 0 }, 'sizePt'],
  [{ zome: 'gmt' }, 'zome'],
])('%j is refused, naming %s', (style, word) => {
  expect(() => parseJobFile(jobWith(style), NOW)).toThrow(word);
});
