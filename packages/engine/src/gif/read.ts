import { CHUNK_BYTES } from '../client/protocol';
import type { ByteRange, Bytes, ReadableFile } from '../context';
import { bytesInTurn } from './codes';
import type { Frame, ListedFrame } from './format';

/** Each read has a cost of its own, and nothing can be done until the first has come. */
export const PIECE_BYTES = 2 * CHUNK_BYTES;

const READS_AHEAD = 2;

/** The bytes of each range in turn, while the host reads the next. They last until the next but one is asked for. */
export async function* readInTurn(file: ReadableFile, ranges: ByteRange[]): AsyncGenerator<Bytes> {
  const roomFor = bytesInTurn(READS_AHEAD + 2);
  async function read([start, end]: ByteRange): Promise<Bytes> {
    const room = roomFor(end - start);
    const bytes = await file.read(start, end, room);
    // A buffer of the host's that lived on would be freed only by a full collection.
    if (bytes.buffer !== room.buffer) room.set(bytes);
    return room;
  }
  const reads: Promise<Bytes>[] = [];
  for (let n = 0, asked = 0; n < ranges.length; n++) {
    for (; asked < ranges.length && reads.length <= READS_AHEAD; asked++) {
      reads.push(read(ranges[asked]!));
      // A failure is met when its turn comes.
      reads.at(-1)!.catch(() => {});
    }
    yield await reads.shift()!;
  }
}

/** `bytes` are the file's, from `start` on. */
export const withData = (frame: ListedFrame, bytes: Uint8Array, start: number = 0): Frame => ({
  ...frame,
  data: bytes.subarray(frame.start - start, frame.end - start),
});

/** Each of the frames with its data, which lasts until the next frame but one is asked for. */
export async function* readFrames(
  file: ReadableFile,
  frames: ListedFrame[],
  pieceBytes: number = PIECE_BYTES,
): AsyncGenerator<Frame> {
  const groups: ListedFrame[][] = [];
  for (const frame of frames) {
    const group = groups.at(-1);
    if (group && frame.end - group[0]!.start <= pieceBytes) group.push(frame);
    else groups.push([frame]);
  }
  const ranges = groups.map((group): ByteRange => [group[0]!.start, group.at(-1)!.end]);
  for await (const bytes of readInTurn(file, ranges)) {
    const group = groups.shift()!;
    for (const frame of group) yield withData(frame, bytes, group[0]!.start);
  }
}
