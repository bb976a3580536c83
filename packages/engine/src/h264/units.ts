export const UNIT = { slice: 1, idrSlice: 5, sei: 6, sps: 7, delimiter: 9 };

export const typeOf = (unit: Uint8Array): number => (unit[0] ?? 0) & 0x1f;

export const isSlice = (unit: Uint8Array): boolean => [UNIT.slice, UNIT.idrSlice].includes(typeOf(unit));

/** A unit of a packet. `whole` includes the start code or the length in front of it. */
export type Framed = { unit: Uint8Array; whole: Uint8Array };

/** Where the 1 of the next start code is. */
function startCodeEnd(packet: Uint8Array, from: number): number {
  let at = packet.indexOf(1, from + 2);
  while (at !== -1 && (packet[at - 1] !== 0 || packet[at - 2] !== 0)) at = packet.indexOf(1, at + 3);
  return at;
}

/** The NAL units of a packet. `lengthSize` is 0 where start codes separate them, as in a transport stream. */
export function* unitsIn(packet: Uint8Array, lengthSize: number): Generator<Framed> {
  if (lengthSize === 0) {
    for (let at = startCodeEnd(packet, 0), next; at !== -1; at = next) {
      next = startCodeEnd(packet, at + 1);
      const whole = packet.subarray(at - 2, next === -1 ? packet.length : next - 2);
      yield { unit: whole.subarray(3), whole };
    }
    return;
  }
  for (let at = 0; at + lengthSize < packet.length;) {
    const length = packet.subarray(at, at + lengthSize).reduce((sum, byte) => sum * 256 + byte, 0);
    const whole = packet.subarray(at, (at += lengthSize + length));
    yield { unit: whole.subarray(lengthSize), whole };
  }
}

export const holdsIdr = (packet: Uint8Array, lengthSize: number): boolean =>
  [...unitsIn(packet, lengthSize)].some(({ unit }) => typeOf(unit) === UNIT.idrSlice);

/** How many bytes give each unit's length, by an `avcC` record. */
export const lengthSizeIn = (record: Uint8Array): number => (record[4]! & 3) + 1;

/** The start of a unit's contents, without the bytes that were put in to keep start codes out. */
export const contentsOf = (unit: Uint8Array, maxBytes: number): Uint8Array =>
  unit.subarray(1, 1 + maxBytes).filter((byte, i, all) => byte !== 3 || all[i - 1] !== 0 || all[i - 2] !== 0);

const MAX_SEI_BYTES = 8192;

/** The supplemental messages of one type that come before a packet's picture. */
export function* messagesIn(packet: Uint8Array, lengthSize: number, wanted: number): Generator<Uint8Array> {
  for (const { unit } of unitsIn(packet, lengthSize)) {
    if (isSlice(unit)) return;
    if (typeOf(unit) !== UNIT.sei) continue;
    const bytes = contentsOf(unit, MAX_SEI_BYTES);
    let at = 0;
    const number = (): number => {
      let sum = 0;
      while (bytes[at] === 255) sum += bytes[at++]!;
      return sum + (bytes[at++] ?? 0);
    };
    while (at + 2 < bytes.length) {
      const [type, size] = [number(), number()];
      if (type === wanted) yield bytes.subarray(at, at + size);
      at += size;
    }
  }
}
