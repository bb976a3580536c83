import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEdit } from '../edit/schema';
import { ROTATIONS } from '../geometry/framing';
import { reframeBlurs } from './blurs';
import { colourMatrix, FILTERS, NO_ADJUSTMENTS } from './colour';

const seeded = { seed: 1, numRuns: 200 };
const photo = { width: 4000, height: 3000 };
const share = (min, max) => fc.double({ min, max, noNaN: true });
const region = fc.record({ x: share(0, 0.5), y: share(0, 0.5), w: share(0.05, 0.5), h: share(0.05, 0.5) });
const framing = fc.record({ rotation: fc.constantFrom(...ROTATIONS), crop: region });
const near = (values) =>
  Object.fromEntries(Object.entries(values).map(([key, value]) => [key, expect.closeTo(value, 6)]));

test('no filter at no intensity changes anything', () => {
  expect(colourMatrix({ filters: FILTERS.map((name) => ({ name, intensity: 0 })), adjust: NO_ADJUSTMENTS })).toBeNull();
});

test('adjustments keep greys grey', () => {
  fc.assert(
    fc.property(share(-1, 1), share(0.1, 1), share(-1, 1), (brightness, contrast, saturation) => {
      const [red, green, blue] = colourMatrix({ filters: [], adjust: { brightness, contrast, saturation } }).map(
        ([r, g, b, base]) => 90 * (r + g + b) + base,
      );
      expect([green, blue]).toEqual([expect.closeTo(red, 6), expect.closeTo(red, 6)]);
    }),
    seeded,
  );
});

test('a blur follows its subject through a crop and a turn, and keeps its strength there', () => {
  const blur = { shape: 'rect', rect: { x: 0.5, y: 0, w: 0.25, h: 0.25 }, radius: 10 };
  const to = { rotation: 90, crop: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 } };
  expect(reframeBlurs([blur], photo, { rotation: 0 }, to)).toEqual([
    { shape: 'rect', rect: { x: 0.5, y: 0, w: 0.5, h: 0.5 }, radius: 20 },
  ]);
});

test('a blur that the crop leaves outside is still a valid edit, and comes back to its place', () => {
  fc.assert(
    fc.property(region, framing, framing, (rect, from, to) => {
      const blurs = [
        { shape: 'box', rect, color: '#000000' },
        { shape: 'brush', points: [[rect.x, rect.y]], width: 80, radius: 20 },
      ];
      const moved = parseEdit({ blurs: reframeBlurs(blurs, photo, from, to) }).blurs;
      const [box, brush] = reframeBlurs(moved, photo, to, from);
      expect(box.rect).toEqual(near(rect));
      expect([...brush.points[0], brush.width]).toEqual([rect.x, rect.y, 80].map((value) => expect.closeTo(value, 6)));
    }),
    seeded,
  );
});

test('a box cannot be see-through', () => {
  expect(() => parseEdit({ blurs: [{ shape: 'box', rect: { x: 0, y: 0, w: 1, h: 1 }, color: '#00000080' }] })).toThrow(
    'color',
  );
});
