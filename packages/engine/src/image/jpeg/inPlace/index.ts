import { clamp, overlap } from '@video-stamp/model';
import { CHUNK_BYTES } from '../../../client/protocol';
import type { Bytes, Context, Io } from '../../../context';
import type { Drawing } from '../../../draw/drawing';
import { concat } from '../../../metadata/bytes';
import type { InPlace, Rewriting } from '../../format';
import { END_OF_IMAGE, type Frame, type Segment } from '../segments';
import { headerOf } from './header';
import { GRAIN, inkOn, isGrey } from './ink';
import { layoutOf, type Layout } from './layout';
import { RewriterThread } from './RewriterThread';

/** With more of the picture under overlays, the browser's own codec is quicker. */
const MOST_COVERED = 0.35;
/** Most bands then fit one message of a phone's bridge, though some parts of a picture take more bytes than others. */
const BAND_BYTES = 0.85 * CHUNK_BYTES;
/** Bounds the memory of a band's ink. */
const MOST_BAND_ROWS = 512;
/** The thread works on these while one is saved. */
const BANDS_AHEAD = 2;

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
  const bands = bandsOf(layout);

  async function overlaid(
    drawings: Drawing[],
    exif: Bytes,
    { onProgress }: Context,
  ): Promise<AsyncIterable<Bytes> | null> {
    if (!canTake(layout, drawings)) return null;
    const write = ({ top, height }: (typeof bands)[number]): Promise<Bytes> =>
      thread.write({ top, height, inks: inkOn(drawings, top, height, layout) });
    const ahead = bands.slice(0, BANDS_AHEAD).map(write);

    async function* pieces(): AsyncGenerator<Bytes> {
      for (let i = 0; i < bands.length; i++) {
        if (i + BANDS_AHEAD < bands.length) ahead.push(write(bands[i + BANDS_AHEAD]!));
        let piece = await ahead.shift()!;
        if (i === 0) piece = concat(headerOf(layout, exif), piece);
        yield i === bands.length - 1 ? concat(piece, END_OF_IMAGE) : piece;
        onProgress((i + 1) / bands.length);
      }
    }
    return (await found) ? pieces() : null;
  }
  return { overlaid, [Symbol.dispose]: () => thread[Symbol.dispose]() };
}

export function jpegInPlace(frame: Frame, segments: Segment[], orientation: number): InPlace | null {
  const layout = layoutOf(frame, segments, orientation);
  if (!layout) return null;
  return {
    bytes: layout.scan.coded.length,
    isSrgb: layout.profile === null,
    start: (io) => startRewriting(layout, io),
  };
}
