import { clamp } from '@video-stamp/model';
import { useWindowDimensions } from 'react-native';

/** The least holds five targets, one above another, and a row of tools. */
const TRAY = { min: 286, share: 0.37, max: 340 };

/** The height of the controls under an editor's stage. A sheet is as tall, so that it covers them and nothing more. */
export const useTrayHeight = (): number =>
  Math.round(clamp(useWindowDimensions().height * TRAY.share, TRAY.min, TRAY.max));
