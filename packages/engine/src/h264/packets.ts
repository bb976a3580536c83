import type { EncodedPacket, InputTrack, InputVideoTrack, PacketRetrievalOptions } from 'mediabunny';

export type Found = Promise<EncodedPacket | null>;

/** What Mediabunny asks a container for. A track's length, frame rate and decoding are all built on these. */
export type Packets = {
  getFirstPacket(options: PacketRetrievalOptions): Found;
  getNextPacket(packet: EncodedPacket, options: PacketRetrievalOptions): Found;
  getNextKeyPacket(packet: EncodedPacket, options: PacketRetrievalOptions): Found;
  getPacket(timestamp: number, options: PacketRetrievalOptions): Found;
  getKeyPacket(timestamp: number, options: PacketRetrievalOptions): Found;
};

// Mediabunny has no public way to correct what a container hands out.
type Backing = Packets & { elementaryStream?: { pid: number } };

const backingOf = (track: InputTrack): Backing => (track as unknown as { _backing: Backing })._backing;

/** The number that marks a track's packets in a transport stream. */
export const pidOf = (track: InputTrack): number | undefined => backingOf(track).elementaryStream?.pid;

/** The track's answers as they are now, whatever is overridden later. */
export function packetsOf(track: InputVideoTrack): Packets {
  const backing = backingOf(track);
  const { getFirstPacket, getNextPacket, getNextKeyPacket, getPacket, getKeyPacket } = backing;
  const now: Packets = { getFirstPacket, getNextPacket, getNextKeyPacket, getPacket, getKeyPacket };
  return Object.assign(Object.create(backing), now);
}

/** From now on the track answers with these. */
export function overridePackets(
  track: InputVideoTrack,
  changes: Partial<Packets> & Pick<Packets, 'getFirstPacket' | 'getNextPacket'>,
): void {
  const getNextKeyPacket: Packets['getNextKeyPacket'] = async (packet, options) => {
    let next = await changes.getNextPacket(packet, options);
    while (next && next.type !== 'key') next = await changes.getNextPacket(next, options);
    return next;
  };
  const before = packetsOf(track);
  const kept = { getPacket: before.getPacket.bind(before), getKeyPacket: before.getKeyPacket.bind(before) };
  Object.assign(backingOf(track), kept, { getNextKeyPacket }, changes);
}

export async function firstKeyPacket(packets: Packets): Found {
  const first = await packets.getFirstPacket({});
  return first?.type === 'delta' ? packets.getNextKeyPacket(first, {}) : first;
}
