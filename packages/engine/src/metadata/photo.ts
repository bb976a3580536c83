import { photoTime, type PhotoClues, type SourceFile } from '@video-stamp/model';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import type { ExpandedTags } from 'exifreader';
import { createReader } from 'exifreader/core';
import { avif, heic, jpeg, png, webp } from 'exifreader/formats';
import { gps, xmp } from 'exifreader/groups';
import {
  DateTimeDigitized,
  DateTimeOriginal,
  GPSDateStamp,
  GPSTimeStamp,
  Make,
  Model,
  OffsetTimeDigitized,
  OffsetTimeOriginal,
  Orientation,
  SubSecTimeDigitized,
  SubSecTimeOriginal,
  UserComment,
} from 'exifreader/tags/exif';
import { DateCreated, TimeCreated } from 'exifreader/tags/iptc';
import type { Bytes } from '../context';
import { concat, textOf, utf8 } from './bytes';
import { COMMENT_CHARSET } from './exifBlock';
import { fieldText, locationAt, type FileMetadata } from './fileMetadata';

/** `orientation` is EXIF's, from 1 to 8. */
export type PhotoMetadata = FileMetadata & { orientation: number };

const reader = createReader({
  formats: [avif, heic, jpeg, png, webp],
  groups: [gps, xmp],
  tags: [
    DateCreated,
    DateTimeDigitized,
    DateTimeOriginal,
    GPSDateStamp,
    GPSTimeStamp,
    Make,
    Model,
    OffsetTimeDigitized,
    OffsetTimeOriginal,
    Orientation,
    SubSecTimeDigitized,
    SubSecTimeOriginal,
    TimeCreated,
    UserComment,
  ],
  // A worker has no DOMParser of its own.
  domParser: new DOMParser({ onError: onErrorStopParsing }),
});

/** A file may store any tag as any type, whatever the standard says. */
type Tag = { value?: unknown; computed?: unknown } | undefined;

function text(tag: Tag): string | undefined {
  const [value] = [tag?.value].flat();
  return typeof value === 'string' && value !== '<faulty value>' ? fieldText(value) : undefined;
}

const numbers = (value: unknown): number[] => [value].flat().map((item) => (typeof item === 'number' ? item : NaN));

const byteText = (tag: Tag, from: number = 0): string => textOf(Uint8Array.from(numbers(tag?.value)).subarray(from));

type Tags = Pick<ExpandedTags, 'exif' | 'xmp' | 'png'> & {
  iptc?: Partial<Record<'Date Created' | 'Time Created', Tag>>;
};

function cluesOf({ exif = {}, xmp, iptc, png }: Tags): PhotoClues {
  const pngText = png as Record<string, Tag> | undefined;
  return {
    original: {
      dateTime: text(exif.DateTimeOriginal),
      subSec: text(exif.SubSecTimeOriginal),
      offset: text(exif.OffsetTimeOriginal),
    },
    xmp: [xmp?.DateTimeOriginal, xmp?.DateCreated, xmp?.CreateDate].map(text),
    iptc: { date: byteText(iptc?.['Date Created']), time: byteText(iptc?.['Time Created']) },
    digitized: {
      dateTime: text(exif.DateTimeDigitized),
      subSec: text(exif.SubSecTimeDigitized),
      offset: text(exif.OffsetTimeDigitized),
    },
    pngCreationTime: text(pngText?.['Creation Time']),
    gps: { date: text(exif.GPSDateStamp), clock: numbers((exif.GPSTimeStamp as Tag)?.computed) },
    note: byteText(exif.UserComment as Tag, COMMENT_CHARSET.length),
  };
}

/** exifreader turns away a HEIF sequence by its brand, though it keeps its metadata as a still does. */
const asStill = (bytes: Bytes): Bytes =>
  ['ftypavis', 'ftypmsf1'].includes(textOf(bytes.subarray(4, 12)))
    ? concat(bytes.subarray(0, 8), utf8('mif1'), bytes.subarray(12))
    : bytes;

export async function readPhotoMetadata(source: SourceFile, bytes: Bytes): Promise<PhotoMetadata> {
  const tags = await reader.load(asStill(bytes), { computed: true });
  const [orientation = 1] = numbers(tags.exif?.Orientation?.value).filter((value) => value >= 1 && value <= 8);
  return {
    capture: photoTime(cluesOf(tags), source),
    location: locationAt(tags.gps?.Latitude, tags.gps?.Longitude, tags.gps?.Altitude),
    make: text(tags.exif?.Make),
    model: text(tags.exif?.Model),
    orientation,
  };
}
