import { tokenOf } from '../bits';
import { AC_SYMBOLS, completed, DC_SYMBOLS, END_OF_BLOCK, fitted, SIXTEEN_ZEROS } from '../huffman';
import type { BlockIndex, ScanWalker } from '../ScanWalker';
import { Block } from './Block';
import { scaledDc, scalesOf } from './dct';
import { acTableOf, blocksInUnit, dcTableOf, type BlockGrid, type Definitions } from './grid';

/** Tables that are fitted to this many units of a photo give a file within a hundredth of the smallest. */
const SAMPLED_UNITS = 1000;

/** The source's tables, so that its codes can be copied. */
export const keptDefinitions = ({ channels }: BlockGrid): Definitions =>
  new Map(
    channels.flatMap((channel) => [
      [dcTableOf(channel), completed(channel.dc, DC_SYMBOLS)],
      [acTableOf(channel), completed(channel.ac, AC_SYMBOLS)],
    ]),
  );

function countAc({ tokens, used }: Block, counts: Int32Array): void {
  let last = 0;
  for (let i = 1; i < 64; i++) {
    if (((used[i >> 5]! >> i) & 1) === 0) continue;
    counts[SIXTEEN_ZEROS]! += (i - last - 1) >> 4;
    counts[(((i - last - 1) & 15) << 4) | (tokens[i]! >> 16)]!++;
    last = i;
  }
  if (last < 63) counts[END_OF_BLOCK]!++;
}

/** Tables for the blocks as they will be with their `newSteps`. */
export function fittedDefinitions({ channels, axes }: BlockGrid, walker: ScanWalker, index: BlockIndex): Definitions {
  const tables = channels.flatMap((channel) => [dcTableOf(channel), acTableOf(channel)]);
  const counts = new Map(tables.map((table) => [table, new Int32Array(256)]));
  const [block, perUnit] = [new Block(axes), blocksInUnit(channels)];
  const units = index.dc.length / perUnit;
  // A whole stride could land in the same few columns of each row.
  const stride = Math.max(1, units / SAMPLED_UNITS + Math.SQRT1_2);
  channels.forEach((channel, c) => {
    const [scales, offset] = [scalesOf(channel.steps, channel.newSteps!), blocksInUnit(channels.slice(0, c))];
    const [dcCounts, acCounts] = [counts.get(dcTableOf(channel))!, counts.get(acTableOf(channel))!];
    const count = channel.across * channel.down;
    for (let unit = 0; unit < units; unit += stride) {
      const first = Math.floor(unit) * perUnit + offset;
      let lastDc = scaledDc(index.dc[Math.max(0, first - perUnit + count - 1)]!, scales);
      for (let number = first; number < first + count; number++) {
        const dc = scaledDc(index.dc[number]!, scales);
        dcCounts[tokenOf(dc - lastDc) >> 16]!++;
        lastDc = dc;
        block.read(walker.bits.view, index.starts[number]!, walker.parts[c]!.ac, scales);
        countAc(block, acCounts);
      }
    }
  });
  return new Map([...counts].map(([table, each]) => [table, fitted(each, table < 0x10 ? DC_SYMBOLS : AC_SYMBOLS)]));
}
