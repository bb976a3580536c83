import {
  musicFadeMs,
  planSlideshow,
  ProblemError,
  SLIDE_COUNT,
  type Notice,
  type RenderJob,
  type Slideshow,
} from '@video-stamp/model';
import { fileSound } from '../audio/fileSound';
import type { Context } from '../context';
import { Ladder } from '../device/ladder';
import { videoTags } from '../metadata/video';
import { writeMp4 } from '../video/writeMp4';
import { slidePictures } from './pictures';
import { opens, UnreadableSlide, type Slide } from './slides';

type Result = { bytes: number; notices: Notice[] };

async function write(
  job: RenderJob,
  slideshow: Slideshow,
  slides: readonly Slide[],
  ladder: Ladder,
  context: Context,
): Promise<Result> {
  const plan = planSlideshow({ ...slideshow, durationsMs: slides.map(({ durationMs }) => durationMs) }, job.export);
  const { durationMs } = plan;
  const { musicUri: uri, musicOffsetMs: offsetMs, musicLoop: loops, fadeOut } = slideshow;
  const fadeMs = fadeOut ? musicFadeMs(durationMs) : undefined;
  const pictures = await slidePictures(job, slides, slideshow, plan, ladder, context);
  const sound = uri === undefined ? null : await fileSound({ uri, durationMs, offsetMs, loops, fadeMs }, context.io);
  // A slideshow was shot at no one time or place.
  const tags = videoTags({ capture: null, location: null }, null, job.export);
  return writeMp4({ pictures, sound, tags, durationMs }, job.output.uri, context);
}

/** A photo that cannot be read is left out and named. That changes the length, so the export starts again. */
export async function renderSlideshow(job: RenderJob, slideshow: Slideshow, context: Context): Promise<Result> {
  if (job.output.format !== 'mp4')
    throw new ProblemError('wrong-output-format', { format: job.output.format.toUpperCase() });
  const all = job.sources.map((source, i): Slide => ({ source, durationMs: slideshow.durationsMs[i]! }));
  const leftOut = new Set<Slide>();
  const ladder = new Ladder(job, context);
  for (;;) {
    const slides = all.filter((slide) => !leftOut.has(slide));
    const files = all.filter((slide) => leftOut.has(slide)).map(({ source }) => source.name);
    if (slides.length < SLIDE_COUNT.min) throw new ProblemError('too-few-slides', { files: files.join(', ') });
    try {
      const { bytes, notices } = await ladder.climb(() => write(job, slideshow, slides, ladder, context));
      return { bytes, notices: [...files.map((file) => ({ code: 'slide-left-out', file }) as const), ...notices] };
    } catch (error) {
      if (!(error instanceof UnreadableSlide)) throw error;
      await context.io.remove(job.output.uri);
      // Finding the others now saves starting again for each.
      const unseen = leftOut.size === 0 ? slides.slice(slides.indexOf(error.slide) + 1) : [];
      leftOut.add(error.slide);
      for (const slide of unseen) if (!(await opens(slide, context.io))) leftOut.add(slide);
    }
  }
}
