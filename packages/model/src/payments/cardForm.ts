import validator from 'card-validator';
import { digitsOf, retypeCardField, type CardField } from './cardTyping';
import type { Card } from './contract';
import { SANDBOX_CARDS, sandboxCard } from './sandbox';

export const CARD_FIELDS = ['number', 'expiry', 'cvc'] as const satisfies readonly CardField[];

export type CardForm = Readonly<Record<CardField, string>>;

export type CardFault =
  | 'number-incomplete'
  | 'number-invalid'
  | 'number-not-test'
  | 'expiry-incomplete'
  | 'expiry-invalid'
  | 'expiry-past'
  | 'cvc-incomplete';

export const EMPTY_CARD_FORM: CardForm = { number: '', expiry: '', cvc: '' };

const USUAL_CVC_LENGTH = 3;
const MOST_YEARS_AHEAD = 20;
const TEST_CARD_YEARS = 3;

/** The brand is known from the first digits. */
export function cardBrand(number: string): { name?: string; cvcLength: number } {
  const { card } = validator.number(digitsOf(number));
  return { name: card?.niceType, cvcLength: card?.code.size ?? USUAL_CVC_LENGTH };
}

export function cardOf({ number, expiry, cvc }: CardForm): Card {
  const date = digitsOf(expiry);
  const year = date.slice(2);
  return {
    number: digitsOf(number),
    expMonth: Number(date.slice(0, 2)),
    expYear: Number(year.length === 2 ? `20${year}` : year),
    cvc: digitsOf(cvc),
  };
}

function numberFault(number: string): CardFault | undefined {
  const { card, isValid, isPotentiallyValid } = validator.number(number);
  if (isValid) return sandboxCard(number) ? undefined : 'number-not-test';
  // A Visa number may run to 19 digits, but 16 that fail the check are far more likely mistyped than unfinished.
  return isPotentiallyValid && !card?.lengths.includes(number.length) ? 'number-incomplete' : 'number-invalid';
}

function expiryFault(form: CardForm, today: Date): CardFault | undefined {
  if (![4, 6].includes(digitsOf(form.expiry).length)) return 'expiry-incomplete';
  const { expMonth, expYear } = cardOf(form);
  const yearsAhead = expYear - today.getFullYear();
  if (expMonth < 1 || expMonth > 12 || yearsAhead > MOST_YEARS_AHEAD) return 'expiry-invalid';
  return yearsAhead * 12 + expMonth - 1 < today.getMonth() ? 'expiry-past' : undefined;
}

/** A form without faults holds one of the sandbox's cards. */
export const cardFaults = (form: CardForm, today: Date): Record<CardField, CardFault | undefined> => ({
  number: numberFault(digitsOf(form.number)),
  expiry: expiryFault(form, today),
  cvc: digitsOf(form.cvc).length === cardBrand(form.number).cvcLength ? undefined : 'cvc-incomplete',
});

/** The form, filled in with a card that the sandbox approves. */
export function testCardForm(today: Date): CardForm {
  const number = SANDBOX_CARDS.find((card) => card.approves)?.number ?? '';
  return {
    number: retypeCardField('number', '', { text: number, caret: number.length }).text,
    expiry: `12/${String(today.getFullYear() + TEST_CARD_YEARS).slice(-2)}`,
    cvc: '123',
  };
}
