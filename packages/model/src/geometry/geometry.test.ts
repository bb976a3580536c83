import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mapRect, turnBack, turnMatrix } from './orientation';
import { ANCHORS, place, placementAt } from './placement';

const seeded = { seed: 1, numRuns: 300 };
const side = fc.integer({ min: 16, max: 8000 });
const size = fc.record({ width: side, height: side });
const share = fc.double({ min: 0.01, max: 1, noNaN: true });
const offset = fc.double({ min: -1, max: 1, noNaN: true });
const placement = fc.record({ anchor: fc.constantFrom(...ANCHORS), offsetX: offset, offsetY: offset });
const scaled = ({ width, height }, x, y = x) => ({ width: width * x, height: height * y });
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 4)]));

test('anchors sit a margin from the edges', () => {
  const at = (anchor) =>
    place({ anchor, offsetX: 0, offsetY: 0 }, { width: 400, height: 60 }, { width: 1920, height: 1080 });
  expect([at(0), at(4), at(8)]).toEqual([
    { x: 32, y: 32 },
    { x: 760, y: 510 },
    { x: 1488, y: 988 },
  ]);
});

test('an overlay never leaves the frame, and sits at the same share of it at any size', () => {
  fc.assert(
    fc.property(placement, size, share, share, share, (where, frame, across, down, zoom) => {
      const box = scaled(frame, across, down);
      const { x, y } = place(where, box, frame);
      expect(Math.min(x, y, frame.width - x - box.width, frame.height - y - box.height)).toBeGreaterThan(-1e-6);
      expect(place(where, scaled(box, zoom), scaled(frame, zoom))).toEqual(near({ x: x * zoom, y: y * zoom }));
    }),
    seeded,
  );
});

test('an overlay stays exactly where it is dropped', () => {
  fc.assert(
    fc.property(placement, size, share, share, (where, frame, across, down) => {
      const box = scaled(frame, across, down);
      const corner = place(where, box, frame);
      expect(place(placementAt(corner, box, frame), box, frame)).toEqual(near(corner));
    }),
    seeded,
  );
});

test('a quarter turn clockwise takes the top left corner to the top right', () => {
  const matrix = turnMatrix({ width: 40, height: 30 }, 90, { width: 30, height: 40 });
  expect(mapRect(matrix, { x: 0, y: 0, width: 4, height: 2 })).toEqual({ x: 28, y: 0, width: 2, height: 4 });
});

test('turning back undoes a turn', () => {
  fc.assert(
    fc.property(size, size, fc.constantFrom(0, 90, 180, 270), share, share, (from, to, rotation, a, b) => {
      const rect = { x: from.width * a, y: from.height * b, ...scaled(from, 1 - a, 1 - b) };
      const turned = mapRect(turnMatrix(from, rotation, to), rect);
      expect(mapRect(turnMatrix(to, turnBack(rotation), from), turned)).toEqual(near(rect));
    }),
    seeded,
  );
});
