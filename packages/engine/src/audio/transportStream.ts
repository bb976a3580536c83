const PACKET_BYTES = 188;
const SYNC = 0x47;
const PROGRAM_MAP = 2;

const STREAM_TYPES: Record<number, string> = {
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

const field = (bytes: Uint8Array, at: number, mask: number): number =>
  (((bytes[at] ?? 0) << 8) | (bytes[at + 1] ?? 0)) & mask;

function* soundInProgramMap(table: Uint8Array): Generator<[number, string]> {
  const end = Math.min(table.length, field(table, 1, 0xfff) - 1);
  for (let at = 12 + field(table, 10, 0xfff); at + 5 <= end;) {
    const next = at + 5 + field(table, at + 3, 0xfff);
    const descriptors = String.fromCharCode(...table.subarray(at + 5, next));
    const name =
      STREAM_TYPES[table[at]!] ?? Object.entries(REGISTRATIONS).find(([id]) => descriptors.includes(id))?.[1];
    if (name) yield [field(table, at + 1, 0x1fff), name];
    at = next;
  }
}

/** The sound in the start of a transport stream, by stream id: all that is of a rare type or is sent as MPEG audio. */
export function soundStreamsIn(bytes: Uint8Array): Map<number, string> {
  const streams = new Map<number, string>();
  for (let at = 0; at + PACKET_BYTES <= bytes.length;) {
    // Camcorders put 4 bytes between packets, and broadcasts 16.
    if (bytes[at] !== SYNC || ![0, 4, 16].some((gap) => bytes[at + PACKET_BYTES + gap] === SYNC)) {
      at++;
      continue;
    }
    const packet = bytes.subarray(at, (at += PACKET_BYTES));
    const startsUnit = packet[1]! & 0x40;
    if (!startsUnit) continue;
    const id = field(packet, 1, 0x1fff);
    const payload = packet.subarray(packet[3]! & 0x20 ? 5 + packet[4]! : 4);
    const table = payload.subarray(1 + (payload[0] ?? 0));
    const isMpegAudio = field(payload, 0, 0xffff) === 0 && field(payload, 2, 0xffe0) === 0x1c0;
    if (isMpegAudio && !streams.has(id)) streams.set(id, 'Unlabelled MPEG audio');
    if (table[0] === PROGRAM_MAP) for (const stream of soundInProgramMap(table)) streams.set(...stream);
  }
  return streams;
}
