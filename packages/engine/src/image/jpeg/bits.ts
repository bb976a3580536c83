import type { Bytes } from '../../context';
import { isRestart, MARKER } from './segments';

/** More than the longest block, so that bounds are checked once for a block and not for each symbol. */
const BLOCK_ROOM = 512;

/** A scan without its stuffed zeros and markers. `ends` has the bit at which each restart interval ends. */
export type ScanBits = { view: DataView; ends: number[] };

/** Stops at a restart marker that is not the one due. */
export function unstuff(coded: Bytes): ScanBits {
  const plain = new Uint8Array(coded.length + BLOCK_ROOM);
  plain.set(coded);
  const ends: number[] = [];
  let length = 0;
  for (let from = 0; from < coded.length;) {
    const found = coded.indexOf(0xff, from);
    const at = found < 0 ? coded.length : found;
    const next = coded[at + 1] ?? 0xff;
    const end = next === 0 ? at + 1 : at;
    plain.copyWithin(length, from, end);
    length += end - from;
    from = next === 0xff ? at + 1 : at + 2;
    if (!isRestart(next)) continue;
    if (next !== MARKER.firstRestart + (ends.length % 8)) break;
    ends.push(8 * length);
  }
  ends.push(8 * length);
  return { view: new DataView(plain.buffer), ends };
}

/** The bits from this one on, at the top of a word. At least 25 are real. */
export const peek = (view: DataView, at: number): number => view.getInt32(at >>> 3) << (at & 7);

/** The value of `length` bits, 1 or more, at the top of a word. One that starts with 0 is negative. */
export const valueOf = (bits: number, length: number): number =>
  ((bits >>> (32 - length)) - (~(bits >> 31) & ((1 << length) - 1))) | 0;

const MOST_AT_ONCE = 24;

export class BitWriter {
  private view: DataView<ArrayBuffer>;
  private at = 0;
  /** The bits of the byte that is not full yet, and their number. */
  private pending = 0;
  private count = 0;

  constructor(expectedBytes: number) {
    this.view = new DataView(new ArrayBuffer(Math.ceil(expectedBytes)));
  }

  makeRoom(blocks: number): void {
    const needed = this.at + (blocks + 1) * BLOCK_ROOM;
    if (needed <= this.view.byteLength) return;
    const larger = new Uint8Array(Math.ceil(1.5 * needed));
    larger.set(new Uint8Array(this.view.buffer));
    this.view = new DataView(larger.buffer);
  }

  put(bits: number, length: number): void {
    const word = (this.pending << length) | bits;
    const count = this.count + length;
    this.view.setInt32(this.at, word << (32 - count));
    this.at += count >> 3;
    this.count = count & 7;
    this.pending = word & 0x7f;
  }

  /** A value's symbol, and then its bits. `codes` is from `codesBySymbol`. */
  putValue(codes: Int32Array, zeros: number, value: number): void {
    const sign = value >> 31;
    const length = 32 - Math.clz32((value ^ sign) - sign);
    const code = codes[(zeros << 4) | length]!;
    const bits = (value + sign) & ((1 << length) - 1);
    if ((code & 31) + length <= MOST_AT_ONCE) return this.put(((code >> 5) << length) | bits, (code & 31) + length);
    this.put(code >> 5, code & 31);
    this.put(bits, length);
  }

  copy(source: DataView, start: number, length: number): void {
    for (let done = 0; done < length; done += MOST_AT_ONCE) {
      const count = Math.min(MOST_AT_ONCE, length - done);
      this.put(peek(source, start + done) >>> (32 - count), count);
    }
  }

  /** What was written, filled up to a byte with ones, and with a zero stuffed after each 0xff. */
  finish(): Bytes {
    if (this.count > 0) this.put(0xff >> this.count, 8 - this.count);
    const plain = new Uint8Array(this.view.buffer, 0, this.at);
    const cuts = [0];
    for (let at = plain.indexOf(0xff); at >= 0; at = plain.indexOf(0xff, at + 1)) cuts.push(at + 1);
    const coded = new Uint8Array(plain.length + cuts.length - 1);
    cuts.forEach((from, i) => coded.set(plain.subarray(from, cuts[i + 1]), from + i));
    return coded;
  }
}
