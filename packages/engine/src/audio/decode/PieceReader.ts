import { ProblemError } from '@video-stamp/model';
import { EncodedPacketSink, type EncodedPacket, type InputAudioTrack } from 'mediabunny';
import { asDamage } from '../../clip/input';
import type { Piece } from '../align';
import type { Pcm } from '../block';
import type { RunDecoder } from './decoder';

/** Short, so that the sound is read from the part of the file that the picture has just brought into the cache. */
const RUN = { seconds: 2, packets: 1000 };
/** HE-AAC repeats its settings about twice a second. The other codecs settle much sooner. */
const WARM_UP = { seconds: 0.75, packets: 100 };
/** With more damaged packets than this, and than good ones, the sound is not worth patching. */
const MAX_DAMAGED = 100;

const isPlayable = ({ sampleRate }: Pcm): boolean => sampleRate >= 1000 && sampleRate <= 768_000;

/** Decodes a track in short runs. One that fails is halved until the damaged packets are found. */
export class PieceReader {
  damaged = 0;
  private good = 0;
  private warmUp: EncodedPacket[] = [];

  constructor(
    private readonly track: InputAudioTrack,
    private readonly decoder: RunDecoder,
    private readonly formatName: string,
  ) {}

  /** The pieces that cover these timestamps, and a few on either side. */
  async *read(from: number, to: number): AsyncGenerator<Piece> {
    const sink = new EncodedPacketSink(this.track);
    let run: EncodedPacket[] = [];
    this.warmUp = [];
    try {
      for await (const packet of sink.packets((await sink.getPacket(from - WARM_UP.seconds)) ?? undefined)) {
        run.push(packet);
        if (packet.timestamp >= to) break;
        if (packet.timestamp - run[0]!.timestamp < RUN.seconds && run.length < RUN.packets) continue;
        // A decoder that resamples frays the end of a run, so the last packet is kept for the next.
        yield* (await this.decode(run)).slice(0, -1);
        if (this.warmUp.at(-1) === packet) this.warmUp.pop();
        run = [packet];
      }
      if (run.length > 0) yield* await this.decode(run);
    } catch (error) {
      throw asDamage(error);
    }
    if (this.damaged > 0 && this.good === 0) this.giveUp();
  }

  private async decode(run: EncodedPacket[]): Promise<Piece[]> {
    const warmUp = this.decoder.needsNoWarmUp ? [] : this.warmUp;
    const decoded = await this.decoder.decode([...warmUp, ...run]).catch((error: unknown) => {
      if (error instanceof ProblemError) throw error;
    });
    if (decoded?.every(isPlayable)) {
      this.good += run.length;
      const since = run.at(-1)!.timestamp - WARM_UP.seconds;
      this.warmUp = [...warmUp, ...run]
        .slice(-WARM_UP.packets)
        .filter(({ timestamp }, i, all) => timestamp >= since || i >= all.length - 3);
      return run.map(({ timestamp }, i) => ({ timestamp, pcm: decoded[warmUp.length + i]! }));
    }
    if (run.length > 1) {
      const half = Math.ceil(run.length / 2);
      return [...(await this.decode(run.slice(0, half))), ...(await this.decode(run.slice(half)))];
    }
    if (++this.damaged > Math.max(MAX_DAMAGED, this.good)) this.giveUp();
    return [{ timestamp: run[0]!.timestamp, pcm: null }];
  }

  private giveUp(): never {
    throw new ProblemError('sound-undecodable', { format: this.formatName });
  }
}
