import type { Bytes } from '../../context';
import { readDefinitions, type Definition } from './huffman';
import { MARKER, type Component, type Frame, type Segment } from './segments';

/** `tables` has the number of the DC table in its high half, and that of the AC table in its low half. */
export type ScanPart = { component: Component; tables: number; dc: Definition; ac: Definition };

/** A scan with the tables that are in force for it. A part lacks whatever the file does not define. */
export type Scan<Part = Partial<ScanPart>> = { parts: Part[]; coded: Bytes; restartInterval: number };

export function* scansOf({ components }: Frame, segments: Segment[]): Generator<Scan> {
  const definitions = new Map<number, Definition>();
  let restartInterval = 0;
  for (const { marker, body, coded } of segments) {
    if (marker === MARKER.huffmanTables) readDefinitions(body, definitions);
    if (marker === MARKER.restartInterval) restartInterval = body[0]! * 256 + body[1]!;
    if (marker !== MARKER.scan) continue;
    const parts = Array.from({ length: body[0] ?? 0 }, (_, i) => {
      const tables = body[2 + 2 * i]!;
      // Some cameras give all three components one id.
      const component =
        body[0] === components.length ? components[i] : components.find(({ id }) => id === body[1 + 2 * i]);
      return { component, tables, dc: definitions.get(tables >> 4), ac: definitions.get(0x10 | (tables & 15)) };
    });
    yield { parts, coded, restartInterval };
  }
}

export const isDefined = (scan: Scan): scan is Scan<ScanPart> =>
  scan.parts.every(({ component, dc, ac }) => component && dc && ac);

/** How many units a scan has. A lone component's unit is one block. */
export function unitsOf({ size, components }: Frame, { parts }: Scan<ScanPart>): number {
  const { across, down } = parts.length === 1 ? parts[0]!.component : { across: 1, down: 1 };
  const unitWidth = (8 * Math.max(...components.map((component) => component.across))) / across;
  const unitHeight = (8 * Math.max(...components.map((component) => component.down))) / down;
  return Math.ceil(size.width / unitWidth) * Math.ceil(size.height / unitHeight);
}
