import { clamp, mapRect, turnBack, turnMatrix, type Rect, type Rotation, type Size } from '@video-stamp/model';
import { createCanvas } from '../draw/canvas';
import type { Drawing } from '../draw/overlays';
import { applyPatch, makePatch, type Patch } from './yuv/patch';
import type { YuvPicture, YuvShape } from './yuv/picture';

/** The part of the picture under a rectangle, grown to whole 2x2 blocks. */
function blocksUnder({ x, y, width, height }: Rect, picture: Size): Rect {
  const [left, top] = [clamp(Math.floor(x / 2) * 2, 0, picture.width), clamp(Math.floor(y / 2) * 2, 0, picture.height)];
  const right = clamp(Math.ceil((x + width) / 2) * 2, left, picture.width);
  const bottom = clamp(Math.ceil((y + height) / 2) * 2, top, picture.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/**
 * Blends drawings, made for the upright frame, into pictures as they are stored. The drawing is turned rather than
 * the picture, and only its own bytes are touched, so the rest keeps its exact colour and costs nothing.
 */
export function createBlender(upright: Size, rotation: Rotation): (picture: YuvPicture, drawings: Drawing[]) => void {
  const patches = new WeakMap<Drawing, Patch | null>();

  function patchFor(drawing: Drawing, shape: YuvShape): Patch | null {
    const toStored = turnMatrix(upright, turnBack(rotation), shape);
    const area = blocksUnder(mapRect(toStored, drawing.bounds), shape);
    if (area.width === 0 || area.height === 0) return null;
    const canvas = createCanvas(area);
    canvas.translate(-area.x, -area.y);
    canvas.transform(...toStored);
    drawing.paint(canvas);
    return makePatch(canvas.getImageData(0, 0, area.width, area.height).data, area, shape);
  }

  return (picture, drawings) => {
    for (const drawing of drawings) {
      if (!patches.has(drawing)) patches.set(drawing, patchFor(drawing, picture));
      const patch = patches.get(drawing);
      if (patch) applyPatch(picture.data, patch);
    }
  };
}
