// Makes and reads GIFs with tools that share no code with the engine.
import { ffmpeg, run, scratch } from './tools';

type GifOptions = {
  name?: string;
  /** An ffmpeg source, with any filters after it. */
  picture?: string;
  size?: string;
  frames?: number;
  /** In hundredths of a second, repeated for as many frames as there are. */
  delays?: number[];
  /** More options for gifsicle, such as `--loopcount=3` or `--interlace`. */
  args?: string[];
};

export function makeGif(options: GifOptions = {}) {
  const { name = 'loop.gif', picture = 'testsrc2', size = '160x120', frames = 12, delays = [10], args = [] } = options;
  const [plain, file] = [scratch('plain.gif'), scratch(name)];
  const [source, ...filters] = picture.split(/(?<!\\),/);
  const sized = `${source}${source.includes('=') ? ':' : '='}s=${size}:r=10:d=${frames / 10}`;
  const graph = [sized, ...filters, 'split[a][b];[a]palettegen[p];[b][p]paletteuse'].join(',');
  ffmpeg('-filter_complex', graph, '-frames:v', frames, plain);
  const timed = Array.from({ length: frames }, (_, i) => [`-d${delays[i % delays.length]}`, `#${i}`]).flat();
  run('gifsicle', ...args, plain, ...timed, '-o', file);
  return file;
}

/** `delays` are in hundredths of a second. `loop` is `forever`, `count 3` or nothing. */
export function gifFacts(file: string) {
  const text = run('gifsicle', '-I', file).toString();
  const [width, height] = /logical screen (\d+)x(\d+)/.exec(text)!.slice(1).map(Number);
  const frames = text.split('+ image').slice(1);
  const delays = frames.map((frame) => Math.round(100 * Number(/delay ([\d.]+)s/.exec(frame)?.[1] ?? 0)));
  return { width, height, delays, loop: /loop (forever|count \d+)/.exec(text)?.[1] };
}

/** Writes one frame, counted from 0, as a PNG of all that is showing, and returns its path. */
export function gifFrame(file: string, index = 0) {
  const png = scratch('frame.png');
  run('convert', file, '-coalesce', '(', '-clone', index, ')', '-delete', '0--2', '+repage', `png32:${png}`);
  return png;
}

/** The RGBA bytes of every frame as it is shown, after any ImageMagick steps. What is transparent is all zeros. */
export const gifPixels = (file: string, ...steps: (string | number)[]) =>
  run('convert', file, '-coalesce', '+repage', ...steps, '-background', 'black', '-alpha', 'background', 'rgba:-');
