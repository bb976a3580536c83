import type { Bytes } from '../context';
import { textOf } from '../metadata/bytes';
import { viewOf } from '../probe/boxes';

type Vector = number[];
/** The light, from 0 to 1, of each of a channel's 256 levels. */
type Curve = number[];

/** The XYZ of red, green and blue under D50, and their curves. */
export type RgbSpace = { primaries: Vector[]; curves: Curve[] };

const curveOf = (light: (level: number) => number): Curve => Array.from({ length: 256 }, (_, i) => light(i / 255));

const SRGB_CURVE = curveOf((x) => (x < 0.04045 ? x / 12.92 : ((x + 0.055) / 1.055) ** 2.4));
const SRGB_PRIMARIES = [
  [0.4361, 0.2225, 0.0139],
  [0.3851, 0.7169, 0.0971],
  [0.1431, 0.0606, 0.7141],
];

const fixedAt = (tag: DataView, at: number, count: number): number[] =>
  Array.from({ length: count }, (_, i) => tag.getInt32(at + 4 * i) / 65536);

const [CURVE_TYPE, PARAMETRIC_TYPE] = [0x63757276, 0x70617261];

function readCurve(tag: DataView): Curve {
  if (tag.getUint32(0) === PARAMETRIC_TYPE) {
    const kind = tag.getUint16(8);
    const [g = NaN, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = fixedAt(tag, 12, [1, 3, 4, 5, 7][kind] ?? 0);
    const power = (x: number): number => Math.max(0, a * x + b) ** g;
    return curveOf((x) => (kind < 3 ? power(x) + c : x >= d ? power(x) + e : c * x + f));
  }
  if (tag.getUint32(0) !== CURVE_TYPE) return curveOf(() => NaN);
  const last = tag.getUint32(8) - 1;
  const entry = (i: number): number => tag.getUint16(12 + 2 * i);
  if (last < 1) return curveOf((x) => x ** (last < 0 ? 1 : entry(0) / 256));
  return curveOf((x) => {
    const below = Math.floor(x * last);
    return (entry(below) + (x * last - below) * (entry(Math.ceil(x * last)) - entry(below))) / 65535;
  });
}

const dot = (a: Vector, b: Vector): number => a[0]! * b[0]! + a[1]! * b[1]! + a[2]! * b[2]!;
const cross = (a: Vector, b: Vector): Vector =>
  [1, 2, 3].map((i) => a[i % 3]! * b[(i + 1) % 3]! - a[(i + 1) % 3]! * b[i % 3]!);

/** For each channel of the space, the share that it takes of sRGB's red, green and blue light. */
const sharesOfSrgb = (primaries: Vector[]): Vector[] =>
  primaries.map((primary, i) => {
    const normal = cross(primaries[(i + 1) % 3]!, primaries[(i + 2) % 3]!);
    return SRGB_PRIMARIES.map((colour) => dot(normal, colour) / dot(normal, primary));
  });

const HDR_TRANSFERS = [16, 18];

/** The space of an ICC profile that is three primaries and their curves, as cameras' are. Null for any other. */
export function readRgbSpace(profile: Bytes): RgbSpace | null {
  if (textOf(profile.subarray(16, 24)) !== 'RGB XYZ ') return null;
  try {
    const view = viewOf(profile);
    const tags = new Map<string, DataView>();
    for (let at = 132, left = view.getUint32(128); left > 0; at += 12, left--)
      tags.set(textOf(profile.subarray(at, at + 4)), viewOf(profile.subarray(view.getUint32(at + 4))));
    if (tags.has('A2B0') || HDR_TRANSFERS.includes(tags.get('cicp')?.getUint8(9) ?? 0)) return null;
    const tag = (name: string): DataView => tags.get(name) ?? viewOf(new Uint8Array());
    const primaries = [...'rgb'].map((channel) => fixedAt(tag(`${channel}XYZ`), 8, 3));
    const curves = [...'rgb'].map((channel) => readCurve(tag(`${channel}TRC`)));
    const rises = (curve: Curve): boolean => curve.every((light, i) => light >= (curve[i - 1] ?? 0));
    return curves.every(rises) && sharesOfSrgb(primaries).flat().every(Number.isFinite) ? { primaries, curves } : null;
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

const isNear = (a: number[], b: number[]): boolean => a.every((value, i) => Math.abs(value - b[i]!) < 0.001);

export const isSrgb = ({ primaries, curves }: RgbSpace): boolean =>
  isNear(primaries.flat(), SRGB_PRIMARIES.flat()) && curves.every((curve) => isNear(curve, SRGB_CURVE));

function nearestLevel(curve: Curve, light: number): number {
  let level = 0;
  for (let step = 128; step > 0; step >>= 1)
    if (curve[level + step - 1]! + curve[level + step]! < 2 * light) level += step;
  return level;
}

/** Changes sRGB pixels into those that look the same in `space`. */
export function convertFromSrgb(rgba: Uint8ClampedArray, { primaries, curves }: RgbSpace): void {
  const shares = sharesOfSrgb(primaries);
  const light = [0, 0, 0];
  for (let at = 0; at < rgba.length; at += 4) {
    if (rgba[at + 3] === 0) continue;
    for (let i = 0; i < 3; i++) light[i] = SRGB_CURVE[rgba[at + i]!]!;
    for (let i = 0; i < 3; i++) rgba[at + i] = nearestLevel(curves[i]!, dot(shares[i]!, light));
  }
}
