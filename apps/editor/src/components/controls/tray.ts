import { clamp } from '@video-stamp/model';
import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../theme/textScale';

/** The place of an editor's controls: under the stage and `height` tall, or `beside` it in a wide window. */
export type TrayPlace = { beside: boolean; height: number };

export const SIDE_TRAY_WIDTH = 380;

/** The least holds five targets, one above another, and a row of tools. */
const HEIGHT = { min: 286, share: 0.37, max: 340, shareForLargeText: 0.55 };

export function useTrayPlace(): TrayPlace {
  const { width, height } = useWindowDimensions();
  const usual = clamp(height * HEIGHT.share, HEIGHT.min, HEIGHT.max);
  const enlarged = Math.min(usual * useTextScale(), height * HEIGHT.shareForLargeText);
  return { beside: width > Math.max(height, 2 * SIDE_TRAY_WIDTH), height: Math.round(Math.max(usual, enlarged)) };
}

/** A sheet takes the place of the tray that it opens from, and tells it its height, so that it hides none of the picture. */
export const TrayContext = createContext<(TrayPlace & { onCover(height: number | null): void }) | null>(null);
