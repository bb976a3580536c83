import { writeFileSync } from 'node:fs';
import { run, scratch } from './tools';

/** A picture that ImageMagick draws. `prefix` picks a variant of the format, such as `PNG8:`. */
export function drawn(name: string, steps: (string | number)[], prefix = '') {
  const file = scratch(name);
  run('convert', ...steps, prefix + file);
  return file;
}

export type Codec = 'heic' | 'avif' | 'webp';

export function encoded(codec: Codec, source: string, ...args: (string | number)[]) {
  const file = scratch(`in.${codec}`);
  if (codec === 'heic') run('heif-enc', '-q', 90, '-p', 'preset=ultrafast', ...args, source, '-o', file);
  if (codec === 'avif') run('avifenc', '--speed', 10, '--min', 0, '--max', 4, ...args, source, file);
  if (codec === 'webp') run('cwebp', '-q', 95, '-metadata', 'all', ...args, source, '-o', file);
  return file;
}

export function tagged(file: string, tags: Record<string, string | number>) {
  run('exiftool', '-overwrite_original', ...Object.entries(tags).map(([tag, value]) => `-${tag}=${value}`), file);
  return file;
}

const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
const D50 = [0.9642, 1, 0.8249];

/** XYZ of red, green and blue under D50, and the parameters of the tone curve. */
const SPACES = {
  sRGB: [[0.4361, 0.2225, 0.0139], [0.3851, 0.7169, 0.0971], [0.1431, 0.0606, 0.7141], SRGB_CURVE],
  'Display P3': [[0.5151, 0.2412, -0.0011], [0.292, 0.6922, 0.0419], [0.1571, 0.0666, 0.7841], SRGB_CURVE],
  'Adobe RGB': [
    [0.6097, 0.3111, 0.0195],
    [0.2053, 0.6257, 0.0609],
    [0.1492, 0.0632, 0.7446],
    [2.2, 1, 0, 0, 0],
  ],
};

const int32 = (...values: number[]) => Buffer.from(Int32Array.from(values).buffer).swap32();
const fixed = (values: number[]) => int32(...values.map((value) => Math.round(value * 65536)));

/** Writes the smallest ICC profile of a colour space and returns its path. */
export function iccProfile(space: keyof typeof SPACES) {
  const [red, green, blue, curve] = SPACES[space];
  const xyz = (values) => Buffer.concat([Buffer.from('XYZ \0\0\0\0'), fixed(values)]);
  const tone = Buffer.concat([Buffer.from('para\0\0\0\0\0\x03\0\0'), fixed(curve)]);
  const colours = { wtpt: xyz(D50), rXYZ: xyz(red), gXYZ: xyz(green), bXYZ: xyz(blue) };
  const tags = Object.entries({ ...colours, rTRC: tone, gTRC: tone, bTRC: tone });
  let end = 132 + 12 * tags.length;
  const table = tags.flatMap(([name, { length }]) => [Buffer.from(name), int32((end += length) - length, length)]);
  const header = Buffer.alloc(128);
  header.writeUInt32BE(end);
  header.write('\x04\0\0\0mntrRGB XYZ ', 8);
  header.write('acsp', 36);
  fixed(D50).copy(header, 68);
  const file = scratch('profile.icc');
  writeFileSync(file, Buffer.concat([header, int32(tags.length), ...table, ...tags.map(([, body]) => body)]));
  return file;
}
