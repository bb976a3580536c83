import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseEdit } from '../edit/schema';
import { ANCHORS } from '../geometry/placement';
import { turnedBounds } from '../geometry/shapes';
import { breakLines } from './lines';
import { isBlank } from './sketch';
import { templateNameProblem } from './template';
import { fittingScale, markCentre, markSize, SCALE_RANGE } from './watermark';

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
        const lines = breakLines(text, width, breaker).map(({ line }) => line);
        expect(lines.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(lines.filter((line) => line.length > width)).toEqual([]);
      },
    ),
    seeded,
  );
  expect(breakLines('one two three\nfour', 7, breaker)).toEqual([
    { line: 'one two', paragraph: 'one two three' },
    { line: 'three', paragraph: 'one two three' },
    { line: 'four', paragraph: 'four' },
  ]);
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

test('an image at its fitting scale is whole inside the frame, at any anchor and angle', () => {
  fc.assert(
    fc.property(
      size,
      size,
      fc.constantFrom(...ANCHORS),
      fc.integer({ min: -180, max: 180 }),
      (shape, frame, anchor, rotationDeg) => {
        const asked = layerOf({ imageUri: 'logo', anchor, rotationDeg, scale: 0.9 });
        const layer = { ...asked, scale: fittingScale(asked, shape, frame) };
        fc.pre(layer.scale > SCALE_RANGE.min);
        const drawn = markSize(layer, shape, frame);
        const [{ x, y }, { width, height }] = [markCentre(layer, drawn, frame), turnedBounds(drawn, rotationDeg)];
        const gaps = [x - width / 2, y - height / 2, frame.width - x - width / 2, frame.height - y - height / 2];
        expect(Math.min(...gaps)).toBeGreaterThan(-1e-6);
      },
    ),
    seeded,
  );
});

test.each([' \n', '\u200b', '\u200d', '\u2060 \u00ad', '\ufe0f', '\u3164', '\u2800', '\u0007'])(
  '%j is blank everywhere',
  (text) => {
    expect(() => layerOf({ text })).toThrow();
    expect(isBlank({ kind: 'text', text })).toBe(true);
    expect(templateNameProblem(text)).toEqual({ code: 'template-name-empty' });
    expect(layerOf({ text: `${text}a` }).text).toBe(`${text}a`);
  },
);
