import { expect, test } from 'vitest';
import { DEFAULT_TEXT_STYLE } from '../mark/design';
import { DEFAULT_MARK_PLACEMENT, designOf } from '../mark/watermark';
import { DEFAULT_TIMESTAMP, EMPTY_EDIT } from './defaults';
import { markAtPose, pictureEditOf, poseOfMark } from './overlays';

const text = { kind: 'watermark', ...DEFAULT_MARK_PLACEMENT, text: 'Shop', style: DEFAULT_TEXT_STYLE };

test('only marks that blur reach the picture', () => {
  const frosted = { kind: 'watermark', ...DEFAULT_MARK_PLACEMENT, design: { ...designOf(text), background: 'blur' } };
  expect(pictureEditOf({ ...EMPTY_EDIT, overlays: [text, DEFAULT_TIMESTAMP], speed: 2, rotation: 90 })).toEqual({
    ...EMPTY_EDIT,
    rotation: 90,
  });
  expect(pictureEditOf({ ...EMPTY_EDIT, overlays: [text, frosted, DEFAULT_TIMESTAMP] }).overlays).toEqual([frosted]);
});

test('a text that was shrunk to fit keeps its scale when it is moved', () => {
  const [frame, shape] = [
    { width: 400, height: 200 },
    { width: 4, height: 1 },
  ];
  const layer = { ...text, scale: 0.9, rotationDeg: 90 };
  const start = poseOfMark(layer, shape, frame);
  const moved = markAtPose(layer, start, { ...start, centre: { x: 100, y: 100 } }, frame);
  expect([start.size.width, moved.scale]).toEqual([200, 0.9]);
  expect(poseOfMark(moved, shape, frame).centre.x).toBeCloseTo(100);
});
