import type { Bytes } from '../../../context';
import { tokenOf } from '../bits';
import { BlockIndex, ScanWalker } from '../ScanWalker';
import { BitWriter } from './BitWriter';
import { Block } from './Block';
import { BlockInk, type Ink } from './BlockInk';
import { LARGEST_COEFFICIENT } from './dct';
import { blocksInUnit, type BlockGrid } from './grid';
import { slotsOf, storedPlace, type Coder, type Slot } from './slots';
import { HALVES, Straddle } from './Straddle';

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
  private readonly straddle: Straddle | null;
  /** The source's bits that are still to be copied. Most of an upright photo is long runs of them. */
  private runStart = 0;
  private runEnd = 0;

  constructor(private readonly grid: BlockGrid) {
    const { size, unit, channels, scan, axes, shift } = grid;
    this.columns = Math.ceil(size.width / unit.width);
    this.rows = Math.ceil(size.height / unit.height);
    this.index = new BlockIndex(this.columns * this.rows * blocksInUnit(channels));
    this.walker = new ScanWalker(scan, this.index);
    this.slots = slotsOf(grid, this.walker);
    this.block = new Block(axes);
    this.straddle = shift && new Straddle(shift);
    this.isTurned = axes.swaps || axes.mirrorsX || axes.mirrorsY;
  }

  /** Finds the source's blocks, which comes before any writing. False if one is missing or damaged. */
  findBlocks(): boolean {
    if (!this.walker.walk(this.columns * this.rows)) return false;
    return this.index.widestDc <= LARGEST_COEFFICIENT;
  }

  /** The scan's bytes for the next band. */
  write(band: Band): Bytes {
    const { top, height, inks } = band;
    const { unit } = this.grid;
    for (let row = top / unit.height; row < Math.min(this.rows, (top + height) / unit.height); row++) {
      const y = row * unit.height;
      this.writeRow(
        row,
        inks.filter((ink) => y >= ink.y && y < ink.y + ink.height),
      );
    }
    if (this.isLast(band)) this.writer.end();
    return this.writer.take();
  }

  /** The large buffers that it needs until the last band is written. */
  get buffers(): ArrayBufferView[] {
    const { dc, starts, lengths } = this.index;
    const tables = this.walker.parts.flatMap((part) => [part.dc.full, part.ac.full]);
    return [this.grid.scan.coded, this.walker.bits.view, dc, starts, lengths, ...tables];
  }

  isLast({ top, height }: Band): boolean {
    return top + height >= this.grid.size.height;
  }

  private writeRow(row: number, inks: Ink[]): void {
    const { slots, columns, blockInk } = this;
    const { unit, shift } = this.grid;
    this.writer.makeRoom(columns * slots.length);
    for (let column = 0; column < columns; column++) {
      const left = column * unit.width;
      const first = this.firstBlockOf(column, row);
      const next = shift === 'x' ? this.firstBlockOf(column + 1, row) : this.firstBlockOf(column, row + 1);
      let ink: Ink | undefined;
      for (const each of inks) if (left >= each.x && left < each.x + each.width) ink = each;
      for (let i = 0; i < slots.length; i++) {
        const slot = slots[i]!;
        const { coder, x, y, stored } = slot;
        const isInked = ink !== undefined && blockInk.take(ink, left + x, row * unit.height + y, coder);
        if (slot.lies !== 'here') this.putBlock(this.readShifted(slot, first, next), coder, isInked);
        else if (isInked || this.isTurned || this.index.lengths[first + stored] === 0)
          this.putBlock(this.readBlock(first + stored, coder), coder, isInked);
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

  /** The number of the first block of the stored unit that lies at this upright place. Negative past the edge. */
  private firstBlockOf(column: number, row: number): number {
    const { slots, columns, rows } = this;
    return column < columns && row < rows ? slots.length * storedPlace(column, row, columns, rows, this.grid.axes) : -1;
  }

  /** Fills `block`, and gives its DC. */
  private readBlock(number: number, coder: Coder): number {
    this.block.read(this.walker.bits.view, this.index.starts[number]!, coder.source);
    return this.index.dc[number]!;
  }

  private readShifted({ coder, stored, lies }: Slot, first: number, next: number): number {
    const { block, straddle } = this;
    if (lies === 'next') {
      if (next >= 0) return this.readBlock(next + stored, coder);
      block.used.fill(0);
      return coder.lastDc;
    }
    straddle!.add(block, this.readBlock(first + stored, coder), coder.steps, next < 0 ? HALVES.last : HALVES.first);
    if (next >= 0) straddle!.add(block, this.readBlock(next + stored, coder), coder.steps, HALVES.second);
    return straddle!.take(block, coder.steps);
  }

  private putBlock(dc: number, coder: Coder, isInked: boolean): void {
    const { writer, block } = this;
    this.endRun();
    writer.putToken(coder.dc, 0, dcToken(coder, isInked ? block.blend(dc, this.blockInk, coder.steps) : dc));
    writer.putAc(coder.ac, block.tokens, block.used);
  }

  private endRun(): void {
    if (this.runEnd > this.runStart)
      this.writer.copy(this.walker.bits.view, this.runStart, this.runEnd - this.runStart);
    this.runStart = this.runEnd;
  }
}
