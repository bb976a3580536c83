import { expect, test } from 'vitest';
import { EMPTY_EDIT } from '../edit/defaults';
import { clipBytes } from './clipEstimate';
import { DEFAULT_EXPORT } from './job';

const audio = { codec: 'aac', channels: 2, bitrate: 100e3 };
const clip = { kind: 'video', codec: 'avc', width: 1920, height: 1080, durationMs: 8000, frameRate: 30, audio };
const STAMPED = { overlays: [{ kind: 'timestamp' }] };
const megabytes = (source, edit) => clipBytes({ ...clip, ...source }, DEFAULT_EXPORT, { ...EMPTY_EDIT, ...edit }) / 1e6;

test('copied pictures and copied sound count at their own rates', () => {
  expect(megabytes({ bytes: 5.1e6 }, { trimStartMs: 4000 })).toBe(2.55);
  expect(megabytes({ bytes: 5.1e6 }, { audioMode: 'mute' })).toBe(5);
  expect(megabytes({ bytes: 5.1e6 }, STAMPED)).toBe(7.1);
});

test('a plain clip is not expected to use all that its encoder is given', () => {
  expect(megabytes({ bytes: 0.6e6 }, STAMPED)).toBeLessThan(1.5);
});

test('ten hours of one picture make a large file under a running clock', () => {
  expect(megabytes({ bytes: 5e4, durationMs: 36e6, audio: null }, STAMPED)).toBeGreaterThan(400);
});
