import { expect, test } from 'vitest';
import { CUSTOM_TIME, makeClip, plainStamp } from '../support/fixtures';
import { frameOf, frameTimes, maxDifference, probe, readStamp } from '../support/readers';
import { ffmpeg } from '../support/tools';
import { useEngine } from '../support/useEngine';

const app = useEngine({ timeZone: 'America/Sao_Paulo' });
const picture = 'color=c=0x304050';

/** The frames of a plain clip that differ visibly from the one before. */
function framesThatChange(file) {
  const size = 320 * 180;
  const bytes = ffmpeg('-i', file, '-vsync', 'passthrough', '-s', '320x180', '-pix_fmt', 'gray', '-f', 'rawvideo', '-');
  const frames = Array.from({ length: bytes.length / size }, (_, i) => bytes.subarray(i * size, (i + 1) * size));
  return frames.flatMap((frame, i) => (i > 0 && maxDifference(frame, frames[i - 1]) > 100 ? [i] : []));
}

test.each([
  { fps: 30, lateMs: 0, turns: [30, 60] },
  { fps: '30000/1001', lateMs: 0, turns: [30, 60] },
  { fps: 25, lateMs: 600, turns: [10, 35, 60] },
  { fps: 24, lateMs: 999, turns: [1, 25, 49] },
])('at $fps frames a second, $lateMs ms past the second, the clock turns on frames $turns', async (row) => {
  const source = makeClip({ picture, seconds: 2.5, fps: row.fps });
  const output = await app.stamp(source, [plainStamp({ customEpochMs: CUSTOM_TIME + row.lateMs })]);
  expect(framesThatChange(output)).toEqual(row.turns);
  expect(frameTimes(output)).toEqual(frameTimes(source).map((time) => expect.closeTo(time, 4)));
});

test('a clip of 3 s ends 3 s after it starts, at the time and in the zone where it was shot', async () => {
  const source = makeClip({ name: 'IMG_0001.mov', picture, seconds: 3, created: '2024-12-31T23:59:58+0900' });
  const output = await app.stamp(source, [plainStamp({ source: 'fileTime', zone: 'recorded' })]);
  expect(readStamp(frameOf(output))).toBe('2024-12-31 23:59:58');
  expect(readStamp(frameOf(output, 60))).toBe('2025-01-01 00:00:00');
  expect(readStamp(frameOf(output, 'last'))).toBe('2025-01-01 00:00:01');
});

test('a long frame is repeated at each second that it spans', async () => {
  const output = await app.stamp(makeClip({ picture, seconds: 5, fps: 0.4, audio: null }), [plainStamp()]);
  expect(frameTimes(output)).toEqual([0, 1, 2, 2.5, 3, 4]);
  expect(probe(output).seconds).toBe(5);
  expect(readStamp(frameOf(output, 'last'))).toBe('2024-03-05 14:07:04 GMT');
});

test('a still stamp never changes', async () => {
  const output = await app.stamp(makeClip({ picture, seconds: 2 }), [plainStamp({ running: false })]);
  expect(framesThatChange(output)).toEqual([]);
  expect(readStamp(frameOf(output, 'last'))).toBe('2024-03-05 14:07:00 GMT');
});

test('uneven frames keep their own times', async () => {
  const args = ['-vf', 'select=lt(n\\,30)+not(mod(n\\,5))', '-vsync', 'vfr'];
  const source = makeClip({ seconds: 1.6, fps: 60, audio: null, args });
  const output = await app.stamp(source, [plainStamp()]);
  expect(frameTimes(output)).toEqual(frameTimes(source).map((time) => expect.closeTo(time, 4)));
});

test('the last picture is held, with its clock running, while the sound goes on', async () => {
  const output = await app.stamp(makeClip({ picture, seconds: 3.5, args: ['-vf', 'trim=0:1'] }), [plainStamp()]);
  expect(Number(probe(output).audio.duration)).toBeCloseTo(3.5, 1);
  expect(readStamp(frameOf(output, 'last'))).toBe('2024-03-05 14:07:03 GMT');
});
