import type { TimestampLayer } from '../edit/types';
import { ProblemError, type Notice } from '../problem';
import type { CaptureTime } from '../time/capture';
import type { ZoneRules } from '../time/moment';
import { stampClock, stampNotices, type StampClock } from '../time/stampText';
import type { RenderJob } from './job';

export type StampPlan = { stamps: { layer: TimestampLayer; clock: StampClock }[]; notices: Notice[] };

/** What each stamp of a job will read. It refuses a job that has no time to show, or only one it may not use. */
export function planStamps(
  { edit, allowModified }: Pick<RenderJob, 'edit' | 'allowModified'>,
  capture: CaptureTime | null,
  rules: ZoneRules,
): StampPlan {
  const layers = edit.overlays;
  const usesFileTime = layers.some(({ style }) => style.source === 'fileTime');
  if (usesFileTime && capture?.source === 'modified' && !allowModified) {
    throw new ProblemError('modified-time-not-allowed');
  }
  const notices = layers.flatMap(({ style }) => stampNotices(style, capture));
  return {
    stamps: layers.map((layer) => ({ layer, clock: stampClock(layer.style, capture, rules) })),
    notices: [...new Map(notices.map((notice) => [notice.code, notice])).values()],
  };
}
