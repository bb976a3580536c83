import type { SourceMs } from '@video-stamp/model';
import { EncodedAudioPacketSource, EncodedPacketSink, type InputAudioTrack } from 'mediabunny';
import type { Segment } from '../clip/editList';
import { toSourceMs } from '../clip/openClip';
import type { Sound } from './sound';

/** Copies AAC packets as they are. Of what was cut away it keeps only what the decoder needs to start. */
export function copySound(track: InputAudioTrack, { from, to, at }: Segment, durationMs: SourceMs): Sound {
  const source = new EncodedAudioPacketSource('aac');
  const end = Math.min(to, from + durationMs / 1000 - at);

  async function* write(): AsyncGenerator<SourceMs, void> {
    const sink = new EncodedPacketSink(track);
    const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
    const first = await sink.getPacket(at > 0 ? from : from - ((await track.getPreRollDuration()) ?? 0));
    for await (const packet of sink.packets(first ?? undefined)) {
      if (packet.timestamp >= end) return;
      const timestamp = packet.timestamp - from + at;
      const duration = Math.min(packet.duration, end - packet.timestamp);
      await source.add(packet.clone({ timestamp, duration }), { decoderConfig });
      yield toSourceMs(timestamp + duration);
    }
  }
  return { source, writing: write() };
}
