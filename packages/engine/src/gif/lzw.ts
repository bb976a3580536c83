import { ProblemError } from '@video-stamp/model';
import {
  bitsAt,
  freshBytes,
  isStop,
  MAX_CODES,
  SLACK,
  spansOf,
  type Allot,
  type Coded,
  type Packed,
  type Run,
} from './codes';

/** `indices` are as many as the data held. `coded` is there if its codes give just as many as were asked for. */
export type Decoded = { indices: Uint8Array; coded?: Coded };

/**
 * A code's string is a run of what has been decoded already, so the table holds only its start. It ends with the first
 * index of the next string, or just before that if it is a root.
 */
const table = new Int32Array(MAX_CODES + 1);

/** Strings are written to `words` at `to`, until that reaches `end`. */
type Output = { words: DataView; to: number; end: number; clear: number };

function expand(view: DataView, bit: number, bits: number, from: number, most: number, output: Output): number {
  const { words, end, clear } = output;
  const strings = table;
  let { to } = output;
  let next = clear + 2 + from;
  for (const last = clear + 2 + most; next < last && to < end; next++, bit += bits) {
    const code = bitsAt(view, bit, bits);
    if (isStop(code, clear)) break;
    if (code >= next) throw new ProblemError('damaged-file');
    if (next < strings.length) strings[next] = to;
    const start = strings[code]!;
    const length = (strings[code + 1]! - start + ((clear - code) >>> 31)) | 0;
    words.setInt32(to, words.getInt32(start, true), true);
    for (let at = 4; at < length; at += 4) words.setInt32(to + at, words.getInt32(start + at, true), true);
    // The newest string may end in its own first index, which has only now been written.
    if (start + length > to) words.setUint8(to + length - 1, words.getUint8(to));
    to = (to + length) | 0;
  }
  output.to = to;
  return next - clear - 2;
}

/** Decodes up to `count` indices from a frame's data, or from the span of it that starts at bit `start`. */
export function decodeLzw(packed: Packed, count: number, start: number = 0, room: Allot = freshBytes): Decoded {
  const clear = 1 << packed.rootBits;
  // The single indices come before the picture, so that every code is copied alike, with no branch to guess wrong.
  const bytes = room(clear + count + MAX_CODES + SLACK);
  for (let code = 0; code <= clear; code++) bytes[code] = table[code] = code;
  const output = { words: new DataView(bytes.buffer), to: clear, end: clear + count, clear };
  const runs: Run[] = [];
  let done = 0;
  for (const span of spansOf(packed, start, (bit, bits, from, to) =>
    expand(packed.view, bit, bits, from, to, output),
  )) {
    runs.push({ span, from: done, to: (done = output.to - clear) });
    if (done >= count) break;
  }
  const indices = bytes.subarray(clear, clear + Math.min(done, count));
  return { indices, coded: done === count ? { packed, runs } : undefined };
}
