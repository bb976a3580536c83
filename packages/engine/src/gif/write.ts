import { ProblemError, type Size } from '@video-stamp/model';
import type { Bytes, Io } from '../context';
import { concat } from '../metadata/bytes';
import { Encoder } from './Encoder';
import { BLOCK, type Gif } from './format';
import type { GifPicture } from './picture';

/** Each write crosses the bridge, so small frames go together. */
const WRITE_BYTES = 1024 * 1024;

/** Reading all of a large file back would cost as much as making it, so its length and both its ends are compared. */
async function checkOutput(uri: string, length: number, head: Bytes, tail: Bytes, io: Io): Promise<void> {
  const file = await io.open(uri);
  if (file.size !== length)
    throw new ProblemError('output-check-failed', { detail: `${file.size} of ${length} bytes` });
  const found = concat(await file.read(0, head.length), await file.read(length - tail.length, length));
  if (concat(head, tail).some((byte, at) => byte !== found[at]))
    throw new ProblemError('output-check-failed', { detail: 'not the frames that were written' });
}

/** Writes one picture of `size` for each of `gif`'s frames, and opens the file again to check it. Gives its length. */
export async function writeGif(
  gif: Gif,
  size: Size,
  pictures: AsyncIterable<GifPicture>,
  uri: string,
  io: Io,
): Promise<number> {
  const encoder = new Encoder(gif, size);
  const file = await io.create(uri);
  const waiting: Bytes[] = [encoder.head()];
  let [length, index] = [0, 0];
  let writing = Promise.resolve();
  /** Starts a write once the last is done. The next frames are made meanwhile. */
  async function write(): Promise<void> {
    const [position, bytes] = [length, concat(...waiting.splice(0))];
    length += bytes.length;
    await writing;
    writing = file.write(position, bytes);
    // A failure is met at the next `await writing`.
    writing.catch(() => {});
  }
  for await (const picture of pictures) {
    waiting.push(encoder.add(picture, gif.frames[index++]!.delayMs));
    if (waiting.reduce((sum, piece) => sum + piece.length, 0) >= WRITE_BYTES) await write();
  }
  const tail = concat(encoder.flush(), Uint8Array.of(BLOCK.trailer));
  const head = encoder.head();
  waiting.push(tail);
  await write();
  await writing;
  await file.write(0, head);
  await file.close();
  await checkOutput(uri, length, head, tail, io);
  return length;
}
