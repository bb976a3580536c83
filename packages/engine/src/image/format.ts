import type { Size } from '@video-stamp/model';
import type { Bytes, Context, Io } from '../context';
import type { Drawing } from '../draw/drawing';

/** A way to export a JPEG without decoding it: only the blocks under overlays change. */
export type InPlace = {
  /** How much of the file is the picture. */
  bytes: number;
  isSrgb: boolean;
  /** Whether its blocks, rounded to a lower quality, make as small a file as a new encoding would. */
  canCoarsen: boolean;
  /** Starts to look through the blocks, which goes on while the overlays are drawn. Without a quality they are kept. */
  start(io: Io, jpegQuality?: number): Promise<Rewriting>;
};

export type Rewriting = Disposable & {
  /** The upright file, piece by piece. Null if the photo has to be decoded after all, which also tells if it is damaged. */
  overlaid(drawings: Drawing[], exif: Bytes, context: Context): Promise<AsyncIterable<Bytes> | null>;
};

/** A small copy of a picture, which fills `extent` of it. That may end inside the last pixel. */
export type Reduced = { image: ImageBitmap; extent: Size };

/** A photo file that has been looked through but not decoded. Its size is as stored, before EXIF's orientation. */
export type StoredImage = {
  codec: string;
  size: Size;
  mayBeTransparent: boolean;
  bitsPerPixel?: number;
  /** As in `ImageInfo`. */
  codedBytes?: number;
  lumaStep?: number;
  isAnimated?: boolean;
  /** The format has turns and mirrors of its own, which `size` and `decode` follow. EXIF only repeats them. */
  isUpright?: boolean;
  /** The picture as stored, scaled to `size`. Rejects with `damaged-file` rather than give part of it. */
  decode(size: Size, io: Io): Promise<ImageBitmap>;
  /** The picture at a size between these two, if the decoder can give that without scaling. */
  decodeReduced?(least: Size, most: Size): Promise<Reduced | null>;
  inPlace?(orientation: number): InPlace | null;
};

/** Throws `damaged-file` if the file is cut short. */
export type ImageReader = (bytes: Bytes) => StoredImage | Promise<StoredImage>;

/** `jpegQuality` runs from 0 to 1. */
export type Encoding = { size: Size; exif: Bytes; jpegQuality: number; hasAlpha: boolean };

/** Whole rows of a picture, as RGB or, with `hasAlpha`, as RGBA. */
export type Strip = { rows: number; samples: Bytes };

export type ImageWriter = {
  keepsTransparency: boolean;
  /** What the canvas encoded, with this EXIF in place of any of the platform's. */
  withExif(encoded: Bytes, exif: Bytes): Bytes;
  /** The file, piece by piece. All strips but the last have the same number of rows, a multiple of 16. */
  encodeStrips(strips: AsyncIterable<Strip>, encoding: Encoding, io: Io): AsyncIterable<Bytes>;
  /** The size that the start of a file states, or null if the file is not of this format. */
  sizeIn(head: Bytes): Size | null;
};
