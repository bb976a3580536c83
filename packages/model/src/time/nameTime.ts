import { momentOfFields, parseOffset } from './dateText';
import type { Moment } from './moment';
import { halfOfDay } from './nameMarker';

const DATE = String.raw`(?<year>(?:19|20)\d\d)(?<dash>[-_.]?)(?<month>\d\d)\k<dash>(?<day>\d\d)`;

const layout = (pattern: string): RegExp => new RegExp(String.raw`(?:^|\D)${pattern}(?!\d)(?<after>.*)`, 'iu');

// IMG_20230526_211114, PXL_20230526_191114123, DJI_20230526211114
const COMPACT = layout(
  String.raw`${DATE}(?<before>[-_ T]?)(?<hour>\d\d)(?<minute>\d\d)(?<second>\d\d)(?<fraction>\d{3})?`,
);
// Screenshot 2023-05-26 at 9.11.14 PM, photo_2023-05-26_21-11-14
const SPELLED = layout(String.raw`${DATE}(?<before>\D{1,16})(?<hour>\d\d?)[-_.:](?<minute>\d\d)[-_.:](?<second>\d\d)`);
// IMG-20240203-WA0001
const DAY = layout(DATE);

const EXTENSION = /\.(?=\d?[a-z])[a-z\d]{2,4}$/i;

/** Pixel phones, Zoom and OneDrive's camera upload. */
const UTC_NAMES = /(?:^|[^a-z])(?:PXL_|(?:GMT|UTC)[-_ ]?)\d{4}-?\d\d-?\d\d|\d{8}_\d{9}_iOS/i;

const ZONE =
  /^(?:[-_.,](?<fraction>\d{1,9}))?(?:[-_ ]?(?<utc>UTC|GMT)|(?<zulu>Z)|(?= ?[+-]) ?)(?:(?<hours>[+-]\d\d?)(?:[-_.:]?(?<minutes>00|30|45))?)?(?![a-z\d])/i;

/** The zone that follows a clock, and any fraction of a second in front of it. */
function zoneAfter(after: string, isIso: boolean): { zone: Moment['zone']; fraction?: string } | null {
  const { fraction, utc, zulu, hours, minutes } = ZONE.exec(after)?.groups ?? {};
  if (zulu || (utc && !hours)) return { zone: 'utc', fraction };
  // A bare sign and digits are as often a counter, so they must be a whole offset, and a minus must be in ISO 8601.
  const isOffset = utc || (hours?.length === 3 && (hours.startsWith('+') ? isIso || minutes : isIso && minutes));
  const zone = isOffset ? parseOffset(`${hours}:${minutes ?? '00'}`) : null;
  return zone === null ? null : { zone, fraction };
}

function clockIn(name: string, pattern: RegExp): Moment | null {
  const fields = pattern.exec(name)?.groups;
  if (!fields) return null;
  const { before = '', after = '' } = fields;
  const stated = zoneAfter(after, /^T$/i.test(before));
  const half = halfOfDay(before, stated ? '' : after);
  if (half === 'unknown' && pattern === SPELLED && Number(fields.hour) <= 12) return null;
  return momentOfFields(
    { ...fields, fraction: fields.fraction ?? stated?.fraction, meridiem: half === 'unknown' ? undefined : half },
    stated?.zone ?? (UTC_NAMES.test(name) ? 'utc' : 'unknown'),
  );
}

/** The time in a file's name, which is the local clock unless the name says otherwise. */
export function timeInName(fileName: string): Moment | null {
  // Apple's file systems store Korean letters and accents in pieces.
  const name = fileName.normalize('NFC').replace(EXTENSION, '');
  return clockIn(name, COMPACT) ?? clockIn(name, SPELLED) ?? momentOfFields(DAY.exec(name)?.groups ?? {}, 'unknown');
}

const CAMERA_NAME = /^(?:(?:VID|VIDEO|IMG|MOV|PXL|DJI|WIN|REC)_?)?\d{8}[-_]?\d\d_?\d\d_?\d\d/i;
/** Telegram and Instagram on Android save under a camera's name with milliseconds added. */
const SAVED_NAME = /^VID_\d{8}_\d{6}_\d{3}(?!\d)/i;

/** The time in a name as cameras give it. Other apps name a file by when they saved it. */
export function cameraTimeInName(name: string): Moment | null {
  const moment = CAMERA_NAME.test(name) && !SAVED_NAME.test(name) ? timeInName(name) : null;
  return moment?.precision === 'second' ? moment : null;
}
