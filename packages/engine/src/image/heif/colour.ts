import type { Size } from '@video-stamp/model';
import type { Bytes } from '../../context';
import { textOf } from '../../metadata/bytes';
import { viewOf } from '../../probe/boxes';
import { platformDecode, scaledTo } from '../platformDecode';
import type { Item } from './items';

/** Rows of RGBA from the top, with nothing between them. */
export type Pixels = Size & { data: Bytes };

/** WebCodecs' names for the code points of ITU-T H.273. Any other is shown as sRGB, as browsers do with stills. */
const PRIMARIES: Record<number, string> = { 9: 'bt2020', 12: 'smpte432' };
const TRANSFERS: Record<number, string> = { 8: 'linear', 16: 'pq', 18: 'hlg' };

const FILE_HEADER = 14;
const V5_HEADER = 124;

/** A BMP is the one format that takes pixels as they are, with a profile for the browser to convert them by. */
function asBmp({ width, height, data }: Pixels, profile: Bytes = new Uint8Array()): Bytes[] {
  const header = new Uint8Array(FILE_HEADER + V5_HEADER);
  const view = viewOf(header);
  const set = (at: number, ...values: number[]): void =>
    values.forEach((value, i) => view.setUint32(at + 4 * i, value, true));
  const [onePlaneOf32Bits, byMasks, embedded, srgb] = [0x200001, 3, 0x4d424544, 0x73524742];
  header.set([0x42, 0x4d]);
  set(2, header.length + data.length + profile.length, 0, header.length);
  set(FILE_HEADER, V5_HEADER, width, -height, onePlaneOf32Bits, byMasks, data.length);
  set(FILE_HEADER + 40, 0xff, 0xff00, 0xff0000, 0xff000000, profile.length > 0 ? embedded : srgb);
  if (profile.length > 0) set(FILE_HEADER + 112, V5_HEADER + data.length, profile.length);
  return [header, data, profile];
}

async function throughFrame({ width, height, data }: Pixels, colour: object, size: Size): Promise<ImageBitmap> {
  const colorSpace = { ...colour, matrix: 'rgb', fullRange: true } as const;
  const frame = new VideoFrame(data, {
    format: 'RGBA',
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    colorSpace,
  });
  try {
    return await createImageBitmap(frame, scaledTo(size));
  } finally {
    frame.close();
  }
}

/** Scales decoded pixels, in the colours that the items name. An ICC profile wins over `nclx` code points. */
export function toBitmap(pixels: Pixels, items: Item[], size: Size): Promise<ImageBitmap> {
  const boxes = items.flatMap(({ properties }) => properties.filter(({ type }) => type === 'colr'));
  const find = (...kinds: string[]): Bytes | undefined =>
    boxes.find(({ body }) => kinds.includes(textOf(body.subarray(0, 4))))?.body.subarray(4);
  const [profile, nclx] = [find('prof', 'rICC'), find('nclx')];
  const [primaries, transfer] = [PRIMARIES[nclx?.[1] ?? 1], TRANSFERS[nclx?.[3] ?? 13]];
  if (profile || !(primaries || transfer)) return platformDecode(asBmp(pixels, profile), 'image/bmp', size);
  return throughFrame(pixels, { primaries: primaries ?? 'bt709', transfer: transfer ?? 'iec61966-2-1' }, size);
}
