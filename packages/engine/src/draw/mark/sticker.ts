import { STICKER_LINE, STICKER_PATHS, STICKER_SIDE, type Size, type StickerLayer } from '@video-stamp/model';
import { createCanvas } from '../canvas';

/** Keeps a sticker in sight on a picture of its own colour. */
const RIM = { color: '#00000073', width: 2.5 };

export function drawSticker({ sticker, color }: StickerLayer, size: Size): OffscreenCanvas {
  const context = createCanvas(size);
  const path = new Path2D(STICKER_PATHS[sticker]);
  context.scale(size.width / STICKER_SIDE, size.height / STICKER_SIDE);
  for (const [strokeStyle, lineWidth] of [
    [RIM.color, STICKER_LINE + RIM.width],
    [color, STICKER_LINE],
  ]) {
    Object.assign(context, { strokeStyle, lineWidth, lineCap: 'round', lineJoin: 'round' }).stroke(path);
  }
  return context.canvas;
}
