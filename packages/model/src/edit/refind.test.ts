import { expect, test } from 'vitest';
import { DEFAULT_TIMESTAMP, editForOtherFile, embedded, EMPTY_EDIT, instant, pairFiles, parseEdit } from '..';

const file = (name, at, facts = {}) => ({
  name,
  info: { kind: 'image', bytes: 9, width: 4, height: 3, capture: at && embedded(instant(at)), ...facts },
});
const pairs = (lost, picked) => pairFiles(lost, picked).map((pair) => [pair.lost.name, pair.found.name, pair.same]);

test('a renamed file is the same, and goes before one that only has the name', () => {
  expect(pairs([file('a', 1000), file('b', 2000)], [file('a', 2000), file('c', 1000), file('d', 3000)])).toEqual([
    ['a', 'c', true],
    ['b', 'a', true],
  ]);
});

test.each([
  ['time', file('a', 1000), file('a', 2000)],
  ['size', file('a', 1000), file('a', 1000, { bytes: 10 })],
  ['name, with no time', file('a', null), file('b', null)],
])('a file of another %s is not the same', (_, lost, found) => {
  expect(pairs([lost], [found])).toEqual([['a', found.name, false]]);
});

test('a file of another kind stands in for nothing, nor does a stranger for one of several', () => {
  expect(pairs([file('a', 1000)], [file('a', 1000, { kind: 'video' })])).toEqual([]);
  expect(pairs([file('a', 1000), file('b', 2000)], [file('c', 3000)])).toEqual([]);
});

test('another file gets no typed time, clock correction or trim', () => {
  const typed = { ...DEFAULT_TIMESTAMP, style: { ...DEFAULT_TIMESTAMP.style, source: 'custom', customEpochMs: 5000 } };
  const edit = { ...EMPTY_EDIT, rotation: 90, clock: { shiftMs: 9 }, trimStartMs: 700, trimEndMs: 2000 };
  expect(parseEdit(editForOtherFile({ ...edit, overlays: [typed] }))).toEqual(
    parseEdit({ ...EMPTY_EDIT, rotation: 90, overlays: [DEFAULT_TIMESTAMP] }),
  );
});
