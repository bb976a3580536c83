import { toSourceMs, type Clip } from '../clip/openClip';
import { endOf } from '../clip/timeline';
import type { Io } from '../context';
import { copySound } from './copy';
import { decodeSound } from './decode';
import { encodeSound } from './encode';
import type { Sound } from './sound';

/** The clip's own sound as AAC: copied where it already is that, in one steady piece. */
export async function soundOf({ audio, durationMs }: Clip, io: Io): Promise<Sound | null> {
  if (!audio) return null;
  const { track } = audio;
  const segments = audio.segments
    .map(({ from, to, at }) => ({ from, to: Math.min(to, from + durationMs / 1000 - at), at }))
    .filter(({ from, to }) => to > from);
  if (segments.length === 0) return null;
  const endMs = toSourceMs(endOf({ track, segments }));

  const copied = segments.length === 1 && (await copySound(track, segments[0]!));
  if (copied) return { ...copied, endMs, notices: () => [] };
  const { blocks, format, notices } = await decodeSound({ track, segments }, io);
  return { ...(await encodeSound(blocks, format, io)), endMs, notices };
}
