import { overlap, type Rect } from '@video-stamp/model';
import { reusedBytes, unpack } from './codes';
import { DISPOSAL, type Frame, type Gif } from './format';
import { decodeLzw, type Decoded } from './lzw';
import { areaOf, blankRaster, clearRect, copyRect, inked, inksOf, NOWHERE, union, type Raster } from './raster';

/** `indices` fill the frame's rectangle from the top down. `changed` holds all that differs from the frame before. */
export type Step = { frame: Frame; indices: Uint8Array; decoded: Decoded; changed: Rect };

const INTERLACED_PASSES = [
  [0, 8],
  [4, 8],
  [2, 4],
  [1, 2],
] as const;

/** A frame's rows in the order in which they are stored. */
function storedRows({ rect: { height }, interlaced }: Frame): number[] {
  const rows: number[] = [];
  for (const [first, step] of interlaced ? INTERLACED_PASSES : [[0, 1] as const])
    for (let y = first; y < height; y += step) rows.push(y);
  return rows;
}

export function drawRow(pixels: Int32Array, to: number, row: Uint8Array, inks: Int32Array): void {
  for (let x = 0; x < row.length; x++) {
    const at = (to + x) | 0;
    pixels[at] = inked(pixels[at]!, inks[row[x]!]!);
  }
}

/** Plays a GIF frame by frame, as a browser shows it: the ground is transparent, and a frame ends at the screen's edge. */
export class Screen {
  readonly raster: Raster;
  /** The frame that is showing, counted from 0. */
  index = -1;
  private beneath?: Raster;
  /** A frame's codes last until the next but one is played. */
  private readonly rooms = [reusedBytes(), reusedBytes()];

  constructor(private readonly gif: Gif) {
    this.raster = blankRaster(gif.size);
  }

  step(): Step {
    const { raster } = this;
    const disposed = this.dispose();
    const frame = this.gif.frames[++this.index]!;
    const { rect } = frame;
    const visible = overlap(rect, raster);
    if (frame.disposal === DISPOSAL.restore) copyRect((this.beneath ??= blankRaster(raster)), raster, visible);

    const decoded = decodeLzw(unpack(frame.data, this.rooms[this.index % 2]), areaOf(rect));
    const isInOrder = !frame.interlaced && decoded.indices.length === areaOf(rect);
    const indices = isInOrder ? decoded.indices : new Uint8Array(areaOf(rect));
    const inks = inksOf(frame);
    storedRows(frame).forEach((y, n) => {
      const row = decoded.indices.subarray(n * rect.width, (n + 1) * rect.width);
      if (!isInOrder) indices.set(row, y * rect.width);
      if (y >= visible.height) return;
      const to = (rect.y + y) * raster.width + rect.x;
      drawRow(raster.pixels, to, row.subarray(0, visible.width), inks);
    });
    return { frame, indices, decoded, changed: union(disposed, visible) };
  }

  private dispose(): Rect {
    const frame = this.gif.frames[this.index];
    if (!frame || frame.disposal === DISPOSAL.keep) return NOWHERE;
    const rect = overlap(frame.rect, this.raster);
    if (frame.disposal === DISPOSAL.clear) clearRect(this.raster, rect);
    else copyRect(this.raster, this.beneath!, rect);
    return rect;
  }
}
