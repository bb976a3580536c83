import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromWire, toWire } from './wire';

test('any message comes back as it went, with or without bytes', () => {
  const body = fc.oneof(fc.string(), fc.constant(null), fc.record({ uri: fc.string({ unit: 'binary' }) }));
  const bytes = fc.record({ uri: fc.constant('line\nbreak'), base64: fc.base64String() });
  fc.assert(
    fc.property(fc.constantFrom('request', 'result'), fc.oneof(body, bytes), (field, value) => {
      const message = { type: 'any', id: 1, [field]: value };
      expect(fromWire(toWire(message))).toEqual(message);
    }),
    { seed: 1 },
  );
});

test('bytes travel outside the JSON', () => {
  expect(toWire({ result: { base64: 'QUJD' } })).toBe('{"result":{"base64":""}}\nQUJD');
});
