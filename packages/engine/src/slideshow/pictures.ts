import {
  EMPTY_EDIT,
  jobCapture,
  slideFrames,
  slideOverlays,
  type Notice,
  type OutputMs,
  type RenderJob,
  type SlideLook,
  type SlideshowPlan,
} from '@video-stamp/model';
import type { Context } from '../context';
import type { Ladder } from '../device/ladder';
import { createCanvas } from '../draw/canvas';
import { prepareOverlays, type MarkCache } from '../draw/overlays';
import { editedScene } from '../image/scene';
import { PictureCheck } from '../video/check/PictureCheck';
import type { Pictures } from '../video/writeMp4';
import { BT709 } from '../video/yuv/colour';
import { fillFromRgb } from '../video/yuv/fromRgb';
import { blankPicture, type YuvPicture } from '../video/yuv/picture';
import { decodeSlides, type Slide } from './slides';
import { StillEncoder } from './StillEncoder';

/** Makes `to` one level brighter than `from`, whose luma stops well short of 255. */
function lift(from: YuvPicture, to: YuvPicture): void {
  to.data.set(from.data);
  const luma = new Int32Array(to.data.buffer, to.data.byteOffset, (to.width * to.height) / 4);
  for (let i = 0; i < luma.length; i++) luma[i]! += 0x01010101;
}

/** Draws each slide once, with its own time, and encodes it as a key frame and a few repeats. */
export async function slidePictures(
  job: RenderJob,
  slides: readonly Slide[],
  look: SlideLook,
  plan: SlideshowPlan,
  ladder: Ladder,
  context: Context,
): Promise<Pictures> {
  const settings = await ladder.encoderSettings(plan, 0);
  const { size } = settings;
  const check = new PictureCheck(size, plan.durationMs, ladder.reading);
  const encoder = new StillEncoder(settings, check);
  const notices: Notice[] = size.width < plan.size.width ? [{ code: 'scaled-to-encoder', values: size }] : [];
  const canvas = createCanvas(size, { alpha: false });
  const blank = (): YuvPicture => blankPicture({ ...size, format: 'I420', colour: BT709 });
  const [picture, lifted] = [blank(), blank()];
  const marks: MarkCache = new Map();

  async function* write(): AsyncGenerator<OutputMs> {
    using _ = encoder;
    let startMs = 0;
    let number = 0;
    for await (const { source, durationMs, scene, info } of decodeSlides(slides, look, size, context.io)) {
      const own: RenderJob = { ...job, sources: [source], counter: { number: ++number, total: slides.length } };
      const capture = jobCapture(own, info.capture, Date.now());
      const shown = slideOverlays(job.edit, capture);
      const edit = { ...EMPTY_EDIT, overlays: shown, appMark: job.edit.appMark };
      const overlays = await prepareOverlays({ ...own, edit }, { capture, location: info.location }, size, context, {
        marks,
      });
      const about =
        shown.length < job.edit.overlays.length ? [{ code: 'slide-has-no-time' } as const] : overlays.notices;
      notices.push(...about.map((notice) => ({ ...notice, file: source.name })));

      (await editedScene(scene, edit, context.io, overlays)).paint(canvas);
      fillFromRgb(picture, canvas.getImageData(0, 0, size.width, size.height).data);
      if (plan.refines) lift(picture, lifted);
      for (const frame of slideFrames(startMs, durationMs, plan.refines))
        yield* encoder.add(frame.isLifted ? lifted : picture, frame, frame.start === startMs);
      startMs += durationMs;
    }
    yield* encoder.finish();
  }
  return { source: encoder.source, size, rotation: 0, writing: write(), notices, check };
}
