import type { InputVideoTrack } from 'mediabunny';
import { descriptionOf } from '../audio/decode/decoder';
import { parseSequence, type Sequence } from './headers';
import { firstKeyPacket, packetsOf } from './packets';
import { lengthSizeIn, typeOf, UNIT, unitsIn } from './units';

/** The track's `avcC` record, which is empty where start codes separate the units. Null if it is not H.264. */
async function recordOf(track: InputVideoTrack): Promise<Uint8Array | null> {
  if ((await track.getCodec()) !== 'avc') return null;
  return descriptionOf((await track.getDecoderConfig()) ?? {});
}

/** What `unitsIn` needs for this track's packets, or null if it is not H.264. */
export async function lengthSizeOf(track: InputVideoTrack): Promise<number | null> {
  const record = await recordOf(track);
  return record && (record.length > 4 ? lengthSizeIn(record) : 0);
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
