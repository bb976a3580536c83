import { ProblemError, type Size } from '@video-stamp/model';
import type { ByteRange, Bytes, Io, WritableFile } from '../context';
import { Encoder } from './Encoder';
import { BLOCK, type Gif } from './format';
import type { GifPicture } from './picture';

/** Each write crosses the bridge, so small frames go together. */
const WRITE_BYTES = 6 * 1024 * 1024;

const MOST_COPIED = 2 * WRITE_BYTES;

/** Each piece is a step for the host, which is not worth taking to save fewer bytes than this. */
const PIECE_COST = 256;

function isSame(a: Uint8Array, b: Uint8Array): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return at === a.length;
}

/** Reading all of a large file back would cost as much as making it, so its length and both its ends are compared. */
async function checkOutput(uri: string, length: number, head: Bytes, tail: Bytes, io: Io): Promise<void> {
  const file = await io.open(uri);
  if (file.size !== length)
    throw new ProblemError('output-check-failed', { detail: `${file.size} of ${length} bytes` });
  const found = await Promise.all([file.read(0, head.length), file.read(length - tail.length, length)]);
  if (![head, tail].every((written, n) => isSame(written, found[n]!)))
    throw new ProblemError('output-check-failed', { detail: 'not the frames that were written' });
}

/** The file that the frames were read from, and all of its bytes. */
export type GifSource = { uri: string; bytes: Uint8Array };

const lengthOf = (pieces: Uint8Array[]): number => pieces.reduce((sum, piece) => sum + piece.length, 0);

/** There can be too many pieces to pass as arguments. */
function joined(pieces: Uint8Array[]): Bytes {
  const whole = new Uint8Array(lengthOf(pieces));
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return whole;
}

/** The host copies the pieces that are views of the source, unless there is little to gain. */
function append(file: WritableFile, position: number, pieces: Uint8Array[], source: GifSource): Promise<void> {
  const isCopied = ({ buffer }: Uint8Array): boolean => buffer === source.bytes.buffer;
  const length = lengthOf(pieces);
  const least = Math.max(length / 2, pieces.length * PIECE_COST);
  if (length > MOST_COPIED || lengthOf(pieces.filter(isCopied)) < least) return file.write(position, joined(pieces));
  const ranged = pieces.map((piece): ByteRange | Bytes => {
    const start = piece.byteOffset - source.bytes.byteOffset;
    return isCopied(piece) ? [start, start + piece.length] : (piece as Bytes);
  });
  return file.appendFrom(source.uri, ranged);
}

/** Writes one picture of `size` for each of `gif`'s frames, and opens the file again to check it. Gives its length. */
export async function writeGif(
  gif: Gif,
  size: Size,
  pictures: AsyncIterable<GifPicture>,
  { source, uri, io }: { source: GifSource; uri: string; io: Io },
): Promise<number> {
  const encoder = new Encoder(gif, size);
  const file = await io.create(uri);
  const waiting: Uint8Array[][] = [[encoder.head()]];
  let [written, length, index] = [0, lengthOf(waiting[0]!), 0];
  let writing = Promise.resolve();
  /** Starts a write once the last is done. The next frames are made meanwhile. */
  async function write(): Promise<void> {
    const [position, pieces] = [written, waiting.splice(0).flat()];
    written = length;
    await writing;
    writing = append(file, position, pieces, source);
    // A failure is met at the next `await writing`.
    writing.catch(() => {});
  }
  for await (const picture of pictures) {
    const pieces = encoder.add(picture, gif.frames[index++]!.delayMs);
    waiting.push(pieces);
    length += lengthOf(pieces);
    if (length - written >= WRITE_BYTES) await write();
  }
  const tail = joined([...encoder.flush(), Uint8Array.of(BLOCK.trailer)]);
  const head = encoder.head();
  waiting.push([tail]);
  length += tail.length;
  await write();
  await writing;
  await file.write(0, head);
  await file.close();
  await checkOutput(uri, length, head, tail, io);
  return length;
}
