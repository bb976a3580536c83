import type { Size } from '@video-stamp/model';
import { parseSequence } from './headers';
import { contentsOf, typeOf, UNIT, unitsIn } from './units';

const binary = (value: number, length: number): string => value.toString(2).padStart(length, '0');
const expGolomb = (value: number): string => binary(value + 1, 2 * (value + 1).toString(2).length - 1);
const bigEndian = (value: number, bytes: number): number[] =>
  Array.from({ length: bytes }, (_, i) => (value >>> (8 * (bytes - 1 - i))) & 255);

/** A progressive 4:2:0 sequence parameter set that shows only the top left `size` of its pictures. */
export function cropSequence(unit: Uint8Array, size: Size): Uint8Array {
  const { coded, cropBits } = parseSequence(unit);
  const old = Array.from(contentsOf(unit, unit.length), (byte) => binary(byte, 8)).join('');
  const crop = [0, (coded.width - size.width) / 2, 0, (coded.height - size.height) / 2].map(expGolomb).join('');
  const bits = `${old.slice(0, cropBits.start)}1${crop}${old.slice(cropBits.end, old.lastIndexOf('1') + 1)}`;
  const bytes = [unit[0]!];
  for (let at = 0; at < bits.length; at += 8) {
    const byte = parseInt(bits.slice(at, at + 8).padEnd(8, '0'), 2);
    // Keeps start codes out.
    if (byte <= 3 && bytes.at(-1) === 0 && bytes.at(-2) === 0) bytes.push(3);
    bytes.push(byte);
  }
  return Uint8Array.from(bytes);
}

type Change = (sequence: Uint8Array) => Uint8Array;

const RECORD_HEAD_BYTES = 6;

/** An `avcC` record with each sequence parameter set changed. */
export function changeRecord(record: Uint8Array, change: Change): Uint8Array {
  const bytes = [...record.subarray(0, RECORD_HEAD_BYTES)];
  let at = RECORD_HEAD_BYTES;
  for (let left = record[5]! & 31; left > 0; left--) {
    const end = at + 2 + record[at]! * 256 + record[at + 1]!;
    const changed = change(record.subarray(at + 2, end));
    bytes.push(...bigEndian(changed.length, 2), ...changed);
    at = end;
  }
  return Uint8Array.from([...bytes, ...record.subarray(at)]);
}

/** A packet with its sequence parameter set changed: some encoders repeat it before each key frame. */
export function changePacket(packet: Uint8Array, lengthSize: number, change: Change): Uint8Array {
  for (const { unit, whole } of unitsIn(packet, lengthSize)) {
    if (typeOf(unit) !== UNIT.sps) continue;
    const changed = change(unit);
    const framed = [...(lengthSize ? bigEndian(changed.length, lengthSize) : [0, 0, 1]), ...changed];
    const start = whole.byteOffset - packet.byteOffset;
    const bytes = new Uint8Array(packet.length - whole.length + framed.length);
    bytes.set(packet.subarray(0, start));
    bytes.set(framed, start);
    bytes.set(packet.subarray(start + whole.length), start + framed.length);
    return bytes;
  }
  return packet;
}
