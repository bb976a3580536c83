import { NullTarget, type Target } from 'mediabunny';
import { CHUNK_BYTES } from '../client/protocol';
import type { Bytes, WritableFile } from '../context';

/** The encoder goes on while a few chunks cross the bridge. */
const CHUNKS_UNDER_WAY = 4;

/**
 * Gathers what a muxer writes in a few buffers that are used again. Mediabunny's `StreamTarget` copies every byte into
 * three new ones, of ever different sizes, and the allocator is slow to give their memory back.
 */
export function fileTarget(file: WritableFile, chunkBytes = CHUNK_BYTES): Target {
  const spare: Bytes[] = [];
  const writes: Promise<void>[] = [];
  let chunk = new Uint8Array(chunkBytes);
  let [chunkStart, length] = [0, 0];

  function send(position: number, bytes: Bytes, onWritten?: () => void): void {
    const write = Promise.resolve(writes.at(-1)).then(() => file.write(position, bytes));
    // A failure passes down the chain, and a flush reports it.
    write.then(onWritten, () => {});
    writes.push(write);
  }

  function sendChunk(): void {
    const full = chunk;
    send(chunkStart, full, () => spare.push(full));
    chunk = spare.pop()?.fill(0) ?? new Uint8Array(chunkBytes);
    chunkStart += chunkBytes;
  }

  const _write = (data: Uint8Array, position: number): void => {
    length = Math.max(length, position + data.length);
    // The muxer goes back to fill in each box's size.
    let done = Math.min(data.length, Math.max(0, chunkStart - position));
    if (done > 0) send(position, data.slice(0, done));
    while (done < data.length) {
      while (position + done >= chunkStart + chunkBytes) sendChunk();
      const part = data.subarray(done, chunkStart + chunkBytes - position);
      chunk.set(part, position + done - chunkStart);
      done += part.length;
    }
  };
  const _flush = async (): Promise<void> => {
    while (writes.length > CHUNKS_UNDER_WAY) await writes.shift();
  };
  const _finalize = async (): Promise<void> => {
    send(chunkStart, chunk.subarray(0, length - chunkStart));
    await writes.at(-1);
  };
  /** After a cancel, so that no write meets a file that has been removed. */
  const _release = async (): Promise<void> => void (await Promise.allSettled(writes));
  return Object.assign(new NullTarget(), { _write, _flush, _finalize, _release });
}
