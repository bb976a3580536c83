import { checkGifLimits, photoTime, type GifInfo, type SourceFile } from '@video-stamp/model';
import type { ByteRange, ReadableFile } from '../context';
import { xmpDates } from '../metadata/videoXmp';
import type { Gif } from './format';
import { GifParser } from './parse';
import { PIECE_BYTES, readInTurn } from './read';

export async function listGif(file: ReadableFile, pieceBytes: number = PIECE_BYTES): Promise<Gif> {
  const { size } = file;
  checkGifLimits({ bytes: size });
  const ranges: ByteRange[] = [];
  for (let at = 0; at < size; at += pieceBytes) ranges.push([at, Math.min(size, at + pieceBytes)]);
  let parser: GifParser | undefined;
  for await (const piece of readInTurn(file, ranges)) {
    if (parser) parser.add(piece);
    else parser = new GifParser(piece);
  }
  return (parser ?? new GifParser(new Uint8Array())).finish();
}

/** Only a walk through the whole file finds its frames, and an export mostly follows an inspection. */
let inspected: { key: string; gif: Gif } | undefined;

const keyOf = ({ uri, modifiedMs }: SourceFile, { size }: ReadableFile): string =>
  JSON.stringify([uri, modifiedMs, size]);

export const openGif = async (source: SourceFile, file: ReadableFile): Promise<Gif> =>
  inspected?.key === keyOf(source, file) ? inspected.gif : listGif(file);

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

export async function inspectGif(source: SourceFile, file: ReadableFile): Promise<GifInfo> {
  inspected = undefined;
  const gif = await listGif(file);
  inspected = { key: keyOf(source, file), gif };
  return describeGif(gif, source, file.size);
}
