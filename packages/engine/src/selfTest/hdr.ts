import type { DevicePaths, SourceMs } from '@video-stamp/model';
import { openClip } from '../clip/openClip';
import type { Io } from '../context';
import { memoryFile } from '../device/memoryFile';
import { signatureOf } from '../video/check/signature';
import { decodeClip } from '../video/decode';
import { PictureReader } from '../video/pictureReader';
import { toneCurve } from '../video/yuv/toneCurve';
import { HDR_CLIP, HDR_SIGNAL } from './hdrClip';

/** Out of 255. A browser's own tone mapping is within this of ours, and none at all is not. */
const MOST_ERROR = 24;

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
    if (error > MOST_ERROR) throw new Error(detail);
    return detail;
  }
  throw new Error('no picture');
}
