import { framesIn, silence, sliceBlock, type Block, type Pcm, type SoundFormat } from './block';
import { downmix } from './downmix';
import { Resampler } from './Resampler';

/** A packet's sound and its timestamp in seconds. A damaged packet has no sound. */
export type Piece = { timestamp: number; pcm: Pcm | null };

/** Further from its timestamp than this, a piece follows a gap or an overlap. Nearer, the clock wobbles or drifts. */
const JUMP_S = 0.03;
/** Matroska rounds timestamps to the millisecond, which is no drift. */
const SLACK_S = 0.002;
const SMOOTHING_S = 0.25;
const CATCH_UP_S = 2;
/** A twelfth of a semitone. */
const MAX_BEND = 0.005;

function speedFor(early: number): number {
  const excess = Math.max(0, Math.abs(early) - SLACK_S);
  return 1 - Math.sign(early) * Math.min(MAX_BEND, excess / CATCH_UP_S);
}

/**
 * Exactly `frames` of sound from the timestamp `from`, with each piece where its timestamp puts it. Gaps become
 * silence, overlaps are dropped, and drift is taken up by playing a hair faster or slower.
 */
export async function* align(
  pieces: AsyncIterable<Piece> | Iterable<Piece>,
  { from, frames }: { from: number; frames: number },
  format: SoundFormat,
): AsyncGenerator<Block> {
  let resampler: Resampler | undefined;
  let [written, next, early, broken] = [0, 0, 0, false];

  function* put(block: Block): Generator<Block> {
    const start = next;
    next += framesIn(block);
    const [first, last] = [Math.max(start, written), Math.min(next, frames)];
    if (last <= first) return;
    yield* silence(first - written, format);
    yield sliceBlock(block, first - start, last - start);
    written = last;
  }

  for await (const { timestamp, pcm } of pieces) {
    broken ||= !pcm;
    if (!pcm || framesIn(pcm.channels) === 0) continue;
    const due = (timestamp - from) * format.sampleRate;
    const error = (due - next - (resampler?.owed ?? 0)) / format.sampleRate;
    if (broken || resampler?.inputRate !== pcm.sampleRate || Math.abs(error) > JUMP_S) {
      if (resampler) yield* put(resampler.flush());
      if (resampler?.inputRate !== pcm.sampleRate) resampler = new Resampler(pcm.sampleRate, format);
      [next, early, broken] = [Math.round(due), 0, false];
    } else {
      early += (error - early) * Math.min(1, framesIn(pcm.channels) / pcm.sampleRate / SMOOTHING_S);
    }
    yield* put(resampler.push(downmix(pcm.channels, format.numberOfChannels), speedFor(early)));
  }
  if (resampler) yield* put(resampler.flush());
  yield* silence(frames - written, format);
}
