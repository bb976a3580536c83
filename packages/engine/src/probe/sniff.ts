import { ProblemError, type MediaKind } from '@video-stamp/model';
import { fileTypeFromBuffer } from 'file-type';
import type { Bytes, ReadableFile } from '../context';
import { isTransportStream } from './transportStream';

/** As much as `file-type` asks for. */
const HEAD_BYTES = 4100;

const IMAGES = ['jpg', 'png', 'apng', 'webp', 'heic', 'avif'];
const VIDEOS = ['mp4', 'mov', 'm4v', 'f4v', '3gp', '3g2', 'mkv', 'webm', 'mts'];

// `file-type` knows a TIFF by its directory, which is often at the end of the file, and does not know DV.
const OTHERS = [
  { ext: 'tif', mime: 'image/tiff', starts: ['II*\0', 'MM\0*'] },
  { ext: 'dv', mime: 'video/dv', starts: ['\x1f\x07\0\x3f', '\x1f\x07\0\xbf'] },
];

export const readTypeHead = (file: ReadableFile): Promise<Bytes> => file.read(0, Math.min(file.size, HEAD_BYTES));

/** A file's format by its usual extension, from its first bytes. */
export async function formatOf(file: ReadableFile): Promise<string> {
  if (file.size === 0) throw new ProblemError('empty-file');
  const head = await readTypeHead(file);
  const type =
    (await fileTypeFromBuffer(head)) ??
    OTHERS.find(({ starts }) => starts.includes(String.fromCharCode(...head.subarray(0, 4))));
  // A stream that was cut inside a packet starts with any bytes, which often pass for MP3.
  const isKnown = type && (type.mime.startsWith('image/') || VIDEOS.includes(type.ext));
  if (!isKnown && isTransportStream(head)) return 'mts';
  if (!type || !/^(image|video)\//.test(type.mime)) throw new ProblemError('not-media');
  if (![...IMAGES, ...VIDEOS, 'gif'].includes(type.ext))
    throw new ProblemError('unsupported-format', { format: type.ext.toUpperCase() });
  return type.ext;
}

export async function sniff(file: ReadableFile): Promise<MediaKind> {
  const format = await formatOf(file);
  if (format === 'gif') return 'gif';
  return IMAGES.includes(format) ? 'image' : 'video';
}
