import { MAX_BITS, MAX_CODES, SUB_BLOCK, type Decoded } from './lzw';

const HASH_BITS = 14;

/** Each entry is a prefix's code, the index after it and the code of both, in 12, 8 and 12 bits. 0 is empty. */
const table = new Int32Array(1 << HASH_BITS);

class BitWriter {
  private readonly view: DataView;
  private bit = 0;

  constructor(mostBytes: number) {
    this.view = new DataView(new ArrayBuffer(mostBytes + 16));
  }

  /** Up to 24 bits. */
  put(value: number, bits: number): void {
    const at = this.bit >> 3;
    this.view.setInt32(at, this.view.getUint8(at) | (value << (this.bit & 7)), true);
    this.bit += bits;
  }

  copy(from: DataView, start: number, end: number): void {
    for (let bit = start; bit < end; bit += 24) {
      const bits = Math.min(24, end - bit);
      this.put((from.getInt32(bit >> 3, true) >> (bit & 7)) & ((1 << bits) - 1), bits);
    }
  }

  get bytes(): Uint8Array {
    return new Uint8Array(this.view.buffer, 0, Math.ceil(this.bit / 8));
  }
}

/** Codes `indices` with an empty table, and ends with the code `last`. */
function putCodes(writer: BitWriter, indices: Uint8Array, rootBits: number, last: number): void {
  const clear = 1 << rootBits;
  let bits = rootBits + 1;
  let next = clear + 2;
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

function isAlike(a: Uint8Array, b: Uint8Array, start: number, end: number): boolean {
  for (let at = start; at < end; at++) if (a[at] !== b[at]) return false;
  return true;
}

/**
 * A frame's data, for indices that are all below `colours`. Wherever they are `source`'s from one restart to the next,
 * its codes are copied, so a stamp costs only the rows that it lies on.
 */
export function encodeLzw(indices: Uint8Array, colours: number, source?: Decoded): Uint8Array {
  const leastBits = Math.max(2, indexBits(colours));
  const model = source && source.rootBits >= leastBits && source.rootBits <= 8 ? source : undefined;
  const rootBits = model?.rootBits ?? leastBits;
  const clear = 1 << rootBits;
  const writer = new BitWriter(
    2 * indices.length + (model?.packed.byteLength ?? 0) + 2 * (model?.restarts.length ?? 0),
  );
  writer.put(clear, rootBits + 1);
  let done = 0;
  model?.restarts.forEach((start, n) => {
    const end = model.restarts[n + 1];
    if (!end || !isAlike(indices, model.indices, start.pixel, end.pixel)) return;
    if (done < start.pixel) putCodes(writer, indices.subarray(done, start.pixel), rootBits, clear);
    writer.copy(model.packed, start.bit, end.bit);
    done = end.pixel;
  });
  putCodes(writer, indices.subarray(done), rootBits, clear + 1);
  return toBlock(rootBits, writer.bytes);
}
