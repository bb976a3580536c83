import { viewOf } from '../../probe/boxes';

const START_CODE = [0, 0, 0, 1];

/** Dolby Vision keeps its own layer and metadata in units of the two highest types. */
const isBaseLayer = (unit: Uint8Array): boolean => unit.length > 1 && ((unit[0]! >> 1) & 0x3f) < 62;

function joinUnits(units: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(units.reduce((size, unit) => size + START_CODE.length + unit.length, 0));
  let at = 0;
  for (const unit of units) {
    joined.set(START_CODE, at);
    joined.set(unit, at + START_CODE.length);
    at += START_CODE.length + unit.length;
  }
  return joined;
}

/** The parameter sets in an `hvcC` record. */
function parameterSets(record: Uint8Array): Uint8Array[] {
  const view = viewOf(record);
  const units: Uint8Array[] = [];
  for (let arrays = view.getUint8(22), at = 23; arrays > 0; arrays--) {
    let count = view.getUint16(at + 1);
    for (at += 3; count > 0; count--) units.push(record.subarray(at + 2, (at += 2 + view.getUint16(at))));
  }
  return units;
}

function unitsIn(packet: Uint8Array, lengthSize: number): Uint8Array[] {
  const units: Uint8Array[] = [];
  for (let at = 0; at + lengthSize < packet.length;) {
    const length = packet.subarray(at, (at += lengthSize)).reduce((sum, byte) => sum * 256 + byte, 0);
    units.push(packet.subarray(at, (at += length)));
  }
  return units;
}

/** Turns a track's packets, in order, into a plain HEVC stream. Those of a track with no record already are one. */
export function annexB(description: AllowSharedBufferSource | undefined): (packet: Uint8Array) => Uint8Array {
  if (!description) return (packet) => packet;
  const record = ArrayBuffer.isView(description)
    ? new Uint8Array(description.buffer, description.byteOffset, description.byteLength)
    : new Uint8Array(description);
  const lengthSize = (viewOf(record).getUint8(21) & 3) + 1;
  const unsent = parameterSets(record);
  return (packet) => joinUnits([...unsent.splice(0), ...unitsIn(packet, lengthSize)].filter(isBaseLayer));
}
