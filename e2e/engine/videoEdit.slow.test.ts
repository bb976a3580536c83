import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { setEditList } from '../support/boxes';
import { BT709, CUSTOM_TIME, makeClip, makePhoto, plainStamp } from '../support/fixtures';
import {
  differenceBelowStamp,
  frameOf,
  frameTimes,
  maxDifference,
  pixels,
  probe,
  readStamp,
  tagsOf,
} from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const app = useEngine();
const edited = (source, edit, job = {}) => app.stamp(source, [], { edit, ...job });

/** Frame N has the level 16 + 2N. There is a key frame each second, and B-frames between. */
const counter = (options = {}, ...args) =>
  makeClip({
    picture: 'color=c=black',
    size: '64x48',
    seconds: 3,
    args: [
      '-vf',
      'geq=lum=16+2*N:cb=128:cr=128',
      '-x264-params',
      'keyint=30:scenecut=0:b-adapt=0:bframes=3',
      '-crf',
      4,
      ...args,
    ],
    ...options,
  });

/** The number of every frame that is stored, shown or not. */
function framesIn(file) {
  const levels = ffmpeg(
    '-ignore_editlist',
    1,
    '-i',
    file,
    '-vf',
    'extractplanes=y,crop=1:1:32:24',
    '-vsync',
    'passthrough',
    '-f',
    'rawvideo',
    '-',
  );
  return [...levels].map((level) => Math.round((level - 16) / 2));
}
const run = (first, count, step = 1) => Array.from({ length: count }, (_, i) => first + i * step);
const packetsOf = (file) => ffmpeg('-i', file, '-map', '0:v', '-c', 'copy', '-f', 'data', '-');
const isCopy = (output, source) => packetsOf(source).includes(packetsOf(output));

describe('trim', () => {
  test.each([
    { trimStartMs: 400, trimEndMs: 1400, first: 12, count: 30, copied: false },
    { trimStartMs: 333, trimEndMs: 1367, first: 10, count: 31, copied: false },
    { trimStartMs: 1010, trimEndMs: 1990, first: 30, count: 30, copied: false },
    { trimStartMs: 1000, trimEndMs: 2000, first: 30, count: 30, copied: true },
    { trimStartMs: 2000, trimEndMs: 9000, first: 60, count: 30, copied: true },
    { trimStartMs: 1000, trimEndMs: 1633, first: 30, count: 19, copied: false },
  ])(
    '$trimStartMs to $trimEndMs stores $count frames from $first, and no others',
    async ({ first, count, copied, ...edit }) => {
      const source = counter();
      const output = await edited(source, edit);
      const { video, audio } = probe(output);
      expect(framesIn(output)).toEqual(run(first, count));
      expect(isCopy(output, source)).toBe(copied);
      const seconds = (Math.min(edit.trimEndMs, 3000) - edit.trimStartMs) / 1000;
      expect([video.duration, audio.duration].map(Number)).toEqual([
        expect.closeTo(seconds, 2),
        expect.closeTo(seconds, 2),
      ]);
      expect(Number(audio.nb_frames)).toBeLessThanOrEqual((seconds * 48000) / 1024 + 3);
    },
  );

  test.each([
    [{ trimStartMs: 1000, trimEndMs: 1400 }, 'trim-too-short'],
    [{ trimStartMs: 2800 }, 'trim-too-short'],
    [{ trimStartMs: 3000 }, 'trim-past-end'],
    [{ crop: { x: 0, y: 0, w: 0.1, h: 1 } }, 'crop-too-small'],
    [{ crop: { x: 0.5, y: 0, w: 0.6, h: 1 } }, 'invalid-edit'],
  ])('%j is refused', async (edit, code) => {
    await expect(edited(counter(), edit)).rejects.toMatchObject({ problem: { code } });
  });
});

