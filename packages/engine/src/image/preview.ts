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
import { keepShown } from './lastShown';
import { openPhoto } from './photo';
import { editedScene } from './scene';
import { drawScene, type Scene } from './strips';

/** Enough for the stage, a copy to compare with, and thumbnails. */
const MOST_KEPT = 4;
const IDLE_MS = 60_000;

/** Screen-sized copies, the last used last. A slider then costs no reading and no decoding. */
const kept = new Map<string, Scene>();
let idleTimer: ReturnType<typeof setTimeout> | undefined;

type Wanted = Pick<EditSpec, 'rotation' | 'crop'> & { uri: string; within: Size; slide?: SlideLook };

async function screenCopy({ uri, within, slide, ...framing }: Wanted, file: ReadableFile, io: Io): Promise<Scene> {
  const photo = await openPhoto({ uri, name: '' }, await keepShown(uri, file));
  const size = shrinkToFit(
    shrinkToFit(slide ? sizeOfAspect(slide.aspect) : framedSize(photo.info, framing), within),
    LARGEST_CANVAS,
  );
  using scene = await (slide
    ? slideScene(photo, slide, size, io, 'quick')
    : framedScene(photo, framing, size, io, 'quick'));
  const { canvas } = drawScene(scene);
  return { size, hasAlpha: scene.hasAlpha, paint: (context) => context.drawImage(canvas, 0, 0) };
}

const wantedBy = ({ uri, within, slide, edit = EMPTY_EDIT }: FrameRequest): Wanted => ({
  uri,
  within,
  slide,
  rotation: edit.rotation,
  crop: edit.crop,
});

const keyOf = (request: FrameRequest, { size }: ReadableFile): string => JSON.stringify([wantedBy(request), size]);

async function frameFrom(copy: Scene, key: string, request: FrameRequest, { io, signal }: Context): Promise<Picture> {
  kept.delete(key);
  kept.set(key, copy);
  if (kept.size > MOST_KEPT) kept.delete(kept.keys().next().value!);
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => kept.clear(), IDLE_MS);

  signal.throwIfAborted();
  const scene = await editedScene(copy, request.edit ?? EMPTY_EDIT, io);
  return toPicture(drawScene(scene).canvas, scene.hasAlpha ? 'image/png' : 'image/jpeg');
}

/** The frame, if there is a copy to make it from. */
export function keptFrame(request: FrameRequest, file: ReadableFile, context: Context): Promise<Picture> | undefined {
  const copy = kept.get(keyOf(request, file));
  return copy && frameFrom(copy, keyOf(request, file), request, context);
}

export const imageFrame = async (request: FrameRequest, file: ReadableFile, context: Context): Promise<Picture> =>
  frameFrom(await screenCopy(wantedBy(request), file, context.io), keyOf(request, file), request, context);
