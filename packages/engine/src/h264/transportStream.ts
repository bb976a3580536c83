import { ProblemError } from '@video-stamp/model';
import type { EncodedPacket, InputVideoTrack } from 'mediabunny';
import type { ReadableFile } from '../context';
import { PACKET_BYTES, STRIDES, SYNC } from '../probe/transportStream';
import { firstKeyPacket, overridePackets, packetsOf, pidOf, type Found, type Packets } from './packets';
import { lengthSizeOf } from './stream';
import { messagesIn } from './units';

const TAIL_BYTES = 64 * 1024;

/** Pictures are stored out of order by fewer frames than this. */
const REORDER_FRAMES = 32;

/** The parts of one recording may overlap by a few frames where they were spliced. */
const SPLICE_OVERLAP_S = 0.25;

const RECOVERY_POINT = 6;

/** Whether the file stops inside a picture. A whole one ends in padding, unless it happens to fill its last packet. */
async function endsMidPicture(file: ReadableFile, pid: number | undefined): Promise<boolean> {
  const tail = await file.read(Math.max(0, file.size - TAIL_BYTES), file.size);
  const last = tail.length - PACKET_BYTES;
  for (let end = last; end > last - Math.max(...STRIDES); end--) {
    const stride = STRIDES.find((size) => [0, 1, 2, 3].every((back) => tail[end - back * size] === SYNC));
    if (!stride) continue;
    for (let at = end; at >= 0; at -= stride) {
      const [isOurs, contents] = [(((tail[at + 1]! & 0x1f) << 8) | tail[at + 2]!) === pid, (tail[at + 3]! >> 4) & 3];
      if (!isOurs || contents === 2) continue;
      // An adaptation field pads, unless it is there to carry flags.
      const isPadded =
        contents === 3 && (tail[at + 4] === 0 || tail[at + 5] === 0 || tail[at + 4 + tail[at + 4]!] === 0xff);
      return !isPadded && tail[at + PACKET_BYTES - 1] !== 0;
    }
    break;
  }
  return false;
}

/** The last few dozen packets, in the order in which they are stored. */
async function lastPackets(packets: Packets): Promise<EncodedPacket[]> {
  const options = { metadataOnly: true };
  const nearEnd = await packets.getPacket(Infinity, options);
  if (!nearEnd) return [];
  const from = nearEnd.timestamp - Math.max(1, REORDER_FRAMES * nearEnd.duration);
  const found: EncodedPacket[] = [];
  let packet = (await packets.getPacket(from, options)) ?? (await packets.getFirstPacket(options));
  for (; packet; packet = await packets.getNextPacket(packet, options)) {
    if (found.push(packet) > 16 * REORDER_FRAMES) found.shift();
  }
  return found;
}

// Recordings that were joined end to end each have a clock of their own, and no one length or start time fits them.
const joinedRecordings = (): ProblemError =>
  new ProblemError('unsupported-format', { format: 'MPEG-TS with several recordings' });

/** The packet that is shown last. The stream stores no lengths, so it lasts as long as is usual before it. */
function shownLast(tail: EncodedPacket[]): EncodedPacket {
  const times = [...new Set(tail.map(({ timestamp }) => timestamp))].sort((a, b) => a - b);
  const gaps = times.slice(1).map((time, i) => time - times[i]!);
  const last = tail.find(({ timestamp }) => timestamp === times.at(-1))!;
  return Object.assign(last, { duration: gaps.sort((a, b) => a - b)[(gaps.length - 1) >> 1] ?? last.duration });
}

/**
 * Makes a transport stream's track hold only whole pictures, from its first key frame on, and know where it ends.
 * Returns how many seconds of pictures before that key frame cannot be decoded.
 */
export async function tidyTransportStream(track: InputVideoTrack, file: ReadableFile): Promise<number> {
  const packets = packetsOf(track);
  const lengthSize = await lengthSizeOf(track);
  const tail = await lastPackets(packets);
  const cutShort = tail.length > 1 && (await endsMidPicture(file, pidOf(track))) ? tail.pop() : undefined;
  const opening = await packets.getFirstPacket({});
  if (!opening || tail.length === 0) throw new ProblemError('damaged-file');
  const last = shownLast(tail);

  /** Some camcorders start a group with no more than a recovery point, which Mediabunny overlooks in Chromium. */
  function marked(packet: EncodedPacket | null): EncodedPacket | null {
    if (packet?.type !== 'delta' || lengthSize === null) return packet;
    // The top bit says that this very picture is whole.
    const recovers = [...messagesIn(packet.data, lengthSize, RECOVERY_POINT)].some(([flags = 0]) => flags >= 0x80);
    return recovers ? Object.assign(packet, { type: 'key' }) : packet;
  }

  async function getNextPacket(packet: EncodedPacket): Found {
    const following = await packets.getNextPacket(packet, {});
    if (!following || following.sequenceNumber === cutShort?.sequenceNumber) return null;
    // A true key frame is shown after everything that is stored before it.
    const goesBack = following.type === 'key' && following.timestamp < packet.timestamp - SPLICE_OVERLAP_S;
    const restarts = goesBack && (await track.determinePacketType(following)) === 'key';
    if (restarts || following.timestamp > last.timestamp + SPLICE_OVERLAP_S) throw joinedRecordings();
    return marked(following);
  }

  overridePackets(track, { getFirstPacket: async () => marked(await packets.getFirstPacket({})), getNextPacket });
  const whole = packetsOf(track);
  overridePackets(track, {
    getFirstPacket: () => firstKeyPacket(whole),
    getNextPacket,
    getPacket: async (timestamp, options) => (timestamp === Infinity ? last : packets.getPacket(timestamp, options)),
    getKeyPacket: (timestamp, options) =>
      packets.getKeyPacket(Math.min(timestamp, cutShort?.type === 'key' ? last.timestamp : Infinity), options),
  });
  const key = await firstKeyPacket(whole);
  if (!key) throw new ProblemError('damaged-file');
  return key.sequenceNumber === opening.sequenceNumber ? 0 : Math.max(0, key.timestamp - opening.timestamp);
}
