import { framesIn, joinBlocks, sliceBlock, toFrames, type Block, type SoundFormat } from './block';

export const CROSSFADE_S = 0.005;
/** An encoder's padding is not quite silent: the sound beside it rings into it. */
const QUIET = 0.1;
/** A bend this small cannot be heard, whatever is around it. */
const LEAST_CLICK = 0.001;

const largest = (values: Float32Array): number => values.reduce((most, value) => Math.max(most, Math.abs(value)), 0);

/** How many frames at the block's start are padding. A longer quiet than `most` is part of the recording. */
function paddingAtStart(block: Block, most: number): number {
  const level = QUIET * Math.max(...block.map(largest));
  const quiet = block[0]!.findIndex((_, i) => block.some((channel) => Math.abs(channel[i]!) > level));
  return quiet > 0 && quiet <= most ? quiet : 0;
}

const reversed = (block: Block): Block => block.map((channel) => channel.slice().reverse());

/** Whether the wave bends much more sharply near the frame `at` than in the rest of `reach` around it. */
function clicksAt(block: Block, at: number, reach: number): boolean {
  return block.some((channel) => {
    const sharpest = (from: number, to: number): number =>
      largest(
        channel.slice(from, to - 2).map((value, i) => value - 2 * channel[from + i + 1]! + channel[from + i + 2]!),
      );
    const near = Math.floor(reach / 2);
    const usual = Math.max(sharpest(at - reach, at - near), sharpest(at + near, at + reach));
    return sharpest(at - near, at + near) > 2 * usual + LEAST_CLICK;
  });
}

/**
 * A sound's end followed by its start, without up to `padding` frames of an encoder's silence on either side.
 * They overlap only if they would click, so a sound that was made to loop keeps its beat.
 */
export function seam(end: Block, start: Block, padding: number, format: SoundFormat): Block {
  const before = sliceBlock(end, 0, framesIn(end) - paddingAtStart(reversed(end), padding));
  const after = sliceBlock(start, paddingAtStart(start, padding), Infinity);
  const at = framesIn(before);
  const overlap = Math.min(toFrames(CROSSFADE_S, format), at, framesIn(after));
  const abutted = joinBlocks([before, after], format);
  if (overlap < 8 || !clicksAt(abutted, at, overlap)) return abutted;

  const crossed = sliceBlock(before, at - overlap, at).map((channel, side) =>
    channel.map((value, i) => value + (after[side]![i]! - value) * Math.sin(((i / overlap) * Math.PI) / 2) ** 2),
  );
  return joinBlocks([sliceBlock(before, 0, at - overlap), crossed, sliceBlock(after, overlap, Infinity)], format);
}
