import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keptFrames } from '../export/stretch';
import { EMPTY_EDIT } from './defaults';
import { withFrameEdge } from './frameRange';
import { parseEdit } from './schema';

test('frames are stored from 1 with both ends, and all of them is no range', () => {
  const cut = withFrameEdge(withFrameEdge(EMPTY_EDIT, 40, 'start', 9.2), 40, 'end', 29.8);
  expect(cut.frames).toEqual({ first: 10, last: 30 });
  expect(withFrameEdge(withFrameEdge(cut, 40, 'start', -3), 40, 'end', 99).frames).toBeUndefined();
});

test('any moves leave a valid edit that keeps a frame', () => {
  const move = fc.tuple(fc.constantFrom('start', 'end'), fc.double({ min: -5, max: 60, noNaN: true }));
  const property = fc.property(fc.integer({ min: 1, max: 50 }), fc.array(move), (count, moves) => {
    const edit = moves.reduce((now, [edge, to]) => withFrameEdge(now, count, edge, to), EMPTY_EDIT);
    const { start, end } = keptFrames(count, parseEdit(edit));
    expect(end).toBeGreaterThan(start);
  });
  fc.assert(property, { seed: 5 });
});
