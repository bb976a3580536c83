import { expect, test } from 'vitest';
import { batchCounters } from './counters';

test('a file that is not included has no number, and leaves no gap', () => {
  expect(batchCounters([true, false, true])).toEqual([{ number: 1, total: 2 }, undefined, { number: 2, total: 2 }]);
});
