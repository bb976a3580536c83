import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cardBrand, cardFaults, cardOf, testCardForm } from './cardForm';
import { SANDBOX_CARDS, sandboxCard } from './sandbox';

const TODAY = new Date(2027, 5, 30);
const faults = (change) => Object.values(cardFaults({ ...testCardForm(TODAY), ...change }, TODAY)).filter(Boolean);

test.each([
  [{}, []],
  [{ number: '' }, ['number-incomplete']],
  [{ number: '4242 4242' }, ['number-incomplete']],
  [{ number: '4242 4242 4242 4241' }, ['number-invalid']],
  [{ number: '4111 1111 1111 1111' }, ['number-not-test']],
  [{ number: '3782 822463 10005' }, ['cvc-incomplete']],
  [{ expiry: '06/27' }, []],
  [{ expiry: '01/2028' }, []],
  [{ expiry: '05/27' }, ['expiry-past']],
  [{ expiry: '13/30' }, ['expiry-invalid']],
  [{ expiry: '00/30' }, ['expiry-invalid']],
  [{ expiry: '12/99' }, ['expiry-invalid']],
  [{ expiry: '12/3' }, ['expiry-incomplete']],
  [{ cvc: '1234' }, ['cvc-incomplete']],
])('the test card with %j has the faults %j', (change, expected) => {
  expect(faults(change)).toEqual(expected);
});

test('the form gives digits and a four-digit year', () => {
  expect(cardOf(testCardForm(TODAY))).toEqual({ number: '4242424242424242', expMonth: 12, expYear: 2030, cvc: '123' });
});

test.each(SANDBOX_CARDS)('the form takes the sandbox card $number', ({ number }) => {
  expect(faults({ number, cvc: '1'.repeat(cardBrand(number).cvcLength) })).toEqual([]);
});

test('the form takes no other number', () => {
  const unlisted = fc.stringMatching(/^[3-6]\d{14,15}$/).filter((number) => !sandboxCard(number));
  fc.assert(
    fc.property(unlisted, (number) => faults({ number })[0].startsWith('number-')),
    { seed: 7, numRuns: 500 },
  );
});
