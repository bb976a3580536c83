import { ProblemError } from '@video-stamp/model';
import type { Calls } from '../../client/peer';
import { CHUNK_BYTES, type FileCalls } from '../../client/protocol';
import type { ByteRange, Bytes, Io, WritableFile } from '../../context';
import { fromBase64, setFromBase64, toBase64 } from './base64';
import { toBatch } from './batch';

/** The files of a phone, which the app reads and writes for us. */
export function bridgeIo(callApp: Calls<FileCalls>): Io {
  async function read(
    uri: string,
    start: number,
    end: number,
    bytes: Bytes = new Uint8Array(end - start),
  ): Promise<Bytes> {
    for (let position = start; position < end;) {
      const length = Math.min(CHUNK_BYTES, end - position);
      const { base64 } = await callApp('read', { uri, position, length });
      if (base64.length === 0) throw new ProblemError('damaged-file');
      position += setFromBase64(bytes.subarray(position - start), base64);
    }
    return bytes;
  }

  function writable(uri: string): WritableFile {
    let size = 0;
    async function write(position: number, bytes: Bytes): Promise<void> {
      if (position > size) await write(size, new Uint8Array(position - size));
      for (let at = position; at < position + bytes.length;) {
        const patching = at < size;
        const length = patching ? Math.min(CHUNK_BYTES, size - at) : CHUNK_BYTES;
        const chunk = bytes.subarray(at - position, at - position + length);
        const base64 = toBase64(chunk);
        await (patching ? callApp('patch', { uri, position: at, base64 }) : callApp('append', { uri, base64 }));
        at += chunk.length;
        size = Math.max(size, at);
      }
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
