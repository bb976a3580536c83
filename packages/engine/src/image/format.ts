import type { Size } from '@video-stamp/model';
import type { Bytes } from '../context';

/** A photo file that has been looked through but not decoded. Its size is as stored, before any orientation. */
export type StoredImage = {
  codec: string;
  size: Size;
  mayBeTransparent: boolean;
  /** The picture as stored, scaled to `size`. Rejects with `damaged-file` rather than give part of it. */
  decode(size: Size): Promise<ImageBitmap>;
};

/** Throws `damaged-file` if the file is cut short. */
export type ImageReader = (bytes: Bytes) => StoredImage;

export type ImageWriter = {
  keepsTransparency: boolean;
  /** What the canvas encoded, with this EXIF in place of any of the platform's. */
  withExif(encoded: Bytes, exif: Bytes): Bytes;
  /** The size that the start of a file states, or null if the file is not of this format. */
  sizeIn(head: Bytes): Size | null;
};
