import {
  captureAt,
  jobCapture,
  planStill,
  ProblemError,
  type Notice,
  type RenderJob,
  type SourceMs,
} from '@video-stamp/model';
import type { Clip } from '../clip/openClip';
import type { Context, ReadableFile } from '../context';
import { prepareOverlays } from '../draw/overlays';
import { saveScene } from '../image/save';
import type { Scene } from '../image/strips';
import { exifBlock } from '../metadata/exifBlock';
import type { Reading } from './check/readBack';
import { decodeClip } from './decode';
import { spanAt } from './frameSpan';
import { describeClip } from './inspect';
import { paintPicture } from './paintPicture';
import { pictureEditor } from './pictureEditor';
import { toRgb } from './yuv/toRgb';

/** Saves the frame at the trim's start as a photo, which carries that frame's time. */
export async function renderStill(
  job: RenderJob,
  clip: Clip,
  file: ReadableFile,
  { pixels, softwareDecoder }: Reading,
  context: Context,
): Promise<{ bytes: number; notices: Notice[] }> {
  const { edit } = job;
  const { info, metadata } = await describeClip(clip, job.sources[0], file);
  const { size, jpegQuality } = planStill(info, job.export, edit);
  const span = await spanAt(clip, edit.trimStartMs as SourceMs);
  const capture = jobCapture(job, info.capture, Date.now());
  const overlays = await prepareOverlays(job, { capture, location: info.location }, size, context, {
    firstShown: span.start,
  });
  const editor = await pictureEditor(clip, edit, context.io, pixels);

  for await (const { sample } of decodeClip(clip, { start: span.start, end: clip.durationMs }, softwareDecoder)) {
    const picture = await createImageBitmap(toRgb(await editor.edit(sample)));
    using _ = { [Symbol.dispose]: () => picture.close() };
    const scene: Scene = {
      size,
      hasAlpha: false,
      paint(canvas) {
        paintPicture(canvas, picture, editor.rotation, size);
        overlays.paint(canvas, span.start);
      },
    };
    const location = job.export.keepLocation ? metadata.location : null;
    const exif = exifBlock({ ...metadata, capture: captureAt(capture, span.start), location }, size);
    return { bytes: await saveScene(scene, job.output, { exif, jpegQuality }, context), notices: overlays.notices };
  }
  throw new ProblemError('damaged-file');
}
