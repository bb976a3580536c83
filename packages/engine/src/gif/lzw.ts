import { ProblemError } from '@video-stamp/model';

export const MAX_BITS = 12;
export const MAX_CODES = 1 << MAX_BITS;
export const SUB_BLOCK = 255;

/** Bytes are read and copied a word at a time, which may reach this far past the last. */
const SLACK = 8;

/** A place just after a clear code, from where the codes depend on nothing before. */
export type Restart = { pixel: number; bit: number };

/** `indices` are as many as the data held. `packed` is the data without its sub-blocks. */
export type Decoded = { indices: Uint8Array; rootBits: number; packed: DataView; restarts: Restart[] };

/** A code's string is a run of what has been decoded already, so the table holds only where that run is. */
const starts = new Int32Array(MAX_CODES);
const lengths = new Int32Array(MAX_CODES);

function joinSubBlocks(data: Uint8Array): DataView {
  const packed = new Uint8Array(data.length + SLACK);
  let to = 0;
  for (let at = 1; data[at]; to += data[at]!, at += data[at]! + 1)
    packed.set(data.subarray(at + 1, at + 1 + data[at]!), to);
  return new DataView(packed.buffer, 0, to + SLACK);
}

/** Decodes up to `count` indices from a frame's data. */
export function decodeLzw(data: Uint8Array, count: number): Decoded {
  const rootBits = data[0]!;
  if (rootBits < 1 || rootBits >= MAX_BITS) throw new ProblemError('damaged-file');
  const clear = 1 << rootBits;
  const packed = joinSubBlocks(data);
  const lastBit = 8 * (packed.byteLength - SLACK);
  // The single indices come before the picture, so that every code is copied alike, with no branch to guess wrong.
  const bytes = new Uint8Array(clear + count + MAX_CODES + SLACK);
  const words = new DataView(bytes.buffer);
  for (let code = 0; code < clear; code++) bytes[code] = starts[code] = code;
  lengths.fill(1, 0, clear);
  const restarts: Restart[] = [];
  let bits = rootBits + 1;
  let next = clear + 2;
  let bit = 0;
  let to = clear;
  let length = 0;
  while (to < clear + count && bit + bits <= lastBit) {
    const code = (packed.getInt32(bit >> 3, true) >> (bit & 7)) & ((1 << bits) - 1);
    bit += bits;
    if (code === clear + 1) break;
    if (code === clear) {
      if (restarts.at(-1)?.pixel === to - clear) restarts.pop();
      restarts.push({ pixel: to - clear, bit });
      bits = rootBits + 1;
      next = clear + 2;
      length = 0;
      continue;
    }
    if (length > 0 && next < MAX_CODES) {
      starts[next] = to - length;
      lengths[next++] = length + 1;
      if (next >= 1 << bits && bits < MAX_BITS) bits++;
    }
    if (code >= next) throw new ProblemError('damaged-file');
    const from = starts[code]!;
    length = lengths[code]!;
    words.setInt32(to, words.getInt32(from, true), true);
    for (let at = 4; at < length; at += 4) words.setInt32(to + at, words.getInt32(from + at, true), true);
    // The newest string may end in its own first index, which has only now been written.
    if (from + length > to) bytes[to + length - 1] = bytes[to]!;
    to += length;
  }
  return { indices: bytes.subarray(clear, Math.min(to, clear + count)), rootBits, packed, restarts };
}
