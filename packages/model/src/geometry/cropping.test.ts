import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EMPTY_EDIT } from '../edit/defaults';
import { frameOf } from '../edit/framing';
import { parseEdit } from '../edit/schema';
import {
  boxOf,
  CROP_RATIOS,
  cropOf,
  cropToRatio,
  dragCrop,
  gripAt,
  hasRatio,
  reframe,
  resizeCrop,
  turnFraming,
} from './cropping';
import { WHOLE } from './framing';

const RULES = { bounds: { width: 400, height: 300 }, least: 16, ratio: null };
const BOX = { x: 100, y: 100, width: 120, height: 90 };

test('a side follows the finger as far as it may, and the opposite one stays', () => {
  expect(dragCrop(BOX, { x: -1, y: 0 }, { x: -30, y: 50 }, RULES)).toEqual({ ...BOX, x: 70, width: 150 });
  expect(dragCrop(BOX, { x: -1, y: 1 }, { x: 900, y: 900 }, RULES)).toEqual({ x: 204, y: 100, width: 16, height: 200 });
  expect(dragCrop(BOX, { x: 0, y: 0 }, { x: 900, y: -20 }, RULES)).toEqual({ ...BOX, x: 280, y: 80 });
});

test('a finger holds a corner, a side, the box or nothing', () => {
  const grips = [
    [80, 80],
    [230, 145],
    [160, 145],
    [60, 145],
  ].map(([x, y]) => gripAt(BOX, { x, y }, 22));
  expect(grips).toEqual([{ x: -1, y: -1 }, { x: 1, y: 0 }, { x: 0, y: 0 }, null]);
});

test('whatever is done, a clip has a valid crop of its ratio and at least 16 pixels a side', () => {
  const side = fc.integer({ min: 16, max: 4000 });
  const way = fc.constantFrom(-1, 0, 1);
  const far = fc.integer({ min: -4000, max: 4000 });
  const move = fc.tuple(
    fc.record({ x: way, y: way }),
    fc.record({ x: far, y: far }),
    fc.constantFrom(null, 'width', 'height'),
  );
  const ratios = fc.constantFrom(...Object.values(CROP_RATIOS));
  const property = fc.property(
    fc.record({ width: side, height: side }),
    ratios,
    fc.array(move),
    (bounds, wanted, moves) => {
      let box = boxOf(WHOLE, bounds);
      if (wanted) box = cropToRatio(box, wanted, { ...RULES, bounds });
      if (wanted && Math.min(bounds.width, bounds.height) >= 29) expect(hasRatio(box, wanted)).toBe(true);
      const rules = { ...RULES, bounds, ratio: wanted && hasRatio(box, wanted) ? wanted : null };
      for (const [grip, by, resized] of moves) {
        box = resized ? resizeCrop(box, resized, by.x, rules) : dragCrop(box, grip, by, rules);
        const { width, height } = frameOf(
          { kind: 'video', ...bounds },
          parseEdit({ ...EMPTY_EDIT, crop: cropOf(box, bounds) }),
        );
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(16);
        expect(
          Math.min(box.x, box.y, bounds.width - box.x - box.width, bounds.height - box.y - box.height),
        ).toBeGreaterThan(-1e-6);
        if (rules.ratio) expect(hasRatio(box, rules.ratio)).toBe(true);
      }
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});

test('a turn keeps the crop on its subject', () => {
  const before = { rotation: 90, crop: { x: 0.25, y: 0, w: 0.5, h: 0.25 } };
  const after = turnFraming(before, 90);
  expect(after).toEqual({ rotation: 180, crop: { x: 0.75, y: 0.25, w: 0.25, h: 0.5 } });
  expect(reframe(before, after, RULES.bounds)).toEqual({ box: { x: 0, y: 0, ...RULES.bounds }, rotation: 90 });
});
