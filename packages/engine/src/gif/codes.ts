import { ProblemError } from '@video-stamp/model';
import type { Bytes } from '../context';
import type { StandIns } from './standIns';

export const MAX_BITS = 12;
export const MAX_CODES = 1 << MAX_BITS;

/** Bytes are read and copied a word at a time, which may reach this far past the last. */
export const SLACK = 8;

/** `view` has a frame's `data` without its sub-blocks. */
export type Packed = { data: Uint8Array; rootBits: number; view: DataView };

/**
 * The `length` codes between two clear codes, which depend on no others. They lie from bit `start` to bit `end`, and
 * the code after them is `endBits` wide.
 */
export type Span = { start: number; end: number; endBits: number; length: number };

/** A span, and the pixels that it gives. */
export type Run = { span: Span; from: number; to: number };

/** A frame's codes. The runs give all of its pixels. `mayUse` is false for a run, by its number, that lacks an index. */
export type Coded = { packed: Packed; runs: Run[]; mayUse?: (run: number, index: number) => boolean };

/** Gives memory of a length. */
export type Allot = (length: number) => Bytes;

export const freshBytes: Allot = (length) => new Uint8Array(length);

/** Gives the same memory each time, as it was left. Fresh memory for each frame costs more than filling it does. */
export function reusedBytes(): Allot {
  let bytes = new Uint8Array();
  return (length) =>
    (bytes = length > bytes.length ? new Uint8Array(length + (length >> 2)) : bytes).subarray(0, length);
}

/** As `reusedBytes`, but what it gives comes round again only after `count` calls. */
export function bytesInTurn(count: number = 2): Allot {
  const rooms = Array.from({ length: count }, reusedBytes);
  let turn = 0;
  return (length) => rooms[turn++ % count]!(length);
}

export function unpack(data: Uint8Array, room: Allot = freshBytes): Packed {
  const rootBits = data[0]!;
  if (rootBits < 1 || rootBits >= MAX_BITS) throw new ProblemError('damaged-file');
  const bytes = room(data.length + SLACK);
  bytes.set(data);
  let to = 0;
  for (let at = 1; data[at]; to += data[at]!, at += data[at]! + 1) bytes.copyWithin(to, at + 1, at + 1 + data[at]!);
  return { data, rootBits, view: new DataView(bytes.buffer, 0, to + SLACK) };
}

export function bitsAt(view: DataView, bit: number, bits: number): number {
  return (view.getInt32(bit >> 3, true) >> (bit & 7)) & ((1 << bits) - 1);
}

/** The clear code and the end code differ only in their lowest bit. */
export function isStop(code: number, clear: number): boolean {
  return (code & ~1) === clear;
}

/** How many of a span's codes are at most `bits` wide. Each but the first adds one string to the table. */
const codesWithin = (bits: number, rootBits: number): number =>
  bits === MAX_BITS ? 1 << 29 : Math.max(2, (1 << bits) - (1 << rootBits) - 1);

/**
 * Works through a span's codes from number `from` up to `to`, which start at `bit` and are all `bits` wide. It stops
 * at a clear code or an end code, if not before, and answers with the number at which it did.
 */
export type Take = (bit: number, bits: number, from: number, to: number) => number;

/** Has `take` work through the span that starts at bit `start`. */
export function walkSpan({ rootBits, view }: Packed, start: number, take: Take): Span {
  const lastBit = 8 * (view.byteLength - SLACK);
  for (let end = start, bits = rootBits + 1, from = 0; ; bits++) {
    const within = codesWithin(bits, rootBits);
    const length = take(end, bits, from, Math.min(within, from + Math.floor((lastBit - end) / bits)) | 0);
    end += (length - from) * bits;
    if (length < within) return { start, end, endBits: bits, length };
    from = length;
  }
}

/** Walks each span from bit `start` on, and gives those that have any codes. */
export function* spansOf(packed: Packed, start: number, take: Take): Generator<Span> {
  const { rootBits, view } = packed;
  for (;;) {
    const span = walkSpan(packed, start, take);
    if (span.length > 0) yield span;
    start = span.end + span.endBits;
    if (start > 8 * (view.byteLength - SLACK) || bitsAt(view, span.end, span.endBits) !== 1 << rootBits) return;
  }
}

/** The number of the first code from `from` up to `to` that has a flip, or else `to`. */
function findFlip(view: DataView, bit: number, bits: number, from: number, to: number, flips: Uint8Array): number {
  for (; from < to && flips[bitsAt(view, bit, bits)] === 0; from++) bit += bits;
  return from;
}

/**
 * Changes the root codes of the `spans` in place, so that each index gives way to its stand-in. Every string is built
 * from them, and so follows. Answers with the bits at which it did.
 */
export function flipRoots(packed: Packed, spans: Span[], standIns: StandIns): number[] {
  const { view } = packed;
  const flips = new Uint8Array(MAX_CODES);
  standIns.forEach((standIn, index) => (flips[index] = standIn ^ index));
  const flipped: number[] = [];
  for (const { start, length } of spans) {
    walkSpan(packed, start, (first, bits, from, to) => {
      const end = Math.min(to, length);
      for (let n = from; (n = findFlip(view, first + (n - from) * bits, bits, n, end, flips)) < end; n++) {
        const bit = first + (n - from) * bits;
        flipped.push(bit);
        view.setInt32(bit >> 3, view.getInt32(bit >> 3, true) ^ (flips[bitsAt(view, bit, bits)]! << (bit & 7)), true);
      }
      return end;
    });
  }
  return flipped;
}
