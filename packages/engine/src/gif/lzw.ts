import { ProblemError } from '@video-stamp/model';

const MAX_BITS = 12;
const MAX_CODES = 1 << MAX_BITS;
const SUB_BLOCK = 255;

/** A code's string is a run of what has been decoded already, so the table holds only where that run is. */
const starts = new Int32Array(MAX_CODES);
const lengths = new Int32Array(MAX_CODES);

/** Fills `indices` from a frame's data, and answers with how many of them the data held. */
export function decodeLzw(data: Uint8Array, indices: Uint8Array): number {
  const rootBits = data[0]!;
  if (rootBits < 1 || rootBits >= MAX_BITS) throw new ProblemError('damaged-file');
  const [clear, count] = [1 << rootBits, indices.length];
  let bits = rootBits + 1;
  let next = clear + 2;
  let held = 0;
  let heldBits = 0;
  let from = 1;
  let blockEnd = 1;
  let to = 0;
  let lastLength = 0;
  while (to < count) {
    while (heldBits < bits) {
      if (from === blockEnd) {
        if (!data[from]) return to;
        blockEnd = from + 1 + data[from++]!;
      }
      held |= data[from++]! << heldBits;
      heldBits += 8;
    }
    const code = held & ((1 << bits) - 1);
    held >>= bits;
    heldBits -= bits;
    if (code === clear + 1) break;
    if (code === clear) {
      bits = rootBits + 1;
      next = clear + 2;
      lastLength = 0;
      continue;
    }
    if (lastLength > 0 && next < MAX_CODES) {
      starts[next] = to - lastLength;
      lengths[next++] = lastLength + 1;
      if (next >= 1 << bits && bits < MAX_BITS) bits++;
    }
    if (code < clear) {
      indices[to++] = code;
      lastLength = 1;
    } else {
      if (code >= next) throw new ProblemError('damaged-file');
      lastLength = lengths[code]!;
      const end = Math.min(count, to + lastLength);
      for (let at = starts[code]!; to < end;) indices[to++] = indices[at++]!;
    }
  }
  return to;
}

const HASH_BITS = 14;

/** Each entry is a prefix's code, the index after it and the code of both, in 12, 8 and 12 bits. 0 is empty. */
const table = new Int32Array(1 << HASH_BITS);

function packCodes(indices: Uint8Array, rootBits: number): Uint8Array {
  const clear = 1 << rootBits;
  const packed = new Uint8Array(Math.ceil(indices.length * 1.51) + 8);
  let bits = rootBits + 1;
  let next = clear + 2;
  let held = clear;
  let heldBits = bits;
  let to = 0;
  table.fill(0);
  for (let from = 0; from < indices.length;) {
    let code = indices[from++]!;
    for (; from < indices.length; from++) {
      const key = (code << 8) | indices[from]!;
      let slot = Math.imul(key, 0x9e3779b1) >>> (32 - HASH_BITS);
      let entry = table[slot]!;
      while (entry !== 0 && entry >>> MAX_BITS !== key) entry = table[(slot = (slot + 1) & ((1 << HASH_BITS) - 1))]!;
      if (entry === 0) {
        if (next < MAX_CODES) table[slot] = (key << MAX_BITS) | next;
        break;
      }
      code = entry & (MAX_CODES - 1);
    }
    held |= code << heldBits;
    heldBits += bits;
    if (next === MAX_CODES) {
      held |= clear << heldBits;
      heldBits += bits;
      bits = rootBits + 1;
      next = clear + 2;
      table.fill(0);
    } else if (next++ === 1 << bits) bits++;
    for (; heldBits >= 8; heldBits -= 8, held >>>= 8) packed[to++] = held;
  }
  held |= (clear + 1) << heldBits;
  for (heldBits += bits; heldBits > 0; heldBits -= 8, held >>>= 8) packed[to++] = held;
  return packed.subarray(0, to);
}

/** One byte, then `body` in sub-blocks, then their terminator. */
export function toBlock(first: number, body: Uint8Array): Uint8Array {
  const block = new Uint8Array(2 + body.length + Math.ceil(body.length / SUB_BLOCK));
  block[0] = first;
  for (let from = 0, to = 1; from < body.length; from += SUB_BLOCK, to += SUB_BLOCK + 1) {
    const part = body.subarray(from, from + SUB_BLOCK);
    block[to] = part.length;
    block.set(part, to + 1);
  }
  return block;
}

/** The bits that hold any index into a palette of this many colours. */
export const indexBits = (colours: number): number => Math.max(1, Math.ceil(Math.log2(colours)));

/** A frame's data, for indices that are all below `colours`. */
export function encodeLzw(indices: Uint8Array, colours: number): Uint8Array {
  const rootBits = Math.max(2, indexBits(colours));
  return toBlock(rootBits, packCodes(indices, rootBits));
}
