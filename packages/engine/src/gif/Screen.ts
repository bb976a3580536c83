import { overlap, type Rect, type Size } from '@video-stamp/model';
import { DISPOSAL, type Frame, type FrameHead } from './format';
import { blankRaster, clearRect, copyRect, inked, inksOf, NOWHERE, union, type Raster } from './raster';
import { storedRows, unpacker, type Unpacked } from './unpacker';

/** `changed` holds all that differs from the frame before. */
export type Step = Unpacked & { changed: Rect };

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
  private showing?: FrameHead;
  private readonly unpack = unpacker();

  constructor(size: Size) {
    this.raster = blankRaster(size);
  }

  step(frame: Frame): Step {
    const { raster } = this;
    const disposed = this.dispose();
    this.showing = frame;
    this.index++;
    const { rect } = frame;
    const visible = overlap(rect, raster);
    if (frame.disposal === DISPOSAL.restore) copyRect((this.beneath ??= blankRaster(raster)), raster, visible);

    const unpacked = this.unpack(frame);
    const inks = inksOf(frame);
    storedRows(frame).forEach((y, n) => {
      const width = Math.min(visible.width, unpacked.count - n * rect.width);
      if (y >= visible.height || width <= 0) return;
      const row = unpacked.indices.subarray(y * rect.width, y * rect.width + width);
      drawRow(raster.pixels, (rect.y + y) * raster.width + rect.x, row, inks);
    });
    return { ...unpacked, changed: union(disposed, visible) };
  }

  private dispose(): Rect {
    const frame = this.showing;
    if (!frame || frame.disposal === DISPOSAL.keep) return NOWHERE;
    const rect = overlap(frame.rect, this.raster);
    if (frame.disposal === DISPOSAL.clear) clearRect(this.raster, rect);
    else copyRect(this.raster, this.beneath!, rect);
    return rect;
  }
}
