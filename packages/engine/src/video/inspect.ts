import { withCuts, type Cut, type SourceFile, type VideoInfo } from '@video-stamp/model';
import { openClip, toSourceMs, type Clip } from '../clip/openClip';
import type { Context, ReadableFile } from '../context';
import { readVideoMetadata, type FileMetadata } from '../metadata/video';

/** Writers split an edit list to bridge a dropped frame too, which is no cut. */
const SHORTEST_CUT_MS = 100;

/** About a second: outside MP4, each is read along with the pictures around it. */
const SOUND_PACKETS = 50;

function cutsIn({ video: { segments } }: Clip): Cut[] {
  const firstLead = segments[0]!.from - segments[0]!.at;
  const cuts = segments.map(({ from, at }) => ({ atMs: toSourceMs(at), aheadMs: toSourceMs(from - at - firstLead) }));
  return cuts.some(({ aheadMs }) => Math.abs(aheadMs) >= SHORTEST_CUT_MS) ? cuts.slice(1) : [];
}

export async function describeClip(
  clip: Clip,
  source: SourceFile,
  file: ReadableFile,
): Promise<{ info: VideoInfo; metadata: FileMetadata }> {
  const { video, audio, durationMs, upright, frameRate } = clip;
  const metadata = await readVideoMetadata(source, file, clip);
  const info: VideoInfo = {
    kind: 'video',
    codec: String(await video.track.getCodec()),
    ...upright,
    bytes: file.size,
    durationMs,
    frameRate,
    ...((clip.mirrored || cutsIn(clip).length > 0) && { playersDiffer: true }),
    audio: audio && {
      codec: String((await audio.track.getCodec()) ?? (await audio.track.getInternalCodecId())),
      channels: await audio.track.getNumberOfChannels(),
      bitrate: Math.round((await audio.track.computePacketStats(SOUND_PACKETS)).averageBitrate),
    },
    capture: metadata.capture && withCuts(metadata.capture, cutsIn(clip)),
    hasLocation: Boolean(metadata.location),
    ...(metadata.location && { location: metadata.location }),
  };
  return { info, metadata };
}

export async function inspectVideo(source: SourceFile, file: ReadableFile, { io }: Context): Promise<VideoInfo> {
  using clip = await openClip(file, io);
  return (await describeClip(clip, source, file)).info;
}
