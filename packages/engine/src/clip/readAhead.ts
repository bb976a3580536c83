import { CHUNK_BYTES } from '../client/protocol';
import type { Bytes, ReadableFile } from '../context';

const BLOCKS_AHEAD = 2;
/** Enough for pictures and sound that lie far apart. */
const MAX_BLOCKS = 10;
/** A reader that has been in this many blocks in a row is taken to go on. */
const BLOCKS_BEHIND = 2;

type Block = { bytes: Bytes; filled: Promise<void> };

/**
 * Reads ahead of a reader that goes through a file in order. One that only wants headers or a picture here and there
 * gets just those bytes, since a phone's bridge is slow. The blocks' buffers are used again: a buffer that has lived
 * for a while is freed only by a full collection, and tens of megabytes pile up before one.
 */
export function withReadAhead(file: ReadableFile, blockBytes = CHUNK_BYTES): ReadableFile {
  /** By index, with the one that was used last at the end. */
  const blocks = new Map<number, Block>();
  /** For each block that was lately read from, how many in a row came before it. */
  const runs = new Map<number, number>();

  function visit(index: number): number {
    const run = Math.max(runs.get(index) ?? 0, (runs.get(index - 1) ?? -1) + 1);
    runs.delete(index);
    runs.set(index, run);
    if (runs.size > MAX_BLOCKS) runs.delete(runs.keys().next().value!);
    return run;
  }

  function freeBuffer(): Bytes {
    if (blocks.size < MAX_BLOCKS) return new Uint8Array(Math.min(blockBytes, file.size));
    const [index, { bytes }] = blocks.entries().next().value!;
    blocks.delete(index);
    return bytes;
  }

  function load(index: number): Block {
    const start = index * blockBytes;
    const block: Block = {
      bytes: freeBuffer(),
      filled: file.read(start, Math.min(start + blockBytes, file.size)).then((bytes) => {
        if (blocks.get(index) === block) block.bytes.set(bytes);
      }),
    };
    // A read-ahead that fails is asked for again when it is needed, and fails there.
    block.filled.catch(() => blocks.get(index) === block && blocks.delete(index));
    return block;
  }

  function use(index: number): Block {
    const block = blocks.get(index) ?? load(index);
    blocks.delete(index);
    blocks.set(index, block);
    return block;
  }

  return {
    size: file.size,
    async read(start, end) {
      let run = 0;
      for (let index = Math.floor(start / blockBytes); index * blockBytes < end; index++) run = visit(index);
      if (run < BLOCKS_BEHIND) return file.read(start, end);
      const bytes = new Uint8Array(end - start);
      for (let at = start; at < end;) {
        const index = Math.floor(at / blockBytes);
        const block = use(index);
        const last = Math.min(index + BLOCKS_AHEAD, (file.size - 1) / blockBytes);
        for (let next = index + 1; next <= last; next++) use(next);
        await block.filled;
        // Other reads took its buffer meanwhile.
        if (blocks.get(index) !== block) {
          bytes.set(await file.read(at, end), at - start);
          break;
        }
        const part = block.bytes.subarray(at - index * blockBytes, end - index * blockBytes);
        bytes.set(part, at - start);
        at += part.length;
      }
      return bytes;
    },
  };
}
