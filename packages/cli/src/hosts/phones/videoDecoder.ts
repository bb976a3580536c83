import { isSupported, openBackend, type Backend } from './backends';

/** A `VideoDecoder` that takes HEVC too, and gives frames as a phone's does. */
export abstract class PhoneVideoDecoder extends EventTarget {
  state: CodecState = 'unconfigured';
  decodeQueueSize = 0;
  private backend: Backend | undefined;
  private steps = Promise.resolve();
  private outputs = Promise.resolve();

  constructor(private readonly init: VideoDecoderInit) {
    super();
  }

  static async isConfigSupported(config: VideoDecoderConfig): Promise<VideoDecoderSupport> {
    return { supported: await isSupported(config), config };
  }

  configure(config: VideoDecoderConfig): void {
    this.state = 'configured';
    this.enqueue(async () => {
      this.backend?.close();
      this.backend = await openBackend(config, {
        output: (frame) => this.emit(frame),
        error: (error) => this.fail(error),
      });
    });
  }

  decode(chunk: EncodedVideoChunk): void {
    this.assertConfigured();
    this.decodeQueueSize++;
    this.enqueue(async () => {
      await this.backend?.decode(chunk);
      await this.outputs;
      this.decodeQueueSize = Math.max(0, this.decodeQueueSize - 1);
      this.dispatchEvent(new Event('dequeue'));
    });
  }

  async flush(): Promise<void> {
    this.assertConfigured();
    this.enqueue(() => this.backend?.flush());
    await this.steps;
    await this.outputs;
    this.assertConfigured();
  }

  close(): void {
    this.state = 'closed';
    this.decodeQueueSize = 0;
    this.steps = this.steps.then(() => {
      this.backend?.close();
      this.backend = undefined;
      this.dispatchEvent(new Event('dequeue'));
    });
  }

  /** Closes `frame`, unless it returns it. */
  protected abstract convert(frame: VideoFrame): Promise<VideoFrame> | VideoFrame;

  private assertConfigured(): void {
    if (this.state !== 'configured') throw new DOMException('VideoDecoder is not configured', 'InvalidStateError');
  }

  private enqueue(step: () => Promise<void> | void): void {
    this.steps = this.steps
      .then(() => (this.state === 'configured' ? step() : undefined))
      .catch((error: unknown) => this.fail(error));
  }

  private emit(decoded: VideoFrame): void {
    this.outputs = this.outputs
      .then(() => this.convert(decoded))
      .then((frame) => (this.state === 'configured' ? this.init.output(frame) : frame.close()))
      .catch((error: unknown) => this.fail(error));
  }

  private fail(error: unknown): void {
    if (this.state === 'closed') return;
    this.close();
    this.init.error(new DOMException(String(error), 'EncodingError'));
  }
}
