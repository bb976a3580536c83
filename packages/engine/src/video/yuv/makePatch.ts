import type { Rect } from '@video-stamp/model';
import type { Plane } from '../../pixels/plane';
import { rgbToYuv, type Weights } from './colour';
import { PatchBuilder, type Patch } from './patch';
import { planesAt, type YuvShape } from './picture';

/** A plane from the corner of the overlay on, and how its values come from red, green and blue. */
type Target = Plane & { weights: Weights };

/** A pixel, from its four bytes, weighed for one plane and multiplied by its alpha. */
const weigh = (pixel: number, weights: Weights): number =>
  (weights[0] * (pixel & 255) + weights[1] * ((pixel >> 8) & 255) + weights[2] * ((pixel >> 16) & 255) + weights[3]) *
  (pixel >>> 24);

// A row at a time, since an engine compiles a small function that is called often far sooner than a long loop.

function putLumaRow(patch: PatchBuilder, row: Int32Array, start: number, weights: Weights): void {
  for (let x = 0; x < row.length; x++) {
    const pixel = row[x]!;
    const cover = pixel >>> 24;
    if (cover > 0) patch.put(start + x, cover, Math.min(cover, (weigh(pixel, weights) / 255 + 0.5) | 0));
  }
}

function putChromaRow(patch: PatchBuilder, above: Int32Array, below: Int32Array, y: number, targets: Target[]): void {
  for (let x = 0; x < above.length; x += 2) {
    const a = above[x]!,
      b = above[x + 1]!,
      c = below[x]!,
      d = below[x + 1]!;
    const alphas = (a >>> 24) + (b >>> 24) + (c >>> 24) + (d >>> 24);
    const cover = (alphas + 2) >> 2;
    if (cover === 0) continue;
    for (let i = 0; i < targets.length; i++) {
      const { offset, stride, step, weights } = targets[i]!;
      const value = (weigh(a, weights) + weigh(b, weights) + weigh(c, weights) + weigh(d, weights)) / alphas;
      patch.put(offset + y * stride + (x >> 1) * step, cover, Math.min(cover, ((value * cover) / 255 + 0.5) | 0));
    }
  }
}

/** `rgba` holds the overlay's pixels for `area`, whose edges are even and inside the picture. */
export function makePatch(rgba: Uint8ClampedArray, area: Rect, shape: YuvShape): Patch {
  const { width, height } = area;
  const planes = planesAt(shape, area);
  const weights = rgbToYuv(shape.colour);
  const rowAt = (y: number): Int32Array => new Int32Array(rgba.buffer, rgba.byteOffset + 4 * y * width, width);
  // Each row of a plane can start and end inside a word.
  const patch = new PatchBuilder(Math.ceil((width * height * 3) / 8) + 4 * height);

  for (let y = 0; y < height; y++) putLumaRow(patch, rowAt(y), planes.y.offset + y * planes.y.stride, weights.y);
  const passes = shape.format === 'NV12' ? ([['u', 'v']] as const) : ([['u'], ['v']] as const);
  for (const names of passes) {
    const targets = names.map((name) => ({ ...planes[name], weights: weights[name] }));
    for (let y = 0; y < height; y += 2) putChromaRow(patch, rowAt(y), rowAt(y + 1), y / 2, targets);
  }
  return patch.finish();
}
