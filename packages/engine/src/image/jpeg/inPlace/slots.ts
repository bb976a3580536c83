import type { Bytes } from '../../../context';
import { AC_SYMBOLS, codesBySymbol, completed, DC_SYMBOLS, type SymbolTable } from '../huffman';
import type { ScanWalker } from '../ScanWalker';
import { CHANNEL_WEIGHTS, type Sampling } from './BlockInk';
import { blocksInUnit, type BlockGrid } from './grid';

export type Coder = Sampling & { source: SymbolTable; dc: Int32Array; ac: Int32Array; steps: Bytes; lastDc: number };

/** A block of an upright unit: its corner there, and which block of a stored unit it is. */
export type Slot = {
  coder: Coder;
  x: number;
  y: number;
  stored: number;
  /** In a shifted grid, a block may come from the next unit, or half from each. */
  lies: 'here' | 'next' | 'between';
};

export function slotsOf({ channels, unit, axes, shift }: BlockGrid, walker: ScanWalker): Slot[] {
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
    return Array.from({ length: across * down }, (_, n): Slot => {
      const [column, row] = [n % across, Math.floor(n / across)];
      const [from, count] = shift === 'x' ? [column, across] : [row, down];
      const lies = !shift || from + 1 < count ? 'here' : count === 1 ? 'between' : 'next';
      const [x, y] = [shift === 'x' ? (column + 1) % across : column, shift === 'y' ? (row + 1) % down : row];
      const stored = blocksInUnit(channels.slice(0, i)) + storedPlace(x, y, across, down, axes);
      return { coder, x: 8 * column, y: 8 * row, stored, lies };
    });
  });
}

/** Which cell, counted along the stored rows, lies at this place of an upright grid. */
export function storedPlace(
  column: number,
  row: number,
  columns: number,
  rows: number,
  axes: BlockGrid['axes'],
): number {
  const { swaps } = axes;
  const x = swaps ? row : column;
  const y = swaps ? column : row;
  const width = swaps ? rows : columns;
  const height = swaps ? columns : rows;
  return (axes.mirrorsY ? height - 1 - y : y) * width + (axes.mirrorsX ? width - 1 - x : x);
}
