import type { NoticeCode } from '../problem';
import { advance, type Moment } from './moment';

export const CAPTURE_SOURCES = ['embedded', 'corrected', 'name', 'estimated', 'library', 'modified'] as const;
export type CaptureSource = (typeof CAPTURE_SOURCES)[number];

/** When a file was shot, where that came from, and each reason to doubt it. A video's is that of its first frame. */
export type CaptureTime = {
  moment: Moment;
  source: CaptureSource;
  doubts: NoticeCode[];
  cuts?: Cut[];
  /** How far a person has shifted it, in this edit and in earlier exports. */
  shiftedMs?: number;
};

/** From `atMs` of a clip on, the picture was shot `aheadMs` later than its position says, since footage was cut out. */
export type Cut = { atMs: number; aheadMs: number };

export const withCuts = (capture: CaptureTime, cuts: Cut[]): CaptureTime =>
  cuts.length === 0
    ? capture
    : { ...capture, cuts, doubts: [...new Set([...capture.doubts, 'clip-has-cuts' as const])] };

export const embedded = (moment: Moment, ...doubts: NoticeCode[]): CaptureTime => ({
  moment,
  source: 'embedded',
  doubts,
});

/** How much later than its position says the picture at `atMs` was shot. */
export const aheadAt = (cuts: readonly Cut[], atMs: number): number =>
  cuts.filter((cut) => cut.atMs <= atMs).pop()?.aheadMs ?? 0;

/** The capture time of an export that starts `atMs` into its source. At another speed it can no longer carry a clock. */
export function captureAt(capture: CaptureTime | null, atMs: number, speed: number = 1): CaptureTime | null {
  if (!capture) return null;
  const { cuts = [], moment, doubts, ...rest } = capture;
  return {
    ...rest,
    moment: advance(moment, Math.floor(atMs + aheadAt(cuts, atMs))),
    doubts: speed === 1 ? doubts : [...new Set([...doubts, 'not-real-time' as const])],
  };
}
