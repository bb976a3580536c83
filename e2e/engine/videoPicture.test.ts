import { describe, expect, test } from 'vitest';
import { BT709, makeClip, plainStamp } from '../support/fixtures';
import { frameOf, maxDifference, differenceBelowStamp, pixels, probe, readStamp } from '../support/readers';
import { ffmpeg, scratch } from '../support/tools';
import { useEngine } from '../support/useEngine';

const app = useEngine();

const colourAt = (png, x, y) => pixels(png, '-crop', `12x12+${x - 6}+${y - 6}`, '-scale', '1x1');

describe('colour', () => {
  const bars = (png) => Buffer.concat([80, 228, 366, 503, 640, 777, 914, 1051].map((x) => colourAt(png, x, 300)));
  const bt601 = ['-vf', 'scale=in_color_matrix=bt709:out_color_matrix=bt601', '-colorspace', 'smpte170m'];

  test.each([
    { what: 'BT.709', args: BT709, matrix: 'bt709' },
    { what: 'BT.601', args: bt601, matrix: 'smpte170m' },
    { what: 'full range', args: [...BT709, '-pix_fmt', 'yuvj420p', '-color_range', 'pc'], matrix: 'bt709' },
    { what: '4:4:4', args: [...BT709, '-pix_fmt', 'yuv444p'], matrix: 'bt709' },
    { what: '10-bit 4:2:2', args: [...BT709, '-pix_fmt', 'yuv422p10le'], matrix: 'bt709' },
  ])('$what bars and a coloured box come out within 2 of 255', async ({ args, matrix }) => {
    const source = makeClip({ picture: 'smptehdbars', size: '1280x720', seconds: 0.3, audio: null, args });
    const output = await app.stamp(source, [plainStamp({ boxColor: '#c04020', color: '#c04020' })]);
    const exported = frameOf(output, 'last');
    expect(probe(output).video).toMatchObject({ codec_name: 'h264', color_space: matrix });
    expect(maxDifference(bars(exported), bars(frameOf(source)))).toBeLessThanOrEqual(2);
    expect(maxDifference(colourAt(exported, 300, 56), Uint8Array.of(0xc0, 0x40, 0x20))).toBeLessThanOrEqual(2);
  });

  test.each([
    ['1280x720', 'bt709'],
    ['640x360', 'smpte170m'],
  ])('untagged video of %s is labelled %s', async (size, matrix) => {
    const output = await app.stamp(makeClip({ size, seconds: 0.1, audio: null }), [plainStamp()]);
    expect(probe(output).video.color_space).toBe(matrix);
  });

  test('a half-transparent stamp lets half of the picture through', async () => {
    const source = makeClip({ picture: 'color=c=white', seconds: 0.3, audio: null });
    const output = await app.stamp(source, [plainStamp({ color: '#000000' }, { opacity: 0.5 })]);
    expect(maxDifference(colourAt(frameOf(output, 'last'), 100, 28), Uint8Array.of(128, 128, 128))).toBeLessThanOrEqual(
      2,
    );
  });
});

test.each([0, 90, 180, 270])('a clip turned by %i degrees has an upright stamp at its anchor', async (rotation) => {
  const source = makeClip({ size: '854x480', seconds: 0.2, rotation, args: ['-vf', 'lutyuv=y=val/2'] });
  const output = await app.stamp(source, [plainStamp({}, { anchor: 2 })]);
  const { width, height } = probe(source);
  expect(probe(output)).toMatchObject({ width, height });
  expect(readStamp(frameOf(output), 2)).toBe('2024-03-05 14:07:00 GMT');
  expect(differenceBelowStamp(frameOf(output), frameOf(source))).toBeLessThan(2);
});

test.each([
  { size: '1920x1080', rotation: 90, width: 720, height: 1280 },
  { size: '640x360', rotation: 0, width: 640, height: 360 },
])('720p makes $size into $width x $height', async ({ size, rotation, width, height }) => {
  const source = makeClip({ size, rotation, seconds: 0.2, args: [...BT709, '-vf', 'lutyuv=y=val/2'] });
  const output = await app.stamp(source, [plainStamp()], { export: { resolution: '720p' } });
  expect(probe(output)).toMatchObject({ width, height });
  expect(readStamp(frameOf(output))).toBe('2024-03-05 14:07:00 GMT');
  expect(differenceBelowStamp(frameOf(output), frameOf(source))).toBeLessThan(2);
});

test('frames that are not YUV are stamped through a canvas', async () => {
  const source = scratch('rgb.mp4');
  ffmpeg('-f', 'lavfi', '-i', 'smptebars=s=640x360:d=0.2', '-c:v', 'libx264rgb', '-crf', 10, source);
  const output = await app.stamp(source, [plainStamp()]);
  expect(readStamp(frameOf(output), 0, '70%x13%')).toContain('2024-03-05 14:07:00 GMT');
  expect(differenceBelowStamp(frameOf(output), frameOf(source))).toBeLessThan(3);
});
