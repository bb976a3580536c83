import { cropOf } from '../geometry/cropping';
import { framedRect, framedSize, type Framing } from '../geometry/framing';
import { turnSize } from '../geometry/orientation';
import type { Size } from '../geometry/shapes';
import type { MediaInfo } from '../media';
import { VIDEO_LIMITS } from '../videoLimits';

/** The pixels in which a crop of this media is cut, and its shortest side. */
export const cropLimits = ({ kind }: MediaInfo): { block: number; least: number } =>
  kind === 'video' ? { block: 2, least: VIDEO_LIMITS.least } : { block: 1, least: 1 };

/** The size of the picture that an edit's overlays lie on. */
export const frameOf = (info: MediaInfo, framing: Framing): Size =>
  framing.crop ? framedSize(info, framing, cropLimits(info).block) : turnSize(info, framing.rotation);

/** A framing with its crop on the very pixels that the export cuts. */
export function exactFraming(info: MediaInfo, framing: Framing): Framing {
  const { rotation, crop } = framing;
  return {
    rotation,
    crop: crop && cropOf(framedRect(info, framing, cropLimits(info).block), turnSize(info, rotation)),
  };
}
