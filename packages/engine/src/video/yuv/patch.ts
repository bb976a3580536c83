import type { Rect } from '@video-stamp/model';
import { rgbToYuv, type Weights } from './colour';
import { planesOf, type YuvShape } from './picture';

/**
 * An overlay made ready for pictures of one shape. It lists only the bytes that it changes, as runs, and for each the
 * share of the picture to keep and the amount to add, in 256ths.
 */
export type Patch = { runs: Int32Array; keep: Uint16Array; add: Uint16Array };

class PatchBuilder {
  private readonly runs: number[] = [];
  private readonly keep: Uint16Array;
  private readonly add: Uint16Array;
  private count = 0;
  private next = -1;

  constructor(capacity: number) {
    this.keep = new Uint16Array(capacity);
    this.add = new Uint16Array(capacity);
  }

  /** `r`, `g` and `b` are already multiplied by `alpha`, which runs from 0 to 1. */
  put(at: number, weights: Weights, r: number, g: number, b: number, alpha: number): void {
    const cover = Math.round(alpha * 256);
    if (cover === 0) return;
    const value = (weights[0] * r + weights[1] * g + weights[2] * b) / alpha + weights[3];
    this.keep[this.count] = 256 - cover;
    this.add[this.count++] = Math.min(value, 255) * cover + 128;
    if (at === this.next) this.runs[this.runs.length - 1] = at + 1;
    else this.runs.push(at, at + 1);
    this.next = at + 1;
  }

  finish(): Patch {
    const { runs, keep, add, count } = this;
    return { runs: Int32Array.from(runs), keep: keep.subarray(0, count), add: add.subarray(0, count) };
  }
}

/** `rgba` holds the overlay's pixels for `area`, whose edges are even and inside the picture. */
export function makePatch(rgba: Uint8ClampedArray, area: Rect, shape: YuvShape): Patch {
  const { width, height } = area;
  const planes = planesOf(shape);
  const weights = rgbToYuv(shape.colour);
  const patch = new PatchBuilder((width * height * 3) / 2);

  for (let row = 0, i = 0; row < height; row++) {
    const start = (area.y + row) * planes.y.stride + area.x;
    for (let x = 0; x < width; x++, i += 4) {
      const alpha = rgba[i + 3]! / 255;
      if (alpha > 0)
        patch.put(start + x, weights.y, rgba[i]! * alpha, rgba[i + 1]! * alpha, rgba[i + 2]! * alpha, alpha);
    }
  }

  const block = [0, 4, width * 4, width * 4 + 4];
  // Bytes are listed in the order in which they lie, so that runs are long.
  const passes = shape.format === 'NV12' ? ([['u', 'v']] as const) : ([['u'], ['v']] as const);
  for (const names of passes) {
    for (let row = 0; row < height; row += 2) {
      for (let x = 0; x < width; x += 2) {
        let [r, g, b, alpha] = [0, 0, 0, 0];
        for (const offset of block) {
          const i = (row * width + x) * 4 + offset;
          const share = rgba[i + 3]! / (4 * 255);
          r += rgba[i]! * share;
          g += rgba[i + 1]! * share;
          b += rgba[i + 2]! * share;
          alpha += share;
        }
        if (alpha === 0) continue;
        for (const name of names) {
          const { offset, stride, step } = planes[name];
          const at = offset + ((area.y + row) / 2) * stride + ((area.x + x) / 2) * step;
          patch.put(at, weights[name], r, g, b, alpha);
        }
      }
    }
  }
  return patch.finish();
}

export function applyPatch(data: Uint8Array, { runs, keep, add }: Patch): void {
  for (let run = 0, i = 0; run < runs.length; run += 2) {
    for (let at = runs[run]!, end = runs[run + 1]!; at < end; at++, i++) {
      data[at] = (data[at]! * keep[i]! + add[i]!) >> 8;
    }
  }
}

/** Lets `other` show wherever the patch covers, and as far as it does. The patch's own colours are not used. */
export function mixThrough(data: Uint8Array, other: Uint8Array, { runs, keep }: Patch): void {
  for (let run = 0, i = 0; run < runs.length; run += 2) {
    for (let at = runs[run]!, end = runs[run + 1]!; at < end; at++, i++) {
      data[at] = (data[at]! * keep[i]! + other[at]! * (256 - keep[i]!) + 128) >> 8;
    }
  }
}
