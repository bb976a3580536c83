import { createCanvas, MAX_CANVAS_SIDE } from '../draw/canvas';

function holdsPixels(side: number): boolean {
  try {
    const context = createCanvas({ width: side, height: side });
    context.fillStyle = '#ff0000';
    context.fillRect(side - 1, side - 1, 1, 1);
    const [red] = context.getImageData(side - 1, side - 1, 1, 1).data;
    context.canvas.width = 0;
    return red === 255;
  } catch {
    return false;
  }
}

/** It starts at the largest canvas that the engine uses: a larger one could cost a small phone its WebView. */
export function testLargestCanvas(): string {
  const side = [1, 2, 4].map((share) => MAX_CANVAS_SIDE / share).find(holdsPixels) ?? 0;
  const detail = `${side} × ${side}`;
  if (side < MAX_CANVAS_SIDE) throw new Error(detail);
  return detail;
}
