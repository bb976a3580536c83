import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEdit } from '../edit/schema';
import { outputStems } from './fileNames';

const STAMPED = parseEdit({ overlays: [{ kind: 'timestamp' }] });

test.each([[[]], [[{ kind: 'watermark', text: 'Shop' }]]])(
  'a copy with no time on it is not called stamped: %j',
  (overlays) => {
    expect(outputStems(['gate.jpg', 'gate.jpg'], parseEdit({ overlays }))).toEqual(['gate-edited', 'gate-edited-2']);
  },
);

test('namesakes are told apart by their extension, then by a number', () => {
  expect(outputStems(['gate.jpg', 'IMG_1.HEIC', 'IMG_1.JPG', 'img_1.jpg', 'GATE.JPG'], STAMPED)).toEqual([
    'gate-stamped',
    'IMG_1-stamped-heic',
    'IMG_1-stamped-jpg',
    'img_1-stamped-jpg-2',
    'GATE-stamped-2',
  ]);
});

test.each([
  ['caf\u00e9.jpg', 'cafe\u0301.jpg'],
  ['Straße.jpg', 'STRASSE.jpg'],
  ['a:b.jpg', 'a?b.jpg'],
  ['a\u200db.jpg', 'ab.jpg'],
  [`${'x'.repeat(60)}1.jpg`, `${'x'.repeat(60)}2.jpg`],
])('%s and %s would be one file', (...names) => {
  expect(outputStems(names, STAMPED)[1]).toMatch(/-stamped-2$/);
});

test('no two names collide, and each fits a file system', () => {
  const piece = fc.constantFrom(
    'a',
    'A',
    'é',
    'e\u0301',
    '-stamped',
    '-2',
    '-jpg',
    '.jpg',
    '.PNG',
    '/',
    '😀'.repeat(70),
  );
  const name = fc.array(piece, { maxLength: 4 }).map((pieces) => pieces.join(''));
  const property = fc.property(fc.array(name, { maxLength: 40, size: 'max' }), (names) => {
    const stems = outputStems(names, STAMPED);
    expect(new Set(stems.map((stem) => stem.normalize().toLowerCase())).size).toBe(names.length);
    for (const stem of stems) expect(Buffer.byteLength(`${stem}.jpg`) <= 255 && !/^\.|\//.test(stem)).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});
