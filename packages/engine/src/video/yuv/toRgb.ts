import { lumaShares } from './colour';
import { planesOf, type YuvPicture } from './picture';

/** The picture's exact colours. A canvas is quicker, but Chromium's turns BT.709's blues and yellows 9 of 255 off. */
export function toRgb(picture: YuvPicture): ImageData {
  const { width, height, data, colour } = picture;
  const { u, v } = planesOf(picture);
  const [red, blue] = lumaShares(colour);
  const [black, luma, chroma] = colour.fullRange ? [0, 1, 1] : [16, 255 / 219, 255 / 224];
  const image = new ImageData(width, height);
  const rgba = image.data;
  for (let row = 0, i = 0; row < height; row++) {
    for (let x = 0; x < width; x++, i++) {
      const level = (data[i]! - black) * luma;
      const redder = 2 * (1 - red) * chroma * (data[v.offset + (row >> 1) * v.stride + (x >> 1) * v.step]! - 128);
      const bluer = 2 * (1 - blue) * chroma * (data[u.offset + (row >> 1) * u.stride + (x >> 1) * u.step]! - 128);
      rgba[4 * i] = level + redder;
      rgba[4 * i + 1] = level - (red * redder + blue * bluer) / (1 - red - blue);
      rgba[4 * i + 2] = level + bluer;
      rgba[4 * i + 3] = 255;
    }
  }
  return image;
}