describe('speed', () => {
  test.each([
    [0.25, 1],
    [0.5, 1],
    [1.5, 1],
    [2, 1],
    [4, 2],
  ])('at %d× the length follows, and one frame in %i is kept', async (speed, step) => {
    const output = await edited(counter({ audio: null }), { trimStartMs: 1000, speed });
    expect(probe(output).seconds).toBeCloseTo(2 / speed, 2);
    expect(framesIn(output)).toEqual(run(30, 60 / step, step));
  });

  test.each([0.25, 2, 4])('at %d× the clock of a trimmed clip shows when each frame was shot', async (speed) => {
    const source = makeClip({ picture: 'color=c=gray', seconds: 6, audio: null, args: ['-preset', 'ultrafast'] });
    const output = await edited(source, { trimStartMs: 2500, trimEndMs: 5000, speed, overlays: [plainStamp()] });
    const turn = frameTimes(output).findIndex((time) => time * speed >= 0.4999);
    const seconds = [0, turn - 1, turn, 'last'].map((frame) =>
      readStamp(frameOf(output, frame as number)).slice(17, 19),
    );
    expect(seconds).toEqual(['02', '02', '03', '05']);
  });

  test("a still stamp keeps the first exported frame's time", async () => {
    const source = makeClip({ picture: 'color=c=gray', seconds: 4, audio: null, args: ['-preset', 'ultrafast'] });
    const output = await edited(source, { trimStartMs: 2000, overlays: [plainStamp({ running: false })] });
    expect(readStamp(frameOf(output, 'last'))).toBe('2024-03-05 14:07:02 GMT');
  });

  test('the export is dated by its first frame, and knows when it is no longer in real time', async () => {
    const source = counter({ name: 'a.mov', audio: null, created: '2024-03-05T23:07:00+0900' });
    const output = await edited(source, { trimStartMs: 2000, speed: 0.5 });
    expect(tagsOf(output).CreationDate).toBe('2024:03:05 23:07:02+09:00');
    expect((await app.engine.inspect({ uri: output, name: 'a.mp4' })).capture.doubts).toEqual(['not-real-time']);
  });
});

describe('turn and crop', () => {
  const TURNS = { 0: 'null', 90: 'transpose=1', 180: 'hflip,vflip', 270: 'transpose=2' };
  const crop = { x: 0.25, y: 0.1, w: 0.5, h: 0.8 };
  function byFfmpeg(picture, rotation) {
    const wanted = scratch('wanted.png');
    ffmpeg('-i', picture, '-vf', `${TURNS[rotation]},crop=iw*0.5:ih*0.8:iw*0.25:ih*0.1`, wanted);
    return wanted;
  }

  test.each([
    [0, 0],
    [0, 90],
    [90, 0],
    [90, 180],
    [270, 270],
  ])(
    'a clip stored at %i° and turned by %i° is cropped as it is seen, and stamped upright',
    async (stored, rotation) => {
      const source = makeClip({
        size: '1280x720',
        seconds: 0.1,
        rotation: stored,
        audio: null,
        args: [...BT709, '-vf', 'lutyuv=y=val/2'],
      });
      const exported = frameOf(
        await edited(source, { rotation, crop, overlays: [plainStamp({ sizePt: 200 })] }),
        'last',
      );
      expect(differenceBelowStamp(exported, byFfmpeg(frameOf(source, 'last'), rotation))).toBeLessThan(2);
      expect(readStamp(exported)).toBe('2024-03-05 14:07:00 GMT');
    },
  );

  test.each([0, 90, 180, 270])('a photo turned by %i° and cropped keeps its exact pixels', async (rotation) => {
    const source = makePhoto({ name: 'a.png', size: '400x200' });
    const output = await edited(source, { rotation, crop }, { name: 'out.png' });
    expect(maxDifference(pixels(output), pixels(byFfmpeg(source, rotation)))).toBe(0);
  });
});

