import { stampsOf } from '../edit/overlays';
import type { EditSpec } from '../edit/types';
import type { ExportOptions, Quality } from '../export/job';
import { aacBitrate } from '../export/bitrate';
import { freshJpegBytes } from '../export/photoEstimate';
import type { MediaInfo } from '../media';
import type { Notice } from '../problem';
import type { CaptureTime } from '../time/capture';
import { fixClock } from '../time/clockFix';
import type { ZoneRules } from '../time/moment';
import { stampNotices, stampStart } from '../time/stampText';
import { SECOND_MS } from '../units';
import { planSlideshow, slideRect } from './plan';
import type { Slideshow } from './settings';

/** A slide's bytes for each byte of a high-quality JPEG of the same size, if the bitrate is no limit. */
const OVER_JPEG: Record<Quality, number> = { low: 0.64, medium: 0.64, high: 1.14 };
/** An encoder spends at most this many seconds of its bitrate on one picture. */
const MOST_SECONDS = 4.35;

/** About how large the export will be. A slide costs one picture, however long it is shown. */
export function estimateSlideshowBytes(
  photos: readonly MediaInfo[],
  slideshow: Slideshow,
  options: ExportOptions,
): number {
  const { size, durationMs, bitrate } = planSlideshow(slideshow, options);
  const most = (bitrate / 8) * MOST_SECONDS;
  const slides = photos
    .filter((photo) => photo.kind === 'image')
    .map((photo) => freshJpegBytes(photo, photo, slideRect(photo, size)) * OVER_JPEG[options.quality])
    .map((wanted) => (wanted * most) / Math.hypot(wanted, most));
  const sound = slideshow.musicUri === undefined ? 0 : (aacBitrate(2) / 8) * (durationMs / SECOND_MS);
  return Math.round(slides.reduce((sum, bytes) => sum + bytes, sound));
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
