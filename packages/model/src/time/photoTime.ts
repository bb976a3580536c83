import { MINUTE_MS, DAY_MS, type WallMs } from '../units';
import type { CaptureTime } from './capture';
import { taggedTime } from './captureNote';
import { parseDateText, parseOffset } from './dateText';
import { fallbackTime, type FileClues } from './fallbackTime';
import type { Moment } from './moment';
import { offsetBetween } from './zoneOffset';

/** One of EXIF's dates with the two fields that complete it. OffsetTime belongs to neither: it dates the last edit. */
export type ExifDate = { dateTime?: string; subSec?: string; offset?: string };

/** The text of a photo's date fields, as it stands in the file. */
export type PhotoClues = {
  original?: ExifDate;
  /** exif:DateTimeOriginal, photoshop:DateCreated and xmp:CreateDate, in that order. */
  xmp?: (string | undefined)[];
  /** DateCreated as `20240305`, and TimeCreated as `190000+0900`. */
  iptc?: { date?: string; time?: string };
  digitized?: ExifDate;
  pngCreationTime?: string;
  /** UTC. `clock` is hours, minutes and seconds. */
  gps?: { date?: string; clock?: number[] };
  note?: string;
};

const GPS_TOLERANCE_MS = 2 * MINUTE_MS;

function exifMoment({ dateTime, subSec = '', offset }: ExifDate = {}): Moment | null {
  const moment = parseDateText(dateTime);
  if (!moment || moment.precision === 'day') return moment;
  const digits = /^\d+$/.test(subSec.trim()) && moment.wallMs % 1000 === 0 ? subSec.trim() : '';
  const wallMs = (moment.wallMs + Number(digits.padEnd(3, '0').slice(0, 3))) as WallMs;
  return { ...moment, wallMs, zone: parseOffset(offset) ?? moment.zone };
}

function iptcMoment({ date = '', time = '' }: PhotoClues['iptc'] = {}): Moment | null {
  const day = date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  return parseDateText(`${day} ${time.replace(/^(\d\d)(\d\d)(\d\d)/, '$1:$2:$3')}`) ?? parseDateText(day);
}

function withGpsZone(moment: Moment, { date, clock = [] }: PhotoClues['gps'] = {}): Moment {
  const day = parseDateText(date);
  if (!day || moment.zone !== 'unknown' || moment.precision === 'day') return moment;
  const [hours = NaN, minutes = NaN, seconds = NaN] = clock;
  const epochMs = day.wallMs + ((hours * 60 + minutes) * 60 + seconds) * 1000;
  return { ...moment, zone: offsetBetween(moment.wallMs, epochMs, GPS_TOLERANCE_MS) ?? 'unknown' };
}

const dayOf = ({ wallMs }: Moment): number => Math.floor(wallMs / DAY_MS);

function embeddedMoment(clues: PhotoClues): Moment | null {
  const moments = [
    exifMoment(clues.original),
    ...(clues.xmp ?? []).map(parseDateText),
    iptcMoment(clues.iptc),
    exifMoment(clues.digitized),
    parseDateText(clues.pngCreationTime),
  ].filter((moment) => moment !== null);
  const [first] = moments;
  if (!first) return null;
  // Editors write a bare day into photoshop:DateCreated, while a later field still has the hour of that day.
  const timed = moments.find((moment) => moment.precision !== 'day' && dayOf(moment) === dayOf(first));
  return withGpsZone(timed ?? first, clues.gps);
}

/** When a photo was taken. */
export const photoTime = (clues: PhotoClues, file: FileClues): CaptureTime | null =>
  taggedTime(embeddedMoment(clues), clues.note) ?? fallbackTime(file);
