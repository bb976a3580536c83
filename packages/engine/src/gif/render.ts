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
import type { Context, Io, ReadableFile } from '../context';
import { blursOf } from '../draw/blurs';
import { prepareOverlays, type Overlays } from '../draw/overlays';
import { saveScene, writerFor } from '../image/save';
import type { Scene } from '../image/strips';
import { exifBlock } from '../metadata/exifBlock';
import { blurrer, scaler, type Filter } from './filters';
import type { Gif } from './format';
import { framer } from './framer';
import { insetPlayer, insetSize } from './inset';
import { describeGif, readGif } from './open';
import { pacer } from './pacer';
import type { GifPicture } from './picture';
import { apart, areaOf, NOWHERE, ONE_PIXEL, union, wholeOf } from './raster';
import { framePainter } from './scene';
import { Screen } from './Screen';
import { stamper } from './stamper';
import { Surveyor, type Surveyed } from './Surveyor';
import { writeGif, type GifSource } from './write';

/** `clocks` has the time that each kept frame shows, and `capture` is that of the first. */
type Export = {
  job: RenderJob;
  source: GifSource;
  plan: GifPlan;
  overlays: Overlays;
  clocks: SourceMs[];
  capture: CaptureTime | null;
  /** If every pixel stays where it is. */
  surveyor?: Surveyor;
};

async function filtersFor(gif: Gif, { job, plan: { size } }: Export, io: Io): Promise<Filter[]> {
  const blurs = await blursOf(job.edit, size, io);
  return [
    ...(areaOf(size) < areaOf(framedSize(gif.size, job.edit)) ? [scaler(size)] : []),
    ...(blurs.length > 0 ? [blurrer(size, blurs)] : []),
  ];
}

async function* picturesOf(
  gif: Gif,
  work: Export,
  filters: Filter[],
  { signal, onProgress }: Context,
): AsyncGenerator<GifPicture> {
  const { job, plan, overlays, clocks } = work;
  const { size, frames } = plan;
  const screen = new Screen(gif);
  const [frame, stamp] = [framer(screen, job.edit), stamper(wholeOf(size))];
  for (let index = 0, pause = pacer(signal); index < frames.end; index++, await pause()) {
    onProgress(index / frames.end);
    const step = screen.step();
    if (index < frames.start) continue;
    const framed = frame(index === frames.start ? { ...step, changed: wholeOf(gif.size) } : step);
    const filtered = filters.reduce((picture, filter) => filter(picture), framed);
    yield stamp(filtered, overlays.drawingsAt(clocks[index - frames.start]!));
  }
}

/** The pictures of the `areas` alone. */
async function* insetsOf(
  frames: Surveyed[],
  areas: Rect[],
  work: Export,
  context: Context,
): AsyncGenerator<GifPicture> {
  const play = insetPlayer(areas);
  for (let index = 0, pause = pacer(context.signal); index < frames.length; index++, await pause()) {
    context.onProgress(index / frames.length);
    yield play(frames[index]!, work.overlays.drawingsAt(work.clocks[index]!));
  }
}

/** All that any overlay ever covers. */
async function coveredAreas({ plan, overlays, clocks }: Export, signal: AbortSignal): Promise<Rect[]> {
  const layers: Rect[] = [];
  for (let index = 0, pause = pacer(signal); index < clocks.length; index++, await pause()) {
    overlays.drawingsAt(clocks[index]!).forEach(({ bounds }, layer) => {
      layers[layer] = union(layers[layer] ?? NOWHERE, overlap(bounds, plan.size));
    });
  }
  const areas = apart(layers);
  return areas.length > 0 ? areas : [ONE_PIXEL];
}

async function saveAnimation(gif: Gif, work: Export, context: Context): Promise<number> {
  const { job, plan, capture, surveyor } = work;
  const { io, signal } = context;
  const frames = gif.frames.slice(plan.frames.start, plan.frames.end);
  const made = { ...gif, size: plan.size, frames, note: capture ? captureNote(capture) : undefined };
  const filters = await filtersFor(gif, work, io);
  const files = { source: work.source, uri: job.output.uri, io };
  const areas = surveyor && filters.length === 0 ? await coveredAreas(work, signal) : null;
  const surveyed = areas && (await surveyor!.finish(made, areas, signal));
  if (!surveyed) return writeGif(made, plan.size, picturesOf(gif, work, filters, context), files);
  return writeGif(made, insetSize(areas), insetsOf(surveyed, areas, work, context), files);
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
  const surveyor = job.output.format === 'gif' && rotation === 0 && !crop ? new Surveyor() : undefined;
  const gif = await readGif(file, frames ? undefined : (soFar) => surveyor?.advance(soFar));
  const info = describeGif(gif, job.sources[0], file.size);
  const plan = planGif(info, job.export, job.edit);
  const start = frameStart(info.delaysMs, plan.frames.start);
  const capture = jobCapture(job, info.capture, Date.now());
  const overlays = await prepareOverlays(job, { capture }, plan.size, context, { firstShown: start });
  const clocks = gifClocks(info.delaysMs, plan.frames);
  const save = job.output.format === 'gif' ? saveAnimation : saveFirstFrame;
  const source = { uri: job.sources[0].uri, bytes: gif.bytes };
  const work = { job, source, plan, overlays, clocks, capture: captureAt(capture, start), surveyor };
  const bytes = await save(gif, work, context);
  context.onProgress(1);
  return { bytes, notices: overlays.notices };
}
