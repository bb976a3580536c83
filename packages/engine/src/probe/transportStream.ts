export const [SYNC, PACKET_BYTES] = [0x47, 188];
/** Plain, with a camcorder's time code, and with error correction. */
export const STRIDES = [188, 192, 204];

const PACKETS_CHECKED = 5;
const LONGEST = Math.max(...STRIDES);

/** As much of a file as `isTransportStream` looks at. */
export const STREAM_HEAD_BYTES = (PACKETS_CHECKED + 1) * LONGEST;

/** Whether a file starts as a transport stream, which may have been cut in the middle of a packet. */
export function isTransportStream(head: Uint8Array): boolean {
  // A packet has a payload or an adaptation field, which a run of the letter G has not.
  const startsPacket = (at: number): boolean => head[at] === SYNC && ((head[at + 3] ?? 0) & 0x30) !== 0;
  const startsRun = (first: number, stride: number): boolean =>
    Array.from({ length: PACKETS_CHECKED }, (_, i) => first + i * stride).every(startsPacket);
  return head.subarray(0, LONGEST).some((_, first) => STRIDES.some((stride) => startsRun(first, stride)));
}
