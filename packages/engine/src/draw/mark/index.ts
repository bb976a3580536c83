import {
  backdropRadius,
  blurringMarksOf,
  designOf,
  keptCorner,
  markSize,
  type EditSpec,
  type Point,
  type Size,
  type MarkLayer,
} from '@video-stamp/model';
import type { Io } from '../../context';
import { canvasSizeFor } from '../canvas';
import type { Blur, Drawing } from '../drawing';
import { openDesign } from './design';
import { layMark } from './lay';
import { drawSticker } from './sticker';

/** One tile of a mark at full opacity and not turned, and its size on the frame. */
export async function drawTile(layer: MarkLayer, frame: Size, io: Io): Promise<{ tile: OffscreenCanvas; size: Size }> {
  if (layer.kind === 'sticker') {
    const size = markSize(layer, { width: 1, height: 1 }, frame);
    return { tile: drawSticker(layer, canvasSizeFor(size)), size };
  }
  const design = await openDesign(designOf(layer), io);
  const size = markSize(layer, design.extent, frame);
  return { tile: await design.draw(canvasSizeFor(size)), size };
}

export async function drawMark(layer: MarkLayer, frame: Size, io: Io, kept?: Point): Promise<Drawing> {
  const { tile, size } = await drawTile(layer, frame, io);
  return layMark(tile, size, layer, frame, kept);
}

/** The blurs behind an edit's marks. They are made before any overlay is drawn, so they blur only the picture. */
export function backdropsOf(edit: EditSpec, frame: Size, io: Io): Promise<Blur[]> {
  return Promise.all(
    blurringMarksOf(edit).map(async (layer) => {
      const design = await openDesign(designOf(layer), io);
      const size = markSize(layer, design.extent, frame);
      return {
        mask: layMark(design.silhouette(canvasSizeFor(size)), size, layer, frame, keptCorner(edit, frame)),
        radius: backdropRadius(frame),
      };
    }),
  );
}
