import { boundsOf, overlap } from '@video-stamp/model';
import { createCanvas, MAX_CANVAS_SIDE } from '../../../draw/canvas';
import type { Drawing } from '../../../draw/drawing';
import { convertFromSrgb } from '../../colourProfile';
import type { Ink } from './BlockInk';
import type { Layout } from './layout';

/** A multiple of every unit's side. */
export const GRAIN = 16;

/** The ink on a band of rows, from left to right. */
export function inkOn(drawings: Drawing[], top: number, rows: number, { size, profile }: Layout): Ink[] {
  const inks: Ink[] = [];
  for (let left = 0; left < size.width; left += MAX_CANVAS_SIDE) {
    const tile = overlap({ x: left, y: top, width: MAX_CANVAS_SIDE, height: rows }, size);
    const parts = drawings
      .map(({ bounds }) => overlap({ ...bounds, x: bounds.x - left, y: bounds.y - top }, tile, GRAIN))
      .filter(({ width, height }) => width * height > 0);
    if (parts.length === 0) continue;
    const within = boundsOf(parts);
    const area = { ...within, x: left + within.x, y: top + within.y };
    const context = createCanvas(area);
    context.translate(-area.x, -area.y);
    for (const drawing of drawings) drawing.paint(context);
    const { data } = context.getImageData(0, 0, area.width, area.height);
    context.canvas.width = 0;
    if (profile) convertFromSrgb(data, profile.space);
    inks.push({ ...area, pixels: new Int32Array(data.buffer) });
  }
  return inks;
}

export const isGrey = ({ pixels }: Ink): boolean => pixels.every((pixel) => ((pixel ^ (pixel >> 8)) & 0xffff) === 0);
