import fc from 'fast-check';
import { expect, test } from 'vitest';
import { digitsOf, retypeCardField } from './cardTyping';

/** `|` marks the caret. */
function retype(field, before, marked, forwards = false) {
  const keyed = { text: marked.replace('|', ''), caret: marked.indexOf('|'), forwards };
  const { text, caret } = retypeCardField(field, before, keyed);
  return `${text.slice(0, caret)}|${text.slice(caret)}`;
}

test.each([
  ['number', '4242', '42424|', '4242 4|'],
  ['number', '4242 4', '4242 |', '4242|'],
  ['number', '4242 4242', '429|42 4242', '429|4 2424 2'],
  ['number', '4242 4242', '4242|4242', '424|4 242'],
  ['number', '', '3782-8224-6310-005|', '3782 822463 10005|'],
  ['number', '', '４２４２４|', '4242 4|'],
  ['number', '5555 5555 5555 4444', '5555 1|5555 5555 4444', '5555| 5555 5555 4444'],
  ['expiry', '', '3|', '03|'],
  ['expiry', '1', '1/|', '01|'],
  ['expiry', '12', '123|', '12/3|'],
  ['expiry', '12/30', '12/301|', '12/30|'],
  ['expiry', '', '3/2031|', '03/2031|'],
  ['expiry', '03/31', '|3/31', '|33/1'],
  ['cvc', '12', '12a|', '12|'],
])('%s: %j edited to %j shows %j', (field, before, typed, shown) => {
  expect(retype(field, before, typed)).toBe(shown);
});

test('Delete before a gap takes the digit after it', () => {
  expect(retype('number', '4242 1234', '4242|1234', true)).toBe('4242| 234');
});

test('a digit typed anywhere goes in there, and the caret follows it', () => {
  const digit = fc.constantFrom(...'0123456789');
  fc.assert(
    fc.property(fc.string({ unit: digit, maxLength: 11 }), fc.nat(), digit, (digits, place, key) => {
      const before = retypeCardField('number', '', { text: digits, caret: digits.length }).text;
      const at = place % (before.length + 1);
      const typed = before.slice(0, at) + key + before.slice(at);
      const { text, caret } = retypeCardField('number', before, { text: typed, caret: at + 1 });
      expect(digitsOf(text)).toBe(digitsOf(typed));
      expect(digitsOf(text.slice(0, caret))).toBe(digitsOf(typed.slice(0, at + 1)));
    }),
    { seed: 7 },
  );
});