describe('edits that need no new pixels', () => {
  test('muting and turning copy the packets, and drop the location', async () => {
    const source = counter({ name: 'a.mov' }, '-metadata', 'location=+48.8577+002.2950/');
    const output = await edited(source, { audioMode: 'mute', rotation: 90 });
    expect(packetsOf(output).equals(packetsOf(source))).toBe(true);
    expect(probe(output)).toMatchObject({ width: 48, height: 64, audio: undefined });
    expect([source, output].map((file) => readFileSync(file).includes('48.8577'))).toEqual([true, false]);
  });

  describe.each(['worker', 'webview'] as const)('on the %s host', (host) => {
    const hosted = useEngine({ host });
    const streamOf = (file, type) => ffmpeg('-i', file, '-map', `0:${type}`, '-c', 'copy', '-f', 'data', '-');

    test.each([
      ['MP4', 'a.mp4', []],
      ['QuickTime with its index first', 'a.mov', ['-movflags', 'faststart']],
      ['fragmented MP4', 'a.mp4', ['-movflags', 'frag_keyframe+empty_moov+delay_moov']],
      ['Matroska', 'a.mkv', []],
    ])('picture and sound from %s come out byte for byte', async (_, name, args) => {
      const source = counter({ name }, ...args);
      const output = await hosted.stamp(source, [], { edit: { rotation: 180 } });
      expect(['v', 'a'].map((type) => streamOf(output, type).equals(streamOf(source, type)))).toEqual([true, true]);
      expect(framesIn(output)).toEqual(run(0, 90));
    });

    test('so does a clip that is copied in several batches', async () => {
      const source = makeClip({ seconds: 6, args: ['-vf', 'noise=alls=100:allf=t', '-preset', 'ultrafast', '-qp', 1] });
      const output = await hosted.stamp(source, [], { edit: { rotation: 90 } });
      expect(streamOf(source, 'v').length).toBeGreaterThan(35e6);
      expect(['v', 'a'].map((type) => streamOf(output, type).equals(streamOf(source, type)))).toEqual([true, true]);
    });
  });

  test('uneven frames that are stored out of order keep their times', async () => {
    const source = makeClip({
      size: '64x48',
      seconds: 3,
      args: ['-vf', 'select=lt(n\\,30)+not(mod(n\\,10))', '-vsync', 'vfr', '-b_strategy', 0],
    });
    const output = await edited(source, { audioMode: 'mute', trimEndMs: 2700 });
    expect(isCopy(output, source)).toBe(true);
    expect(frameTimes(output)).toEqual(frameTimes(source).map((time) => expect.closeTo(time, 4)));
  });

  test("a camera's own data in the packets is not copied along, since it can hold a location", async () => {
    const note = 'h264_metadata=sei_user_data=00112233-4455-6677-8899-aabbccddeeff+48.85837N';
    const source = counter({}, '-bsf:v', note);
    expect(readFileSync(source).includes('48.85837N')).toBe(true);
    const output = await edited(source, { audioMode: 'mute' });
    expect(readFileSync(output).includes('48.85837N')).toBe(false);
  });

  test("footage behind the source's own edit list is not copied along", async () => {
    const output = await edited(setEditList(counter(), [[0.5, 2]]), { audioMode: 'mute' });
    expect(framesIn(output)).toEqual(run(15, 45));
  });

  test('a lower quality is encoded afresh', async () => {
    const source = counter();
    expect(isCopy(await edited(source, {}, { export: { quality: 'low' } }), source)).toBe(false);
  });
});

describe('a frame as a photo', () => {
  test.each([0, 1200, 1233, 1260, 3000])(
    'at %i ms it is the frame that is shown then, with its time',
    async (trimStartMs) => {
      const source = counter({ name: 'a.mov', created: '2024-03-05T23:07:00+0900' });
      const index = Math.min(89, Math.floor((trimStartMs + 1) * 0.03));
      const still = await edited(source, { trimStartMs }, { name: 'frame.jpg' });
      expect(maxDifference(pixels(still), pixels(frameOf(source, index)))).toBeLessThanOrEqual(1);
      const shotAt = new Date(CUSTOM_TIME + Math.floor((index * 1000) / 30));
      const { SubSecDateTimeOriginal } = tagsOf(still);
      expect(new Date(SubSecDateTimeOriginal.replace(/:(\d\d):(\d\d) /, '-$1-$2T'))).toEqual(shotAt);
    },
  );

  test('it keeps the colours of BT.709 bars', async () => {
    const source = makeClip({ picture: 'smptehdbars', size: '1280x720', seconds: 0.1, args: BT709 });
    const row = (image) => pixels(image, '-crop', '1280x20+0+200', '-sample', '9x1!');
    expect(
      maxDifference(row(await edited(source, {}, { name: 'frame.png' })), row(frameOf(source))),
    ).toBeLessThanOrEqual(2);
  });

  test('stepping by spans visits every frame of an uneven clip once', async () => {
    const uri = makeClip({
      size: '64x48',
      fps: 60,
      audio: null,
      args: ['-vf', 'select=lt(n\\,9)+not(mod(n\\,7))', '-vsync', 'vfr'],
    });
    const { durationMs } = await app.engine.inspect({ uri, name: 'a' });
    const starts = [];
    for (let atMs = 0; atMs < durationMs && starts.length < 99;) {
      const span = await app.engine.frameSpan({ uri, atMs });
      starts.push(span.start / 1000);
      atMs = span.end;
    }
    expect(starts).toEqual(frameTimes(uri).map((time) => expect.closeTo(time, 4)));
  });
});
