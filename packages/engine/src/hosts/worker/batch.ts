import type { Batch } from '../../client/hostFiles';
import type { ByteRange, Bytes } from '../../context';
import { concat } from '../../metadata/bytes';

/** The list that a host is sent, and the bytes that it counts off. */
export function toBatch(pieces: (ByteRange | Bytes)[]): { pieces: Batch['pieces']; own: Bytes } {
  return {
    pieces: pieces.map((piece) => (Array.isArray(piece) ? piece : piece.length)),
    own: concat(...pieces.filter((piece) => piece instanceof Uint8Array)),
  };
}
