import { emptyBlock, framesIn, sliceBlock, type Block, type SoundFormat } from './block';

const ZERO_CROSSINGS = 16;
const PHASES = 1024;
/** How much of the band that both rates share is kept. The filter needs the rest to fall off. */
const PASSBAND = 0.92;

/** A Blackman-windowed sinc of `2 * reach` taps, for each position between two frames. */
function makeKernels(reach: number, cutoff: number): Float32Array[] {
  return Array.from({ length: PHASES + 1 }, (_, phase) => {
    const taps = Float32Array.from({ length: 2 * reach }, (_, tap) => {
      const x = Math.PI * (tap - reach + 1 - phase / PHASES);
      const window = 0.42 + 0.5 * Math.cos(x / reach) + 0.08 * Math.cos((2 * x) / reach);
      return x === 0 ? cutoff : (window * Math.sin(cutoff * x)) / x;
    });
    const total = taps.reduce((sum, tap) => sum + tap);
    return taps.map((tap) => tap / total);
  });
}

/** Changes a stream's sample rate without delaying it. Its speed can vary as it goes, to follow a drifting clock. */
export class Resampler {
  private readonly step: number;
  private readonly reach: number;
  private kernels: Float32Array[] | undefined;
  private held: Block;
  /** Where in `held` the next frame is taken. */
  private position: number;

  constructor(
    readonly inputRate: number,
    { sampleRate, numberOfChannels }: SoundFormat,
  ) {
    this.step = inputRate / sampleRate;
    this.reach = Math.ceil(ZERO_CROSSINGS * Math.max(1, this.step));
    this.held = emptyBlock(numberOfChannels, this.reach);
    this.position = this.reach;
  }

  /** How many output frames the input so far has yet to give. */
  get owed(): number {
    return (framesIn(this.held) - this.position) / this.step;
  }

  push(block: Block, speed = 1): Block {
    const input = block.map((channel, index) => {
      const joined = new Float32Array(framesIn(this.held) + channel.length);
      joined.set(this.held[index]!);
      joined.set(channel, framesIn(this.held));
      return joined;
    });
    const step = this.step * speed;
    const frames = Math.max(0, Math.ceil((framesIn(input) - this.reach - this.position) / step));
    const output =
      step === 1 && Number.isInteger(this.position)
        ? sliceBlock(input, this.position, this.position + frames)
        : input.map((channel) => this.filter(channel, frames, step));

    const next = this.position + frames * step;
    const spent = Math.floor(next) - this.reach;
    this.held = input.map((channel) => channel.slice(spent));
    this.position = next - spent;
    return output;
  }

  /** Gives what is owed, and starts afresh. */
  flush(): Block {
    const rest = this.push(emptyBlock(this.held.length, this.reach));
    this.held = emptyBlock(this.held.length, this.reach);
    this.position = this.reach;
    return rest;
  }

  private filter(input: Float32Array, frames: number, step: number): Float32Array {
    const kernels = (this.kernels ??= makeKernels(this.reach, PASSBAND / Math.max(1, this.step)));
    const output = new Float32Array(frames);
    for (let frame = 0; frame < frames; frame++) {
      const at = this.position + frame * step;
      const whole = Math.floor(at);
      const kernel = kernels[Math.round((at - whole) * PHASES)]!;
      const first = whole - this.reach + 1;
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) sum += kernel[tap]! * (input[first + tap] ?? 0);
      output[frame] = sum;
    }
    return output;
  }
}
