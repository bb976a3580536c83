import type { Axes } from '../../orientation';
import { tokenOf, valueOfToken } from '../bits';
import { END_OF_BLOCK, QUICK_BITS, type SymbolTable } from '../huffman';
import type { BlockInk } from './BlockInk';
import { scaled, toCoefficients, toSamples, TRANSPOSED, ZIGZAG } from './dct';

/** One block at a time on its way from the source's codes to the export's. It is set upright as it is read. */
export class Block {
  /** The AC coefficients as tokens, and a bit for each one that is not zero. The other tokens are stale. */
  readonly tokens = new Int32Array(64);
  readonly used = new Int32Array(2);
  private readonly coefficients = new Int32Array(64);
  private readonly samples = new Float64Array(64);
  /** For each stored coefficient, its upright place. The sign bit is set if it changes sign. */
  private readonly moves: Int32Array;

  constructor({ swaps, mirrorsX, mirrorsY }: Axes) {
    // A mirror turns over the waves that are not symmetric.
    const turnsOver = (place: number): number => ((mirrorsX ? place : 0) ^ (mirrorsY ? place >> 3 : 0)) & 1;
    this.moves = Int32Array.from(ZIGZAG, (place, i) => (turnsOver(place) << 31) | (swaps ? TRANSPOSED[i]! : i));
  }

  /** The codes must have passed a `ScanWalker`. `scales` are from `scalesOf`. */
  read(view: DataView, at: number, { quick, full }: SymbolTable, scales: Int32Array | null): void {
    const { tokens, moves } = this;
    let low = 0;
    let high = 0;
    for (let i = 1; i < 64; i++) {
      // This is `lookUp` of `peek`. V8 does not always inline them, and a call puts each word on the heap.
      const bits = view.getInt32(at >>> 3) << (at & 7);
      const entry = quick[bits >>> (32 - QUICK_BITS)]! || full[bits >>> 16]!;
      if ((entry & 0xff) === END_OF_BLOCK) break;
      const length = entry & 15;
      const skipped = entry >> 8;
      const value = skipped < 16 ? bits << skipped : view.getInt32((at + skipped) >>> 3) << ((at + skipped) & 7);
      at += skipped + length;
      i += (entry >> 4) & 15;
      if (length === 0) continue;
      const move = moves[i]!;
      // A value's negative has the opposite bits.
      let token = (length << 16) | ((value ^ (move >> 31)) >>> (32 - length));
      let isUsed = 1;
      if (scales !== null) {
        const sign = ~value >> 31;
        const height = scaled((value ^ sign) >>> (32 - length), scales[move & 63]!);
        const newLength = 32 - Math.clz32(height);
        token = (newLength << 16) | ((height ^ sign ^ (move >> 31)) & ((1 << newLength) - 1));
        isUsed = (0 - height) >>> 31;
      }
      tokens[move & 63] = token;
      const isHigh = (move >> 5) & 1;
      low |= (isUsed & ~isHigh) << move;
      high |= (isUsed & isHigh) << move;
    }
    this.used[0] = low;
    this.used[1] = high;
  }

  /** Gives the new DC. */
  blend(dc: number, ink: BlockInk, steps: Uint8Array): number {
    const { coefficients, samples, tokens, used } = this;
    coefficients[0] = dc;
    for (let i = 1; i < 64; i++) coefficients[i] = (used[i >> 5]! >> i) & 1 ? valueOfToken(tokens[i]!) : 0;
    toSamples(coefficients, steps, samples);
    ink.layOn(samples);
    toCoefficients(samples, steps, coefficients);
    return this.set(coefficients);
  }

  /** Takes the AC coefficients, and gives the DC. */
  set(coefficients: Int32Array): number {
    const { tokens, used } = this;
    used.fill(0);
    for (let i = 1; i < 64; i++) {
      if (coefficients[i] === 0) continue;
      tokens[i] = tokenOf(coefficients[i]!);
      used[i >> 5]! |= 1 << i;
    }
    return coefficients[0]!;
  }
}
