import { describe, expect, test } from 'vitest';
import { setEditList } from '../support/boxes';
import { probe } from '../support/readers';
import {
  amplitude,
  between,
  damageSound,
  makeSoundClip,
  onsets,
  peak,
  pictureDelay,
  pitch,
  played,
  replaceBytes,
  roughness,
  tone,
} from '../support/sound';
import { scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const TONE = tone('gte(t,0.5)');
const STEREO = `${TONE}|${TONE}`;
/** An edit list with two parts rules out copying. */
const inTwoParts = (file) =>
  setEditList(file, [
    [0, 0.2],
    [0.2, 3],
  ]);

const KINDS = [
  ['aac.mkv', '-c:a aac', 48000],
  ['adts.ts', '-c:a aac', 44100],
  ['mp3.mp4', '-c:a libmp3lame', 44100],
  ['mp3-low.mov', '-c:a libmp3lame -ac 1', 22050],
  ['mp2.ts', '-c:a mp2', 48000],
  ['mp2.mkv', '-c:a mp2', 32000],
  ['ac3.m2ts', '-c:a ac3', 48000],
  ['aac.m2ts', '-c:a aac', 48000],
  ['mp2.m2ts', '-c:a mp2', 48000],
  ['mp3.m2ts', '-c:a libmp3lame', 44100],
  ['eac3.m2ts', '-c:a eac3', 48000],
  ['eac3.mp4', '-c:a eac3', 48000],
  ['opus.webm', '-c:a libopus', 48000],
  ['opus.mp4', '-c:a libopus -ac 1', 48000],
  ['vorbis.webm', '-c:a libvorbis', 44100],
  ['flac.mkv', '-c:a flac -sample_fmt s32', 96000],
  ['u8.mov', '-c:a pcm_u8', 8000],
  ['s24.mov', '-c:a pcm_s24be', 192000],
  ['s32.mkv', '-c:a pcm_s32le', 37800],
  ['f64.mov', '-c:a pcm_f64le', 48000],
] as const;

function expectTone(output, slack = 0.002) {
  const sound = played(output);
  const steady = between(sound, 0.75, 2.75);
  expect(probe(output).audio.codec_name).toBe('aac');
  expect(onsets(sound)).toHaveLength(1);
  expect(Math.abs(onsets(sound)[0] - pictureDelay(output) - 0.5)).toBeLessThan(slack);
  expect(Math.abs(pitch(steady) - 440)).toBeLessThan(1);
  expect(amplitude(steady)).toBeCloseTo(0.5, 1);
  expect(roughness(steady)).toBeLessThan(0.02);
}

describe.each(['worker', 'webview-ios16'] as const)('on %s', (host) => {
  const app = useEngine({ host });

  test.each(KINDS)('%s keeps its pitch, loudness and onset, with no notice', async (name, args, rate) => {
    const source = makeSoundClip(name, args, { rate, sound: args.includes('-ac 1') ? TONE : STEREO });
    const output = scratch('out.mp4');
    expect((await app.render({ sources: [source], output })).notices).toEqual([]);
    // ffmpeg before version 6 takes Opus's delay off twice in WebM, which makes the source 6.5 ms early.
    expectTone(output, name === 'opus.webm' ? 0.009 : undefined);
  });

  test.each([48000, 16000])('AAC at %i Hz is decoded across an edit list', async (rate) => {
    expectTone(await app.stamp(inTwoParts(makeSoundClip('aac.mp4', '-c:a aac', { rate })), []));
  });

  test('AAC whose header says HE-AAC is decoded at twice its core rate', async () => {
    const source = makeSoundClip('he.mp4', '-c:a aac', { rate: 24000, sound: STEREO });
    replaceBytes(source, Buffer.from('131056e500', 'hex'), Buffer.from('2b11880000', 'hex'));
    expect(probe(source).audio.sample_rate).toBe('48000');
    // Spectral band replication delays the sound by 962 samples.
    expectTone(await app.stamp(inTwoParts(source), []), 0.022);
  });

  test.each([
    ['aac.mp4', '-c:a aac -b:a 768k -aac_pns 0'],
    ['ac3.mkv', '-c:a ac3'],
    ['opus.mkv', '-c:a libopus'],
    ['vorbis.mkv', '-c:a libvorbis'],
    ['flac.mkv', '-c:a flac'],
    ['pcm.mov', '-c:a pcm_s16le'],
  ])('5.1 in %s keeps speech in the middle and each side on its side, and does not clip', async (name, args) => {
    const sound = [0, 1, 2, 3, 4, 5].map((n) => `2*${tone(`(eq(floor(t*5),${n})+gte(t,1.2))`)}`).join('|');
    const source = makeSoundClip(name, args, { sound });
    const output = await app.stamp(name === 'aac.mp4' ? inTwoParts(source) : source, []);
    const [left, right] = [played(output, 0), played(output, 1)];
    const levels = (side) => [0, 1, 2, 3, 4, 5].map((n) => amplitude(between(side, n / 5 + 0.05, n / 5 + 0.15)));
    const near = (values) => values.map((value) => expect.closeTo(value, 1));
    expect(levels(left)).toEqual(near([0.41, 0, 0.29, 0, 0.29, 0]));
    expect(levels(right)).toEqual(near([0, 0.41, 0.29, 0, 0, 0.29]));
    expect(roughness(between(left, 1.5, 2.5))).toBeLessThan(0.02);
  });

  test.each(['aac', 'libmp3lame', 'ac3', 'flac -strict -2'])('damaged %s packets become silence', async (codec) => {
    const sound = tone('(between(t,0.5,1.6)+gte(t,2.5))');
    const source = damageSound(makeSoundClip('damaged.mp4', `-c:a ${codec}`, { sound }), 1, 1.1);
    const output = scratch('out.mp4');
    const { notices } = await app.render({ sources: [codec === 'aac' ? inTwoParts(source) : source], output });
    const samples = played(output);
    expect(notices).toEqual([{ code: 'sound-damaged' }]);
    expect(peak(between(samples, 1.07, 1.09))).toBeLessThan(0.02);
    expect(amplitude(between(samples, 1.3, 1.5))).toBeCloseTo(0.5, 1);
    expect(onsets(samples).at(-1)).toBeCloseTo(2.5, 2);
  });

  test('sound that is all damage is refused by name', async () => {
    const source = damageSound(makeSoundClip('ruined.mp4', '-c:a ac3'), -1, 9);
    const problem = { code: 'sound-undecodable', values: { format: 'AC-3' } };
    await expect(app.stamp(source, [])).rejects.toMatchObject({ problem });
  });
});
