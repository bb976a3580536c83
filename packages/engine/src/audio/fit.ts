import { framesIn, silence, sliceBlock, type Block, type Blocks, type SoundFormat } from './block';

/** Exactly `frames` of sound: cut if there is more, and ending in silence if there is less. */
export async function* fit(blocks: Blocks, frames: number, format: SoundFormat): AsyncGenerator<Block> {
  let left = frames;
  for await (const block of blocks) {
    const part = sliceBlock(block, 0, left);
    if (framesIn(part) > 0) yield part;
    left -= framesIn(part);
    if (left === 0) return;
  }
  yield* silence(left, format);
}

/** Falls to silence over the `frames` before the frame `end`. */
export async function* fadeOut(blocks: Blocks, end: number, frames: number): AsyncGenerator<Block> {
  let left = end;
  for await (const block of blocks) {
    const gain = (i: number): number => Math.max(0, Math.min(1, (left - i - 1) / frames));
    yield left - framesIn(block) > frames ? block : block.map((channel) => channel.map((value, i) => value * gain(i)));
    left -= framesIn(block);
  }
}
