import { expect, test } from 'vitest';
import { BT709, makeClip, plainStamp } from '../support/fixtures';
import { frameOf, frameTimes, maxDifference, meanDifference, pixels, probe, readStamp } from '../support/readers';
import { useEngine } from '../support/useEngine';

const app = useEngine({ host: 'webview-ios16' });

const CODECS = { 'H.264': [], HEVC: ['-c:v', 'libx265', '-tag:v', 'hvc1', '-x265-params', 'log-level=none'] };
const lowerHalf = (png) => pixels(png, '-gravity', 'South', '-crop', '100%x50%+0+0', '-scale', '64x64!');
const bars = (png) =>
  Buffer.concat(
    [34, 108, 177, 245, 314, 382, 451, 519].map((x) => pixels(png, '-crop', `12x12+${x}+150`, '-scale', '1x1')),
  );

test.each(Object.entries(CODECS))('a turned %s clip keeps every frame and gets an upright stamp', async (_, codec) => {
  const args = [...codec, ...BT709, '-vf', 'lutyuv=y=val/2'];
  const source = makeClip({ size: '854x480', seconds: 0.5, rotation: 90, args });
  const output = await app.stamp(source, [plainStamp({}, { anchor: 2 })]);
  expect(probe(output)).toMatchObject({ width: 480, height: 854, audio: { codec_name: 'aac' } });
  expect(frameTimes(output)).toEqual(frameTimes(source));
  expect(readStamp(frameOf(output, 'last'), 2)).toBe('2024-03-05 14:07:00 GMT');
  expect(meanDifference(lowerHalf(frameOf(output, 'last')), lowerHalf(frameOf(source, 'last')))).toBeLessThan(2);
});

test.each(Object.entries(CODECS))('%s colour bars and a coloured box come out within 2 of 255', async (_, codec) => {
  const source = makeClip({ picture: 'smptehdbars', seconds: 0.3, audio: null, args: [...codec, ...BT709] });
  const exported = frameOf(await app.stamp(source, [plainStamp({ boxColor: '#c04020', color: '#c04020' })]), 'last');
  expect(maxDifference(bars(exported), bars(frameOf(source)))).toBeLessThanOrEqual(2);
  const box = pixels(exported, '-crop', '8x8+146+24', '-scale', '1x1');
  expect(maxDifference(box, Uint8Array.of(0xc0, 0x40, 0x20))).toBeLessThanOrEqual(2);
});
