import { expect, test } from 'vitest';
import { makePhoto, plainStamp } from '../support/fixtures';
import { meanDifference, probe, readStamp } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const host = useEngine({ host: 'webview-ios16' });

/** By ffmpeg, since ImageMagick's usual limits are below these sizes. */
const lowerPart = (file) =>
  ffmpeg('-i', file, '-vf', 'format=rgb24,crop=iw:ih*0.8:0:ih*0.2,scale=600:400:flags=area', '-f', 'rawvideo', '-');

test.each([
  ['24 MP', 5712, 4284],
  ['48 MP', 8064, 6048],
  ['108 MP', 12000, 9000],
  ['panoramic', 40000, 2000],
])("a %s photo is exported at full size within an iPhone's limits", async (_, width, height) => {
  const source = makePhoto({ picture: 'testsrc2', size: `${width}x${height}` });
  const expected = lowerPart(source);
  for (const name of ['out.jpg', 'out.png']) {
    const [output, corner] = [await host.stamp(source, [plainStamp({ sizePt: 50 })], { name }), scratch('corner.png')];
    expect(probe(output)).toMatchObject({ width, height });
    expect(meanDifference(lowerPart(output), expected)).toBeLessThan(2);
    ffmpeg('-i', output, '-vf', 'crop=ih:ih/8:0:0,scale=1600:-1', corner);
    expect(readStamp(corner, 0, '100%x100%')).toContain('2024-03-05 14:07:00');
  }
});
