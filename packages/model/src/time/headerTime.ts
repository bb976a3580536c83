import { DAY_MS, MINUTE_MS, SECOND_MS } from '../units';
import { embedded, type CaptureTime } from './capture';
import { fromName } from './fallbackTime';
import { atOffset, instant, type Moment } from './moment';
import { cameraTimeInName } from './nameTime';
import { offsetBetween } from './zoneOffset';

export type HeaderClues = {
  /** The movie header's creation time, read as QuickTime defines it, in milliseconds since 1970. */
  headerMs?: number;
  make?: string;
  /** Whether the file has a `com.android.*` key. */
  isAndroid?: boolean;
  /** Minutes east of UTC, if the file says. */
  offset: number | null;
  /** How long the camera ran. */
  recordedMs: number;
};

const SECONDS_1904_TO_1970 = 2_082_844_800;
const EASTMOST_OFFSET = 14 * 60;
const LATEST_MS = Date.UTC(9999, 0, 1);

/** A phone takes a moment to start its encoder and to close its file. */
const NAME_TOLERANCE_MS = 10 * SECOND_MS;

const PHONE_MAKES =
  /^(apple|google|samsung|xiaomi|redmi|huawei|honor|oneplus|oppo|realme|vivo|motorola|nokia|hmd|lge?|htc|asus|zte|nothing|fairphone|tecno|infinix)\b/i;

function headerEpochMs(headerMs: number = NaN): number | null {
  // No clip is older than 1970: its writer counted from 1970 instead of 1904.
  const epochMs = headerMs < 0 ? headerMs + SECONDS_1904_TO_1970 * SECOND_MS : headerMs;
  return epochMs >= DAY_MS && epochMs < LATEST_MS ? epochMs : null;
}

function offsetOf({ zone }: Moment, fileOffset: number | null): number | null {
  if (zone === 'unknown') return fileOffset;
  return zone === 'utc' ? 0 : zone;
}

/** Whether the name is later than the header in every zone that it could be in, as that of a saved copy is. */
const isAfter = (named: Moment, epochMs: number, fileOffset: number | null): boolean =>
  named.wallMs - (offsetOf(named, fileOffset) ?? EASTMOST_OFFSET) * MINUTE_MS > epochMs + NAME_TOLERANCE_MS;

/** The start of the recording, if the time in the name fits the header as its start or as its end. */
function confirmedStart(named: Moment, epochMs: number, clues: HeaderClues, isPhone: boolean): Moment | null {
  const knownOffset = offsetOf(named, clues.offset);
  const fits = [epochMs - clues.recordedMs, epochMs].flatMap((startMs) => {
    const offset = offsetBetween(named.wallMs, startMs, NAME_TOLERANCE_MS);
    if (offset === null || (knownOffset !== null && offset !== knownOffset)) return [];
    return [{ startMs, offset, errorMs: Math.abs(named.wallMs - offset * MINUTE_MS - startMs) }];
  });
  const [best, other] = fits.sort((a, b) => a.errorMs - b.errorMs);
  if (!best) return null;
  if (named.zone !== 'unknown') return atOffset(named, clues.offset);
  // A clip half an hour long fits two zones; and a dashcam writes one local time in both places, which fits UTC.
  if (other && other.offset !== best.offset) return named;
  if (best.offset === 0 && !isPhone && knownOffset === null) return named;
  return best.startMs === epochMs ? atOffset(instant(epochMs), best.offset) : { ...named, zone: best.offset };
}

/** What the movie header means, which depends on who wrote it. */
export function headerTime(clues: HeaderClues, name: string): CaptureTime | null {
  const { make, isAndroid = false, offset } = clues;
  const epochMs = headerEpochMs(clues.headerMs);
  if (epochMs === null) return null;
  const isPhone = isAndroid || offset !== null || PHONE_MAKES.test(make ?? '');

  const inName = cameraTimeInName(name);
  const named = inName && !isAfter(inName, epochMs, offset) ? inName : null;
  const confirmed = named && confirmedStart(named, epochMs, clues, isPhone);
  if (confirmed) return embedded(confirmed);

  if (isAndroid) {
    // After a pause or an edit, the header less the length is no longer the start, while the name still is.
    if (named)
      return fromName(named.zone !== 'unknown' ? atOffset(named, offset) : { ...named, zone: offset ?? 'unknown' });
    const start = instant(Math.round(epochMs - clues.recordedMs));
    return { moment: atOffset(start, offset), source: 'estimated', doubts: ['time-estimated'] };
  }
  if (isPhone) return embedded(atOffset(instant(epochMs), offset));
  if (make) return embedded({ ...instant(epochMs), zone: 'unknown' }, 'time-camera-clock');
  return embedded(instant(epochMs), 'time-header-only');
}
