import { expect, test } from 'vitest';
import { makePhoto, plainStamp } from '../support/fixtures';
import { drawn } from '../support/photoFixtures';
import { maxDifference, meanDifference, pixels, readStamp, tagsOf } from '../support/readers';
import { run } from '../support/tools';
import { useEngine } from '../support/useEngine';

const host = useEngine({ host: 'webview-ios16' });

test.each([1, 7])('a panorama in orientation %i has no seams, and keeps its time', async (orientation) => {
  const tags = { 'Orientation#': orientation, DateTimeOriginal: '2024:03:05 23:07:00' };
  const source = makePhoto({ picture: 'testsrc', size: '8301x299', tags });
  const [png, jpeg] = [
    await host.stamp(source, [], { name: 'out.png' }),
    await host.stamp(source, [], { name: 'out.jpg' }),
  ];
  const expected = pixels(source);
  expect(maxDifference(pixels(png), expected)).toBeLessThan(4);
  expect(meanDifference(pixels(jpeg), expected)).toBeLessThan(2);
  for (const file of [png, jpeg]) {
    run('identify', '-regard-warnings', file);
    expect(tagsOf(file)).toMatchObject({ DateTimeOriginal: '2024:03:05 23:07:00' });
  }
});

test('a stamp that lies across two tiles is whole', async () => {
  const source = makePhoto({ picture: 'color=c=navy', size: '8192x480' });
  const output = await host.stamp(source, [plainStamp({}, { anchor: 4 })], { name: 'out.jpg' });
  expect(readStamp(output, 4, '12%x30%')).toContain('2024-03-05 14:07:00');
});

test('a long picture keeps its transparency, or lies on white', async () => {
  const source = drawn('in.png', ['-size', '4200x16', 'xc:none', 'xc:rgba(255,0,0,0.6)', '+append'], 'PNG32:');
  const rgba = (file) => run('convert', file, '-depth', 8, 'rgba:-');
  expect(maxDifference(rgba(await host.stamp(source, [], { name: 'out.png' })), rgba(source))).toBe(0);
  const onWhite = pixels(source, '-background', 'white', '-alpha', 'remove');
  expect(meanDifference(pixels(await host.stamp(source, [], { name: 'out.jpg' })), onWhite)).toBeLessThan(1);
});
