import {
  framedRect,
  mapRect,
  overlap,
  turnMatrix,
  turnSize,
  type Framing,
  type Rect,
  type Size,
} from '@video-stamp/model';
import type { GifPicture } from './picture';
import { areaOf, blankRaster, wholeOf } from './raster';
import type { Screen, Step } from './Screen';

/** A rectangle's worth of samples, row by row. */
type Sheet<Samples> = { samples: Samples; rect: Rect };

/** Turns and crops each frame of a screen by moving its pixels, and its indices with them. */
export function framer({ raster: screen }: Screen, framing: Framing): (step: Step) => GifPicture {
  const { rotation } = framing;
  const kept = framedRect(screen, framing);
  const matrix = turnMatrix(screen, rotation, turnSize(screen, rotation));
  const isUnchanged = rotation === 0 && areaOf(kept) === areaOf(screen);
  const raster = isUnchanged ? screen : blankRaster(kept);

  function land(rect: Rect): Rect {
    const turned = mapRect(matrix, rect);
    return overlap({ ...turned, x: turned.x - kept.x, y: turned.y - kept.y }, kept);
  }

  function move<Samples extends Uint8Array | Int32Array>(from: Sheet<Samples>, to: Sheet<Samples>, area: Rect): void {
    const [a, b, c, d, e, f] = matrix;
    const stride = (a + c * from.rect.width) | 0;
    for (let y = area.y; y < area.y + area.height; y++) {
      // A turn is undone by its matrix's transpose.
      const [across, down] = [area.x + kept.x + 0.5 - e, y + kept.y + 0.5 - f];
      const [left, top] = [Math.floor(a * across + b * down), Math.floor(c * across + d * down)];
      let at = ((top - from.rect.y) * from.rect.width + left - from.rect.x) | 0;
      const start = (y - to.rect.y) * to.rect.width + area.x - to.rect.x;
      if (stride === 1) to.samples.set(from.samples.subarray(at, at + area.width), start);
      else for (let i = start; i < start + area.width; i++, at += stride) to.samples[i] = from.samples[at]!;
    }
  }

  const sheetOf = (of: Size & { pixels: Int32Array }): Sheet<Int32Array> => ({ samples: of.pixels, rect: wholeOf(of) });

  return ({ frame, indices, decoded, changed }) => {
    if (!isUnchanged) move(sheetOf(screen), sheetOf(raster), land(changed));
    const rect = land(frame.rect);
    const isWhole = rotation === 0 && areaOf(rect) === areaOf(frame.rect);
    const landed = isWhole ? indices : new Uint8Array(areaOf(rect));
    const isIntact = isWhole && decoded.indices.length === indices.length;
    const coded = isIntact && !frame.interlaced ? decoded.coded : undefined;
    if (!isWhole) move({ samples: indices, rect: frame.rect }, { samples: landed, rect }, rect);
    return {
      raster,
      changed: land(changed),
      origin: { frame, rect, indices: landed, isIntact, coded },
    };
  };
}
