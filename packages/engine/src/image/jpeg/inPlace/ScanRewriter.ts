import type { Bytes } from '../../../context';
import { tokenOf } from '../bits';
import { BlockIndex, ScanWalker } from '../ScanWalker';
import { BitWriter } from './BitWriter';
import { Block } from './Block';
import { BlockInk, type Ink } from './BlockInk';
import { LARGEST_COEFFICIENT, scaledDc } from './dct';
import { fittedDefinitions, keptDefinitions } from './definitions';
import { blocksInUnit, type BlockGrid, type Definitions } from './grid';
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

/** Writes a scan again, upright and with ink on it. A block without ink keeps its coefficients, or rounds them. */
export class ScanRewriter {
  readonly definitions: Definitions;
  private readonly slots: Slot[];
  private readonly writer = new BitWriter();
  private readonly block: Block;
  private readonly blockInk = new BlockInk();
  private readonly changesAll: boolean;
  private readonly straddle: Straddle | null;
  /** The source's bits that are still to be copied. Most of an upright photo is long runs of them. */
  private runStart = 0;
  private runEnd = 0;

  /** Finds the source's blocks. Null if one is missing or damaged. */
  static of(grid: BlockGrid): ScanRewriter | null {
    const { size, unit, channels, scan } = grid;
    const [columns, rows] = [Math.ceil(size.width / unit.width), Math.ceil(size.height / unit.height)];
    const index = new BlockIndex(columns * rows * blocksInUnit(channels));
    const walker = new ScanWalker(scan, index);
    const isSound = walker.walk(columns * rows) && index.widestDc <= LARGEST_COEFFICIENT;
    return isSound ? new ScanRewriter(grid, columns, rows, index, walker) : null;
  }

  private constructor(
    private readonly grid: BlockGrid,
    private readonly columns: number,
    private readonly rows: number,
    private readonly index: BlockIndex,
    private readonly walker: ScanWalker,
  ) {
    const { channels, axes, shift } = grid;
    const isCoarsened = channels.some(({ newSteps }) => newSteps);
    this.definitions = isCoarsened ? fittedDefinitions(grid, walker, index) : keptDefinitions(grid);
    this.slots = slotsOf(grid, walker, this.definitions);
    this.block = new Block(axes);
    this.straddle = shift && new Straddle(shift);
    this.changesAll = isCoarsened || axes.swaps || axes.mirrorsX || axes.mirrorsY;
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
        else if (isInked || this.changesAll || this.index.lengths[first + stored] === 0)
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
  private readBlock(number: number, coder: Coder, scales: Coder['scales'] = coder.scales): number {
    this.block.read(this.walker.bits.view, this.index.starts[number]!, coder.source, scales);
    return scaledDc(this.index.dc[number]!, scales);
  }

  private readShifted({ coder, stored, lies }: Slot, first: number, next: number): number {
    const { block, straddle } = this;
    if (lies === 'next') {
      if (next >= 0) return this.readBlock(next + stored, coder);
      block.used.fill(0);
      return coder.lastDc;
    }
    // The halves are taken as they are, so that they are rounded only once.
    const { sourceSteps } = coder;
    straddle!.add(
      block,
      this.readBlock(first + stored, coder, null),
      sourceSteps,
      next < 0 ? HALVES.last : HALVES.first,
    );
    if (next >= 0) straddle!.add(block, this.readBlock(next + stored, coder, null), sourceSteps, HALVES.second);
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
