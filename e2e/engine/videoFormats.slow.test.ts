import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { makeClip, plainStamp } from '../support/fixtures';
import { differenceBelowStamp, frameOf, frameTimes, probe, readStamp } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const clip = (name, args, options = {}) =>
  makeClip({ name, size: '320x180', seconds: 0.3, audio: null, args, ...options });
const HEVC = ['-c:v', 'libx265', '-x265-params', 'log-level=none'];
const VP9 = ['-c:v', 'libvpx-vp9', '-deadline', 'realtime', '-b:v', '2M'];

describe.each(['worker', 'webview-ios16'] as const)('on the %s host', (host) => {
  const app = useEngine({ host });

  test.each([
    ['H.264 in Matroska', 'a.mkv', []],
    ['H.264 in a transport stream', 'a.ts', []],
    ['fragmented MP4', 'a.mp4', ['-movflags', 'frag_keyframe+empty_moov']],
    ['HEVC', 'a.mov', [...HEVC, '-tag:v', 'hvc1']],
    ['10-bit HEVC', 'a.mp4', [...HEVC, '-pix_fmt', 'yuv420p10le']],
    ['HEVC in a transport stream', 'a.ts', HEVC],
    ['VP8', 'a.webm', ['-c:v', 'libvpx', '-deadline', 'realtime', '-b:v', '2M']],
    ['VP9', 'a.webm', VP9],
    [
      'WebM as a browser records it',
      'a.webm',
      [...VP9, '-live', 1, '-vf', 'settb=1/1000,setpts=PTS+2*N', '-vsync', 'vfr', '-enc_time_base', '1:1000'],
    ],
    ['AV1', 'a.mp4', ['-c:v', 'libaom-av1', '-cpu-used', 8, '-usage', 'realtime']],
  ])('%s keeps its frames and picture', async (_, name, args) => {
    const source = clip(name, args);
    const output = await app.stamp(source, [plainStamp()]);
    expect(probe(output).video).toMatchObject({ codec_name: 'h264', pix_fmt: 'yuv420p', nb_frames: '9' });
    expect(differenceBelowStamp(frameOf(output, 8), frameOf(source, 8))).toBeLessThan(2.5);
  });

  test.each(['arib-std-b67', 'smpte2084'])("%s is tone-mapped as ffmpeg's mobius does it", async (transfer) => {
    const toHdr = `zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt2020:t=${transfer}:m=bt2020nc:r=tv:npl=203`;
    const tags = ['-color_primaries', 'bt2020', '-color_trc', transfer, '-colorspace', 'bt2020nc'];
    const source = clip(
      'hdr.mov',
      [
        ...HEVC,
        '-vf',
        `hue=s=0.6,setparams=color_primaries=bt709:color_trc=bt709:colorspace=bt709,${toHdr}`,
        '-pix_fmt',
        'yuv420p10le',
        ...tags,
      ],
      {
        picture: 'smptehdbars',
      },
    );
    const reference = scratch('reference.png');
    const mobius = 'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709';
    ffmpeg('-i', source, '-vf', `${mobius},format=gbrp`, '-frames:v', 1, reference);
    const output = await app.stamp(source, [plainStamp()]);
    expect(probe(output).video).toMatchObject({
      color_space: 'bt709',
      color_transfer: 'bt709',
      color_primaries: 'bt709',
    });
    expect(differenceBelowStamp(frameOf(output, 8), reference)).toBeLessThan(3);
    expect(differenceBelowStamp(frameOf(source), reference)).toBeGreaterThan(8);
  });
});

