import type { Clip } from '../clip/openClip';
import type { Io } from '../context';
import { copySound } from './copy';
import type { Sound } from './sound';
import { transcodeSound } from './transcode';

/** The clip's own sound as AAC: copied where it already is that, in one piece. */
export async function soundOf({ audio, durationMs }: Clip, io: Io): Promise<Sound | null> {
  if (!audio) return null;
  const [segment, ...more] = audio.segments;
  if (segment && more.length === 0 && (await audio.track.getCodec()) === 'aac') {
    return copySound(audio.track, segment, durationMs);
  }
  return transcodeSound(audio, durationMs, io);
}
