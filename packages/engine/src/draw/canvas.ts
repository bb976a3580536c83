import { shrinkToFit, type Size } from '@video-stamp/model';

export type Context2d = OffscreenCanvasRenderingContext2D;

/** An iPhone gives no larger canvas. */
export const MAX_CANVAS_SIDE = 4096;
export const LARGEST_CANVAS: Size = { width: MAX_CANVAS_SIDE, height: MAX_CANVAS_SIDE };

/** The whole pixels nearest to a size, or fewer where no canvas is so large. */
export function canvasSizeFor({ width, height }: Size): Size {
  const whole = { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
  return shrinkToFit(whole, LARGEST_CANVAS);
}

/** A canvas in main memory: we read every one back, which is slow from a GPU. */
export function createCanvas({ width, height }: Size, { alpha = true }: { alpha?: boolean } = {}): Context2d {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha, willReadFrequently: true });
  if (!context) throw new Error(`No canvas of ${width} × ${height} pixels is available`);
  context.imageSmoothingQuality = 'high';
  return context;
}
