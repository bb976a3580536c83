import type { Size } from '@video-stamp/model';

/** Pixels of four bytes each, row by row. */
export type Pixels = Size & { data: Int32Array<ArrayBuffer> };

const LOBES = 3;
/** Two channels are summed in the halves of one word, which leaves this many bits for a weight. */
const WEIGHT_BITS = 7;
const HALVES = 0x00ff00ff;
/** Keeps a sum above zero where the filter undershoots. */
const BIAS = 128;
const START = (BIAS + 0.5) * (1 << WEIGHT_BITS) * 0x10001;
const LEVELS = Uint8ClampedArray.from({ length: 1 << (16 - WEIGHT_BITS) }, (_, i) => i - BIAS);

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
    // Rounding the running sum makes the weights add up exactly.
    let sum = 0;
    shares.forEach((share, tap) => (weights[i * taps + tap] = -Math.round(sum) + Math.round((sum += share * scale))));
  }
  return { taps, firsts, weights };
}

const pixelOf = (even: number, odd: number): number =>
  LEVELS[(even & 0xffff) >> WEIGHT_BITS]! |
  (LEVELS[(odd & 0xffff) >> WEIGHT_BITS]! << 8) |
  (LEVELS[even >>> (16 + WEIGHT_BITS)]! << 16) |
  (LEVELS[odd >>> (16 + WEIGHT_BITS)]! << 24);

/** Writes rows `y` and `z` as columns of `to`. Two at once share the cost of the short inner loop. */
function shrinkRows({ data, width, height }: Pixels, y: number, z: number, filter: Filter, to: Int32Array): void {
  const { taps, firsts, weights } = filter;
  const apart = (z - y) * width;
  for (let i = 0, tap = 0; i < firsts.length; i++) {
    let even = START | 0;
    let odd = START | 0;
    let nextEven = START | 0;
    let nextOdd = START | 0;
    for (let at = y * width + firsts[i]!, end = at + taps; at < end; at++, tap++) {
      const weight = weights[tap]!;
      const pixel = data[at]!;
      const next = data[at + apart]!;
      even = (even + Math.imul(pixel & HALVES, weight)) | 0;
      odd = (odd + Math.imul((pixel >> 8) & HALVES, weight)) | 0;
      nextEven = (nextEven + Math.imul(next & HALVES, weight)) | 0;
      nextOdd = (nextOdd + Math.imul((next >> 8) & HALVES, weight)) | 0;
    }
    to[i * height + y] = pixelOf(even, odd);
    to[i * height + z] = pixelOf(nextEven, nextOdd);
  }
}

/** Rows become columns, so the same pass serves both directions. */
function pass(pixels: Pixels, extent: number, count: number, room: Pixels['data']): Pixels {
  const { width, height } = pixels;
  const filter = filterFor(width, extent, count);
  const data = room.subarray(0, count * height);
  for (let y = 0; y < height; y += 2) shrinkRows(pixels, y, Math.min(y + 1, height - 1), filter, data);
  return { data, width: height, height: count };
}

/** Used again for the next slide, since a browser is slow to give back the memory of large buffers. */
let spare: WeakRef<Pixels['data']> | undefined;

/**
 * Lanczos scaling of an opaque picture that fills `extent` of the pixels, which may end inside the last of them. The
 * result takes the place of those pixels.
 */
export function shrink(pixels: Pixels, extent: Size, { width, height }: Size): Pixels {
  let room = spare?.deref();
  if (!room || room.length < width * pixels.height) spare = new WeakRef((room = new Int32Array(width * pixels.height)));
  return pass(pass(pixels, extent.width, width, room), extent.height, height, pixels.data);
}
