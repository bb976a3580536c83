import { IsobmffInputFormat, type InputTrack } from 'mediabunny';
import type { ReadableFile } from '../context';
import { findBox, readBox, viewOf } from '../probe/boxes';
import { findTrackBox } from './trackBox';

/** Where each of a track's packets lies in its file, in the order in which they are stored. */
export type SampleOffsets = { starts: Float64Array; sizeOf(index: number): number };

const MAX_TABLE_BYTES = 64 * 1024 * 1024;

/** Null unless the file is an MP4 or QuickTime one whose tables list every packet. */
export async function readSampleOffsets(file: ReadableFile, track: InputTrack): Promise<SampleOffsets | null> {
  const boxes = (await track.input.getFormat()) instanceof IsobmffInputFormat ? await findTrackBox(file, track) : null;
  const tables = boxes && (await findBox(file, ['mdia', 'minf', 'stbl'], boxes.own));
  const read = async (type: string): Promise<DataView | null> => {
    const box = tables && (await findBox(file, [type], tables));
    return box && box.end - box.start >= 12 ? viewOf(await readBox(file, box, MAX_TABLE_BYTES)) : null;
  };
  const [sizes, runs, narrow, wide] = [await read('stsz'), await read('stsc'), await read('stco'), await read('co64')];
  const chunks = narrow ?? wide;
  // A track whose packets all have one size has no list of sizes, and nothing then bounds their count.
  if (!sizes || !runs || !chunks || sizes.getUint32(4) !== 0) return null;
  const [count, runCount, chunkCount] = [sizes.getUint32(8), runs.getUint32(4), chunks.getUint32(4)];
  const isCutShort =
    12 + 4 * count > sizes.byteLength ||
    8 + 12 * runCount > runs.byteLength ||
    8 + (narrow ? 4 : 8) * chunkCount > chunks.byteLength;
  if (isCutShort || runCount === 0) return null;

  const sizeOf = (index: number): number => sizes.getUint32(12 + 4 * index);
  const starts = new Float64Array(count);
  let index = 0;
  for (let chunk = 0, run = 0; chunk < chunkCount; chunk++) {
    // Runs of chunks that hold equally many packets count their chunks from 1.
    while (run + 1 < runCount && runs.getUint32(8 + 12 * (run + 1)) <= chunk + 1) run++;
    let at = narrow ? chunks.getUint32(8 + 4 * chunk) : Number(chunks.getBigUint64(8 + 8 * chunk));
    for (let left = runs.getUint32(12 + 12 * run); left > 0 && index < count; left--) {
      starts[index] = at;
      at += sizeOf(index++);
    }
    if (at > file.size) return null;
  }
  return index === count ? { starts, sizeOf } : null;
}
