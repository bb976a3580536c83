import type { InputVideoTrack } from 'mediabunny';
import { parseSequence, type Sequence } from './headers';
import { firstKeyPacket, packetsOf } from './packets';
import { typeOf, UNIT, unitsIn } from './units';

/** The track's `avcC` record, which is empty where start codes separate the units. Null if it is not H.264. */
async function recordOf(track: InputVideoTrack): Promise<Uint8Array | null> {
  if ((await track.getCodec()) !== 'avc') return null;
  const record = (await track.getDecoderConfig())?.description ?? new Uint8Array();
  return ArrayBuffer.isView(record)
    ? new Uint8Array(record.buffer, record.byteOffset, record.byteLength)
    : new Uint8Array(record);
}

/** What `unitsIn` needs for this track's packets, or null if it is not H.264. */
export async function lengthSizeOf(track: InputVideoTrack): Promise<number | null> {
  const record = await recordOf(track);
  return record && (record.length > 4 ? (record[4]! & 3) + 1 : 0);
}

/** The parameters that an H.264 track starts with. */
export async function sequenceOf(track: InputVideoTrack): Promise<Sequence | null> {
  const [record, lengthSize] = [await recordOf(track), await lengthSizeOf(track)];
  if (!record || lengthSize === null) return null;
  const recorded = record.subarray(8);
  if (typeOf(recorded) === UNIT.sps && record[5]! & 0x1f) return parseSequence(recorded);
  const key = await firstKeyPacket(packetsOf(track));
  for (const { unit } of key ? unitsIn(key.data, lengthSize) : []) {
    if (typeOf(unit) === UNIT.sps) return parseSequence(unit);
  }
  return null;
}
