import {
  areaOf,
  captureAt,
  captureNote,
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
import type { Frame, Gif, ListedFrame } from './format';
import { framer } from './framer';
import { insetPlayer, insetSize } from './inset';
import { moverFor, type Mover } from './mover';
import { describeGif, openGif } from './open';
import { pacer } from './pacer';
import type { GifPicture } from './picture';
import { apart, NOWHERE, ONE_PIXEL, union, wholeOf } from './raster';
import { readFrames } from './read';
import { framePainter } from './scene';
import { Screen } from './Screen';
import { stamper } from './stamper';
import { isPlain, surveyor } from './surveyor';
import { writeGif } from './write';

/** `clocks` has the time that each kept frame shows, and `capture` is that of the first. */
type Export = {
  job: RenderJob;
  file: ReadableFile;
  plan: GifPlan;
  overlays: Overlays;
  clocks: SourceMs[];
  capture: CaptureTime | null;
  mover: Mover;
};

async function filtersFor({ job, plan: { size }, mover }: Export, io: Io): Promise<Filter[]> {
  const blurs = await blursOf(job.edit, size, io);
  return [
    ...(areaOf(size) < areaOf(mover.size) ? [scaler(size)] : []),
    ...(blurs.length > 0 ? [blurrer(size, blurs)] : []),
  ];
}

/** Each of the frames with its number among them. */
async function* paced(frames: ListedFrame[], file: ReadableFile, context: Context): AsyncGenerator<[Frame, number]> {
  const pause = pacer(context.signal);
  let index = 0;
  for await (const frame of readFrames(file, frames)) {
    context.onProgress(index / frames.length);
    yield [frame, index++];
    await pause();
  }
}

async function* picturesOf(gif: Gif, work: Export, filters: Filter[], context: Context): AsyncGenerator<GifPicture> {
  const { file, plan, overlays, clocks, mover } = work;
  const { start, end } = plan.frames;
  const screen = new Screen(gif.size);
  const [frame, stamp] = [framer(screen, mover), stamper(wholeOf(plan.size))];
  for await (const [source, index] of paced(gif.frames.slice(0, end), file, context)) {
    const step = screen.step(source);
    if (index < start) continue;
    const framed = frame(index === start ? { ...step, changed: wholeOf(gif.size) } : step);
    const filtered = filters.reduce((picture, filter) => filter(picture), framed);
    yield stamp(filtered, overlays.drawingsAt(clocks[index - start]!));
  }
}

/** The pictures of the `areas` alone. They end at a frame that shows this to be too little. */
async function* insetsOf(
  frames: ListedFrame[],
  areas: Rect[],
  work: Export,
  context: Context,
): AsyncGenerator<GifPicture> {
  const [survey, play] = [surveyor(work.mover, areas), insetPlayer(areas)];
  for await (const [frame, index] of paced(frames, work.file, context)) {
    const surveyed = survey(frame);
    if (!surveyed) return;
    yield play(surveyed, work.overlays.drawingsAt(work.clocks[index]!));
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
  const { job, plan, capture, mover } = work;
  const { io, signal } = context;
  const frames = gif.frames.slice(plan.frames.start, plan.frames.end);
  const made = { ...gif, size: plan.size, frames, note: capture ? captureNote(capture) : undefined };
  const filters = await filtersFor(work, io);
  const files = { sourceUri: job.sources[0].uri, uri: job.output.uri, io };
  const allHold = (areas: Rect[]): boolean => frames.every((frame) => isPlain(frame, gif.size, mover, areas));
  const areas = filters.length === 0 && allHold([]) && (await coveredAreas(work, signal));
  const bytes =
    areas && allHold(areas) && (await writeGif(made, insetSize(areas), insetsOf(frames, areas, work, context), files));
  return bytes || (await writeGif(made, plan.size, picturesOf(gif, work, filters, context), files))!;
}

async function saveFirstFrame(gif: Gif, work: Export, context: Context): Promise<number> {
  const { job, plan, overlays, clocks, capture } = work;
  const { keepsTransparency } = writerFor(job.output);
  const { size, jpegQuality } = planImage(gif.size, job.export, job.edit);
  const screen = new Screen(gif.size);
  const pause = pacer(context.signal);
  for await (const frame of readFrames(work.file, gif.frames.slice(0, plan.frames.start + 1))) {
    screen.step(frame);
    await pause();
  }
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
  const gif = await openGif(job.sources[0], file);
  const info = describeGif(gif, job.sources[0], file.size);
  const plan = planGif(info, job.export, job.edit);
  const start = frameStart(info.delaysMs, plan.frames.start);
  const capture = jobCapture(job, info.capture, Date.now());
  const overlays = await prepareOverlays(job, { capture }, plan.size, context, { firstShown: start });
  const clocks = gifClocks(info.delaysMs, plan.frames);
  const save = job.output.format === 'gif' ? saveAnimation : saveFirstFrame;
  const mover = moverFor(gif.size, job.edit);
  const work = { job, file, plan, overlays, clocks, capture: captureAt(capture, start), mover };
  const bytes = await save(gif, work, context);
  context.onProgress(1);
  return { bytes, notices: overlays.notices };
}
