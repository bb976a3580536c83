import { clamp, overlap } from '@video-stamp/model';
import { CHUNK_BYTES } from '../../../client/protocol';
import type { Bytes, Context, Io } from '../../../context';
import type { Drawing } from '../../../draw/drawing';
import { concat } from '../../../metadata/bytes';
import type { InPlace, Rewriting } from '../../format';
import { END_OF_IMAGE, type Frame, type Segment } from '../segments';
import { headerOf } from './header';
import { GRAIN, inkOn, isGrey } from './ink';
import { canCoarsen, coarsened, layoutOf, type Layout } from './layout';
import { RewriterThread } from './RewriterThread';

/** With more of the picture under overlays, the browser's own codec is quicker. */
const MOST_COVERED = 0.35;
/** Most bands then fit one message of a phone's bridge, though some parts of a picture take more bytes than others. */
const BAND_BYTES = 0.85 * CHUNK_BYTES;
/** Bounds the memory of a band's ink. */
const MOST_BAND_ROWS = 512;
/** The thread works on these while others are saved. */
const BANDS_AHEAD = 8;

function bandsOf({ size, scan }: Layout): { top: number; height: number }[] {
  const rows = clamp((size.height * BAND_BYTES) / scan.coded.length, GRAIN, MOST_BAND_ROWS);
  const height = GRAIN * Math.floor(rows / GRAIN);
  return Array.from({ length: Math.ceil(size.height / height) }, (_, i) => ({ top: i * height, height }));
}

function canTake(layout: Layout, drawings: Drawing[]): boolean {
  const { size, channels } = layout;
  const areas = drawings.map(({ bounds }) => overlap(bounds, size));
  const covered = areas.reduce((sum, { width, height }) => sum + width * height, 0);
  if (covered > MOST_COVERED * size.width * size.height) return false;
  return (
    channels.length > 1 ||
    bandsOf(layout).every(({ top, height }) => inkOn(drawings, top, height, layout).every(isGrey))
  );
}

async function startRewriting(layout: Layout, io: Io): Promise<Rewriting> {
  const thread = await RewriterThread.start(io);
  const found = thread.findBlocks(layout);

  async function overlaid(
    drawings: Drawing[],
    exif: Bytes,
    { onProgress }: Context,
  ): Promise<AsyncIterable<Bytes> | null> {
    if (!canTake(layout, drawings)) return null;
    const unsent = bandsOf(layout);
    const count = unsent.length;
    const made: Bytes[] = [];
    const making: Promise<unknown>[] = [];
    function send(more: number): void {
      for (const { top, height } of unsent.splice(0, more)) {
        const writing = thread.write({ top, height, inks: inkOn(drawings, top, height, layout) });
        // A failure is heard when its turn comes.
        writing.then(
          (bytes) => made.push(bytes),
          () => undefined,
        );
        making.push(writing);
      }
    }
    send(BANDS_AHEAD);

    /** A write has a cost of its own, so each takes all the bands that were made during the one before. */
    async function* pieces(header: Bytes): AsyncGenerator<Bytes> {
      for (let done = 0; done < count;) {
        await making[0];
        const parts = made.splice(0);
        void making.splice(0, parts.length);
        send(parts.length);
        const start = done === 0 ? [header] : [];
        done += parts.length;
        yield concat(...start, ...parts, ...(done === count ? [END_OF_IMAGE] : []));
        onProgress(done / count);
      }
    }
    const definitions = await found;
    return definitions && pieces(headerOf(layout, definitions, exif));
  }
  return { overlaid, [Symbol.dispose]: () => thread[Symbol.dispose]() };
}

export function jpegInPlace(frame: Frame, segments: Segment[], orientation: number): InPlace | null {
  const layout = layoutOf(frame, segments, orientation);
  if (!layout) return null;
  return {
    bytes: layout.scan.coded.length,
    isSrgb: layout.profile === null,
    canCoarsen: canCoarsen(layout),
    start: (io, quality) => startRewriting(quality === undefined ? layout : coarsened(layout, quality), io),
  };
}
