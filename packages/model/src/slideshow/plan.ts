import type { EditSpec, OverlayLayer } from '../edit/types';
import type { ExportOptions, Quality } from '../export/job';
import { cappedSize, toEvenSize } from '../export/plan';
import { fitInside, type Rect, type Size } from '../geometry/shapes';
import type { CaptureTime } from '../time/capture';
import { stampStart } from '../time/stampText';
import type { OutputMs } from '../units';
import { sizeOfAspect, type Slideshow } from './settings';
import { totalMs } from './timing';

/** Where a photo lies on a slide: as large as fits, in the centre, on whole pixels. */
export function slideRect(photo: Size, frame: Size): Rect {
  const fitted = fitInside(photo, frame);
  const [width, height] = [Math.max(1, Math.round(fitted.width)), Math.max(1, Math.round(fitted.height))];
  return { x: Math.floor((frame.width - width) / 2), y: Math.floor((frame.height - height) / 2), width, height };
}

/** Nothing moves, so few frames are needed, and each can have the bits that make it sharp at once. */
const FRAME_RATE = 2;

/** Bits per second for each pixel. An encoder gives a key frame a few seconds' worth, if it can use them. */
const SLIDE_BITS: Record<Quality, number> = { low: 0.25, medium: 1, high: 3 };

export type SlideshowPlan = {
  kind: 'slideshow';
  size: Size;
  durationMs: OutputMs;
  frameRate: number;
  bitrate: number;
  /** Whether each slide opens with frames that sharpen it. */
  refines: boolean;
};

export function planSlideshow(
  { aspect, durationsMs }: Slideshow,
  { resolution, quality }: ExportOptions,
): SlideshowPlan {
  const size = toEvenSize(cappedSize(sizeOfAspect(aspect), resolution));
  const durationMs = totalMs(durationsMs) as OutputMs;
  return {
    kind: 'slideshow',
    size,
    durationMs,
    frameRate: FRAME_RATE,
    bitrate: Math.round(size.width * size.height * SLIDE_BITS[quality]),
    refines: quality === 'high',
  };
}

export type SlideFrame = { start: OutputMs; end: OutputMs; /** One level brighter. */ isLifted: boolean };

/**
 * Chromium's encoder makes no key frame finer than QP 22 at any bitrate. It gets finer with each frame after, but passes
 * over whatever has not changed. So the picture changes, by less than an eye can see, and is coded anew as it returns.
 */
const REFINING_LIFTS = [false, true, true];
const REFINING_FRAME_MS = 1000 / 30;

/** The frames that show one slide. The first starts and the last ends exactly on time. */
export function slideFrames(startMs: number, lengthMs: number, refines: boolean): SlideFrame[] {
  const count = Math.max(1, Math.round((lengthMs * FRAME_RATE) / 1000));
  const lifts = refines ? REFINING_LIFTS : [];
  const starts = [
    0,
    ...lifts.map((_, i) => (i + 1) * REFINING_FRAME_MS),
    ...Array.from({ length: count - 1 }, (_, i) => (lengthMs * (i + 1)) / count),
  ];
  return starts.map((start, i) => ({
    start: (startMs + start) as OutputMs,
    end: (startMs + (starts[i + 1] ?? lengthMs)) as OutputMs,
    isLifted: lifts[i] ?? false,
  }));
}

/** The overlays on one slide. A photo with no time gets no stamp, rather than a wrong one. */
export const slideOverlays = ({ overlays }: EditSpec, capture: CaptureTime | null): OverlayLayer[] =>
  overlays.filter((layer) => layer.kind !== 'timestamp' || stampStart(layer.style, capture));
