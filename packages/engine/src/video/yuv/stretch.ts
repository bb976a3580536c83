import type { Size } from '@video-stamp/model';
import type { RawPlanes } from './fromPlanes';
import { planesOf, type YuvPicture } from './picture';

/** For each of `count` samples, where it lies among `available`, in 256ths. `span` of those cover the same picture. */
function positions(count: number, span: number, available: number): Int32Array {
  const last = (available - 1) * 256;
  return Int32Array.from({ length: count }, (_, i) =>
    Math.min(Math.max(Math.round((((i + 0.5) * span) / count - 0.5) * 256), 0), last),
  );
}

/** Fills `target` with the whole of a picture of nearly the same size. An odd size loses no edge this way. */
export function fillStretched(target: YuvPicture, raw: RawPlanes, source: Size): void {
  const { samples, bits } = raw;
  const { data } = target;
  const planes = planesOf(target);
  const unit = 2 ** (bits + 8);
  for (const name of ['y', 'u', 'v'] as const) {
    const [from, to] = [raw[name], planes[name]];
    const share = name === 'y' ? 1 : 0.5;
    const [across, down] = name === 'y' ? [2, 2] : raw.chroma;
    const [width, height] = [(source.width * across) / 2, (source.height * down) / 2];
    const columns = positions(target.width * share, width, Math.ceil(width));
    positions(target.height * share, height, Math.ceil(height)).forEach((y, row) => {
      const [top, pastY] = [from.offset + (y >> 8) * from.stride, y & 255];
      const below = pastY > 0 ? from.stride : 0;
      for (let i = 0, out = to.offset + row * to.stride; i < columns.length; i++, out += to.step) {
        const at = top + (columns[i]! >> 8) * from.step;
        const pastX = columns[i]! & 255;
        const right = pastX > 0 ? from.step : 0;
        const upper = samples[at]! * (256 - pastX) + samples[at + right]! * pastX;
        const lower = samples[at + below]! * (256 - pastX) + samples[at + below + right]! * pastX;
        data[out] = Math.min(255, (upper * (256 - pastY) + lower * pastY) / unit + 0.5);
      }
    });
  }
}
