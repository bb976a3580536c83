import type { Bytes } from '../../../context';
import { BLOCK_ROOM, peek } from '../bits';
import { END_OF_BLOCK, SIXTEEN_ZEROS } from '../huffman';
import { nextFull } from '../segments';

/** With the bits of a byte that is not full yet, this many fit in a word. */
const MOST_AT_ONCE = 24;

/** A thread writes one scan at a time, so each writer takes over the room of the one before. */
let room = new DataView(new ArrayBuffer(0));

/** Writes a scan. Tables of `codes` are from `codesBySymbol`, and tokens from `tokenOf`. */
export class BitWriter {
  private view = room;
  private at = 0;
  /** The last bits written, and how many of them are in a byte that is not full yet. */
  private pending = 0;
  private count = 0;

  makeRoom(blocks: number): void {
    const needed = this.at + (blocks + 1) * BLOCK_ROOM;
    if (needed <= this.view.byteLength) return;
    const larger = new Uint8Array(Math.ceil(1.5 * needed));
    larger.set(new Uint8Array(this.view.buffer, 0, this.at));
    this.view = room = new DataView(larger.buffer);
  }

  putToken(codes: Int32Array, zeros: number, token: number): void {
    const code = codes[(zeros << 4) | (token >> 16)]!;
    this.put(code >> 5, code & 31);
    this.put(token & 0xffff, token >> 16);
  }

  /** Whether `putToken` would write just the source's bits from `start` to `end`. */
  static isToken(codes: Int32Array, token: number, source: DataView, start: number, end: number): boolean {
    const code = codes[token >> 16]!;
    const length = (code & 31) + (token >> 16);
    if (length !== end - start || length > MOST_AT_ONCE) return false;
    return peek(source, start) >>> (32 - length) === (((code >> 5) << (token >> 16)) | (token & 0xffff));
  }

  /** A block's AC tokens. `used` has a bit for each one that is not zero; the others are not looked at. */
  putAc(codes: Int32Array, tokens: Int32Array, used: Int32Array): void {
    const { view } = this;
    // This runs for each coefficient of a turned photo, so the state is kept in registers.
    let { at, pending, count } = this;
    let last = 0;
    for (let half = 0; half < 2; half++) {
      for (let left = used[half]!; left !== 0; left &= (left - 1) | 0) {
        const i = (half << 5) | (31 ^ Math.clz32(left & (~left + 1)));
        let zeros = (i - last - 1) | 0;
        last = i;
        const token = tokens[i]!;
        const code = codes[((zeros & 15) << 4) | (token >> 16)]!;
        const length = ((code & 31) + (token >> 16)) | 0;
        if (zeros > 15 || length > MOST_AT_ONCE) {
          this.moveTo(at, pending, count);
          for (; zeros > 15; zeros -= 16) this.putToken(codes, SIXTEEN_ZEROS >> 4, 0);
          this.putToken(codes, zeros, token);
          ({ at, pending, count } = this);
          continue;
        }
        pending = (pending << length) | ((code >> 5) << (token >> 16)) | (token & 0xffff);
        count = (count + length) | 0;
        view.setInt32(at, pending << (32 - count));
        at = (at + (count >> 3)) | 0;
        count &= 7;
      }
    }
    this.moveTo(at, pending, count);
    if (last < 63) this.putToken(codes, 0, END_OF_BLOCK);
  }

  copy(source: DataView, start: number, length: number): void {
    const { view, count } = this;
    let { at, pending } = this;
    const end = start + length;
    for (; start + MOST_AT_ONCE < end; start += MOST_AT_ONCE, at += MOST_AT_ONCE / 8) {
      pending = (pending << MOST_AT_ONCE) | (peek(source, start) >>> (32 - MOST_AT_ONCE));
      view.setInt32(at, pending << (32 - MOST_AT_ONCE - count));
    }
    this.moveTo(at, pending, count);
    this.put(peek(source, start) >>> (32 - (end - start)), end - start);
  }

  /** Fills the last byte up with ones. */
  end(): void {
    if (this.count > 0) this.put(0xff >> this.count, 8 - this.count);
  }

  /** The full bytes that were written since the last time, with a zero stuffed after each 0xff. */
  take(): Bytes {
    const plain = new DataView(this.view.buffer, 0, this.at);
    const cuts = [0];
    for (let at = nextFull(plain, 0); at < this.at; at = nextFull(plain, at + 1)) cuts.push(at + 1);
    const stuffed = new Uint8Array(this.at + cuts.length - 1);
    stuffed.set(new Uint8Array(plain.buffer, 0, this.at));
    for (let i = cuts.length - 1; i > 0; i--) {
      stuffed.copyWithin(cuts[i]! + i, cuts[i]!, cuts[i + 1] ?? this.at);
      stuffed[cuts[i]! + i - 1] = 0;
    }
    this.at = 0;
    return stuffed;
  }

  private put(bits: number, length: number): void {
    const word = (this.pending << length) | bits;
    const count = this.count + length;
    this.view.setInt32(this.at, word << (32 - count));
    this.moveTo(this.at + (count >> 3), word, count & 7);
  }

  private moveTo(at: number, pending: number, count: number): void {
    this.at = at;
    this.pending = pending & 0x7f;
    this.count = count;
  }
}
