import type { Bytes } from '../../context';
import { viewOf } from '../../probe/boxes';
import { isRestart, MARKER, nextFull } from './segments';

/** More than the longest block, so that bounds are checked once for a block and not for each symbol. */
export const BLOCK_ROOM = 512;

/** A scan without its stuffed zeros and markers. `ends` has the bit at which each restart interval ends. */
export type ScanBits = { view: DataView; ends: number[] };

/** Stops at a restart marker that is not the one due. */
export function unstuff(coded: Bytes): ScanBits {
  const plain = new Uint8Array(coded.length + BLOCK_ROOM);
  plain.set(coded);
  const view = viewOf(coded);
  const ends: number[] = [];
  let length = 0;
  for (let from = 0; from < coded.length;) {
    const at = nextFull(view, from);
    const next = coded[at + 1] ?? 0xff;
    const end = next === 0 ? at + 1 : at;
    plain.copyWithin(length, from, end);
    length += end - from;
    from = next === 0xff ? at + 1 : at + 2;
    if (!isRestart(next)) continue;
    if (next !== MARKER.firstRestart + (ends.length % 8)) break;
    ends.push(8 * length);
  }
  ends.push(8 * length);
  return { view: new DataView(plain.buffer), ends };
}

/** The bits from this one on, at the top of a word. At least 25 are real. */
export const peek = (view: DataView, at: number): number => view.getInt32(at >>> 3) << (at & 7);

/** The value of `length` bits, 1 or more, at the top of a word. One that starts with 0 is negative. */
export const valueOf = (bits: number, length: number): number =>
  ((bits >>> (32 - length)) - (~(bits >> 31) & ((1 << length) - 1))) | 0;

/** A value as it is coded: its length in bits times 65,536, plus those bits. */
export function tokenOf(value: number): number {
  const sign = value >> 31;
  const length = 32 - Math.clz32((value ^ sign) - sign);
  return (length << 16) | ((value + sign) & ((1 << length) - 1));
}

export const valueOfToken = (token: number): number => valueOf(token << (32 - (token >> 16)), token >> 16);
