import type { EncodedPacket, InputVideoTrack } from 'mediabunny';
import { concat } from '../metadata/bytes';
import { fieldOfSlice, type Field, type Sequence } from './headers';
import { firstKeyPacket, overridePackets, packetsOf, type Found } from './packets';
import { lengthSizeOf, sequenceOf } from './stream';
import { holdsIdr, isSlice, typeOf, UNIT, unitsIn } from './units';

const TICK_S = 1 / 90_000;

/** Null for a packet that holds a whole frame, coded as one picture or as both its fields. */
function loneField({ data }: EncodedPacket, lengthSize: number, sequence: Sequence): Field | null {
  let first: Field | null = null;
  for (const { unit } of unitsIn(data, lengthSize)) {
    if (!isSlice(unit)) continue;
    const field = fieldOfSlice(unit, sequence);
    if (!field || field.isBottom !== (first ??= field).isBottom) return null;
  }
  return first;
}

function joined(first: EncodedPacket, second: EncodedPacket, lengthSize: number): EncodedPacket {
  // Mediabunny cuts the first packet that it decodes at its second delimiter.
  const rest = [...unitsIn(second.data, lengthSize)].filter(({ unit }) => typeOf(unit) !== UNIT.delimiter);
  const data = concat(first.data, ...rest.map(({ whole }) => whole));
  return first.clone({ data, duration: first.duration + second.duration });
}

function joinFields(track: InputVideoTrack, lengthSize: number, sequence: Sequence): void {
  const packets = packetsOf(track);
  const secondFields = new WeakMap<EncodedPacket, EncodedPacket>();

  async function frameFrom(first: EncodedPacket | null): Found {
    const field = first && loneField(first, lengthSize, sequence);
    if (!first || !field) return first;
    const second = await packets.getNextPacket(first, {});
    // The file ends in the middle of a frame.
    if (!second) return null;
    const other = loneField(second, lengthSize, sequence);
    if (other?.frameNumber !== field.frameNumber || other.isBottom === field.isBottom) return first;
    // Frame numbers start again with every IDR picture, and only a first field can be one.
    if (holdsIdr(second.data, lengthSize)) return first;
    const frame = joined(first, second, lengthSize);
    secondFields.set(frame, second);
    return frame;
  }

  const getNextPacket = async (packet: EncodedPacket): Found =>
    frameFrom(await packets.getNextPacket(secondFields.get(packet) ?? packet, {}));

  /** A container may mark both fields of a key frame, and a search by time then finds the second. */
  async function getKeyPacket(timestamp: number): Found {
    const found = await packets.getKeyPacket(timestamp, {});
    if (!found || !loneField(found, lengthSize, sequence) || holdsIdr(found.data, lengthSize)) return frameFrom(found);
    let key = (await packets.getKeyPacket(found.timestamp - TICK_S, {})) ?? (await firstKeyPacket(packets));
    for (; key && key.sequenceNumber < found.sequenceNumber; key = await packets.getNextKeyPacket(key, {})) {
      const frame = await frameFrom(key);
      if (frame && secondFields.get(frame)?.sequenceNumber === found.sequenceNumber) return frame;
    }
    return frameFrom(found);
  }

  overridePackets(track, {
    getFirstPacket: async () => frameFrom(await firstKeyPacket(packets)),
    getNextPacket,
    getKeyPacket,
  });
}

/**
 * Camcorders code the two fields of a frame as pictures of their own, while Mediabunny takes every packet for a frame.
 * This makes the track hand out whole frames. Returns whether it is interlaced.
 */
export async function pairFields(track: InputVideoTrack): Promise<boolean> {
  const [lengthSize, sequence] = [await lengthSizeOf(track), await sequenceOf(track)];
  if (lengthSize === null || !sequence?.interlaced) return false;
  joinFields(track, lengthSize, sequence);
  return true;
}
