import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changePacket, cropSequence } from './crop';
import { parseSequence } from './headers';

const bytes = (hex) => Uint8Array.from(Buffer.from(hex, 'hex'));
// What x264 writes for these two sizes.
const OF_1088 = bytes('67640028acd940780226c044000003000400000300c83c60c658');
const OF_1080 = bytes('67640028acd940780227e5c044000003000400000300c83c60c658');
const FULL_HD = { width: 1920, height: 1080 };

test('crops as an encoder would have', () => {
  expect(cropSequence(OF_1088, FULL_HD)).toEqual(OF_1080);
});

test('any crop reads back, and can be replaced', () => {
  const cut = fc.integer({ min: 0, max: 500 });
  const check = (across, down) => {
    const size = { width: 1920 - 2 * across, height: 1088 - 2 * down };
    const cropped = cropSequence(OF_1088, size);
    expect(parseSequence(cropped).shown).toEqual(size);
    expect(cropSequence(cropped, FULL_HD)).toEqual(OF_1080);
  };
  fc.assert(fc.property(cut, cut, check), { seed: 1 });
});

test.for([0, 4])('changes the copy in a packet with lengths of %i bytes', (lengthSize) => {
  const packet = (sequence) =>
    Uint8Array.from(
      [[9, 16], sequence, [0x65, 7, 7]].flatMap((unit) => [
        ...(lengthSize ? [0, 0, 0, unit.length] : [0, 0, 1]),
        ...unit,
      ]),
    );
  expect(changePacket(packet(OF_1088), lengthSize, (unit) => cropSequence(unit, FULL_HD))).toEqual(packet(OF_1080));
});
