import { registerAc3Decoder } from '@mediabunny/ac3';
import type { AudioSample, CustomAudioDecoder } from 'mediabunny';
import type { Pcm } from '../audio/block';
import { takePcm, type RunDecoder } from '../audio/decode/decoder';

type DecoderClass = new () => CustomAudioDecoder;

declare const self: { mediabunnyForFillIns: { registerDecoder: (decoder: DecoderClass) => void } };

/** The package gives its class only to Mediabunny, whose own reading would stop at the first damaged packet. */
function interceptClass(): DecoderClass {
  const { registerDecoder } = self.mediabunnyForFillIns;
  const classes: DecoderClass[] = [];
  self.mediabunnyForFillIns.registerDecoder = (decoder) => classes.push(decoder);
  registerAc3Decoder();
  self.mediabunnyForFillIns.registerDecoder = registerDecoder;
  return classes[0]!;
}

const Ac3Decoder = interceptClass();

export async function open(config: AudioDecoderConfig): Promise<RunDecoder> {
  const decoded: Pcm[] = [];
  const decoder = Object.assign(new Ac3Decoder(), {
    codec: config.codec === 'ec-3' ? 'eac3' : 'ac3',
    config,
    onSample: (sample: AudioSample) => decoded.push(takePcm(sample)),
  }) as CustomAudioDecoder;
  await decoder.init();
  return {
    async decode(packets) {
      decoded.length = 0;
      await decoder.flush();
      for (const packet of packets) await decoder.decode(packet);
      return decoded.splice(0);
    },
    close: () => decoder.close(),
  };
}
