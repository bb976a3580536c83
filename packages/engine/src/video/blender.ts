import {
  mapRect,
  outset,
  overlap,
  turnBack,
  turnMatrix,
  type Matrix,
  type Rect,
  type Rotation,
  type Size,
} from '@video-stamp/model';
import { createCanvas } from '../draw/canvas';
import type { Blur, Drawing } from '../draw/drawing';
import { blurMargin, blurPlane } from '../pixels/blur';
import { makePatch } from './yuv/makePatch';
import { applyPatch, mixThrough, type Patch } from './yuv/patch';
import { blankPicture, planesAt, type YuvPicture, type YuvShape } from './yuv/picture';

/** A large drawing is read in strips, since an iPhone has no canvas for a whole 8K frame. */
const STRIP_ROWS = 512;

/**
 * Blends drawings, made for the upright frame, into pictures as they are stored. The drawing is turned rather than
 * the picture, and only its own bytes are touched, so the rest keeps its exact colour and costs nothing.
 */
export class Blender {
  private readonly patches = new WeakMap<Drawing, Patch[]>();
  private blurred: Uint8Array | undefined;

  constructor(
    private readonly upright: Size,
    private readonly rotation: Rotation,
  ) {}

  draw(picture: YuvPicture, drawing: Drawing): void {
    for (const patch of this.patchesOf(drawing, picture)) applyPatch(picture.data, patch);
  }

  blur(picture: YuvPicture, { mask, radius }: Blur): void {
    if (radius === 'solid') return this.draw(picture, mask);
    const blurred = (this.blurred ??= blankPicture(picture).data);
    blurred.set(picture.data);
    const area = this.blocksUnder(outset(mask.bounds, blurMargin(radius)), picture);
    for (const [name, plane] of Object.entries(planesAt(picture, area))) {
      const share = name === 'y' ? 1 : 0.5;
      blurPlane(blurred, plane, { width: area.width * share, height: area.height * share }, radius * share);
    }
    for (const patch of this.patchesOf(mask, picture)) mixThrough(picture.data, blurred, patch);
  }

  private toStored(shape: YuvShape): Matrix {
    return turnMatrix(this.upright, turnBack(this.rotation), shape);
  }

  /** The stored picture's whole 2x2 blocks under a rectangle of the upright frame. */
  private blocksUnder(bounds: Rect, shape: YuvShape): Rect {
    return overlap(mapRect(this.toStored(shape), bounds), shape, 2);
  }

  private patchesOf(drawing: Drawing, shape: YuvShape): Patch[] {
    let patches = this.patches.get(drawing);
    if (patches) return patches;
    this.patches.set(drawing, (patches = []));
    const { x, y, width, height } = this.blocksUnder(drawing.bounds, shape);
    for (let top = y; top < y + height && width > 0; top += STRIP_ROWS) {
      const strip = { x, y: top, width, height: Math.min(STRIP_ROWS, y + height - top) };
      const canvas = createCanvas(strip);
      canvas.translate(-x, -top);
      canvas.transform(...this.toStored(shape));
      drawing.paint(canvas);
      patches.push(makePatch(canvas.getImageData(0, 0, width, strip.height).data, strip, shape));
    }
    return patches;
  }
}
