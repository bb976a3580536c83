import type { StampStyle } from '../edit/types';
import type { Language } from '../language';
import { ProblemError, type Notice, type NoticeCode } from '../problem';
import { SECOND_MS, type SourceMs } from '../units';
import { aheadAt, type CaptureTime } from './capture';
import { formatMoment, inZone } from './format';
import { advance, instant, readWall, type Moment, type ZoneRules } from './moment';

/** The time that a stamp gives to the start of the source, or null if it has none to give. */
export function stampStart(style: StampStyle, capture: CaptureTime | null): Moment | null {
  if (style.source === 'fileTime') return capture?.moment ?? null;
  return style.customEpochMs === undefined ? null : instant(style.customEpochMs);
}

/** What a stamp reads at each point of the source. The preview and the export both ask here. */
export type StampClock = {
  textAt(at: SourceMs): string;
  /** The first point after `at` where the text may differ, or Infinity. */
  nextTickAfter(at: SourceMs): SourceMs;
};

/** `firstShown` is where the export starts, which is the time that a still stamp keeps. */
export function stampClock(
  style: StampStyle,
  capture: CaptureTime | null,
  rules: ZoneRules,
  firstShown: SourceMs = 0 as SourceMs,
  language?: Language,
): StampClock {
  const given = stampStart(style, capture);
  if (!given) throw new ProblemError('no-capture-time');
  // A clock face becomes GMT once, at the start, so that GMT does not jump when the device's clocks change.
  const start = style.zone === 'gmt' ? inZone(given, 'gmt', rules) : given;
  const runs = style.running && start.precision !== 'day';
  const cuts = capture?.cuts ?? [];
  const zeroAt = (at: SourceMs): number => start.wallMs + aheadAt(cuts, at);
  const secondOf = (at: SourceMs): number => Math.floor((zeroAt(at) + at) / SECOND_MS);
  const secondAt = (at: SourceMs): number => secondOf(runs ? at : firstShown);
  let last = { second: NaN, text: '' };
  return {
    textAt(at) {
      const second = secondAt(at);
      if (second !== last.second) {
        const moment = advance(start, second * SECOND_MS - start.wallMs);
        last = { second, text: formatMoment(moment, style.format, style.zone, rules, language) };
      }
      return last.text;
    },
    nextTickAfter(at) {
      const nextCut = cuts.find(({ atMs }) => atMs > at)?.atMs ?? Infinity;
      return (runs ? Math.min((secondAt(at) + 1) * SECOND_MS - zeroAt(at), nextCut) : Infinity) as SourceMs;
    },
  };
}

/** What is in doubt when a clock face with no zone is turned into GMT by the device's rules. */
function zoneDoubts({ wallMs, zone, precision, later }: Moment, rules: ZoneRules): NoticeCode[] {
  if (zone !== 'unknown' || precision === 'day') return [];
  const { kind } = readWall(wallMs, rules);
  if (kind === 'plain') return ['zone-assumed'];
  if (kind === 'gap') return ['time-in-gap'];
  return [later ? 'time-in-second-repeat' : 'time-in-first-repeat'];
}

/** Each reason to doubt what this stamp shows. */
export function stampNotices(style: StampStyle, capture: CaptureTime | null, rules: ZoneRules): Notice[] {
  if (style.source !== 'fileTime' || !capture) return [];
  return [...capture.doubts, ...(style.zone === 'gmt' ? zoneDoubts(capture.moment, rules) : [])].map((code) => ({
    code,
  }));
}
