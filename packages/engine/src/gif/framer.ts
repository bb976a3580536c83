import type { Size } from '@video-stamp/model';
import type { Mover, Sheet } from './mover';
import type { GifPicture } from './picture';
import { blankRaster, wholeOf } from './raster';
import type { Screen, Step } from './Screen';

const sheetOf = (of: Size & { pixels: Int32Array }): Sheet<Int32Array> => ({ samples: of.pixels, rect: wholeOf(of) });

/** Turns and crops each frame of a screen by moving its pixels, and its indices with them. */
export function framer(
  { raster: screen }: Screen,
  { size, isStill, land, move, originOf }: Mover,
): (step: Step) => GifPicture {
  const raster = isStill ? screen : blankRaster(size);
  return (step) => {
    const changed = land(step.changed);
    if (!isStill) move(sheetOf(screen), sheetOf(raster), changed);
    return { raster, changed, origin: originOf(step) };
  };
}
