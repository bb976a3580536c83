import { boundsOf, overlap, type Rect, type Size } from '@video-stamp/model';
import { createCanvas, type Context2d } from '../draw/canvas';
import { MAX_COLOURS, NO_INDEX, type Frame } from './format';

/** A pixel is the four bytes of an `ImageData` read as one number, with red lowest. 0 is transparent. */
export type Raster = Size & { pixels: Int32Array<ArrayBuffer> };

export const RGB = 0xffffff;
export const OPAQUE = 0xff << 24;

/** In place of `OPAQUE` on a pixel that an overlay has changed, whose colour need not be exact. */
export const TOUCHED = 0xfe << 24;

export const NOWHERE: Rect = { x: 0, y: 0, width: 0, height: 0 };
export const ONE_PIXEL: Rect = { x: 0, y: 0, width: 1, height: 1 };

export const blankRaster = ({ width, height }: Size): Raster => ({
  width,
  height,
  pixels: new Int32Array(width * height),
});

export const wholeOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const areaOf = ({ width, height }: Size): number => width * height;

export function union(...rects: Rect[]): Rect {
  const filled = rects.filter((rect) => areaOf(rect) > 0);
  return filled.length > 0 ? boundsOf(filled) : NOWHERE;
}

export function intersection(a: Rect, b: Rect): Rect {
  const inside = overlap({ ...a, x: a.x - b.x, y: a.y - b.y }, b);
  return { ...inside, x: inside.x + b.x, y: inside.y + b.y };
}

/** Calls `visit` with where each row of `rect` starts and ends in a raster's pixels. */
export function eachRow({ width }: Size, rect: Rect, visit: (start: number, end: number, y: number) => void): void {
  for (let y = rect.y; y < rect.y + rect.height; y++) visit(y * width + rect.x, y * width + rect.x + rect.width, y);
}

export const copyRect = (to: Raster, from: Raster, rect: Rect): void =>
  eachRow(to, rect, (start, end) => to.pixels.set(from.pixels.subarray(start, end), start));

export const clearRect = (raster: Raster, rect: Rect): void =>
  eachRow(raster, rect, (start, end) => raster.pixels.fill(0, start, end));

/** Whether any pixel of `rect` is transparent. */
export function hasGaps({ width, pixels }: Raster, rect: Rect): boolean {
  for (let y = rect.y; y < rect.y + rect.height; y++)
    for (let at = y * width + rect.x, end = at + rect.width; at < end; at++) if (pixels[at] === 0) return true;
  return false;
}

/** A palette as pixels. An index past its end is black. */
export function coloursOf(palette: Uint8Array): Int32Array {
  const colours = new Int32Array(MAX_COLOURS).fill(OPAQUE);
  for (let at = 0; at < palette.length; at += 3)
    colours[at / 3] = OPAQUE | palette[at]! | (palette[at + 1]! << 8) | (palette[at + 2]! << 16);
  return colours;
}

export function toCanvas(raster: Raster, context: Context2d = createCanvas(raster)): OffscreenCanvas {
  context.putImageData(new ImageData(new Uint8ClampedArray(raster.pixels.buffer), raster.width), 0, 0);
  return context.canvas;
}

/** The pixels of a canvas, with any alpha. */
export const readCanvas = (context: Context2d): Int32Array =>
  new Int32Array(context.getImageData(0, 0, context.canvas.width, context.canvas.height).data.buffer);

/** An index leaves `colours[index] | (ground & masks[index])`. Dithered frames are too random for a branch. */
export type Inks = { colours: Int32Array; masks: Int32Array };

export function inksOf({ palette, transparent }: Pick<Frame, 'palette' | 'transparent'>): Inks {
  const [colours, masks] = [coloursOf(palette), new Int32Array(MAX_COLOURS)];
  if (transparent !== NO_INDEX) [colours[transparent], masks[transparent]] = [0, -1];
  return { colours, masks };
}
