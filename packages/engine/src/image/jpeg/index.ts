import { ProblemError, type Size } from '@video-stamp/model';
import type { Bytes, ReadableFile } from '../../context';
import { concat } from '../../metadata/bytes';
import type { ImageReader } from '../format';
import { platformDecode } from '../platformDecode';
import { completeness } from './completeness';
import { decodeSmall } from './decodeSmall';
import { jpegInPlace } from './inPlace';
import { END_OF_IMAGE, frameOf, MARKER, segmentsOf, START_OF_IMAGE, type Frame, type Segment } from './segments';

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

async function decodeWhole(frame: Frame, segments: Segment[], size: Size): Promise<ImageBitmap> {
  const parts = bare(segments);
  const [bitmap, verdict] = await Promise.all([
    decodeSmall(parts, frame.size, size).then((small) => small ?? platformDecode(parts, 'image/jpeg', size)),
    new Promise((resolve) => setTimeout(resolve, HANDOVER_MS)).then(() => completeness(frame, segments)),
  ]);
  if (verdict !== 'broken') return bitmap;
  bitmap.close();
  throw new ProblemError('damaged-file');
}

/** Holds the metadata of nearly every camera's file. */
const HEAD_BYTES = 256 * 1024;

/** A large JPEG without its coded picture, which is enough to describe it. Null unless it ends as a whole one does. */
export async function jpegOutline(file: ReadableFile): Promise<Bytes | null> {
  if (file.size < 2 * HEAD_BYTES) return null;
  const [head, tail] = await Promise.all([
    file.read(0, HEAD_BYTES),
    file.read(file.size - END_OF_IMAGE.length, file.size),
  ]);
  if (!END_OF_IMAGE.every((byte, i) => tail[i] === byte)) return null;
  for (const { marker, coded } of segmentsOf(head)) {
    if (marker === MARKER.scan) return concat(head.subarray(0, coded.byteOffset - head.byteOffset), END_OF_IMAGE);
  }
  return null;
}

export const readJpeg: ImageReader = (bytes) => {
  const frame = frameOf(segmentsOf(bytes));
  if (!frame) throw new ProblemError('damaged-file');
  if (!DECODABLE_FRAMES.includes(frame.marker) || frame.precision !== 8)
    throw new ProblemError('unsupported-format', { format: 'Lossless, arithmetic or 12-bit JPEG' });
  const { segments, isClosed } = pictureIn(bytes, frame);
  // A picture can be whole and lack only its end marker, so its blocks decide.
  if (!isClosed && completeness(frame, segments) !== 'whole') throw new ProblemError('damaged-file');
  const decode = (size: Size): Promise<ImageBitmap> => decodeWhole(frame, segments, size);
  return {
    codec: 'jpeg',
    size: frame.size,
    mayBeTransparent: false,
    decode,
    inPlace: (orientation) => jpegInPlace(frame, segments, orientation),
  };
};
