import { timeLeftMeter } from './timeLeft';

function timeLeftMs(...readings) {
  const meter = timeLeftMeter();
  return readings.map(({ progress, atMs }) => meter(progress, atMs)).pop();
}

test('the time left follows the pace since the first reading', () => {
  expect(timeLeftMs({ progress: 0.1, atMs: 5000 }, { progress: 0.4, atMs: 8000 })).toBeCloseTo(6000);
});

test('it is unknown until the export has moved for a second', () => {
  expect(timeLeftMs({ progress: 0, atMs: 0 }, { progress: 0.5, atMs: 400 })).toBeNull();
  expect(timeLeftMs({ progress: 0.2, atMs: 0 }, { progress: 0.2, atMs: 9000 })).toBeNull();
});

test('an export that starts again is measured from its new start', () => {
  const restarted = [
    { progress: 0, atMs: 0 },
    { progress: 0.9, atMs: 4000 },
    { progress: 0.1, atMs: 5000 },
  ];
  expect(timeLeftMs(...restarted)).toBeNull();
  expect(timeLeftMs(...restarted, { progress: 0.4, atMs: 8000 })).toBeCloseTo(6000);
});
