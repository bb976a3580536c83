import { CustomVideoDecoder, registerDecoder, VideoSample, type EncodedPacket, type VideoCodec } from 'mediabunny';
import { HevcStream, type HevcPicture } from './hevc/stream';

class HevcDecoder extends CustomVideoDecoder {
  private stream!: HevcStream;

  /** The Main and Main 10 profiles, which are what phones write. */
  static override supports(codec: VideoCodec, config: VideoDecoderConfig): boolean {
    return codec === 'hevc' && /^\w{4}\.[123]\./.test(config.codec);
  }

  async init(): Promise<void> {
    this.stream = await HevcStream.open(this.config.description);
  }

  decode({ data, timestamp, duration }: EncodedPacket): void {
    this.emit(this.stream.decode(data, { timestamp, duration }));
  }

  flush(): void {
    this.emit(this.stream.flush());
  }

  close(): void {
    this.stream?.close();
  }

  private emit(pictures: HevcPicture[]): void {
    for (const { data, ...init } of pictures) {
      // Mediabunny would otherwise copy the planes once more.
      const asItIs = { _doNotCopy: true };
      this.onSample(new VideoSample(data, { ...init, ...asItIs, colorSpace: this.config.colorSpace }));
    }
  }
}

registerDecoder(HevcDecoder);
