import type { Point } from '@video-stamp/model';
import { fillFromPlanes } from './fromPlanes';
import { planesAt, type YuvPicture } from './picture';

/** Fills `target` with the part of `picture` that starts at an even `corner`. */
export const cropInto = (target: YuvPicture, picture: YuvPicture, corner: Point): void =>
  fillFromPlanes(target, { ...planesAt(picture, corner), samples: picture.data, bits: 8, chroma: [1, 1] });
