import { OggVorbisDecoder } from '@wasm-audio-decoders/ogg-vorbis';
import type { Pcm } from '../audio/block';
import { descriptionOf, NO_SOUND, type RunDecoder } from '../audio/decode/decoder';
import { fromVorbisOrder, toPcm } from './sound/result';

type Pages = Parameters<OggVorbisDecoder['decodeOggPages']>[0];

/** The first and last of the three headers, which follow a count and the sizes of the first two. */
function readHeaders(bytes: Uint8Array): { identification: Uint8Array; vorbisSetup: Uint8Array } {
  let at = 1;
  const readSize = (): number => {
    let size = 0;
    while (bytes[at] === 255) size += bytes[at++]!;
    return size + (bytes[at++] ?? 0);
  };
  const [first, second] = [readSize(), readSize()];
  return { identification: bytes.subarray(at, at + first), vorbisSetup: bytes.subarray(at + first + second) };
}

export async function open(config: AudioDecoderConfig): Promise<RunDecoder> {
  const { identification, vorbisSetup } = readHeaders(descriptionOf(config));
  const decoder = new OggVorbisDecoder();
  await decoder.ready;
  return {
    async decode(packets) {
      await decoder.reset();
      const decoded: Pcm[] = [];
      for (const { data } of packets) {
        // The library takes only parsed Ogg pages. These are the fields of one that it reads.
        const pages = [{ data: identification, codecFrames: [{ data, header: { vorbisSetup } }] }];
        const { channels, sampleRate } = toPcm(await decoder.decodeOggPages(pages as unknown as Pages));
        decoded.push(decoded.length === 0 ? NO_SOUND : { channels: fromVorbisOrder(channels), sampleRate });
      }
      return decoded;
    },
    close: () => decoder.free(),
  };
}
