import {
  jobCapture,
  planImage,
  type ImageInfo,
  type Notice,
  type RenderJob,
  type SourceFile,
} from '@video-stamp/model';
import type { Context, ReadableFile } from '../context';
import { prepareOverlays } from '../draw/overlays';
import { exifBlock } from '../metadata/exifBlock';
import { framedScene } from './framed';
import { openPhoto } from './photo';
import { saveScene, writerFor } from './save';
import { editedScene, onGround } from './scene';

export const inspectImage = async (source: SourceFile, file: ReadableFile): Promise<ImageInfo> =>
  (await openPhoto(source, file)).info;

export async function renderImage(
  job: RenderJob,
  file: ReadableFile,
  context: Context,
): Promise<{ bytes: number; notices: Notice[] }> {
  const { keepsTransparency } = writerFor(job.output);
  const [source] = job.sources;
  const photo = await openPhoto(source, file);
  const capture = jobCapture(job, photo.info.capture, Date.now());
  const { size, jpegQuality } = planImage(photo.info, job.export, job.edit);
  const overlays = await prepareOverlays(job, { capture, location: photo.info.location }, size, context);
  context.signal.throwIfAborted();
  context.onProgress(0.1);

  using framed = await framedScene(photo, job.edit, size, context.io);
  const grounded = framed.hasAlpha && !keepsTransparency ? onGround(framed, '#ffffff') : framed;
  const scene = await editedScene(grounded, job.edit, context.io, overlays);
  context.signal.throwIfAborted();
  context.onProgress(0.4);

  const location = job.export.keepLocation ? photo.metadata.location : null;
  const exif = exifBlock({ ...photo.metadata, capture, location }, size);
  const onProgress = (fraction: number): void => context.onProgress(0.4 + 0.55 * fraction);
  const bytes = await saveScene(scene, job.output, { exif, jpegQuality }, { ...context, onProgress });
  context.onProgress(1);
  const animation: Notice[] = photo.stored.isAnimated ? [{ code: 'first-frame-only' }] : [];
  return { bytes, notices: [...overlays.notices, ...animation] };
}
