import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, onTestFinished } from 'vitest';
import { phoneHost, standIn } from '../../../packages/cli/src/hosts/webview';
import { startEngine } from '../engine';
import { meanDifference, probe } from '../readers';
import { ffmpeg, scratch } from '../tools';

type BadPicture = 'black' | 'grey' | 'colourless' | 'frozen' | 'shifted';

export type Fault = {
  kind:
    | BadPicture
    | 'refusal'
    | 'error'
    | 'stall'
    | 'flushStall'
    | 'decoderStall'
    | 'decoderError'
    | 'blackDecoder'
    | 'greyPlanes'
    | 'paddedPlanes'
    | 'deadCanvas'
    | 'emptyBitmap'
    | 'deadThread'
    | 'silentDecoder'
    | 'silence';
  /** Which video codecs have it. By default, all but those in software. */
  where?: 'hardware' | 'always' | 'above720p';
  fromSecond?: number;
};

/** The phone's page with a broken codec, for the length of one test. */
export async function engineWith(fault: Fault) {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('inPage.ts', import.meta.url))],
    define: { FAULT: JSON.stringify(fault) },
    bundle: true,
    write: false,
  });
  const host = () => phoneHost(`<script>${outputFiles[0].text}</script>${standIn('document')}`);
  const running = await startEngine({ host });
  onTestFinished(() => running.close());
  return running;
}

/** A job that changes next to nothing, but has to encode. */
export const recoding = (source: string, more = {}) => ({
  sources: [source],
  output: scratch('out.mp4'),
  edit: { blurs: [{ shape: 'rect', rect: { x: 0, y: 0, w: 0.02, h: 0.02 }, radius: 5 }] },
  ...more,
});

/** Every frame, as ffmpeg decodes the two files. */
export function expectSamePictures(output: string, source: string, { width, height } = probe(source)) {
  const frames = (file: string) => ffmpeg('-i', file, '-s', '160x90', '-pix_fmt', 'yuv420p', '-f', 'rawvideo', '-');
  expect(probe(output)).toMatchObject({ width, height });
  expect(meanDifference(frames(output), frames(source))).toBeLessThan(1.5);
}

export async function expectFailure(rendering: Promise<unknown>, output: string, problem: object) {
  await expect(rendering).rejects.toMatchObject({ problem });
  expect(existsSync(output)).toBe(false);
}
