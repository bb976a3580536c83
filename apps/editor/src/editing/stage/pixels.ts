import type { Size } from '@video-stamp/model';
import { PixelRatio } from 'react-native';

export const toDevicePixels = ({ width, height }: Size): Size => ({
  width: PixelRatio.getPixelSizeForLayoutSize(width),
  height: PixelRatio.getPixelSizeForLayoutSize(height),
});

/** A picture that lies between pixels is blurred. */
export const onPixel = (points: number): number => PixelRatio.roundToNearestPixel(points);
