import type { EditSpec, OverlayLayer } from '../edit/types';
import type { ExportOptions } from '../export/job';
import { cappedSize, toEvenSize, videoBitrate } from '../export/plan';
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

export type SlideshowPlan = { kind: 'slideshow'; size: Size; durationMs: OutputMs; frameRate: number; bitrate: number };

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
    bitrate: videoBitrate(size, FRAME_RATE, quality),
  };
}

/** The frames that show one slide. The first starts and the last ends exactly on time. */
export function slideFrames(startMs: number, lengthMs: number): { start: OutputMs; end: OutputMs }[] {
  const count = Math.max(1, Math.round((lengthMs * FRAME_RATE) / 1000));
  const at = (i: number): OutputMs => (i === count ? startMs + lengthMs : startMs + (lengthMs * i) / count) as OutputMs;
  return Array.from({ length: count }, (_, i) => ({ start: at(i), end: at(i + 1) }));
}

/** The overlays on one slide. A photo with no time gets no stamp, rather than a wrong one. */
export const slideOverlays = ({ overlays }: EditSpec, capture: CaptureTime | null): OverlayLayer[] =>
  overlays.filter((layer) => layer.kind !== 'timestamp' || stampStart(layer.style, capture));
