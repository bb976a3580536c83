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

/**
 * Only a walk through the whole file finds its frames, and an export mostly follows an inspection or a preview. A
 * preview knows no modified time, but shows only the app's own copies, which never change.
 */
let last: { uri: string; size: number; modifiedMs?: number; gif: Gif } | undefined;

export function openGif({ uri, modifiedMs }: SourceFile, file: ReadableFile): Promise<Gif> {
  const isSame = last?.uri === uri && last.size === file.size && (last.modifiedMs ?? modifiedMs) === modifiedMs;
  return isSame ? Promise.resolve(last!.gif) : listGif(file);
}

/** Reads all of a file, to keep. */
export async function loadGif(uri: string, file: ReadableFile): Promise<{ gif: Gif; bytes: Uint8Array }> {
  checkGifLimits({ bytes: file.size });
  const bytes = await file.read(0, file.size);
  last = { uri, size: file.size, gif: new GifParser(bytes).finish() };
  return { gif: last.gif, bytes };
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

export async function inspectGif(source: SourceFile, file: ReadableFile): Promise<GifInfo> {
  last = undefined;
  const gif = await listGif(file);
  last = { uri: source.uri, size: file.size, modifiedMs: source.modifiedMs, gif };
  return describeGif(gif, source, file.size);
}
