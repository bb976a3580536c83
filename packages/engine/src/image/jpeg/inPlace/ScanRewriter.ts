import type { Bytes } from '../../../context';
import { tokenOf } from '../bits';
import { AC_SYMBOLS, codesBySymbol, completed, DC_SYMBOLS, type SymbolTable } from '../huffman';
import { BlockIndex, ScanWalker } from '../ScanWalker';
import { BitWriter } from './BitWriter';
import { Block } from './Block';
import { BlockInk, CHANNEL_WEIGHTS, type Ink, type Sampling } from './BlockInk';
import { LARGEST_COEFFICIENT } from './dct';
import { blocksInUnit, type BlockGrid } from './grid';

type Coder = Sampling & { source: SymbolTable; dc: Int32Array; ac: Int32Array; steps: Bytes; lastDc: number };

/** A block of an upright unit: its corner there, and which block of the stored unit it is. */
type Slot = { coder: Coder; x: number; y: number; stored: number };

function slotsOf({ channels, unit, axes }: BlockGrid, walker: ScanWalker): Slot[] {
  return channels.flatMap(({ across, down, dc, ac, steps }, i) => {
    const coder: Coder = {
      weights: CHANNEL_WEIGHTS[i]!,
      wide: unit.width / 8 / across,
      high: unit.height / 8 / down,
      source: walker.parts[i]!.ac,
      dc: codesBySymbol(completed(dc, DC_SYMBOLS)),
      ac: codesBySymbol(completed(ac, AC_SYMBOLS)),
      steps,
      lastDc: 0,
    };
    return Array.from({ length: across * down }, (_, n) => {
      const [column, row] = [n % across, Math.floor(n / across)];
      const stored = blocksInUnit(channels.slice(0, i)) + storedPlace(column, row, across, down, axes);
      return { coder, x: 8 * column, y: 8 * row, stored };
    });
  });
}

/** Which cell, counted along the stored rows, lies at this place of an upright grid. */
function storedPlace(column: number, row: number, columns: number, rows: number, axes: BlockGrid['axes']): number {
  const { swaps } = axes;
  const x = swaps ? row : column;
  const y = swaps ? column : row;
  const width = swaps ? rows : columns;
  const height = swaps ? columns : rows;
  return (axes.mirrorsY ? height - 1 - y : y) * width + (axes.mirrorsX ? width - 1 - x : x);
}

/** A DC is coded as its difference from the one before, which ink, a turn or a dropped restart may have changed. */
function dcToken(coder: Coder, dc: number): number {
  const token = tokenOf(dc - coder.lastDc);
  coder.lastDc = dc;
  return token;
}

/** Rows of pixels that start on a unit, and the ink on them. */
export type Band = { top: number; height: number; inks: Ink[] };

/** Writes a scan again, upright and with ink on it. A block without ink keeps every coefficient. */
export class ScanRewriter {
  private readonly columns: number;
  private readonly rows: number;
  private readonly index: BlockIndex;
  private readonly walker: ScanWalker;
  private readonly slots: Slot[];
  private readonly writer = new BitWriter();
  private readonly block: Block;
  private readonly blockInk = new BlockInk();
  private readonly isTurned: boolean;
  /** The source's bits that are still to be copied. Most of an upright photo is long runs of them. */
  private runStart = 0;
  private runEnd = 0;

  constructor(private readonly grid: BlockGrid) {
    const { size, unit, channels, scan, axes } = grid;
    this.columns = Math.ceil(size.width / unit.width);
    this.rows = Math.ceil(size.height / unit.height);
    this.index = new BlockIndex(this.columns * this.rows * blocksInUnit(channels));
    this.walker = new ScanWalker(scan, this.index);
    this.slots = slotsOf(grid, this.walker);
    this.block = new Block(axes);
    this.isTurned = axes.swaps || axes.mirrorsX || axes.mirrorsY;
  }

  /** Finds the source's blocks, which comes before any writing. False if one is missing or damaged. */
  findBlocks(): boolean {
    if (!this.walker.walk(this.columns * this.rows)) return false;
    return this.index.widestDc <= LARGEST_COEFFICIENT;
  }

  /** The scan's bytes for the next band. */
  write({ top, height, inks }: Band): Bytes {
    const { unit, size } = this.grid;
    for (let row = top / unit.height; row < Math.min(this.rows, (top + height) / unit.height); row++) {
      const y = row * unit.height;
      this.writeRow(
        row,
        inks.filter((ink) => y >= ink.y && y < ink.y + ink.height),
      );
    }
    if (top + height >= size.height) this.writer.end();
    return this.writer.take();
  }

  private writeRow(row: number, inks: Ink[]): void {
    const { slots, columns, rows, blockInk } = this;
    const { unit, axes } = this.grid;
    this.writer.makeRoom(columns * slots.length);
    for (let column = 0; column < columns; column++) {
      const left = column * unit.width;
      const first = slots.length * storedPlace(column, row, columns, rows, axes);
      let ink: Ink | undefined;
      for (const each of inks) if (left >= each.x && left < each.x + each.width) ink = each;
      for (let i = 0; i < slots.length; i++) {
        const { coder, x, y, stored } = slots[i]!;
        const isInked = ink !== undefined && blockInk.take(ink, left + x, row * unit.height + y, coder);
        if (isInked || this.isTurned || this.index.lengths[first + stored] === 0)
          this.recodeBlock(first + stored, coder, isInked);
        else this.copyBlock(first + stored, coder);
      }
    }
    this.endRun();
  }

  private copyBlock(number: number, coder: Coder): void {
    const { dc, starts, lengths } = this.index;
    const token = dcToken(coder, dc[number]!);
    if (!BitWriter.isToken(coder.dc, token, this.walker.bits.view, this.runEnd, starts[number]!)) {
      this.endRun();
      this.writer.putToken(coder.dc, 0, token);
      this.runStart = starts[number]!;
    }
    this.runEnd = starts[number]! + lengths[number]!;
  }

  private recodeBlock(number: number, coder: Coder, isInked: boolean): void {
    const { index, writer, block } = this;
    this.endRun();
    block.read(this.walker.bits.view, index.starts[number]!, coder.source);
    const dc = isInked ? block.blend(index.dc[number]!, this.blockInk, coder.steps) : index.dc[number]!;
    writer.putToken(coder.dc, 0, dcToken(coder, dc));
    writer.putAc(coder.ac, block.tokens, block.used);
  }

  private endRun(): void {
    if (this.runEnd > this.runStart)
      this.writer.copy(this.walker.bits.view, this.runStart, this.runEnd - this.runStart);
    this.runStart = this.runEnd;
  }
}
