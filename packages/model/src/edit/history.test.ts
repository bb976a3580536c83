import fc from 'fast-check';
import { expect, test } from 'vitest';
import { adjust, MAX_UNDO_STEPS, redo, settle, startHistory, undo } from './history';

const after = (moves) => moves.reduce((history, move) => settle(move.reduce(adjust, history)), startHistory(-1));

test('undo and redo pass through the end of each move and nothing else', () => {
  const property = fc.property(fc.array(fc.array(fc.nat(), { minLength: 1 })), (moves) => {
    const ends = [-1, ...moves.map((move) => move.at(-1))];
    let history = after(moves);
    for (const end of [...ends].reverse()) {
      expect(history.present).toBe(end);
      history = undo(history);
    }
    for (const end of ends) {
      expect(history.present).toBe(end);
      history = redo(history);
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a change after an undo is a new step, and ends redo', () => {
  expect(adjust(undo(adjust(after([[1]]), 2)), 3)).toMatchObject({ past: [-1, 1], present: 3, future: [] });
});

test('the oldest steps are forgotten', () => {
  const { past } = after(Array.from({ length: MAX_UNDO_STEPS + 5 }, (_, step) => [step]));
  expect([past.length, past[0]]).toEqual([MAX_UNDO_STEPS, 4]);
});
