import type { InputVideoTrack } from 'mediabunny';
import type { ReadableFile } from '../context';
import { isTransportStream } from '../probe/transportStream';

/** What people call a codec, by Mediabunny's name for it or the container's. */
const NAMES: [RegExp, string][] = [
  [/^avc$/, 'H.264'],
  [/^[sh]263/i, 'H.263'],
  [/^mp4v|^V_MPEG4\/ISO\/(A?SP|AP)|^xvid|^divx/i, 'MPEG-4 Part 2'],
  [/^V_MPEG[12]|^m[12]v1|^mp2v|^hdv|^xdv/i, 'MPEG-2'],
  [/^dv[c5h][ pn3-6q]|^dvpp/i, 'DV'],
  [/jpe?g|^mjp[ab]/i, 'Motion JPEG'],
  [/^prores|^V_PRORES|^ap[c4r]/i, 'ProRes'],
];

export async function videoFormatName(track: InputVideoTrack): Promise<string> {
  const id = String((await track.getCodec()) ?? (await track.getInternalCodecId()));
  return NAMES.find(([pattern]) => pattern.test(id))?.[1] ?? id.replace(/^V_/, '').toUpperCase();
}

const MPEG2_SEQUENCE_START = [0, 0, 1, 0xb3];

/** Older camcorders put MPEG-2 in a transport stream, where Mediabunny lists no track for it. */
export async function holdsMpeg2(file: ReadableFile): Promise<boolean> {
  const head = await file.read(0, Math.min(file.size, 1024 * 1024));
  if (!isTransportStream(head)) return false;
  return head.some((_, at) => MPEG2_SEQUENCE_START.every((byte, i) => head[at + i] === byte));
}
