import { areaOf, type Rect, type Size } from '@video-stamp/model';
import { createCanvas, type Context2d } from '../draw/canvas';
import type { Drawing } from '../draw/drawing';
import type { GifPicture } from './picture';
import {
  blankRaster,
  copyRect,
  eachRow,
  holds,
  intersection,
  readCanvas,
  RGB,
  TOUCHED,
  union,
  wholeOf,
} from './raster';
import type { Raster } from './raster';

/** A drawing's pixels. Over transparent ground, those with at least `solidAlpha` are drawn solid, and the rest not. */
type Patch = { drawing: Drawing; rect: Rect; pixels: Int32Array; solidAlpha: number };

/** Gives a blank canvas of at least this size. A new one for each tick of a clock costs more than drawing on it. */
function reusedCanvas(): (size: Size) => Context2d {
  let context: Context2d | undefined;
  return (size) => {
    if (context && holds(wholeOf(context.canvas), wholeOf(size))) {
      context.resetTransform();
      context.clearRect(0, 0, context.canvas.width, context.canvas.height);
      return context;
    }
    if (context) context.canvas.width = 0;
    return (context = createCanvas(size));
  };
}

function patchOf(drawing: Drawing, area: Rect, canvasFor: (size: Size) => Context2d): Patch {
  const seen = intersection(drawing.bounds, area);
  const rect = { ...seen, x: seen.x - area.x, y: seen.y - area.y };
  if (areaOf(rect) === 0) return { drawing, rect, pixels: new Int32Array(), solidAlpha: 0 };
  const context = canvasFor(rect);
  context.setTransform(1, 0, 0, 1, -seen.x, -seen.y);
  drawing.paint(context);
  const pixels = readCanvas(context, rect);
  // By the drawing's own strongest pixel, or a faint watermark would vanish.
  return { drawing, rect, pixels, solidAlpha: pixels.reduce((most, pixel) => Math.max(most, pixel >>> 24), 0) / 2 };
}

function blend(ground: number, pixel: number, alpha: number): number {
  let mixed = 0;
  for (let shift = 0; shift < 24; shift += 8)
    mixed |= ((((pixel >> shift) & 255) * alpha + ((ground >> shift) & 255) * (255 - alpha) + 127) / 255) << shift;
  return mixed === (ground & RGB) ? ground : mixed | TOUCHED;
}

function lay(raster: Raster, { rect, pixels, solidAlpha }: Patch, within: Rect): void {
  const area = intersection(rect, within);
  eachRow(raster, area, (start, end, y) => {
    for (let at = start, from = (y - rect.y) * rect.width + area.x - rect.x; at < end; at++, from++) {
      const pixel = pixels[from]!;
      const alpha = pixel >>> 24;
      if (alpha === 0) continue;
      const ground = raster.pixels[at]!;
      if (ground !== 0) raster.pixels[at] = blend(ground, pixel, alpha);
      else if (alpha >= solidAlpha) raster.pixels[at] = (pixel & RGB) | TOUCHED;
    }
  });
}

/** Lays drawings on each picture of the frame's `area` in turn, working only where it or they have changed. */
export function stamper(area: Rect): (picture: GifPicture, drawings: Drawing[]) => GifPicture {
  const raster = blankRaster(area);
  const patches: Patch[] = [];
  const canvasFor = reusedCanvas();
  return (picture, drawings) => {
    let { changed } = picture;
    drawings.forEach((drawing, layer) => {
      const old = patches[layer];
      if (old?.drawing === drawing) return;
      const { rect } = (patches[layer] = patchOf(drawing, area, canvasFor));
      changed = union(changed, rect, old?.rect ?? rect);
    });
    copyRect(raster, picture.raster, changed);
    for (const patch of patches) lay(raster, patch, changed);
    return { ...picture, raster, changed };
  };
}
