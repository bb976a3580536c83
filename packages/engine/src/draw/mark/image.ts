import { shrinkToFit, type ImageLayer } from '@video-stamp/model';
import type { Io } from '../../context';
import { decodePhoto, openPhoto } from '../../image/photo';
import { createCanvas, LARGEST_CANVAS } from '../canvas';
import type { Figure } from './text';

/** An image layer, whose pixels are decoded once it is known how many are needed. */
export type ImageFigure = Figure & { decode(pixelsPerUnit: number): Promise<void> };

export async function imageFigure({ imageUri, size: width }: ImageLayer, io: Io): Promise<ImageFigure> {
  const photo = await openPhoto({ uri: imageUri, name: '' }, await io.open(imageUri));
  const height = (width * photo.info.height) / photo.info.width;
  let pixels: OffscreenCanvas | undefined;
  return {
    size: { width, height },
    async decode(pixelsPerUnit) {
      const wanted = { width: Math.ceil(width * pixelsPerUnit), height: Math.ceil(height * pixelsPerUnit) };
      const size = shrinkToFit(shrinkToFit(photo.info, wanted), LARGEST_CANVAS);
      using decoded = await decodePhoto(photo, size, io);
      const context = createCanvas(size);
      decoded.paint(context);
      pixels = context.canvas;
    },
    paint: (context) => pixels && context.drawImage(pixels, -width / 2, -height / 2, width, height),
  };
}
