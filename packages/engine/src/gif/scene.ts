import { framedRect, turnMatrix, turnSize, type EditSpec, type Framing, type Size } from '@video-stamp/model';
import type { Io } from '../context';
import { createCanvas, type Context2d } from '../draw/canvas';
import { blursOf } from '../draw/blurs';
import { withBlur } from '../image/blur';
import { toCanvas, type Raster } from './raster';

type Paint = (context: Context2d) => void;

/** Turned and cropped before it is scaled, so that nothing from outside the crop seeps in at its edge. */
export function framedCanvas(screen: Raster, framing: Framing): OffscreenCanvas {
  const whole = toCanvas(screen);
  if (framing.rotation === 0 && !framing.crop) return whole;
  const kept = framedRect(screen, framing);
  const context = createCanvas(kept);
  context.translate(-kept.x, -kept.y);
  context.transform(...turnMatrix(screen, framing.rotation, turnSize(screen, framing.rotation)));
  context.drawImage(whole, 0, 0);
  whole.width = 0;
  return context.canvas;
}

/** Paints a frame at `size` with all of an edit but its overlays. */
export async function framePainter(
  screen: Raster,
  edit: EditSpec,
  size: Size,
  io: Io,
): Promise<{ paint: Paint } & Disposable> {
  const blurs = await blursOf(edit, size, io);
  const framed = framedCanvas(screen, edit);
  const plain: Paint = (context) => context.drawImage(framed, 0, 0, size.width, size.height);
  return {
    paint: blurs.reduce((paint, blur) => withBlur(paint, size, blur), plain),
    [Symbol.dispose]: () => void (framed.width = 0),
  };
}
