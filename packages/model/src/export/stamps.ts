import { stampsOf } from '../edit/overlays';
import type { EditSpec, TimestampLayer } from '../edit/types';
import { ProblemError, type Notice } from '../problem';
import type { CaptureTime } from '../time/capture';
import { fixClock, shiftFault } from '../time/clockFix';
import type { ZoneRules } from '../time/moment';
import { stampClock, stampNotices, stampStart, type StampClock } from '../time/stampText';
import type { SourceMs } from '../units';
import type { RenderJob } from './job';

export type StampPlan = { clocks: Map<TimestampLayer, StampClock>; notices: Notice[] };

/** The time that a job stamps and writes back. `inFile` counts only if the job brings none from its import. */
export function jobCapture(
  { sources: [source], edit }: Pick<RenderJob, 'sources' | 'edit'>,
  inFile: CaptureTime | null,
  nowMs: number,
): CaptureTime | null {
  const capture = source.capture === undefined ? inFile : source.capture;
  if (capture && shiftFault(capture.moment, edit.clock.shiftMs, nowMs)) throw new ProblemError('shift-out-of-range');
  return fixClock(capture, edit.clock);
}

/** Whether some stamp has no time to show, on any of an edit's sources. */
export const lacksTime = (edit: EditSpec, captures: readonly (CaptureTime | null)[]): boolean =>
  stampsOf(edit).some(({ style }) => captures.every((capture) => !stampStart(style, capture)));

/** What each stamp of a job will read. It refuses a job that has no time to show, or only one it may not use. */
export function planStamps(
  { edit, allowModified, sources, language }: Pick<RenderJob, 'edit' | 'allowModified' | 'sources' | 'language'>,
  capture: CaptureTime | null,
  rules: ZoneRules,
  firstShown?: SourceMs,
): StampPlan {
  const layers = stampsOf(edit);
  const usesFileTime = layers.some(({ style }) => style.source === 'fileTime');
  if (usesFileTime && capture?.source === 'modified' && !allowModified) {
    throw new ProblemError('modified-time-not-allowed', { file: sources[0].name });
  }
  const notices = layers.flatMap(({ style }) => stampNotices(style, capture, rules));
  return {
    clocks: new Map(layers.map((layer) => [layer, stampClock(layer.style, capture, rules, firstShown, language)])),
    notices: [...new Map(notices.map((notice) => [notice.code, notice])).values()],
  };
}
