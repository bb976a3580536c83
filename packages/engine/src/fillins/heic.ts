import createLibheif, { type MainModule } from 'libheif-js/libheif-wasm/libheif.js';
import wasmBinary from 'libheif-js/libheif-wasm/libheif.wasm';
import type { Bytes } from '../context';
import type { Pixels } from '../image/heif/colour';

const [RGB, INTERLEAVED_RGBA, INTERLEAVED_CHANNEL] = [1, 11, 10];
/** A `heif_error` is a code, a subcode and a message. */
const ERROR_BYTES = 12;
/** The subcodes for colour code points that libheif does not know. Its other warnings mean lost tiles. */
const HARMLESS_WARNINGS = [133, 134, 135];

function unpremultiply(data: Bytes): void {
  const clamped = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  for (let at = 0; at < data.length; at++) if (at % 4 < 3) clamped[at] = (255 * data[at]!) / data[at | 3]!;
}

function decodePrimary(heif: MainModule, bytes: Bytes): Pixels | null {
  const [file, error, result] = [heif._malloc(bytes.length), heif._malloc(ERROR_BYTES), heif._malloc(4)];
  const valueAt = (pointer: number): number => heif.HEAPU32[pointer >>> 2];
  heif.HEAPU8.set(bytes, file);
  const context = heif._heif_context_alloc();
  heif._heif_context_read_from_memory_without_copy(error, context, file, bytes.length, 0);
  if (valueAt(error)) return null;
  heif._heif_context_get_primary_image_handle(error, context, result);
  if (valueAt(error)) return null;
  const handle = valueAt(result);
  heif._heif_decode_image(error, handle, result, RGB, INTERLEAVED_RGBA, 0);
  if (valueAt(error)) return null;
  const image = valueAt(result);
  for (let index = 0; heif._heif_image_get_decoding_warnings(image, index, error, 1) > 0; index++)
    if (!HARMLESS_WARNINGS.includes(valueAt(error + 4))) return null;

  const width = heif._heif_image_get_width(image, INTERLEAVED_CHANNEL);
  const height = heif._heif_image_get_height(image, INTERLEAVED_CHANNEL);
  const start = heif._heif_image_get_plane_readonly(image, INTERLEAVED_CHANNEL, result) >>> 0;
  const [stride, row] = [valueAt(result), 4 * width];
  const plane: Bytes = heif.HEAPU8.subarray(start, start + stride * height);
  for (let y = 1; stride > row && y < height; y++) plane.copyWithin(y * row, y * stride, y * stride + row);
  const data = plane.subarray(0, row * height);
  if (heif._heif_image_handle_is_premultiplied_alpha(handle)) unpremultiply(data);
  return { width, height, data };
}

/** The primary picture, upright and in its own colours, or null if the file is damaged. */
export function decodeHeic(bytes: Bytes): Pixels | null {
  // WebAssembly's memory never shrinks, so each photo has an instance of its own, which is collected with its pixels.
  return decodePrimary(createLibheif({ wasmBinary }), bytes);
}
