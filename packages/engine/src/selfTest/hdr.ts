import type { DevicePaths, SourceMs } from '@video-stamp/model';
import { openClip } from '../clip/openClip';
import type { Io } from '../context';
import { memoryFile } from '../device/memoryFile';
import { signatureOf } from '../video/check/signature';
import { decodeClip } from '../video/decode';
import { PictureReader } from '../video/pictureReader';
import { isYuv } from '../video/yuv/fromPlanes';
import { toneCurve } from '../video/yuv/toneCurve';
import { HDR_CLIP, HDR_SIGNAL } from './hdrClip';

/** Out of 255. */
const MOST_ERROR = 12;

/** Each browser has its own tone curve. But all make the colour deeper, and one that is left as it came is washed out. */
const redness = ([red = 0, green = 0]: number[]): number => (red - green) / (red + 0.1);
const isConverted = (rgb: number[]): boolean => redness(rgb.map((value) => value / 255)) > 1.15 * redness(HDR_SIGNAL);

/** Reads an HDR clip as an export would, and compares its colour with the right one. */
export async function testHdr(pixels: DevicePaths['pixels'], io: Io): Promise<string> {
  using clip = await openClip(memoryFile(Uint8Array.from(atob(HDR_CLIP), (byte) => byte.charCodeAt(0))), io);
  const reader = await PictureReader.open(clip, pixels);
  const wanted = Float32Array.from(HDR_SIGNAL);
  toneCurve('hlg')(wanted);
  for await (const { sample } of decodeClip(clip, { start: 0 as SourceMs, end: clip.durationMs })) {
    const { cells } = signatureOf(await reader.read(sample), { width: 1, height: 1 });
    const error = Math.round(Math.max(...cells.map((value, i) => Math.abs(value - 255 * wanted[i]!))));
    const detail = `HLG comes as ${sample.format ?? 'opaque'} frames tagged ${sample.colorSpace.transfer}, ${error} of 255 off`;
    if (error > MOST_ERROR && ((isYuv(sample.format) && pixels === 'planes') || !isConverted(cells)))
      throw new Error(detail);
    return detail;
  }
  throw new Error('no picture');
}
