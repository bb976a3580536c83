import CRC32 from 'crc-32';
import type { Bytes } from '../../context';
import { concat, u32, utf8 } from '../../metadata/bytes';
import type { ImageWriter, Strip } from '../format';
import { bodyWithout, COLOUR_TYPE, HEADER_END, SIGNATURE, sizeIn } from './chunks';

/** Each sample less the one to its left. */
const SUB_FILTER = 1;
/** The deflater gives small pieces, and on a phone each write crosses the bridge. */
const CHUNK_BYTES = 1024 * 1024;

function chunk(type: string, contents: Bytes): Bytes {
  const body = concat(utf8(type), contents);
  return concat(u32(contents.length), body, u32(CRC32.buf(body)));
}

function filtered({ rows, samples }: Strip, channels: number): Bytes {
  const rowBytes = samples.length / rows;
  const lines = new Uint8Array(samples.length + rows);
  for (let from = 0, to = 0; from < samples.length;) {
    const end = from + rowBytes;
    lines[to++] = SUB_FILTER;
    for (let i = 0; i < channels; i++) lines[to++] = samples[from++]!;
    for (; from < end; from++) lines[to++] = samples[from]! - samples[from - channels]!;
  }
  return lines;
}

async function* deflated(strips: AsyncIterable<Strip>, channels: number): AsyncGenerator<Bytes> {
  const source = strips[Symbol.asyncIterator]();
  const lines = new ReadableStream<BufferSource>({
    async pull(controller) {
      const next = await source.next();
      if (next.done) controller.close();
      else controller.enqueue(filtered(next.value, channels));
    },
  });
  const reader = lines.pipeThrough(new CompressionStream('deflate')).getReader();
  let [pieces, length] = [[] as Bytes[], 0];
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    if (length >= CHUNK_BYTES) {
      yield concat(...pieces);
      [pieces, length] = [[], 0];
    }
    pieces.push(next.value);
    length += next.value.length;
  }
  yield concat(...pieces);
}

export const pngWriter: ImageWriter = {
  keepsTransparency: true,
  withExif: (encoded, exif) =>
    concat(encoded.subarray(0, HEADER_END), chunk('eXIf', exif), ...bodyWithout(encoded, ['eXIf'])),
  async *encodeStrips(strips, { size, exif, hasAlpha }) {
    const colourType = COLOUR_TYPE.rgb | (hasAlpha ? COLOUR_TYPE.alpha : 0);
    const header = concat(u32(size.width), u32(size.height), Uint8Array.of(8, colourType, 0, 0, 0));
    yield concat(SIGNATURE, chunk('IHDR', header), chunk('eXIf', exif));
    for await (const data of deflated(strips, hasAlpha ? 4 : 3)) yield chunk('IDAT', data);
    yield chunk('IEND', new Uint8Array());
  },
  sizeIn,
};
