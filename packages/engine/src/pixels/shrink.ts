import type { Size } from '@video-stamp/model';

/** Pixels of four bytes each, row by row. */
export type Pixels = Size & { data: Int32Array<ArrayBuffer> };

const LOBES = 3;
const WEIGHT_BITS = 14;
const HALF = 1 << (WEIGHT_BITS - 1);

const sinc = (x: number): number => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));
const lanczos = (x: number): number => (Math.abs(x) < LOBES ? sinc(x) * sinc(x / LOBES) : 0);

/** For each pixel of a shrunken row: the first pixel that it is made of, and the weights of `taps` from there on. */
type Filter = { taps: number; firsts: Int32Array; weights: Int16Array };

function filterFor(length: number, extent: number, count: number): Filter {
  const step = extent / count;
  const taps = Math.min(length, Math.ceil(2 * LOBES * step));
  const [firsts, weights] = [new Int32Array(count), new Int16Array(count * taps)];
  for (let i = 0; i < count; i++) {
    const centre = (i + 0.5) * step - 0.5;
    const first = (firsts[i] = Math.max(0, Math.min(length - taps, Math.ceil(centre - LOBES * step))));
    const shares = Array.from({ length: taps }, (_, tap) => lanczos((first + tap - centre) / step));
    const scale = (1 << WEIGHT_BITS) / shares.reduce((sum, share) => sum + share);
    shares.forEach((share, tap) => (weights[i * taps + tap] = Math.round(share * scale)));
  }
  return { taps, firsts, weights };
}

/** Writes the row as a column of `to`, whose width is `stride`. */
function shrinkRow(row: Int32Array, { taps, firsts, weights }: Filter, to: Uint8ClampedArray, stride: number): void {
  for (let i = 0, tap = 0, out = 0; i < firsts.length; i++, out += 4 * stride) {
    let red = HALF;
    let green = HALF;
    let blue = HALF;
    let pixel = 0;
    for (let at = firsts[i]!, end = at + taps; at < end; at++, tap++) {
      pixel = row[at]!;
      const weight = weights[tap]!;
      red = (red + Math.imul(pixel & 255, weight)) | 0;
      green = (green + Math.imul((pixel >> 8) & 255, weight)) | 0;
      blue = (blue + Math.imul((pixel >> 16) & 255, weight)) | 0;
    }
    to[out] = red >> WEIGHT_BITS;
    to[out + 1] = green >> WEIGHT_BITS;
    to[out + 2] = blue >> WEIGHT_BITS;
    to[out + 3] = pixel >>> 24;
  }
}

/** Rows become columns, so the same pass serves both directions. */
function pass({ data, width, height }: Pixels, extent: number, count: number): Pixels {
  const filter = filterFor(width, extent, count);
  const turned = new Int32Array(count * height);
  for (let y = 0; y < height; y++)
    shrinkRow(data.subarray(y * width), filter, new Uint8ClampedArray(turned.buffer, 4 * y), height);
  return { data: turned, width: height, height: count };
}

/** Lanczos scaling of an opaque picture that fills `extent` of the pixels, which may end inside the last of them. */
export const shrink = (pixels: Pixels, extent: Size, { width, height }: Size): Pixels =>
  pass(pass(pixels, extent.width, width), extent.height, height);
