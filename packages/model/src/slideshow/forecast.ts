import { stampsOf } from '../edit/overlays';
import type { EditSpec } from '../edit/types';
import type { ExportOptions } from '../export/job';
import { aacBitrate } from '../export/bitrate';
import type { Size } from '../geometry/shapes';
import type { Notice } from '../problem';
import type { CaptureTime } from '../time/capture';
import { fixClock } from '../time/clockFix';
import type { ZoneRules } from '../time/moment';
import { stampNotices, stampStart } from '../time/stampText';
import { SECOND_MS } from '../units';
import { planSlideshow, slideRect } from './plan';
import type { Slideshow } from './settings';

const BYTES_PER_PIXEL = 0.15;

/** About how large the export will be. A slide costs one sharp picture, as far as the bitrate allows. */
export function estimateSlideshowBytes(photos: readonly Size[], slideshow: Slideshow, options: ExportOptions): number {
  const { size, durationMs, bitrate } = planSlideshow(slideshow, options);
  const pixels = photos
    .map((photo) => slideRect(photo, size))
    .reduce((sum, { width, height }) => sum + width * height, 0);
  const soundRate = slideshow.musicUri === undefined ? 0 : aacBitrate(2);
  const bytesAt = (rate: number): number => (rate / 8) * (durationMs / SECOND_MS);
  return Math.round(Math.min(pixels * BYTES_PER_PIXEL, bytesAt(bitrate)) + bytesAt(soundRate));
}

/** Says that a photo gets no stamp, or why to doubt the one that it gets. */
export function slideTimeNotices(edit: EditSpec, file: string, asRead: CaptureTime | null, rules: ZoneRules): Notice[] {
  const capture = fixClock(asRead, edit.clock);
  return stampsOf(edit)
    .flatMap(({ style }): Notice[] =>
      stampStart(style, capture) ? stampNotices(style, capture, rules) : [{ code: 'slide-has-no-time' }],
    )
    .map((notice) => ({ ...notice, file }));
}
