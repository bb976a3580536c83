const BLOCK = 16;

const wholeBlocks = (length: number): number => Math.max(BLOCK, length - (length % BLOCK));

/** Drops the rows and columns past the last whole block, and says nothing: only the stream itself shows it. */
export class CroppingVideoEncoder extends VideoEncoder {
  private readonly asked: { width: number; height: number };

  constructor({ output, error }: VideoEncoderInit) {
    const asked = { width: 0, height: 0 };
    super({
      error,
      output(chunk, metadata) {
        const config = metadata?.decoderConfig;
        if (config) Object.assign(config, { codedWidth: asked.width, codedHeight: asked.height });
        output(chunk, metadata);
      },
    });
    this.asked = asked;
  }

  override configure(config: VideoEncoderConfig): void {
    Object.assign(this.asked, { width: config.width, height: config.height });
    super.configure({ ...config, width: wholeBlocks(config.width), height: wholeBlocks(config.height) });
  }

  override encode(frame: VideoFrame, options?: VideoEncoderEncodeOptions): void {
    const { x, y, width, height } = frame.visibleRect!;
    const kept = (length: number, asked: number): number =>
      Math.min(length, Math.round((length * wholeBlocks(asked)) / asked));
    const cropped = new VideoFrame(frame, {
      visibleRect: { x, y, width: kept(width, this.asked.width), height: kept(height, this.asked.height) },
    });
    try {
      super.encode(cropped, options);
    } finally {
      cropped.close();
    }
  }
}
