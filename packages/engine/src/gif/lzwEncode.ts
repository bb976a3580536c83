import { bitsAt, freshBytes, MAX_BITS, MAX_CODES, reusedBytes, type Allot } from './codes';

const SUB_BLOCK = 255;
const HASH_BITS = 15;
const PROBE_STEP = 4099;

/** For each hash of a key, the code of its string. 0 is empty. */
const codes = new Uint16Array(1 << HASH_BITS);

/** For each string, its key: the code that it grew from, which is the one to be written, and then 8 bits of index. */
const keys = new Int32Array(MAX_CODES + 1);

const writersRoom = reusedBytes();

export class BitWriter {
  private readonly view: DataView;
  private lastByte = 0;
  bit = 0;

  constructor(mostBytes: number) {
    this.view = new DataView(writersRoom(mostBytes + 16).buffer);
  }

  /** Up to 24 bits. */
  put(value: number, bits: number): void {
    const { bit } = this;
    const word = (this.lastByte & ((1 << (bit & 7)) - 1)) | (value << (bit & 7));
    this.view.setInt32(bit >> 3, word, true);
    this.lastByte = (word >>> (((bit & 7) + bits) & ~7)) & 255;
    this.bit = bit + bits;
  }

  copy(from: DataView, start: number, end: number): void {
    const { view } = this;
    const lead = Math.min(-this.bit & 7, end - start);
    this.put(bitsAt(from, start, lead), lead);
    let bit = start + lead;
    let at = this.bit >> 3;
    for (; bit + 24 <= end; bit += 24, at += 3) view.setInt32(at, bitsAt(from, bit, 24), true);
    this.bit += bit - start - lead;
    this.put(bitsAt(from, bit, end - bit), end - bit);
  }

  /** The bytes so far, which last until more is written. The writer then starts afresh. */
  take(): Uint8Array {
    const bytes = new Uint8Array(this.view.buffer, 0, Math.ceil(this.bit / 8));
    this.bit = 0;
    return bytes;
  }
}

/** How far the coding has come: the next index, and the number of the next string. */
type Progress = { at: number; next: number };

/** Adds strings until the table is full or the indices end, and has no branch for a dithered picture to surprise. */
function findStrings(indices: Uint8Array, progress: Progress): void {
  // The bundler makes a variable of every constant at the top, which would be loaded and checked at each step.
  const table = codes;
  const added = keys;
  let { at, next } = progress;
  let code = indices[at++]!;
  for (table.fill(0); at < indices.length && next < added.length; at++) {
    const index = indices[at]!;
    const key = (code << 8) | index;
    // Only the index is hashed, which need not wait for the step before.
    let slot = code ^ (Math.imul(index, 0x9e3779b1) >>> (32 - HASH_BITS));
    let found = table[slot]!;
    while (Math.imul(found, added[found]! ^ key) !== 0)
      found = table[(slot = (slot + PROBE_STEP) & ((1 << HASH_BITS) - 1))]!;
    const isNew = (found - 1) >> 31;
    table[slot] = found | (next & isNew);
    added[next] = key;
    next -= isNew;
    code = found | (index & isNew);
  }
  if (next < added.length) added[next++] = code << 8;
  else at--;
  progress.at = at;
  progress.next = next;
}

/** Writes the codes from which the strings from number `from` up to `to` grew, two at a time. */
function putStrings(writer: BitWriter, from: number, to: number, bits: number): void {
  const added = keys;
  for (; from + 1 < to; from += 2) writer.put((added[from]! >> 8) | ((added[from + 1]! >> 8) << bits), 2 * bits);
  if (from < to) writer.put(added[from]! >> 8, bits);
}

/** Codes `indices` with an empty table, and ends with the code `last`. */
export function putCodes(writer: BitWriter, indices: Uint8Array, rootBits: number, last: number): void {
  const clear = 1 << rootBits;
  let bits = rootBits + 1;
  for (const progress = { at: 0, next: 0 }; progress.at < indices.length;) {
    progress.next = clear + 2;
    findStrings(indices, progress);
    bits = rootBits + 1;
    for (let from = clear + 2; from < progress.next;) {
      putStrings(writer, from, (from = Math.min(progress.next, (1 << bits) + 1)), bits);
      if (from > 1 << bits && bits < MAX_BITS) bits++;
    }
    if (progress.at < indices.length) writer.put(clear, bits);
  }
  writer.put(last, bits);
}

/** One byte, then `body` in sub-blocks, then their terminator. */
export function toBlock(first: number, body: Uint8Array, room: Allot = freshBytes): Uint8Array {
  const block = room(2 + body.length + Math.ceil(body.length / SUB_BLOCK));
  // Moving bytes within one array is far quicker than taking a view of each part.
  const offset = block.length - 1 - body.length;
  block.set(body, offset);
  block[0] = first;
  block[block.length - 1] = 0;
  for (let from = offset, to = 1; from < block.length - 1; from += SUB_BLOCK, to += SUB_BLOCK + 1) {
    const length = Math.min(SUB_BLOCK, block.length - 1 - from);
    block[to] = length;
    block.copyWithin(to + 1, from, from + length);
  }
  return block;
}

/** The bits that hold any index into a palette of this many colours. */
export const indexBits = (colours: number): number => Math.max(1, Math.ceil(Math.log2(colours)));

/** The roots for indices that are all below `colours`. The format has none narrower than 2 bits. */
export const rootBitsFor = (colours: number): number => Math.max(2, indexBits(colours));

/** A frame's data, for indices that are all below `colours`. */
export function encodeLzw(indices: Uint8Array, colours: number, room?: Allot): Uint8Array {
  const rootBits = rootBitsFor(colours);
  const writer = new BitWriter(2 * indices.length);
  writer.put(1 << rootBits, rootBits + 1);
  putCodes(writer, indices, rootBits, (1 << rootBits) + 1);
  return toBlock(rootBits, writer.take(), room);
}
