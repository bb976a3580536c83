import { OUTPUT_TYPES, ProblemError, type RenderJob, type Size } from '@video-stamp/model';
import type { Bytes, Context, Io } from '../context';
import type { Encoding, ImageWriter } from './format';
import { jpegWriter } from './jpeg/write';
import { pngWriter } from './png/write';
import { drawScene, fitsOneCanvas, stripsOf, type Scene } from './strips';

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

async function* encodeOnCanvas(scene: Scene, output: Output, { exif, jpegQuality }: Encoding): AsyncGenerator<Bytes> {
  const { canvas } = drawScene(scene);
  const blob = await canvas.convertToBlob({ type: OUTPUT_TYPES[output.format], quality: jpegQuality });
  // Frees the pixels now: in a batch, the next photo would otherwise be decoded before they are collected.
  canvas.width = 0;
  yield writerFor(output).withExif(new Uint8Array(await blob.arrayBuffer()), exif);
}

/** Encodes the scene and saves it. */
export function saveScene(
  scene: Scene,
  output: Output,
  options: Pick<Encoding, 'exif' | 'jpegQuality'>,
  context: Context,
): Promise<number> {
  const encoding = { ...options, size: scene.size, hasAlpha: scene.hasAlpha };
  const pieces = fitsOneCanvas(scene.size)
    ? encodeOnCanvas(scene, output, encoding)
    : writerFor(output).encodeStrips(stripsOf(scene, context), encoding, context.io);
  return savePieces(pieces, scene.size, output, context);
}

/** Writes a picture's file and opens it again to check it. Gives its length. */
export async function savePieces(
  pieces: AsyncIterable<Bytes>,
  size: Size,
  output: Output,
  { io, signal }: Context,
): Promise<number> {
  const file = await io.create(output.uri);
  let length = 0;
  for await (const piece of pieces) {
    signal.throwIfAborted();
    const position = length;
    length += piece.length;
    await file.write(position, piece);
  }
  await file.close();
  await checkOutput(output, length, size, io);
  return length;
}
