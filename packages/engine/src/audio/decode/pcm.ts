import { AudioSampleSink, type InputAudioTrack } from 'mediabunny';
import type { Pcm } from '../block';
import { NO_SOUND, takePcm, type RunDecoder } from './decoder';

/** Mediabunny reads PCM of every width, but only by time. */
export function pcmDecoder(track: InputAudioTrack, { sampleRate }: AudioDecoderConfig): RunDecoder {
  const sink = new AudioSampleSink(track);
  return {
    needsNoWarmUp: true,
    async decode(packets) {
      const decoded: Pcm[] = [];
      for (const { timestamp } of packets) {
        // A sample's time is rounded to a whole frame, which can put it just after its packet's.
        const sample = await sink.getSample(timestamp + 0.75 / sampleRate);
        decoded.push(sample ? takePcm(sample) : NO_SOUND);
      }
      return decoded;
    },
  };
}
