import { expect, test } from 'vitest';
import { nudge } from './nudge';
import { place } from './placement';

const [frame, box] = [
  { width: 1920, height: 1080 },
  { width: 400, height: 60 },
];
const corner = { anchor: 8, offsetX: 0, offsetY: 0 } as const;

test('steps there and back leave no offset', () => {
  const away = [1, 2, 3].reduce((at) => nudge(at, { x: -1, y: -1 }, frame), corner);
  expect(place(away, box, frame)).toEqual({ x: expect.closeTo(1464), y: expect.closeTo(964) });
  expect(nudge(away, { x: 3, y: 3 }, frame)).toEqual(corner);
});

test('after pushing against the edge, the first step back moves it', () => {
  const back = nudge(nudge(corner, { x: 50, y: 0 }, frame), { x: -1, y: 0 }, frame);
  expect(place(back, box, frame).x).toBeCloseTo(1920 - 400 - 8);
});
