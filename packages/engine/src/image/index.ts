import {
  jobCapture,
  keepsJpegSteps,
  keepsPhotoPixels,
  planImage,
  type Notice,
  type RenderJob,
  type SourceMs,
} from '@video-stamp/model';
import type { Context, ReadableFile } from '../context';
import { prepareOverlays } from '../draw/overlays';
import { exifBlock } from '../metadata/exifBlock';
import { framedScene } from './framed';
import { prepareRewriter } from './jpeg/inPlace/RewriterThread';
import { asShown } from './lastShown';
import { earlyFacts, openPhoto } from './photo';
import { savePieces, saveScene, writerFor } from './save';
import { editedScene, onGround } from './scene';

export { inspectPhoto as inspectImage } from './photo';

export async function renderImage(
  job: RenderJob,
  stored: ReadableFile,
  context: Context,
): Promise<{ bytes: number; notices: Notice[] }> {
  const { keepsTransparency } = writerFor(job.output);
  const [source] = job.sources;
  const file = asShown(source.uri, stored);
  const opening = openPhoto(source, file);
  // A failure is heard when its turn comes. Until then fonts and marks are loaded, while the picture is on its way.
  opening.catch(() => undefined);
  const { info, metadata: tagged, inPlace } = (await earlyFacts(source, file)) ?? (await opening);
  const capture = jobCapture(job, info.capture, Date.now());
  const { size, jpegQuality } = planImage(info, job.export, job.edit);
  const coarser = keepsJpegSteps(info, job.export.quality) ? undefined : jpegQuality;
  const keepsBlocks =
    job.output.format === 'jpg' &&
    keepsPhotoPixels(info, job.export, job.edit) &&
    inPlace &&
    (coarser === undefined || inPlace.canCoarsen);
  const [overlays] = await Promise.all([
    prepareOverlays(job, { capture, location: info.location }, size, context),
    keepsBlocks && prepareRewriter(context.io),
  ]);
  const photo = await opening;
  using rewriting = keepsBlocks ? await photo.inPlace?.start(context.io, coarser) : undefined;
  const metadata = { ...tagged, capture, location: job.export.keepLocation ? tagged.location : null };
  context.signal.throwIfAborted();
  context.onProgress(0.1);

  const stage = (from: number, to: number): Context => ({
    ...context,
    onProgress: (fraction) => context.onProgress(from + (to - from) * fraction),
  });

  async function saveInPlace(): Promise<number | null> {
    const exif = exifBlock(metadata, size, photo.inPlace?.isSrgb);
    const pieces = await rewriting?.overlaid(overlays.drawingsAt(0 as SourceMs), exif, stage(0.1, 0.95));
    return pieces ? savePieces(pieces, size, job.output, context) : null;
  }

  async function saveDecoded(): Promise<number> {
    using framed = await framedScene(photo, job.edit, size, context.io, 'sharp');
    const grounded = framed.hasAlpha && !keepsTransparency ? onGround(framed, '#ffffff') : framed;
    const scene = await editedScene(grounded, job.edit, context.io, overlays);
    context.signal.throwIfAborted();
    context.onProgress(0.4);
    return await saveScene(scene, job.output, { exif: exifBlock(metadata, size), jpegQuality }, stage(0.4, 0.95));
  }

  const bytes = (await saveInPlace()) ?? (await saveDecoded());
  context.onProgress(1);
  const animation: Notice[] = photo.stored.isAnimated ? [{ code: 'first-frame-only' }] : [];
  return { bytes, notices: [...overlays.notices, ...animation] };
}
