import type { Axes } from '../../orientation';
import { peek, valueOf, type BitWriter } from '../bits';
import { END_OF_BLOCK, lookUp, SIXTEEN_ZEROS, type SymbolTable } from '../huffman';
import { toCoefficients, toSamples, ZIGZAG } from './dct';
import type { BlockInk } from './ink';
import { TRANSPOSED } from './layout';

/** One block at a time on its way from the source's codes to the export's. It is set upright as it is read. */
export class Block {
  /** All zero between a `writeAc` and the next `read`. */
  readonly coefficients = new Int32Array(64);
  /** A bit for each AC coefficient that is not zero, so that writing need not look at the others. */
  private readonly used = new Int32Array(2);
  private readonly samples = new Float64Array(64);
  private readonly places: Uint8Array;
  private readonly signs: Int8Array;

  constructor({ swaps, mirrorsX, mirrorsY }: Axes) {
    this.places = TRANSPOSED.map((place, i) => (swaps ? place : i));
    // A mirror turns over the waves that are not symmetric.
    const turnsOver = (place: number): number => ((mirrorsX ? place : 0) ^ (mirrorsY ? place >> 3 : 0)) & 1;
    this.signs = Int8Array.from(ZIGZAG, (place) => (turnsOver(place) ? -1 : 1));
  }

  /** The codes must have passed a `ScanWalker`. */
  read(view: DataView, at: number, table: SymbolTable): void {
    const { coefficients, used, places, signs } = this;
    for (let i = 1; i < 64; i++) {
      const entry = lookUp(table, peek(view, at));
      if ((entry & 0xff) === END_OF_BLOCK) return;
      const length = entry & 15;
      i += (entry >> 4) & 15;
      at += entry >> 8;
      if (length === 0) continue;
      const place = places[i]!;
      coefficients[place] = Math.imul(valueOf(peek(view, at), length), signs[i]!);
      used[place >> 5]! |= 1 << place;
      at += length;
    }
  }

  blend(ink: BlockInk, steps: Uint8Array): void {
    const { coefficients, samples, used } = this;
    toSamples(coefficients, steps, samples);
    ink.layOn(samples);
    toCoefficients(samples, steps, coefficients);
    used.fill(0);
    for (let i = 1; i < 64; i++) if (coefficients[i] !== 0) used[i >> 5]! |= 1 << i;
  }

  writeAc(writer: BitWriter, codes: Int32Array): void {
    const { coefficients, used } = this;
    let last = 0;
    for (let half = 0; half < 2; half++) {
      for (let left = used[half]!; left !== 0; left &= (left - 1) | 0) {
        const i = 32 * half + 31 - Math.clz32(left & -left);
        let zeros = i - last - 1;
        for (; zeros > 15; zeros -= 16) writer.putValue(codes, SIXTEEN_ZEROS >> 4, 0);
        writer.putValue(codes, zeros, coefficients[i]!);
        coefficients[i] = 0;
        last = i;
      }
      used[half] = 0;
    }
    if (last < 63) writer.put(codes[END_OF_BLOCK]! >> 5, codes[END_OF_BLOCK]! & 31);
  }
}
