import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BT709 } from './colour';
import { cropInPlace } from './crop';
import { blankPicture, planesOf } from './picture';

function samplesOf(picture, { x, y, width, height }) {
  return Object.entries(planesOf(picture)).map(([name, { offset, stride, step }]) => {
    const share = name === 'y' ? 1 : 0.5;
    return Array.from({ length: width * height * share * share }, (_, i) => {
      const [across, down] = [x * share + (i % (width * share)), y * share + Math.floor(i / (width * share))];
      return picture.data[offset + down * stride + across * step];
    });
  });
}

test('a crop holds exactly the samples under its rectangle', () => {
  const even = (min) => fc.integer({ min, max: 5 }).map((half) => 2 * half);
  const rects = fc.record({ x: even(0), y: even(0), width: even(1), height: even(1) });
  fc.assert(
    fc.property(fc.constantFrom('I420', 'NV12'), rects, even(0), even(0), (format, kept, right, below) => {
      const size = { width: kept.x + kept.width + right, height: kept.y + kept.height + below };
      const picture = blankPicture({ ...size, format, colour: BT709 });
      picture.data.forEach((_, i) => (picture.data[i] = (i * 7) % 251));
      const wanted = samplesOf(picture, kept);
      expect(samplesOf(cropInPlace(picture, kept), { ...kept, x: 0, y: 0 })).toEqual(wanted);
    }),
    { seed: 1 },
  );
});
