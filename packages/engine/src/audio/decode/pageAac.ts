import type { Io } from '../../context';
import { emptyBlock, framesIn, type Block } from '../block';
import { AAC_RATES, adtsHeader, formatOfConfig, formatOfHeader, SILENT_PACKETS, type AdtsFormat } from './adts';
import { descriptionOf, splitEvenly, type RunDecoder } from './decoder';

const SILENT_RUN = Array.from({ length: 16 }, () => SILENT_PACKETS[1]!);
/** Resampling may round the length. */
const LENGTH_SLACK = 2;

const withHeaders = (format: AdtsFormat, packets: Uint8Array[]): Uint8Array[] =>
  packets.flatMap((packet) => [adtsHeader(format, packet.length), packet]);

/** Where there is no AudioDecoder, the page's Web Audio still decodes whole AAC files. Each run is made into one. */
export async function pageAacDecoder(
  config: AudioDecoderConfig,
  firstPacket: Uint8Array,
  { decodeSoundFile }: Io,
): Promise<RunDecoder | null> {
  const format = config.description ? formatOfConfig(descriptionOf(config)) : formatOfHeader(firstPacket);
  const coreRate = format && AAC_RATES[format.rateIndex];
  if (!decodeSoundFile || !format || !coreRate) return null;
  // Web Audio resamples to the rate that we ask for, and a low rate may be the core of HE-AAC at twice that.
  const scale = coreRate <= 24000 ? 2 : 1;
  const [sampleRate, packetFrames] = [coreRate * scale, 1024 * scale];
  const decodeFile = async (parts: Uint8Array[]): Promise<Block> =>
    decodeSoundFile(await new Blob(parts as BlobPart[]).arrayBuffer(), sampleRate);

  // A platform may cut from a file's start what it takes for the encoder's delay.
  const silent = await decodeFile(withHeaders({ ...format, channelLayout: 1 }, SILENT_RUN));
  const cut = Math.max(0, SILENT_RUN.length * packetFrames - framesIn(silent));

  return {
    async decode(packets) {
      const data = packets.map((packet) => packet.data);
      const decoded = await decodeFile(config.description ? withHeaders(format, data) : data);
      const frames = packets.length * packetFrames;
      if (Math.abs(cut + framesIn(decoded) - frames) > LENGTH_SLACK) throw new Error('Some AAC packets gave no sound');
      const channels = emptyBlock(decoded.length, frames);
      channels.forEach((channel, index) => channel.set(decoded[index]!.subarray(0, frames - cut), cut));
      return splitEvenly({ channels, sampleRate }, packets.length);
    },
  };
}
