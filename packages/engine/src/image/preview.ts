import {
  EMPTY_EDIT,
  framedSize,
  shrinkToFit,
  sizeOfAspect,
  type EditSpec,
  type Size,
  type SlideLook,
} from '@video-stamp/model';
import type { FrameRequest, Picture } from '../api';
import type { Context, Io, ReadableFile } from '../context';
import { LARGEST_CANVAS } from '../draw/canvas';
import { toPicture } from '../draw/picture';
import { slideScene } from '../slideshow/slideScene';
import { framedScene } from './framed';
import { openPhoto } from './photo';
import { editedScene } from './scene';
import { drawScene, type Scene } from './strips';

/** Enough for the stage, a copy to compare with, and thumbnails. */
const MOST_KEPT = 4;
const IDLE_MS = 60_000;

/** Screen-sized copies, the last used last. A slider then costs no decoding. */
const kept = new Map<string, Promise<Scene>>();
let idleTimer: ReturnType<typeof setTimeout> | undefined;

type Wanted = Pick<EditSpec, 'rotation' | 'crop'> & { uri: string; within: Size; slide?: SlideLook };

async function screenCopy({ uri, within, slide, ...framing }: Wanted, file: ReadableFile, io: Io): Promise<Scene> {
  const photo = await openPhoto({ uri, name: '' }, file);
  const size = shrinkToFit(
    shrinkToFit(slide ? sizeOfAspect(slide.aspect) : framedSize(photo.info, framing), within),
    LARGEST_CANVAS,
  );
  using scene = await (slide ? slideScene(photo, slide, size, io) : framedScene(photo, framing, size, io));
  const { canvas } = drawScene(scene);
  return { size, hasAlpha: scene.hasAlpha, paint: (context) => context.drawImage(canvas, 0, 0) };
}

function keptCopy(wanted: Wanted, file: ReadableFile, io: Io): Promise<Scene> {
  const key = JSON.stringify([wanted, file.size]);
  const copy = kept.get(key) ?? screenCopy(wanted, file, io);
  kept.delete(key);
  kept.set(key, copy);
  copy.catch(() => kept.delete(key));
  if (kept.size > MOST_KEPT) kept.delete(kept.keys().next().value!);
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => kept.clear(), IDLE_MS);
  return copy;
}

export async function imageFrame(
  { uri, within, slide, edit = EMPTY_EDIT }: FrameRequest,
  file: ReadableFile,
  { io, signal }: Context,
): Promise<Picture> {
  const wanted = { uri, within, slide, rotation: edit.rotation, crop: edit.crop };
  const isShared = kept.has(JSON.stringify([wanted, file.size]));
  // The call that began a copy may have been cancelled since, which ends its loan of the file.
  const copy = await keptCopy(wanted, file, io).catch((error: unknown) =>
    isShared ? keptCopy(wanted, file, io) : Promise.reject(error as Error),
  );
  signal.throwIfAborted();
  const scene = await editedScene(copy, edit, io);
  return toPicture(drawScene(scene).canvas, scene.hasAlpha ? 'image/png' : 'image/jpeg');
}
