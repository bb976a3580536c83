import { formatOffset } from '@video-stamp/model';
import { viewOf } from '../probe/boxes';
import { textOf } from './bytes';
import { withZone, type CameraClues } from './cameraClues';
import { fieldText } from './fileMetadata';

// These are read here, and not by the photos' EXIF reader, since it knows neither a directory with no header, nor
// Canon's zone, nor Nikon's records. The layouts are those in ExifTool's tag documentation.

/** Bytes in one value of each of TIFF's types. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];

const EXIF = { make: 0x010f, model: 0x0110, exif: 0x8769, original: 0x9003, offset: 0x9011, makerNote: 0x927c };
const CANON_TIME_INFO = 0x35;
const NIKON = { make: 1, model: 2, original: 0x12, zone: 0x19, worldTime: 0x2000024 };

type Values = Map<number, Uint8Array>;

const textIn = (values: Values, tag: number): string | undefined =>
  fieldText(textOf(values.get(tag)?.subarray(0, 256) ?? new Uint8Array()).split('\0')[0]);

function directoryAt(tiff: Uint8Array, start: number, little: boolean): Values {
  const [view, values]: [DataView, Values] = [viewOf(tiff), new Map()];
  if (!(start >= 0 && start + 2 <= tiff.length)) return values;
  const end = Math.min(tiff.length, start + 2 + 12 * view.getUint16(start, little));
  for (let at = start + 2; at + 12 <= end; at += 12) {
    const size = (TYPE_SIZES[view.getUint16(at + 2, little)] ?? 0) * view.getUint32(at + 4, little);
    const from = size > 4 ? view.getUint32(at + 8, little) : at + 8;
    if (from + size <= tiff.length) values.set(view.getUint16(at, little), tiff.subarray(from, from + size));
  }
  return values;
}

function exifClues(tiff: Uint8Array, start: number, little: boolean): CameraClues {
  const root = directoryAt(tiff, start, little);
  const pointer = root.get(EXIF.exif);
  const exif = directoryAt(tiff, pointer?.length === 4 ? viewOf(pointer).getUint32(0, little) : NaN, little);
  const [make, note] = [textIn(root, EXIF.make), exif.get(EXIF.makerNote)];
  const canon = make === 'Canon' && note ? directoryAt(tiff, note.byteOffset - tiff.byteOffset, little) : undefined;
  const timeInfo = canon?.get(CANON_TIME_INFO);
  // Canon's offset includes the summer hour.
  const canonZone = timeInfo?.length === 16 ? formatOffset(viewOf(timeInfo).getInt32(4, little)) : undefined;
  const date = withZone(
    textIn(exif, EXIF.original) ?? textIn(root, EXIF.original),
    textIn(exif, EXIF.offset) ?? canonZone,
  );
  return { date, make, model: textIn(root, EXIF.model) };
}

const EXIF_START = /Exif\0\0(II\*\0|MM\0\*)/;

/** The EXIF of the first thumbnail in these bytes, as Canon, Panasonic and Leica store one. */
export function thumbnailClues(bytes: Uint8Array): CameraClues {
  const found = EXIF_START.exec(new TextDecoder('latin1').decode(bytes));
  const tiff = found && bytes.subarray(found.index + 6);
  if (!tiff || tiff.length < 8) return {};
  const little = found[1]!.startsWith('II');
  return exifClues(tiff, viewOf(tiff).getUint32(4, little), little);
}

/** Fujifilm's `MVTG`: 16 bytes, then EXIF with no header. */
export const fujifilmClues = (box: Uint8Array): CameraClues => exifClues(box.subarray(16), 0, true);

/** Nikon's `NCTG`: records of a tag, a TIFF type, a count and the values. */
export function nikonClues(box: Uint8Array): CameraClues {
  const [view, values]: [DataView, Values] = [viewOf(box), new Map()];
  for (let at = 0; at + 8 <= box.length;) {
    const end = at + 8 + (TYPE_SIZES[view.getUint16(at + 4)] ?? NaN) * view.getUint16(at + 6);
    if (!(end <= box.length)) break;
    values.set(view.getUint32(at), box.subarray(at + 8, end));
    at = end;
  }
  const world = values.get(NIKON.worldTime);
  // Nikon's offset leaves out the summer hour, which has a flag of its own.
  const minutes = world?.length === 4 ? viewOf(world).getInt16(0) + (world[2] === 1 ? 60 : 0) : NaN;
  const zone = Math.abs(minutes) <= 14 * 60 && minutes % 15 === 0 ? formatOffset(minutes) : textIn(values, NIKON.zone);
  return {
    date: withZone(textIn(values, NIKON.original), zone),
    make: textIn(values, NIKON.make),
    model: textIn(values, NIKON.model),
  };
}

/** The XML that Sony's XAVC clips end with. */
export function sonyClues(box: Uint8Array): CameraClues {
  const xml = textOf(box);
  if (!xml.includes('<NonRealTimeMeta')) return {};
  const find = (pattern: RegExp): string | undefined => fieldText(pattern.exec(xml)?.[1]);
  return {
    date: find(/<CreationDate value="([^"]{1,40})"/),
    make: find(/<Device manufacturer="([^"]{1,40})"/),
    model: find(/<Device [^>]{0,80}modelName="([^"]{1,40})"/),
  };
}
