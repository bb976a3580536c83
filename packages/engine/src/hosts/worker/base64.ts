import type { Batch } from '../../client/hostFiles';
import type { ByteRange, Bytes } from '../../context';
import { concat } from '../../metadata/bytes';

/** `String.fromCharCode` takes its bytes as arguments, and the stack holds only so many. */
const ARGUMENTS_AT_ONCE = 8192;

// The methods on Uint8Array are many times faster, but iOS has them only from 18.2 and Android's WebView from 140.

export function toBase64(bytes: Bytes): string {
  if (typeof bytes.toBase64 === 'function') return bytes.toBase64();
  let text = '';
  for (let at = 0; at < bytes.length; at += ARGUMENTS_AT_ONCE) {
    text += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + ARGUMENTS_AT_ONCE)) as string;
  }
  return btoa(text);
}

export function toBatch(pieces: (ByteRange | Bytes)[]): Batch {
  const own = pieces.filter((piece) => piece instanceof Uint8Array);
  return {
    pieces: pieces.map((piece) => (Array.isArray(piece) ? piece : piece.length)),
    base64: toBase64(concat(...own)),
  };
}

export function fromBase64(base64: string): Bytes {
  if (typeof Uint8Array.fromBase64 === 'function') return Uint8Array.fromBase64(base64);
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return bytes;
}
