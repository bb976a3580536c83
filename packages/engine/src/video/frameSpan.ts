import { clamp, type SourceMs, type Span } from '@video-stamp/model';
import { EncodedPacketSink } from 'mediabunny';
import type { FrameSpanRequest } from '../api';
import { asDamage } from '../clip/input';
import { openClip, toSourceMs, type Clip } from '../clip/openClip';
import { endOf, SLIVER_S } from '../clip/timeline';
import type { Context, ReadableFile } from '../context';

/** When the frame that is shown at `atMs` starts and ends. It decodes nothing. */
export async function spanAt({ video, durationMs }: Clip, atMs: SourceMs): Promise<Span> {
  const wanted = clamp(atMs / 1000 + SLIVER_S, 0, endOf(video) - SLIVER_S);
  const { from, to, at } = video.segments.filter((segment) => segment.at <= wanted).at(-1) ?? video.segments[0]!;
  const sink = new EncodedPacketSink(video.track);
  const options = { metadataOnly: true };
  const first =
    (await sink.getPacket(video.segments[0]!.from + SLIVER_S, options)) ?? (await sink.getFirstPacket(options));
  const packet = (await sink.getPacket(from + Math.max(wanted - at, SLIVER_S), options)) ?? first;
  if (!packet) return { start: 0 as SourceMs, end: durationMs };
  const end = at + Math.min(packet.timestamp + packet.duration, to) - from;
  // The first frame is shown from the start, and the last to the end.
  const isFirst = from === video.segments[0]!.from && packet.timestamp === first?.timestamp;
  return {
    start: toSourceMs(isFirst ? 0 : at + Math.max(0, packet.timestamp - from)),
    end: packet.duration === 0 || end >= endOf(video) - SLIVER_S ? durationMs : toSourceMs(end),
  };
}

export async function frameSpan({ atMs }: FrameSpanRequest, file: ReadableFile, { io }: Context): Promise<Span> {
  using clip = await openClip(file, io);
  return await spanAt(clip, atMs).catch((error: unknown) => Promise.reject(asDamage(error)));
}
