import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { readBuilt } from '../../packages/cli/src/hosts/host';
import { HOSTS } from '../../packages/cli/src/hosts/table';
import { makeClip } from '../support/fixtures';
import { usePhonePage } from '../support/phonePage';
import { ffmpeg, scratch } from '../support/tools';

const scopes = { webview: usePhonePage('webview'), 'webview-ios16': usePhonePage('webview-ios16') };

async function abilities() {
  const draws = async (width, height) => {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    const ways = [
      async () => context.getImageData(0, 0, 1, 1),
      async () => new OffscreenCanvas(1, 1).getContext('2d').drawImage(canvas, 0, 0),
      async () => (await createImageBitmap(canvas)).close(),
      async () => new VideoFrame(canvas, { timestamp: 0 }).close(),
      async () => canvas.convertToBlob({ type: 'image/jpeg' }),
    ];
    return (await Promise.allSettled(ways.map((way) => way()))).filter(({ status }) => status === 'fulfilled').length;
  };
  return {
    classes: ['AudioDecoder', 'AudioEncoder', 'AudioData', 'ImageDecoder'].filter((name) => name in self).length,
    filter: 'filter' in new OffscreenCanvas(1, 1).getContext('2d'),
    base64: 'fromBase64' in Uint8Array || 'toBase64' in Uint8Array.prototype,
    largestCanvas: await draws(8192, 2048),
    largerCanvas: await draws(4097, 4096),
  };
}

async function firstFrame({ codec, bytes, colorSpace }) {
  const frames = [];
  const decoder = new VideoDecoder({ output: (frame) => frames.push(frame), error: () => {} });
  decoder.configure({ codec, colorSpace });
  decoder.decode(new EncodedVideoChunk({ type: 'key', timestamp: 0, data: new Uint8Array(bytes) }));
  await decoder.flush();
  const planes = new Uint8Array(frames[0].allocationSize());
  await frames[0].copyTo(planes);
  return { format: frames[0].format, ...frames[0].colorSpace.toJSON(), luma: planes[0] };
}

describe.each(['page', 'worker'])('in the %s', (scope) => {
  test('what iOS 16 lacks is gone, though Chromium has it', async () => {
    expect(await scopes.webview[scope].evaluate(abilities)).toMatchObject({
      classes: 4,
      filter: true,
      largerCanvas: 5,
    });
    expect(await scopes['webview-ios16'][scope].evaluate(abilities)).toEqual({
      classes: 0,
      filter: false,
      base64: false,
      largestCanvas: 5,
      largerCanvas: 0,
    });
  });

  test.each([
    { codec: 'avc1.6e001e', name: 'hdr.h264', args: [] },
    { codec: 'hvc1.2.4.L30.B0', name: 'hdr.hevc', args: ['-c:v', 'libx265', '-x265-params', 'log-level=none'] },
  ])('HDR in $codec arrives as 8-bit NV12, not tone-mapped, tagged BT.709', async ({ codec, name, args }) => {
    const hlg = ['-pix_fmt', 'yuv420p10le', '-color_trc', 'arib-std-b67', '-color_primaries', 'bt2020'];
    const all = [...args, ...hlg, '-colorspace', 'bt2020nc', '-frames:v', 1, '-vf', 'lutyuv=y=0.7*maxval'];
    const file = makeClip({ name, picture: 'color=c=gray', size: '64x64', audio: null, args: all });
    const stored = ffmpeg('-i', file, '-f', 'rawvideo', '-').readUInt16LE(0);
    const colorSpace = { transfer: 'hlg', primaries: 'bt2020', matrix: 'bt2020-ncl', fullRange: false };
    const request = { codec, colorSpace, bytes: [...readFileSync(file)] };
    expect(await scopes['webview-ios16'][scope].evaluate(firstFrame, request)).toMatchObject({
      format: 'NV12',
      transfer: 'bt709',
      primaries: 'bt709',
      matrix: 'bt709',
      luma: Math.round(stored / 4),
    });
  });
});

test.each([
  ['ogg', false],
  ['webm', false],
  ['m4a', true],
])('whether decodeAudioData takes %s: %s', async (extension, isTaken) => {
  const file = scratch(`tone.${extension}`);
  ffmpeg('-f', 'lavfi', '-i', 'sine=d=0.1', file);
  const takes = (bytes) =>
    new OfflineAudioContext(1, 1, 48000).decodeAudioData(new Uint8Array(bytes).buffer).then(Boolean, () => false);
  const bytes = [...readFileSync(file)];
  expect(await scopes.webview.page.evaluate(takes, bytes)).toBe(true);
  expect(await scopes['webview-ios16'].page.evaluate(takes, bytes)).toBe(isTaken);
});

test("the phone's page holds none of this", async () => {
  const [phone, { page }] = [await readBuilt('page.js'), await HOSTS['webview-ios16']()];
  for (const mark of ['Canvas area exceeds', 'VideoDecoder is not configured', 'new WebSocket']) {
    expect(page).toContain(mark);
    expect(phone).not.toContain(mark);
  }
});
