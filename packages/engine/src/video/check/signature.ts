import { clamp, type Size } from '@video-stamp/model';
import type { Plane } from '../../pixels/plane';
import { lumaShares } from '../yuv/colour';
import { planesOf, type YuvPicture } from '../yuv/picture';
import { sumsOf } from './sums';

/** What scaling and compression leave alone in a picture: a few kilobytes of means, from 0 to 255. */
export type Signature = {
  /** Red, green and blue of each cell of a coarse grid. */
  cells: number[];
  /** The brightness of thin bands, from left to right and from top to bottom. */
  bands: [across: number[], down: number[]];
};

const CELLS = { most: 16, leastPixels: 16 };
const BANDS = { most: 256, leastPixels: 4 };

const countIn = (length: number, { most, leastPixels }: typeof CELLS): number =>
  clamp(Math.floor(length / leastPixels), 1, most);

/** The means of `count` equal stretches, whose ends may fall inside a value. */
function resample(values: ArrayLike<number>, count: number): number[] {
  const step = values.length / count;
  return Array.from({ length: count }, (_, i) => {
    const [from, to] = [i * step, Math.min((i + 1) * step, values.length)];
    let sum = 0;
    for (let at = Math.floor(from); at < to; at++) sum += values[at]! * (Math.min(at + 1, to) - Math.max(at, from));
    return sum / step;
  });
}

/** Every sample counts: a sparse choice would not agree with a scaled copy of fine stripes. */
function meansOf(data: Uint8Array, plane: Plane, { width, height }: Size, grid: Size): Signature {
  const [across, down] = [new Array<number>(width).fill(0), [] as number[]];
  const cells: number[] = [];
  for (let cell = 0; cell < grid.height; cell++) {
    const first = down.length;
    const strip = { width, height: Math.round(((cell + 1) * height) / grid.height) - first };
    const { columns, rows } = sumsOf(data, { ...plane, offset: plane.offset + first * plane.stride }, strip);
    cells.push(...resample(columns, grid.width).map((sum) => sum / strip.height));
    for (let x = 0; x < width; x++) across[x]! += columns[x]! / height;
    for (const sum of rows) down.push(sum / width);
  }
  return { cells, bands: [across, down] };
}

/** Signatures can be compared if they were made for the same `size`, whatever the pictures' own sizes and colour tags. */
export function signatureOf(picture: YuvPicture, size: Size): Signature {
  const { data, colour } = picture;
  const planes = planesOf(picture);
  const half = { width: picture.width / 2, height: picture.height / 2 };
  const grid = { width: countIn(size.width, CELLS), height: Math.min(countIn(size.height, CELLS), half.height) };
  const y = meansOf(data, planes.y, picture, grid);
  const [u, v] = [meansOf(data, planes.u, half, grid).cells, meansOf(data, planes.v, half, grid).cells];
  const [red, blue] = lumaShares(colour);
  const [black, luma, chroma] = colour.fullRange ? [0, 1, 1] : [16, 255 / 219, 255 / 224];
  const level = (value: number): number => (value - black) * luma;
  const cells = y.cells.flatMap((value, i) => {
    const [redder, bluer] = [2 * (1 - red) * chroma * (v[i]! - 128), 2 * (1 - blue) * chroma * (u[i]! - 128)];
    const greener = -(red * redder + blue * bluer) / (1 - red - blue);
    return [redder, greener, bluer].map((more) => clamp(level(value) + more, 0, 255));
  });
  const bands = (means: number[], length: number): number[] => resample(means, countIn(length, BANDS)).map(level);
  return { cells, bands: [bands(y.bands[0], size.width), bands(y.bands[1], size.height)] };
}
