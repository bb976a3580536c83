import { checkGifLimits, photoTime, type GifInfo, type SourceFile } from '@video-stamp/model';
import type { ReadableFile } from '../context';
import { xmpDates } from '../metadata/videoXmp';
import type { Gif } from './format';
import { parseGif } from './parse';

export async function readGif(file: ReadableFile): Promise<Gif & { bytes: Uint8Array }> {
  checkGifLimits({ bytes: file.size });
  const bytes = await file.read(0, file.size);
  return { ...parseGif(bytes), bytes };
}

export function describeGif({ size, frames, note, xmp }: Gif, source: SourceFile, bytes: number): GifInfo {
  const dates = xmp && xmpDates(xmp);
  const delaysMs = frames.map(({ delayMs }) => delayMs);
  return {
    kind: 'gif',
    codec: 'gif',
    ...size,
    bytes,
    delaysMs,
    durationMs: delaysMs.reduce((sum, delay) => sum + delay),
    capture: photoTime({ xmp: dates && [...dates.shot, dates.created], note }, source),
    hasLocation: false,
  };
}

export const inspectGif = async (source: SourceFile, file: ReadableFile): Promise<GifInfo> =>
  describeGif(await readGif(file), source, file.size);
