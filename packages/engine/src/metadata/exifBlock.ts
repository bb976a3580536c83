import { photoTimeFields, type Size, type Location } from '@video-stamp/model';
import type { Bytes } from '../context';
import { utf8 } from './bytes';
import type { FileMetadata } from './fileMetadata';
import {
  byteValue,
  longValue,
  opaqueValue,
  rationalValue,
  shortValue,
  textValue,
  tiffBytes,
  type Directory,
} from './tiff';

/** What a UserComment starts with. */
export const COMMENT_CHARSET = 'ASCII\0\0\0';

const TAG = {
  make: 0x010f,
  model: 0x0110,
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  chromaPosition: 0x0213,
  exif: 0x8769,
  gps: 0x8825,
  exifVersion: 0x9000,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  components: 0x9101,
  userComment: 0x9286,
  subSecTimeOriginal: 0x9291,
  flashpixVersion: 0xa000,
  colourSpace: 0xa001,
  width: 0xa002,
  height: 0xa003,
};
const GPS_TAG = { version: 0, northSouth: 1, latitude: 2, eastWest: 3, longitude: 4, belowSea: 5, altitude: 6 };

const [UPRIGHT, CENTRED, SRGB, PER_INCH, DEFAULT_DOTS] = [1, 1, 1, 2, 72];
const BY_PROFILE = 0xffff;
const Y_CB_CR = Uint8Array.of(1, 2, 3, 0);

function degreesMinutesSeconds(angle: number): number[] {
  const seconds = Math.round(Math.abs(angle) * 3600e4) / 1e4;
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60];
}

const gpsDirectory = ({ latitude, longitude, altitude }: Location): Directory =>
  new Map([
    [GPS_TAG.version, byteValue(2, 3, 0, 0)],
    [GPS_TAG.northSouth, textValue(latitude < 0 ? 'S' : 'N')],
    [GPS_TAG.latitude, rationalValue(1e4, ...degreesMinutesSeconds(latitude))],
    [GPS_TAG.eastWest, textValue(longitude < 0 ? 'W' : 'E')],
    [GPS_TAG.longitude, rationalValue(1e4, ...degreesMinutesSeconds(longitude))],
    [GPS_TAG.belowSea, altitude === undefined ? undefined : byteValue(altitude < 0 ? 1 : 0)],
    [GPS_TAG.altitude, altitude === undefined ? undefined : rationalValue(1e3, Math.abs(altitude))],
  ]);

/** The EXIF of an export. It is built afresh, so no thumbnail, serial number or maker note can slip through. */
export function exifBlock(
  { capture, location, make, model }: FileMetadata,
  { width, height }: Size,
  isSrgb: boolean = true,
): Bytes {
  const { original, note } = photoTimeFields(capture);
  const exif: Directory = new Map([
    [TAG.exifVersion, opaqueValue(utf8('0232'))],
    [TAG.dateTimeOriginal, textValue(original?.dateTime)],
    [TAG.subSecTimeOriginal, textValue(original?.subSec)],
    [TAG.offsetTimeOriginal, textValue(original?.offset)],
    [TAG.userComment, note === undefined ? undefined : opaqueValue(utf8(COMMENT_CHARSET + note))],
    [TAG.components, opaqueValue(Y_CB_CR)],
    [TAG.flashpixVersion, opaqueValue(utf8('0100'))],
    [TAG.colourSpace, shortValue(isSrgb ? SRGB : BY_PROFILE)],
    [TAG.width, longValue(width)],
    [TAG.height, longValue(height)],
  ]);
  const root: Directory = new Map([
    [TAG.make, textValue(make)],
    [TAG.model, textValue(model)],
    [TAG.orientation, shortValue(UPRIGHT)],
    [TAG.xResolution, rationalValue(1, DEFAULT_DOTS)],
    [TAG.yResolution, rationalValue(1, DEFAULT_DOTS)],
    [TAG.resolutionUnit, shortValue(PER_INCH)],
    [TAG.chromaPosition, shortValue(CENTRED)],
  ]);
  return tiffBytes(root.set(TAG.exif, exif).set(TAG.gps, location ? gpsDirectory(location) : undefined));
}
