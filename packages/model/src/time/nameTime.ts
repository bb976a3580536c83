import { momentOfFields } from './dateText';
import type { Moment } from './moment';

const DATE = String.raw`(?<year>(?:19|20)\d\d)(?<dash>[-_.]?)(?<month>\d\d)\k<dash>(?<day>\d\d)`;

const LAYOUTS = [
  // IMG_20230526_211114, PXL_20230526_191114123, DJI_20230526211114
  String.raw`${DATE}[-_ T]?(?<hour>\d\d)(?<minute>\d\d)(?<second>\d\d)(?<fraction>\d{3})?`,
  // Screenshot 2023-05-26 at 9.11.14 PM, photo_2023-05-26_21-11-14
  String.raw`${DATE}(?:[-_ T]| \p{L}{1,6} )(?<hour>\d\d?)[-_.:](?<minute>\d\d)[-_.:](?<second>\d\d)(?:\s?(?<meridiem>[AP]M)(?![A-Z]))?`,
  // IMG-20240203-WA0001
  DATE,
].map((layout) => new RegExp(String.raw`(?:^|\D)${layout}(?!\d)`, 'iu'));

/** The time in a file's name. Pixel phones write UTC there, and everything else the local clock. */
export function timeInName(name: string): Moment | null {
  const zone = /^PXL_/i.test(name) ? 'utc' : 'unknown';
  const moments = LAYOUTS.map((layout) => momentOfFields(layout.exec(name)?.groups ?? {}, zone));
  return moments.find(Boolean) ?? null;
}
