import type { Rect, Size } from '@video-stamp/model';
import type { Bytes, Context } from '../context';
import { createCanvas, MAX_CANVAS_SIDE, type Context2d } from '../draw/canvas';
import type { Strip } from './format';

/** A finished picture that can paint any part of itself, in its own pixels, under the transform that a canvas has. */
export type Scene = { size: Size; hasAlpha: boolean; paint(context: Context2d): void };

const STRIP_PIXELS = 2_000_000;

export const fitsOneCanvas = ({ width, height }: Size): boolean => Math.max(width, height) <= MAX_CANVAS_SIDE;

export function drawScene(scene: Scene, area: Rect = { x: 0, y: 0, ...scene.size }): Context2d {
  const context = createCanvas(area, { alpha: scene.hasAlpha });
  context.translate(-area.x, -area.y);
  scene.paint(context);
  return context;
}

function copyTile(tile: ImageData, samples: Bytes, x: number, width: number, channels: number): void {
  const { data } = tile;
  for (let y = 0, from = 0; y < tile.height; y++) {
    const end = from + 4 * tile.width;
    for (let to = (y * width + x) * channels; from < end; from += 4, to += channels) {
      samples[to] = data[from]!;
      samples[to + 1] = data[from + 1]!;
      samples[to + 2] = data[from + 2]!;
      if (channels === 4) samples[to + 3] = data[from + 3]!;
    }
  }
}

/** The scene from the top down, drawn on small canvases. */
export async function* stripsOf(scene: Scene, { signal, onProgress }: Context): AsyncGenerator<Strip> {
  const { width, height } = scene.size;
  const channels = scene.hasAlpha ? 4 : 3;
  const step = Math.min(MAX_CANVAS_SIDE, 16 * Math.ceil(STRIP_PIXELS / width / 16));
  for (let y = 0; y < height; y += step) {
    signal.throwIfAborted();
    const rows = Math.min(step, height - y);
    const samples = new Uint8Array(width * rows * channels);
    for (let x = 0; x < width; x += MAX_CANVAS_SIDE) {
      const area = { x, y, width: Math.min(MAX_CANVAS_SIDE, width - x), height: rows };
      const context = drawScene(scene, area);
      copyTile(context.getImageData(0, 0, area.width, rows), samples, x, width, channels);
      // WebKit limits the memory of all canvases together, and counts those that wait to be collected.
      context.canvas.width = 0;
    }
    yield { rows, samples };
    onProgress((y + rows) / height);
  }
}
