import { HevcStream, type HevcPicture } from '../../../../engine/src/fillins/hevc/stream';

/** What does the decoding. Each call is awaited before the next is made. */
export type Backend = {
  decode(chunk: EncodedVideoChunk): Promise<void> | void;
  flush(): Promise<void> | void;
  close(): void;
};

const ChromiumDecoder = VideoDecoder;

/** The Main, Main 10 and Main Still profiles. The decoder that stands in for a phone's has no others. */
const isHevc = ({ codec }: VideoDecoderConfig): boolean => /^(hvc1|hev1)\.[123]\./.test(codec);

export const isSupported = async (config: VideoDecoderConfig): Promise<boolean> =>
  isHevc(config) || (await ChromiumDecoder.isConfigSupported(config)).supported === true;

function chromiumBackend(config: VideoDecoderConfig, init: VideoDecoderInit): Backend {
  const decoder = new ChromiumDecoder(init);
  decoder.configure(config);
  return {
    decode(chunk) {
      decoder.decode(chunk);
      return new Promise((resolve) => decoder.addEventListener('dequeue', () => resolve(), { once: true }));
    },
    flush: () => decoder.flush(),
    close: () => void (decoder.state === 'closed' || decoder.close()),
  };
}

async function hevcBackend(
  { description, colorSpace }: VideoDecoderConfig,
  { output }: VideoDecoderInit,
): Promise<Backend> {
  const stream = await HevcStream.open(description);
  const emit = (pictures: HevcPicture[]): void =>
    pictures.forEach(({ data, ...init }) =>
      output(new VideoFrame(data, { ...init, colorSpace } as VideoFrameBufferInit)),
    );
  return {
    decode(chunk) {
      const packet = new Uint8Array(chunk.byteLength);
      chunk.copyTo(packet);
      emit(stream.decode(packet, { timestamp: chunk.timestamp, duration: chunk.duration ?? 0 }));
    },
    flush: () => emit(stream.flush()),
    close: () => stream.close(),
  };
}

export const openBackend = async (config: VideoDecoderConfig, init: VideoDecoderInit): Promise<Backend> =>
  isHevc(config) ? hevcBackend(config, init) : chromiumBackend(config, init);
