/** A stretch of sound: one array for each channel, all of one length. */
export type Block = Float32Array[];

/** Sound with no gaps and no timestamps: each block follows the last, from time 0. */
export type Blocks = AsyncIterable<Block>;

export type SoundFormat = { sampleRate: number; numberOfChannels: number };

/** What a decoder gives. The channels are in WAV's order: left, right, centre, bass, surrounds. */
export type Pcm = { channels: Block; sampleRate: number };

const SILENT_BLOCK_FRAMES = 4096;

export const framesIn = (block: Block): number => block[0]?.length ?? 0;

export const sliceBlock = (block: Block, start: number, end: number): Block =>
  block.map((channel) => channel.subarray(start, end));

export const emptyBlock = (channels: number, frames: number): Block =>
  Array.from({ length: channels }, () => new Float32Array(frames));

export function* silence(frames: number, { numberOfChannels }: SoundFormat): Generator<Block> {
  for (let left = frames; left > 0; left -= SILENT_BLOCK_FRAMES) {
    yield emptyBlock(numberOfChannels, Math.min(left, SILENT_BLOCK_FRAMES));
  }
}

export function joinBlocks(blocks: Block[], { numberOfChannels }: SoundFormat): Block {
  const joined = emptyBlock(
    numberOfChannels,
    blocks.reduce((sum, block) => sum + framesIn(block), 0),
  );
  let at = 0;
  for (const block of blocks) {
    block.forEach((channel, index) => joined[index]!.set(channel, at));
    at += framesIn(block);
  }
  return joined;
}

export const toFrames = (seconds: number, { sampleRate }: SoundFormat): number => Math.round(seconds * sampleRate);
