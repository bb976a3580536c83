import { ProblemError } from '@video-stamp/model';
import type { InputTrack } from 'mediabunny';
import type { ReadableFile } from '../context';
import { findBox, readBox, viewOf, type Box } from '../probe/boxes';
import { findTrackBox } from './trackBox';

/** A track's timestamps from `from` up to `to` are shown starting at `at` in the clip. All are seconds. */
export type Segment = { from: number; to: number; at: number };

type Edit = { duration: number; mediaTime: number; rate: number };

const MAX_EDIT_LIST_BYTES = 64 * 1024;

async function timescaleIn(file: ReadableFile, box: Box | null): Promise<number | undefined> {
  const view = box && viewOf(await readBox(file, box, 24));
  return view?.getUint32(view.getUint8(0) === 1 ? 20 : 12);
}

function parseEdits(view: DataView): Edit[] {
  const wide = view.getUint8(0) === 1;
  const size = wide ? 20 : 12;
  if (8 + view.getUint32(4) * size > view.byteLength) throw new ProblemError('damaged-file');
  return Array.from({ length: view.getUint32(4) }, (_, i) => {
    const at = 8 + i * size;
    return {
      duration: wide ? Number(view.getBigUint64(at)) : view.getUint32(at),
      mediaTime: wide ? Number(view.getBigInt64(at + 8)) : view.getInt32(at + 4),
      rate: view.getInt32(at + size - 4) / 0x10000,
    };
  });
}

/**
 * What an MP4 or QuickTime track's edit list shows, or nothing if it has none. Mediabunny applies only the start of
 * the first edit, which would bring back footage that its owner cut away.
 */
export async function readEditList(file: ReadableFile, track: InputTrack): Promise<Segment[]> {
  const boxes = await findTrackBox(file, track);
  const list = boxes && (await findBox(file, ['edts', 'elst'], boxes.own));
  if (!boxes || !list) return [];
  const movieScale = await timescaleIn(file, await findBox(file, ['mvhd'], boxes.movie));
  if (!movieScale) return [];
  const trackScale = await track.getTimeResolution();

  const segments: Segment[] = [];
  let at = 0;
  let shift: number | undefined;
  for (const { duration, mediaTime, rate } of parseEdits(viewOf(await readBox(file, list, MAX_EDIT_LIST_BYTES)))) {
    if (mediaTime !== -1) {
      if (rate !== 1) throw new ProblemError('unsupported-format', { format: 'An edit list that changes speed' });
      shift ??= at - mediaTime / trackScale;
      const from = mediaTime / trackScale + shift;
      segments.push({ from, to: duration === 0 ? Infinity : from + duration / movieScale, at });
    }
    at += duration / movieScale;
  }
  return segments;
}
