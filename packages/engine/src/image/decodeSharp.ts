import type { Size } from '@video-stamp/model';
import type { Io } from '../context';
import { createCanvas } from '../draw/canvas';
import { shrink, type Pixels } from '../pixels/shrink';
import type { Reduced, StoredImage } from './format';
import { fitsOneCanvas } from './strips';

/** How much larger than the result a rough copy must be for its softness not to show. A JPEG's own is less rough. */
const MARGIN = { reduced: 1.4, scaled: 2 };
/** Twice 1080p each way. A few copies of this size are held at once. */
const MOST_PIXELS = 3840 * 2160;

function pixelsOf(image: Reduced['image'], { width, height }: Size): Pixels {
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

/** As `stored.decode`, with the last step of scaling done here: Chromium's best is bilinear, which blurs fine detail. */
export async function decodeSharp(stored: StoredImage, size: Size, io: Io): Promise<ImageBitmap> {
  const larger = (margin: number): Size => ({
    width: Math.min(stored.size.width, Math.ceil(size.width * margin)),
    height: Math.min(stored.size.height, Math.ceil(size.height * margin)),
  });
  const between = larger(MARGIN.scaled);
  const shrinks = size.width < between.width && size.height < between.height;
  if (!shrinks || stored.mayBeTransparent || !fitsOneCanvas(between) || between.width * between.height > MOST_PIXELS)
    return stored.decode(size, io);

  const reduced = await stored.decodeReduced?.(larger(MARGIN.reduced), between);
  const { image, extent } = reduced ?? { image: await stored.decode(between, io), extent: between };
  const whole = { width: Math.ceil(extent.width), height: Math.ceil(extent.height) };
  const { data } = shrink(pixelsOf(image, whole), extent, size);
  return createImageBitmap(
    new ImageData(new Uint8ClampedArray(data.buffer, 0, data.byteLength), size.width, size.height),
  );
}
