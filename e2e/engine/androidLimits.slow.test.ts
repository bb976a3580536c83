import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { makeClip } from '../support/fixtures';
import { usePhonePage } from '../support/phonePage';
import { ffmpeg, scratch } from '../support/tools';

const phone = usePhonePage('webview-android');

test.each(['page', 'worker'])("the %s says that it is Android's WebView", async (scope) => {
  expect(await phone[scope].evaluate(() => navigator.userAgent)).toMatch(/Android.*; wv\).*Chrome\/\d+/);
});

test('a decoded frame is NV12 in a padded buffer', async () => {
  const file = makeClip({ name: 'a.h264', size: '200x120', audio: null, args: ['-frames:v', 1] });
  const frame = await phone.worker.evaluate(
    async (bytes) => {
      const frames = [];
      const decoder = new VideoDecoder({ output: (frame) => frames.push(frame), error: () => {} });
      decoder.configure({ codec: 'avc1.64001e' });
      decoder.decode(new EncodedVideoChunk({ type: 'key', timestamp: 0, data: new Uint8Array(bytes) }));
      await decoder.flush();
      const planes = new Uint8Array(frames[0].allocationSize());
      await frames[0].copyTo(planes);
      return { format: frames[0].format, coded: [frames[0].codedWidth, frames[0].codedHeight], planes: [...planes] };
    },
    [...readFileSync(file)],
  );
  expect(frame).toMatchObject({ format: 'NV12', coded: [256, 128] });
  expect(Buffer.from(frame.planes).equals(ffmpeg('-i', file, '-pix_fmt', 'nv12', '-f', 'rawvideo', '-'))).toBe(true);
});

test('the encoder crops to whole blocks, and reports the size that it was asked for', async () => {
  const { bytes, reported } = await phone.worker.evaluate(async () => {
    let result;
    const output = (chunk, { decoderConfig }) => {
      const bytes = new Uint8Array(chunk.byteLength);
      chunk.copyTo(bytes);
      result = { bytes: [...bytes], reported: [decoderConfig.codedWidth, decoderConfig.codedHeight] };
    };
    const encoder = new VideoEncoder({ output, error: () => {} });
    encoder.configure({ codec: 'avc1.42001e', width: 200, height: 120, avc: { format: 'annexb' } });
    const planes = new Uint8Array(200 * 180).fill(128).fill(235, 200 * 112, 200 * 120);
    encoder.encode(new VideoFrame(planes, { format: 'I420', codedWidth: 200, codedHeight: 120, timestamp: 0 }));
    await encoder.flush();
    return result;
  });
  const file = scratch('cropped.h264');
  writeFileSync(file, Buffer.from(bytes));
  const luma = ffmpeg('-i', file, '-vf', 'extractplanes=y', '-f', 'rawvideo', '-');
  expect(reported).toEqual([200, 120]);
  expect(luma.length).toBe(192 * 112);
  expect(Math.max(...luma)).toBeLessThan(135);
});
