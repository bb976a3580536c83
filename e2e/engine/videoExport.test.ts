import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { describe, expect, test } from 'vitest';
import { makeClip, plainStamp } from '../support/fixtures';
import { frameOf, frameTimes, probe, readStamp, soundOf } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const soundPackets = (file) => ffmpeg('-i', file, '-map', '0:a', '-c', 'copy', '-f', 'data', '-');

function fileOf(bytes) {
  const file = scratch('clip.mp4');
  writeFileSync(file, bytes);
  return file;
}

describe.each(['worker', 'webview'] as const)('on the %s host', (host) => {
  const app = useEngine({ host });

  test('a clip of several megabytes keeps every frame, and its sound packet for packet', async () => {
    const noisyBelow = 'split[a][b];[a]noise=alls=40:allf=t,crop=iw:ih*0.7[n];[b]lutyuv=y=40[d];[d][n]overlay=0:H-h';
    const source = makeClip({
      size: '1280x720',
      seconds: 1.5,
      args: ['-vf', noisyBelow, '-preset', 'ultrafast', '-crf', 28],
    });
    const before = readFileSync(source);
    const output = await app.stamp(source, [plainStamp()]);
    expect(probe(output)).toMatchObject({ video: { codec_name: 'h264' }, audio: { codec_name: 'aac' } });
    expect(frameTimes(output)).toHaveLength(45);
    expect(readStamp(frameOf(output, 'last'))).toBe('2024-03-05 14:07:01 GMT');
    expect(soundPackets(output).equals(soundPackets(source))).toBe(true);
    expect(soundOf(output).subarray(0, 4800)).toEqual(soundOf(source).subarray(0, 4800));
    expect(readFileSync(source).equals(before)).toBe(true);
  });

  test('PCM sound becomes AAC, in step to the sample', async () => {
    const source = makeClip({ name: 'pcm.mov', audio: 'pcm_s16le', args: ['-af', 'afade=in:st=0.5:d=0.001'] });
    const output = await app.stamp(source, [plainStamp()]);
    const onset = (file) => soundOf(file).findIndex((sample) => Math.abs(sample) > 0.06);
    expect(probe(output).audio.codec_name).toBe('aac');
    expect(Math.abs(onset(output) - onset(source))).toBeLessThan(48);
  });

  test('Cancel leaves no file, and the next export works', async () => {
    const source = makeClip({ size: '320x180', seconds: 30, audio: null, args: ['-preset', 'ultrafast'] });
    const job = { sources: [source], output: scratch('out.mp4'), edit: { overlays: [plainStamp()] } };
    const controller = new AbortController();
    const cancelled = app.render(job, { signal: controller.signal, onProgress: () => controller.abort() });
    await expect(cancelled).rejects.toMatchObject({ problem: { code: 'cancelled' } });
    expect(readdirSync(dirname(job.output))).toEqual([]);
    expect(existsSync(await app.stamp(makeClip({ seconds: 0.2 }), []))).toBe(true);
  });

  const whole = (...args) => readFileSync(makeClip({ args }));
  const mostOf = (bytes) => bytes.subarray(0, bytes.length * 0.8);
  test.each([
    ['an empty file', () => '', 'empty-file'],
    ['a text file', () => 'Notes from the site visit.\n'.repeat(40), 'not-media'],
    ['a clip cut off before its index', () => mostOf(whole()), 'damaged-file'],
    ['a clip cut off after its index', () => mostOf(whole('-movflags', 'faststart')), 'damaged-file'],
    [
      'a fragmented clip cut off',
      () => mostOf(whole('-movflags', 'frag_keyframe+empty_moov', '-g', 10)),
      'damaged-file',
    ],
  ])('%s is refused with its cause', async (_, bytes, code) => {
    const job = { sources: [fileOf(bytes())], output: scratch('out.mp4') };
    await expect(app.render(job)).rejects.toMatchObject({ problem: { code } });
    expect(readdirSync(dirname(job.output))).toEqual([]);
  });
});
