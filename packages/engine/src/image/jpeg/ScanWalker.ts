import { peek, unstuff, valueOf, type ScanBits } from './bits';
import {
  acTable,
  END_OF_BLOCK,
  ENDS_BLOCK,
  lookUp,
  QUICK_BITS,
  SIXTEEN_ZEROS,
  symbolTable,
  type AcTable,
  type SymbolTable,
} from './huffman';
import type { Scan, ScanPart } from './scans';

/** What is known of each block, in the order of the scan. With it, any block can be read alone. */
export class BlockIndex {
  readonly dc: Int16Array;
  /** The bit at which its AC codes start. */
  readonly starts: Uint32Array;
  /** How many bits those take, or 0 if some of them are others in the `completed` table. */
  readonly lengths: Uint16Array;
  /** The bits that any DC needs beside its sign. */
  widestDc = 0;

  constructor(blocks: number) {
    this.dc = new Int16Array(blocks);
    this.starts = new Uint32Array(blocks);
    this.lengths = new Uint16Array(blocks);
  }
}

type Part = { dc: SymbolTable; ac: AcTable; lastDc: number };

/** Steps over the blocks of a sequential scan without working out their pixels. */
export class ScanWalker {
  readonly bits: ScanBits;
  readonly parts: Part[];
  private readonly unit: Part[];
  private at = 0;
  private block = 0;

  constructor(
    private readonly scan: Scan<ScanPart>,
    private readonly index?: BlockIndex,
  ) {
    this.bits = unstuff(scan.coded);
    this.parts = scan.parts.map(({ dc, ac }) => ({ dc: symbolTable(dc), ac: acTable(ac), lastDc: 0 }));
    this.unit = scan.parts.flatMap(({ component: { across, down } }, i) =>
      Array<Part>(scan.parts.length === 1 ? 1 : across * down).fill(this.parts[i]!),
    );
  }

  /** False if one of this many units is not all there, or is no unit. */
  walk(units: number): boolean {
    const step = this.scan.restartInterval || units;
    for (let done = 0, interval = 0; done < units; done += step, interval++) {
      const end = this.bits.ends[interval];
      if (end === undefined) return false;
      for (let left = Math.min(step, units - done); left > 0; left--) if (!this.passUnit(end)) return false;
      this.at = end;
      for (const part of this.parts) part.lastDc = 0;
    }
    return true;
  }

  private passUnit(end: number): boolean {
    for (const part of this.unit) if (!this.passBlock(part) || this.at > end) return false;
    return true;
  }

  private passBlock(part: Part): boolean {
    const { view } = this.bits;
    const { ac } = part;
    const { leaps } = ac;
    const first = lookUp(part.dc, peek(view, this.at));
    if (first === 0) return false;
    let at = this.at + (first >> 8);
    if ((first & 15) > 0) part.lastDc += valueOf(peek(view, at), first & 15);
    const start = (at += first & 15);
    let isChanged = false;
    for (let coefficient = 1; coefficient < 64;) {
      const bits = peek(view, at);
      const leap = leaps[bits >>> (32 - QUICK_BITS)]!;
      // A full block has no end code, so a leap to its last coefficient could land in the next block.
      if (leap !== 0 && coefficient + (leap >> 8) < 64) {
        at += leap & (ENDS_BLOCK - 1);
        if (leap & ENDS_BLOCK) break;
        coefficient += leap >> 8;
        continue;
      }
      const entry = lookUp(ac, bits);
      const symbol = entry & 0xff;
      if (bits >>> 16 >= ac.changedFrom) isChanged = true;
      at += (entry >> 8) + (symbol & 15);
      coefficient += (symbol >> 4) + 1;
      if (entry === 0 || (coefficient > 64 && symbol !== SIXTEEN_ZEROS)) return false;
      if (symbol === END_OF_BLOCK) break;
    }
    this.at = at;
    if (this.index) {
      this.index.dc[this.block] = part.lastDc;
      this.index.widestDc |= part.lastDc ^ (part.lastDc >> 31);
      this.index.starts[this.block] = start;
      this.index.lengths[this.block++] = isChanged ? 0 : at - start;
    }
    return true;
  }
}
