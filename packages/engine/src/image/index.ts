import {
  EMPTY_EDIT,
  framedSize,
  jobCapture,
  planImage,
  shrinkToFit,
  type EditSpec,
  type ImageInfo,
  type Notice,
  type RenderJob,
  type Size,
  type SourceFile,
} from '@video-stamp/model';
import type { FrameRequest, Picture } from '../api';
import type { Context, Io, ReadableFile } from '../context';
import { LARGEST_CANVAS, type Context2d } from '../draw/canvas';
import { backdropsOf } from '../draw/mark';
import { prepareOverlays, type Overlays } from '../draw/overlays';
import { toPicture } from '../draw/picture';
import { exifBlock } from '../metadata/exifBlock';
import { withBlur } from './blur';
import { decodeFramed } from './framed';
import { openPhoto, type Photo } from './photo';
import { saveScene, writerFor } from './save';
import { drawScene, type Scene } from './strips';

export const inspectImage = async (source: SourceFile, file: ReadableFile): Promise<ImageInfo> =>
  (await openPhoto(source, file)).info;

type Look = { size: Size; edit: EditSpec; keepsTransparency: boolean; overlays?: Overlays };

/**
 * The one place where a photo is drawn, for previews and exports, whole or tile by tile. Unless `keepsTransparency`,
 * what shows through it is white.
 */
async function photoScene(
  photo: Photo,
  { size, edit, keepsTransparency, overlays }: Look,
  io: Io,
): Promise<Scene & Disposable> {
  const blurs = await backdropsOf(edit, size, io);
  const decoded = await decodeFramed(photo, edit, size, io);
  const { mayBeTransparent } = photo.info;
  function paintPlain(context: Context2d): void {
    if (mayBeTransparent && !keepsTransparency) {
      context.fillStyle = '#ffffff';
      context.fillRect(0, 0, size.width, size.height);
    }
    decoded.paint(context);
  }
  const paintBlurred = blurs.reduce((paint, blur) => withBlur(paint, size, blur), paintPlain);
  return {
    size,
    hasAlpha: mayBeTransparent && keepsTransparency,
    paint(context) {
      paintBlurred(context);
      overlays?.paint(context);
    },
    [Symbol.dispose]: decoded[Symbol.dispose],
  };
}

export async function imageFrame(
  { uri, within, edit = EMPTY_EDIT }: FrameRequest,
  file: ReadableFile,
  context: Context,
): Promise<Picture> {
  const photo = await openPhoto({ uri, name: '' }, file);
  context.signal.throwIfAborted();
  const size = shrinkToFit(shrinkToFit(framedSize(photo.info, edit), within), LARGEST_CANVAS);
  using scene = await photoScene(photo, { size, edit, keepsTransparency: true }, context.io);
  return await toPicture(drawScene(scene).canvas, scene.hasAlpha ? 'image/png' : 'image/jpeg');
}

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
  const overlays = await prepareOverlays(job, capture, size, context);
  context.signal.throwIfAborted();
  context.onProgress(0.1);

  using scene = await photoScene(photo, { size, edit: job.edit, keepsTransparency, overlays }, context.io);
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
