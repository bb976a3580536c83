import type { Bytes } from '../../../context';
import { concat, u16 } from '../../../metadata/bytes';
import { MARKER } from '../segments';
import { segment, startWithExif } from '../write';
import type { Definitions } from './grid';
import type { Layout } from './layout';

const ALL_COEFFICIENTS = [0, 63, 0];

const tablesSegment = (marker: number, tables: [number, Bytes][]): Bytes =>
  segment(marker, concat(...[...new Map(tables)].flatMap(([id, table]) => [Uint8Array.of(id), table])));

/** All that comes before the blocks. It is built afresh, so of the source's segments only the profile gets through. */
export function headerOf({ frame, size, channels, profile }: Layout, definitions: Definitions, exif: Bytes): Bytes {
  const described = channels.flatMap(({ across, down, component }, i) => [
    i + 1,
    (across << 4) | down,
    component.table,
  ]);
  const scanned = channels.flatMap(({ tables }, i) => [i + 1, tables]);
  return concat(
    startWithExif(exif),
    profile?.segment ?? new Uint8Array(),
    tablesSegment(
      MARKER.quantisationTables,
      channels.map(({ component, steps, newSteps }) => [component.table, newSteps ?? steps]),
    ),
    segment(frame.marker, Uint8Array.of(8, ...u16(size.height), ...u16(size.width), channels.length, ...described)),
    tablesSegment(MARKER.huffmanTables, [...definitions]),
    segment(MARKER.scan, Uint8Array.of(channels.length, ...scanned, ...ALL_COEFFICIENTS)),
  );
}
