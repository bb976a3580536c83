import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fieldOfSlice, parseSequence } from '../h264/headers';
import { avchdClues } from './avchd';
import { concat, u32, utf8 } from './bytes';
import { fujifilmClues, nikonClues, sonyClues, thumbnailClues } from './cameraBoxes';
import { fujifilmBox, nikonBox, sonyBox, thumbnail } from './cameras.test.support';
import { xmpDates } from './videoXmp';

const fromHex = (text: string) => Uint8Array.from(text.match(/../g)!, (byte) => parseInt(byte, 16));
const SEI = fromHex('06051f17ee8c60f84d11d98cd60800200c9a664d44504d021804201907192411254080');
const XMP = utf8(
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
    '<rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmp:CreateDate="2019-07-24T11:25:40"/></rdf:RDF></x:xmpmeta>',
);

const damaged = (valid: Uint8Array) =>
  fc
    .tuple(fc.array(fc.tuple(fc.nat(valid.length - 1), fc.nat(255)), { maxLength: 6 }), fc.nat(2 * valid.length))
    .map(([changes, length]) => {
      const bytes = valid.slice();
      for (const [at, value] of changes) bytes[at] = value;
      return bytes.slice(0, length);
    });

const RUNS = { seed: 3, numRuns: 2000 };

test.each<[string, Uint8Array, (bytes: Uint8Array) => string | undefined]>([
  ['Canon', thumbnail('Canon', { canonMinutes: 60 }), (bytes) => thumbnailClues(bytes).date],
  ['Nikon', nikonBox({ isSummer: true }).subarray(16), (bytes) => nikonClues(bytes).date],
  ['Fujifilm', fujifilmBox().subarray(8), (bytes) => fujifilmClues(bytes).date],
  ['Sony', sonyBox(), (bytes) => sonyClues(bytes).date],
  ['AVCHD in a stream', concat(u32(1), SEI), (bytes) => avchdClues(bytes, 0).date],
  ['AVCHD in an MP4', concat(u32(SEI.length), SEI), (bytes) => avchdClues(bytes, 4).date],
  ['XMP', XMP, (bytes) => xmpDates(bytes).created],
])('a damaged %s date gives a short text or nothing', (_, valid, dateIn) => {
  expect(dateIn(valid)).toMatch(/^2019.07.24.11:25:40/);
  fc.assert(
    fc.property(damaged(valid), (bytes) => (dateIn(bytes) ?? '').length < 300),
    RUNS,
  );
});

test('any bytes can be read as H.264 headers', () => {
  fc.assert(
    fc.property(fc.constantFrom(77, 100), fc.uint8Array({ maxLength: 60 }), (profile, bytes) => {
      const sequence = parseSequence(Uint8Array.of(0x67, profile, ...bytes));
      return (fieldOfSlice(bytes, sequence)?.frameNumber ?? 0) < 2 ** 16;
    }),
    RUNS,
  );
});
