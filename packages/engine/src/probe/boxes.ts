import type { Bytes, ReadableFile } from '../context';

/** A box of an MP4, QuickTime or HEIF file. `start` is where its contents begin. `end` may lie past a cut file's end. */
export type Box = { type: string; start: number; end: number };

const MAX_BOXES = 10_000;

export const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** The boxes directly inside `parent`, or at the top of the file. It stops quietly at bytes that are no box. */
export async function* boxesIn(
  file: ReadableFile,
  parent: Pick<Box, 'start' | 'end'> = { start: 0, end: file.size },
): AsyncGenerator<Box> {
  const limit = Math.min(parent.end, file.size);
  for (let at = parent.start, count = 0; at + 8 <= limit && count < MAX_BOXES; count++) {
    const header = await file.read(at, Math.min(at + 16, limit));
    const view = viewOf(header);
    const isLarge = view.getUint32(0) === 1;
    const headerSize = isLarge ? 16 : 8;
    if (header.length < headerSize) return;
    const size = isLarge ? Number(view.getBigUint64(8)) : view.getUint32(0) || limit - at;
    if (size < headerSize) return;
    yield { type: String.fromCharCode(...header.subarray(4, 8)), start: at + headerSize, end: at + size };
    at += size;
  }
}

/** The first box along a path of types, such as `['mdia', 'hdlr']`. */
export async function findBox(file: ReadableFile, path: readonly string[], parent?: Box): Promise<Box | null> {
  const [type, ...rest] = path;
  for await (const box of boxesIn(file, parent)) {
    if (box.type === type) return rest.length > 0 ? findBox(file, rest, box) : box;
  }
  return null;
}

/** A box's contents, or their first `maxBytes`. */
export const readBox = (file: ReadableFile, box: Box, maxBytes: number): Promise<Bytes> =>
  file.read(box.start, Math.min(box.end, box.start + maxBytes, file.size));
