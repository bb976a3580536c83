import { describeError, ProblemError, type ProblemCode, type SoundInfo } from '@video-stamp/model';
import { fileTypeFromBuffer } from 'file-type';
import type { Input, InputAudioTrack } from 'mediabunny';
import { asDamage, openInput, SOUND_FORMATS } from '../clip/input';
import { toSourceMs } from '../clip/openClip';
import { endOf, placeTrack, type Placed } from '../clip/timeline';
import type { Context, Io, ReadableFile } from '../context';
import { withBlockCache } from '../probe/cachedFile';
import { readTypeHead } from '../probe/sniff';
import { chooseSoundTrack } from './chooseTrack';
import { soundFormatName } from './codec';
import { withSoundLabelled } from './labelSound';

/** A file that is used for its sound alone. Its sound starts at time 0. */
export type SoundFile = Disposable & Placed<InputAudioTrack>;

const ABOUT_SOUND_FILE: Partial<Record<ProblemCode, ProblemCode>> = {
  'source-missing': 'sound-file-missing',
  'unsupported-format': 'sound-file-unsupported',
  'damaged-file': 'sound-file-damaged',
  'sound-undecodable': 'sound-file-undecodable',
};

/** Rewords a problem with "this file", which a user would take for the clip. */
export function aboutSoundFile(error: unknown): unknown {
  if (!(error instanceof ProblemError)) return error;
  const code = ABOUT_SOUND_FILE[error.problem.code];
  return code ? new ProblemError(code, error.problem.values) : error;
}

async function whyUnreadable(file: ReadableFile): Promise<ProblemError> {
  const type = await fileTypeFromBuffer(await readTypeHead(file));
  if (!type || !/^(audio|video)\//.test(type.mime)) return new ProblemError('sound-file-no-sound');
  if (SOUND_FORMATS.some(({ mimeType }) => mimeType === type.mime) && type.ext !== 'mp2') {
    return new ProblemError('damaged-file');
  }
  return new ProblemError('unsupported-format', { format: type.ext.toUpperCase() });
}

// Mediabunny lists no track for compressed sound in a WAV file, and throws.
const isUnknownWave = (error: unknown): boolean => describeError(error).startsWith('Unsupported WAVE');

async function readSound(input: Input, file: ReadableFile): Promise<Placed<InputAudioTrack>> {
  if (file.size === 0 || !(await input.canRead())) throw await whyUnreadable(file);
  const { track, notices } = await chooseSoundTrack(input, file);
  if (!track && notices[0]) throw new ProblemError('unsupported-format', notices[0].values);
  if (!track) throw new ProblemError('sound-file-no-sound');
  const { segments } = await placeTrack(track, file, Math.max(0, await track.getFirstTimestamp()));
  const start = segments[0]?.at;
  if (start === undefined) throw new ProblemError('sound-file-no-sound');
  return { track, segments: segments.map((segment) => ({ ...segment, at: segment.at - start })) };
}

/** Reads a sound file's headers. It decodes nothing. */
export async function openSoundFile(uri: string, io: Io): Promise<SoundFile> {
  let input: Input | undefined;
  try {
    const file = withBlockCache(await io.open(uri));
    input = openInput(await withSoundLabelled(file), SOUND_FORMATS);
    return { ...(await readSound(input, file)), [Symbol.dispose]: () => input?.dispose() };
  } catch (error) {
    input?.dispose();
    if (isUnknownWave(error)) throw new ProblemError('sound-file-compressed-wave');
    throw aboutSoundFile(asDamage(error));
  }
}

export async function inspectSound({ uri }: { uri: string }, { io }: Context): Promise<SoundInfo> {
  using sound = await openSoundFile(uri, io);
  return { codec: await soundFormatName(sound.track), durationMs: toSourceMs(endOf(sound)) };
}
