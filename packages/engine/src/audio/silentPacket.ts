import { EncodedPacket } from 'mediabunny';
import { adtsHeader, formatOfConfig, formatOfHeader, SILENT_PACKETS } from './decode/adts';
import { descriptionOf } from './decode/decoder';

/** A packet of silence that can follow an AAC track's own, if the track is mono or stereo. */
export function silentPacket(config: AudioDecoderConfig, like: EncodedPacket): EncodedPacket | null {
  const format = config.description ? formatOfConfig(descriptionOf(config)) : formatOfHeader(like.data);
  const silent = format && SILENT_PACKETS[format.channelLayout];
  if (!silent) return null;
  const data = config.description ? silent : Uint8Array.of(...adtsHeader(format, silent.length), ...silent);
  return new EncodedPacket(data, 'key', 0, like.duration);
}
