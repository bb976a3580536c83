import { outputStem, parseEdit } from '@video-stamp/model';
import fc from 'fast-check';
import { nameOf } from '../platform/pathParts';
import { outputPath, sourcePath } from './paths';

const STAMPED = parseEdit({ overlays: [{ kind: 'timestamp' }] });

test.each([
  ['IMG_0042.HEIC', 'IMG_0042-stamped.jpg'],
  ['Roof 2024.03.05 north.jpeg', 'Roof 2024.03.05 north-stamped.jpg'],
  ['Visit 2024.03.05', 'Visit 2024.03.05-stamped.jpg'],
  ['屋根の点検.png', '屋根の点検-stamped.jpg'],
  ['../../a:b?.jpg', '_.._a_b_-stamped.jpg'],
  ['.jpg', 'media-stamped.jpg'],
])('%s is exported as %s', (name, exported) => {
  expect(nameOf(outputPath('a', outputStem(name, STAMPED), 'jpg'))).toBe(exported);
});

test('any text gives one short, visible file name inside the project', () => {
  const unit = fc.oneof(fc.string({ unit: 'binary', maxLength: 2 }), fc.constantFrom(...'./\\ \0\n😀', '\ud800'));
  const property = fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (name) => {
    const path = outputPath('a', outputStem(name, STAMPED), 'mp4');
    expect(path).toMatch(/^projects\/a\/exports\/[\da-f-]+\/[^./\\\p{Cc}\p{Cs}][^/\\\p{Cc}\p{Cs}]*-stamped\.mp4$/u);
    expect(Buffer.byteLength(nameOf(path))).toBeLessThanOrEqual(255);
    expect(sourcePath('a', name)).toMatch(/^projects\/a\/source(\.[a-z\d]+)?$/);
  });
  fc.assert(property, { seed: 1 });
});
