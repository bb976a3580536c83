import type { Bytes } from '../context';

export const utf8 = (text: string): Bytes => new TextEncoder().encode(text);

export const textOf = (bytes: Uint8Array): string => new TextDecoder().decode(bytes);

export const hexOf = (bytes: Iterable<number>): string[] =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0'));

/** Big-endian, as is `u32`. */
export const u16 = (value: number): Bytes => Uint8Array.of(value >> 8, value);

export const u32 = (value: number): Bytes => Uint8Array.of(value >> 24, value >> 16, value >> 8, value);

export function concat(...parts: Uint8Array[]): Bytes {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}
