import type { VideoPlan } from '@video-stamp/model';
import { toSourceMs, type Clip } from '../clip/openClip';
import { endOf, within } from '../clip/timeline';
import type { Io } from '../context';
import { copySound } from './copy';
import { decodeSound } from './decode';
import { encodeSound } from './encode';
import type { Sound } from './sound';

/** The clip's own sound as AAC: copied where it already is that, in one steady piece. */
export async function soundOf({ audio }: Clip, { sound, stretch }: VideoPlan, io: Io): Promise<Sound | null> {
  if (!audio || sound.kind === 'none') return null;
  const { track, segments } = within(audio, stretch.start / 1000, stretch.end / 1000);
  if (segments.length === 0) return null;
  const endMs = toSourceMs(endOf({ track, segments }));

  const copied = segments.length === 1 && (await copySound(track, segments[0]!));
  if (copied) return { ...copied, endMs, notices: () => [] };
  const { blocks, format, notices } = await decodeSound({ track, segments }, io);
  return { ...(await encodeSound(blocks, format, io)), endMs, notices };
}
