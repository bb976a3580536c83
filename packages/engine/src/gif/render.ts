import {
  captureAt,
  captureNote,
  framedSize,
  frameStart,
  gifClocks,
  jobCapture,
  overlap,
  planGif,
  planImage,
  type CaptureTime,
  type GifPlan,
  type Notice,
  type Rect,
  type RenderJob,
  type SourceMs,
} from '@video-stamp/model';
import type { Context, ReadableFile } from '../context';
import { blursOf } from '../draw/blurs';
import type { Blur } from '../draw/drawing';
import { prepareOverlays, type Overlays } from '../draw/overlays';
import { saveScene, writerFor } from '../image/save';
import type { Scene } from '../image/strips';
import { exifBlock } from '../metadata/exifBlock';
import { blurrer, scaler } from './filters';
import type { Gif } from './format';
import { framer } from './framer';
import { insetPlayer, surveyAhead, surveyForInset, type Surveyed } from './inset';
import { describeGif, readGif } from './open';
import { pacer } from './pacer';
import type { GifPicture } from './picture';
import { areaOf, NOWHERE, ONE_PIXEL, union, wholeOf } from './raster';
import { framePainter } from './scene';
import { Screen } from './Screen';
import { stamper } from './stamper';
import { writeGif, type GifSource } from './write';

/** `clocks` has the time that each kept frame shows, and `capture` is that of the first. */
type Export = {
  job: RenderJob;
  source: GifSource;
  plan: GifPlan;
  overlays: Overlays;
  clocks: SourceMs[];
  capture: CaptureTime | null;
};

async function* picturesOf(
  gif: Gif,
  work: Export,
  blurs: Blur[],
  { signal, onProgress }: Context,
): AsyncGenerator<GifPicture> {
  const { job, plan, overlays, clocks } = work;
  const { size, frames } = plan;
  const screen = new Screen(gif);
  const [frame, stamp] = [framer(screen, job.edit), stamper(wholeOf(size))];
  const filters = [
    ...(areaOf(size) < areaOf(framedSize(gif.size, job.edit)) ? [scaler(size)] : []),
    ...(blurs.length > 0 ? [blurrer(size, blurs)] : []),
  ];
  for (let index = 0, pause = pacer(signal); index < frames.end; index++, await pause()) {
    onProgress(index / frames.end);
    const step = screen.step();
    if (index < frames.start) continue;
    const framed = frame(index === frames.start ? { ...step, changed: wholeOf(gif.size) } : step);
    const filtered = filters.reduce((picture, filter) => filter(picture), framed);
    yield stamp(filtered, overlays.drawingsAt(clocks[index - frames.start]!));
  }
}

/** The pictures of `area` alone. */
async function* insetsOf(frames: Surveyed[], area: Rect, work: Export, context: Context): AsyncGenerator<GifPicture> {
  const [play, stamp] = [insetPlayer(area), stamper(area)];
  for (let index = 0, pause = pacer(context.signal); index < frames.length; index++, await pause()) {
    context.onProgress(index / frames.length);
    yield stamp(play(frames[index]!), work.overlays.drawingsAt(work.clocks[index]!));
  }
}

/** All that any overlay ever covers. */
async function coveredArea({ plan, overlays, clocks }: Export, signal: AbortSignal): Promise<Rect> {
  let area = NOWHERE;
  for (let index = 0, pause = pacer(signal); index < clocks.length; index++, await pause())
    area = union(area, ...overlays.drawingsAt(clocks[index]!).map(({ bounds }) => overlap(bounds, plan.size)));
  return areaOf(area) > 0 ? area : ONE_PIXEL;
}

async function saveAnimation(gif: Gif, work: Export, context: Context): Promise<number> {
  const { job, plan, capture } = work;
  const { io, signal } = context;
  const frames = gif.frames.slice(plan.frames.start, plan.frames.end);
  const made = { ...gif, size: plan.size, frames, note: capture ? captureNote(capture) : undefined };
  const blurs = await blursOf(job.edit, plan.size, io);
  const isOnlyStamped = job.edit.rotation === 0 && areaOf(plan.size) === areaOf(gif.size) && blurs.length === 0;
  const files = { source: work.source, uri: job.output.uri, io };
  const surveyed = isOnlyStamped ? await surveyForInset(made, signal) : null;
  if (!surveyed) return writeGif(made, plan.size, picturesOf(gif, work, blurs, context), files);
  const area = await coveredArea(work, signal);
  return writeGif(made, area, insetsOf(surveyed, area, work, context), files);
}

async function saveFirstFrame(gif: Gif, work: Export, context: Context): Promise<number> {
  const { job, plan, overlays, clocks, capture } = work;
  const { keepsTransparency } = writerFor(job.output);
  const { size, jpegQuality } = planImage(gif.size, job.export, job.edit);
  const screen = new Screen(gif);
  for (const pause = pacer(context.signal); screen.index < plan.frames.start; await pause()) screen.step();
  using painter = await framePainter(screen.raster, job.edit, size, context.io);
  const scene: Scene = {
    size,
    hasAlpha: keepsTransparency,
    paint(canvas) {
      canvas.fillStyle = '#ffffff';
      if (!keepsTransparency) canvas.fillRect(0, 0, size.width, size.height);
      painter.paint(canvas);
      overlays.paint(canvas, clocks[0]);
    },
  };
  const exif = exifBlock({ capture, location: null }, size);
  return await saveScene(scene, job.output, { exif, jpegQuality }, context);
}

export async function renderGif(
  job: RenderJob,
  file: ReadableFile,
  context: Context,
): Promise<{ bytes: number; notices: Notice[] }> {
  const { rotation, crop, frames } = job.edit;
  const keepsAll = job.output.format === 'gif' && rotation === 0 && !crop && !frames;
  const gif = await readGif(file, keepsAll ? surveyAhead : undefined);
  const info = describeGif(gif, job.sources[0], file.size);
  const plan = planGif(info, job.export, job.edit);
  const start = frameStart(info.delaysMs, plan.frames.start);
  const capture = jobCapture(job, info.capture, Date.now());
  const overlays = await prepareOverlays(job, { capture }, plan.size, context, { firstShown: start });
  const clocks = gifClocks(info.delaysMs, plan.frames);
  const save = job.output.format === 'gif' ? saveAnimation : saveFirstFrame;
  const source = { uri: job.sources[0].uri, bytes: gif.bytes };
  const bytes = await save(gif, { job, source, plan, overlays, clocks, capture: captureAt(capture, start) }, context);
  context.onProgress(1);
  return { bytes, notices: overlays.notices };
}
