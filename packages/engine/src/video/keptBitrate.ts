import type { Span } from '@video-stamp/model';
import { EncodedPacketSink, IsobmffInputFormat } from 'mediabunny';
import { trackTimes, type Clip } from '../clip/openClip';

const LISTED = { metadataOnly: true };

/** Bits per second of the pictures within a trim. Only an MP4's index tells that without reading them all twice. */
export async function keptBitrate(clip: Clip, span: Span): Promise<number | undefined> {
  const { input, video, durationMs } = clip;
  const isTrimmed = span.end - span.start < durationMs;
  if (!isTrimmed || video.segments.length > 1 || !((await input.getFormat()) instanceof IsobmffInputFormat)) return;
  const sink = new EncodedPacketSink(video.track);
  const [from, to] = trackTimes(clip, span);
  const first = await sink.getPacket(from, LISTED);
  let bytes = 0;
  for await (const { timestamp, byteLength } of sink.packets(first ?? undefined, undefined, LISTED)) {
    if (timestamp >= to) break;
    bytes += byteLength;
  }
  return (8 * bytes) / (to - from);
}
