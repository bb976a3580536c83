import type { Plane } from '../../pixels/plane';
import { planesOf, type YuvPicture } from './picture';

/** A decoder's planes as it gave them: any padding, bit depth and subsampling. Offsets and strides count samples. */
export type RawPlanes = Record<'y' | 'u' | 'v', Plane> & {
  samples: Uint8Array | Uint16Array;
  bits: number;
  /** Colour samples for each 2x2 pixels, across and down. */
  chroma: readonly [1 | 2, 1 | 2];
};

const PLANAR = /^I(420|422|444)A?(?:P(10|12))?$/;
const CHROMA: Record<string, RawPlanes['chroma']> = { 420: [1, 1], 422: [1, 2], 444: [2, 2] };

export const isYuv = (format: string | null): format is string => format === 'NV12' || PLANAR.test(format ?? '');

export function describePlanes(format: string, buffer: ArrayBuffer, layout: readonly PlaneLayout[]): RawPlanes {
  const [, sampling = '420', depth = '8'] = PLANAR.exec(format) ?? [];
  const bits = Number(depth);
  const size = bits > 8 ? 2 : 1;
  const plane = (index: number, step: number = 1, skip: number = 0): Plane => ({
    offset: layout[index]!.offset / size + skip,
    stride: layout[index]!.stride / size,
    step,
  });
  return {
    samples: bits > 8 ? new Uint16Array(buffer, 0, buffer.byteLength >> 1) : new Uint8Array(buffer),
    bits,
    chroma: CHROMA[sampling]!,
    y: plane(0),
    ...(format === 'NV12' ? { u: plane(1, 2), v: plane(1, 2, 1) } : { u: plane(1), v: plane(2) }),
  };
}

export const packedPlanes = (picture: YuvPicture): RawPlanes => ({
  ...planesOf(picture),
  samples: picture.data,
  bits: 8,
  chroma: [1, 1],
});

/** Whether the decoder's bytes already are `target`'s, so that nothing needs copying. */
export function isPacked(raw: RawPlanes, target: YuvPicture): boolean {
  const wanted = planesOf(target);
  const same = (a: Plane, b: Plane): boolean => a.offset === b.offset && a.stride === b.stride && a.step === b.step;
  return raw.bits === 8 && same(raw.y, wanted.y) && same(raw.u, wanted.u) && same(raw.v, wanted.v);
}

/** Fills `target` from the top left of the planes, averaging down to 8 bits and 4:2:0. */
export function fillFromPlanes(target: YuvPicture, raw: RawPlanes): void {
  const { samples, bits } = raw;
  const { data } = target;
  const planes = planesOf(target);
  for (const name of ['y', 'u', 'v'] as const) {
    const [from, to] = [raw[name], planes[name]];
    const [width, height] = name === 'y' ? [target.width, target.height] : [target.width / 2, target.height / 2];
    const [across, down] = name === 'y' ? [1, 1] : raw.chroma;
    const [right, below, step] = [(across - 1) * from.step, (down - 1) * from.stride, across * from.step];
    const [shift, half] = [bits - 6, 1 << (bits - 7)];
    const isPlainCopy = bits === 8 && below === 0 && step === 1 && to.step === 1;
    for (let row = 0; row < height; row++) {
      let at = from.offset + row * down * from.stride;
      let out = to.offset + row * to.stride;
      if (isPlainCopy) {
        data.set(samples.subarray(at, at + width), out);
        continue;
      }
      for (let x = 0; x < width; x++, at += step, out += to.step) {
        const sum = samples[at]! + samples[at + right]! + samples[at + below]! + samples[at + below + right]!;
        data[out] = Math.min(255, (sum + half) >> shift);
      }
    }
  }
}
