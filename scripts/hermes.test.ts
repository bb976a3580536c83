import { ESLint, Linter } from 'eslint';
import { expect, test } from 'vitest';
import { hermes } from './hermes.js';

const faultsIn = (code) => new Linter().verify(code, hermes).map(({ ruleId }) => ruleId);

test.each([
  '[2, 1].toSorted()',
  'Object.groupBy([], String)',
  'new ArrayBuffer(1).transfer()',
  'WebAssembly.compile()',
  'crypto.randomUUID()',
  'new FinalizationRegistry(String)',
  'new Intl.Segmenter()',
  'new Intl.NumberFormat().formatToParts(1)',
  'signal.throwIfAborted()',
])('%s is refused', (code) => expect(faultsIn(code)).toEqual([expect.any(String)]));

test('what Hermes has is allowed', () => {
  expect(faultsIn('[1].at(-1); Object.hasOwn({}, "a"); new URL(atob("")); new Intl.NumberFormat()')).toEqual([]);
});

test.each([
  ['apps/editor/src/shell/App.tsx', true],
  ['packages/model/src/index.ts', true],
  ['packages/engine/src/client/index.ts', true],
  ['apps/editor/src/platform/files.web.ts', false],
])('%s is held to Hermes: %s', { timeout: 60_000 }, async (path, held) => {
  const { rules } = await new ESLint().calculateConfigForFile(path);
  expect('es-x/no-array-prototype-tosorted' in rules).toBe(held);
});
