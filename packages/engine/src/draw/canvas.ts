import { ProblemError, shrinkToFit, type Size } from '@video-stamp/model';

export type Context2d = OffscreenCanvasRenderingContext2D;

/** An iPhone gives no larger canvas. */
export const MAX_CANVAS_SIDE = 4096;
export const LARGEST_CANVAS: Size = { width: MAX_CANVAS_SIDE, height: MAX_CANVAS_SIDE };

/** The whole pixels nearest to a size, or fewer where no canvas is so large. */
export function canvasSizeFor({ width, height }: Size): Size {
  const whole = { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
  return shrinkToFit(whole, LARGEST_CANVAS);
}

/** An iPhone that is short of memory still hands out a context, which draws nothing and would be saved as black. */
function checkDraws(context: Context2d): void {
  context.save();
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, 1, 1);
  const [red = 0] = context.getImageData(0, 0, 1, 1).data;
  context.clearRect(0, 0, 1, 1);
  context.restore();
  if (red < 128) throw new ProblemError('output-check-failed', { detail: 'a canvas draws nothing' });
}

/** A canvas in main memory: we read every one back, which is slow from a GPU. */
export function createCanvas({ width, height }: Size, { alpha = true }: { alpha?: boolean } = {}): Context2d {
  const context = new OffscreenCanvas(width, height).getContext('2d', { alpha, willReadFrequently: true });
  if (!context) throw new Error(`No canvas of ${width} × ${height} pixels is available`);
  // A smaller one is empty, or only measures text.
  if (context.canvas.width * context.canvas.height > 1) checkDraws(context);
  context.imageSmoothingQuality = 'high';
  return context;
}
