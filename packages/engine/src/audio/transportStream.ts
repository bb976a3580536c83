import type { ReadableFile } from '../context';
import { PACKET_BYTES, STRIDES, SYNC } from '../probe/transportStream';

const HEAD_BYTES = 4 * 1024 * 1024;
const PROGRAM_MAP = 2;

export const STREAM_TYPE = { mpegAudio: 0x03, private: 0x06, aac: 0x0f, bluRayEac3: 0x84, eac3: 0x87 };

const RARE_TYPES: Record<number, string> = {
  0x11: 'AAC (LATM)',
  0x1c: 'MPEG-4 audio',
  0x2d: 'MPEG-H',
  0x80: 'Blu-ray PCM',
  0x83: 'TrueHD',
  0x84: 'Blu-ray E-AC-3',
  0xa1: 'Blu-ray E-AC-3',
};
/** A private stream says what it is by four letters in its descriptors. */
const REGISTRATIONS: Record<string, string> = { Opus: 'Opus', BSSD: 'SMPTE 302M', 'AC-4': 'AC-4' };

export const field = (bytes: Uint8Array, at: number, mask: number): number =>
  (((bytes[at] ?? 0) << 8) | (bytes[at + 1] ?? 0)) & mask;

/** Enough of a stream to hold its programme map and the first packet of each track. */
export const readHead = (file: ReadableFile): Promise<Uint8Array> => file.read(0, Math.min(file.size, HEAD_BYTES));

/** The payload of each packet that starts a table or a PES packet, as a view of `bytes`. */
export function* unitStartsIn(bytes: Uint8Array): Generator<{ pid: number; payload: Uint8Array }> {
  for (let at = 0; at + PACKET_BYTES <= bytes.length;) {
    if (bytes[at] !== SYNC || !STRIDES.some((stride) => bytes[at + stride] === SYNC)) {
      at++;
      continue;
    }
    const packet = bytes.subarray(at, (at += PACKET_BYTES));
    const startsUnit = packet[1]! & 0x40;
    if (startsUnit)
      yield { pid: field(packet, 1, 0x1fff), payload: packet.subarray(packet[3]! & 0x20 ? 5 + packet[4]! : 4) };
  }
}

/** If the payload is a programme map, its entry for each stream, as a view that starts with the stream's type. */
export function* mapEntriesIn(payload: Uint8Array): Generator<{ pid: number; entry: Uint8Array }> {
  const table = payload.subarray(1 + (payload[0] ?? 0));
  if (table[0] !== PROGRAM_MAP) return;
  const end = Math.min(table.length, field(table, 1, 0xfff) - 1);
  for (let at = 12 + field(table, 10, 0xfff); at + 5 <= end;) {
    const entry = table.subarray(at, (at += 5 + field(table, at + 3, 0xfff)));
    yield { pid: field(entry, 1, 0x1fff), entry };
  }
}

export const isPes = (payload: Uint8Array): boolean => field(payload, 0, 0xffff) === 0 && payload[2] === 1;

export const isSentAsMpegAudio = (payload: Uint8Array): boolean => isPes(payload) && (payload[3]! & 0xe0) === 0xc0;

/** The sound in the start of a transport stream, by PID: all that is of a rare type or is sent as MPEG audio. */
export function soundStreamsIn(bytes: Uint8Array): Map<number, string> {
  const streams = new Map<number, string>();
  for (const { pid, payload } of unitStartsIn(bytes)) {
    if (isSentAsMpegAudio(payload) && !streams.has(pid)) streams.set(pid, 'Unlabelled MPEG audio');
    for (const { pid: listed, entry } of mapEntriesIn(payload)) {
      const descriptors = String.fromCharCode(...entry.subarray(5));
      const name = RARE_TYPES[entry[0]!] ?? Object.entries(REGISTRATIONS).find(([id]) => descriptors.includes(id))?.[1];
      if (name) streams.set(listed, name);
    }
  }
  return streams;
}
