import type { Framing } from '../geometry/framing';
import type { Placement } from '../geometry/placement';
import type { BlurLayer } from '../image/blurs';
import type { Adjustments, Filter } from '../image/colour';
import type { MarkLayer } from '../mark/watermark';
import type { ClockFix } from '../time/clockFix';
import type { StampZone } from '../time/format';
import type { StampFont } from './fonts';

export const EDIT_VERSION = 1;

export const TIME_SOURCES = ['fileTime', 'now', 'custom'] as const;
export type TimeSource = (typeof TIME_SOURCES)[number];

export const SIZE_PT_RANGE = { min: 12, max: 200 } as const;

export const MAX_NOTE_LENGTH = 200;

export type StampStyle = Readonly<{
  font: StampFont;
  /** Pixels on a frame whose short side is 1080. */
  sizePt: number;
  /** `#rrggbb` or `#rrggbbaa`, as is `boxColor`. */
  color: string;
  shadow: boolean;
  boxColor?: string;
  format: string;
  zone: StampZone;
  source: TimeSource;
  /** The typed time for `custom`; for `now`, the time at which it was chosen. */
  customEpochMs?: number;
  running: boolean;
  /** This and the fields below add lines under the time. Each is off when left out. */
  note?: string;
  showName?: boolean;
  showCounter?: boolean;
  /** Those in the file. They are printed whether or not the export keeps its location. */
  showCoordinates?: boolean;
  /** Says so if the time was typed or shifted. */
  markChanged?: boolean;
}>;

export type TimestampLayer = Placement & Readonly<{ kind: 'timestamp'; opacity: number; style: StampStyle }>;

export type OverlayLayer = TimestampLayer | MarkLayer;

export const AUDIO_MODES = ['keep', 'mute', 'replace'] as const;
export type AudioMode = (typeof AUDIO_MODES)[number];

export const MAX_OVERLAYS = 32;

/** A whole edit. It is never changed in place: undo is a stack of these. */
export type EditSpec = Framing &
  Readonly<{
    version: typeof EDIT_VERSION;
    clock: ClockFix;
    trimStartMs: number;
    /** Left out, the clip runs to its end. */
    trimEndMs?: number;
    /** The frames of a GIF to keep, counted from 1, with both ends included. */
    frames?: Readonly<{ first: number; last: number }>;
    speed: number;
    audioMode: AudioMode;
    /** Kept while another mode is chosen, so that the user can go back to it. */
    audioUri?: string;
    /** Filters and adjustments are for photos. */
    filters: readonly Filter[];
    adjust: Adjustments;
    blurs: readonly BlurLayer[];
    overlays: readonly OverlayLayer[];
    /** Only the policy sets this, for a preview or a job. The schema refuses it, so no stored edit has it. */
    appMark?: true;
  }>;
