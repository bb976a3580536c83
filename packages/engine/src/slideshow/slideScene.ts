import { slideRect, type Size, type SlideLook } from '@video-stamp/model';
import type { Io } from '../context';
import { decodePhoto, type Photo, type Scaling } from '../image/photo';
import { onGround } from '../image/scene';
import type { Scene } from '../image/strips';

/** A photo on its letterbox, decoded at the size at which it is shown. */
export async function slideScene(
  photo: Photo,
  { letterboxColor }: SlideLook,
  size: Size,
  io: Io,
  scaling: Scaling,
): Promise<Scene & Disposable> {
  const { x, y, width, height } = slideRect(photo.info, size);
  const decoded = await decodePhoto(photo, { width, height }, io, scaling);
  const placed: Scene = {
    size,
    hasAlpha: true,
    paint(context) {
      context.save();
      context.translate(x, y);
      decoded.paint(context);
      context.restore();
    },
  };
  // Under a see-through letterbox there is black, not the slide before.
  return { ...onGround(onGround(placed, letterboxColor), '#000000'), [Symbol.dispose]: decoded[Symbol.dispose] };
}
