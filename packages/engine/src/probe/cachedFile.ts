import type { Bytes, ReadableFile } from '../context';

export const BLOCK = 64 * 1024;
const MAX_BLOCKS = 32;

/** Serves small reads from a few kept blocks. Walking a file's headers would otherwise cross the bridge for each one. */
export function withBlockCache(file: ReadableFile): ReadableFile {
  const blocks = new Map<number, Promise<Bytes>>();
  return {
    size: file.size,
    async read(start, end, room) {
      if (end <= start) return new Uint8Array();
      const first = start - (start % BLOCK);
      if (end > first + BLOCK) return file.read(start, end, room);
      let block = blocks.get(first);
      if (!block) {
        if (blocks.size === MAX_BLOCKS) blocks.clear();
        blocks.set(first, (block = file.read(first, Math.min(first + BLOCK, file.size))));
      }
      return (await block).slice(start - first, end - first);
    },
  };
}
