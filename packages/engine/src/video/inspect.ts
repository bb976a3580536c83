import type { SourceFile, VideoInfo } from '@video-stamp/model';
import { openClip, type Clip } from '../clip/openClip';
import type { ReadableFile } from '../context';
import { readVideoMetadata } from '../metadata/video';

export async function describeClip(clip: Clip, source: SourceFile, file: ReadableFile) {
  const { input, video, audio, durationMs, upright, frameRate } = clip;
  const metadata = await readVideoMetadata(source, file, input, durationMs);
  const info: VideoInfo = {
    kind: 'video',
    codec: String(await video.track.getCodec()),
    ...upright,
    bytes: file.size,
    durationMs,
    frameRate,
    audio: audio && {
      codec: String((await audio.track.getCodec()) ?? (await audio.track.getInternalCodecId())),
      channels: await audio.track.getNumberOfChannels(),
    },
    capture: metadata.capture,
    hasLocation: Boolean(metadata.location),
  };
  return { info, metadata };
}

export async function inspectVideo(source: SourceFile, file: ReadableFile): Promise<VideoInfo> {
  using clip = await openClip(file);
  return (await describeClip(clip, source, file)).info;
}
