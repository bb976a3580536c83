import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A size of type that grows with that wish. A phone enlarges it by itself, up to a text's `maxFontSizeMultiplier`. */
export const typeSize: (points: number, maxScale?: number) => number = (points) => points;
