import type { ReadableFile } from '../context';
import { isTransportStream, STREAM_HEAD_BYTES } from '../probe/transportStream';
import { field, isPes, isSentAsMpegAudio, mapEntriesIn, readHead, STREAM_TYPE, unitStartsIn } from './transportStream';

const MISLABELLED = [STREAM_TYPE.private, STREAM_TYPE.bluRayEac3];
const DOLBY_SYNC = 0x0b77;

/** The usual stream type for the sound that a PES packet starts with. */
function typeOfSound(pes: Uint8Array): number | null {
  const frame = pes.subarray(9 + (pes[8] ?? 0));
  if (field(frame, 0, 0xffff) === DOLBY_SYNC) {
    // A disc's own E-AC-3 is an AC-3 core with dependent frames, which is another layout.
    const standsAlone = frame[5]! >> 3 > 10 && frame[2]! >> 6 !== 1;
    return standsAlone ? STREAM_TYPE.eac3 : null;
  }
  if (!isSentAsMpegAudio(pes)) return null;
  if (field(frame, 0, 0xfff6) === 0xfff0) return STREAM_TYPE.aac;
  const isLayer2Or3 = [0xffe2, 0xffe4].includes(field(frame, 0, 0xffe6));
  return isLayer2Or3 ? STREAM_TYPE.mpegAudio : null;
}

/** The right stream type for each place in `head` where a programme map has one that Mediabunny skips. */
function corrections(head: Uint8Array): { at: number; type: number }[] {
  const units = [...unitStartsIn(head)];
  const types = new Map<number, number | null>();
  for (const { pid, payload } of units) if (isPes(payload) && !types.has(pid)) types.set(pid, typeOfSound(payload));
  return units
    .flatMap(({ payload }) => [...mapEntriesIn(payload)])
    .flatMap(({ pid, entry }) => {
      const type = types.get(pid);
      return type && MISLABELLED.includes(entry[0]!) ? [{ at: entry.byteOffset - head.byteOffset, type }] : [];
    });
}

/**
 * The file, read with its sound under the usual stream types: ffmpeg's `.m2ts` lists AAC, MP2 and MP3 as private data.
 * Mediabunny reads only the first programme map, and not its checksum.
 */
export async function withSoundLabelled(file: ReadableFile): Promise<ReadableFile> {
  if (!isTransportStream(await file.read(0, Math.min(file.size, STREAM_HEAD_BYTES)))) return file;
  const changes = corrections(await readHead(file));
  return {
    size: file.size,
    async read(start, end) {
      const bytes = await file.read(start, end);
      const within = changes.filter(({ at }) => at >= start && at < end);
      if (within.length === 0) return bytes;
      const corrected = bytes.slice();
      for (const { at, type } of within) corrected[at - start] = type;
      return corrected;
    },
  };
}
