import { rgbToYuv } from './colour';
import { planesOf, type YuvPicture } from './picture';

/** Fills `target` from opaque RGBA pixels of the same size. */
export function fillFromRgb(target: YuvPicture, rgba: Uint8ClampedArray): void {
  const { width, height } = target;
  const data = new Uint8ClampedArray(target.data.buffer, target.data.byteOffset, target.data.length);
  const { u, v } = planesOf(target);
  const weights = rgbToYuv(target.colour);
  const [[yr, yg, yb, y0], [ur, ug, ub, u0], [vr, vg, vb, v0]] = [weights.y, weights.u, weights.v];
  for (let i = 0, at = 0; i < width * height; i++, at += 4) {
    data[i] = yr * rgba[at]! + yg * rgba[at + 1]! + yb * rgba[at + 2]! + y0;
  }
  const below = width * 4;
  const mean = (at: number): number => (rgba[at]! + rgba[at + 4]! + rgba[at + below]! + rgba[at + below + 4]!) / 4;
  for (let row = 0; row < height / 2; row++) {
    for (let x = 0, at = row * 2 * below; x < width / 2; x++, at += 8) {
      const r = mean(at);
      const g = mean(at + 1);
      const b = mean(at + 2);
      data[u.offset + row * u.stride + x * u.step] = ur * r + ug * g + ub * b + u0;
      data[v.offset + row * v.stride + x * v.step] = vr * r + vg * g + vb * b + v0;
    }
  }
}
