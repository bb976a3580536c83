import type { CaptureTime, Location } from '@video-stamp/model';

/** All that an export may take over from its source. Whatever is not named here is left behind. */
export type FileMetadata = { capture: CaptureTime | null; location: Location | null; make?: string; model?: string };

/** Null for a place that is not on the globe, and for 0° 0°, which phones write when they have no fix. */
export function locationAt(latitude: number = NaN, longitude: number = NaN, altitude?: number): Location | null {
  if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180) || (latitude === 0 && longitude === 0)) return null;
  return Number.isFinite(altitude) ? { latitude, longitude, altitude } : { latitude, longitude };
}

const MAX_TEXT_LENGTH = 256;

/** A field's text without its padding, and short enough to be written back. */
export const fieldText = (text: string | undefined): string | undefined =>
  text?.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', '').trim() || undefined;
