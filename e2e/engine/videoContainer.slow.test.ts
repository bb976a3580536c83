import { expect, test } from 'vitest';
import { setEditList, setMatrix } from '../support/boxes';
import { makeClip, plainStamp } from '../support/fixtures';
import { frameOf, frameTimes, differenceBelowStamp, probe, readStamp } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const app = useEngine();
const dim = ['-vf', 'lutyuv=y=val/2'];

test.each([[[-1, 0, 0, 1]], [[1, 0, 0, -1]], [[0, 1, 1, 0]], [[0, -1, -1, 0]]])(
  'a clip mirrored by the matrix %j looks the same, with a stamp that reads forwards',
  async (matrix) => {
    const source = setMatrix(makeClip({ size: '640x480', seconds: 0.1, audio: null, args: dim }), matrix);
    const exported = frameOf(await app.stamp(source, [plainStamp()]));
    expect(differenceBelowStamp(exported, frameOf(source))).toBeLessThan(2);
    expect(readStamp(exported)).toBe('2024-03-05 14:07:00 GMT');
  },
);

test('footage that an edit list hides at either end stays out, whatever the tracks are numbered', async () => {
  const source = makeClip({
    seconds: 3,
    args: ['-streamid', '0:7', '-streamid', '1:1', '-use_stream_ids_as_track_ids', 1],
  });
  const [first, last] = [frameOf(source, 30), frameOf(source, 59)];
  const output = await app.stamp(setEditList(source, [[1, 2]]), []);
  expect(frameTimes(output)).toHaveLength(30);
  expect(Number(probe(output).audio.nb_frames)).toBeLessThan(51);
  expect(differenceBelowStamp(frameOf(output), first)).toBeLessThan(1);
  expect(differenceBelowStamp(frameOf(output, 'last'), last)).toBeLessThan(1);
});

test('the clock jumps with a cut in the middle of a clip', async () => {
  const source = makeClip({ name: 'cut.mov', seconds: 4, created: '2024-03-05T10:00:00+0000', args: dim });
  const afterCut = frameOf(source, 90);
  setEditList(source, [
    [0, 1],
    [3, 4],
  ]);
  const output = await app.stamp(source, [plainStamp({ source: 'fileTime' })]);
  expect(probe(output).seconds).toBeCloseTo(2, 1);
  expect(readStamp(frameOf(output, 29))).toBe('2024-03-05 10:00:00 GMT');
  expect(readStamp(frameOf(output, 30))).toBe('2024-03-05 10:00:03 GMT');
  expect(differenceBelowStamp(frameOf(output, 30), afterCut)).toBeLessThan(1);
});

test('a clip that starts inside an open group of pictures plays from its key frame', async () => {
  const whole = makeClip({
    seconds: 2,
    audio: null,
    args: ['-x264-params', 'open-gop=1:keyint=24:b-adapt=0:bframes=4'],
  });
  const source = scratch('cut.mp4');
  ffmpeg('-ss', 0.9, '-i', whole, '-c', 'copy', source);
  const output = await app.stamp(source, []);
  expect(frameTimes(output)).toEqual(frameTimes(source).map((time) => expect.closeTo(time, 2)));
  expect(differenceBelowStamp(frameOf(output, 'last'), frameOf(whole, 'last'))).toBeLessThan(1);
});
