import { valueOfToken } from '../bits';
import type { Block } from './Block';
import { quantise, wave, ZIGZAG } from './dct';

/** For each wave of a block, the waves that it adds to a block whose sample `i` is its sample `from[i]`, if it has one. */
const wavesOf = (from: (number | null)[]): Float64Array =>
  Float64Array.from({ length: 64 }, (_, i) =>
    from.reduce<number>((sum, x, to) => (x === null ? sum : sum + wave(i >> 3, x) * wave(i & 7, to)), 0),
  );

const NONE = [null, null, null, null];

export const HALVES = {
  first: wavesOf([4, 5, 6, 7, ...NONE]),
  second: wavesOf([...NONE, 0, 1, 2, 3]),
  /** Past the picture's edge its last sample goes on. */
  last: wavesOf([4, 5, 6, 7, 7, 7, 7, 7]),
};

/** Makes a block of the end of one block and the start of the next, without going by way of pixels. */
export class Straddle {
  private readonly waves = new Float64Array(64);
  private readonly coefficients = new Int32Array(64);
  /** In the rows of a block, a step along the axis is 2 to this power. */
  private readonly stride: number;

  constructor(axis: 'x' | 'y') {
    this.stride = axis === 'x' ? 0 : 3;
  }

  add({ tokens, used }: Block, dc: number, steps: Uint8Array, half: Float64Array): void {
    this.addWave(0, dc * steps[0]!, half);
    for (let word = 0; word < 2; word++) {
      for (let left = used[word]!; left !== 0; left &= (left - 1) | 0) {
        const i = (word << 5) | (31 ^ Math.clz32(left & (~left + 1)));
        this.addWave(ZIGZAG[i]!, valueOfToken(tokens[i]!) * steps[i]!, half);
      }
    }
  }

  /** Puts what was added into the block, and gives its DC. */
  take(block: Block, steps: Uint8Array): number {
    quantise(this.waves, steps, this.coefficients);
    this.waves.fill(0);
    return block.set(this.coefficients);
  }

  private addWave(place: number, height: number, half: Float64Array): void {
    const { waves, stride } = this;
    const line = place & ~(7 << stride);
    const from = 8 * ((place >> stride) & 7);
    for (let i = 0; i < 8; i++) waves[line + (i << stride)]! += height * half[from + i]!;
  }
}
