import type { Bytes } from '../../../context';
import { codesBySymbol, type SymbolTable } from '../huffman';
import type { ScanWalker } from '../ScanWalker';
import { CHANNEL_WEIGHTS, type Sampling } from './BlockInk';
import { scalesOf } from './dct';
import { acTableOf, blocksInUnit, dcTableOf, type BlockGrid, type Definitions } from './grid';

/** `steps`, `dc` and `ac` are the export's. `scales` is null where its steps are the source's. */
export type Coder = Sampling & {
  source: SymbolTable;
  sourceSteps: Bytes;
  scales: Int32Array | null;
  steps: Bytes;
  dc: Int32Array;
  ac: Int32Array;
  lastDc: number;
};

/** A block of an upright unit: its corner there, and which block of a stored unit it is. */
export type Slot = {
  coder: Coder;
  x: number;
  y: number;
  stored: number;
  /** In a shifted grid, a block may come from the next unit, or half from each. */
  lies: 'here' | 'next' | 'between';
};

export function slotsOf(
  { channels, unit, axes, shift }: BlockGrid,
  walker: ScanWalker,
  definitions: Definitions,
): Slot[] {
  return channels.flatMap((channel, i) => {
    const { across, down, steps, newSteps } = channel;
    const coder: Coder = {
      weights: CHANNEL_WEIGHTS[i]!,
      wide: unit.width / 8 / across,
      high: unit.height / 8 / down,
      source: walker.parts[i]!.ac,
      sourceSteps: steps,
      scales: newSteps ? scalesOf(steps, newSteps) : null,
      steps: newSteps ?? steps,
      dc: codesBySymbol(definitions.get(dcTableOf(channel))!),
      ac: codesBySymbol(definitions.get(acTableOf(channel))!),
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
