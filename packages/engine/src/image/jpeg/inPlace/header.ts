import type { Bytes } from '../../../context';
import { concat, u16 } from '../../../metadata/bytes';
import { AC_SYMBOLS, completed, DC_SYMBOLS } from '../huffman';
import { MARKER } from '../segments';
import { segment, startWithExif } from '../write';
import type { Layout } from './layout';

const ALL_COEFFICIENTS = [0, 63, 0];

const tablesSegment = (marker: number, tables: [number, Bytes][]): Bytes =>
  segment(marker, concat(...[...new Map(tables)].flatMap(([id, table]) => [Uint8Array.of(id), table])));

/** All that comes before the blocks. It is built afresh, so of the source's segments only the profile gets through. */
export function headerOf({ frame, size, channels, profile }: Layout, exif: Bytes): Bytes {
  const described = channels.flatMap(({ across, down, component }, i) => [
    i + 1,
    (across << 4) | down,
    component.table,
  ]);
  const scanned = channels.flatMap(({ tables }, i) => [i + 1, tables]);
  const codes = channels.flatMap(({ tables, dc, ac }): [number, Bytes][] => [
    [tables >> 4, completed(dc, DC_SYMBOLS)],
    [0x10 | (tables & 15), completed(ac, AC_SYMBOLS)],
  ]);
  return concat(
    startWithExif(exif),
    profile?.segment ?? new Uint8Array(),
    tablesSegment(
      MARKER.quantisationTables,
      channels.map(({ component, steps }) => [component.table, steps]),
    ),
    segment(frame.marker, Uint8Array.of(8, ...u16(size.height), ...u16(size.width), channels.length, ...described)),
    tablesSegment(MARKER.huffmanTables, codes),
    segment(MARKER.scan, Uint8Array.of(channels.length, ...scanned, ...ALL_COEFFICIENTS)),
  );
}
