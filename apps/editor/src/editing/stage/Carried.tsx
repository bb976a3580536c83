import type { Size, SnappedPose } from '@video-stamp/model';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { onStage } from '../../theme/tokens';

type Props = { live: SharedValue<SnappedPose>; size: Size; outline: ReactNode; children: ReactNode };

/** A box as it follows the fingers, with the lines on which it has snapped. `children` are drawn at `size`. */
export function Carried({ live, size: { width, height }, outline, children }: Props): ReactElement {
  const picture = useAnimatedStyle(() => {
    const { centre, size, rotationDeg } = live.get();
    return {
      transform: [
        { translateX: centre.x - width / 2 },
        { translateY: centre.y - height / 2 },
        { rotate: `${rotationDeg}deg` },
        { scale: size.width / width },
      ],
    };
  });
  // Sized rather than scaled, so that its line stays thin.
  const box = useAnimatedStyle(() => {
    const { centre, size, rotationDeg } = live.get();
    return {
      width: size.width,
      height: size.height,
      transform: [
        { translateX: centre.x - size.width / 2 },
        { translateY: centre.y - size.height / 2 },
        { rotate: `${rotationDeg}deg` },
      ],
    };
  });
  const column = useAnimatedStyle(() => {
    const line = live.get().column;
    return { opacity: line === null ? 0 : 1, transform: [{ translateX: line ?? 0 }] };
  });
  const row = useAnimatedStyle(() => {
    const line = live.get().row;
    return { opacity: line === null ? 0 : 1, transform: [{ translateY: line ?? 0 }] };
  });
  return (
    <>
      <Animated.View style={[styles.guide, styles.column, column]} />
      <Animated.View style={[styles.guide, styles.row, row]} />
      <Animated.View style={[styles.loose, { width, height }, picture]}>{children}</Animated.View>
      <Animated.View style={[styles.loose, box]}>{outline}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  loose: { position: 'absolute' },
  guide: { position: 'absolute', backgroundColor: onStage.accent },
  column: { width: 1, height: '100%' },
  row: { width: '100%', height: 1 },
});
