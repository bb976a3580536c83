import { turnMatrix, type Rotation, type Size } from '@video-stamp/model';
import type { Context2d } from '../draw/canvas';

/** Paints a stored picture upright, from the origin to `size`. */
export function paintPicture(
  context: Context2d,
  picture: ImageBitmap | VideoFrame,
  rotation: Rotation,
  size: Size,
): void {
  context.save();
  context.transform(...turnMatrix({ width: 1, height: 1 }, rotation, size));
  context.drawImage(picture, 0, 0, 1, 1);
  context.restore();
}
