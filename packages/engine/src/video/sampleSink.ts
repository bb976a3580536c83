import {
  EncodedPacketSink,
  VideoSampleSink,
  type EncodedPacket,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';
import { signOfLife } from '../device/watchdog';

/** Gives a decoder only packets that each become one picture. */
class DecodablePackets extends EncodedPacketSink {
  override async *packets(...range: Parameters<EncodedPacketSink['packets']>): AsyncGenerator<EncodedPacket, void> {
    const startsAt = range[0]?.timestamp ?? -Infinity;
    for await (const packet of super.packets(...range)) {
      signOfLife('decoder');
      // In an open group of pictures, those shown before the key frame lean on frames that the decoder never had.
      if (packet.timestamp >= startsAt) yield packet;
    }
  }
}

type Decoder = { decode(packet: EncodedPacket): void; copyFrameIfNeeded(frame: VideoFrame): VideoFrame };
type CreateDecoder = (onSample: (sample: VideoSample) => unknown, ...rest: unknown[]) => Promise<Decoder>;

/**
 * The frames that an edit list hides have negative times. A decoder whose clock has no sign gives the wrong time to
 * every frame after them, so each run is moved past zero on its way in, and back on its way out.
 */
const withNoNegativeTimes =
  (createDecoder: CreateDecoder): CreateDecoder =>
  async (onSample, ...rest) => {
    let shift: number | undefined;
    const decoder = await createDecoder(
      (sample) => {
        if (shift) sample.setTimestamp(sample.timestamp - shift);
        return onSample(sample);
      },
      ...rest,
    );
    const decode = decoder.decode.bind(decoder);
    decoder.decode = (packet) => {
      shift ??= Math.max(0, Math.ceil(-packet.timestamp));
      decode(shift ? packet.clone({ timestamp: packet.timestamp + shift }) : packet);
    };
    return decoder;
  };

/**
 * On Android, Mediabunny passes each frame through a canvas at once, since a hardware decoder's frames can go stale.
 * That costs time and exact colour, which a software decoder's three planes can be spared.
 */
function sparePlanarFrames(decoder: Decoder): Decoder {
  const copy = decoder.copyFrameIfNeeded.bind(decoder);
  decoder.copyFrameIfNeeded = (frame) => (frame.format?.startsWith('I4') ? frame : copy(frame));
  return decoder;
}

/** Mediabunny's decoding, with its workarounds for each browser. It has no public way to choose or change the packets. */
export function sampleSinkOf(track: InputVideoTrack, inSoftware = false): VideoSampleSink {
  const sink = new VideoSampleSink(
    track,
    inSoftware ? { hardwareAcceleration: 'prefer-software' } : {},
  ) as VideoSampleSink & { _createDecoder: CreateDecoder };
  const createDecoder = withNoNegativeTimes(sink._createDecoder.bind(sink));
  return Object.assign(sink, {
    _createPacketSink: () => new DecodablePackets(track),
    _createDecoder: (...callbacks: Parameters<CreateDecoder>) => createDecoder(...callbacks).then(sparePlanarFrames),
  });
}
