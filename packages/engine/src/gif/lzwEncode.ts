import { bitsAt, MAX_BITS, MAX_CODES, reusedBytes, type Packed, type Run } from './codes';
import type { Decoded } from './lzw';

const SUB_BLOCK = 255;
const HASH_BITS = 15;
const PROBE_STEP = 4099;

/** Each entry is a prefix's code, the index after it and the code of both, in 12, 8 and 12 bits. 0 is empty. */
const strings = new Int32Array(1 << HASH_BITS);

const writersRoom = reusedBytes();

export class BitWriter {
  private readonly view: DataView;
  bit = 0;

  constructor(mostBytes: number) {
    this.view = new DataView(writersRoom(mostBytes + 16).buffer);
    this.view.setUint8(0, 0);
  }

  /** Up to 24 bits. */
  put(value: number, bits: number): void {
    const at = this.bit >> 3;
    this.view.setInt32(at, this.view.getUint8(at) | (value << (this.bit & 7)), true);
    this.bit += bits;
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

  get bytes(): Uint8Array {
    return new Uint8Array(this.view.buffer, 0, Math.ceil(this.bit / 8));
  }
}

/** Codes `indices` with an empty table, and ends with the code `last`. */
export function putCodes(writer: BitWriter, indices: Uint8Array, rootBits: number, last: number): void {
  const clear = 1 << rootBits;
  let bits = rootBits + 1;
  let next = clear + 2;
  // The bundler makes a variable of every constant at the top, which would be loaded and checked at each step.
  const table = strings.fill(0);
  for (let from = 0; from < indices.length;) {
    let code = indices[from++]!;
    for (; from < indices.length; from++) {
      const key = (code << 8) | indices[from]!;
      // Only the index is hashed, which need not wait for the step before.
      let slot = code ^ (Math.imul(indices[from]!, 0x9e3779b1) >>> (32 - HASH_BITS));
      let entry = table[slot]!;
      while (entry !== 0 && entry >>> MAX_BITS !== key)
        entry = table[(slot = (slot + PROBE_STEP) & ((1 << HASH_BITS) - 1))]!;
      if (entry === 0) {
        if (next < MAX_CODES) table[slot] = (key << MAX_BITS) | next;
        break;
      }
      code = entry & (MAX_CODES - 1);
    }
    writer.put(code, bits);
    if (next === MAX_CODES) {
      writer.put(clear, bits);
      bits = rootBits + 1;
      next = clear + 2;
      table.fill(0);
    } else if (next++ === 1 << bits) bits++;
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

function isAlike(a: Uint8Array, b: Uint8Array, start: number, end: number): boolean {
  for (let at = start; at < end; at++) if (a[at] !== b[at]) return false;
  return true;
}

/** A frame's data, from pieces in order: indices to be coded, and runs of `source`'s codes to be copied. */
function joinLzw(pieces: (Uint8Array | Run)[], rootBits: number, source?: Packed): Uint8Array {
  const clear = 1 << rootBits;
  const mostBytes = pieces.map((piece) => 2 * ('span' in piece ? piece.span : piece).length + 2);
  const writer = new BitWriter(mostBytes.reduce((sum, bytes) => sum + bytes));
  writer.put(clear, rootBits + 1);
  pieces.forEach((piece, n) => {
    const last = n === pieces.length - 1 ? clear + 1 : clear;
    if (!('span' in piece)) return putCodes(writer, piece, rootBits, last);
    writer.copy(source!.view, piece.span.start, piece.span.end);
    writer.put(last, piece.span.endBits);
  });
  return toBlock(rootBits, writer.bytes);
}

/**
 * A frame's data, for indices that are all below `colours`. Wherever they are `source`'s for a whole run, its codes
 * are copied, so a stamp costs only the rows that it lies on.
 */
export function encodeLzw(indices: Uint8Array, colours: number, source?: Decoded): Uint8Array {
  const leastBits = Math.max(2, indexBits(colours));
  if (!source || source.packed.rootBits < leastBits || source.packed.rootBits > 8) return joinLzw([indices], leastBits);
  const pieces: (Uint8Array | Run)[] = [];
  let done = 0;
  for (const run of source.runs) {
    if (!isAlike(indices, source.indices, run.from, run.to)) continue;
    if (done < run.from) pieces.push(indices.subarray(done, run.from));
    pieces.push(run);
    done = run.to;
  }
  if (done < indices.length) pieces.push(indices.subarray(done));
  return joinLzw(pieces, source.packed.rootBits, source.packed);
}
