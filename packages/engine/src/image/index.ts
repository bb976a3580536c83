import {
  planImage,
  shrinkToFit,
  type ImageInfo,
  type Notice,
  type RenderJob,
  type Size,
  type SourceFile,
} from '@video-stamp/model';
import type { FrameRequest, Picture } from '../api';
import type { Context, ReadableFile } from '../context';
import { createCanvas, type Context2d } from '../draw/canvas';
import { prepareOverlays } from '../draw/overlays';
import { toPicture } from '../draw/picture';
import { exifBlock } from '../metadata/exifBlock';
import { decodePhoto, openPhoto, type Photo } from './photo';
import { saveCanvas, writerFor } from './save';

export const inspectImage = async (source: SourceFile, file: ReadableFile): Promise<ImageInfo> =>
  (await openPhoto(source, file)).info;

/** The upright photo on a new canvas. Unless `keepsTransparency`, what shows through it is white. */
async function drawPhoto(photo: Photo, size: Size, keepsTransparency: boolean): Promise<Context2d> {
  using decoded = await decodePhoto(photo, size);
  const { mayBeTransparent } = photo.info;
  const context = createCanvas(size, { alpha: mayBeTransparent && keepsTransparency });
  if (mayBeTransparent && !keepsTransparency) {
    context.fillStyle = '#ffffff';
    context.fillRect(0, 0, size.width, size.height);
  }
  decoded.paint(context);
  return context;
}

export async function imageFrame(
  { uri, within }: FrameRequest,
  file: ReadableFile,
  context: Context,
): Promise<Picture> {
  const photo = await openPhoto({ uri, name: '' }, file);
  const { info } = photo;
  context.signal.throwIfAborted();
  const { canvas } = await drawPhoto(photo, shrinkToFit(info, within), true);
  return toPicture(canvas, info.mayBeTransparent ? 'image/png' : 'image/jpeg');
}

export async function renderImage(
  job: RenderJob,
  file: ReadableFile,
  context: Context,
): Promise<{ bytes: number; notices: Notice[] }> {
  const { keepsTransparency } = writerFor(job.output);
  const [source] = job.sources;
  const photo = await openPhoto(source, file);
  const capture = source.capture === undefined ? photo.info.capture : source.capture;
  const { size, jpegQuality } = planImage(photo.info, job.export);
  const overlays = await prepareOverlays(job, capture, size, context);
  context.signal.throwIfAborted();
  context.onProgress(0.1);

  const drawing = await drawPhoto(photo, size, keepsTransparency);
  overlays.paint(drawing);
  context.signal.throwIfAborted();
  context.onProgress(0.5);

  const location = job.export.keepLocation ? photo.metadata.location : null;
  const exif = exifBlock({ ...photo.metadata, capture, location }, size);
  const bytes = await saveCanvas(drawing.canvas, job.output, { exif, jpegQuality }, context);
  // Frees the pixels now: in a batch, the next photo would otherwise be decoded before they are collected.
  drawing.canvas.width = 0;
  context.onProgress(1);
  return { bytes, notices: overlays.notices };
}
