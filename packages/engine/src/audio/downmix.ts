import { emptyBlock, framesIn, type Block } from './block';

type Gains = [left: number, right: number];

// ITU-R BS.775: the centre and the surrounds go in 3 dB down, and the bass channel is left out.
const DOWN = Math.SQRT1_2;
const [L, R, C, LFE]: [Gains, Gains, Gains, Gains] = [
  [1, 0],
  [0, 1],
  [DOWN, DOWN],
  [0, 0],
];
const [LS, RS, CS]: [Gains, Gains, Gains] = [
  [DOWN, 0],
  [0, DOWN],
  [0.5, 0.5],
];

const LAYOUTS: Record<number, Gains[]> = {
  2: [L, R],
  3: [L, R, C],
  // The third of four is the centre in some layouts and a surround in others. Speech must not end up on one side.
  4: [L, R, C, CS],
  5: [L, R, C, LS, RS],
  6: [L, R, C, LFE, LS, RS],
  7: [L, R, C, LFE, CS, LS, RS],
  8: [L, R, C, LFE, LS, RS, LS, RS],
};

/** Mixes to one or two channels. The gains of each add up to 1, so it cannot clip. */
export function downmix(block: Block, numberOfChannels: number): Block {
  if (block.length === numberOfChannels) return block;
  const layout = LAYOUTS[block.length] ?? block.map(() => C);
  return emptyBlock(numberOfChannels, framesIn(block)).map((mixed, side) => {
    const gains = layout.map((pair) => (numberOfChannels === 1 ? pair[0] + pair[1] : pair[side]!));
    const total = gains.reduce((sum, gain) => sum + gain);
    block.forEach((channel, index) => {
      const gain = gains[index]! / total;
      if (gain > 0) for (let i = 0; i < mixed.length; i++) mixed[i]! += gain * channel[i]!;
    });
    return mixed;
  });
}
