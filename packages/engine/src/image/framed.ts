import { framedRect, turnBack, turnMatrix, turnSize, type Framing, type Size } from '@video-stamp/model';
import type { Io } from '../context';
import { decodePhoto, type Photo, type Scaling } from './photo';
import type { Scene } from './strips';

/** The photo turned and cropped, at `size`. Its pixels land on pixels, and are scaled only once. */
export async function framedScene(
  photo: Photo,
  framing: Framing,
  size: Size,
  io: Io,
  scaling: Scaling,
): Promise<Scene & Disposable> {
  const kept = framedRect(photo.info, framing);
  const whole = turnSize(photo.info, framing.rotation);
  const [across, down] = [size.width / kept.width, size.height / kept.height];
  const turned = { width: Math.round(whole.width * across), height: Math.round(whole.height * down) };
  const x = Math.min(Math.round(kept.x * across), turned.width - size.width);
  const y = Math.min(Math.round(kept.y * down), turned.height - size.height);
  const upright = turnSize(turned, turnBack(framing.rotation));
  const decoded = await decodePhoto(photo, upright, io, scaling);
  return {
    ...decoded,
    size,
    hasAlpha: photo.info.mayBeTransparent,
    paint(context) {
      context.save();
      context.translate(-x, -y);
      context.transform(...turnMatrix(upright, framing.rotation, turned));
      decoded.paint(context);
      context.restore();
    },
  };
}
