import fc from 'fast-check';
import { expect, test } from 'vitest';
import { validate } from '../validate';
import { designSchema, markPlacementSchema } from './schema';
import {
  designOfSketch,
  EMPTY_SKETCH,
  fitLayer,
  newImageLayer,
  newTextLayer,
  poseLayer,
  withLayerRaised,
} from './sketch';
import { starterOf, STARTERS } from './starters';

const seeded = { seed: 1, numRuns: 200 };
const logo = newImageLayer(EMPTY_SKETCH, 'logo.png');
const sketchOf = (layers) => ({ ...EMPTY_SKETCH, layers: layers.map((layer, id) => ({ id, layer })) });

test.each(STARTERS)('the %s starter can be saved as it is', (id) => {
  const { design, placement } = starterOf(id, (word) => word);
  expect(validate(designSchema, design)).toEqual(design);
  expect(markPlacementSchema.validate(placement)).toEqual({ value: placement });
});

test('blank text is left out of a design', () => {
  const blank = { ...newTextLayer(EMPTY_SKETCH), text: ' \n' };
  expect(designOfSketch(sketchOf([blank]))).toBeNull();
  expect(designOfSketch(sketchOf([blank, logo])).layers).toEqual([logo]);
});

test('a raised layer stops at either end, and the others keep their order', () => {
  fc.assert(
    fc.property(fc.nat(4), fc.integer({ min: -7, max: 7 }), (id, places) => {
      const ids = withLayerRaised(sketchOf(Array(5).fill(logo)), id, places).layers.map((each) => each.id);
      expect(ids.indexOf(id)).toBe(Math.min(4, Math.max(0, id + places)));
      expect(ids.filter((each) => each !== id)).toEqual([0, 1, 2, 3, 4].filter((each) => each !== id));
    }),
    seeded,
  );
});

test('no pose and no fitting gives a layer that cannot be saved', () => {
  const any = fc.double({ min: -500, max: 500, noNaN: true });
  const side = fc.double({ min: 0.01, max: 500, noNaN: true });
  const poses = fc.record({ x: any, y: any, size: any, rotationDeg: any });
  fc.assert(
    fc.property(poses, fc.record({ width: side, height: side }), (pose, shape) => {
      expect(() => validate(designSchema, { layers: [fitLayer(poseLayer(logo, pose), shape)] })).not.toThrow();
    }),
    seeded,
  );
});
