import { clamp, EMPTY_EDIT, framedSize, shrinkToFit } from '@video-stamp/model';
import type { FrameRequest, Picture } from '../api';
import type { Context, ReadableFile } from '../context';
import { toPicture } from '../draw/picture';
import { drawScene } from '../image/strips';
import type { Gif } from './format';
import { loadGif } from './open';
import { pacer } from './pacer';
import { withData } from './read';
import { framePainter } from './scene';
import { Screen } from './Screen';

/**
 * The file is held, since each step back plays it from its start. `screens` are those that no call is using, the last
 * used last.
 */
type Preview = { uri: string; bytes: Uint8Array; gif: Gif; screens: Screen[] };

const IDLE_MS = 3000;

/** Playback and a strip of thumbnails each step forward from a place of their own. */
const KEPT_SCREENS = 3;

let kept: Preview | undefined;
let idleTimer: ReturnType<typeof setTimeout> | undefined;

function indexAt({ frames }: Gif, atMs: number): number {
  let end = 0;
  const index = atMs > 0 ? frames.findIndex(({ delayMs }) => (end += delayMs) > atMs) : 0;
  return index < 0 ? frames.length - 1 : index;
}

function takeScreen({ gif, screens }: Preview, index: number): Screen {
  const [nearest] = screens.filter((screen) => screen.index <= index).sort((a, b) => b.index - a.index);
  return nearest ? screens.splice(screens.indexOf(nearest), 1)[0]! : new Screen(gif.size);
}

export async function gifFrame(request: FrameRequest, file: ReadableFile, { io, signal }: Context): Promise<Picture> {
  const { uri, within, edit = EMPTY_EDIT } = request;
  const isKept = kept?.uri === uri && kept.bytes.length === file.size;
  const preview = isKept ? kept! : { uri, ...(await loadGif(uri, file)), screens: [] };
  kept = preview;
  clearTimeout(idleTimer);
  idleTimer = setTimeout(() => (kept = undefined), IDLE_MS);

  const { bytes, gif, screens } = preview;
  const index = clamp(request.frameIndex ?? indexAt(gif, request.atMs), 0, gif.frames.length - 1);
  const screen = takeScreen(preview, index);
  for (const pause = pacer(signal); screen.index < index; await pause())
    screen.step(withData(gif.frames[screen.index + 1]!, bytes));
  const size = shrinkToFit(framedSize(gif.size, edit), within);
  using painter = await framePainter(screen.raster, edit, size, io);
  const hasAlpha = screen.raster.pixels.includes(0);
  if (screens.push(screen) > KEPT_SCREENS) screens.shift();
  return await toPicture(drawScene({ size, hasAlpha, paint: painter.paint }).canvas, 'image/png');
}
