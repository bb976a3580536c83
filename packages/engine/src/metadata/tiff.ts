import type { Bytes } from '../context';
import { concat, u16, u32, utf8 } from './bytes';

type Value = { type: number; count: number; bytes: Bytes };

/** A directory's tags by number. A value may be a directory of its own, and an undefined one is left out. */
export type Directory = Map<number, Value | Directory | undefined>;

export const byteValue = (...values: number[]): Value => ({
  type: 1,
  count: values.length,
  bytes: Uint8Array.from(values),
});

export function textValue(text: string | undefined): Value | undefined {
  if (text === undefined) return undefined;
  const bytes = utf8(`${text}\0`);
  return { type: 2, count: bytes.length, bytes };
}

export const shortValue = (value: number): Value => ({ type: 3, count: 1, bytes: u16(value) });

export const longValue = (value: number): Value => ({ type: 4, count: 1, bytes: u32(value) });

export const rationalValue = (denominator: number, ...values: number[]): Value => ({
  type: 5,
  count: values.length,
  bytes: concat(...values.flatMap((value) => [u32(Math.round(value * denominator)), u32(denominator)])),
});

export const opaqueValue = (bytes: Bytes): Value => ({ type: 7, count: bytes.length, bytes });

const ENTRY_BYTES = 12;

function directoryBytes(directory: Directory, position: number): Bytes {
  const entries = [...directory].flatMap(([tag, value]) => (value ? [{ tag, value }] : []));
  const outside: Bytes[] = [];
  let free = position + 2 + entries.length * ENTRY_BYTES + 4;
  const store = (bytes: Bytes): number => {
    const at = free;
    // Every value starts at an even position.
    outside.push(bytes, new Uint8Array(bytes.length % 2));
    free += bytes.length + (bytes.length % 2);
    return at;
  };
  const rows = entries
    .sort((a, b) => a.tag - b.tag)
    .map(({ tag, value }) => {
      const { type, count, bytes } = value instanceof Map ? longValue(store(directoryBytes(value, free))) : value;
      const field = bytes.length > 4 ? u32(store(bytes)) : concat(bytes, new Uint8Array(4 - bytes.length));
      return concat(u16(tag), u16(type), u32(count), field);
    });
  return concat(u16(rows.length), ...rows, u32(0), ...outside);
}

const HEADER = concat(utf8('MM'), u16(42), u32(8));

/** A big-endian TIFF structure, which is what EXIF is. */
export const tiffBytes = (root: Directory): Bytes => concat(HEADER, directoryBytes(root, HEADER.length));
