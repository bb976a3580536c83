import type { Bytes } from '../../context';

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

/** Fills `bytes` from their start, and answers with how many it filled. */
export function setFromBase64(bytes: Bytes, base64: string): number {
  if (typeof bytes.setFromBase64 === 'function') return bytes.setFromBase64(base64).written;
  const text = atob(base64);
  for (let at = 0; at < text.length; at++) bytes[at] = text.charCodeAt(at);
  return text.length;
}

export function fromBase64(base64: string): Bytes {
  const bytes = new Uint8Array(Math.ceil(base64.length / 4) * 3);
  return bytes.subarray(0, setFromBase64(bytes, base64));
}
