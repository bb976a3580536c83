import { ProblemError } from '@video-stamp/model';
import { MAX_CODES, SLACK, spansOf, type Packed, type Run } from './codes';

/** `indices` are as many as the data held. `runs` are those that were decoded whole. */
export type Decoded = { indices: Uint8Array; packed: Packed; runs: Run[] };

/** A code's string is a run of what has been decoded already, so the table holds only where that run is. */
const starts = new Int32Array(MAX_CODES);
const lengths = new Int32Array(MAX_CODES);

/** Writes the strings of `count` codes from `to` on, and answers with their end, which is past `end` if any is left out. */
function expand(codes: Uint16Array, count: number, clear: number, words: DataView, to: number, end: number): number {
  for (let n = 0, next = clear + 2; n < count; n++, next++) {
    if (to >= end) return end + 1;
    const code = codes[n]!;
    if (code >= next) throw new ProblemError('damaged-file');
    const from = starts[code]!;
    const length = lengths[code]!;
    words.setInt32(to, words.getInt32(from, true), true);
    for (let at = 4; at < length; at += 4) words.setInt32(to + at, words.getInt32(from + at, true), true);
    // The newest string may end in its own first index, which has only now been written.
    if (from + length > to) words.setUint8(to + length - 1, words.getUint8(to));
    if (next < MAX_CODES) {
      starts[next] = to;
      lengths[next] = length + 1;
    }
    to += length;
  }
  return to;
}

/** Decodes up to `count` indices from a frame's data, or from the span of it that starts at bit `start`. */
export function decodeLzw(packed: Packed, count: number, start: number = 0): Decoded {
  const clear = 1 << packed.rootBits;
  // The single indices come before the picture, so that every code is copied alike, with no branch to guess wrong.
  const bytes = new Uint8Array(clear + count + MAX_CODES + SLACK);
  const words = new DataView(bytes.buffer);
  for (let code = 0; code < clear; code++) bytes[code] = starts[code] = code;
  lengths.fill(1, 0, clear);
  const runs: Run[] = [];
  let to = 0;
  for (const { span, codes } of spansOf(packed, start)) {
    const from = to;
    to = expand(codes, span.length, clear, words, clear + from, clear + count) - clear;
    if (to <= count) runs.push({ span, from, to });
    if (to >= count) break;
  }
  return { indices: bytes.subarray(clear, clear + Math.min(to, count)), packed, runs };
}
