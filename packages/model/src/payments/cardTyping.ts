import validator from 'card-validator';

export type CardField = 'number' | 'expiry' | 'cvc';

/** A field's text, and where its caret is. */
export type Typed = Readonly<{ text: string; caret: number }>;

/** What a keystroke, a paste or autofill made of a field. `forwards` is the Delete key, as against Backspace. */
export type Keyed = Typed & Readonly<{ forwards?: boolean }>;

type Grouping = { gaps: readonly number[]; separator: string; most: number };

const LONGEST_NUMBER = 19;
const LONGEST_CVC = 4;

/** Japanese keyboards type full-width digits. */
export const digitsOf = (text: string): string => text.normalize('NFKC').replace(/\D/g, '');

const GROUPINGS: Record<CardField, (digits: string) => Grouping> = {
  number(digits) {
    const { gaps = [4, 8, 12], lengths = [LONGEST_NUMBER] } = validator.number(digits).card ?? {};
    return { gaps, separator: ' ', most: Math.max(...lengths) };
  },
  expiry: (digits) => ({ gaps: [2], separator: '/', most: digits.startsWith('20', 2) ? 6 : 4 }),
  cvc: () => ({ gaps: [], separator: '', most: LONGEST_CVC }),
};

const group = (digits: string, { gaps, separator }: Grouping): string =>
  [...digits].map((digit, index) => (gaps.includes(index) ? separator + digit : digit)).join('');

/** Groups a field's digits after an edit to `before`, and keeps the caret beside the digit that it followed. */
export function retypeCardField(field: CardField, before: string, { text, caret, forwards }: Keyed): Typed {
  let head = digitsOf(text.slice(0, caret));
  let tail = digitsOf(text.slice(caret));
  if (text.length === before.length - 1 && head + tail === digitsOf(before)) {
    // The key met a separator, which would only come back, so it takes the digit beyond.
    if (forwards) tail = tail.slice(1);
    else head = head.slice(0, -1);
  }
  if (field === 'expiry' && tail === '' && /^([2-9]|1\D)/.test(text.normalize('NFKC'))) head = `0${head}`;

  const grouping = GROUPINGS[field](head + tail);
  // A full field refuses the new digits, and does not push its last ones out.
  head = head.slice(0, Math.max(0, grouping.most - tail.length));
  return {
    text: group((head + tail).slice(0, grouping.most), grouping),
    caret: group(head, grouping).length,
  };
}
