import { ProblemError, type Notice, type OutputMs, type SourceMs } from '@video-stamp/model';
import type { InputAudioTrack } from 'mediabunny';
import { asDamage } from '../clip/input';
import { endOf, SLIVER_S, within } from '../clip/timeline';
import type { Io } from '../context';
import { toFrames } from './block';
import { readableCodec } from './codec';
import { copySound } from './copy';
import { decodeSound } from './decode';
import { encodeSound } from './encode';
import { fadeOut, fit } from './fit';
import { loop } from './loop';
import type { Sound } from './sound';
import { aboutSoundFile, openSoundFile, type SoundFile } from './soundFile';

export type FileSoundRequest = {
  uri: string;
  durationMs: OutputMs;
  offsetMs?: number;
  loops?: boolean;
  fadeMs?: number;
};

const CUT_FADE_MS = 5;
/** Apple's AAC encoder puts 2112 frames first, and up to a packet more is added last. Other encoders add fewer. */
const MOST_PADDING_FRAMES = 3200;

/** A lossy encoder adds silence at both ends, and many files do not say how much. */
async function mostPaddingSeconds(track: InputAudioTrack): Promise<number> {
  const codec = await readableCodec(track);
  return codec === 'flac' || codec?.startsWith('pcm') ? 0 : MOST_PADDING_FRAMES / (await track.getSampleRate());
}

async function play(
  file: SoundFile,
  { durationMs, offsetMs = 0, loops = true, fadeMs }: FileSoundRequest,
  io: Io,
): Promise<Omit<Sound, 'endMs'>> {
  const [seconds, offset] = [durationMs / 1000, offsetMs / 1000];
  if (offset >= endOf(file)) throw new ProblemError('music-offset-past-end', { seconds: endOf(file).toFixed(1) });
  const heard = within(file, offset, offset + seconds);
  const isLongEnough = endOf(heard) >= seconds - SLIVER_S;
  const copied = isLongEnough && fadeMs === undefined && (await copySound(heard));
  if (copied) return { ...copied, notices: () => [] };

  const { blocks, format, notices } = await decodeSound(heard, io);
  const padding = toFrames(await mostPaddingSeconds(file.track), format);
  const played =
    isLongEnough || !loops ? blocks : loop({ blocks, frames: toFrames(endOf(heard), format), padding }, format);
  const frames = toFrames(seconds, format);
  const faded = fadeOut(
    fit(played, frames, format),
    loops ? frames : toFrames(endOf(heard), format),
    toFrames((fadeMs ?? CUT_FADE_MS) / 1000, format),
  );
  return {
    ...(await encodeSound(faded, frames, format, io)),
    notices: (): Notice[] => (notices().length > 0 ? [{ code: 'sound-file-patchy' }] : []),
  };
}

/** A file's sound for this long: from the offset, cut if it is longer, and looped or ending in silence if it is shorter. */
export async function fileSound(request: FileSoundRequest, io: Io): Promise<Sound> {
  const { uri, durationMs } = request;
  const file = await openSoundFile(uri, io);
  const sound = await play(file, request, io).catch((error: unknown) => {
    file[Symbol.dispose]();
    throw aboutSoundFile(asDamage(error));
  });

  async function* writing(): AsyncGenerator<SourceMs, void> {
    try {
      yield* sound.writing;
    } catch (error) {
      throw aboutSoundFile(error);
    } finally {
      file[Symbol.dispose]();
    }
  }
  return { ...sound, writing: writing(), endMs: durationMs };
}
