import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEdit } from '../edit/schema';
import { ANCHORS } from '../geometry/placement';
import { turnedBounds } from '../geometry/shapes';
import { breakLines } from './lines';
import { markCentre, markSize } from './watermark';

const seeded = { seed: 1, numRuns: 300 };
const layerOf = (fields) => parseEdit({ overlays: [{ kind: 'watermark', ...fields }] }).overlays[0];
const side = fc.integer({ min: 16, max: 8000 });
const size = fc.record({ width: side, height: side });
const placing = fc.record({
  anchor: fc.constantFrom(...ANCHORS),
  scale: fc.double({ min: 0.05, max: 1, noNaN: true }),
  rotationDeg: fc.integer({ min: -180, max: 180 }),
  offsetX: fc.double({ min: -1, max: 1, noNaN: true }),
});

test('text stays inside the frame however it is placed', () => {
  fc.assert(
    fc.property(placing, size, size, (fields, shape, frame) => {
      const layer = layerOf({ text: 'Shop', ...fields });
      const drawn = markSize(layer, shape, frame);
      const [{ width, height }, { x, y }] = [turnedBounds(drawn, layer.rotationDeg), markCentre(layer, drawn, frame)];
      const gaps = [x - width / 2, y - height / 2, frame.width - x - width / 2, frame.height - y - height / 2];
      expect(Math.min(...gaps)).toBeGreaterThan(-1e-6);
    }),
    seeded,
  );
});

test("an image is always its share of the frame's width", () => {
  fc.assert(
    fc.property(placing, size, size, (fields, shape, frame) => {
      expect(markSize(layerOf({ imageUri: 'a.png', ...fields }), shape, frame).width).toBe(fields.scale * frame.width);
    }),
    seeded,
  );
});

test('breaking lines loses no letter and leaves no line too long', () => {
  const breaker = { words: (text) => text.split(/(?<= )/), letters: (word) => [...word], width: (text) => text.length };
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'aab  \n'), maxLength: 80, size: 'max' }),
      fc.integer({ min: 1, max: 20 }),
      (text, width) => {
        const lines = breakLines(text, width, breaker);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(lines.filter((line) => line.length > width)).toEqual([]);
      },
    ),
    seeded,
  );
  expect(breakLines('one two three', 7, breaker)).toEqual(['one two', 'three']);
});

test('a field of another kind of overlay is dropped', () => {
  expect(layerOf({ text: 'Shop', style: { color: '#ff0000', sizePt: 60 } }).style).toEqual({
    font: 'sans',
    color: '#ff0000',
    shadow: false,
  });
});

test.each([
  [{}, 'text, imageUri, design'],
  [{ text: 'a', imageUri: 'a.png' }, 'conflict'],
  [{ text: ' \n' }, 'blank'],
  [{ text: 'a'.repeat(501) }, '500'],
  [{ text: 'a', scale: 2 }, 'scale'],
  [{ text: 'a', gridSpacing: 201 }, 'gridSpacing'],
  [{ design: { layers: [] } }, 'layers'],
  [{ design: { layers: [{ kind: 'image', size: 0.5 }] } }, 'imageUri'],
  [{ kind: 'logo' }, 'timestamp, watermark'],
])('%j is refused, naming %s', (fields, word) => {
  expect(() => layerOf(fields)).toThrow(word);
});
