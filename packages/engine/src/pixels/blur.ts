import type { Size } from '@video-stamp/model';
import type { Plane } from './plane';

type Samples = Uint8Array | Uint8ClampedArray;

/** Three box blurs in a row are within a few per cent of a Gaussian one. Over a few pixels, fewer are as good. */
const passesFor = (radius: number): number => (radius <= 0.8 ? 1 : radius <= 2 ? 2 : 3);

/** Averages each of `count` values over `reach` to either side, which need not be whole. The ends repeat. */
function boxBlur(from: Float32Array, to: Float32Array, count: number, reach: number): void {
  const whole = Math.floor(reach);
  const [edge, share, last] = [reach - whole, 1 / (2 * reach + 1), count - 1];
  let sum = (whole + 1) * from[0]! + Math.max(0, whole - last) * from[last]!;
  for (let i = 1; i <= Math.min(whole, last); i++) sum += from[i]!;
  for (let i = 0, left = from[0]!; i < count; i++) {
    const entering = from[i + whole < last ? i + whole + 1 : last]!;
    to[i] = (sum + edge * (left + entering)) * share;
    left = from[i > whole ? i - whole : 0]!;
    sum += entering - left;
  }
}

/** The reach of each box for a blur whose standard deviation is `radius`. */
function boxReach(radius: number): number {
  const variance = radius ** 2 / passesFor(radius);
  const whole = Math.floor((Math.sqrt(12 * variance + 1) - 1) / 2);
  const short = variance - (whole * (whole + 1)) / 3;
  return whole + ((2 * whole + 1) * short) / (2 * ((whole + 1) ** 2 - variance));
}

/** How far outside a region its blur looks. */
export const blurMargin = (radius: number): number => Math.ceil(3 * radius);

/** Blurs one plane in place. `radius` is the standard deviation, and the cost does not depend on it. */
export function blurPlane(
  data: Samples,
  { offset, stride, step }: Plane,
  { width, height }: Size,
  radius: number,
): void {
  const [reach, passes] = [boxReach(radius), passesFor(radius)];
  let [line, spare] = [new Float32Array(Math.max(width, height)), new Float32Array(Math.max(width, height))];
  const rounding = data instanceof Uint8ClampedArray ? 0 : 0.5;
  const along = (lines: number, lineStep: number, count: number, sampleStep: number): void => {
    for (let n = 0, start = offset; n < lines; n++, start += lineStep) {
      for (let i = 0; i < count; i++) line[i] = data[start + i * sampleStep]!;
      for (let pass = 0; pass < passes; pass++) {
        boxBlur(line, spare, count, reach);
        const done = spare;
        spare = line;
        line = done;
      }
      for (let i = 0; i < count; i++) data[start + i * sampleStep] = line[i]! + rounding;
    }
  };
  along(height, stride, width, step);
  along(width, step, height, stride);
}
