import type { Location } from '@video-stamp/model';
import { viewOf } from '../probe/boxes';
import { locationAt } from './fileMetadata';

/** ISO 6709 in degrees, as phones write it: `+32.0929+034.8620+028.516/`. */
export function parseIso6709(text: string = ''): Location | null {
  const parts = /^([+-]\d{1,2}(?:\.\d+)?)([+-]\d{1,3}(?:\.\d+)?)([+-]\d+(?:\.\d+)?)?/.exec(text);
  return parts && locationAt(Number(parts[1]), Number(parts[2]), Number(parts[3]));
}

const signed = (value: number, wholeDigits: number, decimals: number): string =>
  (value < 0 ? '-' : '+') +
  Math.abs(value)
    .toFixed(decimals)
    .padStart(wholeDigits + 1 + decimals, '0');

export const toIso6709 = ({ latitude, longitude, altitude }: Location): string =>
  `${signed(latitude, 2, 5)}${signed(longitude, 3, 5)}${altitude === undefined ? '' : signed(altitude, 3, 3)}/`;

/** 3GPP's `loci` box: a version, a language, a place's name and a role, then three 16.16 numbers. */
export function parseLoci(box: Uint8Array): Location | null {
  const nameEnd = box.indexOf(0, 6);
  const start = nameEnd + 2;
  if (nameEnd < 0 || start + 12 > box.length) return null;
  const [longitude, latitude, altitude] = [0, 4, 8].map((at) => viewOf(box).getInt32(start + at) / 0x10000);
  return locationAt(latitude, longitude, altitude);
}
