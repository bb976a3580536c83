import { FLACDecoder } from '@wasm-audio-decoders/flac';
import { framesIn, type Pcm } from '../audio/block';
import type { RunDecoder } from '../audio/decode/decoder';
import { toPcm } from './sound/result';

export async function open({ sampleRate }: AudioDecoderConfig): Promise<RunDecoder> {
  const decoder = new FLACDecoder();
  await decoder.ready;
  return {
    needsNoWarmUp: true,
    async decode(packets) {
      await decoder.reset();
      const decoded: Pcm[] = [];
      for (const { data } of packets) {
        const pcm = toPcm(await decoder.decodeFrames([data]));
        if (framesIn(pcm.channels) === 0) throw new Error('A FLAC packet gave no sound');
        // A packet may leave its rate to the stream's header.
        decoded.push({ ...pcm, sampleRate: pcm.sampleRate || sampleRate });
      }
      return decoded;
    },
    close: () => decoder.free(),
  };
}
