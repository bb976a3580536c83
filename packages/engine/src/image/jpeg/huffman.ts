import type { Bytes } from '../../context';
import { isRestart } from './segments';

/** For each 16 bits that may come next: the length of the code they start with (0 if none), times 256, plus its symbol. */
type HuffmanTable = Uint16Array;

/** Splits a segment of tables into `definitions`, under each one's class and number. */
export function readDefinitions(body: Bytes, definitions: Map<number, Bytes>): void {
  for (let at = 0; at + 17 <= body.length;) {
    const end = body.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, at + 17);
    definitions.set(body[at]!, body.subarray(at + 1, end));
    at = end;
  }
}

/** A definition is the number of codes of each length from 1 to 16, and then their symbols. */
export function buildTable(definition: Bytes): HuffmanTable {
  const table = new Uint16Array(1 << 16);
  let [at, filled] = [16, 0];
  for (let length = 1; length <= 16; length++) {
    for (let left = definition[length - 1]!; left > 0; left--)
      table.fill((length << 8) | definition[at++]!, filled, (filled += 1 << (16 - length)));
  }
  return table;
}

export type BlockTables = { dc: HuffmanTable; ac: HuffmanTable };

/** Steps over the blocks of a sequential scan without working out their pixels. */
export class BlockSkipper {
  private at = 0;
  private bits = 0;
  private count = 0;
  /** How many of the bits were made up, after the data ran out. */
  private invented = 0;

  constructor(private readonly coded: Bytes) {}

  /** False if the block is not all there, or is no block. */
  skip({ dc, ac }: BlockTables): boolean {
    if (this.symbol(dc) < 0) return false;
    for (let coefficient = 1; coefficient < 64; coefficient++) {
      const symbol = this.symbol(ac);
      if (symbol === 0) break;
      coefficient += symbol >> 4;
      if (symbol < 0 || (coefficient > 63 && symbol !== 0xf0)) return false;
    }
    return this.count >= this.invented;
  }

  /** Moves past the next restart marker. False if it is not the one that is due. */
  restart(index: number): boolean {
    const { coded } = this;
    while (this.at < coded.length && !(coded[this.at] === 0xff && isRestart(coded[this.at + 1]!))) this.at++;
    this.at += 2;
    this.count = this.invented = 0;
    return coded[this.at - 1] === 0xd0 + (index % 8);
  }

  /** The next symbol, or -1. The bits of the value that it announces are passed over. */
  private symbol(table: HuffmanTable): number {
    if (this.count < 16) this.fill();
    const entry = table[(this.bits >>> (this.count - 16)) & 0xffff]!;
    if (entry === 0) return -1;
    this.count -= entry >> 8;
    if (this.count < (entry & 15)) this.fill();
    this.count -= entry & 15;
    return entry & 0xff;
  }

  private fill(): void {
    const { coded } = this;
    for (; this.count <= 24; this.count += 8) {
      const byte = this.at < coded.length ? coded[this.at]! : -1;
      const isData = byte >= 0 && (byte !== 0xff || coded[this.at + 1] === 0);
      if (isData) this.at += byte === 0xff ? 2 : 1;
      else this.invented += 8;
      this.bits = (this.bits << 8) | (isData ? byte : 0);
    }
  }
}
