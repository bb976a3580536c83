import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_STYLE } from '../edit/defaults';
import { embedded } from '../time/capture';
import { fixClock } from '../time/clockFix';
import { instant } from '../time/moment';
import { formatCoordinates, stampLines } from './stampLines';

const all = { ...DEFAULT_STYLE, showName: true, showCounter: true, showCoordinates: true, markChanged: true };
const capture = embedded(instant(1709647620000));
const file = { name: 'a.jpg', capture };

test('lines come in one order, and those with no value are left out', () => {
  const full = { ...file, location: { latitude: -33.8568, longitude: 151.2153 }, counter: { number: 2, total: 9 } };
  expect(stampLines({ ...all, note: 'Gate' }, full)).toEqual(['Gate', '33.85680° S, 151.21530° E', 'a.jpg', '2 / 9']);
  expect(stampLines({ ...all, note: ' \n' }, file)).toEqual(['a.jpg']);
  expect(stampLines(DEFAULT_STYLE, full)).toEqual([]);
});

test('a typed or shifted time is marked in the language of the job', () => {
  const marked = { ...DEFAULT_STYLE, markChanged: true };
  const shifted = { ...file, capture: fixClock(capture, { shiftMs: 1000 }) };
  expect(stampLines(marked, shifted, 'de')).toEqual(['Zeit korrigiert']);
  expect(stampLines({ ...marked, source: 'custom' }, shifted)).toEqual(['Time set by hand']);
  expect(stampLines({ ...marked, source: 'now' }, file)).toEqual(['Time set by hand']);
});

test('a name cannot start a line of its own or turn its letters round', () => {
  expect(stampLines(all, { capture, name: 'a\n2020\u202egpj.png' })).toEqual(['a 2020gpj.png']);
});

test('printed coordinates read back to within their last decimal', () => {
  const degrees = (max) => fc.double({ min: -max, max, noNaN: true });
  const readsBack = fc.property(degrees(90), degrees(180), (latitude, longitude) => {
    const [, y, ns, x, ew] = /^([\d.]+)° ([NS]), ([\d.]+)° ([EW])$/.exec(formatCoordinates({ latitude, longitude }));
    expect(Math.abs((ns === 'S' ? -y : +y) - latitude)).toBeLessThan(6e-6);
    expect(Math.abs((ew === 'W' ? -x : +x) - longitude)).toBeLessThan(6e-6);
  });
  fc.assert(readsBack, { seed: 1 });
});
