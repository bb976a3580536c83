import { ProblemError, type Size } from '@video-stamp/model';
import type { ByteRange, Bytes, Io } from '../context';
import { concat } from '../metadata/bytes';
import { Encoder } from './Encoder';
import { BLOCK, type Frame, type Gif } from './format';
import { Output } from './Output';
import type { GifPicture } from './picture';

/** Each range is a step for the host, which is not worth taking to save fewer bytes than this. */
const LEAST_RANGE = 256;

/** Of the last frame. It can have too many pieces to pass as arguments. */
const CHECKED_PIECES = 1000;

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

/** A piece that is a view of the source's `frame` becomes a range of its file. */
function ranged(piece: Uint8Array, frame?: Frame): ByteRange | Uint8Array {
  if (piece.length < LEAST_RANGE || piece.buffer !== frame?.data.buffer) return piece;
  const start = frame.start + piece.byteOffset - frame.data.byteOffset;
  return [start, start + piece.length];
}

/**
 * Writes one picture of `size` for each of `gif`'s frames, and opens the file again to check it. Gives its length, or
 * null and no file if the pictures end too soon.
 */
export async function writeGif(
  gif: Gif,
  size: Size,
  pictures: AsyncIterable<GifPicture>,
  { sourceUri, uri, io }: { sourceUri: string; uri: string; io: Io },
): Promise<number | null> {
  const encoder = new Encoder(gif, size);
  const file = await io.create(uri);
  const output = new Output(file, sourceUri);
  await output.add([encoder.head()]);
  let count = 0;
  let before: Frame | undefined;
  for await (const picture of pictures) {
    await output.add(encoder.add(picture, gif.frames[count++]!.delayMs).map((piece) => ranged(piece, before)));
    before = picture.origin?.frame;
  }
  if (count < gif.frames.length) {
    await output.flush();
    await io.remove(uri);
    return null;
  }
  const pieces = [...encoder.flush(), Uint8Array.of(BLOCK.trailer)];
  const [head, tail] = [encoder.head(), concat(...pieces.slice(-CHECKED_PIECES))];
  await output.add(pieces.map((piece) => ranged(piece, before)));
  await output.flush();
  await file.write(0, head);
  await file.close();
  await checkOutput(uri, output.length, head, tail, io);
  return output.length;
}
