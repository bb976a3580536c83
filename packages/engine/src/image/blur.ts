import { clamp, overlap, outset, mapRect, type Rect, type Size } from '@video-stamp/model';
import { canvasSizeFor, createCanvas, type Context2d } from '../draw/canvas';
import type { Blur, Drawing } from '../draw/drawing';
import { blurMargin, blurPlane } from '../pixels/blur';

type Paint = (context: Context2d) => void;

/** A blurred picture has no fine detail, so it is made on a copy in which the radius is only a few pixels. */
const workingRadius = (radius: number): number => clamp(radius / 3, Math.min(radius, 1.5), 3);

function isOpaque(data: Uint8ClampedArray): boolean {
  for (let at = 3; at < data.length; at += 4) if (data[at] !== 255) return false;
  return true;
}

function weighByAlpha(data: Uint8ClampedArray, power: 1 | -1): void {
  for (let at = 0; at < data.length; at += 4) {
    if (data[at + 3] === 255 || data[at + 3] === 0) continue;
    const weight = (data[at + 3]! / 255) ** power;
    for (let channel = at; channel < at + 3; channel++) data[channel] = data[channel]! * weight;
  }
}

function blurredCopy(picture: Paint, area: Rect, radius: number): OffscreenCanvas {
  const shrink = workingRadius(radius) / radius;
  const size = canvasSizeFor({ width: area.width * shrink, height: area.height * shrink });
  const context = createCanvas(size);
  context.scale(size.width / area.width, size.height / area.height);
  context.translate(-area.x, -area.y);
  picture(context);
  const image = context.getImageData(0, 0, size.width, size.height);
  const hasAlpha = !isOpaque(image.data);
  // Or the black of transparent pixels would seep into their neighbours.
  if (hasAlpha) weighByAlpha(image.data, 1);
  for (let offset = 0; offset < (hasAlpha ? 4 : 3); offset++) {
    blurPlane(image.data, { offset, stride: 4 * size.width, step: 4 }, size, (radius * size.width) / area.width);
  }
  if (hasAlpha) weighByAlpha(image.data, -1);
  context.putImageData(image, 0, 0);
  return context.canvas;
}

/** Replaces the picture with `copy`, which shows `area`, as far as the mask covers it. */
function paintThrough(context: Context2d, mask: Drawing, copy: OffscreenCanvas, area: Rect): void {
  const { a, b, c, d, e, f } = context.getTransform();
  const onCanvas = overlap(mapRect([a, b, c, d, e, f], mask.bounds), context.canvas);
  if (onCanvas.width === 0 || onCanvas.height === 0) return;
  const patch = createCanvas(onCanvas);
  patch.setTransform(a, b, c, d, e - onCanvas.x, f - onCanvas.y);
  mask.paint(patch);
  patch.globalCompositeOperation = 'source-in';
  patch.imageSmoothingQuality = 'low';
  patch.drawImage(copy, area.x, area.y, area.width, area.height);

  // Taken out and added, not painted over: what is sharp would show through wherever the blur is transparent.
  context.save();
  context.globalCompositeOperation = 'destination-out';
  mask.paint(context);
  context.resetTransform();
  context.globalCompositeOperation = 'lighter';
  context.drawImage(patch.canvas, onCanvas.x, onCanvas.y);
  context.restore();
  patch.canvas.width = 0;
}

/** `picture` with a blur in it. iPhones have no `context.filter`. */
export function withBlur(picture: Paint, size: Size, { mask, radius }: Blur): Paint {
  const area = overlap(outset(mask.bounds, radius === 'solid' ? 0 : blurMargin(radius)), size);
  if (area.width === 0 || area.height === 0) return picture;
  const copy = radius === 'solid' ? null : blurredCopy(picture, area, radius);
  return (context) => {
    picture(context);
    if (copy) paintThrough(context, mask, copy, area);
    else mask.paint(context);
  };
}
