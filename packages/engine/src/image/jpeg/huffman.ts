import type { Bytes } from '../../context';

/** The number of codes of each length from 1 to 16, and then their symbols. */
export type Definition = Bytes;

export const END_OF_BLOCK = 0;
export const SIXTEEN_ZEROS = 0xf0;

/** A DC symbol is a value's length in bits. An AC symbol has the number of zeros before the value in its high half. */
export const DC_SYMBOLS = Array.from({ length: 12 }, (_, length) => length);
export const AC_SYMBOLS = [
  END_OF_BLOCK,
  SIXTEEN_ZEROS,
  ...Array.from({ length: 160 }, (_, i) => ((i % 16) << 4) | (1 + (i >> 4))),
];

const CODE_SPACE = 1 << 16;

/** `start` is the code with zeros after it, to 16 bits. */
type Code = { symbol: number; length: number; start: number; end: number };

function codesOf(definition: Definition): Code[] {
  const codes: Code[] = [];
  let start = 0;
  for (let length = 1; length <= 16; length++) {
    for (let left = definition[length - 1]!; left > 0; left--)
      codes.push({ symbol: definition[16 + codes.length]!, length, start, end: (start += CODE_SPACE >> length) });
  }
  return codes;
}

/** Splits a segment of tables into `definitions`, under each one's class and number. */
export function readDefinitions(body: Bytes, definitions: Map<number, Definition>): void {
  for (let at = 0; at + 17 <= body.length;) {
    const end = body.subarray(at + 1, at + 17).reduce((sum, count) => sum + count, at + 17);
    definitions.set(body[at]!, body.slice(at + 1, end));
    at = end;
  }
}

/** Whether the codes fit, and each stands for a different one of these symbols. */
export function isSound(definition: Definition, symbols: number[]): boolean {
  const unseen = new Set(symbols);
  return codesOf(definition).every(({ symbol, end }) => unseen.delete(symbol) && end <= CODE_SPACE);
}

/** The shortest codes, as many as leave a 16-bit code for each other symbol. None may be all ones. */
const codesToKeep = (definition: Definition, symbols: number[]): Code[] =>
  codesOf(definition).filter(({ end }, i) => end + symbols.length - (i + 1) < CODE_SPACE);

/** An optimised table has only the symbols that its picture uses. This has all, and changes only the rarest codes. */
export function completed(definition: Definition, symbols: number[]): Definition {
  const kept = codesToKeep(definition, symbols);
  const counts = new Uint8Array(16);
  for (const { length } of kept) counts[length - 1]!++;
  counts[15]! += symbols.length - kept.length;
  return Uint8Array.of(...counts, ...new Set([...kept.map(({ symbol }) => symbol), ...symbols]));
}

/** A table of all the symbols, with about the shortest codes for these counts of each. */
export function fitted(counts: Int32Array, symbols: number[]): Definition {
  const lengths = new Uint8Array(256).fill(16);
  let free = CODE_SPACE - 1 - symbols.length;
  // A bit less saves the symbol's count, and doubles the room that its code takes. The best bargains go first.
  const bargains = symbols
    .filter((symbol) => counts[symbol]! > 0)
    .flatMap((symbol) => Array.from({ length: 15 }, (_, i) => ({ symbol, room: 1 << i })))
    .sort((a, b) => counts[b.symbol]! / b.room - counts[a.symbol]! / a.room);
  for (const { symbol, room } of bargains) {
    if (room > free) continue;
    free -= room;
    lengths[symbol]!--;
  }
  const perLength = new Uint8Array(16);
  for (const symbol of symbols) perLength[lengths[symbol]! - 1]!++;
  return Uint8Array.of(...perLength, ...[...symbols].sort((a, b) => lengths[a]! - lengths[b]!));
}

/** For each symbol: its code times 32, plus the code's length. */
export function codesBySymbol(definition: Definition): Int32Array {
  const table = new Int32Array(256);
  for (const { symbol, length, start } of codesOf(definition)) table[symbol] = ((start >> (16 - length)) << 5) | length;
  return table;
}

/** Tables of this many bits stay in the processor's nearest cache. */
export const QUICK_BITS = 12;

/** For each run of bits that may come next: the length of the code it starts with (0 if none), times 256, plus its symbol. */
export type SymbolTable = { quick: Uint16Array; full: Uint16Array };

export function symbolTable(definition: Definition): SymbolTable {
  const [quick, full] = [new Uint16Array(1 << QUICK_BITS), new Uint16Array(CODE_SPACE)];
  for (const { symbol, length, start, end } of codesOf(definition)) {
    full.fill((length << 8) | symbol, start, end);
    if (length <= QUICK_BITS) quick.fill((length << 8) | symbol, start >> (16 - QUICK_BITS), end >> (16 - QUICK_BITS));
  }
  return { quick, full };
}

/** The entry for the code at the top of 32 bits. */
export const lookUp = (table: SymbolTable, bits: number): number =>
  table.quick[bits >>> (32 - QUICK_BITS)]! || table.full[bits >>> 16]!;

export const ENDS_BLOCK = 0x80;

export type AcTable = SymbolTable & {
  /** Passes several symbols at once: their coefficients times 256, plus `ENDS_BLOCK`, plus their bits. 0 if none. */
  leaps: Uint16Array;
  /** Codes from these 16 bits up are others in the `completed` table. No leap passes one. */
  changedFrom: number;
};

export function acTable(definition: Definition): AcTable {
  const { quick, full } = symbolTable(definition);
  const changedFrom = codesToKeep(definition, AC_SYMBOLS).at(-1)?.end ?? 0;
  const leaps = new Uint16Array(1 << QUICK_BITS);
  for (let bits = 0; bits < leaps.length; bits++) {
    let leap = 0;
    for (let used = 0; used < QUICK_BITS; used = leap & 0xff) {
      const next = (bits << (16 - QUICK_BITS + used)) & 0xffff;
      const entry = full[next]!;
      if (entry === 0 || used + (entry >> 8) > QUICK_BITS || next >= changedFrom) break;
      leap += (entry >> 8) + (entry & 15);
      leap += (entry & 0xff) === END_OF_BLOCK ? ENDS_BLOCK : (((entry >> 4) & 15) + 1) << 8;
    }
    leaps[bits] = leap;
  }
  return { quick, full, leaps, changedFrom };
}
