import { describe, expect, test } from 'vitest';
import { setEditList } from '../support/boxes';
import { probe } from '../support/readers';
import { amplitude, between, makeSoundClip, onsets, pictureDelay, played, replaceBytes, tone } from '../support/sound';
import { scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

describe.each(['worker', 'webview-ios16'] as const)('timing on %s', (host) => {
  const app = useEngine({ host });
  const sound = tone('gte(mod(t,1),0.5)');
  const expectOnsets = async (source, times) => {
    const output = await app.stamp(source, []);
    const found = onsets(played(output));
    expect(found).toHaveLength(times.length);
    found.forEach((time, i) => expect(Math.abs(time - pictureDelay(output) - times[i])).toBeLessThan(0.004));
  };

  test.each([
    ['aac.ts', 'aac'],
    ['aac.mp4', 'aac'],
    ['pcm.mkv', 'pcm_s16le'],
  ])('a gap in %s becomes silence', async (name, codec) => {
    const source = makeSoundClip(name, `-c:a ${codec} -pes_payload_size 0 -af asetpts=PTS+gte(T\\,1.2)*0.25/TB`, {
      sound,
    });
    await expectOnsets(source, [0.5, 1.75, 2.75]);
  });

  test.each(['aac', 'ac3'])('%s that starts late stays late', async (codec) => {
    await expectOnsets(makeSoundClip('late.mkv', `-c:a ${codec} -af asetpts=PTS+0.3/TB`, { sound }), [0.8, 1.8, 2.8]);
  });

  test('an edit list that reorders parts is followed', async () => {
    const parts = [
      [2.2, 3],
      [0, 1],
    ];
    await expectOnsets(setEditList(makeSoundClip('cut.mp4', '-c:a aac', { sound }), parts), [0.3, 1.3]);
  });
});

describe('tracks', () => {
  const app = useEngine();
  const render = async (source) => {
    const output = scratch('out.mp4');
    return { output, notices: (await app.render({ sources: [source], output })).notices };
  };
  const loudThenQuiet = '-map 0 -map 1 -map 1 -c:a aac -filter:a:1 volume=0.5';
  const level = (file) => amplitude(between(played(file), 1, 2));

  test('the default track is taken, and the other is named', async () => {
    const args = `${loudThenQuiet} -c:a:0 ac3 -disposition:a:0 0 -disposition:a:1 default`;
    const { output, notices } = await render(makeSoundClip('two.mkv', args));
    expect(level(output)).toBeCloseTo(0.25, 1);
    expect(notices).toEqual([{ code: 'sound-track-left-out', values: { format: 'AC-3' } }]);
  });

  test('a track that can be read is taken before a default one that cannot', async () => {
    const source = makeSoundClip('spatial.mov', `${loudThenQuiet} -c:a:0 pcm_s16le -disposition:a:0 default`);
    const { output, notices } = await render(replaceBytes(source, Buffer.from('sowt'), Buffer.from('apac')));
    expect(level(output)).toBeCloseTo(0.25, 1);
    expect(notices).toEqual([{ code: 'sound-track-left-out', values: { format: 'Spatial Audio (APAC)' } }]);
  });

  test.each([
    ['DTS', 'dts.mkv', '-c:a dca -strict -2'],
    ['ALAC', 'alac.mov', '-c:a alac'],
    ['Blu-ray PCM', 'pcm.m2ts', '-c:a pcm_bluray -ac 2'],
    ['AAC (LATM)', 'latm.ts', '-c:a aac -mpegts_flags latm'],
    ['Opus', 'opus.ts', '-c:a libopus'],
  ])('%s is named in a notice', async (format, name, args) => {
    const { output, notices } = await render(makeSoundClip(name, args, { seconds: 1 }));
    expect(probe(output).audio).toBeUndefined();
    expect(notices).toEqual([{ code: 'sound-unsupported', values: { format } }]);
  });
});
