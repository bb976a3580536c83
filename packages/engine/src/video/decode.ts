import { ProblemError, type SourceMs, type Span } from '@video-stamp/model';
import type { VideoSample } from 'mediabunny';
import { asDamage } from '../clip/input';
import { toSourceMs, type Clip } from '../clip/openClip';
import { endOf, SLIVER_S } from '../clip/timeline';
import { DeviceFault } from '../device/fault';
import { watchEach } from '../device/watchdog';
import { sampleSinkOf } from './sampleSink';

/** A decoded picture and when it is shown. The sample is closed when the next one is asked for. */
export type Decoded = Span & { sample: VideoSample };

type Started = { sample: VideoSample; start: SourceMs };

// A decoder that gives up quietly must not leave a frozen picture under a running clock.
const MAX_MISSING_MS = 500;

async function* startedSamples({ video }: Clip, span: Span, inSoftware: boolean): AsyncGenerator<Started> {
  const sink = sampleSinkOf(video.track, inSoftware);
  const wanted = Math.min(span.start / 1000, endOf(video) - 3 * SLIVER_S);
  try {
    for (const { from, to, at } of video.segments) {
      if (at + to - from <= wanted + SLIVER_S) continue;
      const first = from + Math.max(0, wanted - at) + SLIVER_S;
      const last = Math.min(to, from + span.end / 1000 - at) - SLIVER_S;
      if (last <= first) continue;
      for await (const sample of watchEach('decoder', sink.samples(first, last))) {
        yield { sample, start: toSourceMs(at + Math.max(0, sample.timestamp - from)) };
      }
    }
  } catch (error) {
    // A hardware decoder that is busy or too small fails just as it does on a damaged file.
    if (error instanceof DOMException && !inSoftware)
      throw new DeviceFault('decoder', 'damaged-file', asDamage(error).problem.values);
    throw asDamage(error);
  }
}

/** The clip's pictures within a span, each lasting until the next, with no gap at either end. */
export async function* decodeClip(clip: Clip, span: Span, inSoftware = false): AsyncGenerator<Decoded> {
  let held: Started | undefined;
  let reached = 0;
  try {
    for await (const { sample, start } of startedSamples(clip, span, inSoftware)) {
      reached = start + sample.duration * 1000;
      const before = held;
      using shown = before?.sample;
      held = { sample, start: before ? (Math.max(start, before.start) as SourceMs) : span.start };
      if (before && shown && start > before.start) {
        yield { sample: shown, start: before.start, end: start };
      }
    }
    if (!held || reached < Math.min(span.end, endOf(clip.video) * 1000) - MAX_MISSING_MS)
      throw new ProblemError('damaged-file');
    yield { ...held, end: span.end };
  } finally {
    held?.sample.close();
  }
}
