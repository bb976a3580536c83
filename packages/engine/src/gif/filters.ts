import { overlap, type Size } from '@video-stamp/model';
import { createCanvas, type Context2d } from '../draw/canvas';
import type { Blur } from '../draw/drawing';
import { withBlur } from '../image/blur';
import type { GifPicture } from './picture';
import { blankRaster, OPAQUE, readCanvas, RGB, toCanvas, TOUCHED, union, wholeOf, type Raster } from './raster';

export type Filter = (picture: GifPicture) => GifPicture;

/** A GIF's pixel is there or it is not. */
const solid = (pixel: number): number => (pixel >>> 24 >= 128 ? pixel | OPAQUE : 0);

function redrawn(raster: Raster, size: Size, blurs: Blur[]): Int32Array {
  const canvas = toCanvas(raster);
  const plain = (context: Context2d): void => context.drawImage(canvas, 0, 0, size.width, size.height);
  const context = createCanvas(size);
  blurs.reduce((paint, blur) => withBlur(paint, size, blur), plain)(context);
  const pixels = readCanvas(context);
  // WebKit limits the memory of all canvases together, and counts those that wait to be collected.
  canvas.width = context.canvas.width = 0;
  return pixels;
}

export function scaler(size: Size): Filter {
  const raster = blankRaster(size);
  return (picture) => {
    const scaled = redrawn(picture.raster, size, []);
    for (let at = 0; at < scaled.length; at++) raster.pixels[at] = solid(scaled[at]!);
    return { raster, changed: wholeOf(size) };
  };
}

export function blurrer(size: Size, blurs: Blur[]): Filter {
  const raster = blankRaster(size);
  const masked = blurs.map(({ mask }) => overlap(mask.bounds, size));
  return (picture) => {
    const blurred = redrawn(picture.raster, size, blurs);
    for (let at = 0; at < blurred.length; at++) {
      const pixel = solid(blurred[at]!);
      raster.pixels[at] = pixel === 0 || pixel === picture.raster.pixels[at] ? pixel : (pixel & RGB) | TOUCHED;
    }
    return { ...picture, raster, changed: union(picture.changed, ...masked) };
  };
}
