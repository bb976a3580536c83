import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newRestoreCode, tidyRestoreCode } from './restoreCode';

test('codes are four groups of four, over all 32 letters that look like no other', () => {
  const codes = Array.from({ length: 500 }, newRestoreCode);
  codes.forEach((code) => expect(code).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){4}$/));
  expect(new Set(codes).size).toBe(codes.length);
  expect(new Set(codes.join('').replaceAll('-', '')).size).toBe(32);
});

test('a code is read however it is typed', () => {
  const code = '10AB-CD01-XYZ9-7K3M';
  const fullWidth = (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  const lookAlikes = { 0: ['O', 'o'], 1: ['I', 'l'] };
  const typings = [...code.replaceAll('-', '')].flatMap((letter) => [
    fc.constantFrom(letter, letter.toLowerCase(), fullWidth(letter), ...(lookAlikes[letter] ?? [])),
    fc.constantFrom('', ' ', '-', '–', '\n'),
  ]);
  const property = fc.property(fc.tuple(...typings), (parts) => tidyRestoreCode(parts.join('')) === code);
  fc.assert(property, { seed: 1 });
});
