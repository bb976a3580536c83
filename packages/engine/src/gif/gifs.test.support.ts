import { GifParser } from './parse';
import { withData } from './read';
import { Screen } from './Screen';

/** A GIF whose frames have their data. */
export function parseGif(bytes) {
  const gif = new GifParser(bytes).finish();
  return { ...gif, frames: gif.frames.map((frame) => withData(frame, bytes)) };
}

/** The pixels that are showing at each frame. */
export function played({ size, frames }) {
  const screen = new Screen(size);
  return frames.map((frame) => (screen.step(frame), screen.raster.pixels.slice()));
}
