import type { Rect } from '@video-stamp/model';
import { rgbToYuv, type Weights } from './colour';
import { PatchBuilder, type Patch } from './patch';
import { planesOf, type YuvShape } from './picture';

/** `rgba` holds the overlay's pixels for `area`, whose edges are even and inside the picture. */
export function makePatch(rgba: Uint8ClampedArray, area: Rect, shape: YuvShape): Patch {
  const { width, height } = area;
  const planes = planesOf(shape);
  const weights = rgbToYuv(shape.colour);
  // Each row of a plane can start and end inside a word.
  const patch = new PatchBuilder(Math.ceil((width * height * 3) / 8) + 4 * height);

  /** `r`, `g` and `b` are already multiplied by `alpha`, which runs from 0 to 255. */
  function put(at: number, weight: Weights, r: number, g: number, b: number, alpha: number): void {
    const cover = Math.round(alpha);
    if (cover === 0) return;
    const value = (weight[0] * r + weight[1] * g + weight[2] * b) / alpha + weight[3];
    patch.put(at, cover, Math.round((Math.min(value, 255) * cover) / 255));
  }

  for (let row = 0, i = 0; row < height; row++) {
    const start = (area.y + row) * planes.y.stride + area.x;
    for (let x = 0; x < width; x++, i += 4) {
      const alpha = rgba[i + 3]!;
      if (alpha > 0) put(start + x, weights.y, rgba[i]! * alpha, rgba[i + 1]! * alpha, rgba[i + 2]! * alpha, alpha);
    }
  }

  const passes = shape.format === 'NV12' ? ([['u', 'v']] as const) : ([['u'], ['v']] as const);
  for (const names of passes) {
    const targets = names.map((name) => ({ ...planes[name], weight: weights[name] }));
    for (let row = 0; row < height; row += 2) {
      for (let x = 0; x < width; x += 2) {
        let r = 0,
          g = 0,
          b = 0,
          alpha = 0;
        for (let corner = 0; corner < 4; corner++) {
          const i = ((row + (corner >> 1)) * width + x + (corner & 1)) * 4;
          const share = rgba[i + 3]! / 4;
          r += rgba[i]! * share;
          g += rgba[i + 1]! * share;
          b += rgba[i + 2]! * share;
          alpha += share;
        }
        if (alpha === 0) continue;
        for (const { offset, stride, step, weight } of targets) {
          put(offset + ((area.y + row) / 2) * stride + ((area.x + x) / 2) * step, weight, r, g, b, alpha);
        }
      }
    }
  }
  return patch.finish();
}
