import { ProblemError } from '@video-stamp/model';
import type { Calls } from '../../client/peer';
import { CHUNK_BYTES, type FileCalls } from '../../client/protocol';
import type { ByteRange, Bytes, Io, WritableFile } from '../../context';
import { fromBase64, setFromBase64, toBase64 } from './base64';
import { toBatch } from './batch';

/** A message passes four threads, each of which waits for all of it. In parts, even one block keeps several busy. */
const PART_BYTES = CHUNK_BYTES / 4;
/** The app makes a file's changes in their order. */
const PARTS_UNDER_WAY = 6;

/** Starts `carry` on each part of a range in turn, and on no more after a failure. */
async function inParts(start: number, end: number, carry: (from: number, to: number) => Promise<void>): Promise<void> {
  let next = start;
  async function lane(): Promise<void> {
    while (next < end) await carry(next, (next = Math.min(end, next + PART_BYTES)));
  }
  await Promise.all(Array.from({ length: PARTS_UNDER_WAY }, lane)).finally(() => (next = end));
}

/** The files of a phone, which the app reads and writes for us. */
export function bridgeIo(callApp: Calls<FileCalls>): Io {
  async function read(
    uri: string,
    start: number,
    end: number,
    bytes: Bytes = new Uint8Array(end - start),
  ): Promise<Bytes> {
    await inParts(start, end, async (from, to) => {
      for (let position = from; position < to;) {
        const { base64 } = await callApp('read', { uri, position, length: to - position });
        if (base64.length === 0) throw new ProblemError('damaged-file');
        position += setFromBase64(bytes.subarray(position - start, to - start), base64);
      }
    });
    return bytes;
  }

  function writable(uri: string): WritableFile {
    let size = 0;
    async function write(position: number, bytes: Bytes): Promise<void> {
      if (position > size) await write(size, new Uint8Array(position - size));
      const end = position + bytes.length;
      const textOf = (from: number, to: number): string => toBase64(bytes.subarray(from - position, to - position));
      await inParts(position, Math.min(size, end), (from, to) =>
        callApp('patch', { uri, position: from, base64: textOf(from, to) }),
      );
      await inParts(size, end, (from, to) => callApp('append', { uri, base64: textOf(from, to) }));
      size = Math.max(size, end);
    }
    async function appendFrom(source: string, pieces: (ByteRange | Bytes)[]): Promise<void> {
      const batch: typeof pieces = [];
      let room = CHUNK_BYTES;
      const send = async (): Promise<void> => {
        room = CHUNK_BYTES;
        const { pieces, own } = toBatch(batch.splice(0));
        await callApp('appendFrom', { uri, source, pieces, base64: toBase64(own) });
      };
      for (const piece of pieces) {
        const isRange = Array.isArray(piece);
        if (!isRange && piece.length > room) {
          await send();
          await write(size, piece);
          continue;
        }
        batch.push(piece);
        room -= isRange ? 0 : piece.length;
        size += isRange ? piece[1] - piece[0] : piece.length;
      }
      await send();
    }
    return { write, appendFrom, close: () => Promise.resolve() };
  }

  return {
    async open(uri) {
      const size = await callApp('size', { uri });
      if (size === null) throw new ProblemError('source-missing');
      return { size, read: (start, end, room) => read(uri, start, end, room) };
    },
    async create(uri) {
      await callApp('create', { uri });
      return writable(uri);
    },
    remove: (uri) => callApp('remove', { uri }),
    async asset(name) {
      const first = await callApp('asset', { name, chunk: 0 });
      let base64 = first.base64;
      for (let chunk = 1; chunk < first.chunks; chunk++) base64 += (await callApp('asset', { name, chunk })).base64;
      return fromBase64(base64);
    },
  };
}
