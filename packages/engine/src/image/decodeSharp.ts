import type { Size } from '@video-stamp/model';
import type { Io } from '../context';
import { createCanvas } from '../draw/canvas';
import { shrink, type Pixels } from '../pixels/shrink';
import type { StoredImage } from './format';
import { fitsOneCanvas } from './strips';

/** How much larger than the result a rough copy must be for its softness not to show. */
const MARGIN = 1.35;
/** Twice 1080p each way. A few copies of this size are held at once. */
const MOST_PIXELS = 3840 * 2160;

function pixelsOf(image: ImageBitmap, { width, height }: Size): Pixels {
  try {
    const context = createCanvas({ width, height });
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, width, height);
    context.canvas.width = 0;
    return { data: new Int32Array(data.buffer), width, height };
  } finally {
    image.close();
  }
}

const times = ({ width, height }: Size, factor: number): Size => ({ width: width * factor, height: height * factor });
const exceeds = (size: Size, other: Size): boolean => size.width > other.width && size.height > other.height;
const isBearable = (size: Size): boolean => fitsOneCanvas(size) && size.width * size.height <= MOST_PIXELS;

/** The size to have the platform scale to. Only halving is safe: at other ratios Chromium turns fine lines into waves. */
function halvedFor(whole: Size, size: Size): Size {
  const half = { width: Math.floor(whole.width / 2), height: Math.floor(whole.height / 2) };
  return exceeds(half, isBearable(whole) ? times(size, MARGIN) : size) ? halvedFor(half, size) : whole;
}

/** As `stored.decode`, with the last step of scaling done here: Chromium's best is bilinear, which blurs fine detail. */
export async function decodeSharp(stored: StoredImage, size: Size, io: Io): Promise<ImageBitmap> {
  const between = halvedFor(stored.size, size);
  if (stored.mayBeTransparent || !exceeds(between, size) || !isBearable(between)) return stored.decode(size, io);

  const reduced = await stored.decodeReduced?.(times(size, MARGIN), between);
  const { image, extent } = reduced ?? { image: await stored.decode(between, io), extent: between };
  const whole = { width: Math.ceil(extent.width), height: Math.ceil(extent.height) };
  const { data } = shrink(pixelsOf(image, whole), extent, size);
  return createImageBitmap(
    new ImageData(new Uint8ClampedArray(data.buffer, 0, data.byteLength), size.width, size.height),
  );
}
