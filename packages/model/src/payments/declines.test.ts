import { expect, test } from 'vitest';
import { declineFor } from './declines';
import { readPurchaseReply } from './replies';

test('a known reason gets its code, and any other keeps only its words', () => {
  expect(declineFor('Your card has expired.').code).toBe('card-expired');
  expect(declineFor('Call your bank.')).toEqual({ status: 'declined', message: 'Call your bank.' });
});

test.each([
  ['card-expired', 'card-expired'],
  ['stolen-card', undefined],
  [7, undefined],
  [undefined, undefined],
])('a decline with the code %s is read with %s', (code, kept) => {
  const decline = { status: 'declined', message: 'No.' };
  expect(readPurchaseReply({ ...decline, code })).toEqual({ ...decline, code: kept });
});
