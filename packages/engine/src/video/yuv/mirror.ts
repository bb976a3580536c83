import { planesOf, type YuvPicture } from './picture';

/** Mirrors a picture in place, left to right or top to bottom. */
export function mirror(picture: YuvPicture, axis: 'across' | 'down'): void {
  const { data } = picture;
  for (const [name, { offset, stride, step }] of Object.entries(planesOf(picture))) {
    const scale = name === 'y' ? 1 : 2;
    const [width, height] = [picture.width / scale, picture.height / scale];
    const isAcross = axis === 'across';
    const [columns, rows] = isAcross ? [width >> 1, height] : [width, height >> 1];
    const otherStep = isAcross ? -step : step;
    for (let row = 0; row < rows; row++) {
      let at = offset + row * stride;
      let other = isAcross ? at + (width - 1) * step : offset + (height - 1 - row) * stride;
      for (let x = 0; x < columns; x++, at += step, other += otherStep) {
        const value = data[at]!;
        data[at] = data[other]!;
        data[other] = value;
      }
    }
  }
}
