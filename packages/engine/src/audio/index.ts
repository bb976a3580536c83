import type { VideoPlan } from '@video-stamp/model';
import { toSourceMs, type Clip } from '../clip/openClip';
import type { Splicer } from '../clip/Splicer';
import { endOf, within } from '../clip/timeline';
import type { Io } from '../context';
import { toFrames } from './block';
import { changeSpeed } from './changeSpeed';
import { copySound } from './copy';
import { decodeSound } from './decode';
import { encodeSound } from './encode';
import { fileSound } from './fileSound';
import { fit } from './fit';
import type { Sound } from './sound';

/** The clip's own sound: copied where it already is AAC, in one steady piece and at its own speed. */
async function ownSound(
  { audio }: Clip,
  { stretch, durationMs, frameRate }: VideoPlan,
  io: Io,
  splicer?: Splicer,
): Promise<Sound | null> {
  const heard = audio && within(audio, stretch.start / 1000, stretch.end / 1000);
  if (!heard?.segments.length) return null;
  const seconds = durationMs / 1000;

  if (stretch.speed === 1) {
    const endsEarly = seconds - endOf(heard) > 1 / frameRate;
    const copied = await copySound(heard, { splicer, silentUntil: endsEarly ? seconds : undefined });
    if (copied) return { ...copied, endMs: toSourceMs(endsEarly ? seconds : endOf(heard)), notices: () => [] };
  }
  const { blocks, format, notices } = await decodeSound(heard, io);
  const paced = stretch.speed === 1 ? blocks : changeSpeed(blocks, stretch.speed, format);
  const frames = toFrames(seconds, format);
  return { ...(await encodeSound(fit(paced, frames, format), frames, format, io)), endMs: durationMs, notices };
}

/** The export's sound as AAC, ending with its picture. */
export async function soundOf(clip: Clip, plan: VideoPlan, io: Io, splicer?: Splicer): Promise<Sound | null> {
  const { sound, durationMs } = plan;
  if (sound.kind === 'none') return null;
  return sound.kind === 'own' ? ownSound(clip, plan, io, splicer) : fileSound({ uri: sound.uri, durationMs }, io);
}
