import { gridPitch, markCentre, turnedBounds, type MarkPlacement, type Point, type Size } from '@video-stamp/model';
import { createCanvas, canvasSizeFor } from '../canvas';
import type { Drawing } from '../drawing';

function layOnce(tile: OffscreenCanvas, size: Size, layer: MarkPlacement, frame: Size, kept?: Point): Drawing {
  const { x, y } = markCentre(layer, size, frame, kept);
  const bounds = turnedBounds(size, layer.rotationDeg);
  // On whole pixels, a mark that is not turned is copied and not resampled.
  const isSquareOn = layer.rotationDeg % 90 === 0;
  const snap = (length: number): number => (isSquareOn ? Math.round(length) : length);
  const [left, top] = [snap(x - bounds.width / 2), snap(y - bounds.height / 2)];
  const [width, height] = [Math.max(1, snap(size.width)), Math.max(1, snap(size.height))];
  return {
    bounds: { x: left - 1, y: top - 1, width: bounds.width + 2, height: bounds.height + 2 },
    paint(context) {
      context.save();
      context.globalAlpha = layer.opacity;
      context.translate(left + snap(bounds.width) / 2, top + snap(bounds.height) / 2);
      context.rotate((layer.rotationDeg * Math.PI) / 180);
      context.drawImage(tile, -width / 2, -height / 2, width, height);
      context.restore();
    },
  };
}

/** One period of the grid. Tiles start on whole pixels, so those that touch leave no seam. */
function gridCell(
  tile: OffscreenCanvas,
  size: Size,
  pitch: Size,
  stagger: boolean,
): { cell: OffscreenCanvas; step: Size } {
  const rows = stagger ? 2 : 1;
  const most = canvasSizeFor({ width: pitch.width, height: pitch.height * rows });
  const step = { width: most.width, height: Math.max(1, Math.floor(most.height / rows)) };
  const [width, height] = [(size.width / pitch.width) * step.width, (size.height / pitch.height) * step.height];
  const context = createCanvas({ width: step.width, height: step.height * rows });
  const half = Math.round(step.width / 2);
  context.drawImage(tile, 0, 0, width, height);
  if (stagger) for (const x of [half, half - step.width]) context.drawImage(tile, x, step.height, width, height);
  return { cell: context.canvas, step };
}

/** The whole lattice is one fill with a pattern, so it reaches every corner and its opacity is applied once. */
function layGrid(tile: OffscreenCanvas, size: Size, layer: MarkPlacement, frame: Size): Drawing {
  const pitch = gridPitch(layer, size, frame);
  const { cell, step } = gridCell(tile, size, pitch, layer.stagger);
  const { x, y } = markCentre(layer, size, frame);
  const toFrame = new DOMMatrix()
    .translate(x, y)
    .rotate(layer.rotationDeg)
    .translate(-size.width / 2, -size.height / 2)
    .scale(pitch.width / step.width, pitch.height / step.height);
  return {
    bounds: { x: 0, y: 0, ...frame },
    paint(context) {
      const pattern = context.createPattern(cell, 'repeat')!;
      pattern.setTransform(toFrame);
      context.save();
      Object.assign(context, { globalAlpha: layer.opacity, fillStyle: pattern, imageSmoothingQuality: 'low' });
      context.fillRect(0, 0, frame.width, frame.height);
      context.restore();
    },
  };
}

/** Lays a tile on the frame as the layer says. `size` is the tile's on the frame. */
export const layMark = (tile: OffscreenCanvas, size: Size, layer: MarkPlacement, frame: Size, kept?: Point): Drawing =>
  layer.repeat === 'grid' ? layGrid(tile, size, layer, frame) : layOnce(tile, size, layer, frame, kept);
