import { readFileSync, writeFileSync } from 'node:fs';
import { parseJobFile } from '@video-stamp/model';
import { describe, expect, test } from 'vitest';
import { makePhoto, plainStamp } from '../support/fixtures';
import { drawn } from '../support/photoFixtures';
import {
  frameOf,
  frameTimes,
  inkBox,
  maxDifference,
  meanDifference,
  pixels,
  probe,
  readStamp,
  soundOf,
} from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const plain = (colour, options = {}) => makePhoto({ picture: `color=c=${colour}`, size: '400x300', ...options });
const pair = () => [plain('white'), plain('white')];
const greyAt = (png) => pixels(png, '-gravity', 'Center', '-crop', '1x1+0+0')[0];

/** Silent for its first second, then a tone. */
function music(name, seconds) {
  const file = scratch(name);
  ffmpeg('-f', 'lavfi', '-i', `sine=440:d=${seconds}`, '-af', 'afade=in:st=1:d=0.001', file);
  return file;
}

/** The peak of each half second, as a share of the tone's. */
function levels(file) {
  const sound = soundOf(file);
  const peak = (i) =>
    sound.subarray(i * 24000 + 2400, (i + 1) * 24000 - 2400).reduce((most, value) => Math.max(most, value), 0);
  return Array.from({ length: Math.round(sound.length / 24000) }, (_, i) => Math.round((peak(i) / 0.125) * 4) / 4);
}

const frameAt = (file, seconds) =>
  frameOf(
    file,
    frameTimes(file).findLastIndex((time) => time <= seconds),
  );

describe.each(['worker', 'webview-ios16'] as const)('on the %s host', (host) => {
  const app = useEngine({ host });

  test('slides change exactly on time, and the music ends with them', async () => {
    const sources = ['0x404040', '0x808080', '0xc0c0c0'].map((colour) => plain(colour));
    const slideshow = { durationsMs: [700, 2000, 1300], aspect: 'r4_3', musicUri: music('a.mp3', 9) };
    const { outputUri } = await app.render({
      sources,
      output: scratch('out.mp4'),
      slideshow,
      export: { resolution: '720p' },
    });
    const { video, audio, width, height } = probe(outputUri);
    expect([width, height, Number(video.duration), Number(audio.duration)]).toEqual([
      960,
      720,
      4,
      expect.closeTo(4, 2),
    ]);
    const shown = frameTimes(outputUri).map((time, i) => ({
      time,
      slide: Math.round(greyAt(frameOf(outputUri, i)) / 64),
    }));
    expect(shown.filter(({ slide }, i) => slide !== shown[i - 1]?.slide)).toEqual([
      { time: 0, slide: 1 },
      { time: 0.7, slide: 2 },
      { time: 2.7, slide: 3 },
    ]);
  });
});

