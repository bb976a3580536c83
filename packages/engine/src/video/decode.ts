import { ProblemError, type SourceMs, type Span } from '@video-stamp/model';
import type { VideoSample } from 'mediabunny';
import { asDamage } from '../clip/input';
import { toSourceMs, type Clip } from '../clip/openClip';
import { endOf } from '../clip/timeline';
import { sampleSinkOf } from './sampleSink';

/** A decoded picture and when it is shown. The sample is closed when the next one is asked for. */
export type Decoded = Span & { sample: VideoSample };

type Started = { sample: VideoSample; start: SourceMs };

// An edit's ends are rounded to the movie's coarse clock, which can let in a sliver of a frame that was cut away.
const SLIVER_S = 0.002;

// A decoder that gives up quietly must not leave a frozen picture under a running clock.
const MAX_MISSING_MS = 500;

async function* startedSamples({ video }: Clip, fromMs: SourceMs): AsyncGenerator<Started> {
  const sink = sampleSinkOf(video.track);
  const wanted = Math.min(fromMs / 1000, endOf(video) - 2 * SLIVER_S);
  try {
    for (const { from, to, at } of video.segments) {
      if (at + to - from <= wanted) continue;
      const first = from + Math.max(SLIVER_S, wanted - at + 1e-6);
      for await (const sample of sink.samples(first, to - SLIVER_S)) {
        yield { sample, start: toSourceMs(at + Math.max(0, sample.timestamp - from)) };
      }
    }
  } catch (error) {
    throw asDamage(error);
  }
}

/** The clip's pictures from `fromMs` to its end, each lasting until the next, with no gap at either end. */
export async function* decodeClip(clip: Clip, fromMs: SourceMs): AsyncGenerator<Decoded> {
  let held: Started | undefined;
  let reached = 0;
  try {
    for await (const { sample, start } of startedSamples(clip, fromMs)) {
      reached = start + sample.duration * 1000;
      const before = held;
      using shown = before?.sample;
      held = { sample, start: before ? (Math.max(start, before.start) as SourceMs) : fromMs };
      if (before && shown && start > before.start) {
        yield { sample: shown, start: before.start, end: start };
      }
    }
    if (!held || reached < endOf(clip.video) * 1000 - MAX_MISSING_MS) throw new ProblemError('damaged-file');
    yield { ...held, end: clip.durationMs };
  } finally {
    held?.sample.close();
  }
}
