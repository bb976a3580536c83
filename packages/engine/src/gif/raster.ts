import { areaOf, boundsOf, overlap, type Rect, type Size } from '@video-stamp/model';
import { createCanvas, type Context2d } from '../draw/canvas';
import { MAX_COLOURS, NO_INDEX, type FrameHead } from './format';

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

export function union(...rects: Rect[]): Rect {
  const filled = rects.filter((rect) => areaOf(rect) > 0);
  return filled.length > 0 ? boundsOf(filled) : NOWHERE;
}

export function intersection(a: Rect, b: Rect): Rect {
  const inside = overlap({ ...a, x: a.x - b.x, y: a.y - b.y }, b);
  return { ...inside, x: inside.x + b.x, y: inside.y + b.y };
}

export const holds = (outer: Rect, inner: Rect): boolean => areaOf(intersection(inner, outer)) === areaOf(inner);

/** Rectangles that cover the same and more, of which none is empty and no two meet. */
export function apart(rects: Rect[]): Rect[] {
  const [first, ...rest] = rects.filter((rect) => areaOf(rect) > 0);
  if (!first) return [];
  const others = apart(rest);
  const met = others.filter((rect) => areaOf(intersection(rect, first)) > 0);
  if (met.length === 0) return [first, ...others];
  return apart([union(first, ...met), ...others.filter((rect) => !met.includes(rect))]);
}

/** Calls `visit` with where each row of `rect` starts and ends in a raster's pixels. */
export function eachRow({ width }: Size, rect: Rect, visit: (start: number, end: number, y: number) => void): void {
  for (let y = rect.y; y < rect.y + rect.height; y++) visit(y * width + rect.x, y * width + rect.x + rect.width, y);
}

/** As `eachRow`, but rows that follow each other in the pixels come as one. */
function eachStretch(size: Size, rect: Rect, visit: (start: number, end: number) => void): void {
  if (rect.width === size.width) visit(rect.y * rect.width, (rect.y + rect.height) * rect.width);
  else eachRow(size, rect, visit);
}

export const copyRect = (to: Raster, from: Raster, rect: Rect): void =>
  eachStretch(to, rect, (start, end) => to.pixels.set(from.pixels.subarray(start, end), start));

export const clearRect = (raster: Raster, rect: Rect): void =>
  eachStretch(raster, rect, (start, end) => raster.pixels.fill(0, start, end));

/** Whether any pixel of `rect` is transparent. */
export function hasGaps({ width, pixels }: Raster, rect: Rect): boolean {
  for (let y = rect.y; y < rect.y + rect.height; y++)
    for (let at = y * width + rect.x, end = at + rect.width; at < end; at++) if (pixels[at] === 0) return true;
  return false;
}

/** A palette as pixels. An index past its end is black. */
export function coloursOf(palette: Uint8Array): Int32Array {
  const colours = new Int32Array(MAX_COLOURS).fill(OPAQUE);
  for (let at = 0, index = 0; at < palette.length; at += 3)
    colours[index++] = OPAQUE | palette[at]! | (palette[at + 1]! << 8) | (palette[at + 2]! << 16);
  return colours;
}

export function toCanvas(raster: Raster, context: Context2d = createCanvas(raster)): OffscreenCanvas {
  context.putImageData(new ImageData(new Uint8ClampedArray(raster.pixels.buffer), raster.width), 0, 0);
  return context.canvas;
}

/** The pixels of a canvas, with any alpha. */
export const readCanvas = (context: Context2d, { width, height }: Size = context.canvas): Int32Array =>
  new Int32Array(context.getImageData(0, 0, width, height).data.buffer);

/** A frame's palette as pixels, with 0 for its transparent index. */
export function inksOf({ palette, transparent }: Pick<FrameHead, 'palette' | 'transparent'>): Int32Array {
  const inks = coloursOf(palette);
  if (transparent !== NO_INDEX) inks[transparent] = 0;
  return inks;
}

/** What an ink leaves on the ground. Its highest bit tells, since dithered frames are too random for a branch. */
export function inked(ground: number, ink: number): number {
  return ink | (ground & ~(ink >> 31));
}