describe('shapes', () => {
  const app = useEngine();

  test.each([
    ['an odd size', () => clip('a.webm', [...VP9, '-vf', 'hue=s=0.2,scale=161:121,setsar=1']), 160, 120],
    ['wide pixels', () => clip('a.mp4', ['-vf', 'setsar=4/3'], { size: '240x180' }), 320, 180],
    ['one frame', () => clip('a.mp4', ['-frames:v', 1]), 320, 180],
    ['a tiny picture', () => clip('a.mp4', [], { picture: 'color=c=teal', size: '16x16' }), 16, 16],
  ])('%s shows the whole picture', async (_, make, width, height) => {
    const source = make();
    const output = await app.stamp(source, []);
    expect(probe(output)).toMatchObject({ width, height });
    expect(probe(output).video.sample_aspect_ratio ?? '1:1').toBe('1:1');
    const scaled = scratch('scaled.png');
    ffmpeg('-i', frameOf(source, 'last'), '-s', `${width}x${height}`, scaled);
    expect(differenceBelowStamp(frameOf(output, 'last'), scaled)).toBeLessThan(4);
  });

  test('4K stays 4K', async () => {
    const source = clip('a.mp4', ['-preset', 'ultrafast'], {
      size: '3840x2160',
      seconds: 0.06,
      picture: 'color=c=navy',
    });
    const output = await app.stamp(source, [plainStamp()]);
    expect(probe(output)).toMatchObject({ width: 3840, height: 2160 });
    expect(readStamp(frameOf(output))).toBe('2024-03-05 14:07:00 GMT');
  });

  test('a picture that changes shape midway is fitted to the first', async () => {
    const parts = [clip('a.ts', []), clip('b.ts', ['-output_ts_offset', 0.3], { size: '180x240' })];
    const source = scratch('both.ts');
    writeFileSync(source, Buffer.concat(parts.map((part) => readFileSync(part))));
    const fitted = scratch('fitted.png');
    ffmpeg('-i', frameOf(parts[1], 'last'), '-vf', 'scale=135:180,pad=320:180:92:0', fitted);
    const output = await app.stamp(source, []);
    expect(differenceBelowStamp(frameOf(output, 'last'), fitted)).toBeLessThan(4);
  });

  test('240 frames a second become 60, in the same time', async () => {
    const output = await app.stamp(clip('a.mp4', [], { fps: 240, seconds: 0.5 }), [plainStamp()]);
    expect(frameTimes(output)).toEqual(Array.from({ length: 30 }, (_, i) => expect.closeTo(i / 60, 3)));
  });

  test('of two video tracks the main one is taken, and the other is named', async () => {
    const [small, main, source] = [clip('a.mp4', [], { size: '160x90' }), clip('b.mp4', []), scratch('two.mp4')];
    ffmpeg(
      '-i',
      small,
      '-i',
      main,
      '-map',
      0,
      '-map',
      1,
      '-c',
      'copy',
      '-disposition:0',
      0,
      '-disposition:1',
      'default',
      source,
    );
    const { outputUri, notices } = await app.render({ sources: [source], output: scratch('out.mp4') });
    expect(probe(outputUri).width).toBe(320);
    expect(notices).toEqual([{ code: 'other-video-tracks' }]);
  });

  test('a clip is known by its bytes, whatever its name says', async () => {
    const misnamed = scratch('holiday.jpg');
    renameSync(clip('a.mkv', []), misnamed);
    expect(await app.engine.inspect({ uri: misnamed, name: 'holiday.jpg' })).toMatchObject({ kind: 'video' });
  });

  test.each([
    ['H.263', 'a.3gp', ['-c:v', 'h263', '-s', '176x144']],
    ['AVI', 'a.avi', []],
    ['DV', 'a.dv', ['-c:v', 'dvvideo', '-s', '720x576', '-r', 25]],
    ['DV', 'a.mov', ['-c:v', 'dvvideo', '-s', '720x576', '-r', 25]],
    ['MPEG-4 Part 2', 'a.mp4', ['-c:v', 'mpeg4']],
    ['MPEG-2', 'a.ts', ['-c:v', 'mpeg2video']],
    ['Motion JPEG', 'a.mov', ['-c:v', 'mjpeg', '-pix_fmt', 'yuvj420p']],
  ])('%s in %s is refused by name', async (format, name, args) => {
    const inspected = app.engine.inspect({ uri: clip(name, args), name });
    await expect(inspected).rejects.toMatchObject({ problem: { code: 'unsupported-format', values: { format } } });
  });

  test.each([
    ['too wide', () => clip('a.mp4', [], { size: '8200x16', seconds: 0.03, picture: 'color' })],
    ['too small', () => clip('a.mp4', [], { size: '8x8', picture: 'color' })],
    ['too long', () => clip('a.mkv', [], { fps: '1/3600', seconds: 14 * 3600, picture: 'color' })],
  ])('a clip that is %s is refused when it is opened', async (_, make) => {
    await expect(app.engine.inspect({ uri: make(), name: 'a' })).rejects.toMatchObject({
      problem: { code: 'video-past-limits' },
    });
  });
});
