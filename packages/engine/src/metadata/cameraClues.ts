/** What a camera wrote in a place of its maker's own. `date` is text for the model to read, with its zone if known. */
export type CameraClues = { date?: string; make?: string; model?: string };

/** A zone that is no offset is left off, since it would make the whole date unreadable. */
export const withZone = (date: string | undefined, zone: string = ''): string | undefined =>
  date && date + (/^[+-]\d\d:\d\d$/.test(zone) ? zone : '');
