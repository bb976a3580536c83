// Boxes as cameras write them, each for a clip shot at the time below.
import type { Bytes } from '../context';
import { concat, u16, u32, utf8 } from './bytes';
import { longValue, opaqueValue, textValue, tiffBytes, type Directory } from './tiff';

const SHOT = '2019:07:24 11:25:40';

export function box(type: string, ...contents: Uint8Array[]): Bytes {
  const body = concat(...contents);
  return concat(u32(8 + body.length), utf8(type), body);
}

export function thumbnail(make: string, { offset, canonMinutes }: { offset?: string; canonMinutes?: number }): Bytes {
  const tiffWith = (timeInfoAt: number): Bytes => {
    const note = concat(u16(1), u16(0x35), u16(9), u32(4), u32(timeInfoAt), u32(0));
    // ExifTool looks for its size in the first two bytes.
    const timeInfo = concat(u16(16), u16(0), u32(canonMinutes ?? 0), u32(0), u32(0));
    const exif: Directory = new Map([
      [0x9003, textValue(SHOT)],
      [0x9011, textValue(offset)],
      [0x927c, canonMinutes === undefined ? undefined : opaqueValue(concat(note, timeInfo))],
    ]);
    const root: Directory = new Map([
      [0x010f, textValue(make)],
      [0x0112, longValue(1)],
    ]);
    return tiffBytes(root.set(0x8769, exif));
  };
  // The maker note comes last, and ends with the time.
  const tiff = tiffWith(tiffWith(0).length - 16);
  return concat(u32(0xffd8ffe1), u16(tiff.length + 8), utf8('Exif\0\0'), tiff, u16(0xffd9));
}

export function nikonBox({ isSummer = false } = {}): Bytes {
  const text = (tag: number, value: string): Bytes =>
    concat(u32(tag), u16(2), u16(value.length + 1), utf8(`${value}\0`));
  const worldTime = isSummer ? [u32(0x2000024), u16(7), u16(4), u16(60), Uint8Array.of(1, 0)] : [];
  return box('NCDT', box('NCTG', text(1, 'NIKON'), text(0x12, SHOT), text(0x19, '+01:00'), ...worldTime));
}

export function fujifilmBox(): Bytes {
  const directory = (tag: number, type: number, count: number, value: number): Bytes =>
    concat(...[u16(1), u16(tag), u16(type), u32(count), u32(value), u32(0)].map((number) => number.reverse()));
  return box('MVTG', new Uint8Array(16), directory(0x8769, 4, 1, 18), directory(0x9003, 2, 20, 36), utf8(`${SHOT}\0`));
}

export function sonyBox(): Bytes {
  const dated = '<CreationDate value="2019-07-24T11:25:40-07:00"/><Device manufacturer="Sony" modelName="ILCE-7M3"/>';
  const xml = `<?xml version="1.0" encoding="UTF-8"?>\n<NonRealTimeMeta>${dated}</NonRealTimeMeta>`;
  return box(
    'meta',
    u32(0),
    box('hdlr', u32(0), u32(0), utf8('nrtm'), new Uint8Array(13)),
    box('xml ', u32(0), utf8(xml)),
  );
}
