import type { InputAudioTrack } from 'mediabunny';
import type { Io } from '../context';
import { failedCheck } from '../device/fault';
import { watchEach } from '../device/watchdog';
import { framesIn, toFrames, type Block, type SoundFormat } from './block';
import { decodeSound } from './decode';
import { openDecoder } from './decode/openDecoder';

type Moment = { at: number; level: number };

const WINDOW_S = 0.25;
/** More than any encoder's delay. */
const MARGIN_S = 0.125;
/** About -50 dB: an encoder may round less than this to nothing. */
const AUDIBLE = 0.003;
const LEAST_SHARE = 0.05;
/** Far below any microphone's own noise. */
const DEAD = 1e-7;

/** Finds the loudest moment in each half of a sound, and listens to the export there. */
export class SoundCheck {
  private readonly loudest: Moment[] = [0, 1].map(() => ({ at: 0, level: 0 }));
  /** For each channel: three stages that take the treble out, and the constant part. */
  private readonly filters: Float64Array[];
  private heard = 0;
  private energy = 0;

  constructor(
    private readonly frames: number,
    private readonly format: SoundFormat,
  ) {
    this.filters = Array.from({ length: format.numberOfChannels }, () => new Float64Array(4));
  }

  /** Call it with every block. */
  hear(block: Block): void {
    const window = toFrames(WINDOW_S, this.format);
    for (let from = 0; from < framesIn(block);) {
      const start = this.heard - (this.heard % window);
      const count = Math.min(framesIn(block) - from, start + window - this.heard);
      block.forEach((channel, i) => (this.energy += midEnergy(channel.subarray(from, from + count), this.filters[i]!)));
      from += count;
      this.heard += count;
      const level = Math.sqrt(this.energy / window / block.length);
      const half = start < this.frames / 2 ? 0 : 1;
      if (level > this.loudest[half]!.level) this.loudest[half] = { at: start / this.format.sampleRate, level };
      if (this.heard % window === 0) this.energy = 0;
    }
  }

  get heardNothing(): boolean {
    return this.loudest.every(({ level }) => level < DEAD);
  }

  async verify(track: InputAudioTrack, io: Io): Promise<void> {
    const audible = this.loudest.filter(({ level }) => level >= AUDIBLE);
    const decoder = audible.length > 0 && (await openDecoder(track, io));
    if (!decoder) return;
    await decoder.close?.();
    for (const { at, level } of audible) {
      const segment = { from: Math.max(0, at - MARGIN_S), to: at + WINDOW_S + MARGIN_S, at: 0 };
      const { blocks, format } = await decodeSound({ track, segments: [segment] }, io);
      const found = new SoundCheck(Infinity, format);
      for await (const block of watchEach('sound', blocks)) found.hear(block);
      if (found.loudest[0]!.level < level * LEAST_SHARE) throw failedCheck('sound', `silence at ${at.toFixed(1)} s`);
    }
  }
}

/** Of the band that every encoder keeps. */
function midEnergy(samples: Float32Array, state: Float64Array): number {
  let [a = 0, b = 0, c = 0, constant = 0] = state;
  let energy = 0;
  for (let i = 0; i < samples.length; i++) {
    // The tiny term keeps silence from decaying into denormal numbers, which are slow.
    a += (Math.max(-1, Math.min(1, samples[i]! || 0)) + 1e-20 - a) / 4;
    b += (a - b) / 4;
    c += (b - c) / 4;
    constant += (c - constant) / 64;
    energy += (c - constant) ** 2;
  }
  state.set([a, b, c, constant]);
  return energy;
}
