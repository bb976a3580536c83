import type { Size } from '@video-stamp/model';
import type { Plane } from '../../pixels/plane';

const EVEN_BYTES = 0x00ff00ff;
/** Sixteen bits hold the sum of this many bytes. */
const ROWS_AT_ONCE = 256;

/** Adds four bytes at a time: each entry of `pairs` holds two sums. Answers with the total of those bytes. */
function addWords(pairs: Int32Array, view: DataView, start: number): number {
  let total = 0;
  for (let i = 0, at = start; i < pairs.length; i += 2, at += 4) {
    const word = view.getInt32(at, true);
    const even = word & EVEN_BYTES;
    const odd = (word >> 8) & EVEN_BYTES;
    pairs[i]! += even;
    pairs[i + 1]! += odd;
    total += ((even + odd) & 0xffff) + ((even + odd) >> 16);
  }
  return total;
}

/** The sum of each column of a plane. A row's sum includes any other plane's bytes that lie among its own. */
export function sumsOf(
  data: Uint8Array,
  { offset, stride, step }: Plane,
  { width, height }: Size,
): { columns: Int32Array; rows: Int32Array } {
  const view = new DataView(data.buffer, data.byteOffset, data.length);
  const [bytes, rows] = [new Int32Array((width - 1) * step + 1), new Int32Array(height)];
  const inWords = bytes.length & ~3;
  const pairs = new Int32Array(inWords / 2);
  for (let row = 0, start = offset; row < height; row++, start += stride) {
    rows[row] = addWords(pairs, view, start);
    for (let x = inWords; x < bytes.length; x++) {
      bytes[x]! += data[start + x]!;
      rows[row]! += data[start + x]!;
    }
    if ((row + 1) % ROWS_AT_ONCE > 0 && row + 1 < height) continue;
    for (let x = 0; x < inWords; x++) bytes[x]! += (pairs[2 * (x >> 2) + (x & 1)]! >>> (8 * (x & 2))) & 0xffff;
    pairs.fill(0);
  }
  return { columns: step === 1 ? bytes : bytes.filter((_, x) => x % step === 0), rows };
}
