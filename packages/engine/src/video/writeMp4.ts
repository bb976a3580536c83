import type { Notice, OutputMs, Rotation, Size } from '@video-stamp/model';
import type { VideoSource } from 'mediabunny';
import { pace, type Sound } from '../audio/sound';
import type { Splicer } from '../clip/Splicer';
import type { Context } from '../context';
import { abandon } from '../device/abandon';
import type { videoTags } from '../metadata/video';
import type { PictureCheck } from './check/PictureCheck';
import type { PictureEncoder } from './encode';
import { fileTarget } from './fileTarget';
import { createMp4 } from './mp4Output';
import { verifyClip } from './verify';

/** An export's pictures. */
export type Pictures = {
  source: VideoSource;
  /** As they are shown, which is after `rotation`. */
  size: Size;
  rotation: Rotation;
  /** Each step adds one frame, and gives the time that it has reached. */
  writing: AsyncIterable<OutputMs>;
  notices: Notice[];
  /** Copied packets have none. */
  check?: PictureCheck;
  /** Where finalizing the file flushes an encoder. */
  guard?: PictureEncoder['guard'];
};

export type Movie = {
  pictures: Pictures;
  sound: Sound | null;
  tags: ReturnType<typeof videoTags>;
  durationMs: OutputMs;
  /** Where the packets came from, if they are copied. */
  splicer?: Splicer;
};

/** Writes the movie, and opens it again to check it. */
export async function writeMp4(
  { pictures, sound, tags, durationMs, splicer }: Movie,
  uri: string,
  { io, signal, onProgress }: Context,
): Promise<{ bytes: number; notices: Notice[] }> {
  const writeSoundUntil = sound && pace(sound);
  const target = await io.create(uri);
  const output = createMp4(splicer?.targetFor(target) ?? fileTarget(target), tags);
  output.addVideoTrack(pictures.source, { rotation: pictures.rotation });
  if (sound) output.addAudioTrack(sound.source);

  let frames = 0;
  try {
    await output.start();
    for await (const reached of pictures.writing) {
      signal.throwIfAborted();
      await writeSoundUntil?.(reached);
      frames++;
      onProgress(reached / durationMs);
    }
    await writeSoundUntil?.(Infinity);
    await (pictures.guard?.(output.finalize()) ?? output.finalize());
  } catch (error) {
    await Promise.allSettled([sound?.writing.return(), abandon(output, error)]);
    throw error;
  }
  await target.close();

  const written = await io.open(uri);
  await verifyClip(written, { pictures, sound, durationMs, frames }, io);
  return { bytes: written.size, notices: [...pictures.notices, ...(sound?.notices() ?? [])] };
}
