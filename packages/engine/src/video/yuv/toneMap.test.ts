import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BT709 } from './colour';
import { describePlanes } from './fromPlanes';
import { fillFromRgb } from './fromRgb';
import { toneCurve } from './toneCurve';
import { ToneMap } from './toneMap';

const block = () => ({ width: 2, height: 2, format: 'I420', colour: BT709, data: new Uint8Array(6) });

function mapped(map, [y, u, v]) {
  const target = block();
  const layout = [
    { offset: 0, stride: 4 },
    { offset: 8, stride: 2 },
    { offset: 10, stride: 2 },
  ];
  map.fill(target, describePlanes('I420P10', Uint16Array.of(y, y, y, y, u, v).buffer, layout));
  return [...target.data.slice(3)];
}

test.each(['hlg', 'pq'])('%s greys stay grey, start at black and never get darker', (transfer) => {
  const map = new ToneMap(transfer, false);
  const greys = Array.from({ length: 877 }, (_, i) => mapped(map, [64 + i, 512, 512]));
  expect(greys[0]).toEqual([16, 128, 128]);
  expect(greys.filter(([y, u, v], i) => u !== 128 || v !== 128 || y > 235 || y < greys[i - 1]?.[0])).toEqual([]);
});

test('reference white is as bright in HLG as in PQ', () => {
  const [hlg] = mapped(new ToneMap('hlg', false), [721, 512, 512]);
  const [pq] = mapped(new ToneMap('pq', false), [573, 512, 512]);
  expect(Math.abs(hlg - pq)).toBeLessThanOrEqual(1);
  expect(hlg).toBeGreaterThan(195);
});

test.each(['hlg', 'pq'])('the %s table gives what the curve gives, for natural colours', (transfer) => {
  const [map, curve] = [new ToneMap(transfer, false), toneCurve(transfer)];
  const tint = fc.integer({ min: -40, max: 40 });
  fc.assert(
    fc.property(fc.integer({ min: 300, max: 800 }), tint, tint, (y, u, v) => {
      const [level, cb, cr] = [(y - 64) / 876, u / 896, v / 896];
      const rgb = Float32Array.of(level + 1.4746 * cr, level - 0.16455 * cb - 0.57135 * cr, level + 1.8814 * cb);
      curve(rgb);
      fc.pre(Math.min(...rgb) > 0.15);
      const wanted = block();
      fillFromRgb(
        wanted,
        Uint8ClampedArray.from({ length: 16 }, (_, i) => 255 * (rgb[i % 4] ?? 1)),
      );
      const errors = mapped(map, [y, 512 + u, 512 + v]).map((value, i) => Math.abs(value - wanted.data[3 + i]));
      expect(Math.max(...errors)).toBeLessThanOrEqual(3);
    }),
    { seed: 1, numRuns: 300 },
  );
});
