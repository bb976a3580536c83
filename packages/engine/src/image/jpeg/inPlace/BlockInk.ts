import type { Rect } from '@video-stamp/model';
import { BT709, rgbToYuv, type Weights } from '../../../video/yuv/colour';

/** The overlays' pixels, four bytes each, over whole units of the upright picture as far as it reaches. */
export type Ink = Rect & { pixels: Int32Array<ArrayBuffer> };

const { y, u, v } = rgbToYuv({ ...BT709, matrix: 'smpte170m', fullRange: true });
export const CHANNEL_WEIGHTS = [y, u, v];

/** A channel's weights, and how many pixels each of its samples spans. */
export type Sampling = { weights: Weights; wide: number; high: number };

/** The ink on one block. */
export class BlockInk {
  private readonly covers = new Float64Array(64);
  /** Multiplied by their covers. */
  private readonly colours = new Float64Array(64);

  /** Takes the ink for the block with this corner in the picture. False if there is none. */
  take(ink: Ink, left: number, top: number, { weights, wide, high }: Sampling): boolean {
    const { covers, colours } = this;
    const { pixels, width, height } = ink;
    const red = weights[0],
      green = weights[1],
      blue = weights[2],
      base = weights[3] - 128;
    const column = left - ink.x;
    const share = 1 / (255 * wide * high);
    let isInked = false;
    for (let y = 0; y < 8 * high; y++) {
      // Past the picture's edge the ink goes on, so that nothing that it covers stays in the padding.
      const row = Math.min(top - ink.y + y, height - 1) * width;
      for (let x = 0; x < 8 * wide; x++) {
        const pixel = pixels[row + Math.min(column + x, width - 1)]!;
        if (pixel >>> 24 === 0) continue;
        if (!isInked) {
          covers.fill(0);
          colours.fill(0);
          isInked = true;
        }
        const at = 8 * (y >> (high - 1)) + (x >> (wide - 1));
        const cover = (pixel >>> 24) * share;
        const level = red * (pixel & 255) + green * ((pixel >> 8) & 255) + blue * ((pixel >> 16) & 255);
        covers[at]! += cover;
        colours[at]! += cover * (level + base);
      }
    }
    return isInked;
  }

  layOn(samples: Float64Array): void {
    const { covers, colours } = this;
    for (let i = 0; i < 64; i++) {
      if (covers[i]! > 0) samples[i] = Math.max(-128, Math.min(127, samples[i]!)) * (1 - covers[i]!) + colours[i]!;
    }
  }
}