describe('a slideshow', () => {
  const app = useEngine();
  const show = (sources, slideshow = {}, job = {}) =>
    app.render({ sources, output: scratch('out.mp4'), slideshow, ...job });

  test.each([
    ['square', { x: 0, y: 135, width: 1080, height: 810 }, 1080, 1080],
    ['portrait', { x: 0, y: 555, width: 1080, height: 810 }, 1080, 1920],
    ['r16_9', { x: 240, y: 0, width: 1440, height: 1080 }, 1920, 1080],
  ])('%s fits each photo in the centre of the letterbox', async (aspect, box, width, height) => {
    const { outputUri } = await show(pair(), { aspect, letterboxColor: '#204060' });
    expect(probe(outputUri)).toMatchObject({ width, height, seconds: 4, audio: undefined });
    expect(inkBox(frameOf(outputUri))).toEqual(box);
    expect(
      maxDifference(pixels(frameOf(outputUri), '-crop', '1x1+9+9'), Uint8Array.of(0x20, 0x40, 0x60)),
    ).toBeLessThanOrEqual(3);
  });

  test('a see-through letterbox shows nothing of the slide before', async () => {
    const sources = [plain('white', { size: '400x400' }), plain('white')];
    const { outputUri } = await show(sources, { aspect: 'square', letterboxColor: '#00000080' });
    expect(Math.max(...pixels(frameAt(outputUri, 2), '-crop', '1x1+9+9'))).toBeLessThanOrEqual(3);
  });

  test('each quality is sharper and larger than the one below', async () => {
    const sources = [1, 2].map((seed) =>
      drawn('a.jpg', [
        '-seed',
        seed,
        '-size',
        '1500x1500',
        'plasma:fractal',
        '-attenuate',
        0.5,
        '+noise',
        'Gaussian',
        '-modulate',
        '100,40',
        '-quality',
        92,
        '-sampling-factor',
        '2x2',
      ]),
    );
    const grey = (image, ...steps) => pixels(image, ...steps, '-grayscale', 'Rec709Luma');
    const references = sources.map((source) => grey(source, '-filter', 'Lanczos', '-resize', '1080x1080'));
    const exports = [];
    for (const quality of ['low', 'medium', 'high']) {
      const job = { sources, output: scratch('out.mp4'), slideshow: { aspect: 'square' }, export: { quality } };
      const { outputUri, bytes } = await app.render(job);
      const errors = references.map((reference, i) => meanDifference(grey(frameAt(outputUri, 2 * i + 0.2)), reference));
      exports.push({ bytes, error: Math.max(...errors) });
    }
    for (const [worse, better] of [exports, exports.slice(1)]) {
      expect(better.bytes).toBeGreaterThan(1.1 * worse.bytes);
      expect(better.error).toBeLessThan(worse.error);
    }
    expect(exports[2].error).toBeLessThan(2);
  });

  test.each([
    [{}, [0, 0, 1, 1, 0, 0, 0, 0]],
    [{ musicOffsetMs: 1000 }, [1, 1, 0, 0, 0, 0, 0, 0]],
    [{ musicLoop: true }, [0, 0, 1, 1, 0, 0, 1, 1]],
    [{ musicOffsetMs: 1000, musicLoop: true, fadeOut: true }, [1, 1, 1, 1, 1, 0.75, 0.5, 0.25]],
  ])('short music with %j has the levels %j', async (settings, wanted) => {
    const { outputUri } = await show(
      pair(),
      { musicUri: music('a.wav', 2), ...settings },
      { export: { resolution: '720p' } },
    );
    expect(levels(outputUri)).toEqual(wanted);
  });

  test("each slide has its own photo's time or none, and the watermark throughout", async () => {
    const dated = (DateTimeOriginal) => plain('black', { tags: { DateTimeOriginal } });
    const sources = [dated('2021:05:06 07:08:09'), plain('black', { name: 'scan.jpg' }), dated('2024:03:05 14:07:00')];
    const overlays = [
      plainStamp({ source: 'fileTime', zone: 'recorded' }),
      { kind: 'watermark', text: 'North site', anchor: 8 },
    ];
    const job = {
      sources: sources.map((uri) => ({ uri, name: uri.split('/').pop() })),
      output: { uri: scratch('out.mp4'), format: 'mp4' },
    };
    const parsed = parseJobFile({ sources, output: 'a.mp4', slideshow: {}, edit: { overlays } }, Date.now());
    const { outputUri, notices } = await app.engine.render({ ...parsed, ...job, allowModified: false });
    const frames = [1.9, 2, 4].map((seconds) => frameAt(outputUri, seconds));
    expect(frames.map((frame) => readStamp(frame))).toEqual(['2021-05-06 07:08:09', '', '2024-03-05 14:07:00']);
    expect(frames.map((frame) => readStamp(frame, 8))).toEqual(Array(3).fill('North site'));
    expect(notices).toEqual([{ code: 'slide-has-no-time', file: 'scan.jpg' }]);
  });

  test('a photo with only a modified time is named, and not stamped unasked', async () => {
    const sources = [
      plain('black', { tags: { DateTimeOriginal: '2021:05:06 07:08:09' } }),
      plain('black', { name: 'scan.jpg' }),
    ];
    const edit = { overlays: [plainStamp({ source: 'fileTime' })] };
    await expect(show(sources, {}, { edit })).rejects.toThrow('scan.jpg');
  });

  function broken(name) {
    const file = makePhoto({ name });
    writeFileSync(file, readFileSync(file).subarray(0, 9000));
    return file;
  }

  test('unreadable photos are named, and the others keep their lengths', async () => {
    const sources = [plain('white'), broken('b.jpg'), plain('black'), broken('d.jpg')];
    const { outputUri, notices } = await show(sources, {
      durationsMs: [1000, 2000, 3000, 4000],
      musicUri: music('a.m4a', 9),
    });
    expect(notices).toEqual(['b.jpg', 'd.jpg'].map((file) => ({ code: 'slide-left-out', file })));
    expect(probe(outputUri).seconds).toBeCloseTo(4, 2);
    expect([0.9, 1].map((seconds) => greyAt(frameAt(outputUri, seconds)) > 128)).toEqual([true, false]);
  });

  test.each([
    ['one readable photo', () => show([plain('white'), broken('b.jpg')]), 'b.jpg'],
    ['one photo', () => show([plain('white')]), 'at least 2'],
    ['101 photos', () => show(Array(101).fill('a.jpg')), '100'],
    ['too few lengths', () => show(pair(), { durationsMs: [1000] }), 'each source'],
    ['a slide of 11 s', () => show(pair(), { durationsMs: [1000, 11000] }), '10000'],
    [
      'music that starts after its end',
      () => show(pair(), { musicUri: music('a.wav', 2), musicOffsetMs: 3000 }),
      'music-offset',
    ],
  ])('%s is refused with the cause', async (_, attempt, cause) => {
    await expect(attempt()).rejects.toThrow(cause);
  });
});
