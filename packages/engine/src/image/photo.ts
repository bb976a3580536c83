import { checkPhotoLimits, ProblemError, type ImageInfo, type Size, type SourceFile } from '@video-stamp/model';
import type { Bytes, Io, ReadableFile } from '../context';
import { createCanvas, type Context2d } from '../draw/canvas';
import { readPhotoMetadata, type PhotoMetadata } from '../metadata/photo';
import { BLOCK } from '../probe/cachedFile';
import { formatOf } from '../probe/sniff';
import { decodeSharp } from './decodeSharp';
import type { ImageReader, InPlace, StoredImage } from './format';
import { readHeif } from './heif';
import { jpegOutline, outlineIn, readJpeg } from './jpeg';
import { drawUpright, turnedSize } from './orientation';
import { readPng } from './png';
import { readWebp } from './webp';

/** One for each image format that `sniff` lets through. */
const READERS: Record<string, ImageReader> = {
  jpg: readJpeg,
  png: readPng,
  apng: readPng,
  webp: readWebp,
  heic: readHeif,
  avif: readHeif,
};

export type Photo = { info: ImageInfo; metadata: PhotoMetadata; stored: StoredImage; inPlace?: InPlace | null };

/** What the headers say. */
export type PhotoFacts = Pick<Photo, 'info' | 'metadata'> & { inPlace?: Omit<InPlace, 'start'> | null };

async function readerOf(file: ReadableFile): Promise<ImageReader> {
  checkPhotoLimits({ bytes: file.size });
  const read = READERS[await formatOf(file)];
  if (!read) throw new ProblemError('not-media');
  return read;
}

export async function openPhoto(source: SourceFile, file: ReadableFile): Promise<Photo> {
  const read = await readerOf(file);
  return photoIn(await file.read(0, file.size), read, source, file);
}

/** From the block that telling the format has read. Null if that is too little. The picture may yet be damaged. */
export async function earlyFacts(source: SourceFile, file: ReadableFile): Promise<PhotoFacts | null> {
  const outline = (await readerOf(file)) === readJpeg && file.size > BLOCK && outlineIn(await file.read(0, BLOCK));
  return outline ? photoIn(outline, readJpeg, source, file) : null;
}

export async function inspectPhoto(source: SourceFile, file: ReadableFile): Promise<ImageInfo> {
  const outline = (await readerOf(file)) === readJpeg && (await jpegOutline(file));
  return (await (outline ? photoIn(outline, readJpeg, source, file) : openPhoto(source, file))).info;
}

async function photoIn(bytes: Bytes, read: ImageReader, source: SourceFile, file: ReadableFile): Promise<Photo> {
  const stored = await read(bytes);
  checkPhotoLimits({ pixels: stored.size.width * stored.size.height });
  const tagged = await readPhotoMetadata(source, bytes);
  const metadata = stored.isUpright ? { ...tagged, orientation: 1 } : tagged;
  const inPlace = stored.inPlace?.(metadata.orientation);
  const unread = file.size - bytes.length;
  const info: ImageInfo = {
    kind: 'image',
    ...turnedSize(stored.size, metadata.orientation),
    codec: stored.codec,
    mayBeTransparent: stored.mayBeTransparent,
    bitsPerPixel: stored.bitsPerPixel,
    reusableBytes: inPlace ? inPlace.bytes + unread : undefined,
    codedBytes: stored.codedBytes === undefined ? undefined : stored.codedBytes + unread,
    lumaStep: stored.lumaStep,
    bytes: file.size,
    capture: metadata.capture,
    hasLocation: metadata.location !== null,
    ...(metadata.location && { location: metadata.location }),
  };
  return { info, metadata, stored, inPlace };
}

const WITNESS = { width: 4, height: 4 };

/** A bitmap that got no memory draws as nothing. A black photo, unlike it, leaves opaque pixels. */
function leavesPixels(bitmap: ImageBitmap): boolean {
  const { width, height } = WITNESS;
  const context = createCanvas(WITNESS);
  context.imageSmoothingEnabled = false;
  context.drawImage(bitmap, 0, 0, width, height);
  return context.getImageData(0, 0, width, height).data.some((value) => value > 0);
}

/** A decoded photo. */
export type DecodedPhoto = Disposable & { paint(context: Context2d): void };

/** A preview is wanted quickly, and an export sharp. */
export type Scaling = 'quick' | 'sharp';

export async function decodePhoto(
  { stored, metadata }: Photo,
  upright: Size,
  io: Io,
  scaling: Scaling = 'quick',
): Promise<DecodedPhoto> {
  const size = turnedSize(upright, metadata.orientation);
  const bitmap = await (scaling === 'sharp' ? decodeSharp(stored, size, io) : stored.decode(size, io));
  if (!stored.mayBeTransparent && !leavesPixels(bitmap)) {
    bitmap.close();
    throw new ProblemError('output-check-failed', { detail: 'the photo could not be drawn' });
  }
  return {
    paint: (context) => drawUpright(context, bitmap, metadata.orientation),
    [Symbol.dispose]: () => bitmap.close(),
  };
}
