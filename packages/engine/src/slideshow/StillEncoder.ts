import type { OutputMs } from '@video-stamp/model';
import { EncodedVideoPacketSource, Mp4OutputFormat, NullTarget, Output, type EncodedPacket } from 'mediabunny';
import type { PictureCheck } from '../video/check/PictureCheck';
import { createEncoder, type EncoderSettings, type PictureEncoder } from '../video/encode';
import type { YuvPicture } from '../video/yuv/picture';

const WARM_UP_MS = 500;

/**
 * An encoder makes its very first frame at a cautious quality, whatever the bitrate, and a slide would show that for
 * half a second. So this one encodes the first picture once more beforehand, and throws that packet away.
 */
export class StillEncoder implements Disposable {
  readonly source = new EncodedVideoPacketSource('avc');
  private readonly encoder: PictureEncoder;
  // Mediabunny's encoder, with its workarounds, runs only inside an output.
  private readonly nowhere = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new NullTarget(),
  });
  private readonly packets: EncodedPacket[] = [];
  private metadata: EncodedVideoChunkMetadata | undefined;

  constructor(
    settings: EncoderSettings,
    private readonly check: PictureCheck,
  ) {
    this.encoder = createEncoder(settings, (packet, metadata) => {
      if (metadata?.decoderConfig) this.metadata = metadata;
      const startMs = Math.round(packet.timestamp * 1e6) / 1e3 - WARM_UP_MS;
      if (startMs > -WARM_UP_MS / 2) this.packets.push(packet.clone({ timestamp: Math.max(0, startMs) / 1000 }));
    });
    this.nowhere.addVideoTrack(this.encoder.source);
  }

  /** Gives the end of each frame that has been written meanwhile, as `finish` does. */
  async *add(
    picture: YuvPicture,
    { start, end }: { start: OutputMs; end: OutputMs },
    keyFrame: boolean,
  ): AsyncGenerator<OutputMs> {
    const later = (ms: number): OutputMs => (ms + WARM_UP_MS) as OutputMs;
    if (this.nowhere.state === 'pending') {
      await this.nowhere.start();
      await this.encoder.add(picture, { start: later(-WARM_UP_MS), end: later(0) });
    }
    await this.check.see(picture, start);
    await this.encoder.add(picture, { start: later(start), end: later(end) }, { keyFrame });
    yield* this.pass();
  }

  async *finish(): AsyncGenerator<OutputMs> {
    await this.encoder.guard(this.nowhere.finalize());
    yield* this.pass();
  }

  [Symbol.dispose](): void {
    if (this.nowhere.state === 'started') void this.nowhere.cancel().catch(() => undefined);
  }

  private async *pass(): AsyncGenerator<OutputMs> {
    for (const packet of this.packets.splice(0)) {
      this.check.hear(packet, this.metadata);
      await this.source.add(packet, this.metadata);
      yield ((packet.timestamp + packet.duration) * 1000) as OutputMs;
    }
  }
}
