import { bitsAt, MAX_BITS, MAX_CODES, reusedBytes } from './codes';

const SUB_BLOCK = 255;
const HASH_BITS = 15;
const PROBE_STEP = 4099;

/** Each entry is a prefix's code, the index after it and the code of both, in 12, 8 and 12 bits. 0 is empty. */
const strings = new Int32Array(1 << HASH_BITS);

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

/**
 * Codes `indices` from `from` on in codes of one width, while the string that each adds to the table is numbered from
 * `next` up to `end`. Answers with where it stopped.
 */
function putStrings(
  writer: BitWriter,
  indices: Uint8Array,
  from: number,
  bits: number,
  next: number,
  end: number,
): number {
  // The bundler makes a variable of every constant at the top, which would be loaded and checked at each step.
  const table = strings;
  for (; next < end && from < indices.length; next++) {
    let code = indices[from++]!;
    for (; from < indices.length; from++) {
      const key = (code << 8) | indices[from]!;
      // Only the index is hashed, which need not wait for the step before.
      let slot = code ^ (Math.imul(indices[from]!, 0x9e3779b1) >>> (32 - HASH_BITS));
      let entry = table[slot]!;
      while (entry !== 0 && entry >>> MAX_BITS !== key)
        entry = table[(slot = (slot + PROBE_STEP) & ((1 << HASH_BITS) - 1))]!;
      if (entry === 0) {
        table[slot] = (key << MAX_BITS) | next;
        break;
      }
      code = entry & (MAX_CODES - 1);
    }
    writer.put(code, bits);
  }
  return from;
}

/**
 * Codes `indices` with an empty table, and ends with the code `last`. The hot loop is apart, because V8 may compile a
 * function in the middle of its first long loop, and then leaves that code each time it comes to the lines after it.
 */
export function putCodes(writer: BitWriter, indices: Uint8Array, rootBits: number, last: number): void {
  const clear = 1 << rootBits;
  let [bits, next] = [rootBits + 1, clear + 2];
  strings.fill(0);
  for (let from = 0; from < indices.length;) {
    const { bit } = writer;
    from = putStrings(writer, indices, from, bits, next, (1 << bits) + 1);
    next += (writer.bit - bit) / bits;
    if (next > MAX_CODES) {
      writer.put(clear, bits);
      [bits, next] = [rootBits + 1, clear + 2];
      strings.fill(0);
    } else if (next > 1 << bits) bits++;
  }
  writer.put(last, bits);
}

/** One byte, then `body` in sub-blocks, then their terminator. */
export function toBlock(first: number, body: Uint8Array): Uint8Array {
  const block = new Uint8Array(2 + body.length + Math.ceil(body.length / SUB_BLOCK));
  // Moving bytes within one array is far quicker than taking a view of each part.
  const offset = block.length - 1 - body.length;
  block.set(body, offset);
  block[0] = first;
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
export function encodeLzw(indices: Uint8Array, colours: number): Uint8Array {
  const rootBits = rootBitsFor(colours);
  const writer = new BitWriter(2 * indices.length);
  writer.put(1 << rootBits, rootBits + 1);
  putCodes(writer, indices, rootBits, (1 << rootBits) + 1);
  return toBlock(rootBits, writer.take());
}
