import type { NoticeCode } from '../problem';
import type { Moment } from './moment';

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
