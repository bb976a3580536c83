import type { Rect } from '@video-stamp/model';
import type { Frame } from './format';
import type { Decoded } from './lzw';
import type { Raster } from './raster';

/** The source's frame where it lands in the export. `intact` is its data, if that still gives these indices. */
export type Origin = { frame: Frame; rect: Rect; indices: Uint8Array; intact?: Decoded };

/** One whole frame of the export. `changed` holds all that differs from the one before. */
export type GifPicture = { raster: Raster; changed: Rect; origin?: Origin };
