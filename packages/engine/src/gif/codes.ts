import { ProblemError } from '@video-stamp/model';

export const MAX_BITS = 12;
export const MAX_CODES = 1 << MAX_BITS;

/** Bytes are read and copied a word at a time, which may reach this far past the last. */
export const SLACK = 8;

/** A frame's data without its sub-blocks. */
export type Packed = { rootBits: number; view: DataView };

/**
 * The `length` codes between two clear codes, which depend on no others. They lie from bit `start` to bit `end`, and
 * the code after them is `endBits` wide.
 */
export type Span = { start: number; end: number; endBits: number; length: number };

/** A span, and the pixels that it gives. */
export type Run = { span: Span; from: number; to: number };

/** Gives the same memory each time, as it was left. Fresh memory for each frame costs more than filling it does. */
export function reusedBytes(): (length: number) => Uint8Array {
  let bytes = new Uint8Array();
  return (length) => (bytes = length > bytes.length ? new Uint8Array(length + (length >> 2)) : bytes);
}

export function unpack(data: Uint8Array, room: (length: number) => Uint8Array = reusedBytes()): Packed {
  const rootBits = data[0]!;
  if (rootBits < 1 || rootBits >= MAX_BITS) throw new ProblemError('damaged-file');
  const bytes = room(data.length + SLACK);
  bytes.set(data);
  let to = 0;
  for (let at = 1; data[at]; to += data[at]!, at += data[at]! + 1) bytes.copyWithin(to, at + 1, at + 1 + data[at]!);
  return { rootBits, view: new DataView(bytes.buffer, 0, to + SLACK) };
}

export function bitsAt(view: DataView, bit: number, bits: number): number {
  return (view.getInt32(bit >> 3, true) >> (bit & 7)) & ((1 << bits) - 1);
}

/** How many of a span's codes are at most `bits` wide. Each but the first adds one string to the table. */
const codesWithin = (bits: number, rootBits: number): number =>
  bits === MAX_BITS ? 1 << 29 : Math.max(2, (1 << bits) - (1 << rootBits) - 1);

const usualRoom = new Uint16Array(2 * MAX_CODES);

/** Reads codes from bit `start` up to a clear code, an end code or the end of the data, or until `codes` is full. */
function readSpan({ rootBits, view }: Packed, start: number, codes: Uint16Array): Span {
  const lastBit = 8 * (view.byteLength - SLACK);
  const stop = 1 << (rootBits - 1);
  let end = start;
  let length = 0;
  for (let bits = rootBits + 1; ; bits++) {
    const within = codesWithin(bits, rootBits);
    const most = Math.min(within, codes.length, length + Math.floor((lastBit - end) / bits)) | 0;
    for (; length < most; length++, end += bits) {
      const code = bitsAt(view, end, bits);
      // The clear code and the end code differ only in their lowest bit.
      if (code >> 1 === stop) break;
      codes[length] = code;
    }
    if (length < within) return { start, end, endBits: bits, length };
  }
}

/** A span's codes, which last until the next call. */
function codesFrom(packed: Packed, start: number): { span: Span; codes: Uint16Array } {
  // An encoder may go on with a full table for as long as it likes.
  for (let codes = usualRoom; ; codes = new Uint16Array(4 * codes.length)) {
    const span = readSpan(packed, start, codes);
    if (span.length < codes.length) return { span, codes };
  }
}

/** Each span that has any codes, from bit `start` on. */
export function* spansOf(packed: Packed, start: number = 0): Generator<{ span: Span; codes: Uint16Array }> {
  const { rootBits, view } = packed;
  for (;;) {
    const read = codesFrom(packed, start);
    const { end, endBits, length } = read.span;
    if (length > 0) yield read;
    start = end + endBits;
    if (start > 8 * (view.byteLength - SLACK) || bitsAt(view, end, endBits) !== 1 << rootBits) return;
  }
}

/** For every code, the bits that change when each index gives way to its stand-in. */
export function flipsFor(standIns: Uint8Array): Uint8Array {
  const flips = new Uint8Array(MAX_CODES);
  flips.set(standIns.map((standIn, index) => standIn ^ index));
  return flips;
}

/** Changes a span's root codes in place, and tells at which bits. Every string is built from them, and so follows. */
export function flipRoots({ rootBits, view }: Packed, { start, length }: Span, flips: Uint8Array): number[] {
  const flipped: number[] = [];
  let bit = start;
  for (let bits = rootBits + 1, n = 0; n < length; bits++) {
    for (const most = Math.min(length, codesWithin(bits, rootBits)); n < most; n++, bit += bits) {
      const flip = flips[bitsAt(view, bit, bits)]!;
      if (flip === 0) continue;
      flipped.push(bit);
      view.setInt32(bit >> 3, view.getInt32(bit >> 3, true) ^ (flip << (bit & 7)), true);
    }
  }
  return flipped;
}
