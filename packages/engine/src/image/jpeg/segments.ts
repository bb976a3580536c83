import type { Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { viewOf } from '../../probe/boxes';

export const MARKER = {
  baselineFrame: 0xc0,
  extendedFrame: 0xc1,
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  firstRestart: 0xd0,
  end: 0xd9,
  scan: 0xda,
  quantisationTables: 0xdb,
  restartInterval: 0xdd,
  app0: 0xe0,
  app1: 0xe1,
  app2: 0xe2,
  app14: 0xee,
  comment: 0xfe,
} as const;

/** libjpeg, which most readers use, stops here. */
export const MAX_SIDE = 65_500;

export const START_OF_IMAGE = Uint8Array.of(0xff, 0xd8);
export const END_OF_IMAGE = Uint8Array.of(0xff, MARKER.end);

/** `whole` starts at the marker. It is the marker, a length and `body`; in a scan, `coded` follows. */
export type Segment = { marker: number; whole: Bytes; body: Bytes; coded: Bytes };

export const isRestart = (marker: number): boolean => marker >= 0xd0 && marker <= 0xd7;

/** The place of the next 0xff, or the length. It looks at four bytes at once, which `indexOf` does not. */
export function nextFull(view: DataView, at: number): number {
  const length = view.byteLength;
  for (; at + 4 <= length; at += 4) {
    const word = view.getInt32(at, true);
    if (((word & 0x7f7f7f7f) + 0x01010101) & word & 0x80808080) break;
  }
  while (at < length && view.getUint8(at) !== 0xff) at++;
  return Math.min(at, length);
}

/** Where the next segment starts. Stuffed zeros, restarts and fill bytes look like markers and are none. */
function nextMarker(bytes: Bytes, from: number): number {
  const view = viewOf(bytes);
  for (let at = nextFull(view, from); at + 1 < bytes.length; at = nextFull(view, at + 1)) {
    const marker = bytes[at + 1]!;
    if (marker !== 0 && marker !== 0xff && !isRestart(marker)) return at;
  }
  return bytes.length;
}

/** The segments of the first picture, through its end marker if it has one. A gain map or a motion clip may follow. */
export function* segmentsOf(bytes: Bytes): Generator<Segment> {
  for (let at = nextMarker(bytes, START_OF_IMAGE.length); at < bytes.length;) {
    const marker = bytes[at + 1]!;
    const length = marker === MARKER.end ? 0 : (bytes[at + 2] ?? 0xff) * 256 + (bytes[at + 3] ?? 0);
    const bodyEnd = at + 2 + length;
    if (bodyEnd > bytes.length) return;
    const next = marker === MARKER.end ? bytes.length : nextMarker(bytes, bodyEnd);
    const end = marker === MARKER.scan ? next : bodyEnd;
    const body = bytes.subarray(at + 4, bodyEnd);
    yield { marker, whole: bytes.subarray(at, end), body, coded: bytes.subarray(bodyEnd, end) };
    at = next;
  }
}

/** `across` and `down` count a component's blocks in each unit of an interleaved scan. `table` quantises them. */
export type Component = { id: number; across: number; down: number; table: number };
export type Frame = { marker: number; precision: number; size: Size; components: Component[] };

const isFrame = (marker: number): boolean => marker >> 4 === 0xc && ![0xc4, 0xc8, 0xcc].includes(marker);

export function frameOf(segments: Iterable<Segment>): Frame | null {
  for (const { marker, body } of segments) {
    if (!isFrame(marker)) continue;
    const count = body[5] ?? 0;
    if (count === 0 || body.length < 6 + 3 * count) return null;
    const size = { width: viewOf(body).getUint16(3), height: viewOf(body).getUint16(1) };
    const components = Array.from({ length: count }, (_, i) => {
      const sampling = body[7 + 3 * i]!;
      return { id: body[6 + 3 * i]!, across: sampling >> 4, down: sampling & 15, table: body[8 + 3 * i]! };
    });
    const isValid = size.width > 0 && size.height > 0 && components.every(({ across, down }) => across * down > 0);
    return isValid ? { marker, precision: body[0]!, size, components } : null;
  }
  return null;
}
