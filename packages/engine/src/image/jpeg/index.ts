import { ProblemError, type Size } from '@video-stamp/model';
import type { Bytes, ReadableFile } from '../../context';
import { concat } from '../../metadata/bytes';
import type { ImageReader, Reduced } from '../format';
import { platformDecode, scaledTo } from '../platformDecode';
import { completeness } from './completeness';
import { decodeSmall, smallExtent } from './decodeSmall';
import { jpegInPlace } from './inPlace';
import { END_OF_IMAGE, frameOf, MARKER, segmentsOf, START_OF_IMAGE, type Frame, type Segment } from './segments';
import { lumaStep } from './steps';

const DECODABLE_FRAMES: number[] = [MARKER.baselineFrame, MARKER.extendedFrame, MARKER.progressiveFrame];

/** The picture alone, without EXIF, XMP or whatever follows its end. */
function bare(segments: Segment[]): Bytes[] {
  const kept = segments.filter(({ marker }) => marker !== MARKER.app1 && marker !== MARKER.end);
  return [START_OF_IMAGE, ...kept.map(({ whole }) => whole), END_OF_IMAGE];
}

/** Far more than the metadata of any photo within the size limit is split into. */
const MAX_SEGMENTS = 20_000;

/** The segments that make the picture. A sequential one is over once each component has had its scan. */
function pictureIn(bytes: Bytes, frame: Frame): { segments: Segment[]; isClosed: boolean } {
  const segments: Segment[] = [];
  let unscanned = frame.marker === MARKER.progressiveFrame ? Infinity : frame.components.length;
  for (const segment of segmentsOf(bytes)) {
    if (segment.marker === MARKER.end) return { segments, isClosed: true };
    if (unscanned <= 0) break;
    if (segments.push(segment) > MAX_SEGMENTS) throw new ProblemError('damaged-file');
    if (segment.marker === MARKER.scan) unscanned -= segment.body[0] ?? 0;
  }
  return { segments, isClosed: false };
}

/** The browser needs this thread for a moment to pass a file to its decoder's. Then the two can work side by side. */
const HANDOVER_MS = 15;

/** Counts the picture's blocks while it is decoded. */
async function ifWhole<Image extends ImageBitmap | null>(
  frame: Frame,
  segments: Segment[],
  decoding: Promise<Image>,
): Promise<Image> {
  const [image, verdict] = await Promise.all([
    decoding,
    new Promise((resolve) => setTimeout(resolve, HANDOVER_MS)).then(() => completeness(frame, segments)),
  ]);
  if (verdict !== 'broken') return image;
  image?.close();
  throw new ProblemError('damaged-file');
}

async function decodeScaled(parts: Bytes[], whole: Size, size: Size): Promise<ImageBitmap> {
  const extent = smallExtent(whole, size);
  const small = extent && (await decodeSmall(parts, extent));
  if (!small) return platformDecode(parts, 'image/jpeg', size);
  return createImageBitmap(small, scaledTo(size)).finally(() => small.close());
}

async function decodeReduced(frame: Frame, segments: Segment[], least: Size, most: Size): Promise<Reduced | null> {
  const extent = smallExtent(frame.size, least);
  if (!extent || extent.width > most.width || extent.height > most.height) return null;
  const image = await ifWhole(frame, segments, decodeSmall(bare(segments), extent));
  return image && { image, extent };
}

/** A JPEG without its coded picture, which is enough to describe it. Null unless `head` holds all that comes before. */
export function outlineIn(head: Bytes): Bytes | null {
  for (const { marker, coded } of segmentsOf(head)) {
    if (marker === MARKER.scan) return concat(head.subarray(0, coded.byteOffset - head.byteOffset), END_OF_IMAGE);
  }
  return null;
}

/** Holds the metadata of nearly every camera's file. */
const HEAD_BYTES = 256 * 1024;

/** The outline of a large JPEG. Null unless it ends as a whole one does. */
export async function jpegOutline(file: ReadableFile): Promise<Bytes | null> {
  if (file.size < 2 * HEAD_BYTES) return null;
  const [head, tail] = await Promise.all([
    file.read(0, HEAD_BYTES),
    file.read(file.size - END_OF_IMAGE.length, file.size),
  ]);
  return END_OF_IMAGE.every((byte, i) => tail[i] === byte) ? outlineIn(head) : null;
}

export const readJpeg: ImageReader = (bytes) => {
  const frame = frameOf(segmentsOf(bytes));
  if (!frame) throw new ProblemError('damaged-file');
  if (!DECODABLE_FRAMES.includes(frame.marker) || frame.precision !== 8)
    throw new ProblemError('unsupported-format', { format: 'Lossless, arithmetic or 12-bit JPEG' });
  const { segments, isClosed } = pictureIn(bytes, frame);
  // A picture can be whole and lack only its end marker, so its blocks decide.
  if (!isClosed && completeness(frame, segments) !== 'whole') throw new ProblemError('damaged-file');
  return {
    codec: 'jpeg',
    size: frame.size,
    mayBeTransparent: false,
    codedBytes: segments.reduce((sum, { coded }) => sum + coded.length, 0),
    lumaStep: lumaStep(frame, segments),
    decode: (size) => ifWhole(frame, segments, decodeScaled(bare(segments), frame.size, size)),
    decodeReduced: (least, most) => decodeReduced(frame, segments, least, most),
    inPlace: (orientation) => jpegInPlace(frame, segments, orientation),
  };
};
