import type { EditSpec } from '../edit/types';
import { framedSize } from '../geometry/framing';
import { areaOf, clamp, type Size } from '../geometry/shapes';
import type { VideoInfo } from '../media';
import type { Quality } from './job';

type Frames = { size: Size; frameRate: number };

/** Bits per second at high quality, for 1080p at 30 frames a second. */
const AT_1080P30 = { least: 4e6, most: 12e6 };
/** Below this a stamp's own edges would suffer. */
const LEAST = 200e3;

/** Coding a picture again takes more bits than its source had. With this many, real clips keep 40 dB or more. */
const OVER_SOURCE = 1.4;
/** How many more bits H.264 needs than these codecs. */
const BEHIND: Record<string, number> = { hevc: 1.25, vp9: 1.25, av1: 1.5 };
/** A grid stands still while the picture moves under it, which no motion vector can describe. */
const UNDER_GRID = 1.5;

const SHARE_OF_HIGH: Record<Quality, number> = { low: 0.3, medium: 0.55, high: 1 };

const FULL_HD = areaOf({ width: 1920, height: 1080 });

// Larger and faster pictures repeat themselves more, so the bits they need grow less than in proportion.
const mostUseful = ({ size, frameRate }: Frames): number =>
  Math.max(3 * LEAST, AT_1080P30.most * (areaOf(size) / FULL_HD) ** 0.8 * (Math.max(10, frameRate) / 30) ** 0.6);

const leastSafe = ({ size, frameRate }: Frames): number =>
  Math.max(LEAST, AT_1080P30.least * (areaOf(size) / FULL_HD) * (frameRate / 30));

export const pictureBitrateOf = ({ bytes, durationMs, audio }: VideoInfo): number =>
  Math.max(0, (bytes * 8000) / durationMs - (audio?.bitrate ?? 0));

export const hasGrid = ({ overlays }: EditSpec): boolean =>
  overlays.some((layer) => layer.kind !== 'timestamp' && layer.repeat === 'grid');

/**
 * What the source spent on the area that is kept, grown to what H.264 needs at this size and speed. `keptBitrate` is
 * what it spent within the trim, if that is known: an event in a quiet recording has many times the mean.
 */
export function neededBitrate(source: VideoInfo, edit: EditSpec, size: Size, keptBitrate = 0): number {
  const kept = areaOf(framedSize(source, edit, 2));
  const share = (kept / areaOf(source)) * (areaOf(size) / kept) ** 0.6 * edit.speed ** 0.8;
  const growth = OVER_SOURCE * (BEHIND[source.codec] ?? 1) * (hasGrid(edit) ? UNDER_GRID : 1);
  return Math.max(pictureBitrateOf(source), keptBitrate) * share * growth;
}

/** Bits per second for a clip's picture. At high quality it is hard to tell from the source, and not much larger. */
export function clipBitrate(
  source: VideoInfo,
  edit: EditSpec,
  frames: Frames,
  quality: Quality,
  keptBitrate?: number,
): number {
  const most = mostUseful(frames) * (hasGrid(edit) ? UNDER_GRID : 1);
  const high = clamp(neededBitrate(source, edit, frames.size, keptBitrate), Math.min(most, leastSafe(frames)), most);
  return Math.round(high * SHARE_OF_HIGH[quality]);
}

export const aacBitrate = (channels: number): number => (channels === 1 ? 96e3 : 192e3);
