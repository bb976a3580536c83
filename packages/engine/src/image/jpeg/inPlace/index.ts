import { overlap } from '@video-stamp/model';
import type { Bytes, Context } from '../../../context';
import type { Drawing } from '../../../draw/drawing';
import type { InPlace } from '../../format';
import type { Frame, Segment } from '../segments';
import { headerOf } from './header';
import { inkOn, isGrey } from './ink';
import { layoutOf, type Layout } from './layout';
import { ScanRewriter } from './ScanRewriter';

const BAND_ROWS = 256;
/** With more of the picture under overlays, the browser's own codec is quicker. */
const MOST_COVERED = 0.35;
/** A cancel is heard only while the thread rests. */
const LONGEST_WORK_MS = 100;

async function overlaid(layout: Layout, drawings: Drawing[], exif: Bytes, context: Context): Promise<Bytes | null> {
  const { size, channels } = layout;
  const areas = drawings.map(({ bounds }) => overlap(bounds, size));
  const covered = areas.reduce((sum, { width, height }) => sum + width * height, 0);
  if (covered > MOST_COVERED * size.width * size.height) return null;

  let restedAt = performance.now();
  const rewriter = new ScanRewriter(layout);
  if (!rewriter.findBlocks()) return null;
  for (let top = 0; top < size.height; top += BAND_ROWS) {
    if (performance.now() - restedAt > LONGEST_WORK_MS) {
      context.onProgress(top / size.height);
      await new Promise((resolve) => setTimeout(resolve));
      restedAt = performance.now();
    }
    context.signal.throwIfAborted();
    const inks = inkOn(drawings, top, BAND_ROWS, layout);
    if (channels.length === 1 && !inks.every(isGrey)) return null;
    rewriter.writeBand(top, BAND_ROWS, inks);
  }
  return rewriter.finish(headerOf(layout, exif));
}

export function jpegInPlace(frame: Frame, segments: Segment[], orientation: number): InPlace | null {
  const layout = layoutOf(frame, segments, orientation);
  if (!layout) return null;
  return {
    bytes: layout.scan.coded.length,
    isSrgb: layout.profile === null,
    overlaid: (drawings, exif, context) => overlaid(layout, drawings, exif, context),
  };
}
