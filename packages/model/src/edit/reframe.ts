import { framedSize, reframeRegion, turnBetween, type Framing } from '../geometry/framing';
import { clamp, type Size } from '../geometry/shapes';
import { reframeBlurs } from '../image/blurs';
import type { StickerLayer } from '../mark/watermark';
import { markAtPose, poseOfMark } from './overlays';
import type { EditSpec, OverlayLayer } from './types';

const SQUARE: Size = { width: 1, height: 1 };

/** An arrow or a circle points something out, so it moves with its subject, and is cropped away with it. */
function reframeSticker(sticker: StickerLayer, upright: Size, from: Framing, to: Framing): StickerLayer[] {
  const [before, after] = [framedSize(upright, from), framedSize(upright, to)];
  const start = poseOfMark(sticker, SQUARE, before);
  const centre = { x: start.centre.x / before.width, y: start.centre.y / before.height, w: 0, h: 0 };
  const { x, y } = reframeRegion(centre, from, to);
  if (x !== clamp(x, 0, 1) || y !== clamp(y, 0, 1)) return [];
  const turned = sticker.rotationDeg + turnBetween(from, to);
  const end = {
    centre: { x: x * after.width, y: y * after.height },
    size: start.size,
    rotationDeg: turned > 180 ? turned - 360 : turned,
  };
  return [markAtPose(sticker, poseOfMark(sticker, SQUARE, after), end, after)];
}

/** The edit under another framing. Blurs and stickers stay on their subjects, and other overlays in their places. */
export function withFraming(edit: EditSpec, upright: Size, { rotation, crop }: Framing): EditSpec {
  const to = { rotation, crop };
  return {
    ...edit,
    ...to,
    blurs: reframeBlurs(edit.blurs, upright, edit, to),
    overlays: edit.overlays.flatMap<OverlayLayer>((layer) =>
      layer.kind === 'sticker' ? reframeSticker(layer, upright, edit, to) : layer,
    ),
  };
}
