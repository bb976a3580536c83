import { checkGifLimits, photoTime, type GifInfo, type SourceFile } from '@video-stamp/model';
import { CHUNK_BYTES } from '../client/protocol';
import type { Bytes, ReadableFile } from '../context';
import { xmpDates } from '../metadata/videoXmp';
import type { Gif } from './format';
import { GifParser } from './parse';

const READS_AT_ONCE = 3;

/** Each read has a cost of its own, and nothing can be done until the first has come. */
const PIECE_BYTES = 5 * CHUNK_BYTES;

/** `meanwhile` gets the frames found so far, while the host reads more. */
export async function readGif(
  file: ReadableFile,
  meanwhile?: (soFar: Gif) => void,
  pieceBytes: number = PIECE_BYTES,
): Promise<Gif & { bytes: Uint8Array }> {
  const { size } = file;
  checkGifLimits({ bytes: size });
  const bytes = new Uint8Array(size);
  const reads: Promise<Bytes>[] = [];
  let parser: GifParser | undefined;
  for (let asked = 0, filled = 0; filled < size;) {
    for (; asked < size && reads.length < READS_AT_ONCE; asked += pieceBytes) {
      const room = bytes.subarray(asked, asked + pieceBytes);
      reads.push(file.read(asked, asked + room.length, room));
      // A failure is met when its turn comes.
      reads.at(-1)!.catch(() => {});
    }
    const piece = await reads.shift()!;
    if (piece.buffer !== bytes.buffer) bytes.set(piece, filled);
    filled += piece.length;
    parser ??= new GifParser(bytes);
    parser.advance(bytes.subarray(0, filled));
    if (filled < size) meanwhile?.(parser.gif);
  }
  return { ...(parser ?? new GifParser(bytes)).finish(bytes), bytes };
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
