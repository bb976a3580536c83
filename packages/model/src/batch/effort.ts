import type { MediaInfo } from '../media';

/** Opening, hashing and saving a file take about as long as this many pixels do. */
const FIXED_PIXELS = 2e6;
/** A frame's pixel takes about a third of the time of a photo's. */
const FRAME_SHARE = 1 / 3;

/** Roughly how long a file takes beside others, so that clips after photos do not upset the time left. */
export function effortOf(info: MediaInfo): number {
  const frames =
    info.kind === 'video' ? (info.durationMs / 1000) * info.frameRate : info.kind === 'gif' ? info.delaysMs.length : 0;
  return FIXED_PIXELS + info.width * info.height * Math.max(1, frames * FRAME_SHARE);
}
