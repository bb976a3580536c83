import type { EncodedPacket } from 'mediabunny';
import type { Pcm } from '../block';
import { descriptionOf, takePcm, type RunDecoder } from './decoder';

/** Timestamps already allow for the start that an Opus decoder would skip. */
function withoutPreSkip(config: AudioDecoderConfig): AudioDecoderConfig {
  if (config.codec !== 'opus' || !config.description) return config;
  return { ...config, description: descriptionOf(config).fill(0, 10, 12) };
}

async function decodeRun(config: AudioDecoderConfig, packets: EncodedPacket[]): Promise<Pcm[]> {
  const decoded: Pcm[] = [];
  // An error also rejects the flush.
  const decoder = new AudioDecoder({ output: (data) => decoded.push(takePcm(data)), error: () => {} });
  try {
    decoder.configure(config);
    // Decoders trim or refuse sound at negative times.
    const start = packets[0]!.timestamp;
    for (const { data, timestamp } of packets) {
      decoder.decode(new EncodedAudioChunk({ type: 'key', data, timestamp: Math.max(0, timestamp - start) * 1e6 }));
    }
    await decoder.flush();
  } finally {
    if (decoder.state !== 'closed') decoder.close();
  }
  if (decoded.length !== packets.length) throw new Error(`${packets.length} packets gave ${decoded.length} sounds`);
  return decoded;
}

export async function platformDecoder(config: AudioDecoderConfig): Promise<RunDecoder | null> {
  if (typeof AudioDecoder === 'undefined' || !(await AudioDecoder.isConfigSupported(config)).supported) return null;
  return { decode: (packets) => decodeRun(withoutPreSkip(config), packets) };
}
