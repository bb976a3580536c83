import { framesIn, joinBlocks, sliceBlock, toFrames, type Block, type Blocks, type SoundFormat } from './block';
import { CROSSFADE_S, seam } from './seam';

/** A lap up to this long is kept in memory, which takes up to 24 MB. A longer one is decoded each time. */
const KEPT_S = 30;
const BLOCK_FRAMES = 16384;

/** `blocks` can be read again and again, and hold `frames`. Up to `padding` at either end may be an encoder's. */
export type Lap = { blocks: Blocks; frames: number; padding: number };

/** Gives the part of a block that lies between two frames of the lap. */
type Cutter = (from: number, to: number) => Block[];

async function* cutters(blocks: Blocks): AsyncGenerator<Cutter> {
  let next = 0;
  for await (const block of blocks) {
    const at = next;
    next += framesIn(block);
    yield (from, to) => {
      const part = sliceBlock(block, Math.max(0, from - at), Math.max(0, to - at));
      return framesIn(part) > 0 ? [part] : [];
    };
  }
}

function* repeat(parts: Block[], format: SoundFormat): Generator<Block> {
  let cycle = joinBlocks(parts, format);
  while (framesIn(cycle) < BLOCK_FRAMES) cycle = joinBlocks([cycle, cycle], format);
  for (;;) for (let at = 0; at < framesIn(cycle); at += BLOCK_FRAMES) yield sliceBlock(cycle, at, at + BLOCK_FRAMES);
}

/** The lap over and over, without end. */
export async function* loop({ blocks, frames, padding }: Lap, format: SoundFormat): AsyncGenerator<Block> {
  if (frames === 0) return;
  const edge = Math.min(2 * padding + toFrames(CROSSFADE_S, format), Math.floor(frames / 2));
  const isKept = frames <= toFrames(KEPT_S, format);
  const [start, middle, end]: [Block[], Block[], Block[]] = [[], [], []];
  for await (const cut of cutters(blocks)) {
    start.push(...cut(0, edge));
    if (isKept) middle.push(...cut(edge, frames - edge));
    end.push(...cut(frames - edge, frames));
    yield* cut(0, frames - edge);
  }

  const joint = seam(joinBlocks(end, format), joinBlocks(start, format), padding, format);
  if (isKept) return yield* repeat([joint, ...middle], format);
  for (;;) {
    yield joint;
    for await (const cut of cutters(blocks)) yield* cut(edge, frames - edge);
  }
}
