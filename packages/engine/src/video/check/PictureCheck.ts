import type { Size } from '@video-stamp/model';
import { EncodedVideoPacketSource, type EncodedPacket, type InputVideoTrack } from 'mediabunny';
import { openInput } from '../../clip/input';
import { failedCheck } from '../../device/fault';
import { memoryMp4 } from '../../device/memoryFile';
import type { YuvPicture } from '../yuv/picture';
import { readBack, type Reading, type Sample } from './readBack';
import { signatureOf } from './signature';

/** No frame may start this near the end. */
const END_MARGIN_MS = 500;
/** A longer stretch after the last key frame would go unchecked, so the last frame is made one. */
const MOST_UNSEEN_MS = 2500;
/** The last frame ends at least this near the export's end. */
export const LENGTH_TOLERANCE_MS = 20;
/** The first and the last of these are sampled, so that a frame which leans on others is seen too. */
export const FIRST_FRAMES = 4;
/** A shorter export is soon over, and waits for the check of its file. */
const EARLY_CHECK_FROM_MS = 10_000;

/** Takes signatures of a few pictures on their way to the encoder, and holds what comes out against them. */
export class PictureCheck {
  samples: Sample[] = [];
  private marksMs: number[];
  private closingMs = Infinity;
  private frames = 0;
  private first: { packets: EncodedPacket[]; metadata?: EncodedVideoChunkMetadata } | null;

  constructor(
    private readonly size: Size,
    durationMs: number,
    private readonly reading: Reading,
    keyIntervalMs = 2000,
  ) {
    // The first picture in each interval is a key frame, which is quick to read back.
    const keyBefore = (ms: number): number => keyIntervalMs * Math.floor(ms / keyIntervalMs);
    const lastKeyMs = keyBefore(durationMs - END_MARGIN_MS);
    this.marksMs = [keyBefore(durationMs / 2)];
    if (durationMs - lastKeyMs > MOST_UNSEEN_MS) this.closingMs = durationMs - LENGTH_TOLERANCE_MS;
    else this.marksMs.push(lastKeyMs);
    this.first = durationMs >= EARLY_CHECK_FROM_MS ? { packets: [] } : null;
  }

  /**
   * Call it with every picture. True for a last one that has to be a key frame. Rejects as soon as a long export's first
   * frames have come out wrong.
   */
  async see(picture: YuvPicture, atMs: number, endMs: number = atMs): Promise<boolean> {
    const closes = endMs >= this.closingMs;
    if (closes) this.closingMs = Infinity;
    const ahead = closes ? [] : this.marksMs.filter((mark) => mark > atMs);
    if (++this.frames === 1 || this.frames === FIRST_FRAMES || closes || ahead.length < this.marksMs.length) {
      this.samples.push({ atMs, signature: signatureOf(picture, this.size) });
    }
    this.marksMs = ahead;
    if (this.first?.packets.length === FIRST_FRAMES) await this.verifyFirst(this.first);
    return closes;
  }

  /** Call it with every packet. */
  hear(packet: EncodedPacket, metadata?: EncodedVideoChunkMetadata): void {
    if (!this.first || this.first.packets.length === FIRST_FRAMES) return;
    this.first.packets.push(packet);
    this.first.metadata ??= metadata;
  }

  async verify(track: InputVideoTrack, samples: Sample[] = this.samples): Promise<void> {
    const { size, reading } = this;
    if (!(await track.canDecode())) return;
    const fault = await readBack(track, samples, size, reading);
    // The encoder is not to blame for a fault in one way of reading.
    const other: Reading = { ...reading, pixels: reading.pixels === 'planes' ? 'canvas' : 'planes' };
    if (fault && (await readBack(track, samples, size, other))) throw failedCheck('encoder', fault);
  }

  private async verifyFirst({ packets, metadata }: NonNullable<PictureCheck['first']>): Promise<void> {
    this.first = null;
    const source = new EncodedVideoPacketSource('avc');
    const file = await memoryMp4(async (output) => {
      output.addVideoTrack(source);
      await output.start();
      for (const packet of packets) await source.add(packet, metadata);
      await output.finalize();
    });
    using input = openInput(file);
    const held = this.samples.filter(({ atMs }) =>
      packets.some(({ timestamp }) => Math.abs(timestamp * 1000 - atMs) < 0.1),
    );
    await this.verify((await input.getPrimaryVideoTrack())!, held);
    this.samples = this.samples.filter((sample) => !held.includes(sample));
  }
}
