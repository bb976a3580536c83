import fc from 'fast-check';
import { expect, test } from 'vitest';
import { AC_SYMBOLS, acTable, codesBySymbol, completed, fitted, isSound } from './huffman';

/** A table that fills the space of codes, but for the one that is all ones. */
const optimised = fc
  .tuple(fc.shuffledSubarray(AC_SYMBOLS, { minLength: 1 }), fc.infiniteStream(fc.nat()))
  .map(([symbols, choices]) => {
    const lengths = [1, 1];
    while (lengths.length <= symbols.length) {
      const i = choices.next().value % lengths.length;
      if (lengths[i] < 16) lengths.push(++lengths[i]);
    }
    const used = lengths.sort((a, b) => a - b).slice(0, -1);
    const counts = Array.from({ length: 16 }, (_, i) => used.filter((length) => length === i + 1).length);
    return Uint8Array.of(...counts, ...symbols);
  });

test('a completed table has every symbol, and keeps the codes that the walker takes for unchanged', () => {
  fc.assert(
    fc.property(optimised, (definition) => {
      const whole = completed(definition, AC_SYMBOLS);
      const [before, after] = [codesBySymbol(definition), codesBySymbol(whole)];
      const start = (code: number) => (code >> 5) << (16 - (code & 31));
      const { changedFrom } = acTable(definition);
      expect(isSound(whole, AC_SYMBOLS)).toBe(true);
      expect(AC_SYMBOLS.filter((symbol) => after[symbol] === 0 || start(after[symbol]) === 0xffff)).toEqual([]);
      const kept = AC_SYMBOLS.filter((symbol) => before[symbol] !== 0 && start(before[symbol]) < changedFrom);
      expect(kept.map((symbol) => after[symbol])).toEqual(kept.map((symbol) => before[symbol]));
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('a fitted table has every symbol, and takes at most a bit more for each than their entropy', () => {
  const count = fc.nat(16).chain((bits) => fc.nat(2 ** bits));
  fc.assert(
    fc.property(fc.array(count, { maxLength: 162, size: 'max' }), (drawn) => {
      const counts = new Int32Array(256);
      drawn.forEach((each, i) => (counts[AC_SYMBOLS[i]] = each));
      const table = fitted(counts, AC_SYMBOLS);
      const codes = codesBySymbol(table);
      const isAllOnes = (code: number) => code >> 5 === (1 << (code & 31)) - 1;
      expect(isSound(table, AC_SYMBOLS)).toBe(true);
      expect(AC_SYMBOLS.filter((symbol) => isAllOnes(codes[symbol]))).toEqual([]);
      const sum = (of) => counts.reduce((total, each, symbol) => total + (each && each * of(each, symbol)), 0);
      const entropy = sum((each) => Math.log2(sum(() => 1) / each));
      expect(sum((_, symbol) => codes[symbol] & 31)).toBeLessThanOrEqual(entropy + sum(() => 1.01));
    }),
    { seed: 1, numRuns: 100 },
  );
});
