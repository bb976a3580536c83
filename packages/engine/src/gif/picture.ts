import type { Rect } from '@video-stamp/model';
import type { Frame } from './format';
import type { Decoded } from './lzw';
import type { Raster } from './raster';

/** The part of a frame that lies outside a picture, and is never made into pixels. */
export type Surround = {
  /** Roughly, the whole frame's pixels that use each index. */
  counts: Int32Array;
  /** The whole frame's data in pieces, with these indices in the picture and any stand-ins around it. */
  encode(indices: Uint8Array, standIns?: Uint8Array): Uint8Array[];
};

/** The source's frame where it lands in the export. `intact` is its data, if that still gives these indices. */
export type Origin = { frame: Frame; rect: Rect; indices: Uint8Array; intact?: Decoded; surround?: Surround };

/** One frame of the export, whole unless its origin has a surround. `changed` holds all that differs from the one before. */
export type GifPicture = { raster: Raster; changed: Rect; origin?: Origin };
