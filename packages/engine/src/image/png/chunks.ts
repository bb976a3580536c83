import { ProblemError, type Size } from '@video-stamp/model';
import CRC32 from 'crc-32';
import type { Bytes } from '../../context';
import { concat, textOf, u32, utf8 } from '../../metadata/bytes';
import { viewOf } from '../../probe/boxes';

export const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const START = concat(SIGNATURE, u32(13), utf8('IHDR'));
export const HEADER_END = 33;
/** The bits of the header's colour type. */
export const COLOUR_TYPE = { palette: 1, rgb: 2, alpha: 4 };

/** `whole` runs from the length to the checksum. */
type Chunk = { type: string; whole: Bytes };

/** Every chunk up to IEND. What follows that is no part of the picture. */
export function* chunksOf(bytes: Bytes): Generator<Chunk> {
  const view = viewOf(bytes);
  for (let at = SIGNATURE.length, type = ''; type !== 'IEND';) {
    const end = at + 12 <= bytes.length ? at + 12 + view.getUint32(at) : Infinity;
    if (end > bytes.length) throw new ProblemError('damaged-file');
    type = textOf(bytes.subarray(at + 4, at + 8));
    yield { type, whole: bytes.subarray(at, end) };
    at = end;
  }
}

export const isIntact = ({ whole }: Chunk): boolean =>
  CRC32.buf(whole.subarray(4, -4)) === viewOf(whole).getInt32(whole.length - 4);

export function sizeIn(head: Bytes): Size | null {
  if (head.length < HEADER_END || START.some((byte, i) => head[i] !== byte)) return null;
  const [width, height] = [viewOf(head).getUint32(16), viewOf(head).getUint32(20)];
  return width > 0 && height > 0 ? { width, height } : null;
}

/** What follows a PNG's header chunk, without the chunks of these types. */
export function bodyWithout(bytes: Bytes, types: string[]): Bytes[] {
  const runs: Bytes[] = [];
  let [start, end] = [HEADER_END, SIGNATURE.length];
  for (const { type, whole } of chunksOf(bytes)) {
    if (types.includes(type)) {
      runs.push(bytes.subarray(start, end));
      start = end + whole.length;
    }
    end += whole.length;
  }
  return [...runs, bytes.subarray(start, end)];
}
