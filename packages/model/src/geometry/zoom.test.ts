import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIT, pictureAt, toggleZoom, visibleRegion, zoomByFingers } from './zoom';

const viewport = { room: { width: 300, height: 200 }, fitted: { width: 300, height: 200 } };

test('a pinch keeps what lies between the fingers in its place', () => {
  const pinch = fc.record({ x: fc.nat(300), y: fc.nat(200), spread: fc.integer({ min: 10, max: 200 }) });
  fc.assert(
    fc.property(pinch, ({ x, y, spread }) => {
      const fingers = (by: number) => [-by, by].map((side) => ({ x: x + side, y }));
      const zoom = zoomByFingers(FIT, fingers(10), fingers(spread), viewport);
      expect(zoom.scale).toBeCloseTo(Math.min(6, spread / 10));
      expect(pictureAt({ x, y }, zoom, viewport).x).toBeCloseTo(x / 300);
      expect(pictureAt({ x, y }, zoom, viewport).y).toBeCloseTo(y / 200);
    }),
    { seed: 1 },
  );
});

test('a pan stops at the edge of the picture', () => {
  const zoom = zoomByFingers({ ...FIT, scale: 2 }, [{ x: 0, y: 0 }], [{ x: 900, y: -900 }], viewport);
  expect(visibleRegion(zoom, viewport)).toEqual({ x: 0, y: 0.5, w: 0.5, h: 0.5 });
});

test('a double tap brings its point to the middle, and another shows the whole picture', () => {
  const closer = toggleZoom(FIT, { x: 120, y: 120 }, viewport);
  const { x, y } = pictureAt({ x: 150, y: 100 }, closer, viewport);
  expect([closer.scale, x, y]).toEqual([2.5, expect.closeTo(0.4), expect.closeTo(0.6)]);
  expect(toggleZoom(closer, { x: 0, y: 0 }, viewport)).toBe(FIT);
});
