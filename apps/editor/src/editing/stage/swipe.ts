import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { space } from '../../theme/tokens';

/** 1 for the next picture, -1 for the one before, or 0 if a finger's move was no swipe. */
export function swipeOf(x: number, y: number): number {
  'worklet';
  return Math.abs(x) > Math.max(space.xxl, Math.abs(y)) ? -Math.sign(x) : 0;
}

/** It starts later than an overlay's drag does, so a finger on an overlay moves that. */
export const swipeGesture = (onSwipe: (by: number) => void): PanGesture =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-space.lg, space.lg])
    .onEnd(({ translationX, translationY }, finished) => {
      const by = swipeOf(translationX, translationY);
      if (finished && by !== 0) onSwipe(by);
    });
