import fc from 'fast-check';
import { CAPTURE_SOURCES, type CaptureTime } from './capture';
import { parseDateText } from './dateText';
import { toIso, type Moment } from './moment';

export const SEEDED = { seed: 20240305, numRuns: 300 };

export const ZONES = ['Europe/Berlin', 'America/St_Johns', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Pacific/Chatham'];

export const at = (text: string) => parseDateText(text)!;

/** A capture time in one line: the time, its source and its doubts. */
export const told = (capture: CaptureTime | null) =>
  capture && [toIso(capture.moment), capture.source, ...capture.doubts].join(' ');

export function zoneRules(timeZone: string) {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (epochMs: number) => {
    const [, sign, hours = 0, minutes = 0] = /GMT(?:([+-])(\d+):(\d+))?/.exec(format.format(epochMs))!;
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}

export const epochs = fc.integer({ min: Date.UTC(1990, 0, 1), max: Date.UTC(2037, 0, 1) });
export const offsets = fc.constantFrom(-720, -210, -180, 0, 60, 330, 345, 540, 765, 840);

export const moments = fc
  .record({
    wallMs: epochs,
    zone: fc.oneof(offsets, fc.constantFrom('utc', 'unknown')),
    precision: fc.constantFrom('second', 'second', 'minute', 'day'),
  })
  .map(({ wallMs, zone, precision }) => {
    const step = { second: 1, minute: 60_000, day: 86_400_000 }[precision];
    return { wallMs: wallMs - (wallMs % step), zone: precision === 'day' ? 'unknown' : zone, precision } as Moment;
  });

export const captures = fc
  .record({
    moment: moments,
    source: fc.constantFrom('embedded', ...CAPTURE_SOURCES.filter((source) => source !== 'corrected')),
    doubts: fc.subarray(['time-header-only', 'not-real-time']),
  })
  .map((capture) => ({ ...capture }) as CaptureTime);
