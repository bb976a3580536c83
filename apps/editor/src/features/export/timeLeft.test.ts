import { timeLeftMs } from './timeLeft';

test('the time left follows the pace since the first reading', () => {
  expect(timeLeftMs({ progress: 0.1, atMs: 5000 }, { progress: 0.4, atMs: 8000 })).toBeCloseTo(6000);
});

test('it is unknown until the export has moved for a second', () => {
  expect(timeLeftMs({ progress: 0, atMs: 0 }, { progress: 0.5, atMs: 400 })).toBeNull();
  expect(timeLeftMs({ progress: 0.2, atMs: 0 }, { progress: 0.2, atMs: 9000 })).toBeNull();
});
