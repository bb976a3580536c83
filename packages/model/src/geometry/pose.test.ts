import fc from 'fast-check';
import { expect, test } from 'vitest';
import { markCentre, DEFAULT_MARK_PLACEMENT } from '../mark/watermark';
import { marginOf } from './placement';
import { followFingers, placementOfPose, snapPose } from './pose';

const frame = { width: 400, height: 300 };
const start = { centre: { x: 120, y: 100 }, size: { width: 80, height: 40 }, rotationDeg: 2 };
const rules = { frame, anchorMargin: marginOf(frame), widths: { min: 20, max: 400 } };
const at = (x, y) => ({ x, y });

test('two fingers move, scale and turn at once', () => {
  expect(followFingers(start, [at(0, 0), at(20, 0)], [at(15, -20), at(15, 20)])).toEqual({
    centre: at(125, 100),
    size: { width: 160, height: 80 },
    rotationDeg: 92,
  });
});

test('a drag leaves size and angle alone, even near a right angle', () => {
  const moved = snapPose(start, followFingers(start, [at(0, 0)], [at(77, 0)]), rules);
  expect(moved).toMatchObject({ size: start.size, rotationDeg: 2, column: 200, row: null });
});

test.each([
  [87, 90],
  [-3, 0],
  [33.4, 33],
  [-178, 180],
  [200, -160],
])('a turn to %d° ends at %d°', (rotationDeg, ends) => {
  expect(snapPose(start, { ...start, rotationDeg }, rules).rotationDeg).toBe(ends);
});

test('a mark is placed where it was let go', () => {
  const point = fc.record({ x: fc.integer({ min: -500, max: 500 }), y: fc.integer({ min: -500, max: 500 }) });
  const fingers = fc.tuple(point, point);
  fc.assert(
    fc.property(fingers, fingers, (from, to) => {
      const pose = snapPose(start, followFingers(start, from, to), rules);
      const layer = { ...DEFAULT_MARK_PLACEMENT, ...placementOfPose(pose, frame), rotationDeg: pose.rotationDeg };
      const { x, y } = markCentre(layer, pose.size, frame);
      expect(Math.hypot(x - pose.centre.x, y - pose.centre.y)).toBeLessThan(0.02);
    }),
    { seed: 4 },
  );
});
