import { OpusDecoder } from 'opus-decoder';
import { descriptionOf, type RunDecoder } from '../audio/decode/decoder';
import { viewOf } from '../probe/boxes';
import { fromVorbisOrder, toPcm } from './sound/result';

const HEADER_BYTES = 19;

export async function open(config: AudioDecoderConfig): Promise<RunDecoder> {
  const header = descriptionOf(config);
  const [family = 0, streamCount, coupledStreamCount, ...channelMappingTable] = header.subarray(HEADER_BYTES - 1);
  const mapping = family === 0 ? {} : { streamCount, coupledStreamCount, channelMappingTable };
  const decibels = header.length >= HEADER_BYTES ? viewOf(header).getInt16(16, true) / 256 : 0;
  const gain = 10 ** (decibels / 20);
  const decoder = new OpusDecoder({ channels: header[9] ?? config.numberOfChannels, ...mapping });
  await decoder.ready;
  return {
    async decode(packets) {
      await decoder.reset();
      return packets.map(({ data }) => {
        const { channels, sampleRate } = toPcm(decoder.decodeFrame(data));
        const scaled = gain === 1 ? channels : channels.map((channel) => channel.map((value) => value * gain));
        return { channels: family === 1 ? fromVorbisOrder(scaled) : scaled, sampleRate };
      });
    },
    close: () => decoder.free(),
  };
}
