import { ProblemError } from '@video-stamp/model';
import type { Bytes, Io } from '../context';
import { concat } from '../metadata/bytes';
import { Encoder } from './Encoder';
import { BLOCK, type Gif } from './format';
import { parseGif } from './parse';
import type { GifPicture } from './picture';

/** Each write crosses the bridge, so small frames go together. */
const WRITE_BYTES = 512 * 1024;

/** What must come through an export. */
const factsOf = ({ size, loopCount, frames }: Gif): string =>
  [size.width, size.height, loopCount, ...frames.map(({ delayMs }) => delayMs)].join();

async function checkOutput(uri: string, bytes: number, expected: Gif, io: Io): Promise<void> {
  const file = await io.open(uri);
  if (file.size !== bytes) throw new ProblemError('output-check-failed', { detail: `${file.size} of ${bytes} bytes` });
  const written = await file.read(0, file.size);
  try {
    if (factsOf(parseGif(written)) === factsOf(expected)) return;
  } catch (error) {
    // The source is not what is damaged.
    if (!(error instanceof ProblemError)) throw error;
  }
  throw new ProblemError('output-check-failed', { detail: 'not the frames that were written' });
}

/** Writes one picture for each of `gif`'s frames, and opens the file again to check it. Gives its length. */
export async function writeGif(gif: Gif, pictures: AsyncIterable<GifPicture>, uri: string, io: Io): Promise<number> {
  const encoder = new Encoder(gif);
  const file = await io.create(uri);
  const waiting: Bytes[] = [encoder.head()];
  let [length, index] = [0, 0];
  async function write(): Promise<void> {
    const [position, bytes] = [length, concat(...waiting.splice(0))];
    length += bytes.length;
    await file.write(position, bytes);
  }
  for await (const picture of pictures) {
    waiting.push(encoder.add(picture, gif.frames[index++]!.delayMs));
    if (waiting.reduce((sum, piece) => sum + piece.length, 0) >= WRITE_BYTES) await write();
  }
  waiting.push(encoder.flush(), Uint8Array.of(BLOCK.trailer));
  await write();
  await file.write(0, encoder.head());
  await file.close();
  await checkOutput(uri, length, gif, io);
  return length;
}
