import { writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { makeClip, makePhoto } from '../support/fixtures';
import { probe } from '../support/readers';
import {
  amplitude,
  between,
  makeSoundClip,
  onsets,
  peak,
  pitch,
  played,
  RATE,
  roughness,
  tone,
} from '../support/sound';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const FPS = 30;

function makeSound(name, seconds, args = '', sound = tone('1')) {
  const file = scratch(name);
  ffmpeg('-f', 'lavfi', '-i', `aevalsrc='${sound}':s=44100:d=${seconds}`, ...args.split(' ').filter(Boolean), file);
  return file;
}

const silentClip = makeClip({ size: '64x64', seconds: 3, audio: null });

function expectToEndTogether(file) {
  const { video, audio } = probe(file);
  expect(Math.abs(Number(audio.start_time) + Number(audio.duration) - Number(video.duration))).toBeLessThan(0.003);
}

const packetHashes = (file) =>
  ffmpeg('-i', file, '-vn', '-c', 'copy', '-f', 'framemd5', '-')
    .toString()
    .match(/\b[0-9a-f]{32}$/gm);

describe.each(['worker', 'webview-ios16'] as const)('on %s', (host) => {
  const app = useEngine({ host });
  async function edited(source, edit) {
    const output = scratch('out.mp4');
    await app.render({ sources: [source], output, edit });
    return output;
  }
  const replaced = (audioUri, edit = {}) => edited(silentClip, { audioMode: 'replace', audioUri, ...edit });

  test.each([0.25, 0.5, 1.5, 2])(
    'kept sound at %s× keeps its pitch, its sides and its step, to its end',
    async (speed) => {
      const sound = `${tone('gte(t,1)')}|${tone('between(t,0.5,0.7)')}`;
      const source = makeSoundClip('sides.mp4', '-c:a aac', { sound, seconds: 2, fps: FPS });
      const output = await edited(source, { speed, trimStartMs: 200 });
      const [left, right, end] = [played(output, 0), played(output, 1), 1.8 / speed];
      const frame = 1 / (FPS * speed);
      expect(Math.abs(onsets(left)[0] - 0.8 / speed)).toBeLessThan(frame);
      expect(Math.abs(onsets(right)[0] - 0.3 / speed)).toBeLessThan(frame);
      const steady = between(left, 0.9 / speed, end - frame);
      expect(Math.abs(pitch(steady) - 440)).toBeLessThan(4);
      expect(amplitude(between(left, end - 2 * frame, end - frame))).toBeGreaterThan(0.45);
      expect(peak(between(right, 0.9 / speed, end))).toBeLessThan(0.02);
      expectToEndTogether(output);
    },
  );

  test.each([
    ['mono.mp4', '-c:a aac'],
    ['stereo.mp4', '-c:a aac -ac 2'],
    ['pcm.mov', '-c:a pcm_s16le'],
  ])('kept sound that stops early ends in silence: %s', async (name, args) => {
    const output = await edited(makeSoundClip(name, `${args} -af atrim=end=2`, { fps: FPS }), {});
    expectToEndTogether(output);
    expect(amplitude(between(played(output), 1, 1.9))).toBeGreaterThan(0.3);
    expect(played(output).length).toBeGreaterThanOrEqual(3 * RATE);
    expect(peak(between(played(output), 2.1, 3))).toBeLessThan(0.001);
  });

  test.each([
    ['a.mp3', '', 'MP3'],
    ['bare.mp3', '-write_xing 0', 'MP3'],
    ['a.m4a', '', 'AAC'],
    ['a.aac', '', 'AAC'],
    ['a.wav', '', 'PCM'],
    ['a.flac', '', 'FLAC'],
    ['a.ogg', '-c:a libvorbis', 'Vorbis'],
    ['a.opus', '', 'Opus'],
  ])('a short %s loops with no gap or click', async (name, args, codec) => {
    const uri = makeSound(name, 0.7106, args);
    const info = await app.engine.inspectSound({ uri });
    expect(info.codec).toBe(codec);
    expect(Math.abs(info.durationMs - 711)).toBeLessThan(60);

    const output = await replaced(uri);
    expectToEndTogether(output);
    const heard = between(played(output), 0.1, 2.98);
    const levels = Array.from({ length: 570 }, (_, i) => peak(heard.subarray(i * 240, (i + 1) * 240)));
    expect(Math.min(...levels)).toBeGreaterThan(0.2);
    expect(roughness(heard)).toBeLessThan(0.03);
  });

  test('a loop keeps its beat, at normal speed under a slowed picture', async () => {
    const output = await replaced(makeSound('beat.wav', 0.5, '', tone('between(t,0.1,0.2)')), { speed: 0.5 });
    const found = onsets(played(output));
    expect(found).toHaveLength(12);
    found.forEach((time, lap) => expect(time).toBeCloseTo(0.1 + lap / 2, 2));
  });

  test('a long sound is cut with a fade', async () => {
    const output = await replaced(makeSound('long.flac', 4));
    expectToEndTogether(output);
    expect(peak(between(played(output), 2.98, 2.99))).toBeGreaterThan(0.45);
    expect(peak(between(played(output), 2.9995, 3))).toBeLessThan(0.1);
  });

  test("a video's AAC that is long enough is copied", async () => {
    const uri = makeClip({ size: '64x64', seconds: 4 });
    const output = await replaced(uri);
    expectToEndTogether(output);
    const copied = packetHashes(output);
    expect(copied.length).toBeGreaterThan(140);
    expect(packetHashes(uri).join()).toContain(copied.join());
  });

  test('a file that will not do is named as the sound file', async () => {
    const empty = scratch('empty.mp3');
    writeFileSync(empty, '');
    const unsupported = (format) => ({ code: 'sound-file-unsupported', values: { format } });
    for (const [uri, problem] of [
      [scratch('gone.mp3'), { code: 'sound-file-missing' }],
      [empty, { code: 'sound-file-no-sound' }],
      [silentClip, { code: 'sound-file-no-sound' }],
      [makePhoto({ size: '64x64' }), { code: 'sound-file-no-sound' }],
      [makeSound('alac.m4a', 0.2, '-c:a alac'), unsupported('ALAC')],
      [makeSound('a.aiff', 0.2), unsupported('AIF')],
      [makeSound('a.wma', 0.2), unsupported('ASF')],
      [makeSound('adpcm.wav', 0.2, '-c:a adpcm_ms'), { code: 'sound-file-compressed-wave' }],
    ]) {
      await expect(app.engine.inspectSound({ uri })).rejects.toMatchObject({ problem });
      await expect(replaced(uri)).rejects.toMatchObject({ problem });
    }
  });
});
