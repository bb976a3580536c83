import { expect, test } from 'vitest';
import { framedSize } from '../geometry/framing';
import { poseOfMark } from './overlays';
import { withFraming } from './reframe';
import { parseEdit } from './schema';

const photo = { width: 4000, height: 3000 };
const arrow = { kind: 'sticker', sticker: 'arrow', offsetX: 0.25, offsetY: -0.25, scale: 0.1, rotationDeg: 120 };
const edit = parseEdit({ overlays: [arrow, { kind: 'text', text: 'Crack' }] });

test('a sticker stays on its subject through a crop and a turn, and text keeps its place', () => {
  const to = { rotation: 90, crop: { x: 0.5, y: 0.5, w: 0.5, h: 0.5 } };
  const [sticker, text] = parseEdit(withFraming(edit, photo, to)).overlays;
  expect(poseOfMark(sticker, { width: 1, height: 1 }, framedSize(photo, to))).toEqual({
    centre: { x: expect.closeTo(750), y: expect.closeTo(1000) },
    size: { width: expect.closeTo(400), height: expect.closeTo(400) },
    rotationDeg: -150,
  });
  expect(text).toEqual(edit.overlays[1]);
});

test('a sticker is cropped away with its subject', () => {
  const { overlays } = withFraming(edit, photo, { rotation: 0, crop: { x: 0, y: 0, w: 0.5, h: 1 } });
  expect(overlays).toEqual([edit.overlays[1]]);
});

test('a close crop leaves the strongest blur as strong on its subject', () => {
  const blurred = parseEdit({ blurs: [{ shape: 'whole', radius: 50 }] });
  const cropped = withFraming(blurred, photo, { rotation: 0, crop: { x: 0, y: 0, w: 0.25, h: 0.25 } });
  expect(parseEdit(cropped).blurs).toEqual([{ shape: 'whole', radius: 200 }]);
});
