import type { Size } from '@video-stamp/model';

export type Context2d = OffscreenCanvasRenderingContext2D;

/** A canvas in main memory: we read every one back, which is slow from a GPU. */
export function createCanvas({ width, height }: Size, { alpha = true }: { alpha?: boolean } = {}): Context2d {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha, willReadFrequently: true });
  if (!context) throw new Error(`No canvas of ${width} × ${height} pixels is available`);
  context.imageSmoothingQuality = 'high';
  return context;
}
