import { EncodedPacketSink, VideoSampleSink, type EncodedPacket, type InputVideoTrack } from 'mediabunny';

/** Gives a decoder only packets that each become one picture. */
class DecodablePackets extends EncodedPacketSink {
  override async *packets(...range: Parameters<EncodedPacketSink['packets']>): AsyncGenerator<EncodedPacket, void> {
    const startsAt = range[0]?.timestamp ?? -Infinity;
    for await (const packet of super.packets(...range)) {
      // In an open group of pictures, those shown before the key frame lean on frames that the decoder never had.
      if (packet.timestamp >= startsAt) yield packet;
    }
  }
}

/** Mediabunny's decoding, with its workarounds for each browser. It has no public way to choose the packets. */
export const sampleSinkOf = (track: InputVideoTrack): VideoSampleSink =>
  Object.assign(new VideoSampleSink(track), { _createPacketSink: () => new DecodablePackets(track) });
