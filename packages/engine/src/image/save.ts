import { OUTPUT_TYPES, ProblemError, type RenderJob, type Size } from '@video-stamp/model';
import type { Bytes, Context, Io } from '../context';
import type { ImageWriter } from './format';
import { jpegWriter } from './jpeg';
import { pngWriter } from './png';

type Output = RenderJob['output'];

/** Holds our EXIF, a colour profile and the tables that come before a picture's size. */
const HEAD_BYTES = 64 * 1024;

export function writerFor({ format }: Output): ImageWriter {
  if (format === 'jpg') return jpegWriter;
  if (format === 'png') return pngWriter;
  throw new ProblemError('wrong-output-format', { format: format.toUpperCase() });
}

async function checkOutput(output: Output, bytes: number, { width, height }: Size, io: Io): Promise<void> {
  const file = await io.open(output.uri);
  const found = writerFor(output).sizeIn(await file.read(0, Math.min(file.size, HEAD_BYTES)));
  if (file.size !== bytes) throw new ProblemError('output-check-failed', { detail: `${file.size} of ${bytes} bytes` });
  if (found?.width !== width || found.height !== height)
    throw new ProblemError('output-check-failed', { detail: `not a ${width} × ${height} ${output.format}` });
}

/** Encodes the canvas, writes it and opens it again to check it. Gives the file's length. */
export async function saveCanvas(
  canvas: OffscreenCanvas,
  output: Output,
  { exif, jpegQuality }: { exif: Bytes; jpegQuality: number },
  { io, signal }: Context,
): Promise<number> {
  const blob = await canvas.convertToBlob({ type: OUTPUT_TYPES[output.format], quality: jpegQuality });
  const bytes = writerFor(output).withExif(new Uint8Array(await blob.arrayBuffer()), exif);
  const { length } = bytes;
  signal.throwIfAborted();
  const file = await io.create(output.uri);
  await file.write(0, bytes);
  await file.close();
  await checkOutput(output, length, canvas, io);
  return length;
}
