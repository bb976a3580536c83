import type { Rect } from '@video-stamp/model';
import type { Coded } from './codes';
import type { Frame } from './format';
import type { Raster } from './raster';
import type { StandIns } from './standIns';

/** The part of a frame that lies outside a picture, and is never made into pixels. */
export type Surround = {
  /** Roughly, the whole frame's pixels that use each index. */
  counts: Int32Array;
  /** The whole frame's data in pieces, with these indices in the picture and any stand-ins around it. */
  encode(indices: Uint8Array, colours: number, standIns?: StandIns): Uint8Array[];
};

/**
 * The source's frame where it lands in the export. It `isIntact` if its data still gives these indices, and
 * `coded` is that data if it gives them in this order.
 */
export type Origin = {
  frame: Frame;
  rect: Rect;
  indices: Uint8Array;
  isIntact: boolean;
  coded?: Coded;
  surround?: Surround;
};

/** One frame of the export, whole unless its origin has a surround. `changed` holds all that differs from the one before. */
export type GifPicture = { raster: Raster; changed: Rect; origin?: Origin };
