import type { Bytes } from '../context';
import { concat, utf8 } from '../metadata/bytes';
import { BLOCK, LABEL, LOOP_APPLICATION, NO_INDEX, type FrameHead, type Gif } from './format';
import { indexBits, toBlock } from './lzwEncode';

const HAS_PALETTE = 0x80;

const u16 = (value: number): number[] => [value, value >> 8];

const paletteFlags = ({ length }: Uint8Array): number => (length > 0 ? HAS_PALETTE | (indexBits(length / 3) - 1) : 0);

const extension = (...parts: Uint8Array[]): Bytes => concat(Uint8Array.of(BLOCK.extension), ...parts);

/** All that comes before the first frame. */
export function headBytes({ size, palette, loopCount, note }: Omit<Gif, 'frames' | 'xmp'>): Bytes {
  const { width, height } = size;
  const parts = [
    utf8('GIF89a'),
    Uint8Array.of(...u16(width), ...u16(height), 0x70 | paletteFlags(palette), 0, 0),
    palette,
  ];
  if (loopCount !== undefined) {
    const name = concat(Uint8Array.of(LABEL.application, LOOP_APPLICATION.length), utf8(LOOP_APPLICATION));
    parts.push(extension(name, Uint8Array.of(3, 1, ...u16(loopCount), 0)));
  }
  if (note) parts.push(extension(toBlock(LABEL.comment, utf8(note))));
  return concat(...parts);
}

/** All that comes before a frame's data. A frame whose palette is empty uses the file's. */
export function frameHead({ rect, palette, transparent, disposal, delayMs, interlaced }: FrameHead): Bytes {
  const control = [(disposal << 2) | Number(transparent !== NO_INDEX), ...u16(delayMs / 10), Math.max(0, transparent)];
  const place = [rect.x, rect.y, rect.width, rect.height].flatMap(u16);
  const flags = paletteFlags(palette) | (interlaced ? 0x40 : 0);
  return concat(
    Uint8Array.of(BLOCK.extension, LABEL.control, control.length, ...control, 0, BLOCK.image, ...place, flags),
    palette,
  );
}

/** The `used` colours, in a palette with room for `count`. The rest are black, so that they tell of nothing cut away. */
export function paletteBytes(colours: Int32Array, used: Iterable<number>, count: number): Bytes {
  const bytes = new Uint8Array(count > 0 ? 3 << indexBits(count) : 0);
  for (const index of used)
    for (let part = 0; part < 3; part++) bytes[3 * index + part] = colours[index]! >> (8 * part);
  return bytes;
}
