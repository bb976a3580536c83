import {
  appMarkOn,
  deviceZone,
  keptCorner,
  place,
  planStamps,
  stampLines,
  type MarkLayer,
  type Notice,
  type Point,
  type RenderJob,
  type Size,
  type SourceMs,
  type StampClock,
  type StampSubject,
  type TimestampLayer,
} from '@video-stamp/model';
import type { Context } from '../context';
import type { Context2d } from './canvas';
import type { Drawing } from './drawing';
import { drawMark } from './mark';
import { loadStampFonts, stampSprite } from './stampSprite';

export type Overlays = {
  notices: Notice[];
  /** Bottom first. An overlay gives the same object for as long as it looks the same. */
  drawingsAt(at: SourceMs): Drawing[];
  nextTickAfter(at: SourceMs): SourceMs;
  paint(context: Context2d, at?: SourceMs): void;
};

/** Marks that were drawn already for a frame of the same size. */
export type MarkCache = Map<MarkLayer, Drawing>;

function drawStamp(text: string, lines: string[], layer: TimestampLayer, frame: Size, kept?: Point): Drawing {
  let canvas: OffscreenCanvas | undefined;
  const { size, box, bleed, draw } = stampSprite({ text, lines, anchor: layer.anchor, style: layer.style, frame });
  const corner = place(layer, box, frame, kept);
  const [x, y] = [Math.round(corner.x) - bleed, Math.round(corner.y) - bleed];
  return {
    bounds: { x, y, ...size },
    paint(context) {
      context.save();
      context.globalAlpha = layer.opacity;
      context.drawImage((canvas ??= draw()), x, y);
      context.restore();
    },
  };
}

function stampOverlay(
  layer: TimestampLayer,
  clock: StampClock,
  lines: string[],
  frame: Size,
  kept?: Point,
): (at: SourceMs) => Drawing {
  let last: { text: string; drawing: Drawing } | undefined;
  return (at) => {
    const text = clock.textAt(at);
    if (last?.text !== text) last = { text, drawing: drawStamp(text, lines, layer, frame, kept) };
    return last.drawing;
  };
}

export async function prepareOverlays(
  job: RenderJob,
  { capture, location }: Pick<StampSubject, 'capture' | 'location'>,
  frame: Size,
  { io }: Context,
  { firstShown, marks = new Map() }: { firstShown?: SourceMs; marks?: MarkCache } = {},
): Promise<Overlays> {
  const { clocks, notices } = planStamps(job, capture, deviceZone, firstShown);
  const overlays: ((at: SourceMs) => Drawing)[] = [];
  const kept = keptCorner(job.edit, frame);
  const subject = { name: job.sources[0].name, capture, location, counter: job.counter };
  for (const layer of job.edit.overlays) {
    if (layer.kind === 'timestamp') {
      const lines = stampLines(layer.style, subject, job.language);
      await loadStampFonts(layer.style, lines, io);
      overlays.push(stampOverlay(layer, clocks.get(layer)!, lines, frame, kept));
    } else {
      const mark = marks.get(layer) ?? (await drawMark(layer, frame, io, kept));
      marks.set(layer, mark);
      overlays.push(() => mark);
    }
  }
  if (job.edit.appMark) {
    const mark = await drawMark(appMarkOn(frame), frame, io);
    overlays.push(() => mark);
  }
  const drawingsAt = (at: SourceMs): Drawing[] => overlays.map((overlay) => overlay(at));
  return {
    notices,
    drawingsAt,
    nextTickAfter: (at) => Math.min(...[...clocks.values()].map((clock) => clock.nextTickAfter(at))) as SourceMs,
    paint: (context, at = 0 as SourceMs) => drawingsAt(at).forEach((drawing) => drawing.paint(context)),
  };
}
