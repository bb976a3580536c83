import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_EDIT } from '../edit/defaults';
import { DEFAULT_EXPORT, QUALITIES, RESOLUTIONS } from './job';
import { planVideo } from './plan';

const clip = (megabits, more = {}) => ({
  kind: 'video',
  codec: 'avc',
  width: 1920,
  height: 1080,
  durationMs: 8000,
  frameRate: 30,
  bytes: megabits * 1e6,
  audio: null,
  ...more,
});
const megabitsOf = (source, edit = {}, options = {}) =>
  planVideo(source, { ...DEFAULT_EXPORT, ...options }, { ...EMPTY_EDIT, ...edit }).bitrate / 1e6;

test('1080p30 gets a little more than its source, from 4 to 12 Mb/s', () => {
  expect([1, 5, 8, 50].map((megabits) => megabitsOf(clip(megabits)))).toEqual([4, 7, 11.2, 12]);
});

test('HEVC counts for more, and sound for nothing', () => {
  expect(megabitsOf(clip(5, { codec: 'hevc' }))).toBe(8.75);
  expect(megabitsOf(clip(6.5, { audio: { codec: 'pcm-s16', channels: 2, bitrate: 1.5e6 } }))).toBe(7);
});

test('a trim alone changes nothing, a crop takes its share, and a grid needs more', () => {
  expect(megabitsOf(clip(6), { trimStartMs: 4000 })).toBe(8.4);
  expect(megabitsOf(clip(6), { crop: { x: 0, y: 0, w: 0.5, h: 1 } })).toBe(4.2);
  expect(megabitsOf(clip(5), { overlays: [{ kind: 'watermark', repeat: 'grid' }] })).toBe(10.5);
  expect(megabitsOf(clip(50), { overlays: [{ kind: 'watermark', repeat: 'grid' }] })).toBe(18);
});

test('a trim that is busier than the rest gets more, and a quieter one no less', () => {
  const keeping = (megabits) => planVideo(clip(5), DEFAULT_EXPORT, EMPTY_EDIT, megabits * 1e6).bitrate / 1e6;
  expect([1, 8, 50].map(keeping)).toEqual([7, 11.2, 12]);
});

test('each quality gives clearly more bits than the one below, whatever the source', () => {
  const side = fc.integer({ min: 16, max: 6000 });
  const facts = fc.record({
    width: side,
    height: side,
    frameRate: fc.double({ min: 0.1, max: 240, noNaN: true }),
    bytes: fc.integer({ min: 1, max: 2e9 }),
  });
  fc.assert(
    fc.property(facts, fc.constantFrom(...RESOLUTIONS), fc.constantFrom(0.25, 1, 4), (source, resolution, speed) => {
      const [low, medium, high] = QUALITIES.map((quality) =>
        megabitsOf(clip(0, source), { speed }, { resolution, quality }),
      );
      expect(low).toBeGreaterThan(0.05);
      expect(medium).toBeGreaterThan(1.5 * low);
      expect(high).toBeGreaterThan(1.5 * medium);
    }),
    { seed: 1 },
  );
});
